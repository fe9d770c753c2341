import { getRegion } from '../regions/catalog.js';
import { describeCuisines } from './cuisines.js';
import { computeDistanceM, type Position } from './geometry.js';
import type { PlaceRow } from './row.js';
import { DIET_IDS, type Place } from './schemas.js';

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
    firstSeenAt: new Date(row.firstSeenAt).toISOString(),
    postCount: row.postCount,
    saveCount7d: row.saveCount7d,
    averageRating: row.postCount > 0 ? Math.round((row.ratingSum / row.postCount) * 10) / 10 : null,
    ...(position && { distanceM: Math.round(computeDistanceM(position, row)) }),
  };
}
