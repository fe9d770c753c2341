import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useFestival } from '@/api/festivals';
import { FestivalDetail } from '@/components/festival/FestivalDetail';
import { QueryScreen } from '@/components/ui/QueryScreen';

export default function FestivalScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useFestival(id)}>{(festival) => <FestivalDetail festival={festival} />}</QueryScreen>
  );
}
