import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { restartSocket } from '@/api/socket';
import { Banner } from '@/components/ui/Banner';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Why the send box is disabled. Offline, the socket opens by itself when the connection returns. */
export function ConnectionBanner(): ReactElement {
  const { t } = useTranslation();
  return useIsOnline() ? (
    <Banner
      icon="sync"
      message={t('chat.connecting')}
      action={{ label: t('common.retry'), onPress: restartSocket }}
    />
  ) : (
    <Banner tone="warning" icon="cloud-offline-outline" message={t('chat.offline')} />
  );
}
