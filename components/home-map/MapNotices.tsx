import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@/adapters';
import { OfflineBanner } from '@/components/offline/OfflineBanner';
import { Banner } from '@/components/ui/Banner';
import { floatingShadow, spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePosition } from '@/hooks/usePosition';

/** The banners under the chips. Offline, that is the only thing said. */
export function MapNotices({ isOutsideDiscovery }: { isOutsideDiscovery: boolean }): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const { permission } = usePosition();
  if (!useIsOnline()) return <OfflineBanner style={styles.banner} />;
  return (
    <>
      {permission === 'denied' && (
        <Banner
          tone="warning"
          icon="location-outline"
          message={t('homeMap.locationDenied')}
          action={{ label: t('common.openSettings'), onPress: system.openSettings }}
          style={styles.banner}
        />
      )}
      {isOutsideDiscovery && (
        <Banner icon="earth" message={t('homeMap.outsideDiscovery')} style={styles.banner} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm, boxShadow: floatingShadow },
});
