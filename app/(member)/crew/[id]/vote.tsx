import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCrewSpots, useSetVote } from '@/api/crewSpots';
import { isUnavailableError } from '@/api/errors';
import { NoSpotsState } from '@/components/crew-spot/NoSpotsState';
import { VoteOption } from '@/components/crew-spot/VoteOption';
import { applyVote, countVotes, findLeadingSpot } from '@/components/crew-spot/votes';
import { PlaceAttribution } from '@/components/place/PlaceAttribution';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { OutlinedCardsSkeleton } from '@/components/ui/OutlinedCardsSkeleton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen, ScreenFooter } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

export default function CrewVoteScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCrewSpots(id);
  const setVote = useSetVote(id);
  const data = query.data && setVote.isPending ? applyVote(query.data, setVote.variables) : query.data;
  const spots = isUnavailableError(query.error) ? [] : (data ?? []);
  const leader = findLeadingSpot(spots);
  const totalVoteCount = countVotes(spots);
  return (
    <Screen>
      <Header title={t('crew.vote.title')} />
      <PagedList
        query={{ data, error: query.error, refetch: query.refetch }}
        getKey={(spot) => spot.placeId}
        renderItem={(spot) => (
          <VoteOption
            spot={spot}
            totalVoteCount={totalVoteCount}
            onPress={() => setVote.mutate(spot.isViewerVote ? null : spot.placeId)}
          />
        )}
        ListHeaderComponent={
          <Text
            color="secondaryText"
            style={{ paddingHorizontal: spacing.gutter, paddingBottom: spacing.md }}
          >
            {t('crew.vote.hint')}
          </Text>
        }
        skeleton={<OutlinedCardsSkeleton />}
        emptyState={<NoSpotsState />}
      />
      <ScreenFooter>
        <PlaceAttribution places={spots.map(({ place }) => place)} />
        {leader && (
          <Button
            label={t('crew.vote.plan')}
            onPress={() =>
              router.replace({ pathname: '/outing/new', params: { crewId: id, placeId: leader.placeId } })
            }
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
