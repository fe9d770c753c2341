import type { Database } from '../../database/connection.js';
import { categories } from './catalog.js';

/** Inserts or updates every category. Idempotent. */
export async function seedCategories(database: Database): Promise<void> {
  await database
    .insertInto('categories')
    .values(categories.map((category, displayOrder) => ({ ...category, displayOrder })))
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        labels: ref('excluded.labels'),
        displayOrder: ref('excluded.displayOrder'),
      })),
    )
    .execute();
}
