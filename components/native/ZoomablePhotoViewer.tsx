import type { ReactElement } from 'react';
import ImageViewing from 'react-native-image-viewing';

import { PhotoViewerHeader } from '@/components/ui/PhotoViewerHeader';

import type { PhotoViewerProps } from '@/adapters/photos';

type Source = PhotoViewerProps['sources'][number];

/** Android's `Image` sends `headers` only from an array of sources, and the viewer reads `uri` from an object. */
function toImageSource(source: Source): Source {
  return Object.assign([source], source);
}

export function ZoomablePhotoViewer({ sources, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  return (
    <ImageViewing
      visible
      images={sources.map(toImageSource)}
      imageIndex={initialIndex}
      onRequestClose={onClose}
      HeaderComponent={({ imageIndex }) => (
        <PhotoViewerHeader index={imageIndex} count={sources.length} onClose={onClose} />
      )}
    />
  );
}
