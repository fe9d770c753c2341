import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFollowRequests, useSetFollower } from '@/api/people';
import type { Schemas } from '@/api/types';
import { FollowableRow } from '@/components/people/FollowableRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';

function RequestRow({ person }: { person: Schemas['Person'] }): ReactElement {
  const { t } = useTranslation();
  const setFollower = useSetFollower(person.id);
  return (
    <FollowableRow person={person}>
      <Button
        size="small"
        label={t('people.requests.approve')}
        accessibilityLabel={`${t('people.requests.approve')}: ${person.displayName}`}
        isDisabled={setFollower.isPending}
        onPress={() => setFollower.mutate(true)}
      />
      <IconButton
        icon="close"
        size={20}
        color="secondaryText"
        accessibilityLabel={`${t('people.requests.decline')}: ${person.displayName}`}
        isDisabled={setFollower.isPending}
        onPress={() => setFollower.mutate(false)}
        style={{ marginRight: -spacing.md }}
      />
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
