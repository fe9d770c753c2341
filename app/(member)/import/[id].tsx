import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useBookmarkImport } from '@/api/bookmarkImports';
import { ImportProgress } from '@/components/import/ImportProgress';
import { ImportResult } from '@/components/import/ImportResult';
import { Header } from '@/components/ui/Header';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { RowsSkeleton } from '@/components/ui/Skeleton';

export default function ImportScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useBookmarkImport(id)} skeleton={<RowsSkeleton />}>
      {(bookmarkImport) => (
        <Screen>
          <Header title={bookmarkImport.fileName} />
          {bookmarkImport.status === 'running' ? (
            <ImportProgress {...bookmarkImport} />
          ) : (
            <ImportResult bookmarkImport={bookmarkImport} />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
