import type { Schemas } from '@/api/types';

import { defineScene, type SceneContext } from './defineScene';

const alex = { email: 'alex@example.com' };

async function chooseLibraryPhoto({ page, t }: SceneContext): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('common.photo.choose') }).click();
  await (await fileChooser).setFiles('assets/images/icon.png');
}

defineScene('post detail', alex, async ({ page, t, capture, request }) => {
  const { items } = await request<Schemas['PostPage']>('GET', '/me/posts?limit=100');
  const post = items.find(({ places, commentCount }) => places.length > 1 && commentCount > 1);
  await page.goto(`/post/${post?.id}`);
  await page.getByText(post?.body ?? '').waitFor();
  await capture('post-detail');
  await page.getByRole('button', { name: post?.places[1]?.nameOriginal }).first().click();
  await page.getByLabel(t('content.comment.add')).fill('Next time, with makgeolli.');
  await page.getByText(t('content.comment.title'), { exact: true }).evaluate((node) => node.scrollIntoView());
  await capture('post-comments');
});

defineScene('snap viewer', alex, async ({ page, t, capture, request }) => {
  const { items } = await request<Schemas['SnapPage']>('GET', '/snaps?limit=100');
  const snap = items.find(({ place, commentCount }) => place && commentCount > 1);
  await page.goto(`/snap/${snap?.id}`);
  await page.getByLabel(t('snap.zoom')).waitFor();
  await capture('snap-viewer');
  await page.getByLabel(t('content.commentCount', { count: snap?.commentCount })).click();
  await capture('snap-comments');
});

defineScene('snap composer', alex, async (scene) => {
  const { page, t, capture } = scene;
  await page.goto('/snap/new');
  await page.getByLabel(t('snap.addPhoto')).waitFor();
  await capture('snap-composer-empty');
  await page.getByLabel(t('snap.addPhoto')).click();
  await chooseLibraryPhoto(scene);
  await page.getByLabel(t('snap.caption')).fill('Still steaming, and worth the queue.');
  await capture('snap-composer');
});

defineScene('story', alex, async ({ page, t, capture, request }) => {
  const me = await request<Schemas['User']>('GET', '/me');
  const [story] = (await request<Schemas['StoryPage']>('GET', `/stories?authorId=${me.id}`)).items;
  await page.goto(`/story/${story?.id}`);
  await page.getByRole('heading', { name: story?.title }).waitFor();
  await capture('story-reader');
  await page.getByText(t('story.places')).evaluate((node) => node.scrollIntoView({ block: 'center' }));
  await capture('story-reader-places');
  await page.getByLabel(t('common.more')).click();
  await page.getByRole('button', { name: t('common.edit') }).click();
  await capture('story-editor');
  await page.goto('/story/new');
  await page.getByLabel(t('story.body')).waitFor();
  await capture('story-editor-empty');
});
