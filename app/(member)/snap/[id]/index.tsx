import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useSnap } from '@/api/snaps';
import { FollowingSnapViewer } from '@/components/snap/FollowingSnapViewer';
import { SnapViewer } from '@/components/snap/SnapViewer';
import { QueryScreen } from '@/components/ui/QueryScreen';

function SingleSnapViewer({ id }: { id: string }): ReactElement {
  return <QueryScreen query={useSnap(id)}>{(snap) => <SnapViewer snap={snap} />}</QueryScreen>;
}

export default function SnapScreen(): ReactElement {
  const { id, list } = useLocalSearchParams<{ id: string; list?: string }>();
  return list === 'following' ? <FollowingSnapViewer id={id} /> : <SingleSnapViewer id={id} />;
}
