import { isFuture } from 'date-fns';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters';
import type { Meetup } from '@/api/meetups';
import { useNotificationSettings } from '@/api/notifications';
import { IconLine } from '@/components/ui/IconLine';
import { ListRow } from '@/components/ui/ListRow';
import { spacing } from '@/constants/theme';

import { getReminderDate, useReminderPermission } from './useReminders';

export function ReminderRow({ meetup }: { meetup: Meetup }): ReactElement | null {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const { permission, requestPermission } = useReminderPermission();
  const { data: settings } = useNotificationSettings();
  if (!permission || !settings || !isFuture(getReminderDate(meetup))) return null;
  if (!settings.meetups) {
    return (
      <ListRow
        icon="notifications-off-outline"
        label={t('meetup.reminder.turnOn')}
        description={t('meetup.reminder.switchedOff')}
        onPress={() => router.push('/settings/notifications')}
      />
    );
  }
  if (permission === 'granted') {
    return (
      <View style={{ paddingVertical: spacing.md }}>
        <IconLine icon="notifications-outline" text={t('meetup.reminder.on')} />
      </View>
    );
  }
  const isDenied = permission === 'denied';
  return (
    <ListRow
      icon="notifications-off-outline"
      label={t('meetup.reminder.turnOn')}
      description={isDenied ? t('meetup.reminder.denied') : undefined}
      onPress={isDenied ? system.openSettings : requestPermission}
    />
  );
}
