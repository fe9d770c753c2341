import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCuratorActions } from '@/api/curation';
import { ActionRow } from '@/components/curator/ActionRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';

export default function ActionLogScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('curator.actions.title')} />
      <PagedList
        query={useCuratorActions()}
        getKey={({ id }) => id}
        renderItem={(action) => <ActionRow action={action} />}
        emptyState={
          <EmptyState
            artwork="diary"
            title={t('curator.actions.emptyTitle')}
            message={t('curator.actions.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
