import type { ReactElement } from 'react';

import { useCollectionSync } from '@/api/collections';
import { useRouteSync } from '@/api/routes';
import { useReminderSync } from '@/components/meetup/useReminders';
import { ReportHost } from '@/components/moderation/ReportHost';
import { useLanguageSync } from '@/hooks/useLanguageSync';
import { usePhotoRecovery } from '@/hooks/usePhotoRecovery';
import { useRealtime } from '@/hooks/useRealtime';

/**
 * What runs once for a signed-in member. The member layout cannot hold it, because that layout is mounted
 * a second time when a member screen opens above a share link.
 */
export function MemberServices(): ReactElement {
  useLanguageSync();
  useRealtime();
  useCollectionSync();
  useRouteSync();
  useReminderSync();
  usePhotoRecovery();
  return <ReportHost />;
}
