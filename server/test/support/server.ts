import { EventEmitter, once } from 'node:events';
import { rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { runOnce, type WorkerEvents } from 'graphile-worker';
import type pg from 'pg';
import supertest from 'supertest';
import { beforeAll, beforeEach } from 'vitest';
import { createApp } from '../../src/app.js';
import { dropDatabase } from '../../src/database/administration.js';
import { createDatabase, createPool } from '../../src/database/connection.js';
import type { Dependencies } from '../../src/dependencies.js';
import { createWorkerOptions } from '../../src/jobs/worker.js';
import { createHttpServer } from '../../src/http/http-server.js';
import { createLogger } from '../../src/logger.js';
import { builtInTranslator } from '../../src/modules/translation/index.js';
import { FakePushGateway } from '../fakes/fake-push-gateway.js';
import { createTestConfig } from './config.js';
import { createTestDatabase } from './database.js';
import { FakeClock, FakeMailer, START_TIME } from './fakes.js';

// Vitest compiles only its own process. The server's child processes inherit these arguments.
process.execArgv = ['--import', 'tsx'];

/** `runOnce` can return while the last job still locks its named queue, so it repeats until those are empty. */
async function runDueJobs(pool: pg.Pool, dependencies: Dependencies): Promise<void> {
  const events: WorkerEvents = new EventEmitter();
  let hasUsedNamedQueue = false;
  events.on('job:start', ({ job }) => {
    hasUsedNamedQueue ||= job.job_queue_id !== null;
  });
  await runOnce({ ...createWorkerOptions(pool, dependencies), events });
  if (hasUsedNamedQueue) await runDueJobs(pool, dependencies);
}

async function startTestServer(overrides: Partial<Dependencies>) {
  const databaseUrl = await createTestDatabase();
  const logLines: string[] = [];
  const logger = createLogger('info', {
    write(line) {
      logLines.push(line);
      if (line.includes('"statusCode":500')) console.error(line);
    },
  });
  const pool = createPool(databaseUrl, logger);
  const config = await createTestConfig();
  const fakes = { clock: new FakeClock(), mailer: new FakeMailer(), pushGateway: new FakePushGateway() };
  const dependencies = {
    config,
    database: createDatabase(pool),
    logger,
    translator: builtInTranslator,
    ...fakes,
    ...overrides,
  };
  const httpServer = createHttpServer(createApp(dependencies)).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  return {
    ...dependencies,
    ...fakes,
    dependencies,
    databaseUrl,
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    logLines,
    /** A client with no session. */
    visitor: supertest(httpServer),
    createClient: (token: string) => supertest.agent(httpServer).auth(token, { type: 'bearer' }),
    /** Runs the queued jobs that are due. */
    runJobs: () => runDueJobs(pool, dependencies),
    async stop() {
      httpServer.close();
      await dependencies.database.destroy();
      await dropDatabase(databaseUrl);
      await rm(config.MEDIA_DIRECTORY, { recursive: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/**
 * Gives the calling test file a server on its own database. Call it once, at the top level.
 * The tests of a file share rows; the clock is reset to `START_TIME` before each.
 * Factories are plain functions that take the result, one file per domain in `factories/`.
 */
export function setUpTestServer(overrides: Partial<Dependencies> = {}) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(overrides));
    return server.stop;
  });
  beforeEach(() => server.clock.set(START_TIME));
  return server;
}
