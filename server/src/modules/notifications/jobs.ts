import { z } from 'zod';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../clock.js';
import type { Database } from '../../database/connection.js';
import { defineJob, defineScheduledJob } from '../../jobs/job.js';
import type { LabelMap } from '../../language.js';
import { mapNotification } from './mapper.js';
import { selectNotifications } from './queries.js';

const RETENTION_MS = 90 * DAY_MS;

const MAIL_FOOTER: LabelMap = {
  en: 'Open Platepin for the details.',
  ko: '자세한 내용은 Platepin 앱에서 확인해 주세요.',
  ja: '詳しくは Platepin アプリでご確認ください。',
};

/** The entries that are still visible, each in its recipient's language. */
async function loadDeliveries(database: Database, ids: string[]) {
  const rows = await selectNotifications(database)
    .innerJoin('users as recipients', 'recipients.id', 'notifications.recipientId')
    .select(['recipients.email', 'recipients.language'])
    .where('notifications.id', 'in', ids)
    .execute();
  return rows.map((row) => ({
    ...mapNotification(row, row.language),
    recipient: { id: row.recipientId, email: row.email, language: row.language },
  }));
}

/** One job per email, so that a retry repeats neither a push nor another recipient's email. */
export const emailNotificationJob = defineJob({
  name: 'email_notification',
  queueName: 'mail',
  payload: z.object({ id: z.uuid() }),
  async run({ id }, { database, mailer }) {
    for (const { recipient, title, body } of await loadDeliveries(database, [id])) {
      const text = `${title}\n${body}\n\n${MAIL_FOOTER[recipient.language]}\n`;
      await mailer.send({ to: recipient.email, subject: title, text });
    }
  },
});

export const pushNotificationsJob = defineJob({
  name: 'push_notifications',
  payload: z.object({ ids: z.array(z.uuid()) }),
  async run({ ids }, { database, pushGateway }) {
    for (const { recipient, title, body } of await loadDeliveries(database, ids)) {
      await pushGateway.send(recipient.id, title, body);
    }
  },
});

export const deleteExpiredNotificationsJob = defineScheduledJob(
  'delete_expired_notifications',
  '*/10 * * * *',
  async ({ database, clock }) => {
    const now = clock.now();
    await database
      .deleteFrom('notifications')
      .where('createdAt', '<', addMilliseconds(now, -RETENTION_MS))
      .execute();
    await database
      .deleteFrom('pushMessages')
      .where('createdAt', '<', addMilliseconds(now, -MINUTE_MS))
      .execute();
  },
);
