import { once } from 'node:events';

import { addAttendee, createMeetup } from './meetups';

/** A meetup's chat with its two members. */
export async function createMeetupChat() {
  const meetup = await createMeetup();
  return { host: meetup.host, guest: await addAttendee(meetup), meetup, chatId: meetup.chatId };
}

/** Sends as `account` from another device, and resolves once the server has handled every message. */
export async function sendMessages(account, chatId, bodies) {
  const socket = new WebSocket(`${process.env.TEST_API_URL}/ws?token=${account.token}`);
  await once(socket, 'open');
  const pong = new Promise((resolve) =>
    socket.on('message', (data) => JSON.parse(data).type === 'pong' && resolve()),
  );
  for (const body of bodies) socket.send(JSON.stringify({ type: 'send', chatId, body }));
  socket.send(JSON.stringify({ type: 'ping' }));
  await pong;
  socket.close();
}

export async function listStoredBodies(account, chatId) {
  return (await account.http.get(`/chats/${chatId}/messages`)).data.items.map(({ body }) => body);
}

/** The open socket of the rendered app, if there is one. Only the app sends `language`. */
export function findAppSocket() {
  return WebSocket.instances.find(
    (socket) => socket.url.includes('language=') && socket.readyState === WebSocket.OPEN,
  );
}
