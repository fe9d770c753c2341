import { skipToken, useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import { callApi } from './client';
import { type PagedQuery, usePagedQuery } from './paging';
import { invalidateQueries, queryClient } from './queryClient';
import type { Schemas } from './types';

/** The path segment and root query key of each kind of content. */
const resourceNames = { post: 'posts' } as const;

export type ContentType = keyof typeof resourceNames;

export interface ContentTarget {
  targetType: ContentType;
  targetId: string;
}

/** Refreshes the detail and every list that can hold content of `targetType`. */
export function invalidateContent(targetType: ContentType): Promise<void> {
  return invalidateQueries(resourceNames[targetType], 'feed', 'users');
}

/** What this device knows about a like. It outranks `isLiked` in any cached copy of the content. */
interface LocalLike {
  requested?: boolean;
  confirmed?: boolean;
}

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

export function useComments({ targetType, targetId }: ContentTarget): PagedQuery<Schemas['Comment']> {
  return usePagedQuery({
    queryKey: ['comments', targetType, targetId],
    fetchPage: (cursor, signal) =>
      callApi('get', `/${resourceNames[targetType]}/{id}/comments`, {
        path: { id: targetId },
        query: { cursor },
        signal,
      }),
  });
}

function refreshComments({ targetType, targetId }: ContentTarget): Promise<void> {
  void invalidateContent(targetType);
  return queryClient.invalidateQueries({ queryKey: ['comments', targetType, targetId] });
}

export function useCreateComment(
  target: ContentTarget,
): UseMutationResult<Schemas['Comment'], Error, Schemas['CommentInput']> {
  return useMutation({
    mutationFn: (body) =>
      callApi('post', `/${resourceNames[target.targetType]}/{id}/comments`, {
        path: { id: target.targetId },
        body,
      }),
    meta: { hasInlineError: true },
    onSuccess: () => refreshComments(target),
  });
}

export function useDeleteComment(target: ContentTarget): UseMutationResult<undefined, Error, string> {
  return useMutation({
    mutationFn: (id) => callApi('delete', '/comments/{id}', { path: { id } }),
    onSuccess: () => refreshComments(target),
  });
}
