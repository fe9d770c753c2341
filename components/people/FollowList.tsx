import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type FollowListName, useFollowList } from '@/api/people';
import type { Schemas } from '@/api/types';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { getSession } from '@/stores/sessionStore';

import { FollowableRow } from './FollowableRow';
import { FollowButton } from './FollowButton';
import { useRemoveFollowerAction } from './useRemoveFollowerAction';

function OwnFollowerRow({ person }: { person: Schemas['Person'] }): ReactElement {
  const { label, onPress } = useRemoveFollowerAction(person);
  return (
    <FollowableRow person={person}>
      <FollowButton person={person} />
      <IconButton
        icon="close"
        size={20}
        color="secondaryText"
        accessibilityLabel={`${label}: ${person.displayName}`}
        onPress={onPress}
        style={{ marginLeft: -6, marginRight: -12 }}
      />
    </FollowableRow>
  );
}

export function FollowList({ userId, listName }: { userId: string; listName: FollowListName }): ReactElement {
  const { t } = useTranslation();
  const Row = listName === 'followers' && userId === getSession()?.userId ? OwnFollowerRow : FollowableRow;
  return (
    <PagedList
      query={useFollowList(userId, listName)}
      getKey={(person) => person.id}
      renderItem={(person) => <Row key={person.id} person={person} />}
      emptyState={
        <EmptyState
          artwork="people"
          title={t(`people.lists.${listName}.empty`)}
          action={{ label: t('people.search.title'), onPress: () => router.push('/people') }}
        />
      }
    />
  );
}
