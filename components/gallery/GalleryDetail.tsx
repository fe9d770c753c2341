import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { useGallery } from '@/api/galleries';
import type { Schemas } from '@/api/types';
import { MiniMap } from '@/components/map/MiniMap';
import { Byline } from '@/components/people/Byline';
import { PlaceAttribution } from '@/components/place/PlaceAttribution';
import { buildPlaceMarker } from '@/components/place/placeMarkers';
import { PlacesMap } from '@/components/place/PlacesMap';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useLanguage } from '@/hooks/useLanguage';
import { getLabel } from '@/utils/labels';

import { GalleryEntry } from './GalleryEntry';
import { GalleryHeading } from './GalleryHeading';

interface GalleryDetailProps {
  gallery: Schemas['Gallery'];
  query: ReturnType<typeof useGallery>;
}

export function GalleryDetail({ gallery, query }: GalleryDetailProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const [isMapShown, setIsMapShown] = useState(false);
  useBackHandler(isMapShown, () => setIsMapShown(false));
  const { posts } = gallery;
  const places = posts.flatMap((post) => post.places.map((place) => ({ ...place, post })));

  if (isMapShown) {
    return (
      <Screen>
        <Header title={getLabel(gallery.titles, language)} onLeadingPress={() => setIsMapShown(false)} />
        <PlacesMap
          places={places}
          renderDetails={({ post }) => <Byline user={post.author} note={`★ ${post.rating}`} />}
          onPlacePress={({ post }) => router.push(`/post/${post.id}`)}
          padding={{ bottom: insets.bottom }}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header />
      <PagedList
        query={{ data: posts, error: query.error, refetch: query.refetch }}
        getKey={({ id }) => id}
        renderItem={(post) => <GalleryEntry post={post} index={posts.indexOf(post)} />}
        emptyState={<EmptyState isCompact artwork="bento" title={t('explore.galleries.noPosts')} />}
        ListHeaderComponent={
          <View style={styles.introduction}>
            <GalleryHeading gallery={gallery} label={t('explore.galleries.label')} />
            {posts.length > 0 && (
              <View style={styles.map}>
                <MiniMap
                  places={posts.flatMap(({ places: [place] }) =>
                    place ? buildPlaceMarker(place, 'own', language) : [],
                  )}
                />
                <Button
                  variant="secondary"
                  icon="map-outline"
                  label={t('explore.galleries.showMap')}
                  onPress={() => setIsMapShown(true)}
                />
                <PlaceAttribution places={places} />
              </View>
            )}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.gutter, paddingHorizontal: spacing.gutter },
  map: { gap: spacing.sm },
});
