import type { ReactElement } from 'react';

import type { Meetup } from '@/api/meetups';
import type { PagedQuery } from '@/api/paging';
import { PlaceAttribution } from '@/components/place/PlaceAttribution';
import { OutlinedCardsSkeleton } from '@/components/ui/OutlinedCardsSkeleton';
import { PagedList } from '@/components/ui/PagedList';
import { spacing } from '@/constants/theme';

import { MeetupCard } from './MeetupCard';

export function MeetupList({
  query,
  emptyState,
}: {
  query: PagedQuery<Meetup>;
  emptyState: ReactElement;
}): ReactElement {
  return (
    <>
      <PagedList
        query={query}
        getKey={(meetup) => meetup.id}
        renderItem={(meetup) => <MeetupCard meetup={meetup} />}
        skeleton={<OutlinedCardsSkeleton />}
        emptyState={emptyState}
      />
      <PlaceAttribution
        places={query.data?.map(({ place }) => place) ?? []}
        style={{ paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs }}
      />
    </>
  );
}
