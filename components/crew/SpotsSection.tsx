import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { refreshCrews } from '@/api/crews';
import { useCrewSpots } from '@/api/crewSpots';
import type { Schemas } from '@/api/types';
import { NoSpotsState } from '@/components/crew-spot/NoSpotsState';
import { ShareSpotSheet } from '@/components/crew-spot/ShareSpotSheet';
import { SpotRow } from '@/components/crew-spot/SpotRow';
import { PlaceAttribution } from '@/components/place/PlaceAttribution';
import { PlacePickerSheet } from '@/components/place/PlacePickerSheet';
import { Button } from '@/components/ui/Button';
import { OutlinedCardsSkeleton } from '@/components/ui/OutlinedCardsSkeleton';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFooter } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/constants/theme';

import type { CrewSectionProps } from './section';

export function SpotsSection({ crew, header }: CrewSectionProps): ReactElement {
  const { t } = useTranslation();
  const query = useCrewSpots(crew.id);
  const [isPicking, setIsPicking] = useState(false);
  const [pickedPlace, setPickedPlace] = useState<Schemas['Place']>();
  const spots = query.data ?? [];
  return (
    <>
      <PagedList
        query={query}
        onRefresh={refreshCrews}
        getKey={(spot) => spot.placeId}
        renderItem={(spot) => <SpotRow spot={spot} isOwner={crew.isOwner} />}
        ListHeaderComponent={
          <>
            {header}
            {spots.length > 0 && (
              <View style={{ paddingHorizontal: spacing.gutter, paddingBottom: spacing.md }}>
                <Section
                  title={t('crew.spots.count', { count: spots.length })}
                  action={{
                    label: t('crew.spots.showMap'),
                    onPress: () => router.push(`/crew/${crew.id}/map`),
                  }}
                />
              </View>
            )}
          </>
        }
        skeleton={<OutlinedCardsSkeleton />}
        emptyState={<NoSpotsState isCompact />}
      />
      <ScreenFooter>
        <PlaceAttribution places={spots.map(({ place }) => place)} />
        <Button
          variant="secondary"
          icon="add"
          label={t('crew.spots.share')}
          onPress={() => setIsPicking(true)}
        />
      </ScreenFooter>
      {isPicking && (
        <PlacePickerSheet
          onPick={(place) => {
            setIsPicking(false);
            setPickedPlace(place);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
      {pickedPlace && (
        <ShareSpotSheet place={pickedPlace} crewId={crew.id} onClose={() => setPickedPlace(undefined)} />
      )}
    </>
  );
}
