import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSuspensions } from '@/api/curation';
import { SuspensionRow } from '@/components/curator/SuspensionRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';

export default function SuspensionsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('curator.suspensions.title')} />
      <PagedList
        query={useSuspensions()}
        getKey={({ member }) => member.id}
        renderItem={(suspension) => <SuspensionRow key={suspension.member.id} suspension={suspension} />}
        emptyState={
          <EmptyState
            artwork="people"
            title={t('curator.suspensions.emptyTitle')}
            message={t('curator.suspensions.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
