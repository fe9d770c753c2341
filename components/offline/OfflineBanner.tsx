import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUploadQueueStore } from '@/stores/uploadQueueStore';

interface OfflineBannerProps {
  /** Defaults to the number of pending posts, or to what still works. */
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while the device is online. */
export function OfflineBanner({ message, style }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const count = useUploadQueueStore(
    ({ posts }) => posts.filter(({ upload }) => upload.status === 'pending').length,
  );
  if (isOnline) return null;
  const defaultMessage = count > 0 ? t('offline.banner.pending', { count }) : t('offline.banner.cached');
  return (
    <Banner tone="inverse" icon="cloud-offline-outline" message={message ?? defaultMessage} style={style} />
  );
}
