import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useSnap } from '@/api/snaps';
import { SnapViewer } from '@/components/snap/SnapViewer';
import { QueryScreen } from '@/components/ui/QueryScreen';

export default function SnapScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <QueryScreen query={useSnap(id)}>{(snap) => <SnapViewer snap={snap} />}</QueryScreen>;
}
