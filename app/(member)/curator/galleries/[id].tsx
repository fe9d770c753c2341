import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useEditorSnapshot } from '@/api/editing';
import { useEditableGallery } from '@/api/galleries';
import { GalleryEditor } from '@/components/curator/GalleryEditor';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { RowsSkeleton } from '@/components/ui/Skeleton';

export default function EditGalleryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useEditorSnapshot(useEditableGallery(id))} skeleton={<RowsSkeleton />}>
      {(gallery) => <GalleryEditor gallery={gallery} />}
    </QueryScreen>
  );
}
