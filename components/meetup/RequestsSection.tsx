import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type MeetupDetail, useSetMemberState } from '@/api/meetups';
import type { Schemas } from '@/api/types';
import { PersonRow } from '@/components/people/PersonRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { requestConfirmation } from '@/stores/overlayStore';

import { useSharedTastesLabel } from './useSharedTastesLabel';

function RequestCard({
  request,
  isFull,
}: {
  request: Schemas['MeetupParticipant'];
  isFull: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const {
    mutate: setState,
    isPending,
    variables: pendingState,
  } = useSetMemberState(request.meetupId, request.userId);
  const sharedTastes = useSharedTastesLabel(request);
  const name = request.user.displayName;

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('meetup.decline.title', { name }),
      message: t('meetup.decline.message'),
      confirmLabel: t('meetup.requests.decline'),
      isDestructive: true,
    });
    if (isConfirmed) setState('declined');
  }

  return (
    <Card>
      <PersonRow user={request.user} caption={sharedTastes} style={styles.person} />
      {request.bio ? <Text numberOfLines={3}>{request.bio}</Text> : null}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          size="small"
          label={t('meetup.requests.decline')}
          accessibilityLabel={t('meetup.requests.declineName', { name })}
          isBusy={isPending && pendingState === 'declined'}
          isDisabled={isPending}
          onPress={confirmDecline}
          style={styles.button}
        />
        <Button
          size="small"
          label={t('meetup.requests.accept')}
          accessibilityLabel={t('meetup.requests.acceptName', { name })}
          isBusy={isPending && pendingState === 'accepted'}
          isDisabled={isPending || isFull}
          onPress={() => setState('accepted')}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

/** For the host. */
export function RequestsSection({ meetup }: { meetup: MeetupDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { requests } = meetup;
  const isFull = meetup.status === 'full';
  if (isFull && requests.length === 0) return null;
  return (
    <Section title={t('meetup.requests.title')}>
      {isFull && <Text color="secondaryText">{t('meetup.requests.full')}</Text>}
      {requests.length === 0 && <Text color="secondaryText">{t('meetup.requests.none')}</Text>}
      {requests.map((request) => (
        <RequestCard key={request.userId} request={request} isFull={isFull} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  person: { paddingHorizontal: 0, marginVertical: -spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
