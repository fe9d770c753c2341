import { getRegion } from '../regions/catalog.js';
import { describeCuisines } from './cuisines.js';
import { computeDistanceM, type Position } from './geometry.js';
import { DIET_IDS, type Place } from './schemas.js';

/**
 * A row of `places` as a JSON array, in the order of `PlaceValues`. Almost every list holds places,
 * and an array parses twice as fast as an object, and several times as fast as the driver's columns.
 */
export const PLACE_VALUES_SQL = `json_build_array(
  id, provider_id, source, name_original, name_translations, branch,
  lat, lng, is_approximate, address, region_id, district,
  category_ids, cuisines, diets, post_diets, website, opening_hours, is_closed,
  to_char(first_seen_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'), post_count, rating_sum, save_count_7d
)`;

export type PlaceValues = [
  id: string,
  providerId: string,
  source: Place['source'],
  nameOriginal: string,
  nameTranslations: Place['nameTranslations'],
  branch: string | null,
  lat: number,
  lng: number,
  isApproximate: boolean,
  address: string,
  regionId: string,
  district: Place['district'],
  categoryIds: string[],
  cuisines: string[],
  diets: string[],
  postDiets: string[],
  website: string | null,
  openingHours: string | null,
  isClosed: boolean,
  firstSeenAt: string,
  postCount: number,
  ratingSum: number,
  saveCount7d: number,
];

function mapDiets(diets: string[], postDiets: string[]): Place['diets'] {
  return DIET_IDS.filter((id) => diets.includes(id) || postDiets.includes(id)).map((id) => ({
    id,
    source: diets.includes(id) ? 'data' : 'members',
  }));
}

export function mapPlace(values: PlaceValues, position?: Position): Place {
  // prettier-ignore
  const [
    id, providerId, source, nameOriginal, nameTranslations, branch,
    lat, lng, isApproximate, address, regionId, district,
    categoryIds, cuisines, diets, postDiets, website, openingHours, isClosed,
    firstSeenAt, postCount, ratingSum, saveCount7d,
  ] = values;
  const { countryCode, names } = getRegion(regionId);
  return {
    id,
    providerId,
    source,
    nameOriginal,
    nameTranslations,
    branch,
    lat,
    lng,
    isApproximate,
    address,
    regionId,
    region: { id: regionId, countryCode, names },
    district,
    categoryIds,
    cuisines: describeCuisines(cuisines),
    diets: mapDiets(diets, postDiets),
    website,
    openingHours,
    isClosed,
    firstSeenAt,
    postCount,
    saveCount7d,
    averageRating: postCount > 0 ? Math.round((ratingSum / postCount) * 10) / 10 : null,
    distanceM: position && Math.round(computeDistanceM(position, { lat, lng })),
  };
}
