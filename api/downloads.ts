import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAdapters } from '@/adapters';
import { useLanguage } from '@/hooks/useLanguage';

import { getAbsoluteUrl, getAuthorizationHeaders } from './client';
import type { paths } from './schema';

interface ServerFile {
  path: keyof paths;
  fileName: string;
  mimeType: string;
}

/** Downloads a file from the server and hands it to the system share sheet. */
export function useShareDownload(): UseMutationResult<void, Error, ServerFile> {
  const { documents } = useAdapters();
  const language = useLanguage();
  return useMutation({
    mutationFn: ({ path, ...file }) =>
      documents.shareDownload({
        ...file,
        url: getAbsoluteUrl(path),
        headers: { ...getAuthorizationHeaders(), 'Accept-Language': language },
      }),
  });
}
