import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAdapters } from '@/adapters';

import { callApi } from './client';
import { useChangedFields } from './editing';
import { invalidateContent } from './interactions';
import { uploadPhoto } from './media';
import { type PagedQuery, usePagedQuery } from './paging';
import { queryClient } from './queryClient';
import type { Schemas } from './types';

type Snap = Schemas['Snap'];

/** `listedSnap` is shown until the response arrives. */
export function useSnap(id: string, listedSnap?: Snap): UseQueryResult<Snap> {
  return useQuery({
    queryKey: ['snaps', 'detail', id],
    queryFn: ({ signal }) => callApi('get', '/snaps/{id}', { path: { id }, signal }),
    placeholderData: listedSnap,
  });
}

/** Newest first. Without `authorId`, everyone's. */
export function useSnaps(authorId?: string): PagedQuery<Snap> {
  return usePagedQuery({
    queryKey: ['snaps', 'list', authorId],
    fetchPage: (cursor, signal) => callApi('get', '/snaps', { query: { authorId, cursor }, signal }),
  });
}

interface SnapSubmission extends Required<
  Pick<Schemas['SnapInput'], 'id' | 'caption' | 'placeId' | 'tagIds'>
> {
  /** A local file to upload, unless it is the URL of the existing snap's photo. */
  photoUrl: string;
}

/** Publishes a new snap, or saves the changes to `existingSnap`. */
export function useSaveSnap(existingSnap?: Snap): UseMutationResult<Snap, Error, SnapSubmission> {
  const { files } = useAdapters();
  const getChangedFields = useChangedFields<Schemas['SnapUpdate']>();
  return useMutation({
    async mutationFn({ id, photoUrl, ...fields }) {
      const photoKey =
        photoUrl === existingSnap?.photo.url ? existingSnap.photoKey : await uploadPhoto(files, photoUrl);
      if (!existingSnap) return callApi('post', '/snaps', { body: { id, photoKey, ...fields } });
      const initialFields = { ...existingSnap, placeId: existingSnap.place?.id ?? null };
      const body = getChangedFields(initialFields, { photoKey, ...fields });
      return callApi('patch', '/snaps/{id}', { path: { id }, body });
    },
    meta: { hasInlineError: true },
    onSuccess: (snap) => {
      queryClient.setQueryData(['snaps', 'detail', snap.id], snap);
      void invalidateContent('snap');
    },
  });
}
