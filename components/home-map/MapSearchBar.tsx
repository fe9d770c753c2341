import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExploreButton } from '@/components/explore/ExploreButton';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { floatingShadow, radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Coordinate } from '@/utils/geo';

/** Opens Search around `center`. */
export function MapSearchBar({ center: { lat, lng } }: { center: Coordinate }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Touchable
        onPress={() => router.push({ pathname: '/search', params: { lat, lng } })}
        style={styles.field}
      >
        <Icon name="search" color="secondaryText" />
        <Text color="secondaryText" numberOfLines={1} style={styles.placeholder}>
          {t('place.search.placeholder')}
        </Text>
      </Touchable>
      <ExploreButton />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.gutter,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
    boxShadow: floatingShadow,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingLeft: 14,
  },
  placeholder: { flex: 1, fontSize: 16 },
}));
