import { defineScene } from './defineScene';
import { clickButton, createNewMember, DEMO_MEMBER, EMPTY_PAGE, matchApiPath } from './sceneSteps';

defineScene('feed', DEMO_MEMBER, async ({ page, t, capture }) => {
  await page.goto('/feed');
  await page.getByLabel(t('common.more')).first().waitFor();
  await capture('feed-following');
  await clickButton(page, t('snap.label', { name: '' }).trim());
  await clickButton(page, t('snap.next'));
  await capture('snap-sequence');
  await clickButton(page, t('common.close'));
  await page.getByRole('tab', { name: t('feed.discover') }).click();
  await capture('feed-discover');
  await clickButton(page, t('feed.create.label'));
  await capture('feed-create');
});

defineScene('new member feed', createNewMember(), async ({ page, t, capture, lengthenNames }) => {
  await lengthenNames();
  await page.goto('/feed');
  await page.getByText(t('people.search.suggestions')).waitFor();
  await capture('feed-new-member');
  await page.getByRole('tab', { name: t('feed.discover') }).click();
  await capture('feed-long-names');
});

defineScene('feed states', DEMO_MEMBER, async ({ page, t, capture }) => {
  const feedPath = matchApiPath(/^\/feed\//);
  await page.route(feedPath, () => undefined);
  await page.goto('/feed');
  await page.getByLabel(t('feed.newSnap')).waitFor();
  await capture('feed-loading', { isLoadingExpected: true });
  await page.route(feedPath, (route) => route.abort());
  await page.getByRole('tab', { name: t('feed.discover') }).click();
  await page.getByText(t('common.error.connectionTitle')).waitFor();
  await capture('feed-offline');
  await page.route(feedPath, (route) => route.fulfill(EMPTY_PAGE));
  await clickButton(page, t('common.retry'));
  await page.getByText(t('feed.empty.discover.title')).waitFor();
  await capture('feed-empty');
});

defineScene('friends', DEMO_MEMBER, async ({ page, capture }) => {
  await page.goto('/?layer=friends');
  const firstResult = page.getByTestId('map-results').getByRole('button').first();
  await firstResult.waitFor();
  await capture('map-friends');
  await firstResult.click();
  await capture('map-friends-place');
});
