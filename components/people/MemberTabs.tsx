import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useUserPlaces, useUserPosts } from '@/api/people';
import { useSnaps } from '@/api/snaps';
import { useStories } from '@/api/stories';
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

export function MemberPostsTab({ userId, header }: MemberTabProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useUserPosts(userId)}
      ListHeaderComponent={header}
      getKey={(post) => post.id}
      renderItem={(post) => <PostCard post={post} />}
      skeleton={<CardsSkeleton height={260} />}
      emptyState={<EmptyState isCompact artwork="diary" title={t('people.empty.posts')} />}
    />
  );
}

export function MemberRoutesTab({ userId, header }: MemberTabProps): ReactElement {
  return <RouteList ownerId={userId} header={header} />;
}

export function MemberSnapsTab({ userId, header }: MemberTabProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useSnaps(userId)}
      ListHeaderComponent={header}
      getKey={(snap) => snap.id}
      renderItem={(snap) => <SnapCard snap={snap} />}
      skeleton={<CardsSkeleton height={260} />}
      emptyState={<EmptyState isCompact artwork="camera" title={t('people.empty.snaps')} />}
    />
  );
}

export function MemberStoriesTab({ userId, header }: MemberTabProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useStories(userId)}
      ListHeaderComponent={header}
      getKey={(story) => story.id}
      renderItem={(story) => <StoryCard story={story} />}
      skeleton={<CardsSkeleton height={260} />}
      emptyState={<EmptyState isCompact artwork="story" title={t('people.empty.stories')} />}
    />
  );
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
