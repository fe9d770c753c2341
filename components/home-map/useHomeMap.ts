import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { Camera } from '@/adapters/map';
import { useRegionAt } from '@/api/reference';
import type { Schemas } from '@/api/types';
import { EMPTY_FILTER, type OwnMapFilter } from '@/components/own-map/filter';
import { useIsOnline } from '@/hooks/useIsOnline';
import { type Coordinate, getDistanceM } from '@/utils/geo';

import { layerChips, type LayerId, type MapEntry, type MapLayer } from './layers';
import { sheetIndexes } from './ResultsSheet';
import { indexEntries, resolveSelection } from './selection';
import { useCrewLayer } from './useCrewLayer';
import { useDiscoveryLayer } from './useDiscoveryLayer';
import { useFocusParams } from './useFocusParams';
import { useFriendsLayer } from './useFriendsLayer';
import { useLayerParam } from './useLayerParam';
import { type MapCamera, useMapCamera } from './useMapCamera';
import { useOwnLayer } from './useOwnLayer';

type Place = Schemas['Place'];

const REVEALED_PLACE_COUNT = 10;
const REVEAL_RADIUS_M = 15_000;

interface HomeMapState {
  mapCamera: MapCamera;
  layerId: LayerId;
  layer: MapLayer;
  isOutsideDiscovery: boolean;
  isDiscoveryAvailable: boolean;
  entriesById: ReadonlyMap<string, MapEntry>;
  /** Several when they share a point. */
  selectedPlaces: Place[];
  /** Counts the places that other screens have opened the map on, as after a save. */
  focusCount: number;
  /** One of `sheetIndexes`, for the results sheet. */
  sheetIndex: number;
  setSheetIndex: (index: number) => void;
  chooseLayer: (layerId: LayerId) => void;
  selectPlaces: (places: Place[]) => void;
}

/** Two decimals are about 1 km, so a small pan reuses the last answer. */
function useIsOutsideDiscovery({ lat, lng }: Coordinate): boolean {
  const { data: region } = useRegionAt({ lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) });
  return region?.supportedForDiscovery === false;
}

/** The state of the Home Map: which layer it shows, where, and what is selected. */
export function useHomeMap(initialCamera: Camera): HomeMapState {
  const mapCamera = useMapCamera(initialCamera);
  const [chosenLayerId, setChosenLayerId] = useState<LayerId>('nearby');
  const [ownFilter, setOwnFilter] = useState(EMPTY_FILTER);
  const [selection, setSelection] = useState<Place[]>([]);
  const [focusCount, setFocusCount] = useState(0);
  const [sheetIndex, setSheetIndex] = useState(sheetIndexes.resting);
  const isRevealRequested = useRef(false);

  const isOnline = useIsOnline();
  const isOutsideDiscovery = useIsOutsideDiscovery(mapCamera.camera.center);
  const isDiscoveryAvailable = isOnline && !isOutsideDiscovery;
  const isDiscoveryChosen = layerChips.some(({ id, isDiscovery }) => id === chosenLayerId && isDiscovery);
  const layerId = isDiscoveryChosen && !isDiscoveryAvailable ? 'own' : chosenLayerId;

  function chooseLayer(id: LayerId): void {
    isRevealRequested.current = true;
    setChosenLayerId(id);
    setSelection([]);
    setSheetIndex((index) => Math.max(index, sheetIndexes.resting));
    mapCamera.searchVisibleArea();
  }

  function changeOwnFilter(filter: OwnMapFilter): void {
    isRevealRequested.current = true;
    // The camera may move to a discovery region, which must not switch the layer.
    setChosenLayerId('own');
    setOwnFilter(filter);
    mapCamera.searchVisibleArea();
  }

  function selectPlaces(places: Place[]): void {
    isRevealRequested.current = false;
    setSelection(places);
    if (places[0]) mapCamera.showPoint(places[0]);
  }

  const discoveryLayer = useDiscoveryLayer({
    filter: layerId === 'own' || layerId === 'friends' || layerId === 'crew' ? undefined : layerId,
    area: mapCamera.area,
    onShowNearby: () => chooseLayer('nearby'),
  });
  const ownLayer = useOwnLayer({
    filter: ownFilter,
    center: mapCamera.area.center,
    onFilterChange: changeOwnFilter,
    onPlacePress: (place) => selectPlaces([place]),
  });
  const friendsLayer = useFriendsLayer(layerId === 'friends' ? mapCamera.area : undefined);
  const crewLayer = useCrewLayer(layerId === 'crew', () => chooseLayer('crew'));
  const layers: Partial<Record<LayerId, MapLayer>> = {
    own: ownLayer,
    friends: friendsLayer,
    crew: crewLayer,
  };
  const layer = layers[layerId] ?? discoveryLayer;

  // After a chip or a filter, the camera goes to the first results if they are out of view.
  const firstPlaceId = layer.places?.[0]?.id;
  const revealResults = useLatestCallback(() => {
    const [first] = layer.places ?? [];
    if (!isRevealRequested.current || !layer.places) return;
    isRevealRequested.current = false;
    if (!first || mapCamera.isAreaOutdated) return;
    mapCamera.revealPoints(
      layer.places
        .slice(0, REVEALED_PLACE_COUNT)
        .filter((place) => getDistanceM(first, place) <= REVEAL_RADIUS_M),
    );
  });
  useEffect(() => revealResults(), [layerId, firstPlaceId, layer.places?.length, revealResults]);

  useLayerParam(chooseLayer);
  useFocusParams((point, place) => {
    isRevealRequested.current = false;
    setOwnFilter(EMPTY_FILTER);
    setSelection(place ? [place] : []);
    setFocusCount((count) => count + 1);
    mapCamera.searchAround(point);
  });

  const entriesById = indexEntries(layer.entries, selection);
  return {
    mapCamera,
    layerId,
    layer,
    isOutsideDiscovery,
    isDiscoveryAvailable,
    entriesById,
    selectedPlaces: resolveSelection(selection, entriesById),
    focusCount,
    sheetIndex,
    setSheetIndex,
    chooseLayer,
    selectPlaces,
  };
}
