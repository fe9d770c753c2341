import type { Schemas } from '@/api/types';

import { defineScene, type SceneContext } from './defineScene';
import {
  clickButton,
  clickOverlayButton,
  createNewMember,
  DEMO_MEMBER,
  EMPTY_PAGE,
  matchApiPath,
} from './sceneSteps';

const nearbyPath = matchApiPath(/^\/meetups$/);

async function openOwnMeetup({ page, t, request }: SceneContext, scope: string): Promise<void> {
  const { items } = await request<Schemas['MeetupPage']>('GET', `/me/meetups?scope=${scope}`);
  await page.goto(`/meetup/${items[0]?.id}`);
  await page.getByRole('heading', { name: t('meetup.detail.place') }).waitFor();
}

async function scrollPage({ page }: SceneContext, distance: number): Promise<void> {
  await page.mouse.move(160, 200);
  await page.mouse.wheel(0, distance);
}

defineScene('meetups tab', DEMO_MEMBER, async ({ page, t, capture, lengthenNames }) => {
  await page.goto('/meetups');
  await page.getByRole('button', { name: /금돼지식당/ }).waitFor();
  await capture('meetups');
  await clickButton(page, t('meetup.showMap'));
  await capture('meetups-map');
  await lengthenNames();
  await page.getByRole('tab', { name: t('meetup.own.title') }).click();
  await capture('meetups-own');
});

defineScene(
  'meetups tab states',
  { ...createNewMember(), storage: { locationPermission: 'denied' } },
  async ({ page, t, capture }) => {
    await page.route(nearbyPath, () => undefined);
    await page.goto('/meetups');
    await page.getByText(t('meetup.nearby.useLocation'), { exact: true }).waitFor();
    await capture('meetups-loading', { isLoadingExpected: true });
    await page.route(nearbyPath, (route) => route.abort());
    await page.getByRole('checkbox', { name: t('schedule.today') }).click();
    await page.getByText(t('common.error.connectionTitle')).waitFor();
    await capture('meetups-offline');
    await page.route(nearbyPath, (route) => route.fulfill(EMPTY_PAGE));
    await clickButton(page, t('common.retry'));
    await page.getByText(t('meetup.nearby.noMatchTitle')).waitFor();
    await capture('meetups-empty');
  },
);

defineScene('meetup for a stranger', DEMO_MEMBER, async (context) => {
  const { page, t, capture } = context;
  await page.goto('/meetups');
  await clickButton(page, /금돼지식당/);
  await capture('meetup');
  await scrollPage(context, 2000);
  await capture('meetup-place');
  await clickButton(page, t('meetup.action.request'));
  await capture('meetup-safety');
});

defineScene('meetup for its members', DEMO_MEMBER, async (context) => {
  const { page, t, capture, lengthenNames } = context;
  await lengthenNames();
  for (const scope of ['requested', 'past', 'joined', 'hosting']) {
    await openOwnMeetup(context, scope);
    await capture(`meetup-${scope}`);
  }
  await scrollPage(context, 380);
  await capture('meetup-requests');
  await clickButton(page, t('meetup.cancel.label'));
  await capture('meetup-cancel');
});

defineScene('meetup form', createNewMember(), async ({ page, t, capture, request }) => {
  await request('PATCH', '/me', { adultConfirmed: true });
  await page.goto('/meetup/new');
  await clickButton(page, t('meetup.form.submit'));
  await capture('meetup-form-empty');
  const { items } = await request<Schemas['PlaceSearchResult']>('GET', '/places/search?q=Myeongdong Kyoja');
  await page.goto(`/meetup/new?placeId=${items[0]?.id}`);
  await page.getByRole('button', { name: t('meetup.form.changePlace') }).waitFor();
  await capture('meetup-form');
  await clickButton(page, t('meetup.form.submit'));
  await clickButton(page, t('meetup.cancel.label'));
  await clickOverlayButton(page, t('meetup.cancel.label'));
  await page.getByText(t('meetup.restriction.cancelled')).waitFor();
  await page.getByText(t('meetup.form.created')).waitFor({ state: 'hidden' });
  await capture('meetup-cancelled');
});
