import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AvatarStack } from '@/components/ui/Avatar';
import { Photo } from '@/components/ui/Photo';
import { Touchable } from '@/components/ui/Touchable';
import { radii } from '@/constants/theme';
import { joinMetadata } from '@/utils/text';

/** A snap in the feed's strip. */
export function SnapTile({ snap }: { snap: Schemas['Snap'] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={joinMetadata(t('snap.label', { name: snap.author.displayName }), snap.caption)}
      onPress={() => router.push(`/snap/${snap.id}?list=following`)}
      style={styles.tile}
    >
      <Photo
        url={snap.photo.thumbnailUrl}
        style={[StyleSheet.absoluteFill, { backgroundColor: snap.photo.color }]}
      />
      <View style={styles.overlay}>
        <AvatarStack users={[snap.author]} size={22} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: 76, aspectRatio: 3 / 4, borderRadius: radii.control, overflow: 'hidden' },
  overlay: { flex: 1, alignItems: 'flex-start', justifyContent: 'flex-end', padding: 5 },
});
