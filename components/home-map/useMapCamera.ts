import { type RefObject, useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { Camera, CameraIdleEvent, Coordinate, MapHandle } from '@/adapters/map';
import { usePosition } from '@/hooks/usePosition';
import { getDistanceM } from '@/utils/geo';
import { getOffsetCoordinate, WORLD_CAMERA } from '@/utils/viewport';

const NEIGHBOURHOOD_ZOOM = 15.5;
const HOME_REGION_ZOOM = 13;
/** The server's limit. */
const MAX_RADIUS_M = 50_000;
/** In points: a little over half the width of a phone. */
const VISIBLE_RADIUS = 220;

export interface SearchArea {
  center: Coordinate;
  /** About what the map showed when the area was searched. */
  radiusM: number;
}

export interface MapCamera {
  mapRef: RefObject<MapHandle | null>;
  camera: Camera;
  /** Where the results are from. It follows the camera only on request. */
  area: SearchArea;
  isAreaOutdated: boolean;
  handleCameraIdle: (event: CameraIdleEvent) => void;
  searchVisibleArea: () => void;
  /** Centres on a point, zooming in if needed, and keeps the results. */
  showPoint: (point: Coordinate) => void;
  /** Centres on a point and searches around it. */
  searchAround: (point: Coordinate) => void;
  /** Fits the points unless the first is already in view. */
  revealPoints: (points: readonly Coordinate[]) => void;
}

export function getInitialCamera(position?: Coordinate, homeRegion?: Coordinate | null): Camera {
  if (position) return { center: position, zoom: NEIGHBOURHOOD_ZOOM };
  if (homeRegion) return { center: { lat: homeRegion.lat, lng: homeRegion.lng }, zoom: HOME_REGION_ZOOM };
  return WORLD_CAMERA;
}

function getVisibleArea(camera: Camera): SearchArea {
  const radiusM = getDistanceM(camera.center, getOffsetCoordinate(camera, 0, VISIBLE_RADIUS));
  return { center: camera.center, radiusM: Math.min(Math.ceil(radiusM), MAX_RADIUS_M) };
}

export function useMapCamera(initialCamera: Camera): MapCamera {
  const mapRef = useRef<MapHandle>(null);
  const [camera, setCamera] = useState(initialCamera);
  const [area, setArea] = useState(() => getVisibleArea(initialCamera));
  const [hasGesture, setHasGesture] = useState(false);
  const { position } = usePosition();
  // The first fix moves the camera, unless something else has moved it before.
  const isAwaitingFix = useRef(position === undefined);

  function searchArea(target: Camera): void {
    setArea(getVisibleArea(target));
    setHasGesture(false);
  }

  function moveCamera({ lat, lng }: Coordinate): Camera {
    const target = { center: { lat, lng }, zoom: Math.max(camera.zoom, NEIGHBOURHOOD_ZOOM) };
    isAwaitingFix.current = false;
    mapRef.current?.moveCamera(target);
    return target;
  }

  const searchAround = useLatestCallback((point: Coordinate) => searchArea(moveCamera(point)));
  useEffect(() => {
    if (position && isAwaitingFix.current) searchAround(position);
  }, [position, searchAround]);

  return {
    mapRef,
    camera,
    area,
    isAreaOutdated: hasGesture,
    handleCameraIdle(event) {
      setCamera(event);
      if (event.isGesture) isAwaitingFix.current = false;
      // Results from another city are of no use, so they are replaced without asking.
      if (getDistanceM(event.center, area.center) > MAX_RADIUS_M) searchArea(event);
      else if (event.isGesture) setHasGesture(true);
    },
    searchVisibleArea: () => searchArea(camera),
    showPoint: moveCamera,
    searchAround,
    revealPoints(points) {
      const [first] = points;
      if (first && getDistanceM(first, camera.center) > getVisibleArea(camera).radiusM * 0.8) {
        isAwaitingFix.current = false;
        mapRef.current?.fitCoordinates(points);
      }
    },
  };
}
