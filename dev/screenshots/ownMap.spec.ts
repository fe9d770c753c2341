import { defineScene } from './defineScene';
import { DEMO_MEMBER } from './sceneSteps';

defineScene('own map', DEMO_MEMBER, async ({ page, t, capture }) => {
  await page.goto('/profile');
  await page
    .getByRole('tab', { name: t('profile.tabs.map'), exact: true })
    .first()
    .click();
  await page.getByRole('button', { name: t('ownMap.filter.region') }).click();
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

defineScene('collections', DEMO_MEMBER, async ({ page, t, capture, lengthenNames }) => {
  await lengthenNames();
  await page.goto('/profile');
  await page.getByRole('tab', { name: t('profile.tabs.collections') }).click();
  await page.getByText('Where to take visitors').scrollIntoViewIfNeeded();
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
