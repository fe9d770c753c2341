import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { OperatorError } from '../config.js';
import { withClient } from './connection.js';

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Connects to the `postgres` database of the same server, since the one in `databaseUrl` may not exist. */
export function withMaintenanceClient<Result>(
  databaseUrl: string,
  action: (client: pg.Client) => Promise<Result>,
) {
  return withClient(replaceDatabaseName(databaseUrl, 'postgres'), action);
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await withMaintenanceClient(databaseUrl, async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount) return;
    await client
      .query(`CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`)
      .catch((cause: Error) => {
        throw new OperatorError(`Cannot create the database ${name} (DATABASE_URL): ${cause.message}`, {
          cause,
        });
      });
  });
}

export function createTemporaryDatabaseUrl(databaseUrl: string): string {
  return replaceDatabaseName(databaseUrl, `platepin_temporary_${randomBytes(6).toString('hex')}`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await withMaintenanceClient(databaseUrl, async (client) => {
    // WITH (FORCE) fails for a role that may not terminate an autovacuum worker; a plain DROP stops those itself.
    await client.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
      [name],
    );
    await client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`);
  });
}
