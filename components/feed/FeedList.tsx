import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { type FeedName, useFeed, useFollowingSnaps } from '@/api/feed';
import { useOwnProfile } from '@/api/people';
import type { Schemas } from '@/api/types';
import { ContentCardSkeleton } from '@/components/content/ContentCardSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';

import { FeedItemCard } from './FeedItemCard';
import { FollowSuggestions } from './FollowSuggestions';
import { SnapStrip } from './SnapStrip';

/** Suggestions stay above the feed until the member follows this many people. */
const SUFFICIENT_FOLLOWING_COUNT = 3;

function FollowingHeader(): ReactElement {
  const { data: profile } = useOwnProfile();
  return (
    <>
      <SnapStrip />
      {profile && profile.followingCount < SUFFICIENT_FOLLOWING_COUNT && <FollowSuggestions />}
    </>
  );
}

interface FeedListProps {
  name: FeedName;
  onOpenDiscover: () => void;
}

export function FeedList({ name, onOpenDiscover }: FeedListProps): ReactElement {
  const { t } = useTranslation();
  const query = useFeed(name);
  const { refetch: refetchSnaps } = useFollowingSnaps();
  const listRef = useRef<FlashListRef<Schemas['FeedItem']>>(null);
  useScrollToTop(listRef);
  const isFollowing = name === 'following';
  return (
    <PagedList
      ref={listRef}
      query={query}
      onRefresh={refetchSnaps}
      getKey={(item) => item.type + item.id}
      getItemType={(item) => item.type}
      renderItem={(item) => <FeedItemCard item={item} />}
      ListHeaderComponent={isFollowing ? <FollowingHeader /> : null}
      skeleton={<ContentCardSkeleton />}
      emptyState={
        <EmptyState
          isCompact={isFollowing}
          artwork={isFollowing ? 'people' : 'bento'}
          title={t(`feed.empty.${name}.title`)}
          message={t(`feed.empty.${name}.message`)}
          action={{
            label: t(`feed.empty.${name}.action`),
            onPress: isFollowing ? onOpenDiscover : () => router.push('/post/new'),
          }}
        />
      }
    />
  );
}
