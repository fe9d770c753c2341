import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isLocalPlace } from '@/api/postDraft';
import { usePlacePosts } from '@/api/posts';
import type { Schemas } from '@/api/types';
import { BookmarkNote } from '@/components/bookmark/BookmarkNote';
import { ShareToCrewRow } from '@/components/crew-spot/ShareToCrewRow';
import { HostMeetupRow } from '@/components/meetup/HostMeetupRow';
import { OfflineBanner } from '@/components/offline/OfflineBanner';
import { FriendRatings } from '@/components/people/FriendRatings';
import { CorrectionRow } from '@/components/place-correction/CorrectionRow';
import { PlaceActions } from '@/components/place/PlaceActions';
import { PlaceAttribution } from '@/components/place/PlaceAttribution';
import { PlaceHeading } from '@/components/place/PlaceHeading';
import { useOwnPlace } from '@/components/place/useOwnPlace';
import { VisitList } from '@/components/place/VisitList';
import { Banner } from '@/components/ui/Banner';
import { Divider } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';

import { LocationSection } from './LocationSection';
import { PlaceFacts } from './PlaceFacts';
import { PlaceNotices } from './PlaceNotices';
import { PlacePostCard } from './PlacePostCard';

interface PlaceProps {
  place: Schemas['Place'];
}

function PlaceOverview({ place }: PlaceProps): ReactElement {
  const { t } = useTranslation();
  const visits = useOwnPlace(place.id)?.visits ?? [];
  const isDiscoverable = !place.isClosed && (place.source !== 'user' || place.postCount > 0);
  return (
    <View style={styles.overview}>
      <OfflineBanner />
      <PlaceHeading place={place} isLarge />
      {place.isClosed && <Banner tone="warning" message={t('placeDetail.notice.closed')} />}
      <BookmarkNote place={place} />
      <LocationSection place={place} />
      <PlaceFacts place={place} />
      <PlaceNotices place={place} />
      {visits.length > 0 && (
        <Section title={t('place.visits')}>
          <VisitList visits={visits} />
        </Section>
      )}
      <FriendRatings place={place} isExpanded />
      <View>
        {isDiscoverable && (
          <>
            <HostMeetupRow place={place} />
            <ShareToCrewRow place={place} />
          </>
        )}
        <CorrectionRow place={place} />
      </View>
      <PlaceAttribution places={[place]} />
    </View>
  );
}

function OverviewWithPosts({ place }: PlaceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      query={usePlacePosts(place.id)}
      getKey={(post) => post.id}
      renderItem={(post) => <PlacePostCard post={post} />}
      skeleton={<RowsSkeleton rowCount={2} />}
      ListHeaderComponent={
        <View style={styles.listHeader}>
          <PlaceOverview place={place} />
          <Divider />
          <Section title={t('placeDetail.posts.title')} />
        </View>
      }
      emptyState={
        <EmptyState
          isCompact
          artwork="camera"
          title={t('placeDetail.posts.emptyTitle')}
          message={t('placeDetail.posts.emptyMessage')}
        />
      }
    />
  );
}

export function PlaceDetail({ place }: PlaceProps): ReactElement {
  return (
    <Screen>
      <Header />
      {isLocalPlace(place) ? (
        <ScreenBody>
          <PlaceOverview place={place} />
        </ScreenBody>
      ) : (
        <OverviewWithPosts place={place} />
      )}
      <ScreenFooter>
        <PlaceActions place={place} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.lg },
  listHeader: { gap: spacing.gutter, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
