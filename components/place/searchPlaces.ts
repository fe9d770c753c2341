import type { Schemas } from '@/api/types';
import { getSearchText } from '@/components/own-map/searchText';
import { type Coordinate, getDistanceM } from '@/utils/geo';
import { buildSearchPatterns } from '@/utils/textSearch';

type Place = Schemas['Place'];

/** Searches on the phone: the distinct places that match every word of `text`, nearest to `origin` first. */
export function searchPlaces(
  places: readonly Place[],
  text: string,
  origin: Coordinate | undefined,
): Place[] {
  const patterns = buildSearchPatterns(text);
  return [...new Map(places.map((place) => [place.id, place])).values()]
    .filter((place) => patterns.every((pattern) => pattern.test(getSearchText(place))))
    .map((place) => ({ place, distanceM: origin ? getDistanceM(origin, place) : 0 }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ place }) => place);
}
