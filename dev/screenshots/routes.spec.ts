import type { Schemas } from '@/api/types';

import { defineScene, type SceneContext } from './defineScene';
import { clickButton, DEMO_MEMBER, matchApiPath } from './sceneSteps';

async function findRoute({ request }: SceneContext, title: string): Promise<Schemas['Route']> {
  const { items } = await request<Schemas['RoutePage']>('GET', '/routes');
  const route = items.find((item) => item.title === title);
  if (!route) throw new Error(`The demo content has no route titled ${title}`);
  return route;
}

defineScene('route detail', DEMO_MEMBER, async ({ page, t, capture, lengthenNames }) => {
  await lengthenNames();
  await page.goto('/profile');
  await page.getByRole('tab', { name: t('profile.tabs.routes') }).click();
  await page.getByText('A Saturday in old Seoul').waitFor();
  await capture('route-list');
  await page.getByText('A Saturday in old Seoul').click();
  await page.getByRole('button', { name: t('route.share') }).waitFor();
  await capture('route-detail');
  await page.getByRole('button', { expanded: false }).first().click();
  await page.evaluate(() => dispatchEvent(new Event('offline')));
  await capture('route-detail-offline');
});

defineScene('member route', { email: 'yuki@example.com' }, async ({ page, capture, request }) => {
  const { user } = await request<Schemas['Session']>('POST', '/dev/sessions', DEMO_MEMBER);
  const { items } = await request<Schemas['RoutePage']>('GET', `/routes?ownerId=${user.id}`);
  await page.goto(`/route/${items[0]?.id}`);
  await page.getByRole('button', { expanded: false }).first().click();
  await capture('route-member');
  await page.route(matchApiPath(/^\/routes\//), () => {});
  await page.reload();
  await page.getByRole('progressbar').waitFor();
  await capture('route-loading', { isLoadingExpected: true });
});

defineScene('route builder', DEMO_MEMBER, async ({ page, t, capture, lengthenNames }) => {
  await lengthenNames();
  await page.goto('/route/new');
  await page.getByText(t('route.builder.emptyTitle')).waitFor();
  await capture('route-builder-empty');
  await clickButton(page, t('route.addStops'));
  for (const index of [0, 4, 3, 5]) await page.getByRole('checkbox').nth(index).click();
  await capture('route-picker');
  await page.getByRole('tab', { name: t('route.picker.map'), exact: true }).click();
  await capture('route-picker-map');
  await clickButton(page, t('route.picker.done', { stopCount: 4, maxCount: 12 }));
  await clickButton(page, t('route.builder.shortestOrder'));
  await capture('route-builder');
  await clickButton(page, t('route.builder.next'));
  await clickButton(page, t('common.visibility.label'));
  await page.getByRole('radio').last().click();
  await capture('route-builder-details');
});

defineScene('add to route', DEMO_MEMBER, async (context) => {
  const { page, t, capture } = context;
  const { stops } = await findRoute(context, 'A Saturday in old Seoul');
  await page.goto(`/?focusPlaceId=${stops[0]?.placeId}`);
  await page.getByRole('button', { name: t('route.add.action') }).waitFor();
  await clickButton(page, t('route.add.action'));
  await page.getByText(t('route.add.included')).waitFor();
  await capture('route-add');
});

defineScene('share sheets', DEMO_MEMBER, async (context) => {
  const { page, t, capture } = context;
  await page.goto(`/route/${(await findRoute(context, 'Where I take every visitor')).id}`);
  await clickButton(page, t('route.share'));
  await page.getByText(t('share.open')).waitFor();
  await capture('share-route');
  await page.goto('/profile');
  await clickButton(page, t('share.map'));
  await page.getByText(t('share.open')).waitFor();
  await capture('share-map');
  await page.getByRole('button', { name: t('share.review'), exact: true }).click();
  await capture('share-hidden-places');
  await clickButton(page, t('share.publishPlace', { name: '' }).trim());
  await capture('share-publish');
  await page.goto('/settings/share-links');
  await page.getByText('A Saturday in old Seoul').waitFor();
  await capture('share-links');
});

defineScene('private route', DEMO_MEMBER, async (context) => {
  const { page, t, capture } = context;
  const route = await findRoute(context, 'Where I take every visitor');
  const stops = route.stops.map((stop) => ({ ...stop, postVisibility: 'private' }));
  const showRoute = async (fields: object): Promise<void> => {
    const items = [{ ...route, visibility: 'private', ...fields }];
    await page.route('**/routes?*', (request) => request.fulfill({ json: { items, nextCursor: null } }));
    await page.goto(`/route/${route.id}`);
  };

  await showRoute({ stops });
  await clickButton(page, t('route.share'));
  await capture('share-route-private');
  await showRoute({ stops: stops.slice(0, 1) });
  await page.getByRole('button', { name: t('route.addStops') }).waitFor();
  await capture('route-incomplete');
});

defineScene('shared viewer', {}, async ({ page, t, capture, request }) => {
  const { token: sessionToken } = await request<Schemas['Session']>('POST', '/dev/sessions', DEMO_MEMBER);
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
  await clickButton(page, t('share.viewer.join'));
  await capture('shared-sign-in');
  await page.goto('/s/unknown');
  await page.getByText(t('share.viewer.unavailableTitle')).waitFor();
  await capture('shared-unavailable');
});
