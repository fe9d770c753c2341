import { defineScene } from './defineScene';

defineScene('legal and deletion', { email: 'alex@example.com' }, async ({ page, t, capture }) => {
  await page.goto('/settings');
  await page.getByText('alex@example.com').waitFor();
  await capture('settings-profile');
  await page.getByText(/^Platepin/).scrollIntoViewIfNeeded();
  await capture('settings-about');
  await page.getByRole('button', { name: t('account.legal.privacy') }).click();
  await page.getByRole('heading', { name: t('account.legal.privacy') }).waitFor();
  await capture('legal-privacy');
  await page.goBack();
  await page.getByRole('button', { name: t('account.deletion.label') }).click();
  await page.getByRole('checkbox').click();
  await capture('delete-account');
});
