import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { type ChronologicalPageQuery, createPage, type Page } from '../../http/pagination.js';
import { loadPlaces } from '../places/repository.js';
import { isPlaceVisible } from '../visibility/conditions.js';
import type { Bookmark, ListedBookmark } from './schemas.js';

interface BookmarkRow {
  placeId: string;
  note: string;
  createdAt: Date;
}

/** The user's bookmarks whose place they may still see. Pass the rows to `mapBookmarkRows`. */
function selectVisibleBookmarks(database: Database, userId: string) {
  return database
    .selectFrom('bookmarks')
    .innerJoin('places', 'places.id', 'bookmarks.placeId')
    .select(['bookmarks.placeId', 'bookmarks.note', 'bookmarks.createdAt'])
    .where('bookmarks.userId', '=', userId)
    .where(isPlaceVisible(userId));
}

/** Loads the places of all rows in one query. */
async function mapBookmarkRows(database: Database, rows: BookmarkRow[]): Promise<Bookmark[]> {
  const placesById = await loadPlaces(
    database,
    rows.map(({ placeId }) => placeId),
  );
  return rows.flatMap(({ placeId, note, createdAt }) => {
    const place = placesById.get(placeId);
    return place ? { placeId, place, note, createdAt: createdAt.toISOString() } : [];
  });
}

export async function loadBookmarks(
  database: Database,
  userId: string,
  placeIds: string[],
): Promise<Bookmark[]> {
  if (placeIds.length === 0) return [];
  const rows = await selectVisibleBookmarks(database, userId)
    .where('bookmarks.placeId', 'in', placeIds)
    .execute();
  return mapBookmarkRows(database, rows);
}

/** Newest first. */
export async function listBookmarks(
  database: Database,
  userId: string,
  { cursor, limit }: ChronologicalPageQuery,
): Promise<Page<ListedBookmark>> {
  let query = selectVisibleBookmarks(database, userId)
    .select(
      sql<boolean>`EXISTS (
        SELECT FROM post_places JOIN posts ON posts.id = post_places.post_id
        WHERE post_places.place_id = bookmarks.place_id AND posts.author_id = bookmarks.user_id
      )`.as('isVisited'),
    )
    .orderBy('bookmarks.createdAt', 'desc')
    .orderBy('bookmarks.placeId', 'desc')
    .limit(limit + 1);
  if (cursor)
    query = query.where(sql<boolean>`(bookmarks.created_at, bookmarks.place_id) < (${sql.join(cursor)})`);

  const { items: rows, nextCursor } = createPage(await query.execute(), limit, (row) => [
    row.createdAt,
    row.placeId,
  ]);
  const visitedIds = new Set(rows.filter(({ isVisited }) => isVisited).map(({ placeId }) => placeId));
  const bookmarks = await mapBookmarkRows(database, rows);
  return {
    items: bookmarks.map((bookmark) => ({ ...bookmark, isVisited: visitedIds.has(bookmark.placeId) })),
    nextCursor,
  };
}
