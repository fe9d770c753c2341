import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { createMember, readSignInCode } from '../support/accounts';

const getUrl = (path: string) => `${process.env.TEST_API_URL}${path}`;

async function requestCode(page: Page, email: string) {
  await page.getByLabel('Email address of your account').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByRole('heading', { name: 'Check your email' }).waitFor();
  return readSignInCode(email);
}

async function submitCode(page: Page, code: string) {
  await page.getByLabel('6-digit code').fill(code);
  await page.getByRole('button', { name: 'Delete my account' }).click();
}

async function findViolations(page: Page) {
  return (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations;
}

test.describe('the account deletion page', () => {
  test('is linked from the privacy policy and deletes the account', async ({ page }) => {
    const account = await createMember();
    await page.goto(getUrl('/legal/privacy'));
    await page.getByRole('link', { name: 'Delete your account on the web' }).click();

    await submitCode(page, await requestCode(page, account.user.email));

    await expect(page.getByRole('heading')).toHaveText('Your account has been deleted');
    await expect(account.http.get('/me')).rejects.toMatchObject({ status: 401 });
  });

  for (const colorScheme of ['light', 'dark'] as const) {
    test(`shows a wrong code's error accessibly in ${colorScheme} mode`, async ({ page }) => {
      const account = await createMember();
      await page.emulateMedia({ colorScheme });
      await page.goto(getUrl('/account-deletion'));
      const code = await requestCode(page, account.user.email);

      await submitCode(page, code === '000000' ? '111111' : '000000');

      await expect(page.getByLabel('6-digit code')).toHaveAccessibleDescription(/isn.t right/);
      expect(await findViolations(page)).toEqual([]);
    });
  }
});
