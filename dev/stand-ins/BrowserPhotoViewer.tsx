import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { Modal, Pressable, View } from 'react-native';

import type { PhotoViewerProps } from '@/adapters/photos';
import { PhotoViewerHeader } from '@/components/ui/PhotoViewerHeader';
import { palettes } from '@/constants/theme';

/** A click advances to the next photo, in place of the phone's swipe and zoom. */
export function BrowserPhotoViewer({ sources, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const [index, setIndex] = useState(initialIndex);
  return (
    <Modal onRequestClose={onClose}>
      <View style={{ flex: 1, backgroundColor: palettes.dark.mediaBackground }}>
        <PhotoViewerHeader index={index} count={sources.length} onClose={onClose} />
        <Pressable style={{ flex: 1 }} onPress={() => setIndex((index + 1) % sources.length)}>
          <Image source={sources[index]} contentFit="contain" accessibilityLabel="" style={{ flex: 1 }} />
        </Pressable>
      </View>
    </Modal>
  );
}
