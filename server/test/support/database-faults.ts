import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { sql } from 'kysely';
import pg from 'pg';
import { onTestFinished, vi } from 'vitest';
import type { TestServer } from './server.js';

/** A TCP proxy to the test's database. To a client, `stop` and `start` look like a restart of PostgreSQL. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const streams = new Set<Socket>();
  const proxy = createServer((incoming) => {
    const outgoing = connect(Number(target.port || 5432), target.hostname);
    for (const stream of [incoming, outgoing]) streams.add(stream.on('error', () => stream.destroy()));
    incoming.pipe(outgoing).pipe(incoming);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = proxy.address() as AddressInfo;
  const stop = () => {
    proxy.close();
    for (const stream of streams) stream.destroy();
  };
  onTestFinished(stop);
  return {
    url: Object.assign(new URL(target), { host: `127.0.0.1:${port}` }).href,
    stop,
    start: () => once(proxy.listen(port, '127.0.0.1'), 'listening'),
  };
}

/** Holds the locks that `statement` takes until the returned function is called, to pause other transactions. */
export async function holdLocks(server: TestServer, statement: string) {
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  await client.query(`BEGIN; ${statement}`);
  return () => client.end();
}

export async function waitForBlockedQueries(server: TestServer, queryCount: number) {
  const query = sql`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  await vi.waitUntil(async () => (await query.execute(server.database)).rows.length >= queryCount, {
    timeout: 30_000,
  });
}
