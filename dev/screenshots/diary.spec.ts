import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';

import { defineScene } from './defineScene';
import { clickButton, clickOverlayButton, createNewMember, DEMO_MEMBER, matchApiPath } from './sceneSteps';

defineScene('diary', DEMO_MEMBER, async ({ page, t, capture, lengthenNames }) => {
  await lengthenNames();
  await page.goto('/profile');
  await page.getByRole('button', { name: t('diary.previousMonth') }).waitFor();
  await capture('profile-diary');
  await clickButton(page, t('diary.showList'));
  await capture('profile-diary-list');
  await page.getByRole('searchbox').fill('paella');
  await capture('profile-diary-no-match');
});

defineScene('empty profile', createNewMember(), async ({ page, t, capture }) => {
  await page.goto('/profile');
  await page.getByText(t('diary.empty.title')).waitFor();
  await capture('profile-empty');
  await page.getByRole('tab', { name: t('profile.tabs.routes') }).click();
  await capture('route-list-empty');
  await clickButton(page, t('share.map'));
  await page.getByText(t('share.toggleOff')).waitFor();
  await capture('share-map-empty');
  await page.goto('/settings/share-links');
  await page.getByText(t('share.links.emptyTitle')).waitFor();
  await capture('share-links-empty');
});

defineScene('post detail', DEMO_MEMBER, async ({ page, t, capture, request, lengthenNames }) => {
  const { items } = await request<Schemas['PostPage']>('GET', '/me/posts?limit=100');
  const post = items.find(({ places, commentCount }) => places.length > 1 && commentCount > 1);
  await lengthenNames();
  await page.goto(`/post/${post?.id}`);
  await page.getByText(post?.body ?? '').waitFor();
  await capture('post-detail');
  await clickButton(page, post?.places[1]?.nameOriginal ?? '');
  await page.getByLabel(t('content.comment.add')).fill('Next time, with makgeolli.');
  await page.getByText(t('content.comment.title'), { exact: true }).evaluate((node) => node.scrollIntoView());
  await capture('post-comments');
  await clickButton(page, t('common.more'));
  await clickOverlayButton(page, t('common.delete'));
  await capture('post-delete');

  await page.goto(`/post/${randomUUID()}`);
  await page.getByText(t('common.unavailable.title')).waitFor();
  await capture('post-unavailable');
  await page.route(matchApiPath(/^\/posts\//), () => {});
  await page.reload();
  await page.getByRole('progressbar').waitFor();
  await capture('post-loading', { isLoadingExpected: true });
});
