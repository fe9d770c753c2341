import { useQuery } from '@tanstack/react-query';
import { isFuture, subHours } from 'date-fns';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAdapters } from '@/adapters';
import type { Reminder, ReminderPermission } from '@/adapters/reminders';
import { type Meetup, useUpcomingMeetups } from '@/api/meetups';
import { useNotificationSettings } from '@/api/notifications';
import { invalidateQueries } from '@/api/queryClient';
import type { Language } from '@/constants/languages';
import { useLanguage } from '@/hooks/useLanguage';
import { i18n } from '@/locales';
import { formatNamePair } from '@/utils/labels';
import { joinMetadata } from '@/utils/text';
import { showErrorToast } from '@/utils/toast';
import { formatZonedTime } from '@/utils/zonedTime';

import { isAttending } from './state';

const LEAD_TIME_HOURS = 2;
/** iOS keeps at most 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;

export function getReminderDate({ startsAt }: Meetup): Date {
  return subHours(new Date(startsAt), LEAD_TIME_HOURS);
}

function buildReminders(meetups: Meetup[], language: Language): Reminder[] {
  return meetups
    .filter((meetup) => isAttending(meetup) && isFuture(getReminderDate(meetup)))
    .slice(0, MAX_REMINDER_COUNT)
    .map((meetup) => ({
      meetupId: meetup.id,
      date: getReminderDate(meetup),
      title: i18n.t('meetup.reminder.title', { lng: language }),
      body: joinMetadata(
        formatZonedTime(meetup.startsAt, meetup.timeZone, language),
        formatNamePair(meetup.place, language),
      ),
    }));
}

export function useReminderPermission(): {
  permission: ReminderPermission | undefined;
  requestPermission: () => Promise<void>;
} {
  const { reminders } = useAdapters();
  const { data: permission } = useQuery({
    queryKey: ['reminderPermission'],
    queryFn: reminders.getPermission,
    // The permission may have changed in system settings.
    refetchOnWindowFocus: 'always',
  });

  async function requestPermission(): Promise<void> {
    await reminders.requestPermission();
    await invalidateQueries('reminderPermission');
  }

  return { permission, requestPermission };
}

/** Keeps one local reminder per meetup that the member attends, and opens the meetup when one is pressed. */
export function useReminderSync(): void {
  const { reminders } = useAdapters();
  const language = useLanguage();
  const { permission } = useReminderPermission();
  const { data: meetups } = useUpcomingMeetups();
  const isSwitchedOn = useNotificationSettings().data?.meetups;

  useEffect(() => {
    // Until the server has answered, the reminders of the last run stay.
    if (!meetups || !permission || isSwitchedOn === undefined) return;
    reminders
      .replaceReminders(isSwitchedOn && permission === 'granted' ? buildReminders(meetups, language) : [])
      .catch(() => showErrorToast(i18n.t('meetup.reminder.failed')));
  }, [reminders, meetups, permission, isSwitchedOn, language]);

  useEffect(() => reminders.subscribeToPress((meetupId) => router.push(`/meetup/${meetupId}`)), [reminders]);
}
