import type { Schemas } from '@/api/types';

import { defineScene } from './defineScene';
import { clickButton, DEMO_MEMBER } from './sceneSteps';

const CURATOR = { email: 'curator@example.com' };
const DATE_RANGE_PATTERN = / – /;

defineScene('place correction', DEMO_MEMBER, async ({ page, t, capture, request }) => {
  const { items } = await request<Schemas['PlacePage']>('GET', '/places/nearby?lat=37.5637&lng=126.9853');
  await page.goto(`/place-correction/${items[0]?.id}`);
  await page.getByText(t('correction.suggestMessage')).waitFor();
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

defineScene('report decision', CURATOR, async ({ page, t, capture, lengthenNames }) => {
  await lengthenNames();
  await page.goto('/curator/reports');
  await clickButton(page, t('curator.reports.suspend'));
  await capture('curator-suspension-confirmation');
  await clickButton(page, t('common.cancel'));
  await page.getByRole('tab', { name: t('curator.reports.hidden') }).click();
  await capture('curator-hidden');
});
