import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type MeetupDetail, useCancelMeetup, useRequestToJoin, useSetMemberState } from '@/api/meetups';
import { ChatButton } from '@/components/chat/ChatButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { requestConfirmation } from '@/stores/overlayStore';
import { useSessionStore } from '@/stores/sessionStore';

import { isAttending } from './state';
import { useReminderPermission } from './useReminders';
import { useSafetyConfirmation } from './useSafetyConfirmation';

interface MeetupProps {
  meetup: MeetupDetail;
}

function useLeaveMeetup({ id }: MeetupDetail): ReturnType<typeof useSetMemberState> {
  return useSetMemberState(
    id,
    useSessionStore(({ session }) => session?.userId ?? ''),
  );
}

function RequestAction({ meetup }: MeetupProps): ReactElement {
  const { t } = useTranslation();
  const request = useRequestToJoin(meetup.id);
  const { confirmSafety, safetySheet } = useSafetyConfirmation();
  const { requestPermission } = useReminderPermission();

  async function sendRequest(): Promise<void> {
    if (!(await confirmSafety())) return;
    request.mutate();
    await requestPermission();
  }

  return (
    <>
      <Button label={t('meetup.action.request')} isBusy={request.isPending} onPress={sendRequest} />
      {safetySheet}
    </>
  );
}

function WithdrawAction({ meetup }: MeetupProps): ReactElement {
  const { t } = useTranslation();
  const leave = useLeaveMeetup(meetup);
  const { joinRestriction } = meetup;
  return (
    <>
      <Banner
        tone="warning"
        icon="hourglass-outline"
        message={t(joinRestriction ? `meetup.restriction.${joinRestriction}` : 'meetup.action.waiting')}
      />
      <Button
        variant="secondary"
        label={t('meetup.action.withdraw')}
        isBusy={leave.isPending}
        onPress={() => leave.mutate('left')}
      />
    </>
  );
}

/** The chat, beside Cancel for the host or Leave for a member. */
function AttendeeActions({ meetup }: MeetupProps): ReactElement {
  const { t } = useTranslation();
  const leave = useLeaveMeetup(meetup);
  const cancel = useCancelMeetup(meetup.id);
  const kind = meetup.viewerState === 'host' ? 'cancel' : 'leave';

  async function confirmExit(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`meetup.${kind}.title`),
      message: t(`meetup.${kind}.message`),
      confirmLabel: t(`meetup.${kind}.label`),
      cancelLabel: t('common.goBack'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (kind === 'cancel') cancel.mutate();
    else leave.mutate('left');
  }

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={t(`meetup.${kind}.label`)}
        isBusy={leave.isPending || cancel.isPending}
        onPress={confirmExit}
        style={styles.exitButton}
      />
      {meetup.chatId && <ChatButton chatId={meetup.chatId} isPrimary style={styles.chatButton} />}
    </View>
  );
}

function PostAction({ meetup: { placeId, localDate } }: MeetupProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Banner tone="accent" icon="sparkles-outline" message={t('meetup.action.postPrompt')} />
      <Button
        icon="add"
        label={t('meetup.action.post')}
        onPress={() => router.push({ pathname: '/post/new', params: { placeId, visitDate: localDate } })}
      />
    </>
  );
}

/** The one action that fits the viewer's state, or the reason that there is none. */
export function MeetupAction({ meetup }: MeetupProps): ReactElement {
  const { t } = useTranslation();
  const { status, viewerState, joinRestriction } = meetup;
  if (status === 'cancelled') return <Banner tone="error" message={t('meetup.restriction.cancelled')} />;
  if (isAttending(meetup))
    return status === 'done' ? <PostAction meetup={meetup} /> : <AttendeeActions meetup={meetup} />;
  if (viewerState === 'requested' && status !== 'done') return <WithdrawAction meetup={meetup} />;
  if (joinRestriction) return <Banner message={t(`meetup.restriction.${joinRestriction}`)} />;
  return <RequestAction meetup={meetup} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  exitButton: { flexShrink: 1 },
  chatButton: { flexGrow: 1, flexShrink: 1 },
});
