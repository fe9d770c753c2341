import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { createPage, getChronologicalKeys, type Page } from '../../http/pagination.js';
import { createNotFoundProblem } from '../../http/problem.js';
import { loadPlaces } from '../places/repository.js';
import { mapRoute } from './mapper.js';
import { type RouteRow, selectVisibleRoutes, selectVisibleStops } from './repository.js';
import type { Route, RouteListQuery } from './schemas.js';

/** Loads the places of all rows in one query. */
async function mapRouteRows(database: Database, rows: RouteRow[]): Promise<Route[]> {
  const placeIds = new Set(rows.flatMap(({ stops }) => stops.map(({ placeId }) => placeId)));
  const placesById = await loadPlaces(database, [...placeIds]);
  return rows.map((row) => mapRoute(row, placesById));
}

export async function findRoute(
  database: Database,
  viewerId: string | null,
  routeId: string,
): Promise<Route | undefined> {
  const rows = await selectVisibleRoutes(database, viewerId).where('routes.id', '=', routeId).execute();
  return (await mapRouteRows(database, rows))[0];
}

export async function getRoute(database: Database, viewerId: string, routeId: string): Promise<Route> {
  const route = await findRoute(database, viewerId, routeId);
  if (!route) throw createNotFoundProblem('route');
  return route;
}

/** Newest first. For anyone but the owner, a route with no visible stop is omitted. */
export async function listRoutes(
  database: Database,
  viewerId: string | null,
  { ownerId, cursor, limit }: RouteListQuery & { ownerId: string },
): Promise<Page<Route>> {
  let query = selectVisibleRoutes(database, viewerId)
    .where('ownerId', '=', ownerId)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (ownerId !== viewerId) query = query.where((eb) => eb.exists(selectVisibleStops(viewerId)));
  if (cursor) query = query.where(sql<boolean>`(created_at, id) < (${sql.join(cursor)})`);

  const { items, nextCursor } = createPage(await query.execute(), limit, getChronologicalKeys);
  return { items: await mapRouteRows(database, items), nextCursor };
}
