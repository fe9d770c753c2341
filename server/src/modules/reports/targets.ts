import { type Expression, sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/connection.js';
import { setChatMessageHidden } from '../chat/service.js';
import { setCommentHidden } from '../interactions/comments.js';
import { TARGET_TYPES } from '../interactions/targets.js';
import { setPostHidden } from '../posts/service.js';
import {
  isChatMessageVisible,
  isCommentVisible,
  isCrewVisible,
  isMeetupVisible,
  isPostVisible,
  isRouteVisible,
  isSnapVisible,
  isStoryVisible,
} from '../visibility/conditions.js';

interface ReportTargetDefinition {
  table: string;
  authorColumn: string;
  isVisible: (viewerId: string) => Expression<SqlBool>;
  /** Needed only where hiding is more than setting the table's `hidden` column. */
  setHidden?: (transaction: Database, id: string, hidden: boolean, now: Date) => Promise<void>;
}

function isCommentAndTargetVisible(viewerId: string): Expression<SqlBool> {
  const targetConditions = Object.entries(TARGET_TYPES).map(
    ([type, { table, isVisible }]) => sql`(comments.target_type = ${type} AND EXISTS (
      SELECT FROM ${sql.table(table)} WHERE id = comments.target_id AND ${isVisible(viewerId)}
    ))`,
  );
  return sql`(${isCommentVisible(viewerId)} AND (${sql.join(targetConditions, sql` OR `)}))`;
}

/** What can be reported. A new kind of content adds one entry. */
export const REPORT_TARGETS = {
  post: { table: 'posts', authorColumn: 'authorId', isVisible: isPostVisible, setHidden: setPostHidden },
  snap: { table: 'snaps', authorColumn: 'authorId', isVisible: isSnapVisible },
  story: { table: 'stories', authorColumn: 'authorId', isVisible: isStoryVisible },
  comment: {
    table: 'comments',
    authorColumn: 'authorId',
    isVisible: isCommentAndTargetVisible,
    setHidden: setCommentHidden,
  },
  route: { table: 'routes', authorColumn: 'ownerId', isVisible: isRouteVisible },
  meetup: { table: 'meetups', authorColumn: 'hostId', isVisible: isMeetupVisible },
  crew: { table: 'crews', authorColumn: 'ownerId', isVisible: isCrewVisible },
  message: {
    table: 'chat_messages',
    authorColumn: 'authorId',
    isVisible: isChatMessageVisible,
    setHidden: setChatMessageHidden,
  },
  // Blocks are ignored here, or a member could evade reports by blocking those whom they harass.
  user: { table: 'users', authorColumn: 'id', isVisible: () => sql<SqlBool>`users.is_onboarded` },
} satisfies Record<string, ReportTargetDefinition>;

export type ReportTargetType = keyof typeof REPORT_TARGETS;

export interface ReportTarget {
  targetType: ReportTargetType;
  targetId: string;
}

/** Undefined unless the viewer may see the target. `authorId` is null after the author's account is deleted. */
export async function findVisibleTarget(database: Database, viewerId: string, target: ReportTarget) {
  const { table, authorColumn, isVisible } = REPORT_TARGETS[target.targetType];
  const { rows } = await sql<{ authorId: string | null }>`
    SELECT ${sql.ref(authorColumn)} AS author_id FROM ${sql.table(table)}
    WHERE id = ${target.targetId} AND ${isVisible(viewerId)}`.execute(database);
  return rows[0];
}

export async function setTargetHidden(
  transaction: Database,
  { targetType, targetId }: ReportTarget,
  hidden: boolean,
  now: Date,
): Promise<void> {
  const { table, setHidden }: ReportTargetDefinition = REPORT_TARGETS[targetType];
  if (setHidden) await setHidden(transaction, targetId, hidden, now);
  else
    await sql`UPDATE ${sql.table(table)} SET hidden = ${hidden} WHERE id = ${targetId}`.execute(transaction);
}

/** Applies a curator's decision: the target is hidden for good, or visible again. */
export async function setTargetRemoved(
  transaction: Database,
  target: ReportTarget,
  isRemoved: boolean,
  now: Date,
): Promise<void> {
  const table = sql.table(REPORT_TARGETS[target.targetType].table);
  await sql`UPDATE ${table} SET is_removed = ${isRemoved} WHERE id = ${target.targetId}`.execute(transaction);
  await setTargetHidden(transaction, target, isRemoved, now);
}

/** Serialises reports and curator decisions on one target. */
export async function lockReportTarget(transaction: Database, { targetId }: ReportTarget): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${`report ${targetId}`}, 0))`.execute(transaction);
}
