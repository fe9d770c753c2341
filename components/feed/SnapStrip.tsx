import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useFollowingSnaps } from '@/api/feed';
import { SnapTile } from '@/components/snap/SnapTile';
import { Icon } from '@/components/ui/Icon';
import { LinkCard } from '@/components/ui/LinkCard';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_COMPACT_FONT_SCALE, radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

function openComposer(): void {
  router.push('/snap/new');
}

/** The newest snaps of the Following feed, after a tile that starts a new one. */
export function SnapStrip(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: snaps, isPending } = useFollowingSnaps();
  if (!isPending && !snaps?.length) {
    return (
      <LinkCard
        icon="camera-outline"
        title={t('feed.newSnap')}
        description={t('snap.photoHint')}
        onPress={openComposer}
      />
    );
  }
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.strip}>
      <Touchable aria-label={t('feed.newSnap')} onPress={openComposer} style={styles.tile}>
        <Icon name="camera-outline" size={24} color="secondaryText" />
        <Text variant="label" color="secondaryText" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {t('feed.create.snap')}
        </Text>
      </Touchable>
      {isPending && [0, 1, 2, 3].map((index) => <View key={index} style={styles.tile} />)}
      {snaps?.map((snap) => (
        <SnapTile key={snap.id} snap={snap} />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  tile: {
    width: 76,
    aspectRatio: 3 / 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
}));
