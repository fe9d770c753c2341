import { sql } from 'kysely';
import { addMilliseconds, DAY_MS } from '../../clock.js';
import type { Database } from '../../database/connection.js';
import { enqueueJob, enqueueJobs } from '../../jobs/job.js';
import { isUnblocked } from '../visibility/conditions.js';
import { emailNotificationJob, pushNotificationsJob } from './jobs.js';
import { KINDS, type NotificationKind } from './kinds.js';
import type { SubjectType } from './subjects.js';

interface Subject {
  type: SubjectType;
  id: string;
}

/** What the entry opens. For the follow kinds, it is the acting user. */
type KindAndSubject =
  | {
      kind: Extract<NotificationKind, `meetup_${string}`>;
      /** `visitDate` is the meetup's calendar date in the place's time zone. */
      subject: { type: 'meetup'; id: string; placeId: string; visitDate: string };
    }
  | {
      kind: Extract<NotificationKind, `${'crew' | 'outing'}_${string}`>;
      /** `name` is the crew's name or the outing's title. */
      subject: { type: 'crew' | 'outing'; id: string; name: string };
    }
  | { kind: Exclude<NotificationKind, `${'meetup' | 'crew' | 'outing'}_${string}`>; subject: Subject };

type NotificationInput = KindAndSubject & {
  recipientIds: string[];
  /** Null when no member caused it. */
  actorId: string | null;
  commentId?: string;
  now: Date;
};

/**
 * Writes an inbox entry per recipient in a fixed number of queries. After the commit, jobs call the push gateway
 * and send any email. Skips the actor, recipients with a block on either side, and those who muted the kind.
 */
export async function notify(transaction: Database, input: NotificationInput): Promise<void> {
  const { kind, recipientIds, actorId, commentId, now } = input;
  const subject: Subject & { name?: string; placeId?: string; visitDate?: string } = input.subject;
  const { category, title, isDeduplicated, isEmailed } = KINDS[kind];
  // An entry is deleted with its actor's account, which must not take a cancellation notice along.
  const namedActorId = title.en.includes('{actor}') ? actorId : null;
  const deduplicationKey = isDeduplicated ? `${kind}:${actorId}:${subject.id}` : null;

  const { rows } = await sql<{ id: string }>`
    INSERT INTO notifications (
      recipient_id, kind, actor_id, subject_type, subject_id, subject_name, place_id, visit_date,
      comment_id, deduplication_key, created_at
    )
    SELECT
      users.id, ${kind}, ${namedActorId}, ${subject.type}, ${subject.id}, ${subject.name ?? null},
      ${subject.placeId ?? null}, ${subject.visitDate ?? null}, ${commentId ?? null}, ${deduplicationKey}, ${now}
    FROM users
    WHERE users.id = ANY(${recipientIds.filter((id) => id !== actorId)})
      AND ${isUnblocked(actorId, 'users.id')}
      AND NOT EXISTS (
        SELECT FROM muted_notification_categories WHERE user_id = users.id AND category = ${category}
      )
    ON CONFLICT (recipient_id, deduplication_key) DO UPDATE SET created_at = excluded.created_at, is_read = false
      WHERE notifications.created_at <= ${addMilliseconds(now, -DAY_MS)}
    RETURNING id`.execute(transaction);
  if (rows.length === 0) return;

  await enqueueJob(transaction, pushNotificationsJob, { ids: rows.map(({ id }) => id) });
  if (isEmailed) await enqueueJobs(transaction, emailNotificationJob, rows);
}
