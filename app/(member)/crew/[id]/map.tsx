import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCrewSpots } from '@/api/crewSpots';
import { NoSpotsState } from '@/components/crew-spot/NoSpotsState';
import { SpotDetails } from '@/components/crew-spot/SpotDetails';
import { PlacesMap } from '@/components/place/PlacesMap';
import { Header } from '@/components/ui/Header';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { usePosition } from '@/hooks/usePosition';

export default function CrewMapScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { position } = usePosition();
  const insets = useSafeAreaInsets();
  return (
    <QueryScreen query={useCrewSpots(id)} title={t('crew.spots.mapTitle')}>
      {(spots) => (
        <Screen>
          <Header title={t('crew.spots.mapTitle')} />
          {spots.length === 0 ? (
            <NoSpotsState />
          ) : (
            <PlacesMap
              places={spots.map((spot) => ({ ...spot.place, spot }))}
              userPosition={position}
              padding={{ bottom: insets.bottom }}
              onPlacePress={(place) => router.push(`/place/${place.id}`)}
              renderDetails={({ spot }) => <SpotDetails spot={spot} />}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
