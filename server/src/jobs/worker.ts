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

export function createWorkerOptions(pgPool: pg.Pool, dependencies: Dependencies): RunnerOptions {
  const { logger } = dependencies;
  return {
    pgPool,
    noHandleSignals: true,
    logger: new WorkerLogger(
      () => (level, message) => logger[level === 'error' ? 'error' : 'debug'](message),
    ),
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload: unknown) => job.run(job.payload.parse(payload), dependencies)]),
    ),
  };
}

/** Runs queued and scheduled jobs. With several servers, each job runs on one of them. */
export function startWorker(pgPool: pg.Pool, dependencies: Dependencies): Promise<Runner> {
  return run({
    ...createWorkerOptions(pgPool, dependencies),
    concurrency: 2,
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  });
}
