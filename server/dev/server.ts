import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.js';
import { systemClock } from '../src/clock.js';
import type { Config } from '../src/config.js';
import { createDatabase, createPool } from '../src/database/connection.js';
import type { Dependencies } from '../src/dependencies.js';
import { createSocketPushGateway } from '../src/modules/notifications/push-gateway.js';
import { startServer } from '../src/server.js';
import type { FakeMailer } from './mailer.js';
import { createDevRouter } from './router.js';

interface DevServerOptions extends Pick<Dependencies, 'logger' | 'translator'> {
  databaseUrl: string;
  port: number;
  host?: string;
  config: Config;
  mailer: FakeMailer;
  /** Runs before the server accepts requests. */
  seed(dependencies: Dependencies): Promise<void>;
}

/** The real application on a migrated database, behind the dev routes and CORS for the browser preview. */
export async function startDevServer({ databaseUrl, port, host, seed, ...options }: DevServerOptions) {
  const pool = createPool(databaseUrl, options.logger);
  const database = createDatabase(pool);
  const pushGateway = createSocketPushGateway(database, systemClock);
  const dependencies = { ...options, database, pushGateway, clock: systemClock };
  await seed(dependencies);

  const app = express()
    .use(cors({ exposedHeaders: ['Retry-After'], maxAge: 600 }))
    .use('/dev', createDevRouter(dependencies, options.mailer))
    .use(createApp(dependencies));
  return startServer({ app, port, host, pool, dependencies });
}
