import { sql } from 'kysely';
import { MINUTE_MS } from '../../clock.js';
import type { Database } from '../../database/connection.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import {
  type ChronologicalPageQuery,
  createPage,
  getChronologicalKeys,
  type Page,
} from '../../http/pagination.js';
import { createForbiddenProblem, createNotFoundProblem } from '../../http/problem.js';
import { notify } from '../notifications/service.js';
import { consumeRateLimit, type RateLimit } from '../rate-limits/service.js';
import { mapUserSummary } from '../users/mapper.js';
import { selectUserSummary } from '../users/repository.js';
import { isCommentVisible, isUnblocked } from '../visibility/conditions.js';
import type { Comment } from './schemas.js';
import { adjustCounter, getVisibleTarget, lockTarget, type Target, type TargetType } from './targets.js';

const COMMENT_LIMIT: RateLimit = { name: 'comments_per_user_minute', maxRequests: 30, windowMs: MINUTE_MS };

function selectComments(database: Database, viewerId: string) {
  return database
    .selectFrom('comments')
    .selectAll()
    .select(selectUserSummary('comments.authorId').as('author'))
    .$narrowType<{ targetType: TargetType }>()
    .where(isCommentVisible(viewerId));
}

type CommentRow = Awaited<ReturnType<ReturnType<typeof selectComments>['execute']>>[number];

function mapComment(row: CommentRow, viewerId: string, targetAuthorId: string): Comment {
  return {
    id: row.id,
    author: row.author && mapUserSummary(row.author),
    body: row.body,
    hidden: row.hidden,
    isRemoved: row.isRemoved,
    canDelete: viewerId === row.authorId || viewerId === targetAuthorId,
    createdAt: row.createdAt.toISOString(),
  };
}

/** Oldest first. A block between a comment's author and the content's author hides the comment from everyone. */
export async function listComments(
  database: Database,
  viewerId: string,
  target: Target,
  { cursor, limit }: ChronologicalPageQuery,
): Promise<Page<Comment>> {
  const { authorId } = await getVisibleTarget(database, viewerId, target);
  let query = selectComments(database, viewerId)
    .where('targetType', '=', target.type)
    .where('targetId', '=', target.id)
    .where(isUnblocked(authorId, 'comments.authorId'))
    .orderBy('createdAt')
    .orderBy('id')
    .limit(limit + 1);
  if (cursor) query = query.where(sql<boolean>`(created_at, id) > (${sql.join(cursor)})`);

  const { items, nextCursor } = createPage(await query.execute(), limit, getChronologicalKeys);
  return { items: items.map((row) => mapComment(row, viewerId, authorId)), nextCursor };
}

export async function createComment(
  dependencies: Dependencies,
  viewerId: string,
  target: Target,
  body: string,
): Promise<Comment> {
  const { database, clock } = dependencies;
  await consumeRateLimit(dependencies, COMMENT_LIMIT, viewerId);
  return runTransaction(database, async (transaction) => {
    await lockTarget(transaction, target);
    const { authorId } = await getVisibleTarget(transaction, viewerId, target);
    const { id } = await transaction
      .insertInto('comments')
      .values({
        targetType: target.type,
        targetId: target.id,
        authorId: viewerId,
        body,
        createdAt: clock.now(),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await adjustCounter(transaction, target, 'commentCount', 1);
    await notify(transaction, {
      kind: 'comment',
      recipientIds: [authorId],
      actorId: viewerId,
      subject: target,
      commentId: id,
      now: clock.now(),
    });

    const row = await selectComments(transaction, viewerId).where('id', '=', id).executeTakeFirstOrThrow();
    return mapComment(row, viewerId, authorId);
  });
}

/** Allowed for the owner of the content, and for the comment's author even if they no longer see the content. */
export function deleteComment(database: Database, viewerId: string, commentId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const comment = await selectComments(transaction, viewerId)
      .where('id', '=', commentId)
      .executeTakeFirst();
    if (!comment) throw createNotFoundProblem('comment');

    const target = { type: comment.targetType, id: comment.targetId };
    await lockTarget(transaction, target);
    if (comment.authorId !== viewerId) {
      const { authorId } = await getVisibleTarget(transaction, viewerId, target);
      if (authorId !== viewerId)
        throw createForbiddenProblem("Only its author or the content's author can delete a comment.");
    }

    const deletedComment = await transaction
      .deleteFrom('comments')
      .where('id', '=', commentId)
      .returning('hidden')
      .executeTakeFirst();
    // `commentCount` excludes hidden comments.
    if (deletedComment && !deletedComment.hidden)
      await adjustCounter(transaction, target, 'commentCount', -1);
  });
}

/** Hides a comment from everyone but its author, or restores it. */
export async function setCommentHidden(
  transaction: Database,
  commentId: string,
  hidden: boolean,
): Promise<void> {
  const target = await transaction
    .selectFrom('comments')
    .select(['targetType as type', 'targetId as id'])
    .$narrowType<{ type: TargetType }>()
    .where('comments.id', '=', commentId)
    .executeTakeFirst();
  if (!target) return;
  await lockTarget(transaction, target);
  const { numUpdatedRows } = await transaction
    .updateTable('comments')
    .set({ hidden })
    .where('id', '=', commentId)
    .where('hidden', '<>', hidden)
    .executeTakeFirstOrThrow();
  await adjustCounter(transaction, target, 'commentCount', Number(numUpdatedRows) * (hidden ? -1 : 1));
}
