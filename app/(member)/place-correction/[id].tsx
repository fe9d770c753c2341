import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { usePlace } from '@/api/places';
import { CorrectionEditor } from '@/components/place-correction/CorrectionEditor';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { RowsSkeleton } from '@/components/ui/Skeleton';

export default function PlaceCorrectionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={usePlace(id)} skeleton={<RowsSkeleton />}>
      {(place) => <CorrectionEditor place={place} />}
    </QueryScreen>
  );
}
