import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { addHours } from 'date-fns';
import { WebSocket } from 'ws';

import type { Schemas } from '@/api/types';

import type { PreviewOptions } from '../preparePreview';
import { defineScene, type SceneContext } from './defineScene';

function createNewAccount(displayName = 'Robin'): PreviewOptions {
  return {
    email: `${randomUUID()}@example.com`,
    profile: {
      displayName,
      tasteTags: ['noodles', 'sushi', 'spicy'],
      homeRegionId: 'KR-11',
      termsAccepted: true,
    },
  };
}

interface Guest {
  requestToJoin: (meetupId: string) => Promise<unknown>;
  sendMessage: (chatId: string, body: string) => Promise<void>;
  userId: string;
}

async function createGuest({ page, request }: SceneContext, displayName: string): Promise<Guest> {
  const apiUrl = process.env.TEST_API_URL ?? '';
  const { email, profile } = createNewAccount(displayName);
  const { token, user } = await request<Schemas['Session']>('POST', '/dev/sessions', { email });
  const headers = { Authorization: `Bearer ${token}` };
  await page.request.patch(`${apiUrl}/me`, { headers, data: profile });
  return {
    userId: user.id,
    requestToJoin: (meetupId) => page.request.post(`${apiUrl}/meetups/${meetupId}/members`, { headers }),
    async sendMessage(chatId, body) {
      const socket = new WebSocket(`${apiUrl}/ws?token=${token}`);
      await once(socket, 'open');
      socket.send(JSON.stringify({ type: 'send', chatId, body }));
      await page.getByText(body).waitFor();
      socket.close();
    },
  };
}

/** In Busan, away from the meetups that other scenes list. */
async function hostMeetup({ page, request }: SceneContext): Promise<Schemas['MeetupDetail']> {
  const { items } = await request<Schemas['PlacePage']>(
    'GET',
    '/places/nearby?lat=35.1&lng=129.03&radius=20000',
  );
  // The variants can share the account, so each takes its own time to avoid a clash.
  const startsAt = addHours(new Date(), page.viewportSize()?.width ?? 0).toISOString();
  return request('POST', '/meetups', { placeId: items[0]?.id, startsAt, seats: 4, language: 'en' });
}

defineScene('notifications', { email: 'alex@example.com' }, async ({ page, t, capture }) => {
  // Keeps the demo account's entries unread for the other scenes.
  await page.route('**/notifications/read', (route) => route.abort());
  await page.goto('/feed');
  await page.getByRole('button', { name: t('notifications.title') }).click();
  await page.getByRole('heading', { name: t('notifications.title') }).waitFor();
  await capture('notifications');
  await page.getByRole('button', { name: t('notifications.settings.title') }).click();
  await page.getByRole('switch').first().waitFor();
  await capture('notification-settings');
});

defineScene('empty inbox', createNewAccount(), async ({ page, t, capture }) => {
  await page.goto('/notifications');
  await page.getByText(t('notifications.empty.title')).waitFor();
  await capture('notifications-empty');
});

defineScene('chat', createNewAccount(), async (context) => {
  const { page, t, capture, request } = context;
  const meetup = await hostMeetup(context);
  const chatId = meetup.chatId ?? '';
  const [jiwoo, aoi] = await Promise.all([createGuest(context, '지우'), createGuest(context, 'Aoi')]);
  async function admitGuest(guest: Guest): Promise<void> {
    await guest.requestToJoin(meetup.id);
    await request('PATCH', `/meetups/${meetup.id}/members/${guest.userId}`, { state: 'accepted' });
  }
  async function sendOwnMessage(body: string): Promise<void> {
    await page.getByLabel(t('chat.placeholder'), { exact: true }).fill(body);
    await page.getByRole('button', { name: t('chat.send'), exact: true }).click();
    await page.getByText(t('chat.sending')).waitFor({ state: 'hidden' });
  }

  const toast = page.getByTestId('toastAnimatedContainer').getByRole('button');
  await page.goto(`/chat/${chatId}`);
  await page.getByText(t('chat.empty.title')).waitFor();
  await page.getByText(t('chat.connecting')).waitFor({ state: 'hidden' });
  await admitGuest(jiwoo);
  await admitGuest(aoi);
  await toast.waitFor();
  await capture('chat-empty');

  await sendOwnMessage('Welcome, both! I’ve booked a table under Robin.');
  await sendOwnMessage('Anything you can’t eat?');
  await jiwoo.sendMessage(chatId, '다 잘 먹어요!');
  await jiwoo.sendMessage(chatId, '거기 줄이 길어서 10분쯤 일찍 가는 게 좋아요. 제가 먼저 가서 기다릴게요.');
  await aoi.sendMessage(chatId, '辛いものは少し苦手ですが、挑戦してみます 🌶️');
  await sendOwnMessage('Perfect. See you at exit 3.');
  await toast.waitFor({ state: 'hidden' });
  await capture('chat');
  await page.getByText('다 잘 먹어요!').click();
  await capture('chat-message-menu');
  await page.keyboard.press('Escape');
  await page.context().setOffline(true);
  await page.getByText(t('chat.offline')).waitFor();
  await capture('chat-offline');
});
