import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { createPage, getChronologicalKeys, type Page } from '../../http/pagination.js';
import { mapPhoto } from '../media/mapper.js';
import { selectReportTarget, type TargetRow } from '../reports/previews.js';
import { isTargetAttachment } from '../reports/snapshots.js';
import { mapUserSummary } from '../users/mapper.js';
import { selectUserSummary } from '../users/repository.js';
import { isUnsuspended } from '../visibility/conditions.js';
import type { ReportedItem, ReportQueueQuery } from './schemas.js';

const MAX_NOTE_COUNT = 5;
const MAX_SNAPSHOT_COUNT = 5;

interface ContentRow {
  title: string;
  text: string;
  photos: Parameters<typeof mapPhoto>[0][];
}

interface QueueRow
  extends
    TargetRow,
    ContentRow,
    Pick<ReportedItem, 'targetType' | 'targetId' | 'isAuthorSuspended' | 'reasons' | 'notes'> {
  id: string;
  createdAt: Date;
  author: Parameters<typeof mapUserSummary>[0] | null;
  snapshots: ContentRow[];
}

const isSameTarget = sql`(other.target_id, other.target_type) = (reports.target_id, reports.target_type)`;
const isSameStatus = sql`(other.resolved_at IS NULL) = (reports.resolved_at IS NULL)`;

/** Each condition selects one report per target, whose index then pages the queue. */
const QUEUES = {
  open: {
    direction: sql`ASC`,
    cursorOperator: sql`>`,
    condition: sql`reports.resolved_at IS NULL AND NOT EXISTS (
      SELECT FROM reports AS other WHERE ${isSameTarget}
        AND other.resolved_at IS NULL AND (other.created_at, other.id) < (reports.created_at, reports.id)
    )`,
  },
  hidden: {
    direction: sql`DESC`,
    cursorOperator: sql`<`,
    condition: sql`reports.resolved_at IS NOT NULL AND target.hidden AND NOT EXISTS (
      SELECT FROM reports AS other WHERE ${isSameTarget}
        AND (other.resolved_at IS NULL OR (other.created_at, other.id) > (reports.created_at, reports.id))
    )`,
  },
};

function mapContent({ title, text, photos }: ContentRow): ReportedItem['reportedVersions'][number] {
  return { title, text, photos: photos.map(mapPhoto) };
}

/** The snapshots that the current content does not show, because it was edited or made private. */
function mapReportedVersions(row: QueueRow): ReportedItem['reportedVersions'] {
  if (row.isPrivate) return row.snapshots.map(mapContent);
  const currentKeys = row.photos.map(({ key }) => key);
  return row.snapshots
    .filter(
      ({ title, text, photos }) =>
        title !== row.title || text !== row.text || photos.some(({ key }) => !currentKeys.includes(key)),
    )
    .map(mapContent);
}

function mapReportedItem(row: QueueRow): ReportedItem {
  return {
    targetType: row.targetType,
    targetId: row.targetId,
    author: row.author && mapUserSummary(row.author),
    isAuthorSuspended: row.isAuthorSuspended,
    content: row.isPrivate ? null : mapContent(row),
    reportedVersions: mapReportedVersions(row),
    hidden: row.hidden,
    reportCount: row.reasons.reduce((total, { count }) => total + count, 0),
    reasons: row.reasons,
    notes: row.notes,
    reportedAt: row.createdAt.toISOString(),
  };
}

export async function listReportedItems(
  database: Database,
  { status, cursor, limit }: ReportQueueQuery,
): Promise<Page<ReportedItem>> {
  const { condition, direction, cursorOperator } = QUEUES[status];
  const { rows } = await sql<QueueRow>`
    SELECT reports.id, reports.created_at, reports.target_type, reports.target_id, target.*,
      ${selectUserSummary('target.authorId')} AS author,
      NOT ${isUnsuspended('target.authorId')} AS is_author_suspended,
      to_json(ARRAY(
        SELECT media FROM media_attachments AS attachments JOIN media ON media.key = media_key
        WHERE ${isTargetAttachment} ORDER BY position
      )) AS photos,
      to_json(ARRAY(
        SELECT json_build_object('title', version -> 'title', 'text', version -> 'text', 'photos', ARRAY(
          SELECT media FROM jsonb_array_elements_text(version -> 'photo_keys') WITH ORDINALITY AS photo_keys (key)
          JOIN media ON media.key = photo_keys.key ORDER BY ordinality
        ))
        FROM reports AS other, LATERAL (
          VALUES (other.snapshot - 'latest', false), (other.snapshot -> 'latest', true)
        ) AS versions (version, is_repeated)
        WHERE ${isSameTarget} AND version IS NOT NULL
        GROUP BY version ORDER BY every(is_repeated), min(created_at) LIMIT ${MAX_SNAPSHOT_COUNT}
      )) AS snapshots,
      to_json(ARRAY(
        SELECT json_build_object('reason', reason, 'count', count(*)) FROM reports AS other
        WHERE ${isSameTarget} AND ${isSameStatus} GROUP BY reason ORDER BY count(*) DESC, reason
      )) AS reasons,
      ARRAY(
        SELECT body FROM reports AS other WHERE ${isSameTarget} AND ${isSameStatus} AND body <> ''
        ORDER BY created_at DESC LIMIT ${MAX_NOTE_COUNT}
      ) AS notes
    FROM reports, ${selectReportTarget()} AS target
    WHERE ${condition}
      AND ${cursor ? sql`(reports.created_at, reports.id) ${cursorOperator} (${sql.join(cursor)})` : sql`true`}
    ORDER BY reports.created_at ${direction}, reports.id ${direction}
    LIMIT ${limit + 1}`.execute(database);
  const { items, nextCursor } = createPage(rows, limit, getChronologicalKeys);
  return { items: items.map(mapReportedItem), nextCursor };
}

export async function countOpenReportedItems(database: Database): Promise<number> {
  const { rows } = await sql<{ itemCount: number }>`
    SELECT count(*) AS item_count FROM reports, ${selectReportTarget()} AS target
    WHERE ${QUEUES.open.condition}`.execute(database);
  return rows[0]?.itemCount ?? 0;
}

/**
 * Whether a curator may load the photo: an avatar, a photo that a queued item had when it was reported, or one
 * that it has now, unless the item is private.
 */
export async function isPhotoInQueue(database: Database, key: string): Promise<boolean> {
  const { rows } = await sql`
    SELECT 1 FROM media_attachments AS attachments
    WHERE media_key = ${key} AND (attachments.target_type = 'avatar' OR EXISTS (
      SELECT FROM reports, ${selectReportTarget()} AS target
      WHERE reports.target_id = attachments.target_id AND (reports.resolved_at IS NULL OR target.hidden)
        AND (attachments.target_type = 'report' OR (attachments.target_type = reports.target_type AND NOT target.is_private))
    ))`.execute(database);
  return rows.length > 0;
}
