import { defineScene } from './defineScene';
import { clickButton, DEMO_MEMBER } from './sceneSteps';

defineScene('settings', DEMO_MEMBER, async ({ page, t, capture }) => {
  await page.goto('/settings');
  await page.getByText('alex@example.com').waitFor();
  await capture('settings');
  await clickButton(page, t('settings.theme.label'));
  await capture('settings-theme');
  await page.keyboard.press('Escape');
  await page
    .getByText(/^Platepin \d*/)
    .last()
    .scrollIntoViewIfNeeded();
  await capture('settings-about');
  await page.getByText('alex@example.com').click();
  await capture('settings-sign-out');
  await clickButton(page, t('common.cancel'));
  await clickButton(page, t('account.deletion.label'));
  await page.getByRole('checkbox').click();
  await capture('delete-account');
  await page.goBack();
  await clickButton(page, t('people.edit.title'));
  await page.getByLabel(t('people.edit.bio'), { exact: true }).waitFor();
  await capture('profile-edit');
});
