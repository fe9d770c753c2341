import type { Database } from '../../database/connection.js';
import { getOptionalPosition, type Position } from '../places/geometry.js';

export interface MatchProfile {
  viewerId: string;
  tasteTags: string[];
  origin: Position;
}

/** What a score is computed for. Without `position`, the origin is the centre of the viewer's home region. */
export async function loadMatchProfile(
  database: Database,
  viewerId: string,
  position: Partial<Position> = {},
): Promise<MatchProfile> {
  const { tasteTags, lat, lng } = await database
    .selectFrom('users')
    .leftJoin('regions', 'regions.id', 'users.homeRegionId')
    .select(['users.tasteTags', 'regions.lat', 'regions.lng'])
    .where('users.id', '=', viewerId)
    .executeTakeFirstOrThrow();
  // An account has no home region until it is onboarded.
  return { viewerId, tasteTags, origin: getOptionalPosition(position) ?? { lat: lat ?? 0, lng: lng ?? 0 } };
}
