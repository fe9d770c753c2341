import { z } from 'zod';
import { addMilliseconds, DAY_MS } from '../../clock.js';
import type { Database } from '../../database/connection.js';
import { Problem } from '../../http/problem.js';
import { defineJob, defineScheduledJob, enqueueJob, type Job } from '../../jobs/job.js';
import { lockBookmarks } from '../bookmarks/service.js';
import { saveMatches } from './bookmarking.js';
import { matchRows } from './matching.js';

const BATCH_SIZE = 100;
const RETENTION_MS = 30 * DAY_MS;

async function setStatus(
  database: Database,
  importId: string,
  status: 'completed' | 'failed',
): Promise<void> {
  await database.updateTable('bookmarkImports').set({ status }).where('id', '=', importId).execute();
}

/** One batch a run, so that a long import neither holds a worker nor loses progress in a restart. */
export const importBookmarksJob: Job<{ importId: string; userId: string }> = defineJob({
  name: 'import_bookmarks',
  payload: z.object({ importId: z.uuid(), userId: z.uuid() }),
  async run({ importId, userId }, { database, clock }) {
    try {
      await database.transaction().execute(async (transaction) => {
        // Two imports of one file at once would otherwise each create its private places.
        await lockBookmarks(transaction, userId);
        const rows = await transaction
          .selectFrom('bookmarkImportRows')
          .selectAll()
          .where('importId', '=', importId)
          .where('outcome', '=', 'pending')
          .orderBy('rowNumber')
          .limit(BATCH_SIZE)
          .execute();
        if (rows.length === 0) return setStatus(transaction, importId, 'completed');

        const matches = await matchRows(transaction, userId, rows, clock.now());
        await saveMatches(transaction, userId, matches, clock.now());
        await enqueueJob(transaction, importBookmarksJob, { importId, userId });
      });
    } catch (error) {
      // The bookmark limit is the only refusal. Any other error is retried.
      if (!(error instanceof Problem)) throw error;
      await setStatus(database, importId, 'failed');
    }
  },
});

export const deleteExpiredImportsJob = defineScheduledJob(
  'delete_expired_bookmark_imports',
  '40 3 * * *',
  async ({ database, clock }) => {
    await database
      .deleteFrom('bookmarkImports')
      .where('createdAt', '<', addMilliseconds(clock.now(), -RETENTION_MS))
      .execute();
  },
);
