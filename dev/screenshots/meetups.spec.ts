import type { Schemas } from '@/api/types';

import { defineScene, type SceneContext } from './defineScene';

const ALEX = { email: 'alex@example.com' };

async function openOwnMeetup({ page, request }: SceneContext, scope: string): Promise<void> {
  const { items } = await request<Schemas['MeetupPage']>('GET', `/me/meetups?scope=${scope}`);
  await page.goto(`/meetup/${items[0]?.id}`);
  await page.getByRole('heading').nth(1).waitFor();
}

async function scrollToEnd({ page }: SceneContext): Promise<void> {
  await page.mouse.move(160, 200);
  await page.mouse.wheel(0, 2000);
}

defineScene('meetups tab', ALEX, async ({ page, t, capture }) => {
  await page.goto('/meetups');
  await page.getByRole('button', { name: /금돼지식당/ }).waitFor();
  await capture('meetups');
  await page.getByRole('button', { name: t('meetup.showMap') }).click();
  await capture('meetups-map');
  await page.getByRole('checkbox', { name: t('schedule.today') }).click();
  await page.getByText(t('meetup.nearby.noMatchTitle')).waitFor();
  await capture('meetups-empty');
  await page.getByRole('tab', { name: t('meetup.own.title') }).click();
  await capture('meetups-own');
});

defineScene('meetup detail', ALEX, async (context) => {
  const { page, t, capture } = context;
  await page.goto('/meetups');
  await page.getByRole('button', { name: /금돼지식당/ }).click();
  await capture('meetup');
  await scrollToEnd(context);
  await capture('meetup-place');
  await page.getByRole('button', { name: t('meetup.action.request') }).click();
  await capture('meetup-safety');
  for (const scope of ['hosting', 'requested', 'past', 'joined']) {
    await openOwnMeetup(context, scope);
    await capture(`meetup-${scope}`);
  }
});

defineScene('meetup form', ALEX, async ({ page, t, capture, request }) => {
  await page.goto('/meetup/new');
  await page.getByRole('button', { name: t('meetup.form.submit') }).click();
  await capture('meetup-form-empty');
  const { items } = await request<Schemas['PlaceSearchResult']>('GET', '/places/search?q=Myeongdong Kyoja');
  await page.goto(`/meetup/new?placeId=${items[0]?.id}`);
  await page.getByRole('button', { name: t('meetup.form.changePlace') }).waitFor();
  await capture('meetup-form');
});
