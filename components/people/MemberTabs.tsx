import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PagedQuery } from '@/api/paging';
import { useUserPlaces, useUserPosts } from '@/api/people';
import { useSnaps } from '@/api/snaps';
import { useStories } from '@/api/stories';
import { ContentCardSkeleton } from '@/components/content/ContentCardSkeleton';
import { PlacesMap } from '@/components/place/PlacesMap';
import { PostCard } from '@/components/post/PostCard';
import { RouteList } from '@/components/route/RouteList';
import { SnapCard } from '@/components/snap/SnapCard';
import { StoryCard } from '@/components/story/StoryCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { PagedList } from '@/components/ui/PagedList';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/constants/theme';

const MAP_HEIGHT_FRACTION = 0.52;

/** Each tab renders `header` at the top of its own list, so that the two scroll together. */
export interface MemberTabProps {
  userId: string;
  header: ReactElement;
}

const emptyArtworks = { posts: 'diary', snaps: 'camera', stories: 'story' } as const;

interface ContentListProps<Item> {
  kind: keyof typeof emptyArtworks;
  query: PagedQuery<Item>;
  header: ReactElement;
  renderItem: (item: Item) => ReactElement;
}

function ContentList<Item extends { id: string }>({
  kind,
  header,
  ...listProps
}: ContentListProps<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      {...listProps}
      ListHeaderComponent={header}
      getKey={(item) => item.id}
      skeleton={<ContentCardSkeleton />}
      emptyState={<EmptyState isCompact artwork={emptyArtworks[kind]} title={t(`people.empty.${kind}`)} />}
    />
  );
}

export function MemberPostsTab({ userId, header }: MemberTabProps): ReactElement {
  const query = useUserPosts(userId);
  return (
    <ContentList kind="posts" query={query} header={header} renderItem={(post) => <PostCard post={post} />} />
  );
}

export function MemberSnapsTab({ userId, header }: MemberTabProps): ReactElement {
  const query = useSnaps(userId);
  return (
    <ContentList kind="snaps" query={query} header={header} renderItem={(snap) => <SnapCard snap={snap} />} />
  );
}

export function MemberStoriesTab({ userId, header }: MemberTabProps): ReactElement {
  const query = useStories(userId);
  return (
    <ContentList
      kind="stories"
      query={query}
      header={header}
      renderItem={(story) => <StoryCard story={story} />}
    />
  );
}

export function MemberRoutesTab({ userId, header }: MemberTabProps): ReactElement {
  return <RouteList ownerId={userId} header={header} />;
}

export function MemberMapTab({ userId, header }: MemberTabProps): ReactElement {
  const { t } = useTranslation();
  const height = useWindowDimensions().height * MAP_HEIGHT_FRACTION;
  const { data: places, error, refetch } = useUserPlaces(userId);

  function renderMap(): ReactElement {
    if (!places)
      return error ? (
        <ErrorState isCompact error={error} onRetry={refetch} />
      ) : (
        <CardsSkeleton height={height} />
      );
    if (places.length === 0) return <EmptyState isCompact artwork="map" title={t('people.empty.map')} />;
    return (
      <PlacesMap
        places={places}
        onPlacePress={({ id }) => router.push(`/place/${id}`)}
        style={[styles.map, { height }]}
      />
    );
  }

  return (
    <ScrollView>
      {header}
      <View style={styles.content}>{renderMap()}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xxl * 2 },
  map: { marginHorizontal: spacing.gutter, borderRadius: radii.card },
});
