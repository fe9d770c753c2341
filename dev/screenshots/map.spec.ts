import { randomUUID } from 'node:crypto';

import type { Locator } from '@playwright/test';

import type { Schemas } from '@/api/types';
import type { LayerId } from '@/components/home-map/layers';

import { defineScene, type SceneContext } from './defineScene';
import { DEMO_MEMBER } from './sceneSteps';

const NEARBY_REQUESTS = /\/places\/(nearby|sample)/;

function getChip({ page, t }: SceneContext, id: LayerId): Locator {
  return page.getByRole('checkbox', { name: t(`homeMap.layers.${id}.chip`), exact: true });
}

defineScene('map', DEMO_MEMBER, async (context) => {
  const { page, t, capture } = context;
  await page.goto('/');
  const firstResult = page.getByTestId('map-results').getByRole('button').first();
  await firstResult.waitFor();
  await capture('map');
  await firstResult.click();
  await capture('map-place');
  await page
    .getByTestId('place-sheet')
    .getByRole('button', { name: t('place.directions.title') })
    .click();
  await capture('map-directions');
  await page.keyboard.press('Escape');

  await getChip(context, 'popular').click();
  await page.getByRole('button', { name: t('homeMap.layers.popular.title') }).click();
  await capture('map-popular');
  await page.keyboard.press('Escape');
  await getChip(context, 'new').click();
  await capture('map-new');
  await getChip(context, 'own').click();
  await capture('map-own');
  await context.page.context().setOffline(true);
  await capture('map-offline');
});

defineScene('map visits', DEMO_MEMBER, async ({ page, capture, request, lengthenNames }) => {
  const { items } = await request<Schemas['PostPage']>('GET', '/me/posts');
  await lengthenNames();
  await page.goto(`/?focusPlaceId=${items[0]?.placeIds[0]}`);
  await page.getByTestId('visit').first().waitFor();
  await capture('map-visits');
});

defineScene(
  'map first run',
  {
    email: `${randomUUID()}@example.com`,
    profile: {
      displayName: 'Mina',
      tasteTags: ['noodles', 'sushi', 'cafe'],
      homeRegionId: 'KR-11',
      termsAccepted: true,
    },
    storage: { locationPermission: 'denied' },
  },
  async ({ page, t, capture }) => {
    await page.goto('/');
    await page.getByText(t('homeMap.firstPlace.title')).waitFor();
    await capture('map-first-run');
  },
);

defineScene(
  'map abroad',
  { ...DEMO_MEMBER, storage: { position: '52.52,13.405' } },
  async ({ page, t, capture }) => {
    await page.goto('/');
    await page.getByText(t('homeMap.outsideDiscovery')).waitFor();
    await capture('map-outside-discovery');
  },
);

defineScene('map error', DEMO_MEMBER, async ({ page, t, capture }) => {
  await page.route(NEARBY_REQUESTS, (route) => route.abort());
  await page.goto('/');
  const retryButton = page.getByRole('button', { name: t('common.retry') });
  await retryButton.waitFor();
  // Starts at the edge, because a drag that starts on a pin does not move the preview's map.
  await page.mouse.move(10, 300);
  await page.mouse.down();
  await page.mouse.move(130, 260, { steps: 10 });
  await page.mouse.up();
  const searchButton = page.getByRole('button', { name: t('homeMap.searchArea') });
  await searchButton.waitFor();
  await capture('map-error');
  await page.route(NEARBY_REQUESTS, () => {});
  await searchButton.click();
  await capture('map-loading', { isLoadingExpected: true });
});
