import { defineScene } from './defineScene';
import { clickButton, createNewMember, DEMO_MEMBER } from './sceneSteps';

defineScene('inbox', DEMO_MEMBER, async ({ page, t, capture }) => {
  // Keeps the demo account's entries unread for the other scenes.
  await page.route('**/notifications/read', (route) => route.abort());
  await page.goto('/notifications');
  await page.getByRole('heading', { name: t('notifications.title') }).waitFor();
  await capture('notifications');
  await clickButton(page, t('notifications.settings.title'));
  await page.getByRole('switch').first().waitFor();
  await capture('notification-settings');
});

defineScene('empty inbox', createNewMember(), async ({ page, t, capture }) => {
  await page.goto('/notifications');
  await page.getByText(t('notifications.empty.title')).waitFor();
  await capture('notifications-empty');
});
