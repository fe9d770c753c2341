import type { FileAdapter } from '@/adapters/files';
import { i18n } from '@/locales';
import {
  findQueuedPost,
  isUnsent,
  type QueuedPost,
  updateQueuedPost,
  useUploadQueueStore,
} from '@/stores/uploadQueueStore';
import { pickFields } from '@/utils/fields';
import { showErrorToast } from '@/utils/toast';

import { callApi } from './client';
import { getErrorMessage, getErrorStatus, getProblem, isConnectionError, isTransientError } from './errors';
import { uploadPhoto } from './media';
import { flushPersistedQueries } from './persistedQueries';
import {
  createDraftFromPost,
  createPostFields,
  type DraftPhoto,
  getPhotoKeys,
  isLocalPhoto,
} from './postDraft';
import { applyPostChanges, getSyncedPosts } from './postSync';
import type { Schemas } from './types';
import { invalidatePostQueries } from './uploadQueue';

interface UploadContext {
  userId: string;
  files: FileAdapter;
  /** False once the session has ended. No request or result of this account may then reach the next one. */
  isActive: () => boolean;
}

/** True when the server would answer the same request alike. A 401 says nothing about the content. */
function isRefusal(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status !== undefined && status !== 401 && !isTransientError(error);
}

async function runRequest<Result>(context: UploadContext, request: () => Promise<Result>): Promise<Result> {
  const assertActive = (): void => {
    if (!context.isActive()) throw new Error(`The session of user ${context.userId} ended during an upload.`);
  };
  assertActive();
  return request().finally(assertActive);
}

function updatePhotos(
  { userId }: UploadContext,
  postId: string,
  update: (photo: DraftPhoto) => DraftPhoto | [],
): Promise<void> {
  return updateQueuedPost(
    userId,
    postId,
    (post) => post && { ...post, draft: { ...post.draft, photos: post.draft.photos.flatMap(update) } },
  );
}

/** Replaces or removes `post`, unless the member has changed it meanwhile. */
function completeRevision(
  { userId }: UploadContext,
  post: QueuedPost,
  result: QueuedPost | undefined,
): Promise<void> {
  return updateQueuedPost(userId, post.id, (latest) =>
    latest?.revision === post.revision ? result : latest,
  );
}

/** Stores each key as it arrives. A refused or missing photo stays without a key. */
async function uploadPhotos(context: UploadContext, { id, revision, draft }: QueuedPost): Promise<void> {
  const { files } = context;
  // React Native reports a missing file as a network error, which would be retried without end.
  const storedNames = await files.listNames();
  for (const { fileName, key: storedKey } of draft.photos.filter(isLocalPhoto)) {
    if (storedKey || !storedNames.includes(fileName) || findQueuedPost(id)?.revision !== revision) continue;
    try {
      const key = await runRequest(context, () => uploadPhoto(files, files.getUri(fileName)));
      await updatePhotos(context, id, (photo) =>
        isLocalPhoto(photo) && photo.fileName === fileName ? { fileName, key } : photo,
      );
    } catch (error) {
      if (!isRefusal(error)) throw error;
    }
  }
}

function getPostFields({ draft }: QueuedPost): Omit<Schemas['PostInput'], 'id'> {
  return createPostFields(draft, getSyncedPosts()?.posts.flatMap(({ places }) => places) ?? []);
}

/** Keeps what another device changed in `storedPost`: the fields that the member left alone, and added photos. */
function createPostUpdate(queued: QueuedPost, storedPost: Schemas['Post']): Schemas['PostUpdate'] {
  const { revision, draft, edit } = queued;
  const fields = getPostFields(queued);
  if (revision > 0 && !edit) return fields;
  const { fieldNames = [], knownPhotoKeys = [] } = edit ?? {};
  const update = pickFields(
    fields,
    fieldNames.filter((name) => name !== 'photos'),
  );
  // A photo that an earlier attempt left out may have been uploaded since.
  const hasUnattachedPhoto = getPhotoKeys(draft.photos.filter(isLocalPhoto)).some(
    (key) => !storedPost.photoKeys.includes(key),
  );
  if (!fieldNames.includes('photos') && !hasUnattachedPhoto) return update;
  const addedKeys = storedPost.photoKeys.filter((key) => !knownPhotoKeys.includes(key));
  return { ...update, photoKeys: [...new Set([...getPhotoKeys(draft.photos), ...addedKeys])] };
}

