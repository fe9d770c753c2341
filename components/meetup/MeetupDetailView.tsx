import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MeetupDetail } from '@/api/meetups';
import { ChatButton } from '@/components/chat/ChatButton';
import { useModerationActions } from '@/components/moderation/useModerationActions';
import { PlaceLocationCard } from '@/components/place/PlaceLocationCard';
import { AddToCalendarRow } from '@/components/schedule/AddToCalendarRow';
import { Banner } from '@/components/ui/Banner';
import { Divider } from '@/components/ui/Card';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useLanguage } from '@/hooks/useLanguage';
import { showActionMenu } from '@/stores/overlayStore';
import { formatNamePair } from '@/utils/labels';
import { navigateBack } from '@/utils/navigation';

import { MatchReasons } from './MatchReasons';
import { MeetupAction } from './MeetupAction';
import { MeetupSummary } from './MeetupSummary';
import { MembersSection } from './MembersSection';
import { ReminderRow } from './ReminderRow';
import { RequestsSection } from './RequestsSection';
import { isAttending, isEnded } from './state';

interface MeetupDetailViewProps {
  meetup: MeetupDetail;
  /** A failed refresh, after which the seats shown may be out of date. */
  error: Error | null;
  onRefresh: () => unknown;
}

export function MeetupDetailView({ meetup, error, onRefresh }: MeetupDetailViewProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isUpcoming = !isEnded(meetup);
  const isAttendee = isAttending(meetup);
  // An attendee keeps the seat after blocking the host, so the screen stays open for them to leave.
  const actions = useModerationActions()(
    { targetType: 'meetup', targetId: meetup.id, author: meetup.host },
    isAttendee ? undefined : navigateBack,
  );

  return (
    <Screen>
      <Header title={t('meetup.detail.title')}>
        {!isUpcoming && meetup.chatId && <ChatButton chatId={meetup.chatId} />}
        {actions.length > 0 && (
          <IconButton
            icon="ellipsis-horizontal"
            accessibilityLabel={t('common.more')}
            onPress={() => showActionMenu({ actions })}
          />
        )}
      </Header>
      <ScreenBody onRefresh={onRefresh}>
        <ErrorBanner error={error} onRetry={onRefresh} />
        {meetup.hidden && (
          <Banner
            tone="warning"
            icon="eye-off-outline"
            message={t(meetup.isRemoved ? 'content.removedGroupMessage' : 'meetup.detail.underReview')}
          />
        )}
        <MeetupSummary meetup={meetup} />
        <Divider />
        {isUpcoming && meetup.viewerState === 'host' && <RequestsSection meetup={meetup} />}
        {isUpcoming && !isAttendee && <MatchReasons meetup={meetup} />}
        <MembersSection meetup={meetup} />
        {isUpcoming && isAttendee && (
          <View>
            <AddToCalendarRow
              title={t('meetup.eventTitle', { place: formatNamePair(meetup.place, language) })}
              notes={meetup.note}
              event={meetup}
            />
            <ReminderRow meetup={meetup} />
          </View>
        )}
        <Section title={t('meetup.detail.place')}>
          <PlaceLocationCard place={meetup.place} />
        </Section>
        {isUpcoming && <Banner icon="shield-checkmark-outline" message={t('meetup.safety.note')} />}
      </ScreenBody>
      <ScreenFooter hasDivider>
        <MeetupAction meetup={meetup} />
      </ScreenFooter>
    </Screen>
  );
}
