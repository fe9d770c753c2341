import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LEGAL_DOCUMENT_IDS, useLegalDocument } from '@/api/legal';
import { LegalArticle } from '@/components/legal/LegalArticle';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { CardsSkeleton } from '@/components/ui/Skeleton';

export default function LegalScreen(): ReactElement {
  const params = useLocalSearchParams<{ document: string }>();
  const query = useLegalDocument(LEGAL_DOCUMENT_IDS.find((id) => id === params.document) ?? 'terms');
  return (
    <QueryScreen query={query} skeleton={<CardsSkeleton height={120} />}>
      {(document) => <LegalArticle document={document} />}
    </QueryScreen>
  );
}
