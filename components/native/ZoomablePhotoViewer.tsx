import { useQueries } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import ImageViewing from 'react-native-image-viewing';

import { loadCachedFileUri } from '@/adapters/native/imageCache';
import type { PhotoViewerProps } from '@/adapters/photos';
import { PhotoViewerHeader } from '@/components/ui/PhotoViewerHeader';

/**
 * The library draws with React Native's `Image`, which copies a remote photo to a disk cache that JavaScript
 * cannot clear. It is therefore given only files, from the cache that a sign-out clears.
 */
export function ZoomablePhotoViewer({ sources, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const [shownIndex, setShownIndex] = useState(initialIndex);
  const fileUris = useQueries({
    queries: sources.map((source, index) => ({
      queryKey: ['photoFiles', index, source.uri],
      queryFn: () => loadCachedFileUri(source),
      enabled: Math.abs(index - shownIndex) <= 1,
      // The system may evict the file.
      gcTime: 0,
    })),
    combine: (queries) => queries.map(({ data }) => data),
  });
  return (
    <ImageViewing
      visible
      // A source without a URI shows the library's spinner.
      images={fileUris.map((uri) => ({ uri }))}
      keyExtractor={(_source, index) => `${index} ${fileUris[index]}`}
      imageIndex={initialIndex}
      onImageIndexChange={setShownIndex}
      onRequestClose={onClose}
      HeaderComponent={({ imageIndex }) => (
        <PhotoViewerHeader index={imageIndex} count={sources.length} onClose={onClose} />
      )}
    />
  );
}
