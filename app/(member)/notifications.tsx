import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useMarkNotificationsRead, useNotifications } from '@/api/notifications';
import { NotificationRow } from '@/components/notification/NotificationRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';

export default function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const notifications = useNotifications();
  const { mutate: markRead } = useMarkNotificationsRead();
  const newestUnreadId = notifications.data?.find(({ isRead }) => !isRead)?.id;
  useEffect(() => {
    if (isFocused && newestUnreadId) markRead(newestUnreadId);
  }, [isFocused, newestUnreadId, markRead]);

  return (
    <Screen>
      <Header title={t('notifications.title')}>
        <IconButton
          icon="options-outline"
          accessibilityLabel={t('notifications.settings.title')}
          onPress={() => router.push('/settings/notifications')}
        />
      </Header>
      <PagedList
        query={notifications}
        getKey={({ id }) => id}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        emptyState={
          <EmptyState
            artwork="bell"
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
            action={{ label: t('notifications.empty.action'), onPress: () => router.dismissTo('/feed') }}
          />
        }
      />
    </Screen>
  );
}
