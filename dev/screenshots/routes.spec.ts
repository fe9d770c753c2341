import type { Schemas } from '@/api/types';

import { defineScene, type SceneContext } from './defineScene';

const ALEX = { email: 'alex@example.com' };

async function findRoute({ request }: SceneContext, title: string): Promise<Schemas['Route']> {
  const { items } = await request<Schemas['RoutePage']>('GET', '/routes');
  const route = items.find((item) => item.title === title);
  if (!route) throw new Error(`The demo content has no route titled ${title}`);
  return route;
}

defineScene('route detail', ALEX, async ({ page, t, capture }) => {
  await page.goto('/profile');
  await page.getByRole('tab', { name: t('profile.tabs.routes') }).click();
  await page.getByText('A Saturday in old Seoul').waitFor();
  await capture('route-list');
  await page.getByText('A Saturday in old Seoul').click();
  await page.getByRole('button', { name: t('route.share') }).waitFor();
  await capture('route-detail');
  await page.getByRole('button', { expanded: false }).first().click();
  await capture('route-detail-stop');
});

defineScene('route builder', ALEX, async ({ page, t, capture }) => {
  await page.goto('/route/new');
  await page.getByText(t('route.builder.emptyTitle')).waitFor();
  await capture('route-builder-empty');
  await page.getByRole('button', { name: t('route.addStops') }).click();
  for (const index of [0, 4, 3, 5]) await page.getByRole('checkbox').nth(index).click();
  await capture('route-picker');
  await page.getByRole('tab', { name: t('route.picker.map'), exact: true }).click();
  await capture('route-picker-map');
  await page.getByRole('button', { name: t('route.picker.done', { stopCount: 4, maxCount: 12 }) }).click();
  await page.getByRole('button', { name: t('route.builder.shortestOrder') }).click();
  await capture('route-builder');
  await page.getByRole('button', { name: t('route.builder.next') }).click();
  await page.getByRole('button', { name: t('common.visibility.label') }).click();
  await page.getByRole('radio').last().click();
  await capture('route-builder-details');
});

defineScene('add to route', ALEX, async (context) => {
  const { page, t, capture } = context;
  const { stops } = await findRoute(context, 'A Saturday in old Seoul');
  await page.goto(`/?focusPlaceId=${stops[0]?.placeId}`);
  await page.getByRole('button', { name: t('route.add.action') }).waitFor();
  await capture('route-add-button');
  await page.getByRole('button', { name: t('route.add.action') }).click();
  await page.getByText(t('route.add.included')).waitFor();
  await capture('route-add');
});

defineScene('share sheets', ALEX, async (context) => {
  const { page, t, capture } = context;
  await page.goto(`/route/${(await findRoute(context, 'Where I take every visitor')).id}`);
  await page.getByRole('button', { name: t('route.share') }).click();
  await page.getByText(t('share.open')).waitFor();
  await capture('share-route');
  await page.goto('/profile');
  await page.getByRole('button', { name: t('share.map') }).click();
  await page.getByText(t('share.open')).waitFor();
  await capture('share-map');
  await page.getByRole('button', { name: t('share.review'), exact: true }).click();
  await capture('share-hidden-places');
  await page.goto('/settings/share-links');
  await page.getByText('A Saturday in old Seoul').waitFor();
  await capture('share-links');
});

defineScene('shared viewer', {}, async ({ page, t, capture, request }) => {
  const { token: sessionToken } = await request<Schemas['Session']>('POST', '/dev/sessions', ALEX);
  const response = await page.request.post(`${process.env.TEST_API_URL}/share-links`, {
    headers: { Authorization: `Bearer ${sessionToken}` },
    data: { targetType: 'map' },
  });
  const { token } = (await response.json()) as Schemas['ShareLink'];

  await page.goto(`/s/${token}`);
  await page.getByText(t('share.viewer.join')).waitFor();
  await capture('shared-map');
  await page.getByRole('tab', { name: t('share.viewer.routes') }).click();
  await page.getByText('A Saturday in old Seoul').click();
  await capture('shared-route');
  await page.getByRole('button', { name: t('share.viewer.join') }).click();
  await capture('shared-sign-in');
  await page.goto('/s/unknown');
  await page.getByText(t('share.viewer.unavailableTitle')).waitFor();
  await capture('shared-unavailable');
});
