import type { Database } from '../../database/connection.js';
import { createPage, type Page } from '../../http/pagination.js';
import { getVisibleUser } from '../people/repository.js';
import { loadPlaceList } from '../places/repository.js';
import type { Place } from '../places/schemas.js';
import { getRegion } from '../regions/catalog.js';
import { isContentVisible } from '../visibility/conditions.js';
import type { VisitedPlacesQuery, VisitTotals } from './schemas.js';

export function selectVisibleVisits(database: Database, viewerId: string) {
  const columns = { author: 'visits.authorId', hidden: 'visits.hidden', visibility: 'visits.visibility' };
  return database.selectFrom('visits').where(isContentVisible(viewerId, columns));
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
  const regions = await selectVisibleVisits(database, viewerId)
    .select(({ fn }) => ['regionId', fn.count<number>('placeId').distinct().as('placeCount')])
    .where('authorId', '=', authorId)
    .groupBy('regionId')
    .execute();
  return {
    placeCount: regions.reduce((sum, { placeCount }) => sum + placeCount, 0),
    regionCount: regions.length,
    countryCount: new Set(regions.map(({ regionId }) => getRegion(regionId).countryCode)).size,
  };
}
