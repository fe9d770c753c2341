import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { requestConfirmation } from '@/stores/overlayStore';

interface DeleteButtonProps {
  resource: 'galleries' | 'festivals';
  isBusy: boolean;
  onConfirm: () => void;
}

export function DeleteButton({ resource, isBusy, onConfirm }: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`curator.${resource}.deleteTitle`),
      message: t(`curator.${resource}.deleteMessage`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) onConfirm();
  }

  return (
    <IconButton
      icon="trash-outline"
      size={22}
      accessibilityLabel={t('common.delete')}
      isDisabled={isBusy}
      onPress={confirmDeletion}
    />
  );
}
