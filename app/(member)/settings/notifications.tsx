import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationSettings } from '@/api/notifications';
import { NotificationSwitch } from '@/components/notification/NotificationSwitch';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { Banner } from '@/components/ui/Banner';
import { Header } from '@/components/ui/Header';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { RowsSkeleton } from '@/components/ui/Skeleton';

export default function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useNotificationSettings();
  const title = t('notifications.settings.title');
  return (
    <QueryScreen query={query} title={title} skeleton={<RowsSkeleton />}>
      {(settings) => (
        <Screen>
          <Header title={title} />
          <ScreenBody>
            <SettingsSection title={t('notifications.settings.activity')}>
              <NotificationSwitch category="likes" icon="heart-outline" settings={settings} />
              <NotificationSwitch category="comments" icon="chatbubble-outline" settings={settings} />
              <NotificationSwitch category="follows" icon="person-add-outline" settings={settings} />
            </SettingsSection>
            <SettingsSection title={t('notifications.settings.plans')}>
              <NotificationSwitch category="meetups" icon="restaurant-outline" settings={settings} />
              <NotificationSwitch category="crews" icon="people-outline" settings={settings} />
              <NotificationSwitch category="outings" icon="calendar-outline" settings={settings} />
            </SettingsSection>
            <Banner message={t('notifications.settings.note')} />
          </ScreenBody>
        </Screen>
      )}
    </QueryScreen>
  );
}
