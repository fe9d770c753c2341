import { randomUUID } from 'node:crypto';
import type { Database } from '../../database/connection.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { createForbiddenProblem, createNotFoundProblem } from '../../http/problem.js';
import { assertTagsExist } from '../../http/references.js';
import { isRouteVisible } from '../visibility/conditions.js';
import { createIncompleteRouteProblem, createUnknownStopProblem } from './problems.js';
import { getRoute } from './queries.js';
import { MIN_STOP_COUNT, type Route, type RouteInput, type RouteUpdate, type StopInput } from './schemas.js';

/**
 * Serialises an owner's edits by locking the user. Locking the route here could deadlock with
 * the deletion of a post, which locks stops first and their route last.
 */
export async function lockOwnRoute(transaction: Database, viewerId: string, routeId: string) {
  await transaction.selectFrom('users').select('id').where('id', '=', viewerId).forNoKeyUpdate().execute();
  const route = await transaction
    .selectFrom('routes')
    .select(['ownerId', 'visibility', 'hidden'])
    .where('id', '=', routeId)
    .where(isRouteVisible(viewerId))
    .executeTakeFirst();
  if (!route) throw createNotFoundProblem('route');
  if (route.ownerId !== viewerId) throw createForbiddenProblem('Only its owner can change or share a route.');
  return route;
}

/** Throws a 422 unless each stop is a place of one of the owner's posts. */
async function setStops(
  transaction: Database,
  ownerId: string,
  routeId: string,
  stops: StopInput[],
): Promise<void> {
  const ownRows = await transaction
    .selectFrom('postPlaces')
    .innerJoin('posts', 'posts.id', 'postPlaces.postId')
    .select(['postId', 'placeId'])
    .where('posts.authorId', '=', ownerId)
    .where(
      'postId',
      'in',
      stops.map(({ postId }) => postId),
    )
    .forKeyShare('postPlaces')
    .execute();
  const unknownStop = stops.find(
    (stop) => !ownRows.some((row) => row.postId === stop.postId && row.placeId === stop.placeId),
  );
  if (unknownStop) throw createUnknownStopProblem(unknownStop);

  await transaction.deleteFrom('routeStops').where('routeId', '=', routeId).execute();
  await transaction
    .insertInto('routeStops')
    .values(stops.map(({ postId, placeId }, position) => ({ routeId, postId, placeId, position })))
    .execute();
}

async function saveFields(
  transaction: Database,
  viewerId: string,
  routeId: string,
  { stops, ...fields }: RouteUpdate,
): Promise<Route> {
  await lockOwnRoute(transaction, viewerId, routeId);
  if (fields.tagIds) await assertTagsExist(transaction, fields.tagIds, 'tagIds');
  if (stops) await setStops(transaction, viewerId, routeId, stops);
  if (Object.keys(fields).length > 0) {
    await transaction.updateTable('routes').set(fields).where('id', '=', routeId).execute();
  }
  const route = await getRoute(transaction, viewerId, routeId);
  if (route.visibility !== 'private' && route.stops.length < MIN_STOP_COUNT)
    throw createIncompleteRouteProblem();
  return route;
}

export async function createRoute(
  { database, clock }: Dependencies,
  ownerId: string,
  { id = randomUUID(), title, description = '', stops, tagIds = [], visibility = 'private' }: RouteInput,
): Promise<Route> {
  const fields = { title, description, tagIds, visibility };
  await assertTagsExist(database, tagIds, 'tagIds');
  return runTransaction(database, async (transaction) => {
    const insertedRow = await transaction
      .insertInto('routes')
      .values({ id, ownerId, ...fields, createdAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!insertedRow) return saveFields(transaction, ownerId, id, { ...fields, stops });
    await setStops(transaction, ownerId, id, stops);
    return getRoute(transaction, ownerId, id);
  });
}

export function updateRoute(
  database: Database,
  viewerId: string,
  routeId: string,
  update: RouteUpdate,
): Promise<Route> {
  return runTransaction(database, (transaction) => saveFields(transaction, viewerId, routeId, update));
}

export function deleteRoute(database: Database, viewerId: string, routeId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await lockOwnRoute(transaction, viewerId, routeId);
    // Stops first: the lock order of a post's deletion.
    await transaction.deleteFrom('routeStops').where('routeId', '=', routeId).execute();
    await transaction.deleteFrom('routes').where('id', '=', routeId).execute();
  });
}
