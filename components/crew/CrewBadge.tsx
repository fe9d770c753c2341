import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Crew } from '@/api/crews';
import { HiddenBadge } from '@/components/content/HiddenNotice';
import { MatchBadge } from '@/components/meetup/MatchBadge';
import { Badge } from '@/components/ui/Badge';

/** What needs the viewer's attention, or their part in the crew, or else the match. */
export function CrewBadge({ crew }: { crew: Crew }): ReactElement {
  const { t } = useTranslation();
  if (crew.hidden) return <HiddenBadge isRemoved={crew.isRemoved} />;
  if (crew.requestCount > 0) {
    return (
      <Badge tone="accent" icon="person-add" label={t('meetup.requestCount', { count: crew.requestCount })} />
    );
  }
  if (crew.isOwner) return <Badge tone="accent" label={t('crew.owner')} />;
  if (crew.viewerState === 'active') return <Badge label={t('crew.state.active')} />;
  if (crew.viewerState === 'pending') return <Badge tone="warning" label={t('crew.state.pending')} />;
  if (crew.isFull) return <Badge label={t('crew.state.full')} />;
  return <MatchBadge matchScore={crew.matchScore} />;
}
