import type { Schemas } from '@/api/types';

import { defineScene, type SceneContext } from './defineScene';

const ALEX = { email: 'alex@example.com' };

async function openSection({ page, t }: SceneContext, name: 'spots' | 'outings' | 'members'): Promise<void> {
  await page.getByRole('tab', { name: t(`crew.sections.${name}`) }).click();
}

async function openOwnCrew({ page, request }: SceneContext): Promise<void> {
  const { items } = await request<Schemas['CrewPage']>('GET', '/crews?q=Seoul Noodle Club');
  await page.goto(`/crew/${items[0]?.id}`);
  await page.getByRole('heading', { name: 'Seoul Noodle Club' }).waitFor();
}

defineScene('crews tab', ALEX, async ({ page, t, capture }) => {
  await page.goto('/crews');
  const card = page.getByRole('button', { name: /Market Mornings/ });
  await card.waitFor();
  await capture('crews');
  await card.click();
  await capture('crew-preview');
  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  await page.getByRole('tab', { name: t('crew.own.title') }).click();
  await capture('crews-own');
  await page.getByRole('button', { name: t('crew.createShort'), exact: true }).click();
  await capture('crew-form');
});

defineScene('crew home', ALEX, async (context) => {
  const { page, t, capture } = context;
  const goBack = (): Promise<void> =>
    page.getByRole('button', { name: t('common.back'), exact: true }).click();
  await openOwnCrew(context);
  await capture('crew-feed');
  await openSection(context, 'members');
  await capture('crew-members');
  await openSection(context, 'spots');
  await capture('crew-spots');
  await page.getByRole('button', { name: t('crew.spots.showMap') }).click();
  await capture('crew-map');
  await goBack();
  await openSection(context, 'outings');
  await capture('crew-outings');
  await page.getByText(t('crew.vote.title')).click();
  await capture('crew-vote');
  await goBack();
  await page.getByRole('button', { name: /Kalguksu night/ }).click();
  await capture('outing');
  await goBack();
  await page.getByRole('button', { name: t('outing.plan') }).click();
  await capture('outing-form');
});

defineScene('outing reviews', ALEX, async ({ page, t, capture, request }) => {
  const crews = await request<Schemas['CrewPage']>('GET', '/crews?q=Seoul Noodle Club');
  const outings = await request<Schemas['OutingPage']>('GET', `/crews/${crews.items[0]?.id}/outings`);
  await page.goto(`/outing/${outings.items.at(-1)?.id}`);
  await page
    .getByRole('heading', { name: t('outing.reviews.title') })
    .evaluate((heading) => heading.scrollIntoView());
  await capture('outing-reviews');
});

defineScene('crew map layer', ALEX, async ({ page, t, capture }) => {
  await page.goto('/');
  await page.getByRole('checkbox', { name: t('homeMap.layers.crew.chip') }).click();
  await capture('map-crew');
});
