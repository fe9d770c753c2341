import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useEditorSnapshot } from '@/api/editing';
import { useSnap } from '@/api/snaps';
import { AuthorOnly } from '@/components/content/AuthorOnly';
import { SnapComposer } from '@/components/snap/SnapComposer';
import { QueryScreen } from '@/components/ui/QueryScreen';

export default function EditSnapScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useEditorSnapshot(useSnap(id))}>
      {(snap) => (
        <AuthorOnly authorId={snap.authorId}>
          <SnapComposer snap={snap} />
        </AuthorOnly>
      )}
    </QueryScreen>
  );
}
