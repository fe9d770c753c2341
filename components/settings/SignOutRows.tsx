import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe, useSignOut, useSignOutAllDevices } from '@/api/account';
import { useBookmarkOutbox } from '@/api/bookmarkOutbox';
import { ListRow } from '@/components/ui/ListRow';
import { requestConfirmation } from '@/stores/overlayStore';
import { useUploadQueueStore } from '@/stores/uploadQueueStore';

export function SignOutRows(): ReactElement {
  const { t } = useTranslation();
  const { data: me } = useMe();
  const signOut = useSignOut();
  const signOutAllDevices = useSignOutAllDevices();

  async function confirmSignOut(title: string, message: string, onConfirm: () => void): Promise<void> {
    const count = useUploadQueueStore.getState().posts.length;
    const hasUnsentBookmarks = useBookmarkOutbox.getState().writes.length > 0;
    const warnings = [
      count > 0 && t('offline.signOut', { count }),
      hasUnsentBookmarks && t('bookmark.signOut'),
    ];
    const isConfirmed = await requestConfirmation({
      title,
      message: `${warnings.filter(Boolean).join(' ') || message}\n${t('settings.signOut.drafts')}`,
      confirmLabel: t('settings.signOut.label'),
      isDestructive: true,
    });
    if (isConfirmed) onConfirm();
  }

  return (
    <>
      <ListRow
        icon="log-out-outline"
        label={t('settings.signOut.label')}
        description={me?.email}
        trailingIcon={null}
        onPress={() =>
          confirmSignOut(t('settings.signOut.title'), t('settings.signOut.message'), signOut.mutate)
        }
      />
      <ListRow
        icon="phone-portrait-outline"
        label={t('account.signOutAll.label')}
        trailingIcon={null}
        isDisabled={signOutAllDevices.isPending}
        onPress={() =>
          confirmSignOut(
            t('account.signOutAll.title'),
            t('account.signOutAll.message'),
            signOutAllDevices.mutate,
          )
        }
      />
    </>
  );
}
