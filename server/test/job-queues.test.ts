import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { enqueueJobs } from '../src/jobs/job.js';
import { jobs } from '../src/jobs/registry.js';
import { WORKER_CONCURRENCY } from '../src/jobs/worker.js';
import { emailNotificationJob } from '../src/modules/notifications/jobs.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

it('puts emails in one queue, so that they run one at a time', async () => {
  await enqueueJobs(server.database, emailNotificationJob, [{ id: randomUUID() }, { id: randomUUID() }]);

  const { rows } = await sql`SELECT queue_name FROM graphile_worker.jobs`.execute(server.database);

  expect(rows).toEqual([{ queueName: 'mail' }, { queueName: 'mail' }]);
});

it('has worker slots left when every named queue is busy', () => {
  const queueNames = new Set(jobs.flatMap(({ queueName }) => queueName ?? []));

  expect(WORKER_CONCURRENCY).toBeGreaterThan(queueNames.size);
});
