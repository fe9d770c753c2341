import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBlockedUsers, useSetBlocked } from '@/api/moderation';
import { ReportUserButton } from '@/components/moderation/ReportUserButton';
import { PersonRow } from '@/components/people/PersonRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';

export default function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation();
  const setBlocked = useSetBlocked();
  return (
    <Screen>
      <Header title={t('moderation.blocked.title')} />
      <PagedList
        query={useBlockedUsers()}
        getKey={(user) => user.id}
        renderItem={(user) => (
          <PersonRow user={user} onPress={null}>
            <ReportUserButton userId={user.id} />
            <Button
              size="small"
              variant="secondary"
              label={t('moderation.blocked.unblock')}
              accessibilityLabel={t('moderation.blocked.unblockName', { name: user.displayName })}
              isBusy={setBlocked.isPending && setBlocked.variables.userId === user.id}
              onPress={() => setBlocked.mutate({ userId: user.id, isBlocked: false })}
            />
          </PersonRow>
        )}
        emptyState={
          <EmptyState
            artwork="lock"
            title={t('moderation.blocked.emptyTitle')}
            message={t('moderation.blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
