import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useEditorSnapshot } from '@/api/editing';
import { useFestival } from '@/api/festivals';
import { FestivalEditor } from '@/components/curator/FestivalEditor';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { RowsSkeleton } from '@/components/ui/Skeleton';

export default function EditFestivalScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useEditorSnapshot(useFestival(id))} skeleton={<RowsSkeleton />}>
      {(festival) => <FestivalEditor festival={festival} />}
    </QueryScreen>
  );
}
