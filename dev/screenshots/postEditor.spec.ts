import type { Schemas } from '@/api/types';

import { defineScene } from './defineScene';

defineScene('post-editor', { email: 'alex@example.com' }, async ({ page, t, capture, request }) => {
  const pressButton = (name: string): Promise<void> => page.getByRole('button', { name }).last().click();
  const { items } = await request<{ items: Schemas['Place'][] }>(
    'GET',
    '/places/nearby?lat=37.5637&lng=126.9853',
  );
  await page.goto(`/post/new?placeId=${items[0]?.id}`);
  await pressButton(t('postEditor.photos.add'));
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(t('common.photo.choose'));
  await (await fileChooser).setFiles(['assets/images/icon.png', 'assets/images/icon.png']);
  await page.getByRole('radio').nth(3).click();
  for (const dish of ['칼국수', 'Mandu']) {
    await pressButton(t('postEditor.dishes.add'));
    await page.getByLabel(t('postEditor.dishes.name')).fill(dish);
    await page.getByLabel(t('postEditor.dishes.name')).blur();
  }
  await page
    .getByLabel(t('postEditor.body.label'))
    .fill('Rich broth, and the kimchi is all garlic. Go before noon.');
  await capture('post-editor');

  await pressButton(t('postEditor.places.map'));
  await capture('post-editor-map');
  await pressButton(t('postEditor.point.usePosition'));
  await capture('post-editor-point');
  await page.keyboard.press('Escape');

  await page.goto('/post/new');
  await pressButton(t('postEditor.submit.new'));
  await capture('post-editor-draft');
});

defineScene('offline', { email: 'alex@example.com' }, async ({ page, t, capture, request }) => {
  const { items } = await request<{ items: Schemas['Post'][] }>('GET', '/me/posts');
  // The post must not reach the demo database, which the other scenes share.
  await page.route('**/posts', (route) => route.abort());
  await page.goto(`/post/new?placeId=${items[0]?.placeIds[0]}`);
  await page.getByRole('radio').nth(4).click();
  await page.evaluate(() => dispatchEvent(new Event('offline')));
  await page.getByRole('button', { name: t('postEditor.submit.new') }).click();
  await capture('offline-map');
});
