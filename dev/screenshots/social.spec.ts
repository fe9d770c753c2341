import type { Schemas } from '@/api/types';

import { defineScene } from './defineScene';

defineScene('feed', { email: 'alex@example.com' }, async ({ page, t, capture }) => {
  await page.goto('/feed');
  await page
    .getByRole('button', { name: t('common.more') })
    .first()
    .waitFor();
  await capture('feed-following');
  await page
    .getByRole('button', { name: t('snap.label', { name: '' }).trim() })
    .first()
    .click();
  await page.getByRole('button', { name: t('snap.next') }).click();
  await capture('snap-sequence');
  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('tab', { name: t('feed.discover') }).click();
  await capture('feed-discover');
  await page.getByRole('button', { name: t('feed.create.label') }).click();
  await capture('feed-create');
});

defineScene('people', { email: 'alex@example.com' }, async ({ page, t, capture, request }) => {
  const { items } = await request<Schemas['PersonPage']>('GET', `/users?q=${encodeURIComponent('민서')}`);
  await page.goto(`/user/${items[0]?.id}`);
  await page.getByRole('tab', { name: t('people.tabs.map') }).waitFor();
  await capture('member-posts');
  await page.getByRole('tab', { name: t('people.tabs.map') }).click();
  await capture('member-map');
  await page.getByRole('button', { name: t('common.more') }).click();
  await page.getByRole('button', { name: t('moderation.report.label') }).click();
  await page.getByRole('checkbox').first().click();
  await capture('report');

  const me = await request<Schemas['User']>('GET', '/me');
  await page.goto(`/user/${me.id}/follows`);
  await page.getByRole('tablist').waitFor();
  await capture('followers');
  await page.goto('/follow-requests');
  await page.getByRole('button', { name: t('people.requests.approve') }).waitFor();
  await capture('follow-requests');
  await page.goto('/settings/profile');
  await page.getByLabel(t('people.edit.bio')).waitFor();
  await capture('profile-edit');
});

defineScene('friends', { email: 'alex@example.com' }, async ({ page, capture }) => {
  await page.goto('/?layer=friends');
  const firstResult = page.getByTestId('map-results').getByRole('button').first();
  await firstResult.waitFor();
  await capture('map-friends');
  await firstResult.click();
  await capture('map-friends-place');
});

defineScene(
  'new member feed',
  {
    email: 'newcomer@example.com',
    profile: {
      displayName: 'Sam',
      tasteTags: ['noodles', 'sushi', 'cafe'],
      homeRegionId: 'KR-11',
      termsAccepted: true,
    },
  },
  async ({ page, t, capture }) => {
    await page.goto('/feed');
    await page.getByText(t('people.search.suggestions')).waitFor();
    await capture('feed-new-member');
    await page
      .getByRole('button', { name: t('people.search.title') })
      .first()
      .click();
    await capture('people-search');
    await page.goto('/settings/blocked');
    await page.getByText(t('moderation.blocked.emptyTitle')).waitFor();
    await capture('blocked-empty');
  },
);
