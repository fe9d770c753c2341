import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useGallery } from '@/api/galleries';
import { GalleryDetail } from '@/components/gallery/GalleryDetail';
import { QueryScreen } from '@/components/ui/QueryScreen';

export default function GalleryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGallery(id);
  return (
    <QueryScreen query={query}>{(gallery) => <GalleryDetail gallery={gallery} query={query} />}</QueryScreen>
  );
}
