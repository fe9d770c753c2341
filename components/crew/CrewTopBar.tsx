import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Crew, useEndMembership } from '@/api/crews';
import { ChatButton } from '@/components/chat/ChatButton';
import { useModerationActions } from '@/components/moderation/useModerationActions';
import { IconButton } from '@/components/ui/IconButton';
import { type MenuAction, requestConfirmation, showActionMenu } from '@/stores/overlayStore';
import { useSessionStore } from '@/stores/sessionStore';
import { navigateBack } from '@/utils/navigation';

import { CrewCover } from './CrewCover';
import { useInvitation } from './useInvitation';

function useCrewActions(crew: Crew): MenuAction[] {
  const { t } = useTranslation();
  const userId = useSessionStore(({ session }) => session?.userId);
  const endMembership = useEndMembership(crew.id, navigateBack);
  const sendInvitation = useInvitation(crew);
  const isMember = crew.viewerState === 'active';
  const moderationActions = useModerationActions()(
    { targetType: 'crew', targetId: crew.id, author: crew.owner },
    isMember ? undefined : navigateBack,
  );

  async function confirmLeaving(): Promise<void> {
    const ownerMessageKey = crew.memberCount === 1 ? 'crew.leave.lastMessage' : 'crew.leave.ownerMessage';
    const isConfirmed = await requestConfirmation({
      title: t('crew.leave.title'),
      message: t(crew.isOwner ? ownerMessageKey : 'crew.leave.message'),
      confirmLabel: t('crew.leave.label'),
      isDestructive: true,
    });
    if (isConfirmed && userId) endMembership.mutate(userId);
  }

  const inviteAction: MenuAction = {
    label: t('crew.invite.label'),
    icon: 'person-add-outline',
    onPress: sendInvitation,
  };
  const editAction: MenuAction = {
    label: t('crew.form.editTitle'),
    icon: 'create-outline',
    onPress: () => router.push(`/crew/${crew.id}/edit`),
  };
  const leaveAction: MenuAction = {
    label: t('crew.leave.label'),
    icon: 'exit-outline',
    isDestructive: true,
    onPress: confirmLeaving,
  };
  if (!isMember) return moderationActions;
  return [inviteAction, ...(crew.isOwner ? [editAction] : moderationActions), leaveAction];
}

export function CrewTopBar({ crew }: { crew: Crew }): ReactElement {
  const { t } = useTranslation();
  const actions = useCrewActions(crew);
  return (
    <CrewCover tagIds={crew.tagIds}>
      {crew.chatId && <ChatButton chatId={crew.chatId} />}
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('common.more')}
        onPress={() => showActionMenu({ title: crew.name, actions })}
      />
    </CrewCover>
  );
}
