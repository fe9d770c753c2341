import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import type { Page } from '../../http/pagination.js';
import { getBoundingBoxes, selectDistanceM } from '../places/geometry.js';
import { loadPlaceList } from '../places/repository.js';
import type { Place } from '../places/schemas.js';
import { mapUserSummary } from '../users/mapper.js';
import { isFollowing } from '../visibility/conditions.js';
import { selectVisibleVisits } from './member-map.js';
import type { FriendPlacesQuery, FriendRatings } from './schemas.js';

const LISTED_RATING_COUNT = 20;

/** The nearest places where someone whom the viewer follows has a post that the viewer may see. */
export async function listFriendPlaces(
  database: Database,
  viewerId: string,
  { radius, limit, ...centre }: FriendPlacesQuery,
): Promise<Page<Place>> {
  const boxConditions = getBoundingBoxes(centre, radius).map(
    ({ centre: { lat, lng }, latSpan, lngSpan }) => sql`(
      visits.lat BETWEEN ${lat - latSpan} AND ${lat + latSpan} AND visits.lng BETWEEN ${lng - lngSpan} AND ${lng + lngSpan}
    )`,
  );
  const distanceM = selectDistanceM(centre, 'visits');
  const rows = await selectVisibleVisits(database, viewerId)
    .select('placeId')
    .where(isFollowing(viewerId, 'visits.authorId'))
    .where(sql<boolean>`(${sql.join(boxConditions, sql` OR `)})`)
    .where(distanceM, '<=', radius)
    .groupBy(['placeId', 'lat', 'lng'])
    .orderBy(distanceM)
    .orderBy('placeId')
    .limit(limit)
    .execute();
  const placeIds = rows.map(({ placeId }) => placeId);
  return { items: await loadPlaceList(database, placeIds, centre), nextCursor: null };
}

export async function getFriendRatings(
  database: Database,
  viewerId: string,
  placeId: string,
): Promise<FriendRatings> {
  const rows = await selectVisibleVisits(database, viewerId)
    .innerJoin('posts', 'posts.id', 'visits.postId')
    .innerJoin('users', 'users.id', 'visits.authorId')
    .distinctOn('users.id')
    .select([
      'users.id',
      'users.displayName',
      'users.avatarKey',
      'visits.postId',
      'posts.rating',
      'posts.visitDate',
    ])
    .where('visits.placeId', '=', placeId)
    .where(isFollowing(viewerId, 'visits.authorId'))
    .orderBy('users.id')
    .orderBy('posts.visitDate', 'desc')
    .orderBy('posts.createdAt', 'desc')
    .execute();
  const ratingSum = rows.reduce((sum, { rating }) => sum + rating, 0);
  return {
    friendCount: rows.length,
    averageRating: rows.length > 0 ? ratingSum / rows.length : null,
    items: rows
      .sort((first, second) => second.visitDate.localeCompare(first.visitDate))
      .slice(0, LISTED_RATING_COUNT)
      .map((row) => ({
        user: mapUserSummary(row),
        postId: row.postId,
        rating: row.rating,
        visitDate: row.visitDate,
      })),
  };
}
