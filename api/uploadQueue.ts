import { getSignedInUserId } from '@/stores/sessionStore';
import { findQueuedPost, type PostEdit, type QueuedPost, updateQueuedPost } from '@/stores/uploadQueueStore';
import { getChangedNames } from '@/utils/fields';

import { createDraftFromPost, getPhotoKeys, isLocalPhoto, type PostDraft } from './postDraft';
import { findSyncedPost } from './postSync';
import { invalidateQueries } from './queryClient';

/** Refreshes everything that shows a post, or that a post changes on the server. */
export function invalidatePostQueries(): void {
  void invalidateQueries('posts', 'places', 'feed', 'routes', 'bookmarks', 'collections', 'crews', 'users');
}

/** Adds the changes from `initialDraft` to `draft` to those that are already queued. */
function extendEdit(
  id: string,
  initialDraft: PostDraft,
  draft: PostDraft,
  queued: QueuedPost | undefined,
): PostEdit | undefined {
  if (queued && queued.revision > 0 && !queued.edit) return undefined;
  const { fieldNames = [], knownPhotoKeys = [] } = queued?.edit ?? {};
  // The editor's local photos may have been uploaded since it opened, under keys that it has not seen.
  const uploadedPhotos = initialDraft.photos.some(isLocalPhoto) ? (findSyncedPost(id)?.photos ?? []) : [];
  const photos = [...initialDraft.photos, ...(queued?.draft.photos ?? []), ...uploadedPhotos];
  return {
    fieldNames: [...new Set([...fieldNames, ...getChangedNames(initialDraft, draft)])],
    knownPhotoKeys: [...new Set([...knownPhotoKeys, ...getPhotoKeys(photos)])],
  };
}

/** Queues a new post, or the changes made to `initialDraft`. Resolves once it is stored on the device. */
export function enqueuePost(id: string, draft: PostDraft, initialDraft?: PostDraft): Promise<void> {
  return updateQueuedPost(getSignedInUserId(), id, (queued) => ({
    id,
    createdAt: queued?.createdAt ?? new Date().toISOString(),
    revision: !initialDraft && !queued ? 0 : (queued?.revision ?? 0) + 1,
    draft,
    edit: initialDraft && extendEdit(id, initialDraft, draft, queued),
    upload: { status: 'pending' },
  }));
}

export function discardQueuedPost(id: string): Promise<void> {
  return updateQueuedPost(
    getSignedInUserId(),
    id,
    (queued) => queued && { ...queued, revision: queued.revision + 1, upload: { status: 'discarded' } },
  );
}

/** Drops a refused change or failed photos, and leaves the post as the server has it. */
export function discardQueuedChanges(id: string): Promise<void> {
  return updateQueuedPost(getSignedInUserId(), id, () => undefined);
}

/** The latest content of one of the member's posts, including photos that failed to upload. */
export function findPostDraft(id: string): PostDraft | undefined {
  const queued = findQueuedPost(id);
  const synced = findSyncedPost(id);
  if (!synced || (queued && queued.upload.status !== 'photosFailed')) return queued?.draft;
  const photos = [...synced.photos, ...(queued?.draft.photos.filter(isLocalPhoto) ?? [])];
  return { ...createDraftFromPost(synced), photos };
}

export async function retryFailedPhotos(id: string): Promise<void> {
  const draft = findPostDraft(id);
  if (draft) await enqueuePost(id, draft, draft);
}
