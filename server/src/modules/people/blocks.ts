import { sql } from 'kysely';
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
import { withdrawRequestsBetween } from '../meetups/repository.js';
import { mapUserSummary } from '../users/mapper.js';
import type { UserSummary } from '../users/schemas.js';
import { deleteFollow } from './follows.js';
import { createSelfTargetProblem } from './problems.js';
import { lockUserPair } from './repository.js';

/** Idempotent. Ends follows and meetup requests in both directions; unblocking does not restore them. */
export async function blockUser(
  { database, clock }: Dependencies,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockerId === blockedId) throw createSelfTargetProblem();
  await runTransaction(database, async (transaction) => {
    await lockUserPair(transaction, blockerId, blockedId);
    // Not limited to visible users: a member must be able to block someone who blocked them first.
    const user = await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', blockedId)
      .executeTakeFirst();
    if (!user) throw createNotFoundProblem('user');
    await transaction
      .insertInto('blocks')
      .values({ blockerId, blockedId, createdAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await deleteFollow(transaction, blockerId, blockedId);
    await deleteFollow(transaction, blockedId, blockerId);
    await withdrawRequestsBetween(transaction, [blockerId, blockedId], clock.now());
  });
}

export async function unblockUser(database: Database, blockerId: string, blockedId: string): Promise<void> {
  await database
    .deleteFrom('blocks')
    .where((eb) => eb.and({ blockerId, blockedId }))
    .execute();
}

/** Newest first. The avatar is left out, because a block also stops its photo from loading. */
export async function listBlockedUsers(
  database: Database,
  blockerId: string,
  { cursor, limit }: ChronologicalPageQuery,
): Promise<Page<UserSummary>> {
  let query = database
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['users.id', 'users.displayName', 'blocks.createdAt'])
    .where('blocks.blockerId', '=', blockerId)
    .orderBy('blocks.createdAt', 'desc')
    .orderBy('users.id', 'desc')
    .limit(limit + 1);
  if (cursor) query = query.where(sql<boolean>`(blocks.created_at, users.id) < (${sql.join(cursor)})`);

  const { items, nextCursor } = createPage(await query.execute(), limit, getChronologicalKeys);
  return { items: items.map((row) => mapUserSummary({ ...row, avatarKey: null })), nextCursor };
}
