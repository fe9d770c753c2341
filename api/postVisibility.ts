import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Visibility } from '@/constants/visibility';

import { callApi } from './client';
import { applyPostChanges } from './postSync';
import { invalidatePostQueries } from './uploadQueue';

/** Takes the ids of the member's uploaded posts. */
export function useSetPostsVisibility(visibility: Visibility): UseMutationResult<void, Error, string[]> {
  return useMutation({
    mutationFn: async (ids) => {
      for (const id of ids) {
        const post = await callApi('patch', '/posts/{id}', { path: { id }, body: { visibility } });
        applyPostChanges({ items: [post] });
      }
    },
    onSettled: invalidatePostQueries,
  });
}
