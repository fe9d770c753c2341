import type { Schemas } from '@/api/types';

import { defineScene, type SceneContext } from './defineScene';
import { clickButton, clickOverlayButton, DEMO_MEMBER, matchApiPath } from './sceneSteps';

async function chooseLibraryPhoto({ page, t }: SceneContext): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, t('common.photo.choose'));
  await (await fileChooser).setFiles('assets/images/icon.png');
}

defineScene('snap viewer', DEMO_MEMBER, async ({ page, t, capture, request, lengthenNames }) => {
  const { items } = await request<Schemas['SnapPage']>('GET', '/snaps?limit=100');
  const snap = items.find(({ place, commentCount }) => place && commentCount > 1);
  await lengthenNames();
  await page.goto(`/snap/${snap?.id}`);
  await page.getByLabel(t('snap.zoom')).waitFor();
  await capture('snap-viewer');
  await page.getByLabel(t('content.commentCount', { count: snap?.commentCount })).click();
  await page.route(matchApiPath(/\/comments$/), (route) =>
    route.request().method() === 'POST' ? route.abort() : route.fallback(),
  );
  // A click waits until the sheet has stopped moving.
  await page.getByLabel(t('content.comment.add')).click();
  await page.getByLabel(t('content.comment.add')).fill('Next time, with makgeolli.');
  await clickButton(page, t('content.comment.send'));
  await capture('snap-comments');
});

defineScene('snap composer', DEMO_MEMBER, async (scene) => {
  const { page, t, capture } = scene;
  await page.goto('/snap/new');
  await clickButton(page, t('content.publish'));
  await capture('snap-composer-empty');
  await page.getByLabel(t('snap.addPhoto')).click();
  await chooseLibraryPhoto(scene);
  await page.getByLabel(t('snap.caption')).fill('Still steaming, and worth the queue.');
  await page.getByLabel(t('snap.changePhoto')).waitFor();
  await capture('snap-composer');
  await page.route(matchApiPath(/^\/media$/), (route) => route.abort());
  await clickButton(page, t('content.publish'));
  await page.getByText(t('common.error.connection')).waitFor();
  await capture('snap-composer-offline');
});

defineScene('story reader', DEMO_MEMBER, async ({ page, t, capture, request }) => {
  const me = await request<Schemas['User']>('GET', '/me');
  const [story] = (await request<Schemas['StoryPage']>('GET', `/stories?authorId=${me.id}`)).items;
  await page.goto(`/story/${story?.id}`);
  await page.getByRole('heading', { name: story?.title }).first().waitFor();
  await capture('story-reader');
  await page.getByText(t('story.places')).evaluate((node) => node.scrollIntoView({ block: 'center' }));
  await capture('story-reader-places');
  await page.getByLabel(t('common.more')).click();
  await clickOverlayButton(page, t('common.edit'));
  await capture('story-editor');
  await page.route(matchApiPath(/^\/stories\/[^/]+$/), (route) =>
    route.fulfill({ json: { ...story, hidden: true } }),
  );
  await page.goto(`/story/${story?.id}`);
  await page.getByText(t('content.underReviewMessage')).waitFor();
  await capture('story-under-review');
});

defineScene('story editor', DEMO_MEMBER, async ({ page, t, capture }) => {
  await page.goto('/story/new');
  await page.getByLabel(t('story.body')).waitFor();
  await capture('story-editor-empty');
  await page.getByLabel(t('story.body')).fill('We queued for an hour.');
  await clickButton(page, t('content.publish'));
  await capture('story-editor-invalid');
});
