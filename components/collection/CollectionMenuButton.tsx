import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteCollection } from '@/api/collections';
import { IconButton } from '@/components/ui/IconButton';
import { requestConfirmation, showActionMenu } from '@/stores/overlayStore';
import { navigateBack } from '@/utils/navigation';

export function CollectionMenuButton({ collectionId }: { collectionId: string }): ReactElement {
  const { t } = useTranslation();
  const deleteCollection = useDeleteCollection(collectionId);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('collection.delete.title'),
      message: t('collection.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteCollection.mutate(undefined, { onSuccess: navigateBack });
  }

  function showMenu(): void {
    showActionMenu({
      actions: [
        {
          label: t('collection.edit'),
          icon: 'create-outline',
          onPress: () => router.push(`/collection/${collectionId}/edit`),
        },
        {
          label: t('collection.delete.label'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ],
    });
  }

  return (
    <IconButton
      icon="ellipsis-horizontal"
      accessibilityLabel={t('common.more')}
      isDisabled={deleteCollection.isPending}
      onPress={showMenu}
    />
  );
}
