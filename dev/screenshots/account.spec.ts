import { randomUUID } from 'node:crypto';

import { defineScene } from './defineScene';
import { clickButton, matchApiPath } from './sceneSteps';

defineScene('sign-up', {}, async ({ page, t, capture, request }) => {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  await page.goto('/');
  await page.getByLabel(t('auth.email.label'), { exact: true }).fill(email);
  await capture('sign-in');
  await clickButton(page, t('auth.email.submit'));
  await page.getByLabel(t('auth.code.label')).fill('204');
  await capture('sign-in-code');
  const { text } = await request<{ text: string }>('GET', `/dev/mail?to=${email}`);
  await page.getByLabel(t('auth.code.label')).fill(text.includes('204816') ? '204817' : '204816');
  await page.getByRole('alert').waitFor();
  await capture('sign-in-code-wrong');
  await page.getByLabel(t('auth.code.label')).fill(text);

  await page.getByLabel(t('onboarding.name.label')).fill('M');
  await clickButton(page, t('onboarding.continue'));
  await capture('onboarding-name-invalid');
  await page.getByLabel(t('onboarding.name.label')).fill('Mina');
  await page.getByRole('checkbox').click();
  await capture('onboarding-name');
  await clickButton(page, t('onboarding.continue'));
  await page.getByText(t('onboarding.tastes.pickMore', { remainingCount: 3 })).waitFor();
  for (const index of [2, 0, 3, 6]) await page.getByRole('checkbox').nth(index).click();
  await capture('onboarding-tastes');
  await clickButton(page, t('onboarding.tastes.submit', { tasteCount: 4 }));
  await page.getByRole('radio').first().click();
  await capture('onboarding-region');
  await clickButton(page, t('onboarding.continue'));
  await capture('onboarding-location');
});

defineScene('sign-in failure and legal pages', {}, async ({ page, t, capture }) => {
  await page.route(matchApiPath(/^\/auth\/request$/), (route) => route.abort());
  await page.goto('/');
  await page.getByLabel(t('auth.email.label'), { exact: true }).fill('mina@example.com');
  await clickButton(page, t('auth.email.submit'));
  await page.getByRole('alert').waitFor();
  await capture('sign-in-offline');
  await page.getByRole('link', { name: t('account.legal.privacy') }).click();
  await page.getByRole('heading', { name: t('account.legal.privacy') }).waitFor();
  await capture('legal-privacy');
});
