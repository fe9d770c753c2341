import type { Schemas } from '@/api/types';

import { findCrewId } from './crewSteps';
import { defineScene } from './defineScene';
import { clickButton, DEMO_MEMBER } from './sceneSteps';

defineScene('outing', DEMO_MEMBER, async (context) => {
  const { page, t, capture, lengthenNames } = context;
  await lengthenNames();
  await page.goto(`/crew/${await findCrewId(context)}?section=outings`);
  await clickButton(page, /Kalguksu night/);
  await capture('outing');
  await page.goBack();
  await clickButton(page, t('outing.plan'));
  await page.getByText(t('outing.form.spots')).waitFor();
  await capture('outing-form');
});

defineScene('outing reviews', DEMO_MEMBER, async (context) => {
  const { page, t, capture, request } = context;
  const { items } = await request<Schemas['OutingPage']>(
    'GET',
    `/crews/${await findCrewId(context)}/outings`,
  );
  await page.goto(`/outing/${items.at(-1)?.id}`);
  await page.getByRole('tab', { name: t('outing.reviews.title') }).waitFor();
  await capture('outing-reviews');
  await clickButton(page, t('outing.reviews.write'));
  await capture('outing-review-visibility');
});
