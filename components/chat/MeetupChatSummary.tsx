import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMeetup } from '@/api/meetups';
import { usePosition } from '@/hooks/usePosition';
import { joinMetadata } from '@/utils/text';

interface MeetupChatSummaryProps {
  meetupId: string;
  memberCount: number;
}

/** The content of a `Text`. The chat outlives its meetup, whose members are then no longer going. */
export function MeetupChatSummary({ meetupId, memberCount }: MeetupChatSummaryProps): ReactElement {
  const { t } = useTranslation();
  const status = useMeetup(usePosition(), meetupId).data?.status;
  const isEnded = status === 'cancelled' || status === 'done';
  const detail = isEnded ? t(`meetup.status.${status}`) : t('chat.summary.going', { memberCount });
  return <>{joinMetadata(t('chat.summary.meetup'), status && detail)}</>;
}
