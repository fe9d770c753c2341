import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClusteredMap } from '@/components/map/ClusteredMap';
import type { OwnPlace } from '@/components/own-map/ownPlaces';
import { useOwnPlaces } from '@/components/own-map/useOwnPlaces';
import { buildPlaceMarker } from '@/components/place/placeMarkers';
import { isVisibleTo } from '@/components/route/stops';
import { Banner } from '@/components/ui/Banner';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Sheet } from '@/components/ui/Sheet';
import { useLanguage } from '@/hooks/useLanguage';

import { HiddenPlacesSheet } from './HiddenPlacesSheet';
import { LinkControls } from './LinkControls';
import { SharePreview } from './SharePreview';

function hasPublicPost({ visits }: OwnPlace): boolean {
  return visits.some((post) => isVisibleTo(post, 'public'));
}

export function MapShareSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const ownPlaces = useOwnPlaces();
  const [isReviewing, setIsReviewing] = useState(false);
  const visitedPlaces = ownPlaces.data?.filter(({ visits }) => visits.length > 0) ?? [];
  const publicPlaces = visitedPlaces.filter(hasPublicPost).map(({ place }) => place);
  const hiddenPlaces = visitedPlaces.filter((ownPlace) => !hasPublicPost(ownPlace));
  const summary =
    publicPlaces.length > 0 ? t('share.publicPins', { count: publicPlaces.length }) : t('share.noPublicPins');

  return (
    <>
      <Sheet title={t('share.map')} onClose={onClose}>
        {ownPlaces.data ? (
          <SharePreview summary={summary}>
            {publicPlaces.length > 0 && (
              <ClusteredMap
                key={publicPlaces.length}
                initialCamera={{ coordinates: publicPlaces }}
                markers={publicPlaces.map((place) => buildPlaceMarker(place, 'own', language))}
                isInteractive={false}
              />
            )}
          </SharePreview>
        ) : (
          <ErrorBanner error={ownPlaces.error} onRetry={ownPlaces.refetch} />
        )}
        {hiddenPlaces.length > 0 && (
          <Banner
            icon="eye-off-outline"
            message={t('share.hiddenPins', { count: hiddenPlaces.length })}
            action={{ label: t('share.review'), onPress: () => setIsReviewing(true) }}
          />
        )}
        <LinkControls target={{ targetType: 'map' }} onClose={onClose} />
      </Sheet>
      {isReviewing && (
        <HiddenPlacesSheet
          query={{ ...ownPlaces, data: hiddenPlaces }}
          onClose={() => setIsReviewing(false)}
        />
      )}
    </>
  );
}
