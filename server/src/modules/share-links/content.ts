/** What a link shows. Every query reads as a visitor, so the owner and followers see what strangers see. */
import type { Database } from '../../database/connection.js';
import { findRoute, listRoutes } from '../routes/queries.js';
import type { Route } from '../routes/schemas.js';
import type { OpenLink } from './access.js';
import { mapSharedOwner, mapSharedRoute } from './mapper.js';
import { countPinsByRegion, listPins } from './pins.js';
import { createLinkUnavailableProblem } from './problems.js';
import type { SharedContent, SharedContentQuery } from './schemas.js';

const MAX_ROUTE_COUNT = 100;

/** Throws a 404 unless the route is public and the link covers it. */
export async function getSharedRoute(database: Database, link: OpenLink, routeId: string): Promise<Route> {
  const route = await findRoute(database, null, routeId);
  const isCovered = link.routeId ? link.routeId === routeId : route?.ownerId === link.ownerId;
  if (!route || !isCovered) throw createLinkUnavailableProblem(404);
  return mapSharedRoute(link, route);
}

export async function listSharedRoutes(database: Database, link: OpenLink): Promise<Route[]> {
  const { items } = await listRoutes(database, null, { ownerId: link.ownerId, limit: MAX_ROUTE_COUNT });
  return items.map((route) => mapSharedRoute(link, route));
}

export async function getSharedContent(
  database: Database,
  link: OpenLink,
  query: SharedContentQuery,
): Promise<SharedContent> {
  const owner = mapSharedOwner(link);
  if (link.routeId) {
    const route = await getSharedRoute(database, link, link.routeId);
    return { targetType: 'route', owner, pinCount: 0, pins: [], nextCursor: null, routes: [route] };
  }
  const [{ items: pins, nextCursor }, regions, routes] = await Promise.all([
    listPins(database, link, query),
    query.cursor ? undefined : countPinsByRegion(database, link),
    query.cursor ? [] : listSharedRoutes(database, link),
  ]);
  const pinCount = regions?.reduce((sum, region) => sum + region.pinCount, 0);
  return { targetType: 'map', owner, pinCount, pins, nextCursor, routes };
}
