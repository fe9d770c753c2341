import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { type ShareLink, useRevokeShareLink } from '@/api/shareLinks';
import { requestConfirmation } from '@/stores/overlayStore';
import { showToast } from '@/utils/toast';

type LinkAction = (link: ShareLink) => Promise<void>;

interface LinkActions {
  copyLink: LinkAction;
  sendLink: LinkAction;
  /** Asks for confirmation first. */
  revokeLink: LinkAction;
}

export function useLinkActions(): LinkActions {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const revocation = useRevokeShareLink();
  return {
    copyLink: async ({ url }) => {
      await setStringAsync(url);
      showToast(t('common.copied'));
    },
    sendLink: ({ url }) => system.shareText(url),
    revokeLink: async ({ token }) => {
      const isConfirmed = await requestConfirmation({
        title: t('share.revoke.title'),
        message: t('share.revoke.message'),
        confirmLabel: t('share.revoke.confirm'),
        isDestructive: true,
      });
      if (isConfirmed) revocation.mutate(token, { onSuccess: () => showToast(t('share.revoke.done')) });
    },
  };
}
