import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';

import { defineScene } from './defineScene';
import { DEMO_MEMBER, matchApiPath } from './sceneSteps';

defineScene('search', DEMO_MEMBER, async ({ page, t, capture }) => {
  await page.goto('/search');
  const field = page.getByRole('searchbox');
  const mapButton = page.getByRole('button', { name: t('search.showMap'), exact: true });
  await field.fill('냉면');
  await field.press('Enter');
  await mapButton.waitFor();
  await capture('search-dish');
  await field.fill('yakitroi in Shinjuku');
  await field.press('Enter');
  await page.getByText(t('search.corrected', { text: 'yakitori in Shinjuku' })).waitFor();
  await capture('search-area');
  await mapButton.click();
  await capture('search-map');
  await field.fill('zzqxv');
  await page.getByText(t('place.search.emptyTitle')).waitFor();
  await capture('search-empty');
  await field.fill('');
  await capture('search');
  await page.route(matchApiPath(/^\/places\/search/), (route) => route.abort());
  await field.fill('paella');
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await capture('search-offline');
  await field.fill('명동');
  await page.getByText(t('search.offlineResults')).waitFor();
  await capture('search-offline-matches');
});

defineScene('place detail', DEMO_MEMBER, async ({ page, t, capture, request }) => {
  const { items } = await request<Schemas['PlaceSearchResult']>('GET', '/places/search?q=Myeongdong Kyoja');
  const path = `/place/${items[0]?.id}`;
  await page.goto(path);
  await page.getByRole('heading', { name: t('placeDetail.posts.title'), exact: true }).waitFor();
  await capture('place');
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 800);
  await capture('place-posts');

  // The seed places have none of the optional facts of an imported record.
  const importedFacts: Partial<Schemas['Place']> = {
    source: 'openstreetmap',
    isApproximate: false,
    address: '서울특별시 중구 명동10길 29',
    branch: '본점',
    openingHours: 'Mo-Fr 10:30-15:00,17:00-21:00; Sa,Su 10:30-21:00; PH off',
    website: 'https://example.com/menu',
    diets: [{ id: 'halal', source: 'members' }],
  };
  await page.route(`**/places/${items[0]?.id}`, async (route) => {
    await route.fulfill({ response: await route.fetch(), json: { ...items[0], ...importedFacts } });
  });
  await page.goto(path);
  await page.getByText(t('placeDetail.website')).scrollIntoViewIfNeeded();
  await capture('place-facts');
  await page.getByRole('button', { name: t('placeDetail.taxi.open') }).click();
  await capture('place-taxi');
  await page.goto(`/place/${randomUUID()}`);
  await page.getByRole('heading').first().waitFor();
  await capture('place-missing');
});
