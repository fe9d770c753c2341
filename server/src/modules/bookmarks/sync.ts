import { createHash } from 'node:crypto';
import type { Database } from '../../database/connection.js';
import { getSyncEpoch } from '../../database/sync-epoch.js';
import { encodeCursor } from '../../http/pagination.js';
import { isPlaceVisible } from '../visibility/conditions.js';
import { loadBookmarks } from './queries.js';
import type { BookmarkChanges, BookmarkChangesQuery } from './schemas.js';

const CHANGES_PER_PAGE = 250;

/**
 * Identifies what changes without a revision: the sync epoch, and the set of the user's bookmarks whose
 * place another user's post, follow or block has hidden.
 */
async function computeStateDigest(database: Database, userId: string): Promise<string> {
  const rows = await database
    .selectFrom('bookmarks')
    .innerJoin('places', 'places.id', 'bookmarks.placeId')
    .select('bookmarks.placeId')
    .where('bookmarks.userId', '=', userId)
    .where('bookmarks.isRestricted', '=', true)
    // The condition is NULL, not false, for a place whose creator is deleted.
    .where((expression) => expression(isPlaceVisible(userId), 'is not', true))
    .orderBy('bookmarks.placeId')
    .execute();
  return createHash('sha256')
    .update(await getSyncEpoch(database))
    .update(rows.map(({ placeId }) => placeId).join())
    .digest('base64url');
}

/** The user's bookmarks and tombstones after `revision`, in one snapshot and in commit order. */
function findRevisions(database: Database, userId: string, revision: number, limit: number) {
  const selectRevisions = (table: 'bookmarks' | 'deletedBookmarks') =>
    database
      .selectFrom(table)
      .select(['placeId', 'revision'])
      .where('userId', '=', userId)
      .where('revision', '>', revision)
      .orderBy('revision')
      .limit(limit);
  return database
    .selectFrom(selectRevisions('bookmarks').as('changed'))
    .selectAll()
    .unionAll(database.selectFrom(selectRevisions('deletedBookmarks').as('deleted')).selectAll())
    .orderBy('revision')
    .limit(limit)
    .execute();
}

/** What changed since a sync token, which holds the last revision received and the state digest. */
export async function listBookmarkChanges(
  database: Database,
  userId: string,
  { since }: BookmarkChangesQuery,
): Promise<BookmarkChanges> {
  const stateDigest = await computeStateDigest(database, userId);
  const isReset = since?.[1] !== stateDigest;
  const lastRevision = isReset ? 0 : since[0];

  const rows = await findRevisions(database, userId, lastRevision, CHANGES_PER_PAGE + 1);
  const changes = rows.slice(0, CHANGES_PER_PAGE);
  const changedIds = [...new Set(changes.map(({ placeId }) => placeId))];
  const items = await loadBookmarks(database, userId, changedIds);
  const presentIds = new Set(items.map(({ placeId }) => placeId));
  return {
    isReset,
    items,
    deletedPlaceIds: changedIds.filter((placeId) => !presentIds.has(placeId)),
    syncToken: encodeCursor([changes.at(-1)?.revision ?? lastRevision, stateDigest]),
    hasMore: rows.length > CHANGES_PER_PAGE,
  };
}
