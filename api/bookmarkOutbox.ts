import AsyncStorage from '@react-native-async-storage/async-storage';
import { MutationObserver } from '@tanstack/react-query';
import { create } from 'zustand';

import { getAccountKey, readValues, runStorageOperation } from '@/stores/accountStorage';
import { getSession, getSignedInUserId } from '@/stores/sessionStore';

import { type Bookmark, cacheBookmarkWrite } from './bookmarkSync';
import { callApi } from './client';
import { isTransientError } from './errors';
import { queryClient } from './queryClient';

/** A new version needs a migration in `loadBookmarkOutbox`, because unsent writes exist nowhere else. */
const OUTBOX_VERSION = 1;

/** The state that the member last chose for a place, until the server has it. */
export interface BookmarkWrite extends Pick<Bookmark, 'place' | 'createdAt'> {
  isBookmarked: boolean;
  /** Undefined keeps the note that the server has. */
  note?: string;
}

/** The signed-in account's writes, at most one per place. */
export const useBookmarkOutbox = create<{ writes: BookmarkWrite[] }>()(() => ({ writes: [] }));

const getStorageKey = (userId: string, placeId: string): string =>
  getAccountKey(userId, `bookmarkOutbox/v${OUTBOX_VERSION}/${placeId}`);

/** False once a later write has replaced it, or its account has been unloaded. */
const isQueued = (write: BookmarkWrite): boolean => useBookmarkOutbox.getState().writes.includes(write);

/** Replaces the write for `placeId` in memory and in storage, or removes it. */
function setWrite(placeId: string, write: BookmarkWrite | undefined): void {
  const key = getStorageKey(getSignedInUserId(), placeId);
  useBookmarkOutbox.setState(({ writes }) => ({
    writes: [...writes.filter(({ place }) => place.id !== placeId), ...(write ? [write] : [])],
  }));
  // After a storage failure, the write is still sent from memory.
  runStorageOperation(() =>
    write ? AsyncStorage.setItem(key, JSON.stringify(write)) : AsyncStorage.removeItem(key),
  ).catch(() => undefined);
}

async function sendWrite(write: BookmarkWrite): Promise<void> {
  if (!isQueued(write)) return;
  const path = { placeId: write.place.id };
  let bookmark: Bookmark | undefined;
  if (write.isBookmarked) {
    bookmark = await callApi('put', '/bookmarks/{placeId}', { path, body: { note: write.note } });
  } else {
    await callApi('delete', '/bookmarks/{placeId}', { path });
  }
  if (isQueued(write)) cacheBookmarkWrite(path.placeId, bookmark);
}

/** The mutation waits for a connection, retries with backoff, and shows the message of a refusal. */
function scheduleWrite(write: BookmarkWrite): void {
  new MutationObserver(queryClient, {
    mutationFn: sendWrite,
    networkMode: 'online',
    retry: (_failureCount, error) => isTransientError(error),
    // Mutations of one scope run in order, so a place's writes reach the server as they were made.
    scope: { id: `bookmarks/${write.place.id}` },
    gcTime: 0,
    onSettled() {
      // A 401 unloads the outbox first, which leaves the write stored for the next sign-in.
      if (isQueued(write)) setWrite(write.place.id, undefined);
    },
  })
    .mutate(write)
    .catch(() => undefined);
}

/** Takes effect on the phone at once, and reaches the server when there is a connection. */
export function queueBookmarkWrite(write: BookmarkWrite): void {
  const replacedWrite = useBookmarkOutbox.getState().writes.find(({ place }) => place.id === write.place.id);
  // The server may never receive a replaced removal, which was to delete the note.
  const note = write.note ?? (replacedWrite?.isBookmarked === false ? '' : replacedWrite?.note);
  const mergedWrite = { ...write, note };
  setWrite(write.place.id, mergedWrite);
  scheduleWrite(mergedWrite);
}

/** Replaces the outbox in memory with that of `userId` and sends it, or empties it. */
export function loadBookmarkOutbox(userId: string | undefined): Promise<void> {
  useBookmarkOutbox.setState({ writes: [] });
  return runStorageOperation(async () => {
    if (!userId) return;
    const storedWrites = await readValues<BookmarkWrite>(getStorageKey(userId, ''));
    if (getSession()?.userId !== userId) return;
    useBookmarkOutbox.setState({ writes: storedWrites });
    storedWrites.forEach(scheduleWrite);
  });
}
