import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { defineScheduledJob } from '../../jobs/job.js';

/** A row in one of these keeps a tapped place. A notification does so to name a cancelled meetup's place. */
const PLACE_USAGE_TABLES = [
  'post_places',
  'bookmarks',
  'snaps',
  'story_places',
  'meetups',
  'crew_spots',
  'outings',
  'notifications',
];

/** For a query on `places`. */
const isUnused = sql<boolean>`places.source = 'user' AND ${sql.join(
  PLACE_USAGE_TABLES.map(
    (table) => sql`NOT EXISTS (SELECT FROM ${sql.table(table)} WHERE place_id = places.id)`,
  ),
  sql` AND `,
)}`;

/** Deletes the tapped places among `placeIds` that nothing uses. */
export async function deleteUnusedPlaces(transaction: Database, placeIds: string[]): Promise<void> {
  await sql`DELETE FROM places WHERE id = ANY(${placeIds}::uuid[]) AND ${isUnused}`.execute(transaction);
}

/** It runs daily instead of with each removal, so that a removed bookmark can be added again. */
export const deleteUnusedPlacesJob = defineScheduledJob(
  'delete_unused_places',
  '50 19 * * *',
  ({ database }) =>
    database.transaction().execute(async (transaction) => {
      // With the lock held, the DELETE sees every reference, so it cannot cascade to a concurrent bookmark.
      const places = await transaction
        .selectFrom('places')
        .select('id')
        .where(sql<boolean>`NOT is_discoverable`)
        .where(isUnused)
        .forUpdate()
        .skipLocked()
        .execute();
      await deleteUnusedPlaces(
        transaction,
        places.map(({ id }) => id),
      );
    }),
);
