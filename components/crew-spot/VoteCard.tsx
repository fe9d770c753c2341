import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCrewSpots } from '@/api/crewSpots';
import { LinkCard } from '@/components/ui/LinkCard';
import { useLanguage } from '@/hooks/useLanguage';
import { formatNamePair } from '@/utils/labels';

import { countVotes, findLeadingSpot } from './votes';

/** The standing of the vote. Renders nothing until the crew has a spot to vote for. */
export function VoteCard({ crewId }: { crewId: string }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: spots = [] } = useCrewSpots(crewId);
  if (spots.length === 0) return null;
  const leader = findLeadingSpot(spots);
  const leaderlessKey = countVotes(spots) > 0 ? 'crew.vote.tie' : 'crew.vote.prompt';
  return (
    <LinkCard
      icon="trophy"
      title={t('crew.vote.title')}
      description={
        leader ? t('crew.vote.leader', { place: formatNamePair(leader.place, language) }) : t(leaderlessKey)
      }
      onPress={() => router.push(`/crew/${crewId}/vote`)}
    />
  );
}
