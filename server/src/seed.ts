import type { Database } from './database/connection.js';
import { seedCategories } from './modules/categories/seed.js';
import { seedRegions } from './modules/regions/seed.js';
import { seedTags } from './modules/tags/seed.js';

/** Loads regions, tags and categories. Idempotent. */
export async function seedReferenceData(database: Database): Promise<void> {
  await seedRegions(database);
  await seedTags(database);
  await seedCategories(database);
}
