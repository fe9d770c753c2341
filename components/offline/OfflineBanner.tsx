import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUploadQueueStore } from '@/stores/uploadQueueStore';

/** Renders nothing while the device is online. */
export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const count = useUploadQueueStore(
    ({ posts }) => posts.filter(({ upload }) => upload.status === 'pending').length,
  );
  if (isOnline) return null;
  const message = count > 0 ? t('offline.banner.pending', { count }) : t('offline.banner.cached');
  return <Banner tone="inverse" icon="cloud-offline-outline" message={message} style={style} />;
}
