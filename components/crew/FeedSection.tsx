import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { refreshCrews, useCrewFeed } from '@/api/crews';
import { ContentCardSkeleton } from '@/components/content/ContentCardSkeleton';
import { FeedItemCard } from '@/components/feed/FeedItemCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';

import type { CrewSectionProps } from './section';
import { useCrewPostMenu } from './useCrewPostMenu';

export function FeedSection({ crew, header }: CrewSectionProps): ReactElement {
  const { t } = useTranslation();
  const openPostMenu = useCrewPostMenu({ returnTo: `/crew/${crew.id}` });
  return (
    <PagedList
      query={useCrewFeed(crew.id)}
      onRefresh={refreshCrews}
      getKey={(item) => item.id}
      renderItem={(item) => <FeedItemCard item={item} />}
      ListHeaderComponent={header}
      skeleton={<ContentCardSkeleton />}
      emptyState={
        <EmptyState
          isCompact
          artwork="camera"
          title={t('crew.feed.emptyTitle')}
          message={t('crew.feed.emptyMessage')}
          action={{ label: t('crew.feed.post'), onPress: openPostMenu }}
        />
      }
    />
  );
}
