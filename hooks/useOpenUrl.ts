import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { showErrorToast } from '@/utils/toast';

/** Opens a URL in another app, and tells the user when none handles it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { system } = useAdapters();
  return (url) => void system.openUrl(url).catch(() => showErrorToast(t('place.linkFailed')));
}
