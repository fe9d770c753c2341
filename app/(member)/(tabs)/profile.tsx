import { router } from 'expo-router';
import { type ComponentType, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CollectionsTab } from '@/components/collection/CollectionsTab';
import { DiaryTab } from '@/components/diary/DiaryTab';
import { OfflineBanner } from '@/components/offline/OfflineBanner';
import { OwnMapTab } from '@/components/own-map/OwnMapTab';
import { OwnProfileHeader } from '@/components/profile/OwnProfileHeader';
import { RouteList } from '@/components/route/RouteList';
import { ShareMapButton } from '@/components/share/ShareMapButton';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { spacing } from '@/constants/theme';

/** In display order. Each tab renders `header` at the top of its own list, so that the two scroll together. */
const tabComponents = {
  diary: DiaryTab,
  map: OwnMapTab,
  routes: RouteList,
  collections: CollectionsTab,
} satisfies Record<string, ComponentType<{ header: ReactElement }>>;

type TabName = keyof typeof tabComponents;
const tabNames = Object.keys(tabComponents) as TabName[];

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const [tabName, setTabName] = useState<TabName>('diary');
  const Tab = tabComponents[tabName];
  return (
    <Screen>
      <TabHeader title={t('common.tabs.profile')}>
        <ShareMapButton />
        <IconButton
          icon="settings-outline"
          accessibilityLabel={t('profile.settings')}
          onPress={() => router.push('/settings')}
        />
      </TabHeader>
      <Tab
        header={
          <>
            <OwnProfileHeader />
            <Segments
              variant="underline"
              options={tabNames.map((value) => ({ value, label: t(`profile.tabs.${value}`) }))}
              value={tabName}
              onChange={setTabName}
              style={styles.tabs}
            />
          </>
        }
      />
      <OfflineBanner style={styles.banner} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  banner: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
});
