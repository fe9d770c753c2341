import { focusManager, onlineManager } from '@tanstack/react-query';

import type { FileAdapter } from '@/adapters/files';
import { isUnsent, useUploadQueueStore } from '@/stores/uploadQueueStore';

import { sendQueuedPosts } from './postUpload';

const MIN_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/**
 * Sends the loaded account's queue when a post joins it, on reconnect, on return to the foreground, and
 * with exponential backoff while posts remain. Returns the stop function.
 */
export function startUploadWorker(files: FileAdapter): () => void {
  let isStopped = false;
  let isRunning = false;
  let isRunRequested = false;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function requestRun(): Promise<void> {
    isRunRequested = true;
    if (isRunning) return;
    isRunning = true;
    clearTimeout(retryTimer);
    while (isRunRequested && !isStopped && onlineManager.isOnline()) {
      isRunRequested = false;
      const { userId } = useUploadQueueStore.getState();
      const isActive = (): boolean => !isStopped && useUploadQueueStore.getState().userId === userId;
      if (userId) await sendQueuedPosts({ userId, files, isActive });
    }
    isRunning = false;
    if (isStopped || !onlineManager.isOnline() || !useUploadQueueStore.getState().posts.some(isUnsent)) {
      retryDelayMs = MIN_RETRY_DELAY_MS;
      return;
    }
    retryTimer = setTimeout(() => void requestRun(), retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  const unsubscribeFunctions = [
    onlineManager.subscribe(() => void requestRun()),
    focusManager.subscribe((isFocused) => isFocused && void requestRun()),
    useUploadQueueStore.subscribe(({ posts }, previous) => {
      const revisions = new Map(previous.posts.map(({ id, revision }) => [id, revision]));
      if (posts.some(({ id, revision }) => revisions.get(id) !== revision)) void requestRun();
    }),
  ];
  void requestRun();
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
