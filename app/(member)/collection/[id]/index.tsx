import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCollection } from '@/api/collections';
import { CollectionDetail } from '@/components/collection/CollectionDetail';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { RowsSkeleton } from '@/components/ui/Skeleton';

export default function CollectionScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCollection(id);
  return (
    <QueryScreen query={query} title={t('collection.title')} skeleton={<RowsSkeleton />}>
      {(collection) => (
        <CollectionDetail collection={collection} refreshError={query.error} onRefresh={query.refetch} />
      )}
    </QueryScreen>
  );
}
