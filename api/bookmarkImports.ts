import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAdapters } from '@/adapters';
import type { LocalFile } from '@/adapters/files';

import { callApi, uploadFormData } from './client';
import { type PagedQuery, usePagedQuery } from './paging';
import { invalidateQueries } from './queryClient';
import type { Schemas } from './types';

const PROGRESS_INTERVAL_MS = 700;
/** The server reads the whole file before it answers, and gives up after 60 s. */
const READ_TIMEOUT_MS = 70_000;

export function useBookmarkImports(): PagedQuery<Schemas['BookmarkImportSummary']> {
  return usePagedQuery({
    queryKey: ['bookmarkImports'],
    fetchPage: (cursor, signal) => callApi('get', '/bookmark-imports', { query: { cursor }, signal }),
  });
}

/** Polls while the import runs, and reports its end only once the phone has the new bookmarks. */
export function useBookmarkImport(id: string): UseQueryResult<Schemas['BookmarkImport']> {
  return useQuery({
    queryKey: ['bookmarkImport', id],
    async queryFn({ signal }) {
      const bookmarkImport = await callApi('get', '/bookmark-imports/{id}', { path: { id }, signal });
      if (bookmarkImport.status !== 'running') await invalidateQueries('bookmarks', 'bookmarkImports');
      return bookmarkImport;
    },
    refetchInterval: ({ state }) => state.data?.status === 'running' && PROGRESS_INTERVAL_MS,
  });
}

export function useStartImport(): UseMutationResult<Schemas['BookmarkImport'], Error, LocalFile> {
  const { files } = useAdapters();
  return useMutation({
    mutationFn: async (file) =>
      uploadFormData('/bookmark-imports', await files.createFormData(file), READ_TIMEOUT_MS),
    meta: { hasInlineError: true },
    onSuccess: () => void invalidateQueries('bookmarkImports'),
  });
}

export function useResolveRow(
  id: string,
): UseMutationResult<undefined, Error, { rowNumber: number; resolution: Schemas['RowResolution'] }> {
  return useMutation({
    mutationFn: ({ rowNumber, resolution }) =>
      callApi('put', '/bookmark-imports/{id}/rows/{rowNumber}', {
        path: { id, rowNumber },
        body: resolution,
      }),
    onSuccess: () => invalidateQueries('bookmarkImport'),
  });
}
