import { CamelCasePlugin, Kysely, NoResultError, PostgresDialect } from 'kysely';
import pg from 'pg';
import { OperatorError } from '../config.js';
import type { Logger } from '../logger.js';
import { adaptPool } from './pool-adapter.js';
import type { DB } from './schema.js';

/** The query builder. A transaction is also a `Database`, so repository functions accept either. */
export type Database = Kysely<DB>;

// By default `pg` turns a date into local midnight, which shifts it with the server's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

// The visibility conditions inflate cost estimates, and compiling a plan takes longer than running it.
// The default page cost assumes a rotating disk, and makes the planner scan a table for a few thousand rows.
const PLANNER_OPTIONS = '-c jit=off -c random_page_cost=1.1';

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    // A new connection has cold catalog caches, which slows its first queries.
    idleTimeoutMillis: 600_000,
    options: PLANNER_OPTIONS,
  });
  // Without these listeners, a connection that the server closes would terminate the process.
  const logError = (err: Error) => logger.warn({ err }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

/** `destroy()` on the result also ends `pool`. */
export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: adaptPool(pool) }),
    plugins: [new CamelCasePlugin({ underscoreBeforeDigits: true })],
  });
}

/** Runs `action` on a dedicated connection, and reports a failure to connect as an `OperatorError`. */
export async function withClient<Result>(
  databaseUrl: string,
  action: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    const { host } = new URL(databaseUrl);
    const reason = cause.message || cause.code;
    throw new OperatorError(`Cannot connect to PostgreSQL at ${host} (DATABASE_URL): ${reason}`, { cause });
  });
  try {
    return await action(client);
  } finally {
    await client.end();
  }
}

// SQLSTATE 08 (connection), 40 (deadlock), 53 (resources), 57P (shutdown) and 25006 (standby), then Node's socket errors.
const UNAVAILABLE_CODE =
  /^(08|40|53|57P|25006|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH)/;
// `pg` gives these errors no code.
const UNAVAILABLE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    ('code' in error && UNAVAILABLE_CODE.test(String(error.code))) || UNAVAILABLE_MESSAGE.test(error.message)
  );
}

/** True when a row was deleted between the check that it exists and a statement that reads or references it. */
export function isConcurrentDeletion(error: unknown): boolean {
  return error instanceof NoResultError || (error instanceof pg.DatabaseError && error.code === '23503');
}
