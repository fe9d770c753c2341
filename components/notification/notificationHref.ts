import type { Href } from 'expo-router';

import type { Schemas } from '@/api/types';

/** The screen that an entry opens. Undefined when its subject has no screen or was removed. */
export function getNotificationHref({ kind, subject, meal }: Schemas['Notification']): Href | undefined {
  const { type, id } = subject;
  if (kind === 'content_removed' || type === 'comment' || type === 'message' || type === 'report')
    return undefined;
  if (kind === 'follow_request') return '/follow-requests';
  if (kind === 'meetup_post_prompt' && meal) return { pathname: '/post/new', params: meal };
  if (kind === 'crew_request') return `/crew/${id}?section=members`;
  if (kind === 'comment') return `/${type}/${id}?section=comments`;
  return `/${type}/${id}`;
}
