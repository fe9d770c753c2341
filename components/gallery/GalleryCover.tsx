import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Schemas } from '@/api/types';
import { ArtworkTile } from '@/components/ui/Artwork';
import { Photo } from '@/components/ui/Photo';
import { radii } from '@/constants/theme';

interface GalleryCoverProps {
  photo: Schemas['Photo'] | null;
  /** Loads the full-size photo. */
  isLarge?: boolean;
  /** Must give the cover its size or aspect ratio. */
  style: StyleProp<ViewStyle>;
}

export function GalleryCover({ photo, isLarge = false, style }: GalleryCoverProps): ReactElement {
  return (
    <View style={[styles.frame, style]}>
      {photo ? (
        <Photo
          url={isLarge ? photo.url : photo.thumbnailUrl}
          thumbnailUrl={photo.thumbnailUrl}
          style={[styles.fill, { backgroundColor: photo.color }]}
        />
      ) : (
        <ArtworkTile name="bento" size={isLarge ? 220 : 80} style={styles.fill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.card, overflow: 'hidden' },
  fill: { width: '100%', height: '100%', borderRadius: 0 },
});
