import { OperatorError, readDatabaseUrl } from '../config.js';
import { createDatabase, createPool, type Database, withClient } from '../database/connection.js';
import { createLogger } from '../logger.js';

/** Runs an entry point. An `OperatorError` ends the process with one line; any other error with its stack. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  }
}

/** Runs an entry point that needs only the database at `DATABASE_URL`. */
export function runDatabaseCommand(command: (database: Database) => Promise<void>): Promise<void> {
  return runCommand(async () => {
    const databaseUrl = readDatabaseUrl();
    await withClient(databaseUrl, (client) => client.query('SELECT 1'));
    const database = createDatabase(createPool(databaseUrl, createLogger('warn')));
    await command(database);
    await database.destroy();
  });
}
