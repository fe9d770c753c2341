import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { refreshPlaceStatistics } from '../posts/place-statistics.js';
import { isPostPublic } from '../visibility/conditions.js';

const REFRESH_BATCH_SIZE = 2000;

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

interface AffectedPlaces {
  /** Tapped by the user, or tapped by a deleted account and kept for the user. */
  tappedIds: string[];
  /** The places whose statistics count the user's posts, in lock order. */
  countedIds: string[];
}

/** Call this before the user's posts are deleted. */
export async function listAffectedPlaces(transaction: Database, userId: string): Promise<AffectedPlaces> {
  const ownPosts = sql`post_places JOIN posts ON posts.id = post_id AND author_id = ${userId}`;
  const tapped = await sql<{ id: string }>`
    SELECT id FROM places WHERE created_by = ${userId}
    UNION
    SELECT id FROM places WHERE source = 'user' AND created_by IS NULL AND id IN (
      SELECT place_id FROM ${ownPosts} UNION ALL SELECT place_id FROM bookmarks WHERE user_id = ${userId}
    )`.execute(transaction);
  const counted = await sql<{ id: string }>`
    SELECT DISTINCT place_id AS id FROM ${ownPosts} WHERE ${isPostPublic()} ORDER BY 1`.execute(transaction);
  return { tappedIds: tapped.rows.map(({ id }) => id), countedIds: counted.rows.map(({ id }) => id) };
}

/** Call this after the user's row is deleted, when every remaining use of a place is another member's. */
export async function updateAffectedPlaces(
  transaction: Database,
  { tappedIds, countedIds }: AffectedPlaces,
  now: Date,
): Promise<void> {
  const isUnused = PLACE_USAGE_TABLES.map(
    (table) => sql`NOT EXISTS (SELECT FROM ${sql.table(table)} WHERE place_id = places.id)`,
  );
  await sql`
    DELETE FROM places WHERE id = ANY(${tappedIds}::uuid[]) AND ${sql.join(isUnused, sql` AND `)}`.execute(
    transaction,
  );
  for (let offset = 0; offset < countedIds.length; offset += REFRESH_BATCH_SIZE) {
    await refreshPlaceStatistics(transaction, countedIds.slice(offset, offset + REFRESH_BATCH_SIZE), now);
  }
}
