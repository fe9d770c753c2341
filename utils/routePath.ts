import { type Coordinate, getDistanceM } from '@/utils/geo';

/** Rounded as the server rounds a leg, so that a draft shows the distance that it will have once saved. */
function getLegDistanceM(from: Coordinate, to: Coordinate): number {
  return Math.round(getDistanceM(from, to));
}

/** For each point, the distance from the previous one; 0 for the first. */
export function getLegDistancesM(path: readonly Coordinate[]): number[] {
  return path.map((point, index) => getLegDistanceM(path[index - 1] ?? point, point));
}

export function getPathDistanceM(path: readonly Coordinate[]): number {
  return getLegDistancesM(path).reduce((total, distanceM) => total + distanceM, 0);
}

interface Continuation {
  distanceM: number;
  indexes: number[];
}

/**
 * The order of `stops` with the shortest path from the first one. It is exact (Held-Karp), which is
 * affordable for a route's 12 stops: 11 × 2^10 subproblems.
 */
export function findShortestOrder<Stop extends { place: Coordinate }>(stops: readonly Stop[]): Stop[] {
  const distancesM = stops.map((from) => stops.map((to) => getLegDistanceM(from.place, to.place)));
  const continuations = new Map<number, Continuation>();

  /** The shortest path from `index` through the stops whose bit is not set in `visitedMask`. */
  function findContinuation(index: number, visitedMask: number): Continuation {
    const key = visitedMask * stops.length + index;
    let shortest = continuations.get(key);
    if (shortest) return shortest;

    distancesM[index]?.forEach((legDistanceM, nextIndex) => {
      if (visitedMask & (1 << nextIndex)) return;
      const rest = findContinuation(nextIndex, visitedMask | (1 << nextIndex));
      const distanceM = legDistanceM + rest.distanceM;
      if (!shortest || distanceM < shortest.distanceM)
        shortest = { distanceM, indexes: [index, ...rest.indexes] };
    });
    shortest ??= { distanceM: 0, indexes: [index] };
    continuations.set(key, shortest);
    return shortest;
  }

  return findContinuation(0, 1).indexes.flatMap((index) => stops[index] ?? []);
}
