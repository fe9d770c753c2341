import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundProblem, Problem } from '../../http/problem.js';
import { findVisiblePlaceIds } from '../posts/post-places.js';
import { MAX_BOOKMARK_COUNT } from './limits.js';
import { loadBookmarks } from './queries.js';
import type { Bookmark } from './schemas.js';

interface NewBookmark {
  placeId: string;
  note?: string;
}

function createLimitProblem(): Problem {
  const limit = MAX_BOOKMARK_COUNT.toLocaleString('en-US');
  return new Problem({
    status: 409,
    code: 'bookmark_limit',
    detail: `A user can have at most ${MAX_BOOKMARK_COUNT} bookmarks.`,
    message: {
      en: `Your want-to-go list holds up to ${limit} places. Remove some to add more.`,
      ko: `가고 싶은 곳은 ${limit}곳까지 저장할 수 있어요. 일부를 삭제한 뒤 추가해 주세요.`,
      ja: `行きたいお店は${limit}件まで保存できます。いくつか削除してから追加してください。`,
    },
  });
}

/** Takes the lock of the revision triggers before any bookmark's row lock, which prevents deadlocks. */
export async function lockBookmarks(transaction: Database, userId: string): Promise<void> {
  await transaction.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
}

/**
 * Adds bookmarks in one statement, leaves existing ones unchanged and returns the place ids that were added.
 * Throws a 409 past `MAX_BOOKMARK_COUNT`. It checks no visibility: pass only places that the user may see.
 */
export async function insertBookmarks(
  transaction: Database,
  userId: string,
  bookmarks: NewBookmark[],
  now: Date,
): Promise<string[]> {
  await lockBookmarks(transaction, userId);
  const { rows } = await sql<{ placeId: string }>`
    INSERT INTO bookmarks (user_id, place_id, note, created_at)
    SELECT ${userId}, place_id, note, ${now} FROM unnest(
      ${bookmarks.map(({ placeId }) => placeId)}::uuid[], ${bookmarks.map(({ note }) => note ?? '')}::text[]
    ) AS input (place_id, note)
    ON CONFLICT DO NOTHING RETURNING place_id`.execute(transaction);

  const excessRow = await transaction
    .selectFrom('bookmarks')
    .select('placeId')
    .where('userId', '=', userId)
    .offset(MAX_BOOKMARK_COUNT)
    .limit(1)
    .executeTakeFirst();
  if (excessRow) throw createLimitProblem();
  return rows.map(({ placeId }) => placeId);
}

export async function saveBookmark(
  { database, clock }: Dependencies,
  userId: string,
  { placeId, note }: NewBookmark,
): Promise<Bookmark> {
  await runTransaction(database, async (transaction) => {
    const visibleIds = await findVisiblePlaceIds(transaction, userId, [placeId]);
    if (!visibleIds.has(placeId)) throw createNotFoundProblem('place');

    const addedIds = await insertBookmarks(transaction, userId, [{ placeId, note }], clock.now());
    if (addedIds.length > 0 || note === undefined) return;
    await transaction
      .updateTable('bookmarks')
      .set({ note })
      .where('userId', '=', userId)
      .where('placeId', '=', placeId)
      .execute();
  });
  const [bookmark] = await loadBookmarks(database, userId, [placeId]);
  if (!bookmark) throw createNotFoundProblem('bookmark');
  return bookmark;
}

export function deleteBookmark(database: Database, userId: string, placeId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await lockBookmarks(transaction, userId);
    await transaction
      .deleteFrom('bookmarks')
      .where('userId', '=', userId)
      .where('placeId', '=', placeId)
      .execute();
  });
}
