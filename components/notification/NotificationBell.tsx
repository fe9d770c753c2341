import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnreadNotificationCount } from '@/api/notifications';
import { CountBadge } from '@/components/ui/CountBadge';
import { IconButton } from '@/components/ui/IconButton';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <CountBadge count={unreadCount}>
      <IconButton
        icon="notifications-outline"
        accessibilityLabel={
          unreadCount > 0 ? t('notifications.titleWithUnread', { unreadCount }) : t('notifications.title')
        }
        onPress={() => router.push('/notifications')}
      />
    </CountBadge>
  );
}
