import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
} from 'graphile-worker';
import type pg from 'pg';
import type { Dependencies } from '../dependencies.js';
import { jobs } from './registry.js';

const RESTART_DELAY_MS = 1000;
/** More than there are named queues, so that a slow mail server or model delays no push. */
export const WORKER_CONCURRENCY = 4;

export function createWorkerOptions(pgPool: pg.Pool, dependencies: Dependencies): RunnerOptions {
  const { logger } = dependencies;
  return {
    pgPool,
    noHandleSignals: true,
    // Without batching, nothing awaits the query that stores a job's outcome, and its failure ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new WorkerLogger(
      () => (level, message) => logger[level === 'error' ? 'error' : 'debug'](message),
    ),
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload: unknown) => job.run(job.payload.parse(payload), dependencies)]),
    ),
  };
}

function startRunner(pgPool: pg.Pool, dependencies: Dependencies): Promise<Runner> {
  return run({
    ...createWorkerOptions(pgPool, dependencies),
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule, queueName }) =>
        schedule ? [{ task: name, match: schedule, options: { queueName } }] : [],
      ),
    ),
  });
}

/**
 * Runs queued and scheduled jobs until `stop`, and restarts the runner after a database outage has ended it.
 * With several servers, each job runs on one of them.
 */
export function startWorker(pgPool: pg.Pool, dependencies: Dependencies) {
  const controller = new AbortController();
  const stopRequest = once(controller.signal, 'abort');

  async function superviseRunner(): Promise<void> {
    while (!controller.signal.aborted) {
      try {
        const runner = await startRunner(pgPool, dependencies);
        await Promise.race([runner.promise, stopRequest]);
        if (controller.signal.aborted) return await runner.stop();
      } catch (err) {
        dependencies.logger.warn({ err }, 'Job runner failed');
      }
      await Promise.race([setTimeout(RESTART_DELAY_MS), stopRequest]);
    }
  }

  const supervision = superviseRunner();
  return {
    stop(): Promise<void> {
      controller.abort();
      return supervision;
    },
  };
}