/** The create is idempotent and ignores new content for a known id, so a revised post is then updated. */
async function sendPost(context: UploadContext, queued: QueuedPost): Promise<Schemas['Post']> {
  const { id } = queued;
  const post = await runRequest(context, () =>
    callApi('post', '/posts', { body: { id, ...getPostFields(queued) } }),
  );
  applyPostChanges({ items: [post] });
  const body = createPostUpdate(queued, post);
  if (Object.keys(body).length === 0) return post;
  const updatedPost = await runRequest(context, () =>
    callApi('patch', '/posts/{id}', { path: { id }, body }),
  );
  applyPostChanges({ items: [updatedPost] });
  return updatedPost;
}

async function savePost(context: UploadContext, queued: QueuedPost, canResendPhotos: boolean): Promise<void> {
  await uploadPhotos(context, queued);
  const post = findQueuedPost(queued.id);
  if (post?.revision !== queued.revision) return;

  let savedPost;
  try {
    savedPost = await sendPost(context, post);
  } catch (error) {
    const expiredKeys = getProblem(error)?.photoKeys;
    if (expiredKeys && canResendPhotos) {
      // A photo that is not on this device was removed from the post elsewhere.
      await updatePhotos(context, post.id, (photo) => {
        if (!expiredKeys.includes(photo.key ?? '')) return photo;
        return isLocalPhoto(photo) ? { fileName: photo.fileName } : [];
      });
      const latest = findQueuedPost(post.id);
      return latest?.revision === post.revision ? savePost(context, latest, false) : undefined;
    }
    if (!isRefusal(error)) throw error;
    const message = getErrorMessage(error);
    await completeRevision(context, post, { ...post, upload: { status: 'refused', message } });
    return showErrorToast(i18n.t('offline.refused', { message }));
  }

  // The post is in the stored cache before it leaves the queue, so an offline start always finds it.
  await flushPersistedQueries();
  const failedPhotos = post.draft.photos.filter(isLocalPhoto).filter(({ key }) => !key);
  if (failedPhotos.length === 0) return completeRevision(context, post, undefined);
  await completeRevision(context, post, {
    ...post,
    draft: { ...createDraftFromPost(savedPost), photos: [...savedPost.photos, ...failedPhotos] },
    edit: { fieldNames: [], knownPhotoKeys: [] },
    upload: { status: 'photosFailed', fileNames: failedPhotos.map(({ fileName }) => fileName) },
  });
  showErrorToast(i18n.t('offline.photosFailed', { count: failedPhotos.length }));
}

async function deletePost(context: UploadContext, post: QueuedPost): Promise<void> {
  try {
    await runRequest(context, () => callApi('delete', '/posts/{id}', { path: { id: post.id } }));
  } catch (error) {
    if (!isRefusal(error)) throw error;
  }
  applyPostChanges({ deletedIds: [post.id] });
  await flushPersistedQueries();
  await completeRevision(context, post, undefined);
}

/** Attempts each unsent post once, oldest first. A failed one stays queued and does not block the next. */
export async function sendQueuedPosts(context: UploadContext): Promise<void> {
  for (const { id } of useUploadQueueStore.getState().posts) {
    const post = findQueuedPost(id);
    if (!post || !isUnsent(post)) continue;
    try {
      await (post.upload.status === 'discarded' ? deletePost(context, post) : savePost(context, post, true));
      invalidatePostQueries();
    } catch (error) {
      if (isConnectionError(error) || getErrorStatus(error) === 429) return;
    }
  }
}
