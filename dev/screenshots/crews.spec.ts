import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';

import { findCrewId, openSection } from './crewSteps';
import { defineScene } from './defineScene';
import { clickButton, createNewMember, DEMO_MEMBER, matchApiPath } from './sceneSteps';

defineScene('crews tab', DEMO_MEMBER, async ({ page, t, capture, lengthenNames }) => {
  await page.goto('/crews');
  await page.getByRole('button', { name: /Market Mornings/ }).waitFor();
  await capture('crews');
  await lengthenNames();
  await page.getByRole('tab', { name: t('crew.own.title') }).click();
  await capture('crews-own');
  await page.getByRole('tab', { name: t('crew.browse.title') }).click();
  await clickButton(page, /Market Mornings/);
  await capture('crew-preview');
});

defineScene('crew list paging', DEMO_MEMBER, async ({ page, capture, request }) => {
  const { items } = await request<Schemas['CrewPage']>('GET', '/crews?limit=1');
  await page.route(matchApiPath(/^\/crews$/), async (route) => {
    const isFirstPage = !route.request().url().includes('cursor=');
    if (isFirstPage) await route.fulfill({ json: { items, nextCursor: 'next' } });
  });
  await page.goto('/crews');
  await page.getByText(items[0]?.name ?? '').waitFor();
  await page.getByRole('progressbar').waitFor();
  await capture('crews-next-page', { isLoadingExpected: true });
});

defineScene('crew invitation', {}, async ({ page, t, capture }) => {
  await page.goto(`/invite/${randomUUID()}`);
  await page.getByText(t('crew.invite.title')).waitFor();
  await capture('crew-invitation');
});

defineScene('new crew', createNewMember(), async (context) => {
  const { page, t, capture } = context;
  await page.goto('/crew/new');
  await clickButton(page, t('crew.form.submit'));
  await capture('crew-form');
  await page.getByLabel(t('crew.form.name'), { exact: true }).fill(t('crew.form.namePlaceholder'));
  await clickButton(page, t('crew.form.submit'));
  await page.getByText(t('crew.feed.emptyTitle')).waitFor();
  await page.getByText(t('crew.form.created')).waitFor({ state: 'hidden' });
  await capture('crew-feed-empty');
  await openSection(context, 'outings');
  await capture('crew-outings-empty');
  await clickButton(page, t('common.more'));
  await clickButton(page, t('crew.leave.label'));
  await page.getByText(t('crew.leave.lastMessage')).waitFor();
  await capture('crew-leave');
  await page
    .getByTestId('confirmation')
    .getByRole('button', { name: t('crew.leave.label') })
    .click();
  await page.getByRole('tab', { name: t('crew.title') }).click();
  await page.getByRole('tab', { name: t('crew.own.title') }).click();
  await capture('crews-own-empty');
});

defineScene('crew home', DEMO_MEMBER, async (context) => {
  const { page, t, capture, lengthenNames } = context;
  await page.goto(`/crew/${await findCrewId(context)}`);
  await page.getByRole('heading', { name: 'Seoul Noodle Club' }).waitFor();
  await capture('crew-feed');
  await openSection(context, 'outings');
  await capture('crew-outings');
  await lengthenNames();
  await openSection(context, 'members');
  await capture('crew-members');
  await openSection(context, 'spots');
  await capture('crew-spots');
  await clickButton(page, t('crew.spots.showMap'));
  await capture('crew-map');
});

defineScene('crew spot', DEMO_MEMBER, async (context) => {
  const { page, t, capture, request, lengthenNames } = context;
  await lengthenNames();
  await page.goto(`/crew/${await findCrewId(context)}/vote`);
  await page.getByRole('radio').first().waitFor();
  await capture('crew-vote');
  const { items } = await request<Schemas['PlaceSearchResult']>('GET', '/places/search?q=Myeongdong Kyoja');
  await page.goto(`/place/${items[0]?.id}`);
  await clickButton(page, t('crew.spots.shareToCrew'));
  await capture('crew-spot-choice');
  await clickButton(page, /Seoul Noodle Club/);
  await capture('crew-spot-note');
});

defineScene('crew map layer', DEMO_MEMBER, async ({ page, t, capture }) => {
  await page.goto('/');
  await page.getByRole('checkbox', { name: t('homeMap.layers.crew.chip') }).click();
  await capture('map-crew');
});
