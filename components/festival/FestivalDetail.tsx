import { differenceInCalendarDays, parseISO } from 'date-fns';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNearbyPlaces } from '@/api/places';
import type { Schemas } from '@/api/types';
import { MiniMap } from '@/components/map/MiniMap';
import { IconLine } from '@/components/ui/IconLine';
import { PlaceAttribution } from '@/components/place/PlaceAttribution';
import { PlaceRow } from '@/components/place/PlaceRow';
import { ArtworkTile } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen, ScreenFooter } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { getCategoryArtwork } from '@/constants/artwork';
import { radii, spacing } from '@/constants/theme';
import { useDirectionsMenu } from '@/hooks/useDirectionsMenu';
import { useLanguage } from '@/hooks/useLanguage';
import { getLabel } from '@/utils/labels';
import { joinMetadata } from '@/utils/text';

import { FestivalStatusBadge, formatFestivalDates } from './FestivalSummary';

const NEARBY_RADIUS_M = 2000;
const NEARBY_PLACE_COUNT = 8;

interface FestivalProps {
  festival: Schemas['Festival'];
}

function FestivalOverview({ festival }: FestivalProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const name = getLabel(festival.names, language);
  const dayCount = differenceInCalendarDays(parseISO(festival.endDate), parseISO(festival.startDate)) + 1;
  return (
    <>
      <View>
        <ArtworkTile name={getCategoryArtwork([festival.categoryId])} size={200} style={styles.poster} />
        <FestivalStatusBadge festival={festival} style={styles.badge} />
      </View>
      <View style={styles.facts}>
        <Text variant="title" role="heading">
          {name}
        </Text>
        <IconLine
          icon="calendar-outline"
          text={joinMetadata(
            formatFestivalDates(festival, language),
            t('explore.festivals.dayCount', { count: dayCount }),
          )}
        />
        <IconLine
          icon="location-outline"
          text={joinMetadata(getLabel(festival.region.names, language), festival.address)}
        />
      </View>
      <Text>{getLabel(festival.description, language)}</Text>
      <MiniMap
        places={[
          {
            coordinate: { lat: festival.lat, lng: festival.lng },
            artwork: 'festival',
            accessibilityLabel: name,
          },
        ]}
      />
    </>
  );
}

export function FestivalDetail({ festival }: FestivalProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const showDirectionsMenu = useDirectionsMenu();
  const { data, error, refetch } = useNearbyPlaces(festival, { radius: NEARBY_RADIUS_M });
  const places = data?.slice(0, NEARBY_PLACE_COUNT);
  return (
    <Screen>
      <Header />
      <PagedList
        query={{ data: places, error, refetch }}
        getKey={({ id }) => id}
        renderItem={(place) => <PlaceRow place={place} onPress={() => router.push(`/place/${place.id}`)} />}
        skeleton={<RowsSkeleton rowCount={3} />}
        emptyState={<EmptyState isCompact artwork="map" title={t('explore.festivals.noNearby')} />}
        ListHeaderComponent={
          <View style={styles.overview}>
            <FestivalOverview festival={festival} />
            <Section title={t('explore.festivals.nearby')}>
              <PlaceAttribution places={places ?? []} />
            </Section>
          </View>
        }
      />
      <ScreenFooter>
        <Button
          icon="navigate-outline"
          label={t('place.directions.title')}
          onPress={() =>
            showDirectionsMenu({ ...festival, nameOriginal: getLabel(festival.names, language) })
          }
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.gutter, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  poster: { width: '100%', borderRadius: radii.card },
  badge: { position: 'absolute', top: spacing.lg, left: spacing.lg },
  facts: { gap: spacing.sm },
});
