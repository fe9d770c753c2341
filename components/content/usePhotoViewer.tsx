import { type ReactElement, useState } from 'react';

import { useAdapters } from '@/adapters';
import { getMediaSource } from '@/api/media';

interface PhotoViewerControl {
  openPhoto: (index: number) => void;
  /** The full-screen viewer while it is open. Render it anywhere. */
  viewer: ReactElement | null;
}

export function usePhotoViewer(photos: readonly { url: string }[]): PhotoViewerControl {
  const { PhotoViewer } = useAdapters();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return {
    openPhoto: setOpenIndex,
    viewer:
      openIndex === null ? null : (
        <PhotoViewer
          sources={photos.map(({ url }) => getMediaSource(url))}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      ),
  };
}
