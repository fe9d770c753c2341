import type { Database } from '../../database/connection.js';
import { defineScheduledJob } from '../../jobs/job.js';
import type { NotificationKind } from '../notifications/kinds.js';
import { notify } from '../notifications/service.js';
import { listMemberIds, type MeetupRow } from './repository.js';
import { getDoneCutoff } from './status.js';

interface MeetupNotice {
  kind: Extract<NotificationKind, `meetup_${string}`>;
  recipientIds: string[];
  /** Omitted for a notice that must arrive even across a block, so that nobody travels in vain. */
  actorId?: string;
  now: Date;
}

export function notifyAboutMeetup(
  transaction: Database,
  meetup: MeetupRow,
  notice: MeetupNotice,
): Promise<void> {
  const { id, placeId, localDate } = meetup;
  return notify(transaction, {
    ...notice,
    actorId: notice.actorId ?? null,
    subject: { type: 'meetup', id, placeId, visitDate: localDate },
  });
}

/** Returns false when no meetup is due. */
async function sendNextPostPrompt(transaction: Database, now: Date): Promise<boolean> {
  const meetup = await transaction
    .selectFrom('meetups')
    .selectAll()
    .where((eb) => eb.and({ isCancelled: false, isPostPromptSent: false }))
    .where('startsAt', '<=', getDoneCutoff(now))
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!meetup) return false;

  await transaction
    .updateTable('meetups')
    .set({ isPostPromptSent: true })
    .where('id', '=', meetup.id)
    .execute();
  // A meetup that nobody joined probably did not take place.
  if (meetup.attendeeCount > 1) {
    const recipientIds = await listMemberIds(transaction, meetup.id, ['accepted']);
    await notifyAboutMeetup(transaction, meetup, { kind: 'meetup_post_prompt', recipientIds, now });
  }
  return true;
}

export const sendPostPromptsJob = defineScheduledJob(
  'send_meetup_post_prompts',
  '*/5 * * * *',
  async ({ database, clock }) => {
    let hasMore = true;
    while (hasMore) {
      hasMore = await database
        .transaction()
        .execute((transaction) => sendNextPostPrompt(transaction, clock.now()));
    }
  },
);
