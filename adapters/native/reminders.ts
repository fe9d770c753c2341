import * as Notifications from 'expo-notifications';

import { i18n } from '@/locales';

import type { Reminder, ReminderAdapter } from '../reminders';

const CHANNEL_ID = 'reminders';

let lastReplacement: Promise<unknown> = Promise.resolve();

// Without a handler, a reminder that is due while the app is open is discarded.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows no permission prompt until a channel exists. iOS ignores the call. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('schedule.reminderChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function scheduleReminders(reminders: readonly Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await createChannel();
  for (const { meetupId, date, title, body } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { meetupId } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
    });
  }
}

export const deviceReminders: ReminderAdapter = {
  async getPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    // Android reports the status `denied` before the first prompt too.
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    await createChannel();
    await Notifications.requestPermissionsAsync();
  },

  replaceReminders(reminders) {
    const replacement = lastReplacement.then(() => scheduleReminders(reminders));
    lastReplacement = replacement.catch(() => undefined);
    return replacement;
  },

  subscribeToPress(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const meetupId = response?.notification.request.content.data?.meetupId;
      if (typeof meetupId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(meetupId);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
