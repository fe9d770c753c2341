import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import memoizeOne from 'memoize-one';

import { useAdapters } from '@/adapters';
import type { FileAdapter } from '@/adapters/files';
import { removeDraft } from '@/stores/postEditorStore';
import {
  findQueuedPost,
  type QueuedPost,
  type UploadState,
  useUploadQueueStore,
} from '@/stores/uploadQueueStore';

import { useMe } from './account';
import { callApi } from './client';
import { type ResourceQuery, useRefetchedQuery } from './editing';
import { compareByVisit, type DraftPhoto, isLocalPhoto } from './postDraft';
import { applyPostChanges, syncedPostsQuery } from './postSync';
import type { Schemas } from './types';
import { discardQueuedPost, invalidatePostQueries } from './uploadQueue';

const EDITOR_SYNC_TIMEOUT_MS = 3000;

/** Without `upload`, the server has the post exactly as shown. */
export type OwnPost = Schemas['Post'] & { upload?: UploadState };

interface OwnPostsQuery extends Pick<UseQueryResult, 'error' | 'isRefetching' | 'refetch'> {
  /** Latest visit first. */
  data: OwnPost[] | undefined;
  isPending: boolean;
}

/** Whether the server has the post's content. Photos that failed to upload do not count. */
export function isUploaded({ upload }: OwnPost): boolean {
  return !upload || upload.status === 'photosFailed';
}

/** A local photo's dimensions are unknown, so it is described as a square. */
export function getDisplayedPhoto(photo: DraftPhoto, files: FileAdapter): Schemas['Photo'] {
  if (!isLocalPhoto(photo)) return photo;
  const url = files.getUri(photo.fileName);
  return { key: photo.fileName, url, thumbnailUrl: url, width: 1, height: 1, color: 'transparent' };
}

function mergeQueuedPost(
  { id, createdAt, draft, upload }: QueuedPost,
  syncedPost: Schemas['Post'] | undefined,
  author: Schemas['UserSummary'],
  files: FileAdapter,
): OwnPost[] {
  if (upload.status === 'discarded') return [];
  if (upload.status === 'photosFailed' && syncedPost) return [{ ...syncedPost, upload }];
  const photos = draft.photos.map((photo) => getDisplayedPhoto(photo, files));
  const defaults = {
    likeCount: 0,
    commentCount: 0,
    isLiked: false,
    hidden: false,
    isRemoved: false,
    updatedAt: createdAt,
  };
  return [
    {
      ...(syncedPost ?? { ...defaults, id, authorId: author.id, author, createdAt }),
      ...draft,
      placeIds: draft.places.map((place) => place.id),
      photos,
      photoKeys: photos.map(({ key }) => key),
      upload,
    },
  ];
}

// One result for all screens, so that thousands of posts are merged once for each change.
const mergeOwnPosts = memoizeOne(
  (
    syncedPosts: Schemas['Post'][] | undefined,
    { userId = '', posts: queuedPosts }: ReturnType<typeof useUploadQueueStore.getState>,
    me: Schemas['User'] | undefined,
    files: FileAdapter,
  ): OwnPost[] | undefined => {
    if (!syncedPosts && queuedPosts.length === 0) return undefined;
    const author = { id: userId, displayName: me?.displayName ?? '', avatarUrl: me?.avatarUrl ?? null };
    const postsById = new Map(syncedPosts?.map((post) => [post.id, post]));
    const mergedPosts = queuedPosts.flatMap((post) =>
      mergeQueuedPost(post, postsById.get(post.id), author, files),
    );
    for (const { id } of queuedPosts) postsById.delete(id);
    return [...postsById.values(), ...mergedPosts].sort(compareByVisit);
  },
);

/** All of the member's posts, including those in the upload queue. It works offline. */
export function useOwnPosts(): OwnPostsQuery {
  const { files } = useAdapters();
  const { data: me } = useMe();
  const { data: synced, error, isRefetching, refetch } = useQuery(syncedPostsQuery);
  const data = mergeOwnPosts(synced?.posts, useUploadQueueStore(), me, files);
  return { data, error, isPending: !data && !error, isRefetching, refetch };
}

/** The member's posts after a sync, or the cached ones if it fails or times out, since editing works offline. */
export function useEditablePosts(): ResourceQuery<OwnPost[]> {
  const { data, error, refetch } = useOwnPosts();
  const startTimeout = (): Promise<void> =>
    new Promise((resolve) => setTimeout(resolve, EDITOR_SYNC_TIMEOUT_MS));
  return useRefetchedQuery({ data, error, refetch: () => Promise.race([refetch(), startTimeout()]) });
}

/** Takes the post's id. A queued post is discarded at once, offline too. */
export function useDeletePost(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: async (id) => {
      if (findQueuedPost(id)) return discardQueuedPost(id);
      await callApi('delete', '/posts/{id}', { path: { id } });
      applyPostChanges({ deletedIds: [id] });
      invalidatePostQueries();
    },
    onSuccess: (_result, id) => removeDraft(id),
  });
}
