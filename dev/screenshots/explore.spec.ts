import type { Page } from '@playwright/test';

import type { Schemas } from '@/api/types';

import { defineScene } from './defineScene';

const ALEX = { email: 'alex@example.com' };
const CURATOR = { email: 'curator@example.com' };
const DATE_RANGE_PATTERN = / – /;

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

defineScene('explore', ALEX, async ({ page, t, capture }) => {
  await page.goto('/explore');
  await page.getByText(t('explore.galleries.featured')).waitFor();
  await capture('explore');
  await page.mouse.move(10, 300);
  await page.mouse.wheel(0, 900);
  await capture('explore-festivals');
  await clickButton(page, t('explore.galleries.featured'));
  await capture('gallery');
  await clickButton(page, t('explore.galleries.showMap'));
  await capture('gallery-map');
});

defineScene('all galleries', ALEX, async ({ page, t, capture }) => {
  await page.goto('/gallery');
  await page.getByRole('heading', { name: t('explore.galleries.title') }).waitFor();
  await capture('galleries');
});

defineScene('festivals', ALEX, async ({ page, capture }) => {
  await page.goto('/festival');
  await page.getByText(DATE_RANGE_PATTERN).first().waitFor();
  await capture('festivals');
  await clickButton(page, DATE_RANGE_PATTERN);
  await capture('festival');
});

defineScene('place correction', ALEX, async ({ page, t, capture, request }) => {
  const { items } = await request<Schemas['PlacePage']>('GET', '/places/nearby?lat=37.5637&lng=126.9853');
  await page.goto(`/place/${items[0]?.id}`);
  await clickButton(page, t('correction.suggest'));
  await capture('place-correction');
});

defineScene('curator queues', CURATOR, async ({ page, t, capture }) => {
  await page.goto('/curator');
  await page.getByText(t('curator.review')).waitFor();
  await capture('curator');
  for (const screen of ['reports', 'suggestions', 'suspensions', 'actions'] as const) {
    await clickButton(page, t(`curator.${screen}.title`));
    await capture(`curator-${screen}`);
    await clickButton(page, t('common.back'));
  }
});

defineScene('gallery editor', CURATOR, async ({ page, t, capture }) => {
  await page.goto('/curator/galleries');
  await page.getByText(t('curator.galleries.new')).waitFor();
  await capture('curator-galleries');
  await clickButton(page, t('curator.galleries.published'));
  await capture('gallery-editor');
  await clickButton(page, t('curator.galleries.addPosts'));
  await capture('gallery-post-picker');
  await page.keyboard.press('Escape');
  await page.getByRole('tab', { name: t('curator.galleries.details') }).click();
  await capture('gallery-editor-details');
});

defineScene('festival editor', CURATOR, async ({ page, t, capture }) => {
  await page.goto('/curator/festivals');
  await clickButton(page, DATE_RANGE_PATTERN);
  await capture('festival-editor');
  await clickButton(page, t('correction.map.pick'));
  await capture('festival-position');
});
