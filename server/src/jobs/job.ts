import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';

export interface Job<Payload = unknown> {
  name: string;
  /** A cron expression in UTC, for a job that runs on a schedule. */
  schedule?: string;
  /** Jobs of one queue run one at a time, so those that wait for another service hold only one worker slot. */
  queueName?: string;
  payload: z.ZodType<Payload>;
  /** Must be idempotent: a job that throws is retried with exponential backoff. */
  run(payload: Payload, dependencies: Dependencies): Promise<void>;
}

export function defineJob<Payload>(job: Job<Payload>): Job<Payload> {
  return job;
}

export function defineScheduledJob(
  name: string,
  schedule: string,
  run: (dependencies: Dependencies) => Promise<void>,
  { queueName }: Pick<Job, 'queueName'> = {},
): Job {
  return {
    name,
    schedule,
    queueName,
    payload: z.unknown(),
    run: (_payload, dependencies) => run(dependencies),
  };
}

/**
 * Pass a transaction as `database`, and the job exists only if that transaction commits.
 * A job with the same `jobKey` as a pending one replaces it.
 */
export async function enqueueJob<Payload>(
  database: Database,
  job: Job<Payload>,
  payload: Payload,
  { runAt, jobKey }: { runAt?: Date; jobKey?: string } = {},
): Promise<void> {
  await sql`
    SELECT graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json,
      queue_name => ${job.queueName ?? null}, run_at => ${runAt ?? null}, job_key => ${jobKey ?? null}
    )`.execute(database);
}

/** Enqueues one job per payload, in one query. */
export async function enqueueJobs<Payload>(
  database: Database,
  job: Job<Payload>,
  payloads: Payload[],
): Promise<void> {
  await sql`
    SELECT graphile_worker.add_job(${job.name}, payload, queue_name => ${job.queueName ?? null})
    FROM json_array_elements(${JSON.stringify(payloads)}::json) AS payload`.execute(database);
}
