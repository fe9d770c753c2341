import type { Database } from '../../database/connection.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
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

/** Idempotent. */
export function setLike(
  { database, clock }: Dependencies,
  viewerId: string,
  target: Target,
  isLiked: boolean,
): Promise<LikeState> {
  return runTransaction(database, async (transaction) => {
    await lockTarget(transaction, target);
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
