import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCollection } from '@/api/collections';
import { useEditorSnapshot } from '@/api/editing';
import { CollectionEditor } from '@/components/collection/CollectionEditor';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { RowsSkeleton } from '@/components/ui/Skeleton';

export default function EditCollectionScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEditorSnapshot(useCollection(id));
  return (
    <QueryScreen query={query} title={t('collection.edit')} skeleton={<RowsSkeleton />}>
      {(collection) => <CollectionEditor collection={collection} initialPosts={collection.posts} />}
    </QueryScreen>
  );
}
