import { skipToken, useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import { updateCachedItems } from './cachedPages';
import { callApi } from './client';
import { adjustDiscoverCommentCount, invalidateChronologicalFeeds } from './feed';
import { type PagedQuery, usePagedQuery } from './paging';
import { invalidateQueries, queryClient } from './queryClient';
import type { Schemas } from './types';

/** The path segment and root query key of each kind of content. */
const resourceNames = { post: 'posts', snap: 'snaps', story: 'stories' } as const;

export type ContentType = keyof typeof resourceNames;

/** The fields that posts, snaps and stories share. */
export type Content = Pick<
  Schemas['Post'],
  'id' | 'author' | 'createdAt' | 'hidden' | 'isRemoved' | 'isLiked' | 'likeCount' | 'commentCount'
>;

export interface ContentTarget {
  targetType: ContentType;
  targetId: string;
}

/** Refreshes the detail and every list that can hold content of `targetType`. */
export function invalidateContent(targetType: ContentType): Promise<void> {
  return invalidateQueries(resourceNames[targetType], 'feed', 'users', 'crews');
}

/** What this device knows about a like. It outranks `isLiked` in any cached copy of the content. */
interface LocalLike {
  requested?: boolean;
  confirmed?: boolean;
}

// A cached list can outlive every mounted like button, so the correction is kept until sign-out.
queryClient.setQueryDefaults(['likes'], { gcTime: Infinity });

/**
 * The like state of one cached copy, corrected by the member's own presses. The correction is stored
 * once per target, so every list and detail shows it while only the callers of this hook re-render.
 */
export function useLike(
  { targetType, targetId }: ContentTarget,
  cached: Schemas['LikeState'],
): Schemas['LikeState'] & { toggleLike: () => void } {
  const key = ['likes', targetType, targetId];
  const { data: local } = useQuery<LocalLike>({ queryKey: key, queryFn: skipToken });

  function updateLocalLike(change: LocalLike): void {
    queryClient.setQueryData<LocalLike>(key, (previous) => ({ ...previous, ...change }));
  }

  const { mutate } = useMutation({
    mutationKey: key,
    // Quick presses reach the server in order.
    scope: { id: key.join() },
    mutationFn: (isLiked: boolean) =>
      callApi(isLiked ? 'put' : 'delete', `/${resourceNames[targetType]}/{id}/like`, {
        path: { id: targetId },
      }),
    onMutate: (requested) => updateLocalLike({ requested }),
    onSuccess: ({ isLiked }) => updateLocalLike({ confirmed: isLiked }),
    onSettled: () => {
      const isLastRequest = queryClient.isMutating({ mutationKey: key }) === 1;
      if (isLastRequest) updateLocalLike({ requested: undefined });
    },
  });

  const isLiked = local?.requested ?? local?.confirmed ?? cached.isLiked;
  return {
    isLiked,
    likeCount: cached.likeCount + Number(isLiked) - Number(cached.isLiked),
    toggleLike: () => mutate(!isLiked),
  };
}

type Comment = Schemas['Comment'];

function getCommentsKey({ targetType, targetId }: ContentTarget): string[] {
  return ['comments', targetType, targetId];
}

/** Reloads the detail of the target, its comments, and the lists of its kind. */
export async function refreshContent(target: ContentTarget): Promise<void> {
  await Promise.all([
    invalidateQueries(resourceNames[target.targetType]),
    queryClient.invalidateQueries({ queryKey: getCommentsKey(target) }),
  ]);
}

/** Oldest first. */
export function useComments(target: ContentTarget): PagedQuery<Comment> {
  return usePagedQuery({
    queryKey: getCommentsKey(target),
    fetchPage: (cursor, signal) =>
      callApi('get', `/${resourceNames[target.targetType]}/{id}/comments`, {
        path: { id: target.targetId },
        query: { cursor },
        signal,
      }),
  });
}

/** Rewrites each cached page, and refreshes the comment counts. */
function updateCachedComments(
  target: ContentTarget,
  countDelta: number,
  update: (comments: Comment[], isLastPage: boolean) => Comment[],
): void {
  const queryKey = getCommentsKey(target);
  const isCached = updateCachedItems(queryKey, update);
  // A response that is in flight predates the change.
  if (!isCached || queryClient.isFetching({ queryKey })) void queryClient.invalidateQueries({ queryKey });
  adjustDiscoverCommentCount(target.targetId, countDelta);
  void invalidateChronologicalFeeds();
  void invalidateQueries(resourceNames[target.targetType], 'users', 'crews');
}

/** The new comment is appended at once, even before the pages that precede it are loaded. */
export function useCreateComment(target: ContentTarget): UseMutationResult<Comment, Error, string> {
  return useMutation({
    mutationFn: (body) =>
      callApi('post', `/${resourceNames[target.targetType]}/{id}/comments`, {
        path: { id: target.targetId },
        body: { body },
      }),
    meta: { hasInlineError: true },
    onSuccess: (comment) =>
      updateCachedComments(target, 1, (comments, isLastPage) =>
        isLastPage ? [...comments, comment] : comments,
      ),
  });
}

export function useDeleteComment(target: ContentTarget): UseMutationResult<undefined, Error, Comment> {
  return useMutation({
    mutationFn: ({ id }) => callApi('delete', '/comments/{id}', { path: { id } }),
    // The count already excludes a hidden comment.
    onSuccess: (_result, { id, hidden }) =>
      updateCachedComments(target, hidden ? 0 : -1, (comments) =>
        comments.filter((comment) => comment.id !== id),
      ),
  });
}

/** Own posts are deleted by `useDeletePost`, which also knows the upload queue. */
export function useDeletePublication(): UseMutationResult<
  undefined,
  Error,
  { type: 'snap' | 'story'; id: string }
> {
  return useMutation({
    mutationFn: ({ type, id }) => callApi('delete', `/${resourceNames[type]}/{id}`, { path: { id } }),
    onSuccess: (_result, { type }) => void invalidateContent(type),
  });
}
