import type { Database } from '../../database/connection.js';
import { createPage, type Page } from '../../http/pagination.js';
import { getVisibleUser } from '../people/repository.js';
import { loadPlaceList } from '../places/repository.js';
import type { Place } from '../places/schemas.js';
import { isPostVisible } from '../visibility/conditions.js';
import type { VisitedPlacesQuery, VisitTotals } from './schemas.js';

export function selectVisibleVisits(database: Database, viewerId: string) {
  return database
    .selectFrom('visits')
    .innerJoin('posts', 'posts.id', 'visits.postId')
    .where(isPostVisible(viewerId));
}

/** The places of those of the author's posts that the viewer may see. */
export async function listVisitedPlaces(
  database: Database,
  viewerId: string,
  authorId: string,
  { cursor, limit }: VisitedPlacesQuery,
): Promise<Page<Place>> {
  await getVisibleUser(database, viewerId, authorId);
  let query = selectVisibleVisits(database, viewerId)
    .select('visits.placeId')
    .distinct()
    .where('visits.authorId', '=', authorId)
    .orderBy('visits.placeId')
    .limit(limit + 1);
  if (cursor) query = query.where('visits.placeId', '>', cursor[0]);

  const placeIds = (await query.execute()).map(({ placeId }) => placeId);
  const { items, nextCursor } = createPage(placeIds, limit, (placeId) => [placeId]);
  return { items: await loadPlaceList(database, items), nextCursor };
}

export async function getVisitTotals(
  database: Database,
  viewerId: string,
  authorId: string,
): Promise<VisitTotals> {
  await getVisibleUser(database, viewerId, authorId);
  return selectVisibleVisits(database, viewerId)
    .innerJoin('places', 'places.id', 'visits.placeId')
    .innerJoin('regions', 'regions.id', 'places.regionId')
    .select(({ fn }) => [
      fn.count<number>('places.id').distinct().as('placeCount'),
      fn.count<number>('regions.id').distinct().as('regionCount'),
      fn.count<number>('regions.countryCode').distinct().as('countryCount'),
    ])
    .where('visits.authorId', '=', authorId)
    .executeTakeFirstOrThrow();
}
