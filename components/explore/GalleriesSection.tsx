import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { useGalleries } from '@/api/galleries';
import { FeaturedGallery, GalleryTile, NoGalleriesState } from '@/components/gallery/GalleryTile';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Section } from '@/components/ui/Section';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';

const GRID_GALLERY_COUNT = 4;

/** The first gallery as a feature, and the next ones as a grid. */
export function GalleriesSection({ query }: { query: ReturnType<typeof useGalleries> }): ReactElement {
  const { t } = useTranslation();
  if (!query.data) {
    return query.error ? (
      <View style={styles.section}>
        <ErrorBanner error={query.error} onRetry={query.refetch} />
      </View>
    ) : (
      <DetailSkeleton />
    );
  }
  const [featuredGallery, ...galleries] = query.data;
  if (!featuredGallery) return <NoGalleriesState isCompact />;

  const seeAllAction = { label: t('explore.seeAll'), onPress: () => router.push('/gallery') };
  return (
    <View style={styles.section}>
      <FeaturedGallery gallery={featuredGallery} />
      {galleries.length > 0 && (
        <Section
          title={t('explore.galleries.title')}
          action={galleries.length > GRID_GALLERY_COUNT ? seeAllAction : undefined}
        >
          <View style={styles.grid}>
            {galleries.slice(0, GRID_GALLERY_COUNT).map((gallery) => (
              <GalleryTile key={gallery.id} gallery={gallery} style={styles.cell} />
            ))}
          </View>
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xxl, paddingHorizontal: spacing.gutter },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.gutter },
  cell: { width: '48%' },
});
