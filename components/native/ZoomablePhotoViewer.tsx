import type { ReactElement } from 'react';
import ImageViewing from 'react-native-image-viewing';

import { PhotoViewerHeader } from '@/components/ui/PhotoViewerHeader';

import type { PhotoViewerProps } from '@/adapters/photos';

export function ZoomablePhotoViewer({ sources, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  return (
    <ImageViewing
      visible
      images={sources}
      imageIndex={initialIndex}
      onRequestClose={onClose}
      HeaderComponent={({ imageIndex }) => (
        <PhotoViewerHeader index={imageIndex} count={sources.length} onClose={onClose} />
      )}
    />
  );
}
