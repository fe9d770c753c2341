import { type RawBuilder, sql } from 'kysely';
import { isInteractionBlocked, isUnsuspended } from '../visibility/conditions.js';
import { TARGET_TYPES, type TargetType } from './targets.js';

/** The stored counter, which excludes suspended users, minus the likes that a block removes for the viewer. */
export function selectLikeCount(viewerId: string | null, type: TargetType): RawBuilder<number> {
  const table = sql.table(TARGET_TYPES[type].table);
  return sql`${table}.like_count - (
    SELECT count(*) FROM likes
    WHERE target_id = ${table}.id AND target_type = ${type}
      AND ${isInteractionBlocked(viewerId, sql`${table}.author_id`, 'likes.userId')}
      AND ${isUnsuspended('likes.userId')}
  )`;
}

/** The stored counter, which excludes hidden comments, minus those of blocked and suspended users. */
function selectCommentCount(viewerId: string | null, type: TargetType): RawBuilder<number> {
  const table = sql.table(TARGET_TYPES[type].table);
  return sql`${table}.comment_count - (
    SELECT count(*) FROM comments
    WHERE target_id = ${table}.id AND target_type = ${type} AND NOT comments.hidden
      AND (
        ${isInteractionBlocked(viewerId, sql`${table}.author_id`, 'comments.authorId')}
        OR NOT ${isUnsuspended('comments.authorId')}
      )
  )`;
}

/** Columns for a query on the table of `type`: its likes and comments as the viewer sees them. */
export function selectInteractionColumns(viewerId: string | null, type: TargetType) {
  const table = sql.table(TARGET_TYPES[type].table);
  return [
    sql<boolean>`EXISTS (
      SELECT FROM likes WHERE target_id = ${table}.id AND target_type = ${type} AND user_id = ${viewerId}
    )`.as('isLiked'),
    selectLikeCount(viewerId, type).as('visibleLikeCount'),
    selectCommentCount(viewerId, type).as('visibleCommentCount'),
  ] as const;
}
