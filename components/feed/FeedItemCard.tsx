import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { useTasteMatchLabel } from '@/components/people/useTasteMatchLabel';
import { PostCard } from '@/components/post/PostCard';
import { SnapCard } from '@/components/snap/SnapCard';
import { StoryCard } from '@/components/story/StoryCard';

export function FeedItemCard({ item }: { item: Schemas['FeedItem'] }): ReactElement {
  const getTasteMatchLabel = useTasteMatchLabel();
  switch (item.type) {
    case 'post':
      return <PostCard post={item.post} note={getTasteMatchLabel(item.post.author.id, item.tasteMatch)} />;
    case 'snap':
      return <SnapCard snap={item.snap} note={getTasteMatchLabel(item.snap.author.id, item.tasteMatch)} />;
    case 'story':
      return (
        <StoryCard story={item.story} note={getTasteMatchLabel(item.story.author.id, item.tasteMatch)} />
      );
  }
}
