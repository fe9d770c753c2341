import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import type pg from 'pg';
import { OperatorError } from './config.js';
import type { Dependencies } from './dependencies.js';
import { createHttpServer } from './http/http-server.js';
import { startWorker } from './jobs/worker.js';
import { startRealtimeServer } from './modules/realtime/server.js';
import { loadLazyIndexes } from './warm-up.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

interface ServerOptions {
  app: Express;
  port: number;
  /** Defaults to all interfaces. */
  host?: string;
  /** The pool behind `dependencies.database`. */
  pool: pg.Pool;
  dependencies: Dependencies;
}

/** Starts HTTP, WebSocket and the job worker. `stop` lets running requests and jobs finish, then closes the pool. */
export async function startServer({ app, port, host, pool, dependencies }: ServerOptions) {
  loadLazyIndexes();
  const httpServer = createHttpServer(app).listen(port, host);
  // Longer than the 60 s for which load balancers keep an idle connection, so that none reuses a closed one.
  httpServer.keepAliveTimeout = 65_000;
  // Closes a connection whose client has stopped reading its response or sending its request.
  httpServer.timeout = 120_000;
  await once(httpServer, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot listen on port ${port} (PORT): ${error.code}`);
  });
  const realtimeServer = await startRealtimeServer(httpServer, pool, dependencies);
  const worker = startWorker(pool, dependencies);

  async function stop(): Promise<void> {
    // Keep-alive connections then close as soon as their current response is sent.
    httpServer.keepAliveTimeout = 1;
    const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await Promise.all([once(httpServer.close(), 'close'), realtimeServer.stop(), worker.stop()]);
    clearTimeout(timeout);
    await dependencies.database.destroy();
  }

  return { port: (httpServer.address() as AddressInfo).port, stop };
}

/** Resolves on the first SIGINT or SIGTERM. The listeners remain, because npm forwards a second copy of a signal. */
export function waitForShutdownSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGINT', () => resolve());
    process.on('SIGTERM', () => resolve());
  });
}
