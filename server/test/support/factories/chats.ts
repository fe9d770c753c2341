import { addChatMember, createChat } from '../../../src/modules/chat/membership.js';
import { sendMessage } from '../../../src/modules/chat/service.js';
import type { TestServer } from '../server.js';
import { createMember, type Member } from './users.js';

/** A chat with two members. */
export async function createChatPair(server: TestServer) {
  const sender = await createMember(server, { displayName: 'Sender' });
  const receiver = await createMember(server, { displayName: 'Receiver' });
  const chatId = await createChat(server.database, sender.id);
  await addChatMember(server.database, chatId, receiver.id);
  return { chatId, sender, receiver };
}

export async function createMessages(server: TestServer, chatId: string, author: Member, bodies: string[]) {
  for (const body of bodies) await sendMessage(server.dependencies, author.id, { chatId, body });
}

export async function fetchMessages(member: Member, chatId: string, query = {}) {
  return (await member.client.get(`/chats/${chatId}/messages`).query(query).expect(200)).body;
}

export const getBodies = (messages: { body: string }[]) => messages.map(({ body }) => body);
