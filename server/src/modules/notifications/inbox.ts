import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { executePrepared } from '../../database/prepared.js';
import { createPage, type Page } from '../../http/pagination.js';
import { createNotFoundProblem } from '../../http/problem.js';
import type { Language } from '../../language.js';
import { isNotificationVisible } from './conditions.js';
import { mapNotification } from './mapper.js';
import { selectNotifications } from './queries.js';
import type { Notification, NotificationQuery } from './schemas.js';

const MAX_UNREAD_COUNT = 100;
const sortKeys = sql`(notifications.created_at, notifications.sequence)`;

/** Newest first. */
export async function listNotifications(
  database: Database,
  recipientId: string,
  language: Language,
  { cursor, limit }: NotificationQuery,
): Promise<Page<Notification>> {
  let query = selectNotifications(database)
    .where('recipientId', '=', recipientId)
    .orderBy('notifications.createdAt', 'desc')
    .orderBy('sequence', 'desc')
    .limit(limit + 1);
  if (cursor) query = query.where(sql<boolean>`${sortKeys} < (${sql.join(cursor)})`);

  const { items, nextCursor } = createPage(await executePrepared(database, query), limit, (row) => [
    row.createdAt,
    row.sequence,
  ]);
  return { items: items.map((row) => mapNotification(row, language)), nextCursor };
}

export async function countUnreadNotifications(database: Database, recipientId: string) {
  const query = database
    .selectFrom('notifications')
    .select('id')
    .where('recipientId', '=', recipientId)
    .where(sql<boolean>`NOT is_read`)
    .where(isNotificationVisible())
    .limit(MAX_UNREAD_COUNT);
  const rows = await executePrepared(database, query);
  return { unreadCount: rows.length };
}

/** Marks `notificationId` and every older entry as read. An entry that arrived since stays unread. */
export async function markNotificationsRead(
  database: Database,
  recipientId: string,
  notificationId: string,
): Promise<void> {
  const newest = await database
    .selectFrom('notifications')
    .select(['createdAt', 'sequence'])
    .where((eb) => eb.and({ recipientId, id: notificationId }))
    .executeTakeFirst();
  if (!newest) throw createNotFoundProblem('notification');
  await database
    .updateTable('notifications')
    .set({ isRead: true })
    .where('recipientId', '=', recipientId)
    .where(sql<boolean>`NOT is_read AND ${sortKeys} <= (${newest.createdAt}, ${newest.sequence})`)
    .execute();
}
