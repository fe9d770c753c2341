import type { Schemas } from '@/api/types';

import { getPlaceTagIds, isWantToGo, type OwnPlace } from './ownPlaces';

interface Frequency<Value> {
  value: Value;
  placeCount: number;
}

/** The number of places per value, most frequent first. */
function countPlaces<Value extends { id: string }>(
  entries: readonly OwnPlace[],
  getValues: (entry: OwnPlace) => Value[],
): Frequency<Value>[] {
  const frequencies = new Map<string, Frequency<Value>>();
  for (const value of entries.flatMap(getValues)) {
    frequencies.set(value.id, { value, placeCount: (frequencies.get(value.id)?.placeCount ?? 0) + 1 });
  }
  return [...frequencies.values()].sort((a, b) => b.placeCount - a.placeCount);
}

export function countPlacesByTag(
  entries: readonly OwnPlace[],
  tags: readonly Schemas['Tag'][],
): Frequency<Schemas['Tag']>[] {
  const tagsById = new Map(tags.map((tag) => [tag.id, tag]));
  return countPlaces(entries, ({ place, visits }) => {
    const distinctIds = new Set([...getPlaceTagIds(place), ...visits.flatMap(({ tagIds }) => tagIds)]);
    return [...distinctIds].flatMap((id) => tagsById.get(id) ?? []);
  });
}

/** A point tapped offline has no region until it is uploaded. */
export function countPlacesByRegion(entries: readonly OwnPlace[]): Frequency<Schemas['PlaceRegion']>[] {
  return countPlaces(entries, ({ place }) => (place.regionId ? [place.region] : []));
}

interface VisitSummary {
  placeCount: number;
  regionCount: number;
  countryCount: number;
}

/** Want-to-go places count towards nothing. */
export function summarizeVisits(entries: readonly OwnPlace[]): VisitSummary {
  const visitedEntries = entries.filter((entry) => !isWantToGo(entry));
  const regions = countPlacesByRegion(visitedEntries);
  return {
    placeCount: visitedEntries.length,
    regionCount: regions.length,
    countryCount: new Set(regions.map(({ value }) => value.countryCode)).size,
  };
}
