import { useTranslation } from 'react-i18next';

import { useSetFollower } from '@/api/people';
import type { Schemas } from '@/api/types';
import { type MenuAction, requestConfirmation } from '@/stores/overlayStore';

export function useRemoveFollowerAction(follower: Schemas['UserSummary']): MenuAction {
  const { t } = useTranslation();
  const setFollower = useSetFollower(follower.id);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('people.remove.title', { name: follower.displayName }),
      message: t('people.remove.message'),
      confirmLabel: t('people.remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) setFollower.mutate(false);
  }

  return { label: t('people.remove.label'), icon: 'person-remove-outline', onPress: confirmRemoval };
}
