import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { usePost } from '@/api/posts';
import { PostDetail } from '@/components/post/PostDetail';
import { QueryScreen } from '@/components/ui/QueryScreen';

export default function PostScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <QueryScreen query={usePost(id)}>{(post) => <PostDetail post={post} />}</QueryScreen>;
}
