import { queryOptions } from '@tanstack/react-query';

import { callApi } from './client';
import { queryClient } from './queryClient';
import type { Schemas } from './types';

const SYNC_PAGE_SIZE = 100;
const QUERY_KEY = ['posts', 'own'];

/** The member's posts as the server had them at `syncToken`, in no particular order. */
interface SyncedPosts {
  posts: Schemas['Post'][];
  syncToken?: string;
}

type PostChanges = Partial<Schemas['PostChanges']>;

// As defaults, these also hold when an upload writes before any screen has read the query.
// Structural sharing compares by index, so one removal would copy every post after it.
queryClient.setQueryDefaults(QUERY_KEY, { structuralSharing: false, meta: { isPersisted: true } });

export function getSyncedPosts(): SyncedPosts | undefined {
  return queryClient.getQueryData<SyncedPosts>(QUERY_KEY);
}

export function findSyncedPost(postId: string): Schemas['Post'] | undefined {
  return getSyncedPosts()?.posts.find(({ id }) => id === postId);
}

/** Keeps the reference of each unchanged post, and of the whole when nothing changed. */
function mergeChanges({ items = [], deletedIds = [], syncToken }: PostChanges): SyncedPosts {
  const synced = getSyncedPosts() ?? { posts: [] };
  const changedIds = new Set([...deletedIds, ...items.map(({ id }) => id)]);
  if (changedIds.size === 0) return synced;
  return {
    posts: [...synced.posts.filter(({ id }) => !changedIds.has(id)), ...items],
    syncToken: syncToken ?? synced.syncToken,
  };
}

export function applyPostChanges(changes: PostChanges): void {
  queryClient.setQueryData(QUERY_KEY, mergeChanges(changes));
}

export const syncedPostsQuery = queryOptions({
  queryKey: QUERY_KEY,
  // Each page is stored as it arrives, so an interrupted first sync continues where it stopped.
  async queryFn({ signal }): Promise<SyncedPosts> {
    for (;;) {
      const query = { since: getSyncedPosts()?.syncToken, limit: SYNC_PAGE_SIZE };
      const changes = await callApi('get', '/me/posts/changes', { query, signal });
      if (!changes.hasMore) return mergeChanges(changes);
      applyPostChanges(changes);
    }
  },
});
