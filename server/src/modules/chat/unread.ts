import { expressionBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import type { DB } from '../../database/schema.js';
import type { Language } from '../../language.js';
import { isChatMessageVisible } from '../visibility/conditions.js';
import type { UnreadChats } from './schemas.js';
import { mapSubject, selectChats } from './subject.js';

/** A subquery for a query that has the viewer's row of `chat_members`. */
export function selectUnreadMessages(viewerId: string) {
  return expressionBuilder<DB>()
    .selectFrom('chatMessages')
    .select('chatMessages.createdAt')
    .where(sql<boolean>`chat_messages.chat_id = chat_members.chat_id`)
    .where(sql<boolean>`chat_messages.sequence > chat_members.last_read_sequence`)
    .where('chatMessages.authorId', '<>', viewerId)
    .where(isChatMessageVisible(viewerId));
}

/** The chat with the newest unread message comes first. */
export async function listUnreadChats(
  database: Database,
  viewerId: string,
  language: Language,
): Promise<UnreadChats> {
  const latestMessage = selectUnreadMessages(viewerId).orderBy('chatMessages.sequence', 'desc').limit(1);
  const rows = await selectChats(database)
    .innerJoin('chatMembers', 'chatMembers.chatId', 'chats.id')
    .innerJoinLateral(latestMessage.as('latestMessage'), (join) => join.onTrue())
    .where('chatMembers.userId', '=', viewerId)
    .orderBy('latestMessage.createdAt', 'desc')
    .execute();
  return { chats: rows.map((row) => ({ id: row.id, subject: mapSubject(row, language) })) };
}
