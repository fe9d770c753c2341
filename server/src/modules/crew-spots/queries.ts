import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { type ChronologicalPageQuery, createPage, type Page } from '../../http/pagination.js';
import { getJoinedCrew } from '../crews/repository.js';
import { loadPlaces } from '../places/repository.js';
import { mapUserSummary } from '../users/mapper.js';
import { selectUserSummary } from '../users/repository.js';
import { isLinkedPlaceVisible, isPostVisible, isUserAvailable } from '../visibility/conditions.js';
import type { Spot } from './schemas.js';

/** By place id. */
async function loadMemberRatings(database: Database, viewerId: string, crewId: string, placeIds: string[]) {
  const rows = await database
    .selectFrom('visits')
    .innerJoin('posts', 'posts.id', 'visits.postId')
    .innerJoin('crewMembers', 'crewMembers.userId', 'visits.authorId')
    .select([
      'visits.placeId',
      sql<number>`avg(posts.rating)::float8`.as('averageRating'),
      sql<number>`count(*)`.as('ratingCount'),
    ])
    .where((eb) => eb.and({ crewId, state: 'active' }))
    .where('visits.placeId', '=', sql<string>`ANY(${placeIds}::uuid[])`)
    .where(isPostVisible(viewerId))
    .groupBy('visits.placeId')
    .execute();
  return new Map(rows.map((row) => [row.placeId, row]));
}

/** Newest first. */
export async function listSpots(
  database: Database,
  viewerId: string,
  crewId: string,
  { cursor, limit }: ChronologicalPageQuery,
): Promise<Page<Spot>> {
  await getJoinedCrew(database, viewerId, crewId);
  const votes = sql`crew_votes WHERE crew_id = crew_spots.crew_id AND place_id = crew_spots.place_id`;
  let query = database
    .selectFrom('crewSpots')
    .selectAll()
    .select([
      selectUserSummary('crewSpots.addedBy').$notNull().as('author'),
      sql<boolean>`${isUserAvailable(viewerId, 'crewSpots.addedBy')}`.as('isAuthorAvailable'),
      sql<number>`(SELECT count(*) FROM ${votes})`.as('voteCount'),
      sql<boolean>`EXISTS (SELECT FROM ${votes} AND user_id = ${viewerId})`.as('isViewerVote'),
    ])
    .where('crewId', '=', crewId)
    .where(isLinkedPlaceVisible(viewerId, 'crewSpots.placeId'))
    .orderBy('createdAt', 'desc')
    .orderBy('placeId', 'desc')
    .limit(limit + 1);
  if (cursor) query = query.where(sql<boolean>`(created_at, place_id) < (${sql.join(cursor)})`);

  const { items, nextCursor } = createPage(await query.execute(), limit, (row) => [
    row.createdAt,
    row.placeId,
  ]);
  const placeIds = items.map(({ placeId }) => placeId);
  const [places, ratings] = await Promise.all([
    loadPlaces(database, placeIds),
    loadMemberRatings(database, viewerId, crewId, placeIds),
  ]);
  const spots = items.flatMap((row) => {
    const place = places.get(row.placeId);
    if (!place) return [];
    return {
      crewId,
      placeId: place.id,
      place,
      addedBy: row.isAuthorAvailable ? mapUserSummary(row.author) : null,
      note: row.isAuthorAvailable ? row.note : '',
      averageRating: ratings.get(place.id)?.averageRating ?? null,
      ratingCount: ratings.get(place.id)?.ratingCount ?? 0,
      voteCount: row.voteCount,
      isViewerVote: row.isViewerVote,
      createdAt: row.createdAt.toISOString(),
    };
  });
  return { items: spots, nextCursor };
}
