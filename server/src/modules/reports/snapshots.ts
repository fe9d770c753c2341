/** A report keeps what its reporter saw, so that an edit cannot replace the evidence. */
import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { defineScheduledJob } from '../../jobs/job.js';
import { selectReportTarget } from './previews.js';

export interface Snapshot {
  title: string;
  text: string;
  photoKeys: string[];
}

/** For a query on `reports` and `media_attachments AS attachments`. */
export const isTargetAttachment = sql`attachments.target_id = reports.target_id
  AND attachments.target_type = CASE reports.target_type WHEN 'user' THEN 'avatar' ELSE reports.target_type END`;

/** A repeated report keeps its first snapshot. */
export async function saveSnapshot(transaction: Database, reportId: string): Promise<void> {
  await sql`
    UPDATE reports SET snapshot = (
      SELECT jsonb_build_object('title', target.title, 'text', target.text, 'photo_keys', ARRAY(
        SELECT media_key FROM media_attachments AS attachments WHERE ${isTargetAttachment} ORDER BY position
      ))
      FROM ${selectReportTarget()} AS target
    )
    WHERE id = ${reportId} AND snapshot IS NULL`.execute(transaction);
}

export const deleteOrphanedSnapshotsJob = defineScheduledJob(
  'delete_orphaned_report_snapshots',
  '40 * * * *',
  async ({ database }) => {
    await sql`
      UPDATE reports SET snapshot = NULL
      WHERE resolved_at IS NULL AND snapshot IS NOT NULL
        AND NOT EXISTS (SELECT FROM ${selectReportTarget()} AS target)`.execute(database);
  },
);
