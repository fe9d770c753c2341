import { readdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { Logger as WorkerLogger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { OperatorError } from '../config.js';
import { withClient } from './connection.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending SQL migrations and the job queue's own. Returns the names of the former. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const migrations = await withClient(databaseUrl, (dbClient) =>
    runner({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: () => undefined,
    }),
  );
  await runMigrations({ connectionString: databaseUrl, logger: new WorkerLogger(() => () => undefined) });
  return migrations.map(({ name }) => name);
}

/** Throws an `OperatorError` when the database is unreachable or has pending migrations. */
export async function assertDatabaseMigrated(databaseUrl: string): Promise<void> {
  const appliedFileNames = await withClient(databaseUrl, async (client) => {
    const { rowCount } = await client.query("SELECT WHERE to_regclass('migrations') IS NOT NULL");
    if (!rowCount) return [];
    const { rows } = await client.query<{ name: string }>('SELECT name FROM migrations');
    return rows.map(({ name }) => `${name}.sql`);
  });
  const pendingFileName = (await readdir(MIGRATIONS_DIRECTORY)).find(
    (name) => !appliedFileNames.includes(name),
  );
  if (pendingFileName)
    throw new OperatorError(`Migration ${pendingFileName} is pending: run "npm run db:migrate"`);
}
