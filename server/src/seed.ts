import type { Database } from './database/connection.js';
import { seedCategories } from './modules/categories/seed.js';
import { seedPlaces } from './modules/place-import/seed.js';
import { seedRegions } from './modules/regions/seed.js';
import { seedTags } from './modules/tags/seed.js';

/** Loads regions, tags and categories. Idempotent. */
export async function seedReferenceData(database: Database): Promise<void> {
  await seedRegions(database);
  await seedTags(database);
  await seedCategories(database);
}

/** Loads the reference data and the bundled places. Idempotent. */
export async function seedDatabase(database: Database, now: Date): Promise<void> {
  await seedReferenceData(database);
  await seedPlaces(database, now);
}
