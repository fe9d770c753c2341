import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Schemas } from '@/api/types';
import { AvatarStack } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Photo } from '@/components/ui/Photo';
import { Touchable } from '@/components/ui/Touchable';
import { radii } from '@/constants/theme';
import { joinMetadata } from '@/utils/text';

interface SnapTileProps {
  snap: Schemas['Snap'];
  /** For a grid of one member's snaps. */
  isAuthorHidden?: boolean;
  /** The tile is 76 points wide and 3:4; override `width` for a grid. */
  style?: StyleProp<ViewStyle>;
}

export function SnapTile({ snap, isAuthorHidden, style }: SnapTileProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={joinMetadata(t('snap.label', { name: snap.author.displayName }), snap.caption)}
      onPress={() => router.push(`/snap/${snap.id}`)}
      style={[styles.tile, style]}
    >
      <Photo
        url={snap.photo.thumbnailUrl}
        style={[StyleSheet.absoluteFill, { backgroundColor: snap.photo.color }]}
      />
      <View style={styles.overlay}>
        {snap.hidden && <Badge tone="warning" label={t('content.underReview')} />}
        {!isAuthorHidden && <AvatarStack users={[snap.author]} size={22} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: 76, aspectRatio: 3 / 4, borderRadius: radii.control, overflow: 'hidden' },
  overlay: { flex: 1, alignItems: 'flex-start', justifyContent: 'flex-end', gap: 2, padding: 5 },
});
