import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type MeetupDetail, useSetMemberState } from '@/api/meetups';
import type { Schemas } from '@/api/types';
import { useModerationActions } from '@/components/moderation/useModerationActions';
import { PersonRow } from '@/components/people/PersonRow';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { type MenuAction, requestConfirmation, showActionMenu } from '@/stores/overlayStore';
import { useSessionStore } from '@/stores/sessionStore';
import { joinMetadata } from '@/utils/text';

import { isAttending, isEnded } from './state';
import { useSharedTastesLabel } from './useSharedTastesLabel';

function MemberRow({
  meetup,
  member,
}: {
  meetup: MeetupDetail;
  member: Schemas['MeetupParticipant'];
}): ReactElement {
  const { t } = useTranslation();
  const getModerationActions = useModerationActions();
  const setMemberState = useSetMemberState(meetup.id, member.userId);
  const sharedTastes = useSharedTastesLabel(member);
  const isViewer = useSessionStore(({ session }) => session?.userId === member.userId);
  const name = member.user.displayName;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('meetup.remove.title', { name }),
      message: t('meetup.remove.message'),
      confirmLabel: t('meetup.remove.label'),
      isDestructive: true,
    });
    if (isConfirmed) setMemberState.mutate('declined');
  }

  const actions: MenuAction[] = member.isBlocked
    ? []
    : getModerationActions({ targetType: 'user', targetId: member.userId, author: member.user });
  const removalActions: MenuAction[] =
    meetup.viewerState === 'host' && !isViewer && !isEnded(meetup)
      ? [
          {
            label: t('meetup.remove.label'),
            icon: 'person-remove-outline',
            isDestructive: true,
            onPress: confirmRemoval,
          },
        ]
      : [];

  return (
    <PersonRow
      user={member.user}
      caption={joinMetadata(
        member.userId === meetup.hostId && t('meetup.detail.host'),
        member.isBlocked && t('meetup.detail.blocked'),
        !isViewer && sharedTastes,
      )}
      style={styles.person}
    >
      {actions.length + removalActions.length > 0 && (
        <IconButton
          icon="ellipsis-horizontal"
          size={20}
          color="secondaryText"
          accessibilityLabel={t('meetup.detail.memberOptions', { name })}
          onPress={() => showActionMenu({ title: name, actions: [...removalActions, ...actions] })}
        />
      )}
    </PersonRow>
  );
}

/** Attendees see each other; everyone else sees the host and a count. */
export function MembersSection({ meetup }: { meetup: MeetupDetail }): ReactElement {
  const { t } = useTranslation();
  const taken = meetup.seats - meetup.seatsLeft;
  const isOutsider = !isAttending(meetup);
  return (
    <Section title={t('meetup.detail.members', { taken, seats: meetup.seats })}>
      <View>
        {isOutsider && (
          <PersonRow user={meetup.host} caption={t('meetup.detail.host')} style={styles.person} />
        )}
        {meetup.members.map((member) => (
          <MemberRow key={member.userId} meetup={meetup} member={member} />
        ))}
      </View>
      {isOutsider && taken > 1 && !isEnded(meetup) && (
        <Text variant="caption" color="secondaryText">
          {t('meetup.detail.membersPrivate')}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ person: { paddingHorizontal: 0 } });
