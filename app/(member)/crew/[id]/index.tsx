import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useCrew } from '@/api/crews';
import { CrewHome } from '@/components/crew/CrewHome';
import { CrewPreview } from '@/components/crew/CrewPreview';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { usePosition } from '@/hooks/usePosition';

export default function CrewScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useCrew(usePosition(), id)}>
      {(crew) => (crew.viewerState === 'active' ? <CrewHome crew={crew} /> : <CrewPreview crew={crew} />)}
    </QueryScreen>
  );
}
