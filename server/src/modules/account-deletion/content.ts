/** Removes what no foreign key cascades to. Each step is a fixed number of statements per kind of content. */
import { sql } from 'kysely';
import { splitIntoBatches } from '../../batches.js';
import type { Database } from '../../database/connection.js';
import { enqueueJobs } from '../../jobs/job.js';
import { adjustLikeCounts } from '../interactions/likes.js';
import { TARGET_TYPES } from '../interactions/targets.js';
import { deleteMediaFilesJob } from '../media/jobs.js';
import { REPORT_TARGETS } from '../reports/targets.js';

const KEYS_PER_JOB = 500;

/** Waits for likes and comments in progress, and keeps new ones from outliving their target. */
export async function lockContent(transaction: Database, userId: string): Promise<void> {
  for (const { table } of Object.values(TARGET_TYPES)) {
    await sql`SELECT FROM ${sql.table(table)} WHERE author_id = ${userId} FOR UPDATE`.execute(transaction);
  }
}

/** The likes of a suspended user have already left the counters. */
export async function deleteLikes(
  transaction: Database,
  userId: string,
  isSuspended: boolean,
): Promise<void> {
  if (!isSuspended) await adjustLikeCounts(transaction, userId, -1);
  await transaction.deleteFrom('likes').where('userId', '=', userId).execute();
}

/** Deletes the user's posts, snaps and stories, with the likes and comments on them. */
export async function deleteContent(transaction: Database, userId: string): Promise<void> {
  for (const [type, { table }] of Object.entries(TARGET_TYPES)) {
    const isOnDeletedTarget = sql`target_type = ${type} AND target_id IN (SELECT id FROM deleted)`;
    await sql`
      WITH deleted AS (DELETE FROM ${sql.table(table)} WHERE author_id = ${userId} RETURNING id),
        deleted_likes AS (DELETE FROM likes WHERE ${isOnDeletedTarget})
      DELETE FROM comments WHERE ${isOnDeletedTarget}`.execute(transaction);
  }
}

/** Jobs remove the files after the commit. */
export async function deleteMedia(transaction: Database, userId: string): Promise<void> {
  const rows = await transaction.deleteFrom('media').where('ownerId', '=', userId).returning('key').execute();
  const keys = rows.map(({ key }) => key);
  const payloads = splitIntoBatches(keys, KEYS_PER_JOB).map((batch) => ({ keys: batch }));
  await enqueueJobs(transaction, deleteMediaFilesJob, payloads);
}

/**
 * Closes the reports about the user and their content, and erases their target and text, which may identify the
 * user. Comments and crews outlive the account, so reports about them stay open.
 */
export async function anonymiseReports(transaction: Database, userId: string, now: Date): Promise<void> {
  for (const [type, { table, authorColumn }] of Object.entries(REPORT_TARGETS)) {
    if (type === 'comment' || type === 'crew') continue;
    await sql`
      UPDATE reports SET target_id = gen_random_uuid(), body = '', snapshot = NULL,
        resolved_at = coalesce(resolved_at, ${now})
      WHERE target_type = ${type}
        AND target_id IN (SELECT id FROM ${sql.table(table)} WHERE ${sql.ref(authorColumn)} = ${userId})`.execute(
      transaction,
    );
  }
}
