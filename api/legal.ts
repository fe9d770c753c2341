import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useLanguage } from '@/hooks/useLanguage';

import { callApi } from './client';
import type { Schemas } from './types';

export const LEGAL_DOCUMENT_IDS = ['terms', 'privacy', 'credits'] as const;

export function useLegalDocument(id: Schemas['LegalDocumentId']): UseQueryResult<Schemas['LegalDocument']> {
  const language = useLanguage();
  return useQuery({
    queryKey: ['legalDocuments', id, language],
    queryFn: ({ signal }) => callApi('get', '/legal-documents/{id}', { path: { id }, signal }),
  });
}

export function useSupportContact(): UseQueryResult<Schemas['SupportContact']> {
  return useQuery({
    queryKey: ['supportContact'],
    queryFn: ({ signal }) => callApi('get', '/support-contact', { signal }),
    meta: { isPersisted: true },
  });
}
