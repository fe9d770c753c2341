import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type MeetupScope, useOwnMeetups } from '@/api/meetups';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePosition } from '@/hooks/usePosition';

import { MeetupList } from './MeetupList';

const SCOPES: MeetupScope[] = ['upcoming', 'hosting', 'joined', 'requested', 'past'];

export function OwnMeetups({ onBrowse }: { onBrowse: () => void }): ReactElement {
  const { t } = useTranslation();
  const [scope, setScope] = useState<MeetupScope>('upcoming');
  const query = useOwnMeetups(usePosition(), scope);
  return (
    <>
      <ChipRow>
        {SCOPES.map((option) => (
          <Chip
            key={option}
            label={t(`meetup.own.scope.${option}`)}
            isSelected={option === scope}
            onPress={() => setScope(option)}
          />
        ))}
      </ChipRow>
      <MeetupList
        key={scope}
        query={query}
        emptyState={
          <EmptyState
            artwork="bento"
            title={t(`meetup.own.empty.${scope}`)}
            action={{ label: t('meetup.own.browse'), onPress: onBrowse }}
            secondaryAction={{ label: t('meetup.nearby.host'), onPress: () => router.push('/meetup/new') }}
          />
        }
      />
    </>
  );
}
