import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ReportQueueStatus, useReportedItems } from '@/api/curation';
import { ReportCard } from '@/components/curator/ReportCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';

const STATUSES: ReportQueueStatus[] = ['open', 'hidden'];

export default function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<ReportQueueStatus>('open');
  return (
    <Screen>
      <Header title={t('curator.reports.title')} />
      <Segments
        options={STATUSES.map((value) => ({ value, label: t(`curator.reports.${value}`) }))}
        value={status}
        onChange={setStatus}
        style={{ marginHorizontal: spacing.gutter, marginBottom: spacing.xs }}
      />
      <PagedList
        key={status}
        query={useReportedItems(status)}
        getKey={({ targetType, targetId }) => `${targetType} ${targetId}`}
        // The key resets a recycled card's pending decision.
        renderItem={(item) => <ReportCard key={item.targetId} item={item} status={status} />}
        skeleton={<CardsSkeleton height={240} />}
        emptyState={
          <EmptyState
            artwork="mail"
            title={t(`curator.reports.emptyTitle.${status}`)}
            message={t(`curator.reports.emptyMessage.${status}`)}
          />
        }
      />
    </Screen>
  );
}
