import { queryOptions } from '@tanstack/react-query';

import { getSignedInUserId } from '@/stores/sessionStore';
import { updateQueuedPost } from '@/stores/uploadQueueStore';

import { callApi } from './client';
import { createDraftFromPost } from './postDraft';
import { queryClient } from './queryClient';
import type { Schemas } from './types';

const SYNC_PAGE_SIZE = 100;
const QUERY_KEY = ['posts', 'own'];

/** The member's posts as the server had them at `syncToken`, in no particular order. */
interface SyncedPosts {
  posts: Schemas['Post'][];
  syncToken?: string;
  /** After a reset, the stored posts that the server has not yet reported as present or deleted. */
  unconfirmedIds?: string[];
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
function mergeChanges({ isReset, items = [], deletedIds = [], syncToken }: PostChanges): SyncedPosts {
  const synced = getSyncedPosts() ?? { posts: [] };
  const changedIds = new Set([...deletedIds, ...items.map(({ id }) => id)]);
  if (changedIds.size === 0 && !isReset && (syncToken ?? synced.syncToken) === synced.syncToken)
    return synced;
  const unconfirmedIds = isReset ? synced.posts.map(({ id }) => id) : synced.unconfirmedIds;
  return {
    posts: [...synced.posts.filter(({ id }) => !changedIds.has(id)), ...items],
    syncToken: syncToken ?? synced.syncToken,
    unconfirmedIds: unconfirmedIds?.filter((id) => !changedIds.has(id)),
  };
}

/** Moves the posts that a restored database lacks to the upload queue, where a queued edit takes precedence. */
async function requeueUnconfirmedPosts(userId: string): Promise<void> {
  const unconfirmedIds = getSyncedPosts()?.unconfirmedIds ?? [];
  for (const post of unconfirmedIds.flatMap((id) => findSyncedPost(id) ?? [])) {
    const { id, createdAt } = post;
    const draft = createDraftFromPost(post);
    await updateQueuedPost(
      userId,
      id,
      (queued) => queued ?? { id, createdAt, revision: 0, draft, upload: { status: 'pending' } },
    );
    applyPostChanges({ deletedIds: [id] });
  }
}

export function applyPostChanges(changes: PostChanges): void {
  queryClient.setQueryData(QUERY_KEY, mergeChanges(changes));
}

export const syncedPostsQuery = queryOptions({
  queryKey: QUERY_KEY,
  // Each page is stored as it arrives, so an interrupted first sync continues where it stopped.
  async queryFn({ signal }): Promise<SyncedPosts> {
    const userId = getSignedInUserId();
    for (;;) {
      const query = { since: getSyncedPosts()?.syncToken, limit: SYNC_PAGE_SIZE };
      const changes = await callApi('get', '/me/posts/changes', { query, signal });
      applyPostChanges(changes);
      if (!changes.hasMore) break;
    }
    await requeueUnconfirmedPosts(userId);
    return mergeChanges({});
  },
});
