import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useCollectionSync } from '@/api/collections';
import { useReminderSync } from '@/components/meetup/useReminders';
import { ReportHost } from '@/components/moderation/ReportHost';
import { useLanguageSync } from '@/hooks/useLanguageSync';
import { useRealtime } from '@/hooks/useRealtime';

// A deep link opens its screen above the tabs, so that Back leads into the app.
export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout(): ReactElement {
  useLanguageSync();
  useRealtime();
  useCollectionSync();
  useReminderSync();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <ReportHost />
    </>
  );
}
