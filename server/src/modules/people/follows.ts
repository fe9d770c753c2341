import { sql } from 'kysely';
import { HOUR_MS } from '../../clock.js';
import type { Database } from '../../database/connection.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import {
  type ChronologicalPageQuery,
  createPage,
  getChronologicalKeys,
  type Page,
} from '../../http/pagination.js';
import { createNotFoundProblem } from '../../http/problem.js';
import { notify } from '../notifications/service.js';
import { consumeRateLimit, type RateLimit } from '../rate-limits/service.js';
import { isUserVisible } from '../visibility/conditions.js';
import { createSelfTargetProblem } from './problems.js';
import { getVisibleUser, lockUserPair, mapPerson, selectPeople } from './repository.js';
import type { FollowState, Person } from './schemas.js';

const FOLLOW_LIMIT: RateLimit = { name: 'follows_per_user_hour', maxRequests: 300, windowMs: HOUR_MS };

const FOLLOW_LISTS = {
  followers: { ownerColumn: 'link.followeeId', memberColumn: 'link.followerId', state: 'accepted' },
  following: { ownerColumn: 'link.followerId', memberColumn: 'link.followeeId', state: 'accepted' },
  requests: { ownerColumn: 'link.followeeId', memberColumn: 'link.followerId', state: 'pending' },
} as const;

/** Idempotent. The follow stays pending when the followee requires approval. */
export async function followUser(
  dependencies: Dependencies,
  followerId: string,
  followeeId: string,
): Promise<{ followState: FollowState }> {
  if (followerId === followeeId) throw createSelfTargetProblem();
  await consumeRateLimit(dependencies, FOLLOW_LIMIT, followerId);
  return runTransaction(dependencies.database, async (transaction) => {
    await lockUserPair(transaction, followerId, followeeId);
    const followee = await getVisibleUser(transaction, followerId, followeeId);
    const existingFollow = await transaction
      .selectFrom('follows')
      .select('state')
      .where((eb) => eb.and({ followerId, followeeId }))
      .executeTakeFirst();
    if (existingFollow?.state === 'accepted') return { followState: 'accepted' };

    const now = dependencies.clock.now();
    const state = followee.requiresFollowerApproval ? 'pending' : 'accepted';
    await transaction
      .insertInto('follows')
      .values({ followerId, followeeId, state, createdAt: now })
      .onConflict((conflict) => conflict.columns(['followerId', 'followeeId']).doUpdateSet({ state }))
      .execute();
    await notify(transaction, {
      kind: state === 'pending' ? 'follow_request' : 'follow',
      subject: { type: 'user', id: followerId },
      recipientIds: [followeeId],
      actorId: followerId,
      now,
    });
    return { followState: state };
  });
}

export function approveFollower(
  dependencies: Dependencies,
  followeeId: string,
  followerId: string,
): Promise<void> {
  return runTransaction(dependencies.database, async (transaction) => {
    const follow = await transaction
      .updateTable('follows')
      .set({ state: 'accepted' })
      .where((eb) => eb.and({ followerId, followeeId }))
      .where('state', '=', 'pending')
      .returning('followerId')
      .executeTakeFirst();
    if (!follow) throw createNotFoundProblem('follow request');
    await notify(transaction, {
      kind: 'follow_approved',
      subject: { type: 'user', id: followeeId },
      recipientIds: [followerId],
      actorId: followeeId,
      now: dependencies.clock.now(),
    });
  });
}

/** Unfollows, withdraws or declines a request, or removes a follower. Idempotent. */
export async function deleteFollow(
  database: Database,
  followerId: string,
  followeeId: string,
): Promise<void> {
  await database
    .deleteFrom('follows')
    .where((eb) => eb.and({ followerId, followeeId }))
    .execute();
}

/** Newest first. */
export async function listFollows(
  database: Database,
  viewerId: string,
  list: { name: keyof typeof FOLLOW_LISTS; ownerId: string },
  { cursor, limit }: ChronologicalPageQuery,
): Promise<Page<Person>> {
  await getVisibleUser(database, viewerId, list.ownerId);
  const { ownerColumn, memberColumn, state } = FOLLOW_LISTS[list.name];
  let query = selectPeople(database, viewerId)
    .innerJoin('follows as link', memberColumn, 'users.id')
    .select('link.createdAt')
    .where(ownerColumn, '=', list.ownerId)
    .where('link.state', '=', state)
    .where(isUserVisible(viewerId))
    .orderBy('link.createdAt', 'desc')
    .orderBy(memberColumn, 'desc')
    .limit(limit + 1);
  if (cursor)
    query = query.where(sql<boolean>`(link.created_at, ${sql.ref(memberColumn)}) < (${sql.join(cursor)})`);

  const { items, nextCursor } = createPage(await query.execute(), limit, getChronologicalKeys);
  return { items: items.map(mapPerson), nextCursor };
}
