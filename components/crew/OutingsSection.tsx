import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { refreshCrews } from '@/api/crews';
import { useOutings } from '@/api/outings';
import { VoteCard } from '@/components/crew-spot/VoteCard';
import { OutingCard } from '@/components/outing/OutingCard';
import { PlaceAttribution } from '@/components/place/PlaceAttribution';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OutlinedCardsSkeleton } from '@/components/ui/OutlinedCardsSkeleton';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFooter } from '@/components/ui/Screen';

import type { CrewSectionProps } from './section';

export function OutingsSection({ crew, header }: CrewSectionProps): ReactElement {
  const { t } = useTranslation();
  const query = useOutings(crew.id);
  return (
    <>
      <PagedList
        query={query}
        onRefresh={refreshCrews}
        getKey={(outing) => outing.id}
        renderItem={(outing) => <OutingCard outing={outing} />}
        ListHeaderComponent={
          <>
            {header}
            <VoteCard crewId={crew.id} />
          </>
        }
        skeleton={<OutlinedCardsSkeleton />}
        emptyState={
          <EmptyState
            isCompact
            artwork="hotpot"
            title={t('outing.emptyTitle')}
            message={t('outing.emptyMessage')}
          />
        }
      />
      <ScreenFooter>
        <PlaceAttribution places={query.data?.map(({ place }) => place) ?? []} />
        <Button
          variant="secondary"
          icon="add"
          label={t('outing.plan')}
          onPress={() => router.push({ pathname: '/outing/new', params: { crewId: crew.id } })}
        />
      </ScreenFooter>
    </>
  );
}
