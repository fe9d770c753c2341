import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { PostDraft } from '@/api/postDraft';

import { getAccountKey, readValues, runStorageOperation } from './accountStorage';

/** A new version needs a migration in `loadUploadQueue`, because queued posts exist nowhere else. */
const QUEUE_VERSION = 1;

export type UploadState =
  | { status: 'pending' }
  | { status: 'refused'; message: string }
  /** The server has the post, without `fileNames`. */
  | { status: 'photosFailed'; fileNames: string[] };

export interface PostEdit {
  /** The fields of the draft that the member changed. */
  fieldNames: (keyof PostDraft)[];
  /** The photos that the member has seen on the post. Any other that the server has was added elsewhere. */
  knownPhotoKeys: string[];
}

export interface QueuedPost {
  id: string;
  createdAt: string;
  /** Counts the member's changes. It is 0 only if the server cannot have other content under this id. */
  revision: number;
  draft: PostDraft;
  /** Without it, a revised post replaces every field on the server. */
  edit?: PostEdit;
  /** A discarded post is deleted on the server too, since it may have arrived without a response. */
  upload: UploadState | { status: 'discarded' };
}

interface UploadQueue {
  userId: string | undefined;
  /** Oldest first. */
  posts: QueuedPost[];
}

export const useUploadQueueStore = create<UploadQueue>()(() => ({ userId: undefined, posts: [] }));

const getQueueKey = (userId: string, postId: string): string =>
  getAccountKey(userId, `queue/v${QUEUE_VERSION}/${postId}`);

function setQueuedPosts(userId: string, posts: QueuedPost[]): void {
  if (useUploadQueueStore.getState().userId !== userId) return;
  useUploadQueueStore.setState({ posts: posts.sort((a, b) => a.createdAt.localeCompare(b.createdAt)) });
}

export function isUnsent({ upload }: QueuedPost): boolean {
  return upload.status === 'pending' || upload.status === 'discarded';
}

export function findQueuedPost(postId: string): QueuedPost | undefined {
  return useUploadQueueStore.getState().posts.find(({ id }) => id === postId);
}

/** Replaces the queue in memory with that of `userId`, or empties it. */
export function loadUploadQueue(userId: string | undefined): Promise<void> {
  useUploadQueueStore.setState({ userId, posts: [] });
  return runStorageOperation(async () => {
    if (userId) setQueuedPosts(userId, await readValues(getQueueKey(userId, '')));
  });
}

/**
 * Adds, replaces or, when `update` returns undefined, removes a post. Memory changes only after storage has,
 * so a post that shows as pending survives a kill. Rejects when the queue of `userId` is not the loaded one.
 */
export function updateQueuedPost(
  userId: string,
  postId: string,
  update: (post: QueuedPost | undefined) => QueuedPost | undefined,
): Promise<void> {
  return runStorageOperation(async () => {
    const queue = useUploadQueueStore.getState();
    if (queue.userId !== userId) throw new Error(`The upload queue of user ${userId} is not loaded.`);
    const post = update(findQueuedPost(postId));
    const key = getQueueKey(userId, postId);
    await (post ? AsyncStorage.setItem(key, JSON.stringify(post)) : AsyncStorage.removeItem(key));
    setQueuedPosts(userId, [...queue.posts.filter(({ id }) => id !== postId), ...(post ? [post] : [])]);
  });
}
