import { expressionBuilder, type InferResult, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection.js';
import type { DB } from '../../database/schema.js';
import { selectPhotos } from '../media/attachments.js';
import { selectUserSummary } from '../users/repository.js';
import { isPostVisible, isRouteVisible } from '../visibility/conditions.js';

/** A subquery for a query on `routes`: the stops whose post the viewer may see. */
export function selectVisibleStops(viewerId: string | null) {
  return expressionBuilder<DB>()
    .selectFrom('routeStops')
    .innerJoin('posts', 'posts.id', 'routeStops.postId')
    .select(['routeStops.postId', 'routeStops.placeId'])
    .where('routeStops.routeId', '=', sql.ref<string>('routes.id'))
    .where(isPostVisible(viewerId));
}

/** The routes that the viewer may see. Add conditions and an order, then pass the rows to `mapRouteRows`. */
export function selectVisibleRoutes(database: Database, viewerId: string | null) {
  const stops = selectVisibleStops(viewerId)
    .select(['posts.dishes', 'posts.rating', 'posts.visibility', 'posts.hidden'])
    .select(selectPhotos('post', 'posts.id').as('photos'))
    .orderBy('routeStops.position');
  return database
    .selectFrom('routes')
    .selectAll('routes')
    .select([selectUserSummary('routes.ownerId').$notNull().as('owner'), jsonArrayFrom(stops).as('stops')])
    .where(isRouteVisible(viewerId));
}

export type RouteRow = InferResult<ReturnType<typeof selectVisibleRoutes>>[number];
