/** Meetups and crews call these inside the transaction that changes their own membership. */
import type { Database } from '../../database/connection.js';
import { publishEvents } from '../../database/events.js';

/** Returns the id of a new chat whose only member is `userId`. */
export async function createChat(transaction: Database, userId: string): Promise<string> {
  const { id } = await transaction
    .insertInto('chats')
    .defaultValues()
    .returning('id')
    .executeTakeFirstOrThrow();
  await addChatMember(transaction, id, userId);
  return id;
}

/** Serialises the transaction with the chat's messages and membership changes. Undefined for a missing chat. */
export function lockChat(transaction: Database, chatId: string) {
  return transaction
    .selectFrom('chats')
    .select('lastSequence')
    .where('id', '=', chatId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Idempotent. The member can read earlier messages, which do not count as unread. */
export async function addChatMember(transaction: Database, chatId: string, userId: string): Promise<void> {
  const chat = await lockChat(transaction, chatId);
  const addedMember = await transaction
    .insertInto('chatMembers')
    .values({ chatId, userId, lastReadSequence: chat?.lastSequence ?? 0 })
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .executeTakeFirst();
  if (addedMember)
    await publishEvents(transaction, [{ type: 'member_change', chatId, userId, change: 'joined' }]);
}

async function deleteMembers(transaction: Database, chatId: string, userId?: string): Promise<void> {
  await lockChat(transaction, chatId);
  const removedMembers = await transaction
    .deleteFrom('chatMembers')
    .where((eb) => eb.and({ chatId, userId }))
    .returning(['chatId', 'userId'])
    .execute();
  await publishEvents(
    transaction,
    removedMembers.map((member) => ({ type: 'member_change', ...member, change: 'left' })),
  );
}

/** Idempotent. Reading, sending and live delivery end with the commit. */
export function removeChatMember(transaction: Database, chatId: string, userId: string): Promise<void> {
  return deleteMembers(transaction, chatId, userId);
}

/** Deletes the chat with its messages, and tells each member. Delete the row that references it first. */
export async function deleteChat(transaction: Database, chatId: string): Promise<void> {
  await deleteMembers(transaction, chatId);
  await transaction.deleteFrom('chats').where('id', '=', chatId).execute();
}
