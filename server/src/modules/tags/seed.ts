import type { Database } from '../../database/connection.js';
import { tags } from './catalog.js';

/** Inserts or updates every tag. Idempotent. */
export async function seedTags(database: Database): Promise<void> {
  await database
    .insertInto('tags')
    .values(tags.map((tag, displayOrder) => ({ ...tag, displayOrder })))
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        kind: ref('excluded.kind'),
        labels: ref('excluded.labels'),
        displayOrder: ref('excluded.displayOrder'),
      })),
    )
    .execute();
}
