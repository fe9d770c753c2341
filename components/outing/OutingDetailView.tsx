import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type OutingDetail, useOutingReviews } from '@/api/outings';
import { PostCard } from '@/components/post/PostCard';
import { Divider } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';

import { OutingMenuButton } from './OutingMenuButton';
import { OutingOverview } from './OutingOverview';
import { isOutingOpen } from './rsvp';
import { RsvpButtons } from './RsvpButtons';
import { WriteReviewButton } from './WriteReviewButton';

interface OutingDetailViewProps {
  outing: OutingDetail;
  /** A failed refresh, after which the replies shown may be out of date. */
  error: Error | null;
  onRefresh: () => unknown;
}

function OverviewWithReviews({ outing, onRefresh }: Omit<OutingDetailViewProps, 'error'>): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useOutingReviews(outing.id)}
      onRefresh={onRefresh}
      getKey={(post) => post.id}
      renderItem={(post) => <PostCard post={post} />}
      skeleton={<RowsSkeleton rowCount={2} />}
      ListHeaderComponent={
        <View style={{ gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm }}>
          <OutingOverview outing={outing} />
          <Divider />
          <Section title={t('outing.reviews.title')} />
        </View>
      }
      emptyState={
        <EmptyState
          isCompact
          artwork="camera"
          title={t('outing.reviews.emptyTitle')}
          message={t('outing.reviews.emptyMessage')}
        />
      }
    />
  );
}

export function OutingDetailView({ outing, error, onRefresh }: OutingDetailViewProps): ReactElement {
  const { t } = useTranslation();
  const isReviewable = outing.status === 'started' || outing.status === 'done';
  return (
    <Screen>
      <Header title={t('outing.title')}>{outing.canEdit && <OutingMenuButton outing={outing} />}</Header>
      {isReviewable ? (
        <OverviewWithReviews outing={outing} onRefresh={onRefresh} />
      ) : (
        <ScreenBody onRefresh={onRefresh}>
          <OutingOverview outing={outing} />
        </ScreenBody>
      )}
      <ScreenFooter>
        <ErrorBanner error={error} onRetry={onRefresh} />
        {isOutingOpen(outing) && <RsvpButtons outing={outing} />}
        {isReviewable && <WriteReviewButton outing={outing} />}
      </ScreenFooter>
    </Screen>
  );
}
