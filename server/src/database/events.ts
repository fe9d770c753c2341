import { sql } from 'kysely';
import type { Database } from './connection.js';

export const EVENT_CHANNEL = 'platepin_events';

export interface MemberChangeEvent {
  type: 'member_change';
  chatId: string;
  userId: string;
  change: 'joined' | 'left';
}

export interface SubjectChangeEvent {
  type: 'subject_change';
  chatId: string;
  subjectType: 'meetup' | 'crew';
  subjectId: string;
  /** Whose membership changed. They are told even when they are not in the chat. */
  affectedUserId?: string;
}

/** What server processes tell each other. An event holds ids only; its receiver reads the current rows. */
export type DatabaseEvent =
  | { type: 'session_end'; userId: string; sessionId: string }
  | { type: 'push'; userId: string; pushMessageId: string }
  | { type: 'message' | 'message_change'; chatId: string; messageId: string }
  | MemberChangeEvent
  | SubjectChangeEvent;

/** In a transaction, the events are published on commit. Every process receives events in commit order. */
export async function publishEvents(database: Database, events: DatabaseEvent[]): Promise<void> {
  const payloads = events.map((event) => JSON.stringify(event));
  await sql`SELECT pg_notify(${EVENT_CHANNEL}, payload) FROM unnest(${payloads}::text[]) AS payload`.execute(
    database,
  );
}
