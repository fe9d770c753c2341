import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Meetup } from '@/api/meetups';
import { HiddenBadge } from '@/components/content/HiddenNotice';
import { Badge } from '@/components/ui/Badge';

import { MatchBadge } from './MatchBadge';
import { isEnded } from './state';

const STATE_TONES = { host: 'accent', accepted: 'success', requested: 'warning' } as const;

/** Requests to answer, or the viewer's part in a coming meetup, or else the match. */
export function MeetupBadge({ meetup }: { meetup: Meetup }): ReactElement | null {
  const { t } = useTranslation();
  const { viewerState, matchScore } = meetup;
  if (meetup.hidden) return <HiddenBadge isRemoved={meetup.isRemoved} />;
  if (isEnded(meetup)) return null;
  if (meetup.requestCount > 0 && meetup.status === 'open') {
    return (
      <Badge
        tone="accent"
        icon="person-add"
        label={t('meetup.requestCount', { count: meetup.requestCount })}
      />
    );
  }
  if (viewerState === 'host' || viewerState === 'accepted' || viewerState === 'requested') {
    return <Badge tone={STATE_TONES[viewerState]} label={t(`meetup.state.${viewerState}`)} />;
  }
  return <MatchBadge matchScore={matchScore} />;
}
