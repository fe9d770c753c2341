import { fileURLToPath } from 'node:url';
import { Logger as WorkerLogger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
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
