import { useMe } from '@/api/account';
import { type Coordinate, getDistanceM } from '@/utils/geo';

import { usePosition } from './usePosition';

interface Origin {
  /** Undefined while pending, and when neither a position nor the account is available. */
  origin: Coordinate | undefined;
  isDevicePosition: boolean;
  isPending: boolean;
}

/** Where "nearby" is measured from: the phone's position, or else the centre of the home region. */
export function useOrigin(): Origin {
  const { position, isPending } = usePosition();
  const me = useMe();
  if (position || isPending) return { origin: position, isDevicePosition: !isPending, isPending };
  const region = me.data?.homeRegion;
  return {
    origin: region ? { lat: region.lat, lng: region.lng } : undefined,
    isDevicePosition: false,
    isPending: me.isPending,
  };
}

/**
 * Returns a function that sets a place's `distanceM` to its distance from the phone, or clears it without a
 * position. The server measures from the requested centre, which need not be where the user is.
 */
export function useDeviceDistance(): <Place extends Coordinate>(
  place: Place,
) => Place & { distanceM?: number } {
  const { position } = usePosition();
  return (place) => ({ ...place, distanceM: position && getDistanceM(position, place) });
}
