import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';

import { defineScene, type SceneContext } from './defineScene';
import { clickButton, clickOverlayButton, createNewMember, DEMO_MEMBER } from './sceneSteps';

async function openMemberProfile({ page, t, request }: SceneContext): Promise<void> {
  const { items } = await request<Schemas['PersonPage']>('GET', `/users?q=${encodeURIComponent('민서')}`);
  await page.goto(`/user/${items[0]?.id}`);
  await page.getByRole('tab', { name: t('people.tabs.map') }).waitFor();
}

defineScene('member profile', DEMO_MEMBER, async (scene) => {
  const { page, t, capture } = scene;
  await openMemberProfile(scene);
  await capture('member-posts');
  await page.getByRole('tab', { name: t('people.tabs.map') }).click();
  await capture('member-map');
  await page.goto(`/user/${randomUUID()}`);
  await page.getByText(t('common.unavailable.title')).waitFor();
  await capture('member-unavailable');
});

defineScene('own people', DEMO_MEMBER, async ({ page, t, capture, request, lengthenNames }) => {
  const me = await request<Schemas['User']>('GET', '/me');
  await lengthenNames();
  await page.goto('/profile');
  const followersButton = page.getByRole('button', { name: t('people.lists.followers.title') });
  await followersButton.waitFor();
  await capture('own-profile');
  await page.goto(`/user/${me.id}/follows`);
  await page.getByRole('tablist').waitFor();
  await capture('followers');
  await page.goto('/follow-requests');
  await page.getByRole('button', { name: t('people.requests.approve') }).waitFor();
  await capture('follow-requests');
});

defineScene('people search', createNewMember(), async ({ page, t, capture }) => {
  await page.goto('/people');
  await page.getByText(t('people.search.suggestions')).waitFor();
  await capture('people-search');
  await page.getByRole('searchbox').fill('zzz');
  await page.getByText(t('people.search.emptyTitle')).waitFor();
  await capture('people-search-empty');
});

defineScene('report and block', createNewMember(), async (scene) => {
  const { page, t, capture, lengthenNames } = scene;
  await lengthenNames();
  await openMemberProfile(scene);
  await clickButton(page, t('common.more'));
  await capture('member-menu');
  await clickButton(page, t('moderation.report.label'));
  await clickButton(page, t('moderation.report.submit'));
  await capture('report');
  await clickOverlayButton(page, t('common.close'));
  await clickButton(page, t('common.more'));
  await clickButton(page, t('moderation.block.confirm'));
  await capture('block-confirmation');
  await clickOverlayButton(page, t('moderation.block.confirm'));
  await page.waitForURL((url) => !url.pathname.startsWith('/user/'));
  await page.goto('/settings/blocked');
  await page.getByText(t('moderation.blocked.unblock')).waitFor();
  await capture('blocked');
  await page.getByText(t('moderation.blocked.unblock')).click();
  await page.getByText(t('moderation.blocked.emptyTitle')).waitFor();
  await capture('blocked-empty');
});
