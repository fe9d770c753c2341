import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Crew, useEndMembership, useJoinCrew } from '@/api/crews';
import { PersonRow } from '@/components/people/PersonRow';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { useSessionStore } from '@/stores/sessionStore';

import { CrewOverview } from './CrewOverview';
import { CrewTopBar } from './CrewTopBar';

function JoinAction({ crew }: { crew: Crew }): ReactElement {
  const { t } = useTranslation();
  const userId = useSessionStore(({ session }) => session?.userId);
  const joinCrew = useJoinCrew(crew.id);
  const endMembership = useEndMembership(crew.id);
  if (crew.viewerState === 'pending') {
    return (
      <>
        <Banner icon="time-outline" message={t('crew.join.pending')} />
        <Button
          variant="secondary"
          label={t('crew.join.withdraw')}
          isBusy={endMembership.isPending}
          onPress={() => userId && endMembership.mutate(userId)}
        />
      </>
    );
  }
  if (crew.isFull) return <Banner icon="people-outline" message={t('crew.join.full')} />;
  const wasRemoved = crew.viewerState === 'removed';
  return (
    <>
      {wasRemoved && <Banner tone="warning" message={t('crew.join.removed')} />}
      <Button
        label={t(crew.joinMode === 'open' && !wasRemoved ? 'crew.join.open' : 'crew.join.request')}
        isBusy={joinCrew.isPending}
        onPress={() => joinCrew.mutate()}
      />
    </>
  );
}

/** What a non-member sees: the card, and a way to join. */
export function CrewPreview({ crew }: { crew: Crew }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isFullBleed>
      <CrewTopBar crew={crew} />
      <ScreenBody style={{ paddingHorizontal: 0, paddingTop: 0, gap: spacing.md }}>
        <CrewOverview crew={crew} />
        <PersonRow user={crew.owner} caption={t('crew.owner')} />
        <Divider />
        <EmptyState
          isCompact
          artwork="lock"
          title={t('crew.join.lockedTitle')}
          message={t('crew.join.lockedMessage')}
        />
      </ScreenBody>
      <ScreenFooter>
        <JoinAction crew={crew} />
      </ScreenFooter>
    </Screen>
  );
}
