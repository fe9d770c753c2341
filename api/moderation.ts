import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { callApi } from './client';
import { type PagedQuery, usePagedQuery } from './paging';
import { queryClient } from './queryClient';
import type { Schemas } from './types';

export function useCreateReport(): UseMutationResult<Schemas['Report'], Error, Schemas['ReportInput']> {
  return useMutation({
    mutationFn: (body) => callApi('post', '/reports', { body }),
    meta: { hasInlineError: true },
  });
}

export function useBlockedUsers(): PagedQuery<Schemas['UserSummary']> {
  return usePagedQuery({
    queryKey: ['blocks'],
    fetchPage: (cursor, signal) => callApi('get', '/blocks', { query: { cursor }, signal }),
  });
}

export function useSetBlocked(): UseMutationResult<undefined, Error, { userId: string; isBlocked: boolean }> {
  return useMutation({
    mutationFn: ({ userId, isBlocked }) =>
      callApi(isBlocked ? 'put' : 'delete', '/blocks/{userId}', { path: { userId } }),
    // Any cached response may hold the other member's content.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
