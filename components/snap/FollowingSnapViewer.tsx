import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { useFollowingSnaps } from '@/api/feed';
import { useSnap } from '@/api/snaps';
import { QueryScreen } from '@/components/ui/QueryScreen';

import { SnapViewer } from './SnapViewer';

/** The viewer for the feed's strip, which moves through the strip's snaps. */
export function FollowingSnapViewer({ id }: { id: string }): ReactElement {
  const { data: snaps = [], hasNextPage, fetchNextPage } = useFollowingSnaps();
  const index = snaps.findIndex((snap) => snap.id === id);
  const previousSnap = snaps[index - 1];
  const nextSnap = index === -1 ? undefined : snaps[index + 1];
  const isLastLoaded = index === snaps.length - 1;

  useEffect(() => {
    if (isLastLoaded && hasNextPage) void fetchNextPage();
  }, [isLastLoaded, hasNextPage, fetchNextPage]);

  return (
    <QueryScreen query={useSnap(id, snaps[index])}>
      {(snap) => (
        <SnapViewer
          snap={snap}
          onPrevious={previousSnap && (() => router.setParams({ id: previousSnap.id }))}
          onNext={nextSnap && (() => router.setParams({ id: nextSnap.id }))}
        />
      )}
    </QueryScreen>
  );
}
