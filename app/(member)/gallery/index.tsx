import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGalleries } from '@/api/galleries';
import { GalleryTile, NoGalleriesState } from '@/components/gallery/GalleryTile';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';

export default function GalleriesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('explore.galleries.title')} />
      <PagedList
        query={useGalleries()}
        numColumns={2}
        contentContainerStyle={styles.grid}
        getKey={({ id }) => id}
        renderItem={(gallery) => <GalleryTile gallery={gallery} style={styles.cell} />}
        skeleton={<CardsSkeleton />}
        emptyState={<NoGalleriesState />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.md },
  cell: { padding: spacing.sm },
});
