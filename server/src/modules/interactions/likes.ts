import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundProblem } from '../../http/problem.js';
import { notify } from '../notifications/service.js';
import { selectLikeCount } from './counts.js';
import type { LikeState } from './schemas.js';
import { adjustCounter, getVisibleTarget, lockTarget, type Target, TARGET_TYPES } from './targets.js';

async function insertLike(
  transaction: Database,
  userId: string,
  target: Target,
  createdAt: Date,
): Promise<number> {
  const result = await transaction
    .insertInto('likes')
    .values({ targetType: target.type, targetId: target.id, userId, createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return Number(result.numInsertedOrUpdatedRows);
}

async function deleteLike(transaction: Database, userId: string, target: Target): Promise<number> {
  const result = await transaction
    .deleteFrom('likes')
    .where((eb) => eb.and({ targetType: target.type, targetId: target.id, userId }))
    .executeTakeFirstOrThrow();
  return Number(result.numDeletedRows);
}

/** Serialises the transaction with a suspension of the user, which recounts their likes. */
async function lockUnsuspendedUser(transaction: Database, userId: string): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('suspendedAt', 'is', null)
    .forShare()
    .executeTakeFirstOrThrow(() => createNotFoundProblem('account'));
}

/** Adds `delta` to `likeCount` of everything that the user likes: -1 for a suspension, 1 when it is lifted. */
export async function adjustLikeCounts(transaction: Database, userId: string, delta: 1 | -1): Promise<void> {
  for (const [type, { table }] of Object.entries(TARGET_TYPES)) {
    await sql`
      UPDATE ${sql.table(table)} SET like_count = like_count + ${delta}
      WHERE id IN (SELECT target_id FROM likes WHERE user_id = ${userId} AND target_type = ${type})`.execute(
      transaction,
    );
  }
}

/** Idempotent. */
export function setLike(
  { database, clock }: Dependencies,
  viewerId: string,
  target: Target,
  isLiked: boolean,
): Promise<LikeState> {
  return runTransaction(database, async (transaction) => {
    await lockTarget(transaction, target);
    await lockUnsuspendedUser(transaction, viewerId);
    const { authorId } = await getVisibleTarget(transaction, viewerId, target);
    const delta = isLiked
      ? await insertLike(transaction, viewerId, target, clock.now())
      : -(await deleteLike(transaction, viewerId, target));
    await adjustCounter(transaction, target, 'likeCount', delta);
    if (delta > 0) {
      await notify(transaction, {
        kind: 'like',
        recipientIds: [authorId],
        actorId: viewerId,
        subject: target,
        now: clock.now(),
      });
    }
    const { likeCount } = await transaction
      .selectFrom(TARGET_TYPES[target.type].table)
      .select(selectLikeCount(viewerId, target.type).as('likeCount'))
      .where('id', '=', target.id)
      .executeTakeFirstOrThrow();
    return { isLiked, likeCount };
  });
}
