import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { addHours } from 'date-fns';
import { WebSocket } from 'ws';

import type { Schemas } from '@/api/types';
import { moveToPastDate } from '@/test/support/serverScripts';

import { defineScene, type SceneContext } from './defineScene';
import { createNewMember } from './sceneSteps';

type SendMessage = (body: string) => Promise<void>;

/** In Busan, away from the meetups that other scenes list. */
async function hostMeetup({ request }: SceneContext): Promise<Schemas['MeetupDetail']> {
  const { items } = await request<Schemas['PlacePage']>(
    'GET',
    '/places/nearby?lat=35.1&lng=129.03&radius=20000',
  );
  const startsAt = addHours(new Date(), 72).toISOString();
  return request('POST', '/meetups', { placeId: items[0]?.id, startsAt, seats: 4, language: 'en' });
}

/** Resolves to a function that sends as the guest, and waits until the page shows the message. */
async function admitGuest(
  { page, request }: SceneContext,
  { id, chatId }: Schemas['MeetupDetail'],
  displayName: string,
): Promise<SendMessage> {
  const apiUrl = process.env.TEST_API_URL ?? '';
  const { email, profile } = createNewMember();
  const { token, user } = await request<Schemas['Session']>('POST', '/dev/sessions', { email });
  const headers = { Authorization: `Bearer ${token}` };
  await page.request.patch(`${apiUrl}/me`, { headers, data: { ...profile, displayName } });
  await page.request.post(`${apiUrl}/meetups/${id}/members`, { headers });
  await request('PATCH', `/meetups/${id}/members/${user.id}`, { state: 'accepted' });
  return async (body) => {
    const socket = new WebSocket(`${apiUrl}/ws?token=${token}`);
    await once(socket, 'open');
    socket.send(JSON.stringify({ type: 'send', chatId, body }));
    await page.getByText(body).waitFor();
    socket.close();
  };
}

defineScene('chat', createNewMember(), async (context) => {
  const { page, t, capture, request } = context;
  const meetup = await hostMeetup(context);
  const sendAsJiwoo = await admitGuest(context, meetup, '지우');
  const sendAsAoi = await admitGuest(context, meetup, 'Aoi');
  async function sendAsHost(body: string): Promise<void> {
    await page.getByLabel(t('chat.placeholder'), { exact: true }).fill(body);
    await page.getByRole('button', { name: t('chat.send'), exact: true }).click();
    await page.getByText(t('chat.sending')).waitFor({ state: 'hidden' });
  }

  await page.goto(`/chat/${meetup.chatId}`);
  await page.getByText(t('chat.empty.title')).waitFor();
  await page.getByText(t('chat.connecting')).waitFor({ state: 'hidden' });
  await capture('chat-empty');

  await sendAsHost('Welcome, both! I’ve booked a table under Sam.');
  await sendAsHost('Anything you can’t eat?');
  await sendAsJiwoo('다 잘 먹어요!');
  await sendAsJiwoo('거기 줄이 길어서 10분쯤 일찍 가는 게 좋아요. 제가 먼저 가서 기다릴게요.');
  await sendAsAoi('辛いものは少し苦手ですが、挑戦してみます 🌶️');
  await sendAsHost('Perfect. See you at exit 3.');
  await capture('chat');
  await page.getByText('다 잘 먹어요!').click();
  await capture('chat-message-menu');
  await page.keyboard.press('Escape');
  await page.context().setOffline(true);
  await page.getByText(t('chat.offline')).waitFor();
  await capture('chat-offline');
  // The scene's other languages host at the same time with the same account.
  await page.context().setOffline(false);
  await request('POST', `/meetups/${meetup.id}/cancel`);
  await page.getByText(t('meetup.status.cancelled')).first().waitFor();
  await capture('chat-cancelled');
});

defineScene('chat of an ended meetup', createNewMember(), async (context) => {
  const { page, t, capture } = context;
  const { id, chatId } = await hostMeetup(context);
  await moveToPastDate('meetups', id, '2026-03-14');
  await page.goto(`/chat/${chatId}`);
  await page.getByText(t('meetup.status.done')).waitFor();
  await capture('chat-ended');
});

defineScene('chat of a non-member', createNewMember(), async ({ page, t, capture }) => {
  await page.goto(`/chat/${randomUUID()}`);
  await page.getByText(t('chat.unavailable.title')).waitFor();
  await capture('chat-unavailable');
});
