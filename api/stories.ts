import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from './client';
import { invalidateContent } from './interactions';
import { type PagedQuery, usePagedQuery } from './paging';
import { queryClient } from './queryClient';
import type { Schemas } from './types';

type Story = Schemas['Story'];

/** What the member enters in the Story Editor. It holds whole places, so that it can be shown offline. */
export type StoryDraft = Pick<Story, 'id' | 'title' | 'body' | 'places'>;

export function useStory(id: string): UseQueryResult<Story> {
  return useQuery({
    queryKey: ['stories', 'detail', id],
    queryFn: ({ signal }) => callApi('get', '/stories/{id}', { path: { id }, signal }),
  });
}

/** Newest first. Without `authorId`, everyone's. */
export function useStories(authorId?: string): PagedQuery<Story> {
  return usePagedQuery({
    queryKey: ['stories', 'list', authorId],
    fetchPage: (cursor, signal) => callApi('get', '/stories', { query: { authorId, cursor }, signal }),
  });
}

export function useSaveStory({ isNew }: { isNew: boolean }): UseMutationResult<Story, Error, StoryDraft> {
  return useMutation({
    mutationFn({ id, title, body, places }) {
      const fields = { title, body, placeIds: places.map((place) => place.id) };
      return isNew
        ? callApi('post', '/stories', { body: { id, ...fields } })
        : callApi('patch', '/stories/{id}', { path: { id }, body: fields });
    },
    meta: { hasInlineError: true },
    onSuccess: (story) => {
      queryClient.setQueryData(['stories', 'detail', story.id], story);
      void invalidateContent('story');
    },
  });
}
