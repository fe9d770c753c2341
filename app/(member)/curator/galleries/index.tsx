import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditableGalleries, useReorderGalleries } from '@/api/galleries';
import { GalleryRow } from '@/components/curator/GalleryRow';
import { OrderedList } from '@/components/curator/OrderedList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Screen, ScreenFooter } from '@/components/ui/Screen';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { useLanguage } from '@/hooks/useLanguage';
import { getLabel } from '@/utils/labels';

export default function EditableGalleriesScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const reorderGalleries = useReorderGalleries();
  const title = t('explore.galleries.title');
  return (
    <QueryScreen query={useEditableGalleries()} title={title} skeleton={<RowsSkeleton />}>
      {(galleries) => (
        <Screen>
          <Header title={title} />
          {galleries.length === 0 ? (
            <EmptyState
              artwork="bento"
              title={t('curator.galleries.emptyTitle')}
              message={t('curator.galleries.emptyMessage')}
            />
          ) : (
            <OrderedList
              items={galleries}
              hint={t('curator.galleries.orderHint')}
              getName={({ titles }) => getLabel(titles, language)}
              renderRow={(gallery) => <GalleryRow gallery={gallery} />}
              onReorder={reorderGalleries.mutate}
            />
          )}
          <ScreenFooter>
            <Button
              icon="add"
              label={t('curator.galleries.new')}
              onPress={() => router.push('/curator/galleries/new')}
            />
          </ScreenFooter>
        </Screen>
      )}
    </QueryScreen>
  );
}
