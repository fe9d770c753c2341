import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Outing, useCancelOuting, useSetOutingPinned } from '@/api/outings';
import { IconButton } from '@/components/ui/IconButton';
import { type MenuAction, requestConfirmation, showActionMenu } from '@/stores/overlayStore';

/** For the creator and the owner, while the outing is open. */
export function OutingMenuButton({ outing }: { outing: Outing }): ReactElement {
  const { t } = useTranslation();
  const setPinned = useSetOutingPinned(outing.id);
  const cancelOuting = useCancelOuting(outing.id);

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('outing.cancel.title'),
      message: t('outing.cancel.message'),
      confirmLabel: t('outing.cancel.label'),
      cancelLabel: t('outing.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) cancelOuting.mutate();
  }

  const pinAction: MenuAction = {
    label: t(outing.isPinned ? 'outing.unpin' : 'outing.pin'),
    icon: 'pin-outline',
    onPress: () => setPinned.mutate(!outing.isPinned),
  };
  const actions: MenuAction[] = [
    ...(outing.canPin ? [pinAction] : []),
    {
      label: t('outing.form.editTitle'),
      icon: 'create-outline',
      onPress: () => router.push(`/outing/${outing.id}/edit`),
    },
    {
      label: t('outing.cancel.label'),
      icon: 'close-circle-outline',
      isDestructive: true,
      onPress: confirmCancellation,
    },
  ];
  return (
    <IconButton
      icon="ellipsis-horizontal"
      accessibilityLabel={t('common.more')}
      onPress={() => showActionMenu({ actions })}
    />
  );
}
