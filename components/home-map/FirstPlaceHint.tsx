import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOwnPlaces } from '@/components/own-map/useOwnPlaces';
import { Artwork } from '@/components/ui/Artwork';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

/** Renders nothing once the member has a pin, or while that is unknown. */
export function FirstPlaceHint(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: ownPlaces } = useOwnPlaces();
  if (ownPlaces?.length !== 0) return null;
  return (
    <Touchable onPress={() => router.push('/post/new')} style={styles.hint}>
      <Artwork name="location" size={40} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{t('homeMap.firstPlace.title')}</Text>
        <Text variant="caption" color="secondaryText">
          {t('homeMap.firstPlace.message')}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
  texts: { flex: 1 },
}));
