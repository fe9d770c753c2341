import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createMeetupChat, findAppSocket, listStoredBodies, sendMessages } from '../support/chats';
import {
  enterText,
  pressConfirmationButton,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';
import { moveToPastDate } from '../support/serverScripts';

async function openChat(hostMessages = []) {
  const chat = await createMeetupChat();
  await sendMessages(chat.host, chat.chatId, hostMessages);
  const device = await renderApp({ account: chat.guest, path: `/chat/${chat.chatId}` });
  await screen.findByLabelText('Message');
  await waitFor(() => expect(screen.queryByText('Connecting to the chat…')).not.toBeOnTheScreen());
  return { ...chat, device };
}

async function sendFromApp(body) {
  await enterText('Message', body);
  await pressControl('Send');
}

const waitUntilAcknowledged = () =>
  waitFor(() => expect(screen.queryByText(/^Send(ing|s when)/)).not.toBeOnTheScreen());

it('sends a message and shows the reply live', async () => {
  const { host, chatId } = await openChat();

  await sendFromApp('안녕하세요');
  await waitUntilAcknowledged();
  await sendMessages(host, chatId, ['See you at seven']);

  expect(await screen.findByText('See you at seven')).toBeOnTheScreen();
  expect(await listStoredBodies(host, chatId)).toEqual(['안녕하세요', 'See you at seven']);
});

it('disables the send box offline, then catches up and keeps the draft', async () => {
  const { host, chatId, device } = await openChat(['Before']);
  await enterText('Message', 'Draft');

  await device.setOnline(false);
  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  await sendMessages(host, chatId, ['Missed']);
  await device.setOnline(true);

  expect(await screen.findByText('Missed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Draft');
});

it('shows and stores a message once when the connection drops before its acknowledgement', async () => {
  const { host, chatId } = await openChat();
  const socket = findAppSocket();
  socket.removeAllListeners('message');

  await sendFromApp('Only once');
  await waitFor(async () => expect(await listStoredBodies(host, chatId)).toHaveLength(1));
  socket.terminate();

  await waitUntilAcknowledged();
  expect(screen.getAllByText('Only once')).toHaveLength(1);
  expect(await listStoredBodies(host, chatId)).toEqual(['Only once']);
});

it('sends a message after a restart when it never left the phone', async () => {
  const { host, chatId, device } = await openChat();
  findAppSocket().send = () => {};
  await sendFromApp('Running late');

  await restartApp(device, '/settings');

  await waitFor(async () => expect(await listStoredBodies(host, chatId)).toEqual(['Running late']));
});

it('keeps the text of the send box after a restart', async () => {
  const { chatId, device } = await openChat();
  await enterText('Message', 'Half a thought');

  await restartApp(device, `/chat/${chatId}`);

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

it('leaves the send box empty after a restart once its text was sent', async () => {
  const { chatId, device } = await openChat();
  await sendFromApp('Complete');

  await restartApp(device, `/chat/${chatId}`);

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
});

it('keeps a refused message, with the reason and a way to delete it', async () => {
  const { guest, chatId } = await createMeetupChat();
  await sendMessages(guest, chatId, Array(120).fill('Earlier'));
  await renderApp({ account: guest, path: `/chat/${chatId}` });

  await sendFromApp('One too many');
  await screen.findByText('Not sent. Tap to retry.');
  await pressControl(/One too many/);

  expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
  await pressControl('Delete');
  await waitFor(() => expect(screen.queryByText('One too many')).not.toBeOnTheScreen());
});

it('loads older messages at the top of the list', async () => {
  await openChat(Array.from({ length: 55 }, (_, index) => `Message ${index}`));
  const getRows = () => screen.getByTestId('messages').props.data;
  expect(getRows()).toHaveLength(50);

  await act(async () => fireEvent(screen.getByTestId('messages'), 'endReached'));

  await waitFor(() => expect(getRows().at(-1).message.body).toBe('Message 0'));
});

it('marks the messages that it shows as read', async () => {
  const { guest, chatId } = await openChat(['Hello']);

  await waitFor(async () => expect((await guest.http.get(`/chats/${chatId}`)).data.unreadCount).toBe(0));
});

it("counts live messages on the meetup's chat button", async () => {
  const { host, guest, meetup, chatId } = await createMeetupChat();
  await renderApp({ account: guest, path: `/meetup/${meetup.id}` });
  await screen.findByRole('button', { name: 'Group chat' });

  await sendMessages(host, chatId, ['Hello', 'Anyone here?']);

  expect(await screen.findByRole('button', { name: 'Group chat, 2 unread' })).toBeOnTheScreen();
});

it('opens an unread chat from the Meetups tab', async () => {
  const { host, guest, chatId } = await createMeetupChat();
  await renderApp({ account: guest, path: '/meetups' });
  await sendMessages(host, chatId, ['Running late']);

  await pressControl(/^New messages/);

  expect(await screen.findByText('Running late')).toBeOnTheScreen();
});

it("hides a member's messages after a block from the message menu", async () => {
  await openChat(['Rude remark']);

  await pressControl(/Rude remark/);
  await pressControl('Block Host');
  await pressConfirmationButton('Block');

  await waitFor(() => expect(screen.queryByText('Rude remark')).not.toBeOnTheScreen());
});

it('closes the conversation when the member is removed', async () => {
  const { host, guest, meetup } = await openChat(['Hello']);

  await host.http.patch(`/meetups/${meetup.id}/members/${guest.user.id}`, { state: 'declined' });

  expect(await screen.findByText('You’re not in this chat')).toBeOnTheScreen();
});

it('replaces the number of people going once the meetup is cancelled', async () => {
  const { host, meetup } = await openChat();
  await screen.findByText('Meetup chat · 2 going');

  await host.http.post(`/meetups/${meetup.id}/cancel`);

  expect(await screen.findByText('Meetup chat · Cancelled')).toBeOnTheScreen();
});

it('replaces the number of people going once the meetup is done', async () => {
  const { guest, meetup, chatId } = await createMeetupChat();
  await moveToPastDate('meetups', meetup.id, '2026-03-14');

  await renderApp({ account: guest, path: `/chat/${chatId}` });

  expect(await screen.findByText('Meetup chat · Ended')).toBeOnTheScreen();
});
