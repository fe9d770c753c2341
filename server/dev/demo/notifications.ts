import { sql } from 'kysely';
import type { Dependencies } from '../../src/dependencies.js';
import { emailNotificationJob, pushNotificationsJob } from '../../src/modules/notifications/jobs.js';
import { notify } from '../../src/modules/notifications/service.js';
import { type DemoHandle, getDemoUserId } from './accounts.js';
import { rewindClock } from './support.js';

const NEW_FOLLOWERS: [follower: DemoHandle, followee: DemoHandle][] = [
  ['niran', 'alex'],
  ['mei', 'minseo'],
  ['haruto', 'yuki'],
];

/** The other seeds fill the inboxes through the real services. This gives them the look of regular use. */
export async function seedDemoNotifications(dependencies: Dependencies): Promise<void> {
  const { database } = dependencies;
  for (const [follower, followee] of NEW_FOLLOWERS) {
    const actorId = await getDemoUserId(dependencies, follower);
    await notify(database, {
      kind: 'follow',
      recipientIds: [await getDemoUserId(dependencies, followee)],
      actorId,
      subject: { type: 'user', id: actorId },
      now: rewindClock(dependencies, { hours: 1 }).clock.now(),
    });
  }
  await sql`
    UPDATE notifications SET is_read = true
    FROM (
      SELECT id, row_number() OVER (PARTITION BY recipient_id ORDER BY created_at DESC, sequence DESC) AS rank
      FROM notifications
    ) AS ranked
    WHERE ranked.id = notifications.id AND rank > 3`.execute(database);

  // Backdated entries would otherwise arrive as live notifications and email at the first start.
  await sql`
    SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs
    WHERE task_identifier IN (${pushNotificationsJob.name}, ${emailNotificationJob.name})`.execute(database);
}
