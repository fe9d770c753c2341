import { sql } from 'kysely';
import { splitIntoBatches } from '../../batches.js';
import type { Database } from '../../database/connection.js';
import { deleteUnusedPlaces } from '../places/unused.js';
import { refreshPlaceStatistics } from '../posts/place-statistics.js';
import { isPostPublic } from '../visibility/conditions.js';

const REFRESH_BATCH_SIZE = 2000;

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
  await deleteUnusedPlaces(transaction, tappedIds);
  for (const placeIds of splitIntoBatches(countedIds, REFRESH_BATCH_SIZE)) {
    await refreshPlaceStatistics(transaction, placeIds, now);
  }
}
