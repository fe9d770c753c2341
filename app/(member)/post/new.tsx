import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCachedPlaces } from '@/api/cachedPlaces';
import { usePlace } from '@/api/places';
import { isLocalPlace, type PostDraft } from '@/api/postDraft';
import { PostEditor } from '@/components/post-editor/PostEditor';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { visibilities } from '@/constants/visibility';
import { usePostEditorStore } from '@/stores/postEditorStore';
import { formatCalendarDate } from '@/utils/format';
import { navigateBack } from '@/utils/navigation';

/** A local place gets another id on upload, so the map is given its coordinates. */
function showOnMap({ places: [place] }: PostDraft): void {
  const params =
    place && (isLocalPlace(place) ? { lat: place.lat, lng: place.lng } : { focusPlaceId: place.id });
  router.dismissTo({ pathname: '/', params });
}

export default function NewPostScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{
    placeId?: string;
    visitDate?: string;
    visibility?: string;
    returnTo?: string;
  }>();
  const lastVisibility = usePostEditorStore((state) => state.visibility);
  const cachedPlace = useCachedPlaces().find(({ id }) => id === params.placeId);
  const placeQuery = usePlace(cachedPlace ? undefined : params.placeId);
  const place = cachedPlace ?? placeQuery.data;

  // After one failure the editor stays mounted, through any refetch, so that its input is kept.
  if (params.placeId && !place && placeQuery.isLoading && placeQuery.errorUpdateCount === 0) {
    return (
      <Screen>
        <Header title={t('postEditor.title.new')} leading="close" />
        <DetailSkeleton />
      </Screen>
    );
  }
  const today = formatCalendarDate(new Date());
  const visitDate = z.iso.date().catch(today).parse(params.visitDate);
  return (
    <PostEditor
      initialValues={{
        places: place ? [{ ...place, distanceM: undefined }] : [],
        photos: [],
        rating: 0,
        dishes: [],
        body: '',
        tagIds: [],
        visitDate: visitDate > today ? today : visitDate,
        visibility: z.enum(visibilities).catch(lastVisibility).parse(params.visibility),
      }}
      errorMessage={placeQuery.isError && !place ? t('postEditor.places.unavailable') : undefined}
      onSaved={params.returnTo ? navigateBack : showOnMap}
    />
  );
}
