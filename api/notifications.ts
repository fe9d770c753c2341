import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from './client';
import { invalidateChronologicalFeeds } from './feed';
import { type PagedQuery, usePagedQuery } from './paging';
import { invalidateQueries, queryClient } from './queryClient';
import type { Schemas } from './types';

type Notification = Schemas['Notification'];
type Settings = Schemas['NotificationSettings'];

const LIST_KEY = ['notifications', 'list'];
const UNREAD_COUNT_KEY = ['notifications', 'unreadCount'];
const SETTINGS_KEY = ['notificationSettings'];

/** The root query keys that news about each type of subject outdates. */
const subjectRootKeys: Record<Notification['subject']['type'], string[]> = {
  post: ['posts', 'comments'],
  snap: ['snaps', 'comments'],
  story: ['stories', 'comments'],
  route: ['routes'],
  comment: ['comments'],
  message: [],
  user: ['users'],
  meetup: ['meetups'],
  crew: ['crews'],
  outing: ['outings', 'crews'],
  place: ['places'],
  report: [],
};

/** The kinds that change the items or counts of a feed. */
const FEED_KINDS: Notification['kind'][] = ['like', 'comment', 'follow_approved'];

export function invalidateSubjects(notifications: Notification[]): void {
  void invalidateQueries(...new Set(notifications.flatMap(({ subject }) => subjectRootKeys[subject.type])));
  if (notifications.some(({ kind }) => FEED_KINDS.includes(kind))) void invalidateChronologicalFeeds();
  if (notifications.some(({ kind }) => kind === 'follow_approved'))
    void invalidateQueries('followSuggestions', 'friends');
}

/** Refreshes the inbox, and whatever its newest unread entries are about. */
export async function refreshNotifications(): Promise<void> {
  void invalidateQueries('notifications');
  const { items } = await callApi('get', '/notifications');
  invalidateSubjects(items.filter(({ isRead }) => !isRead));
}

export function useNotifications(): PagedQuery<Notification> {
  return usePagedQuery({
    queryKey: LIST_KEY,
    fetchPage: (cursor, signal) => callApi('get', '/notifications', { query: { cursor }, signal }),
    staleTime: 0,
  });
}

export function useUnreadNotificationCount(): number {
  const { data } = useQuery({
    queryKey: UNREAD_COUNT_KEY,
    queryFn: ({ signal }) => callApi('get', '/notifications/unread-count', { signal }),
  });
  return data?.unreadCount ?? 0;
}

/** The list is not refetched, so that new entries stay highlighted during this visit. */
export function useMarkNotificationsRead(): UseMutationResult<undefined, Error, string> {
  return useMutation({
    mutationFn: (notificationId) => callApi('put', '/notifications/read', { body: { notificationId } }),
    // A failure only leaves the badge on.
    meta: { hasInlineError: true },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: UNREAD_COUNT_KEY }),
  });
}

export function useNotificationSettings(): UseQueryResult<Settings> {
  return useQuery({
    queryKey: SETTINGS_KEY,
    queryFn: ({ signal }) => callApi('get', '/me/notification-settings', { signal }),
  });
}

export function useUpdateNotificationSettings(): UseMutationResult<Settings, Error, Partial<Settings>> {
  return useMutation({
    // Changes reach the server in order, so the last response holds them all.
    scope: { id: SETTINGS_KEY.join() },
    mutationFn: (body) => callApi('patch', '/me/notification-settings', { body }),
    onSuccess: (settings) => queryClient.setQueryData(SETTINGS_KEY, settings),
  });
}
