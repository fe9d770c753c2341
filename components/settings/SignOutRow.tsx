import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe, useSignOut } from '@/api/account';
import { ListRow } from '@/components/ui/ListRow';
import { requestConfirmation } from '@/stores/overlayStore';
import { useUploadQueueStore } from '@/stores/uploadQueueStore';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { data: me } = useMe();
  const signOut = useSignOut();

  async function confirmSignOut(): Promise<void> {
    const count = useUploadQueueStore.getState().posts.length;
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.title'),
      message: count > 0 ? t('offline.signOut', { count }) : t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.label'),
      isDestructive: true,
    });
    if (isConfirmed) signOut.mutate();
  }

  return (
    <ListRow
      icon="log-out-outline"
      label={t('settings.signOut.label')}
      description={me?.email}
      trailingIcon={null}
      onPress={confirmSignOut}
    />
  );
}
