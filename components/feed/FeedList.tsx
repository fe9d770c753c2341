import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type FeedName, useFeed, useFollowingSnaps } from '@/api/feed';
import { useOwnProfile } from '@/api/people';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { CardsSkeleton } from '@/components/ui/Skeleton';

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

export function FeedList({ name }: { name: FeedName }): ReactElement {
  const { t } = useTranslation();
  const query = useFeed(name);
  const { refetch: refetchSnaps } = useFollowingSnaps();
  const isFollowing = name === 'following';
  return (
    <PagedList
      query={query}
      onRefresh={refetchSnaps}
      getKey={(item) => item.type + item.id}
      getItemType={(item) => item.type}
      renderItem={(item) => <FeedItemCard item={item} />}
      ListHeaderComponent={isFollowing ? <FollowingHeader /> : null}
      skeleton={<CardsSkeleton height={300} />}
      emptyState={
        <EmptyState
          isCompact={isFollowing}
          artwork={isFollowing ? 'people' : 'bento'}
          title={t(`feed.empty.${name}.title`)}
          message={t(`feed.empty.${name}.message`)}
          action={
            isFollowing
              ? { label: t('people.search.title'), onPress: () => router.push('/people') }
              : { label: t('feed.empty.discover.action'), onPress: () => router.push('/post/new') }
          }
        />
      }
    />
  );
}
