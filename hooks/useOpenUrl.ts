import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { showErrorToast } from '@/utils/toast';

/** Opens `url`, or else `fallbackUrl`, in another app, and tells the user when no app handles either. */
export function useOpenUrl(): (url: string, fallbackUrl?: string) => void {
  const { t } = useTranslation();
  const { system } = useAdapters();
  return (url, fallbackUrl) =>
    void system
      .openUrl(url)
      .catch((error) => (fallbackUrl ? system.openUrl(fallbackUrl) : Promise.reject(error)))
      .catch(() => showErrorToast(t('place.linkFailed')));
}
