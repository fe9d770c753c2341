import { queryOptions } from '@tanstack/react-query';

import { callApi } from './client';
import { isUnavailableError } from './errors';
import { invalidateQueries, queryClient } from './queryClient';
import type { Schemas } from './types';

export type Bookmark = Schemas['Bookmark'];

interface BookmarkSnapshot {
  /** In the order of their last change, so that an addition rewrites only the end of the stored copy. */
  items: Bookmark[];
  syncToken?: string;
}

const BOOKMARKS_KEY = ['bookmarks'];

export function applyChanges(
  items: Bookmark[],
  changedItems: Bookmark[],
  deletedPlaceIds: string[],
): Bookmark[] {
  const outdatedIds = new Set([...deletedPlaceIds, ...changedItems.map(({ placeId }) => placeId)]);
  if (outdatedIds.size === 0) return items;
  return [...items.filter(({ placeId }) => !outdatedIds.has(placeId)), ...changedItems];
}

/** Saves a bookmark that a restored database lacks. Returns nothing when its place is missing too. */
async function resendBookmark({ placeId, note }: Bookmark, signal: AbortSignal): Promise<Bookmark[]> {
  try {
    return [await callApi('put', '/bookmarks/{placeId}', { path: { placeId }, body: { note }, signal })];
  } catch (error) {
    if (isUnavailableError(error)) return [];
    throw error;
  }
}

/** Fetches only what changed since the cached snapshot. */
async function syncBookmarks(signal: AbortSignal): Promise<BookmarkSnapshot> {
  let snapshot = queryClient.getQueryData<BookmarkSnapshot>(BOOKMARKS_KEY) ?? { items: [] };
  // After a reset, the server reports every bookmark that it has or has deleted. It has lost any other.
  let lostItems: Bookmark[] = [];
  let changes: Schemas['BookmarkChanges'];
  do {
    changes = await callApi('get', '/bookmarks/changes', { query: { since: snapshot.syncToken }, signal });
    const reportedIds = [...changes.deletedPlaceIds, ...changes.items.map(({ placeId }) => placeId)];
    lostItems = applyChanges(
      changes.isReset ? [...lostItems, ...snapshot.items] : lostItems,
      [],
      reportedIds,
    );
    snapshot = {
      items: applyChanges(changes.isReset ? [] : snapshot.items, changes.items, changes.deletedPlaceIds),
      syncToken: changes.syncToken,
    };
  } while (changes.hasMore);

  for (const bookmark of lostItems) {
    snapshot = { ...snapshot, items: [...snapshot.items, ...(await resendBookmark(bookmark, signal))] };
  }
  return snapshot;
}

export const bookmarksQuery = queryOptions({
  queryKey: BOOKMARKS_KEY,
  queryFn: ({ signal }) => syncBookmarks(signal),
  // `applyChanges` keeps unchanged items; a deep comparison by index would copy them after a removal.
  structuralSharing: false,
  meta: { isPersisted: true },
});

/** Records a write that the server has accepted, and restarts any sync that began before it. */
export function cacheBookmarkWrite(placeId: string, bookmark: Bookmark | undefined): void {
  queryClient.setQueryData<BookmarkSnapshot>(BOOKMARKS_KEY, (snapshot) => ({
    ...snapshot,
    items: applyChanges(snapshot?.items ?? [], bookmark ? [bookmark] : [], [placeId]),
  }));
  void invalidateQueries('bookmarks');
}
