import { expect, it } from 'vitest';
import { createChatPair, createMessages, fetchMessages } from './support/factories/chats.js';
import { addMember, createCrew } from './support/factories/crews.js';
import { addAttendee, createMeetup } from './support/factories/meetups.js';
import { createBlock } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

async function listUnreadChats(member) {
  return (await member.client.get('/me/unread-chats').expect(200)).body.chats;
}

async function arrangeUnreadChat() {
  const pair = await createChatPair(server);
  await createMessages(server, pair.chatId, pair.sender, ['Hello']);
  return pair;
}

it('lists unread chats with their subjects, newest message first', async () => {
  const [crew, meetup] = [await createCrew(server), await createMeetup(server)];
  const member = await addAttendee(server, meetup, await addMember(server, crew));
  await createMessages(server, crew.chatId, crew.owner, ['Earlier']);
  server.clock.advance(1000);
  await createMessages(server, meetup.chatId, meetup.host, ['Later', 'Latest']);

  expect(await listUnreadChats(member)).toMatchObject([
    { id: meetup.chatId, subject: { type: 'meetup', id: meetup.id } },
    { id: crew.chatId, subject: { type: 'crew', id: crew.id, name: crew.name } },
  ]);
});

it('leaves out a chat that has been read', async () => {
  const { chatId, receiver } = await arrangeUnreadChat();
  const [message] = (await fetchMessages(receiver, chatId)).items;

  await receiver.client.put(`/chats/${chatId}/read`).send({ messageId: message.id });

  expect(await listUnreadChats(receiver)).toEqual([]);
});

it("ignores the member's own messages", async () => {
  const { sender } = await arrangeUnreadChat();

  expect(await listUnreadChats(sender)).toEqual([]);
});

it('ignores messages across a block', async () => {
  const { sender, receiver } = await arrangeUnreadChat();

  await createBlock(server, receiver, sender);

  expect(await listUnreadChats(receiver)).toEqual([]);
});
