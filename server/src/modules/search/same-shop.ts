import type { Database } from '../../database/connection.js';
import { findPlacesByName } from './name-lookup.js';
import { QUALITY } from './name-matcher.js';

/** The error that an approximate position can have. */
const MAX_DISTANCE_M = 500;

/** The ids of places close to `placeId` that have one of its names, best match first. */
export async function findSameShops(database: Database, placeId: string): Promise<string[]> {
  const place = await database
    .selectFrom('placeSearchDocuments')
    .innerJoin('places', 'places.id', 'placeId')
    .select(['names', 'places.lat', 'places.lng', 'categoryIds'])
    .where('placeId', '=', placeId)
    .executeTakeFirstOrThrow();
  const [matches = []] = await findPlacesByName(database, [
    {
      names: place.names.split('\n'),
      centre: place,
      radiusM: MAX_DISTANCE_M,
      // A market's name is part of the names of its stalls.
      minQuality: place.categoryIds[0] === 'market' ? QUALITY.exact : QUALITY.sameSound,
    },
  ]);
  return matches.map(({ id }) => id).filter((id) => id !== placeId);
}
