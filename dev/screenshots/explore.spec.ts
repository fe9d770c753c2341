import { defineScene } from './defineScene';
import { clickButton, DEMO_MEMBER, EMPTY_PAGE, matchApiPath } from './sceneSteps';

const DATE_RANGE_PATTERN = / – /;

defineScene('explore', DEMO_MEMBER, async ({ page, t, capture }) => {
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

defineScene('all galleries', DEMO_MEMBER, async ({ page, t, capture }) => {
  await page.goto('/gallery');
  await page.getByRole('heading', { name: t('explore.galleries.title') }).waitFor();
  await capture('galleries');
});

defineScene('festivals', DEMO_MEMBER, async ({ page, capture }) => {
  await page.goto('/festival');
  await page.getByText(DATE_RANGE_PATTERN).first().waitFor();
  await capture('festivals');
  await clickButton(page, DATE_RANGE_PATTERN);
  await capture('festival');
});

defineScene('explore states', DEMO_MEMBER, async ({ page, t, capture }) => {
  const listPaths = matchApiPath(/^\/(galleries|festivals|stories)$/);
  await page.route(listPaths, () => undefined);
  await page.goto('/explore');
  await page.getByText(t('explore.festivals.title')).waitFor();
  await capture('explore-loading', { isLoadingExpected: true });
  await page.route(listPaths, (route) => route.abort());
  await page.reload();
  await page.getByText(t('common.error.connectionTitle')).waitFor();
  await capture('explore-offline');
  await page.route(listPaths, (route) => route.fulfill(EMPTY_PAGE));
  await page.reload();
  await page.getByText(t('explore.galleries.emptyTitle')).waitFor();
  await capture('explore-empty');
});
