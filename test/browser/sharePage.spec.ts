import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { createMember, createPost, signInAccount } from '../support/accounts';

const PLACES_PER_POST = 10;

async function shareMap(account) {
  return (await account.http.post('/share-links', { targetType: 'map' })).data;
}

/** Posts `placeCount` tapped places on a spiral in Berlin, which no other test searches. */
async function postPlaces(account, placeCount: number) {
  const places = Array.from({ length: placeCount }, (_, index) => ({
    name: `Imbiss ${index}`,
    lat: 52.52 + Math.sqrt(index) * Math.sin(index) * 0.001,
    lng: 13.4 + Math.sqrt(index) * Math.cos(index) * 0.002,
  }));
  for (let offset = 0; offset < placeCount; offset += PLACES_PER_POST) {
    await createPost(account, [], { places: places.slice(offset, offset + PLACES_PER_POST) });
  }
}

/** A violation of the content security policy is logged as an error. */
function collectErrors(page: Page) {
  const errors = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  return errors;
}

test.describe('the share page', () => {
  for (const colorScheme of ['light', 'dark'] as const) {
    test(`shows photos and passes its policy and the accessibility rules in ${colorScheme} mode`, async ({
      page,
    }) => {
      const { url } = await shareMap(await signInAccount('alex@example.com'));
      const errors = collectErrors(page);
      await page.emulateMedia({ colorScheme });

      await page.goto(url);

      await expect(page.getByRole('img', { name: '명동교자' })).not.toHaveJSProperty('naturalWidth', 0);
      expect(errors).toEqual([]);
      const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
      expect(violations).toEqual([]);
    });
  }

  test('opens a route in the language that the visitor chose', async ({ page }) => {
    await page.goto((await shareMap(await signInAccount('alex@example.com'))).url);

    await page.getByRole('link', { name: '한국어' }).click();
    await page.getByRole('link', { name: 'A Saturday in old Seoul' }).click();

    await expect(page.getByRole('article')).toHaveCount(4);
    await expect(page.getByRole('link', { name: 'Platepin에서 열기' })).toHaveAttribute(
      'href',
      /^platepin:\/\/s\/\w+\?route=/,
    );
  });

  test('shows a long title with markup as text that fits a 320 px screen', async ({ page }) => {
    const title = `<script>alert(1)</script>${'w'.repeat(50)}`;
    const owner = await createMember();
    const places = [52.5, 52.51].map((lat) => ({ name: title, lat, lng: 13.4 }));
    const post = await createPost(owner, [], { places });
    const stops = post.placeIds.map((placeId) => ({ postId: post.id, placeId }));
    const { data: route } = await owner.http.post('/routes', { title, stops, visibility: 'public' });
    await page.setViewportSize({ width: 320, height: 640 });

    await page.goto(`${(await shareMap(owner)).url}?route=${route.id}`);

    await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
    await expect(page.locator('html')).toHaveJSProperty('scrollWidth', 320);
  });

  test('says that the link is unavailable when it is reloaded after revocation', async ({ page }) => {
    const owner = await createMember();
    const { url, token } = await shareMap(owner);
    await page.goto(url);

    await owner.http.patch(`/share-links/${token}`, { active: false });
    await page.reload();

    await expect(page.getByRole('heading')).toHaveText('This link is no longer available');
  });

  test('draws 2,000 pins as clusters and lists them 40 at a time', async ({ page }) => {
    const owner = await createMember();
    await postPlaces(owner, 2000);

    await page.goto((await shareMap(owner)).url);
    await page.getByRole('link', { name: 'More places' }).click();

    await expect(page.getByRole('link', { name: 'Back to the latest' })).toBeVisible();
    await expect(page.getByRole('article')).toHaveCount(40);
    const clusterTexts = await page.locator('.marker').allTextContents();
    expect(clusterTexts.length).toBeLessThan(60);
    expect(clusterTexts.reduce((total, text) => total + Number(text || 1), 0)).toBe(2000);
  });
});
