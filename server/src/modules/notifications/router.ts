import { defineRoute } from '../../http/route.js';
import { countUnreadNotifications, listNotifications, markNotificationsRead } from './inbox.js';
import {
  notificationPageSchema,
  notificationQuerySchema,
  notificationReadInputSchema,
  notificationSettingsSchema,
  notificationSettingsUpdateSchema,
  unreadCountSchema,
} from './schemas.js';
import { getNotificationSettings, updateNotificationSettings } from './settings.js';

export const notificationRoutes = [
  defineRoute({
    operationId: 'listNotifications',
    summary: "List the caller's notifications, newest first",
    method: 'get',
    path: '/notifications',
    access: 'member',
    query: notificationQuerySchema,
    response: notificationPageSchema,
    handler: ({ viewer, language, query }, { database }) =>
      listNotifications(database, viewer.id, language, query),
  }),
  defineRoute({
    operationId: 'countUnreadNotifications',
    summary: "Count the caller's unread notifications",
    method: 'get',
    path: '/notifications/unread-count',
    access: 'member',
    response: unreadCountSchema,
    handler: ({ viewer }, { database }) => countUnreadNotifications(database, viewer.id),
  }),
  defineRoute({
    operationId: 'markNotificationsRead',
    summary: 'Mark a notification and all older ones as read',
    method: 'put',
    path: '/notifications/read',
    access: 'member',
    body: notificationReadInputSchema,
    handler: ({ viewer, body }, { database }) =>
      markNotificationsRead(database, viewer.id, body.notificationId),
  }),
  defineRoute({
    operationId: 'getNotificationSettings',
    summary: "Get the caller's notification switches",
    method: 'get',
    path: '/me/notification-settings',
    access: 'member',
    response: notificationSettingsSchema,
    handler: ({ viewer }, { database }) => getNotificationSettings(database, viewer.id),
  }),
  defineRoute({
    operationId: 'updateNotificationSettings',
    summary: "Change the caller's notification switches",
    method: 'patch',
    path: '/me/notification-settings',
    access: 'member',
    body: notificationSettingsUpdateSchema,
    response: notificationSettingsSchema,
    handler: ({ viewer, body }, { database }) => updateNotificationSettings(database, viewer.id, body),
  }),
];
