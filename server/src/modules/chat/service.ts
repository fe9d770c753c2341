import { sql } from 'kysely';
import { MINUTE_MS } from '../../clock.js';
import type { Database } from '../../database/connection.js';
import { publishEvents } from '../../database/events.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { consumeRateLimit, type RateLimit } from '../rate-limits/service.js';
import { lockChat } from './membership.js';
import { assertMember, getMessageSequence, mapMessage, selectMessages } from './queries.js';
import type { ChatMessage, ChatMessageInput } from './schemas.js';

const MESSAGE_LIMIT: RateLimit = {
  name: 'chat_messages_per_user_minute',
  maxRequests: 120,
  windowMs: MINUTE_MS,
};

/**
 * Stores the message, which every process delivers after the commit. A resend stores and delivers
 * nothing, and returns the earlier message so that the caller can acknowledge it.
 */
export async function sendMessage(
  dependencies: Dependencies,
  authorId: string,
  { chatId, body, clientMessageId }: ChatMessageInput,
): Promise<{ duplicate?: ChatMessage }> {
  const { database, clock } = dependencies;
  await consumeRateLimit(dependencies, MESSAGE_LIMIT, authorId);
  return runTransaction(database, async (transaction) => {
    await lockChat(transaction, chatId);
    await assertMember(transaction, chatId, authorId);
    if (clientMessageId) {
      const row = await selectMessages(transaction)
        .where((eb) => eb.and({ authorId, chatId, clientMessageId }))
        .executeTakeFirst();
      if (row) return { duplicate: mapMessage(row) };
    }

    const { lastSequence } = await transaction
      .updateTable('chats')
      .set('lastSequence', sql`last_sequence + 1`)
      .where('id', '=', chatId)
      .returning('lastSequence')
      .executeTakeFirstOrThrow();
    const { id } = await transaction
      .insertInto('chatMessages')
      .values({ chatId, sequence: lastSequence, authorId, clientMessageId, body, createdAt: clock.now() })
      .returning('id')
      .executeTakeFirstOrThrow();
    await publishEvents(transaction, [{ type: 'message', chatId, messageId: id }]);
    return {};
  });
}

/** Marks the messages up to `messageId` as read. The mark never moves back. */
export async function markChatRead(
  database: Database,
  userId: string,
  chatId: string,
  messageId: string,
): Promise<void> {
  await assertMember(database, chatId, userId);
  const sequence = await getMessageSequence(database, chatId, messageId);
  await database
    .updateTable('chatMembers')
    .set('lastReadSequence', sequence)
    .where((eb) => eb.and({ chatId, userId }))
    .where('lastReadSequence', '<', sequence)
    .execute();
}

/** For moderation. Open chat screens drop or restore the message after the commit. */
export async function setChatMessageHidden(
  transaction: Database,
  messageId: string,
  hidden: boolean,
): Promise<void> {
  const message = await transaction
    .updateTable('chatMessages')
    .set({ hidden })
    .where('id', '=', messageId)
    .returning('chatId')
    .executeTakeFirst();
  if (message)
    await publishEvents(transaction, [{ type: 'message_change', chatId: message.chatId, messageId }]);
}
