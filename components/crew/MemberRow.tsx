import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type CrewMember, useEndMembership, useTransferOwnership } from '@/api/crews';
import { useModerationActions } from '@/components/moderation/useModerationActions';
import { PersonRow } from '@/components/people/PersonRow';
import { IconButton } from '@/components/ui/IconButton';
import { useLanguage } from '@/hooks/useLanguage';
import { type MenuAction, requestConfirmation, showActionMenu } from '@/stores/overlayStore';
import { formatDay } from '@/utils/format';
import { joinMetadata } from '@/utils/text';

export function MemberRow({
  member,
  isViewerOwner,
}: {
  member: CrewMember;
  isViewerOwner: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const endMembership = useEndMembership(member.crewId);
  const transferOwnership = useTransferOwnership(member.crewId);
  const moderationActions = useModerationActions()({
    targetType: 'user',
    targetId: member.userId,
    author: member.user,
  });
  const name = member.user.displayName;

  async function confirmAction(action: 'transfer' | 'remove'): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`crew.members.${action}.title`, { name }),
      message: t(`crew.members.${action}.message`),
      confirmLabel: t(`crew.members.${action}.label`),
      isDestructive: action === 'remove',
    });
    if (isConfirmed) (action === 'remove' ? endMembership : transferOwnership).mutate(member.userId);
  }

  const ownerActions: MenuAction[] = [
    {
      label: t('crew.members.transfer.label'),
      icon: 'key-outline',
      onPress: () => confirmAction('transfer'),
    },
    {
      label: t('crew.members.remove.label'),
      icon: 'person-remove-outline',
      isDestructive: true,
      onPress: () => confirmAction('remove'),
    },
  ];
  const actions = [...(isViewerOwner && member.role !== 'owner' ? ownerActions : []), ...moderationActions];

  return (
    <PersonRow
      user={member.user}
      caption={joinMetadata(
        member.role === 'owner' && t('crew.owner'),
        t('crew.members.joined', { date: formatDay(member.updatedAt, language) }),
      )}
    >
      {actions.length > 0 && (
        <IconButton
          icon="ellipsis-horizontal"
          size={20}
          color="secondaryText"
          accessibilityLabel={t('crew.members.options', { name })}
          onPress={() => showActionMenu({ title: name, actions })}
        />
      )}
    </PersonRow>
  );
}
