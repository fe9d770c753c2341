import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from './client';
import { useChangedFields } from './editing';
import { type PagedQuery, usePagedQuery } from './paging';
import { invalidateQueries, queryClient } from './queryClient';
import type { Schemas } from './types';

type Gallery = Schemas['Gallery'];
type GallerySummary = Schemas['GallerySummary'];

const EDITABLE_LIST_KEY = ['galleries', 'editableList'];

export function useGalleries(): UseQueryResult<GallerySummary[]> {
  return useQuery({
    queryKey: ['galleries', 'list'],
    queryFn: async ({ signal }) => (await callApi('get', '/galleries', { signal })).items,
  });
}

export function useGallery(id: string): UseQueryResult<Gallery> {
  return useQuery({
    queryKey: ['galleries', 'detail', id],
    queryFn: ({ signal }) => callApi('get', '/galleries/{id}', { path: { id }, signal }),
  });
}

export function useEditableGalleries(): UseQueryResult<GallerySummary[]> {
  return useQuery({
    queryKey: EDITABLE_LIST_KEY,
    queryFn: async ({ signal }) => (await callApi('get', '/curator/galleries', { signal })).items,
  });
}

export function useEditableGallery(id: string): UseQueryResult<Gallery> {
  return useQuery({
    queryKey: ['editableGalleries', id],
    queryFn: ({ signal }) => callApi('get', '/curator/galleries/{id}', { path: { id }, signal }),
  });
}

/** Public posts, newest first: those at `placeId`, or everyone's. */
export function useGalleryCandidates(placeId: string | undefined): PagedQuery<Schemas['Post']> {
  return usePagedQuery({
    queryKey: ['galleryCandidates', placeId],
    fetchPage: (cursor, signal) =>
      placeId
        ? callApi('get', '/places/{id}/posts', { path: { id: placeId }, query: { cursor }, signal })
        : callApi('get', '/curator/gallery-candidates', { query: { cursor }, signal }),
  });
}

/** Creates a gallery, or saves the changes to `gallery`. */
export function useSaveGallery(
  gallery: Gallery | undefined,
): UseMutationResult<Gallery, Error, Schemas['GalleryInput']> {
  const getChangedFields = useChangedFields<Schemas['GalleryUpdate']>();
  return useMutation({
    mutationFn(fields) {
      if (!gallery) return callApi('post', '/curator/galleries', { body: fields });
      const postIds = gallery.posts.map(({ id }) => id);
      const isPublished = gallery.publishedAt !== null;
      const body = getChangedFields({ ...gallery, postIds, isPublished }, fields);
      return callApi('patch', '/curator/galleries/{id}', { path: { id: gallery.id }, body });
    },
    meta: { hasInlineError: true },
    onSuccess: () => void invalidateQueries('galleries', 'curation'),
  });
}

export function useDeleteGallery(): UseMutationResult<undefined, Error, string> {
  return useMutation({
    mutationFn: (id) => callApi('delete', '/curator/galleries/{id}', { path: { id } }),
    onSuccess: () => void invalidateQueries('galleries', 'curation'),
  });
}

/** Shows the new order at once. The scope sends successive moves in sequence. */
export function useReorderGalleries(): UseMutationResult<undefined, Error, GallerySummary[]> {
  const mutationKey = ['galleryOrder'];
  return useMutation({
    mutationKey,
    scope: { id: 'galleryOrder' },
    mutationFn: (galleries) =>
      callApi('put', '/curator/gallery-order', { body: { galleryIds: galleries.map(({ id }) => id) } }),
    onMutate: async (galleries) => {
      await queryClient.cancelQueries({ queryKey: EDITABLE_LIST_KEY });
      queryClient.setQueryData(EDITABLE_LIST_KEY, galleries);
    },
    onSettled: () => {
      if (queryClient.isMutating({ mutationKey }) === 1) void invalidateQueries('galleries', 'curation');
    },
  });
}
