import { type Expression, sql, type SqlBool } from 'kysely';
import {
  isCommentVisible,
  isCrewVisible,
  isMeetupVisible,
  isOutingVisible,
  isPlaceVisible,
  isPostVisible,
  isRouteVisible,
  isSnapVisible,
  isStoryVisible,
  isUserAvailable,
} from '../visibility/conditions.js';
import { KIND_NAMES, KINDS } from './kinds.js';

const KINDS_OUTLASTING_SUBJECT = KIND_NAMES.filter((kind) => KINDS[kind].outlastsSubject);

const recipient = sql.ref<string>('notifications.recipientId');

// OFFSET 0, here and below, keeps each subquery an index lookup. Without it the planner may hash the whole table.
function hasRow(table: string, idColumn: string, condition: Expression<SqlBool>) {
  return sql`EXISTS (SELECT FROM ${sql.table(table)} WHERE ${sql.ref(`${table}.id`)} = ${sql.ref(idColumn)} AND ${condition} OFFSET 0)`;
}

const hasSubject = (table: string, condition: Expression<SqlBool>) =>
  hasRow(table, 'notifications.subjectId', condition);

const isSubjectVisible = sql`CASE notifications.subject_type
  WHEN 'post' THEN ${hasSubject('posts', isPostVisible(recipient))}
  WHEN 'snap' THEN ${hasSubject('snaps', isSnapVisible(recipient))}
  WHEN 'story' THEN ${hasSubject('stories', isStoryVisible(recipient))}
  WHEN 'route' THEN ${hasSubject('routes', isRouteVisible(recipient))}
  WHEN 'place' THEN ${hasSubject('places', isPlaceVisible(recipient))}
  WHEN 'meetup' THEN ${hasSubject('meetups', isMeetupVisible(recipient))}
  WHEN 'crew' THEN ${hasSubject('crews', isCrewVisible(recipient))}
  WHEN 'outing' THEN ${hasSubject('outings', isOutingVisible(recipient))}
  ELSE true
END`;

/** Whether the like, comment or request that the entry announces still stands. */
const isActionCurrent = sql`CASE notifications.kind
  WHEN 'like' THEN EXISTS (
    SELECT FROM likes
    WHERE target_id = notifications.subject_id AND target_type = notifications.subject_type
      AND user_id = notifications.actor_id OFFSET 0
  )
  WHEN 'comment' THEN ${hasRow('comments', 'notifications.commentId', isCommentVisible(recipient))}
  WHEN 'follow_request' THEN EXISTS (
    SELECT FROM follows WHERE follower_id = notifications.actor_id AND followee_id = ${recipient} AND state = 'pending'
    OFFSET 0
  )
  ELSE true
END`;

/** For a query on `notifications`. */
export function isNotificationVisible(): Expression<SqlBool> {
  return sql`(
    ${isUserAvailable(recipient, 'notifications.actorId')}
    AND (notifications.kind = ANY(${KINDS_OUTLASTING_SUBJECT}) OR ${isSubjectVisible})
    AND ${isActionCurrent}
  )`;
}
