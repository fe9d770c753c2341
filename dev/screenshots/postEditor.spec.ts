import type { Schemas } from '@/api/types';

import { defineScene, type SceneContext } from './defineScene';
import { clickButton, clickOverlayButton, createNewMember, DEMO_MEMBER, matchApiPath } from './sceneSteps';

/** Opens the editor at a nearby place, and adds two photos and a rating. */
async function startPost({ page, t, request }: SceneContext): Promise<void> {
  const { items } = await request<Schemas['PlacePage']>('GET', '/places/nearby?lat=37.5637&lng=126.9853');
  await page.goto(`/post/new?placeId=${items[0]?.id}`);
  await clickOverlayButton(page, t('postEditor.photos.add'));
  const fileChooser = page.waitForEvent('filechooser');
  await clickOverlayButton(page, t('common.photo.choose'));
  await (await fileChooser).setFiles(['assets/images/icon.png', 'assets/images/icon.png']);
  await page.getByRole('button', { name: t('postEditor.photos.label', { number: 2 }) }).waitFor();
  await page.getByRole('radio').nth(3).click();
}

defineScene('post editor', DEMO_MEMBER, async (context) => {
  const { page, t, capture, lengthenNames } = context;
  await lengthenNames();
  await startPost(context);
  for (const dish of ['칼국수', 'Mandu']) {
    await clickOverlayButton(page, t('postEditor.dishes.add'));
    await page.getByLabel(t('postEditor.dishes.name')).fill(dish);
    await page.getByLabel(t('postEditor.dishes.name')).blur();
  }
  await page.getByLabel(t('postEditor.body.label')).fill('Rich broth, and the kimchi is all garlic.');
  await capture('post-editor');

  await clickOverlayButton(page, t('postEditor.places.map'));
  await clickOverlayButton(page, t('postEditor.point.usePosition'));
  await capture('post-editor-point');
  await page.keyboard.press('Escape');
  await page.getByText(t('postEditor.point.add')).waitFor({ state: 'hidden' });
  await clickButton(page, t('common.close'));
  await capture('post-editor-close');

  await page.goto('/post/new');
  await clickOverlayButton(page, t('postEditor.submit.new'));
  await capture('post-editor-draft');
});

defineScene('upload queue', createNewMember(), async (context) => {
  const { page, t, capture } = context;
  await startPost(context);
  await page.evaluate(() => dispatchEvent(new Event('offline')));
  await clickOverlayButton(page, t('postEditor.submit.new'));
  await page.getByRole('tab', { name: t('common.tabs.profile') }).click();
  await capture('offline-diary');
  await clickButton(page, t('common.rating', { rating: 4 }));
  await capture('post-pending');

  await page.route('**/media', (route) => route.fulfill({ status: 415 }));
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await page.getByText(t('offline.notice.photosFailed', { count: 2 })).waitFor();
  await capture('post-photos-failed');
  await clickOverlayButton(page, t('offline.discard.label'));
  await capture('post-discard-photos');
});

defineScene('refused post', createNewMember(), async (context) => {
  const { page, t, capture } = context;
  // The server words the refusal itself.
  await page.route(matchApiPath(/^\/posts$/), (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), tagIds: ['unknown'] } }),
  );
  await startPost(context);
  await clickOverlayButton(page, t('postEditor.submit.new'));
  await page.getByRole('tab', { name: t('common.tabs.profile') }).click();
  await clickButton(page, t('common.rating', { rating: 4 }));
  await page.getByRole('button', { name: t('offline.discard.label') }).waitFor();
  await capture('post-refused');
});
