import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CuratorSettingsSection } from '@/components/curator/CuratorSettingsSection';
import { AboutSection } from '@/components/settings/AboutSection';
import { DownloadDataRow } from '@/components/settings/DownloadDataRow';
import { EditProfileCard } from '@/components/settings/EditProfileCard';
import { PreferencesSection } from '@/components/settings/PreferencesSection';
import { PrivacyRows } from '@/components/settings/PrivacyRows';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { SignOutRows } from '@/components/settings/SignOutRows';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenBody } from '@/components/ui/Screen';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('settings.title')} />
      <ScreenBody>
        <EditProfileCard />
        <CuratorSettingsSection />
        <PreferencesSection />
        <SettingsSection title={t('people.privacy.title')}>
          <PrivacyRows />
          <ListRow
            icon="link-outline"
            label={t('share.links.title')}
            onPress={() => router.push('/settings/share-links')}
          />
        </SettingsSection>
        <SettingsSection title={t('account.data')}>
          <ListRow
            icon="swap-vertical-outline"
            label={t('transfer.title')}
            onPress={() => router.push('/import')}
          />
          <DownloadDataRow />
        </SettingsSection>
        <SettingsSection title={t('settings.account')}>
          <SignOutRows />
          <ListRow
            icon="trash-outline"
            label={t('account.deletion.label')}
            isDestructive
            onPress={() => router.push('/settings/delete-account')}
          />
        </SettingsSection>
        <AboutSection />
      </ScreenBody>
    </Screen>
  );
}
