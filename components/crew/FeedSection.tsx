import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { refreshCrews, useCrewFeed } from '@/api/crews';
import { FeedItemCard } from '@/components/feed/FeedItemCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { CardsSkeleton } from '@/components/ui/Skeleton';

import type { CrewSectionProps } from './section';

export function FeedSection({ crew, header }: CrewSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useCrewFeed(crew.id)}
      onRefresh={refreshCrews}
      getKey={(item) => item.id}
      renderItem={(item) => <FeedItemCard item={item} />}
      ListHeaderComponent={header}
      skeleton={<CardsSkeleton height={300} />}
      emptyState={
        <EmptyState
          isCompact
          artwork="camera"
          title={t('crew.feed.emptyTitle')}
          message={t('crew.feed.emptyMessage')}
          action={{
            label: t('crew.feed.post'),
            onPress: () => router.push({ pathname: '/post/new', params: { returnTo: `/crew/${crew.id}` } }),
          }}
        />
      }
    />
  );
}
