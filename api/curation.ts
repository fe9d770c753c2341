import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { i18n } from '@/locales';
import { showToast } from '@/utils/toast';

import { useMe } from './account';
import { callApi } from './client';
import { type PagedQuery, usePagedQuery } from './paging';
import { invalidateQueries, queryClient } from './queryClient';
import type { Schemas } from './types';

export type ReportQueueStatus = 'open' | 'hidden';

/** A decision can change any cached content or place. Resolves when the console's own lists are current. */
function refreshAfterDecision(): Promise<void> {
  void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'curation' });
  return invalidateQueries('curation');
}

export function useIsCurator(): boolean {
  return useMe().data?.role === 'curator';
}

export function useCuratorSummary(): UseQueryResult<Schemas['CuratorSummary']> {
  return useQuery({
    queryKey: ['curation', 'summary'],
    queryFn: ({ signal }) => callApi('get', '/curator/summary', { signal }),
    staleTime: 0,
  });
}

export function useReportedItems(status: ReportQueueStatus): PagedQuery<Schemas['ReportedItem']> {
  return usePagedQuery({
    queryKey: ['curation', 'reports', status],
    fetchPage: (cursor, signal) => callApi('get', '/curator/reports', { query: { status, cursor }, signal }),
    staleTime: 0,
  });
}

export function useDecideReports(): UseMutationResult<undefined, Error, Schemas['ReportDecision']> {
  return useMutation({
    mutationFn: (body) => callApi('post', '/curator/report-decisions', { body }),
    onSuccess: () => showToast(i18n.t('curator.reports.decided')),
    onSettled: refreshAfterDecision,
  });
}

export function useSuspensions(): PagedQuery<Schemas['Suspension']> {
  return usePagedQuery({
    queryKey: ['curation', 'suspensions'],
    fetchPage: (cursor, signal) => callApi('get', '/curator/suspensions', { query: { cursor }, signal }),
  });
}

export function useLiftSuspension(): UseMutationResult<undefined, Error, string> {
  return useMutation({
    mutationFn: (id) => callApi('delete', '/curator/suspensions/{id}', { path: { id } }),
    onSettled: refreshAfterDecision,
  });
}

export function usePlaceSuggestions(): PagedQuery<Schemas['PlaceSuggestion']> {
  return usePagedQuery({
    queryKey: ['curation', 'suggestions'],
    fetchPage: (cursor, signal) =>
      callApi('get', '/curator/place-suggestions', { query: { cursor }, signal }),
    staleTime: 0,
  });
}

export function useDecideSuggestion(id: string): UseMutationResult<undefined, Error, boolean> {
  return useMutation({
    mutationFn: (isAccepted) =>
      callApi('post', '/curator/place-suggestions/{id}/decision', { path: { id }, body: { isAccepted } }),
    onSuccess: () => showToast(i18n.t('curator.reports.decided')),
    onSettled: refreshAfterDecision,
  });
}

/** A curator's correction applies at once. A member's becomes a suggestion. */
export function useSubmitCorrection(
  id: string,
): UseMutationResult<void, Error, Schemas['PlaceSuggestionInput']> {
  const isCurator = useIsCurator();
  return useMutation({
    async mutationFn(body) {
      if (!isCurator) return callApi('put', '/places/{id}/suggestion', { path: { id }, body });
      const place = await callApi('patch', '/curator/places/{id}', { path: { id }, body: body.correction });
      queryClient.setQueryData(['places', 'detail', id], place);
      void refreshAfterDecision();
    },
    meta: { hasInlineError: true },
  });
}

export function useCuratorActions(): PagedQuery<Schemas['CuratorAction']> {
  return usePagedQuery({
    queryKey: ['curation', 'actions'],
    fetchPage: (cursor, signal) => callApi('get', '/curator/actions', { query: { cursor }, signal }),
  });
}
