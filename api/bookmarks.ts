import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import memoizeOne from 'memoize-one';

import { type BookmarkWrite, queueBookmarkWrite, useBookmarkOutbox } from './bookmarkOutbox';
import { applyChanges, type Bookmark, bookmarksQuery } from './bookmarkSync';
import type { Schemas } from './types';

export type { Bookmark };

interface BookmarksQuery extends Pick<UseQueryResult, 'error' | 'refetch'> {
  /** Undefined until something is loaded, cached or queued. */
  data: Bookmark[] | undefined;
}

// One result for all screens, so that thousands of bookmarks are merged once for each change.
const mergeWrites = memoizeOne((syncedItems: Bookmark[] | undefined, writes: BookmarkWrite[]) => {
  if (writes.length === 0) return syncedItems;
  const syncedById = new Map(syncedItems?.map((bookmark) => [bookmark.placeId, bookmark]));
  const savedItems = writes
    .filter(({ isBookmarked }) => isBookmarked)
    .map(({ place, note, createdAt }) => {
      const bookmark = syncedById.get(place.id) ?? { placeId: place.id, place, note: '', createdAt };
      return { ...bookmark, note: note ?? bookmark.note };
    });
  const writtenIds = writes.map(({ place }) => place.id);
  return applyChanges(syncedItems ?? [], savedItems, writtenIds);
});

const indexByPlaceId = memoizeOne(
  (bookmarks: Bookmark[] | undefined) => new Map(bookmarks?.map((bookmark) => [bookmark.placeId, bookmark])),
);

/** Every bookmark of the account, with the changes that the server has yet to receive. It works offline. */
export function useBookmarks(): BookmarksQuery {
  const { data: snapshot, error, refetch } = useQuery(bookmarksQuery);
  const { writes } = useBookmarkOutbox();
  return { data: mergeWrites(snapshot?.items, writes), error, refetch };
}

export function useBookmark(placeId: string): Bookmark | undefined {
  return indexByPlaceId(useBookmarks().data).get(placeId);
}

/** Without `note`, an existing note is kept. It works offline. */
export function saveBookmark(place: Schemas['Place'], note?: string): void {
  queueBookmarkWrite({ place, note, isBookmarked: true, createdAt: new Date().toISOString() });
}

/** It works offline. */
export function removeBookmark(place: Schemas['Place']): void {
  queueBookmarkWrite({ place, isBookmarked: false, createdAt: new Date().toISOString() });
}
