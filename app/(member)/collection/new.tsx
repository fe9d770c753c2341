import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePost } from '@/api/posts';
import { CollectionEditor } from '@/components/collection/CollectionEditor';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { RowsSkeleton } from '@/components/ui/Skeleton';

function EditorWithPost({ postId }: { postId: string }): ReactElement {
  const { t } = useTranslation();
  const query = usePost(postId);
  return (
    <QueryScreen query={query} title={t('collection.new')} skeleton={<RowsSkeleton />}>
      {(post) => <CollectionEditor initialPosts={[post]} />}
    </QueryScreen>
  );
}

export default function NewCollectionScreen(): ReactElement {
  const { postId } = useLocalSearchParams<{ postId?: string }>();
  return postId ? <EditorWithPost postId={postId} /> : <CollectionEditor initialPosts={[]} />;
}
