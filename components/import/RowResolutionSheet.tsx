import { type ReactElement, useState } from 'react';

import { isLocalPlace } from '@/api/postDraft';
import type { Schemas } from '@/api/types';
import { PlacePickerSheet } from '@/components/place/PlacePickerSheet';
import { MapPointSheet } from '@/components/post-editor/MapPointSheet';

interface RowResolutionSheetProps {
  row: Schemas['UnresolvedRow'];
  onResolve: (resolution: Schemas['RowResolution']) => void;
  onClose: () => void;
}

/** Finds a row's place by search or on the map. A row with a point and no name starts on the map, at that point. */
export function RowResolutionSheet({ row, onResolve, onClose }: RowResolutionSheetProps): ReactElement {
  const center = row.lat === null || row.lng === null ? undefined : { lat: row.lat, lng: row.lng };
  const isUnnamed = row.reason === 'no_name';
  const [isMapShown, setIsMapShown] = useState(isUnnamed);

  function pickPlace(place: Schemas['Place']): void {
    const { id, nameOriginal, lat, lng } = place;
    onResolve(isLocalPlace(place) ? { name: nameOriginal, lat, lng } : { placeId: id });
    onClose();
  }

  return isMapShown ? (
    <MapPointSheet
      center={center}
      initialName={row.name}
      initialPoint={isUnnamed ? center : undefined}
      cachedPlaces={[]}
      onPick={pickPlace}
      onClose={onClose}
    />
  ) : (
    <PlacePickerSheet
      center={center}
      initialText={row.name || row.address}
      onPick={pickPlace}
      onPickOnMap={() => setIsMapShown(true)}
      onClose={onClose}
    />
  );
}
