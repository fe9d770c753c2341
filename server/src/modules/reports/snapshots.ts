/** A report keeps the text and photos that its reporter saw, so that an edit cannot replace the evidence. */
import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { runTransaction } from '../../database/transaction.js';
import { defineScheduledJob } from '../../jobs/job.js';
import { deleteAttachments } from '../media/attachments.js';
import { selectReportTarget } from './previews.js';

/** For a query on `reports` and `media_attachments AS attachments`. */
export const isTargetAttachment = sql`attachments.target_id = reports.target_id
  AND attachments.target_type = CASE reports.target_type WHEN 'user' THEN 'avatar' ELSE reports.target_type END`;

/**
 * A repeated report keeps its first snapshot, and stores the current version under its key `latest`. The photos
 * get a second attachment, of type `report`, so that they outlast their removal from the target. The row lock
 * skips a photo that is being deleted.
 */
export async function saveSnapshot(transaction: Database, reportId: string): Promise<void> {
  await sql`
    WITH reported AS (
      SELECT jsonb_build_object('title', target.title, 'text', target.text, 'photo_keys', ARRAY(
        SELECT media_key FROM media_attachments AS attachments WHERE ${isTargetAttachment} ORDER BY position
      )) AS version
      FROM reports, ${selectReportTarget()} AS target
      WHERE reports.id = ${reportId} AND NOT target.is_private
    ), saved AS (
      UPDATE reports
      SET snapshot = CASE WHEN snapshot IS NULL THEN version ELSE jsonb_set(snapshot, '{latest}', version) END
      FROM reported WHERE id = ${reportId}
      RETURNING target_id, version
    )
    INSERT INTO media_attachments (target_type, target_id, media_key, position)
    SELECT 'report', saved.target_id, media.key, 0
    FROM saved, jsonb_array_elements_text(version -> 'photo_keys') AS photo_key
    JOIN media ON media.key = photo_key
    FOR KEY SHARE OF media
    ON CONFLICT DO NOTHING`.execute(transaction);
}

/** Deletes the photos that only the snapshots of `targetId` kept. Call this when they are erased. */
export function deleteSnapshotPhotos(transaction: Database, targetId: string): Promise<void> {
  return deleteAttachments(transaction, { type: 'report', id: targetId });
}

export const deleteOrphanedSnapshotsJob = defineScheduledJob(
  'delete_orphaned_report_snapshots',
  '40 * * * *',
  ({ database }) =>
    runTransaction(database, async (transaction) => {
      const { rows } = await sql<{ targetId: string }>`
        UPDATE reports SET snapshot = NULL
        WHERE resolved_at IS NULL AND snapshot IS NOT NULL
          AND NOT EXISTS (SELECT FROM ${selectReportTarget()} AS target)
        RETURNING target_id`.execute(transaction);
      for (const targetId of new Set(rows.map((row) => row.targetId)))
        await deleteSnapshotPhotos(transaction, targetId);
    }),
);
