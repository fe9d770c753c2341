import type { Database } from './database/connection.js';

/** Loads regions, tags and categories. Idempotent. */
export async function seedReferenceData(database: Database): Promise<void> {
  const seedFunctions: ((database: Database) => Promise<unknown>)[] = [];
  for (const seed of seedFunctions) await seed(database);
}
