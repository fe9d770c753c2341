import { hashKey, onlineManager } from '@tanstack/react-query';

import type { Adapters } from '@/adapters';

import { getMediaSource } from './media';
import { compareByVisit } from './postDraft';
import { getSyncedPosts, syncedPostsQuery } from './postSync';
import { queryClient } from './queryClient';
import type { Schemas } from './types';

/** Android's image cache holds 250 MB. Further thumbnails would only evict those of the latest visits. */
const MAX_THUMBNAIL_COUNT = 5000;
const MAX_METERED_THUMBNAIL_COUNT = 50;
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

/** Each post's first photo precedes all other photos, because rows and the calendar show it. */
function listThumbnailUrls(posts: Schemas['Post'][]): string[] {
  const photoLists = [...posts].sort(compareByVisit).map(({ photos }) => photos);
  return [
    ...photoLists.flatMap((photos) => photos.slice(0, 1)),
    ...photoLists.flatMap((photos) => photos.slice(1)),
  ]
    .slice(0, MAX_THUMBNAIL_COUNT)
    .map(({ thumbnailUrl }) => thumbnailUrl);
}

/** After each sync, downloads the thumbnails of the member's posts one at a time. Returns the stop function. */
export function startThumbnailPrefetch({ imageCache, system }: Adapters): () => void {
  const queryHash = hashKey(syncedPostsQuery.queryKey);
  const cachedUrls = new Set<string>();
  /** Incrementing it ends the current run. */
  let currentRunId = 0;

  async function prefetchThumbnails(): Promise<void> {
    const runId = ++currentRunId;
    let failureCount = 0;
    const urls = listThumbnailUrls(getSyncedPosts()?.posts ?? []);
    for (const [index, url] of urls.entries()) {
      if (cachedUrls.has(url)) continue;
      // Checked for each file, because the phone can leave Wi-Fi during a run.
      if (index >= MAX_METERED_THUMBNAIL_COUNT && (await system.isConnectionMetered())) return;
      if (runId !== currentRunId || !onlineManager.isOnline()) return;
      const isCached = await imageCache.prefetch(getMediaSource(url)).catch(() => false);
      failureCount = isCached ? 0 : failureCount + 1;
      if (isCached) cachedUrls.add(url);
      if (failureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) return;
    }
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.query.queryHash !== queryHash) return;
    if (event.type === 'updated' && event.action.type === 'success' && !event.action.manual)
      void prefetchThumbnails();
    if (event.type === 'removed') {
      currentRunId++;
      cachedUrls.clear();
    }
  });
  return () => {
    currentRunId++;
    unsubscribe();
  };
}
