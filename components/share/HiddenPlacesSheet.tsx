import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OwnPlace } from '@/components/own-map/ownPlaces';
import type { FilteredQuery } from '@/components/own-map/useOwnPlaces';
import { PlaceAttribution } from '@/components/place/PlaceAttribution';
import { PlaceRow } from '@/components/place/PlaceRow';
import { isPublishable } from '@/components/route/stops';
import { usePublishPosts } from '@/components/route/usePublishPosts';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';

interface HiddenPlacesSheetProps {
  query: FilteredQuery<OwnPlace>;
  onClose: () => void;
}

/** Publishes one place's latest post at a time, because a private map may hold a home. */
export function HiddenPlacesSheet({ query, onClose }: HiddenPlacesSheetProps): ReactElement {
  const { t } = useTranslation();
  const { publishPosts, isPublishing } = usePublishPosts('public');

  function renderRow({ place, visits }: OwnPlace): ReactElement {
    const latestPost = visits.find(isPublishable);
    const button = latestPost && (
      <Button
        variant="secondary"
        size="small"
        label={t('route.publish.action')}
        accessibilityLabel={t('share.publishPlace', { name: place.nameOriginal })}
        isDisabled={isPublishing}
        onPress={() => publishPosts([latestPost])}
      />
    );
    return <PlaceRow place={place} trailing={button} />;
  }

  return (
    <Sheet title={t('share.hiddenTitle')} isFullHeight onClose={onClose}>
      <PagedList
        query={query}
        getKey={({ place }) => place.id}
        renderItem={renderRow}
        emptyState={
          <EmptyState
            artwork="map"
            title={t('share.nothingHidden')}
            action={{ label: t('common.done'), onPress: onClose }}
          />
        }
      />
      <PlaceAttribution
        places={query.data?.map(({ place }) => place) ?? []}
        style={{ paddingHorizontal: spacing.gutter }}
      />
    </Sheet>
  );
}
