import { randomUUID } from 'expo-crypto';

import type { Adapters } from '@/adapters';
import type { FileAdapter } from '@/adapters/files';
import { getAccountKey, listKeys, removeKeys, runStorageOperation } from '@/stores/accountStorage';
import { loadMessageDrafts } from '@/stores/messageDraftStore';
import { loadEditorState, usePostEditorStore } from '@/stores/postEditorStore';
import { getSignedInUserId, setSession } from '@/stores/sessionStore';
import { loadUploadQueue, useUploadQueueStore } from '@/stores/uploadQueueStore';
import { loadBookmarkOutbox } from './bookmarkOutbox';
import { loadChatOutbox } from './chatOutbox';
import { isLocalPhoto, type LocalPhoto } from './postDraft';

/** Copies a picked photo out of the cache directory, which the system may clear before the upload. */
export async function storePhoto(files: FileAdapter, temporaryUri: string): Promise<LocalPhoto> {
  const fileName = `${getSignedInUserId()}-${randomUUID()}.jpg`;
  await files.store(temporaryUri, fileName);
  return { fileName };
}

async function removePhotoFiles(files: FileAdapter, userId: string, keptNames: string[] = []): Promise<void> {
  const names = (await files.listNames()).filter(
    (name) => name.startsWith(userId) && !keptNames.includes(name),
  );
  await Promise.all(names.map((name) => files.remove(name)));
}

/**
 * Loads the upload queue, the drafts and the outboxes of `userId`, or unloads them. Unused photo files are
 * deleted here, when no editor can be showing them.
 */
export async function loadAccountData(userId: string | undefined, files: FileAdapter): Promise<void> {
  await Promise.all([
    loadUploadQueue(userId),
    loadEditorState(userId),
    loadMessageDrafts(userId),
    loadChatOutbox(userId),
    loadBookmarkOutbox(userId),
  ]);
  const queue = useUploadQueueStore.getState();
  if (!userId || queue.userId !== userId) return;
  const photos = [
    ...queue.posts.flatMap(({ draft }) => draft.photos),
    ...usePostEditorStore.getState().drafts.flatMap(({ values }) => values.photos),
  ];
  await removePhotoFiles(
    files,
    userId,
    photos.filter(isLocalPhoto).map(({ fileName }) => fileName),
  );
}

/** Ends the session, and deletes the account's cache, upload queue, drafts, photos and downloads. */
export async function eraseAccountData(
  userId: string,
  { files, imageCache, documents }: Adapters,
): Promise<void> {
  setSession(null);
  await Promise.all([
    runStorageOperation(async () => removeKeys(await listKeys(getAccountKey(userId, '')))),
    removePhotoFiles(files, userId),
    imageCache.clear(),
  ]);
  documents.clearDownloads();
}
