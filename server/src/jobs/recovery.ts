import { sql } from 'kysely';
import { addMilliseconds, MINUTE_MS } from '../clock.js';
import { defineScheduledJob } from './job.js';

export const JOB_LOCK_TIMEOUT_MS = 5 * MINUTE_MS;

/** A job stays locked when its process is killed, and graphile-worker alone releases it only after 4 hours. */
export const releaseAbandonedJobsJob = defineScheduledJob(
  'release_abandoned_jobs',
  '* * * * *',
  async ({ database, clock }) => {
    await sql`
      SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by)) FROM graphile_worker.jobs
      WHERE locked_at < ${addMilliseconds(clock.now(), -JOB_LOCK_TIMEOUT_MS)}
      HAVING count(*) > 0`.execute(database);
  },
);
