import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFollowRequests, useSetFollower } from '@/api/people';
import type { Schemas } from '@/api/types';
import { FollowableRow } from '@/components/people/FollowableRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';

function RequestRow({ person }: { person: Schemas['Person'] }): ReactElement {
  const { t } = useTranslation();
  const setFollower = useSetFollower(person.id);
  return (
    <FollowableRow person={person}>
      {(['approve', 'decline'] as const).map((decision) => (
        <Button
          key={decision}
          size="small"
          variant={decision === 'approve' ? 'primary' : 'secondary'}
          label={t(`people.requests.${decision}`)}
          accessibilityLabel={`${t(`people.requests.${decision}`)}: ${person.displayName}`}
          isDisabled={setFollower.isPending}
          onPress={() => setFollower.mutate(decision === 'approve')}
        />
      ))}
    </FollowableRow>
  );
}

export default function FollowRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('people.requests.title')} />
      <PagedList
        query={useFollowRequests()}
        getKey={(person) => person.id}
        renderItem={(person) => <RequestRow key={person.id} person={person} />}
        emptyState={
          <EmptyState
            artwork="people"
            title={t('people.requests.emptyTitle')}
            message={t('people.requests.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
