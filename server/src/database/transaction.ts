import type { Transaction } from 'kysely';
import pg from 'pg';
import type { Database } from './connection.js';
import type { DB } from './schema.js';

const MAX_ATTEMPT_COUNT = 3;

function isDeadlock(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '40P01';
}

/**
 * Runs `write` in a transaction, and again if PostgreSQL aborts it to resolve a deadlock. An account deletion
 * locks rows of nearly every table, so no lock order rules that out. `write` must affect only the database.
 */
export async function runTransaction<Result>(
  database: Database,
  write: (transaction: Transaction<DB>) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await database.transaction().execute(write);
    } catch (error) {
      if (!isDeadlock(error) || attempt === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
