import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOutingReviews } from '@/api/outings';
import { ContentCardSkeleton } from '@/components/content/ContentCardSkeleton';
import { PostCard } from '@/components/post/PostCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { spacing } from '@/constants/theme';

interface ReviewListProps {
  outingId: string;
  header: ReactElement;
  onRefresh: () => unknown;
}

export function ReviewList({ outingId, header, onRefresh }: ReviewListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useOutingReviews(outingId)}
      onRefresh={onRefresh}
      getKey={(post) => post.id}
      renderItem={(post) => <PostCard post={post} />}
      skeleton={<ContentCardSkeleton />}
      ListHeaderComponent={
        <View style={{ paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm }}>{header}</View>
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
