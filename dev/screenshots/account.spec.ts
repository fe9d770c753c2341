import { randomUUID } from 'node:crypto';

import { defineScene } from './defineScene';

defineScene('sign-up', {}, async ({ page, t, capture, request }) => {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  await page.goto('/');
  await page.getByLabel(t('auth.email.label'), { exact: true }).fill(email);
  await capture('sign-in');
  await page.getByRole('button', { name: t('auth.email.submit') }).click();
  await page.getByLabel(t('auth.code.label')).fill('204');
  await capture('sign-in-code');
  const { text } = await request<{ text: string }>('GET', `/dev/mail?to=${email}`);
  await page.getByLabel(t('auth.code.label')).fill(text);

  await page.getByLabel(t('onboarding.name.label')).fill('Mina');
  await page.getByRole('checkbox').click();
  await capture('onboarding-name');
  await page.getByRole('button', { name: t('onboarding.continue') }).click();
  for (const index of [2, 0, 3, 6]) await page.getByRole('checkbox').nth(index).click();
  await capture('onboarding-tastes');
  await page.getByRole('button', { name: t('onboarding.tastes.submit', { tasteCount: 4 }) }).click();
  await page.getByRole('radio').first().click();
  await capture('onboarding-region');
  await page.getByRole('button', { name: t('onboarding.continue') }).click();
  await capture('onboarding-location');
});

defineScene('settings', { email: 'alex@example.com' }, async ({ page, t, capture }) => {
  await page.goto('/settings');
  await page.getByText('alex@example.com').waitFor();
  await capture('settings');
  await page.getByRole('button', { name: t('settings.theme.label') }).click();
  await capture('settings-theme');
  await page.keyboard.press('Escape');
  await page.getByText('alex@example.com').click();
  await capture('settings-sign-out');
});
