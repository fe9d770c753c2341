import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { createPage, type Page } from '../../http/pagination.js';
import { createNotFoundProblem } from '../../http/problem.js';
import type { Language } from '../../language.js';
import { mapUserSummary } from '../users/mapper.js';
import { isChatMessageVisible, isUnblocked } from '../visibility/conditions.js';
import type { Chat, ChatMessage, ChatMessageQuery } from './schemas.js';
import { mapSubject, selectChats } from './subject.js';
import { selectUnreadMessages } from './unread.js';

const MAX_UNREAD_COUNT = 100;

/** The inner join leaves out the messages of deleted accounts. */
export function selectMessages(database: Database) {
  return database
    .selectFrom('chatMessages')
    .innerJoin('users', 'users.id', 'chatMessages.authorId')
    .selectAll('chatMessages')
    .select(['users.id as userId', 'users.displayName', 'users.avatarKey']);
}

type MessageRow = Awaited<ReturnType<ReturnType<typeof selectMessages>['execute']>>[number];

export function mapMessage(row: MessageRow): ChatMessage {
  return {
    chatId: row.chatId,
    id: row.id,
    sequence: row.sequence,
    userId: row.userId,
    user: mapUserSummary({ ...row, id: row.userId }),
    body: row.body,
    at: row.createdAt.toISOString(),
    clientMessageId: row.clientMessageId,
    hidden: row.hidden,
    isRemoved: row.isRemoved,
  };
}

/** Throws a 404 unless `userId` is a current member. */
export async function assertMember(database: Database, chatId: string, userId: string): Promise<void> {
  const membership = await database
    .selectFrom('chatMembers')
    .select('userId')
    .where((eb) => eb.and({ chatId, userId }))
    .executeTakeFirst();
  if (!membership) throw createNotFoundProblem('chat');
}

export async function getMessageSequence(
  database: Database,
  chatId: string,
  messageId: string,
): Promise<number> {
  const message = await database
    .selectFrom('chatMessages')
    .select('sequence')
    .where((eb) => eb.and({ chatId, id: messageId }))
    .executeTakeFirst();
  if (!message) throw createNotFoundProblem('message');
  return message.sequence;
}

export async function getChat(
  database: Database,
  viewerId: string,
  chatId: string,
  language: Language,
): Promise<Chat> {
  const unreadMessages = selectUnreadMessages(viewerId).limit(MAX_UNREAD_COUNT);
  const row = await selectChats(database)
    .innerJoin('chatMembers', 'chatMembers.chatId', 'chats.id')
    .select([
      sql<number>`(SELECT count(*) FROM chat_members AS members WHERE members.chat_id = chats.id)`.as(
        'memberCount',
      ),
      sql<number>`(SELECT count(*) FROM ${unreadMessages} AS unread)`.as('unreadCount'),
    ])
    .where('chats.id', '=', chatId)
    .where('chatMembers.userId', '=', viewerId)
    .executeTakeFirst();
  if (!row) throw createNotFoundProblem('chat');
  const { memberCount, unreadCount } = row;
  return { id: chatId, subject: mapSubject(row, language), memberCount, unreadCount };
}

/** The items of a page are oldest first, in either direction of paging. */
export async function listMessages(
  database: Database,
  viewerId: string,
  chatId: string,
  { after, cursor, limit }: ChatMessageQuery,
): Promise<Page<ChatMessage>> {
  await assertMember(database, chatId, viewerId);
  const boundarySequence =
    cursor?.[0] ?? (after ? await getMessageSequence(database, chatId, after) : undefined);
  let query = selectMessages(database)
    .where('chatId', '=', chatId)
    .where(isChatMessageVisible(viewerId))
    .orderBy('sequence', after ? 'asc' : 'desc')
    .limit(limit + 1);
  if (boundarySequence !== undefined) query = query.where('sequence', after ? '>' : '<', boundarySequence);

  const { items, nextCursor } = createPage(await query.execute(), limit, (row) => [row.sequence]);
  return { items: (after ? items : items.toReversed()).map(mapMessage), nextCursor };
}

/** A message with the ids of the current members who may see it, or undefined once it is gone. */
export async function findMessageDelivery(database: Database, messageId: string) {
  const recipients = database
    .selectFrom('chatMembers')
    .select('chatMembers.userId')
    .where(sql<boolean>`chat_members.chat_id = chat_messages.chat_id`)
    .where(isChatMessageVisible(sql.ref('chatMembers.userId')));
  const row = await selectMessages(database)
    .select(sql<string[]>`ARRAY${recipients}`.as('recipientIds'))
    .where('chatMessages.id', '=', messageId)
    .executeTakeFirst();
  return row && { message: mapMessage(row), recipientIds: row.recipientIds };
}

/** With `subjectUserId`, leaves out the members who have a block with that user. */
export async function listMemberIds(
  database: Database,
  chatId: string,
  subjectUserId: string | null,
): Promise<string[]> {
  const members = await database
    .selectFrom('chatMembers')
    .select('userId')
    .where('chatId', '=', chatId)
    .where(isUnblocked(subjectUserId, 'chatMembers.userId'))
    .execute();
  return members.map(({ userId }) => userId);
}
