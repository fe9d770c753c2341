import { expect, test } from '@playwright/test';

import { preparePreview } from '../../dev/preparePreview';
import { createEmailAddress, readSignInCode } from '../support/accounts';

function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

async function signUp(page) {
  const email = createEmailAddress();
  await page.getByLabel('Email', { exact: true }).fill(email);
  await pressButton(page, 'Continue with email');
  await page.getByText('Check your email').waitFor();
  await page.getByLabel('6-digit code').fill(await readSignInCode(email));
  await page.getByLabel('Display name').fill('Mina');
  await page.getByRole('checkbox', { name: 'I agree' }).click();
  await pressButton(page, 'Continue');
  for (const name of ['Noodles', 'Sushi', 'Spicy']) await page.getByRole('checkbox', { name }).click();
  await pressButton(page, 'Continue with 3 tastes');
  await page.getByRole('radio', { name: 'Seoul' }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Use my location');
}

async function postWithPhoto(page, placeName) {
  await pressButton(page, 'Search a dish or a place');
  await page.getByRole('searchbox').last().fill(placeName);
  await page
    .getByRole('button', { name: new RegExp(`^${placeName}.*Jung-gu`) })
    .first()
    .click();
  await pressButton(page, 'Save as post');
  await pressButton(page, /^Add photos/);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (await fileChooser).setFiles('assets/images/icon.png');
  await page.getByText('1 / 10').waitFor();
  await page.getByRole('radio', { name: '4 out of 5 stars' }).click();
  const creation = page.waitForResponse(
    (response) => response.url().endsWith('/posts') && response.status() === 201,
  );
  await pressButton(page, 'Pin to my map');
  return (await creation).json();
}

test('a new user signs up, finds a restaurant and pins it with a photo', async ({ page }) => {
  await preparePreview(page);
  await page.goto('/');
  await signUp(page);

  const post = await postWithPhoto(page, '명동교자');

  expect(post.photos).toHaveLength(1);
  await expect(page.getByTestId('place-sheet')).toContainText('명동교자');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('button', { name: /^명동교자.*4 out of 5 stars/ }).last()).toBeVisible();
});
