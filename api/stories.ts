import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from './client';
import { useChangedFields } from './editing';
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

function createStoryFields({ title, body, places }: StoryDraft): Required<Schemas['StoryUpdate']> {
  return { title, body, placeIds: places.map((place) => place.id) };
}

/** Publishes a new story, or saves the changes to `existingStory`. */
export function useSaveStory(existingStory: Story | undefined): UseMutationResult<Story, Error, StoryDraft> {
  const getChangedFields = useChangedFields<Schemas['StoryUpdate']>();
  return useMutation({
    mutationFn(draft) {
      const fields = createStoryFields(draft);
      if (!existingStory) return callApi('post', '/stories', { body: { id: draft.id, ...fields } });
      const body = getChangedFields(createStoryFields(existingStory), fields);
      return callApi('patch', '/stories/{id}', { path: { id: draft.id }, body });
    },
    meta: { hasInlineError: true },
    onSuccess: (story) => {
      queryClient.setQueryData(['stories', 'detail', story.id], story);
      void invalidateContent('story');
    },
  });
}
