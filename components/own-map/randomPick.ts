import { type Coordinate, getDistanceM } from '@/utils/geo';

import { isWantToGo, type OwnPlace } from './ownPlaces';

const MAX_PICK_RADIUS_M = 30_000;
// On foot, across town, and a day trip.
const PICK_RADII_M = [3000, 10_000, MAX_PICK_RADIUS_M];

/** The want-to-go places that have not closed, within the smallest radius around `origin` that holds any. */
export function findPickCandidates(
  entries: readonly OwnPlace[],
  origin: Coordinate,
): { candidates: OwnPlace[]; radiusM: number } {
  const measuredEntries = entries
    .filter((entry) => isWantToGo(entry) && !entry.place.isClosed)
    .map((entry) => ({ entry, distanceM: getDistanceM(origin, entry.place) }));
  const radiusM =
    PICK_RADII_M.find((limitM) => measuredEntries.some(({ distanceM }) => distanceM <= limitM)) ??
    MAX_PICK_RADIUS_M;
  return {
    radiusM,
    candidates: measuredEntries.filter(({ distanceM }) => distanceM <= radiusM).map(({ entry }) => entry),
  };
}

/** A Fisher-Yates shuffle of a copy of `items`. */
export function shuffleItems<Item>(items: readonly Item[]): Item[] {
  const remainingItems = [...items];
  return items.flatMap(() => remainingItems.splice(Math.floor(Math.random() * remainingItems.length), 1));
}
