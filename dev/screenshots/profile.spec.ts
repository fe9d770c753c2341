import { randomUUID } from 'node:crypto';

import type { PreviewOptions } from '../preparePreview';
import { defineScene } from './defineScene';

const DEMO_ACCOUNT = { email: 'alex@example.com' };

defineScene('diary', DEMO_ACCOUNT, async ({ page, t, capture }) => {
  await page.goto('/profile');
  await page.getByRole('button', { name: t('diary.previousMonth') }).waitFor();
  await capture('profile-diary');
  await page.getByRole('radio').first().click();
  await capture('profile-diary-day');
  await page.getByRole('button', { name: t('diary.showList') }).click();
  await capture('profile-diary-list');
  await page.getByRole('searchbox').fill('paella');
  await capture('profile-diary-no-match');
});

defineScene('own map', DEMO_ACCOUNT, async ({ page, t, capture }) => {
  await page.goto('/profile');
  await page
    .getByRole('tab', { name: t('profile.tabs.map'), exact: true })
    .first()
    .click();
  await page.getByRole('button', { name: t('ownMap.filter.region') }).click();
  await capture('profile-map-regions');
  await page.getByRole('radio').nth(1).click();
  await capture('profile-map');
  await page.getByRole('checkbox', { name: t('ownMap.status.wantToGo') }).click();
  await page.getByRole('button', { name: t('ownMap.pick.title') }).click();
  await capture('pick-for-me');
  await page
    .getByRole('button', { name: t('common.close') })
    .last()
    .click();
  await page.getByText('하동관').first().scrollIntoViewIfNeeded();
  await capture('profile-want-to-go');
  await page.getByText('하동관').first().click();
  await page.getByRole('button', { name: t('bookmark.note.edit', { note: 'Go before noon.' }) }).click();
  await capture('bookmark-note');
});

defineScene('collections', DEMO_ACCOUNT, async ({ page, t, capture }) => {
  await page.goto('/profile');
  await page.getByRole('tab', { name: t('profile.tabs.collections') }).click();
  await capture('profile-collections');
  await page.getByText('Where to take visitors').click();
  await page.getByRole('tab', { name: t('collection.view.list') }).waitFor();
  await capture('collection');
  await page
    .getByRole('tab', { name: t('collection.view.map'), exact: true })
    .last()
    .click();
  await capture('collection-map');
  await page.getByRole('button', { name: t('common.more') }).click();
  await page.getByRole('button', { name: t('collection.edit') }).click();
  await capture('collection-editor');
  await page.getByRole('button', { name: t('collection.picker.title') }).click();
  await capture('collection-post-picker');
});

const NEW_ACCOUNT: PreviewOptions = {
  email: `${randomUUID()}@example.com`,
  profile: {
    displayName: 'Mina',
    tasteTags: ['noodles', 'sushi', 'spicy'],
    homeRegionId: 'KR-11',
    termsAccepted: true,
  },
};

defineScene('empty profile', NEW_ACCOUNT, async ({ page, t, capture }) => {
  await page.goto('/profile');
  await page.getByText(t('diary.empty.title')).waitFor();
  await capture('profile-empty');
});
