import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { requestConfirmation } from '@/stores/overlayStore';

/** Returns a function that explains a missing permission and offers to open the system settings. */
export function useSettingsPrompt(): (texts: { title: string; message: string }) => Promise<void> {
  const { t } = useTranslation();
  const { system } = useAdapters();
  return async (texts) => {
    const isConfirmed = await requestConfirmation({ ...texts, confirmLabel: t('common.openSettings') });
    if (isConfirmed) await system.openSettings();
  };
}
