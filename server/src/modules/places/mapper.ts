import type { Selectable } from 'kysely';
import type { Places } from '../../database/schema.js';
import { getRegion } from '../regions/catalog.js';
import { describeCuisines } from './cuisines.js';
import { computeDistanceM, type Position } from './geometry.js';
import { DIET_IDS, type Place } from './schemas.js';

/** What `mapPlace` reads. Parsing rows is a large part of a list's time, so no other column is selected. */
export const PLACE_COLUMNS = [
  'id',
  'providerId',
  'source',
  'nameOriginal',
  'nameTranslations',
  'branch',
  'lat',
  'lng',
  'isApproximate',
  'address',
  'regionId',
  'district',
  'categoryIds',
  'cuisines',
  'diets',
  'postDiets',
  'website',
  'openingHours',
  'isClosed',
  'firstSeenAt',
  'postCount',
  'ratingSum',
  'saveCount7d',
] as const;

export type PlaceRow = Pick<Selectable<Places>, (typeof PLACE_COLUMNS)[number]>;

function mapDiets({ diets, postDiets }: PlaceRow): Place['diets'] {
  return DIET_IDS.filter((id) => diets.includes(id) || postDiets.includes(id)).map((id) => ({
    id,
    source: diets.includes(id) ? 'data' : 'members',
  }));
}

export function mapPlace(row: PlaceRow, position?: Position): Place {
  const { countryCode, names } = getRegion(row.regionId);
  return {
    id: row.id,
    providerId: row.providerId,
    source: row.source,
    nameOriginal: row.nameOriginal,
    nameTranslations: row.nameTranslations,
    branch: row.branch,
    lat: row.lat,
    lng: row.lng,
    isApproximate: row.isApproximate,
    address: row.address,
    regionId: row.regionId,
    region: { id: row.regionId, countryCode, names },
    district: row.district,
    categoryIds: row.categoryIds,
    cuisines: describeCuisines(row.cuisines),
    diets: mapDiets(row),
    website: row.website,
    openingHours: row.openingHours,
    isClosed: row.isClosed,
    firstSeenAt: row.firstSeenAt.toISOString(),
    postCount: row.postCount,
    saveCount7d: row.saveCount7d,
    averageRating: row.postCount > 0 ? Math.round((row.ratingSum / row.postCount) * 10) / 10 : null,
    ...(position && { distanceM: Math.round(computeDistanceM(position, row)) }),
  };
}
