import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';

export function NotificationSettingsRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="notifications-outline"
      label={t('notifications.title')}
      onPress={() => router.push('/settings/notifications')}
    />
  );
}
