import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Language } from '@/constants/languages';
import type { ColorScheme } from '@/constants/theme';
import { i18n } from '@/locales';

import { preparePreview, type PreviewApi, type PreviewOptions } from '../preparePreview';

interface Variant {
  language: Language;
  scheme: ColorScheme;
  width: number;
  height: number;
}

const variants: Variant[] = [
  { language: 'en', scheme: 'light', width: 390, height: 844 },
  { language: 'ko', scheme: 'dark', width: 430, height: 932 },
  { language: 'ja', scheme: 'light', width: 320, height: 693 },
];

export interface SceneContext extends PreviewApi {
  page: Page;
  /** Translates into the variant's language, to find controls by name. */
  t: TFunction;
  /** Saves `screenshots/<name>.<variant>.png` once nothing is loading, and checks accessibility. */
  capture: (name: string, options?: { isLoadingExpected?: boolean }) => Promise<void>;
}

async function captureScreen(page: Page, path: string, isLoadingExpected: boolean): Promise<void> {
  if (!isLoadingExpected) await expect(page.getByRole('progressbar')).toHaveCount(0);
  // Sheets, map cameras and image fades are animated in JavaScript, which Playwright cannot fast-forward.
  await page.waitForTimeout(900);
  await page.screenshot({ path });
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  expect.soft(findings, `Accessibility of ${path}`).toEqual([]);
}

/** Runs one walk through the app in each language, colour scheme and width. A console error fails it. */
export function defineScene(
  title: string,
  options: Omit<PreviewOptions, 'language'>,
  runScene: (context: SceneContext) => Promise<void>,
): void {
  for (const { language, scheme, width, height } of variants) {
    const variantName = `${language}-${scheme}-${width}`;
    test(`${title} ${variantName}`, async ({ page }) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.message));
      page.on('console', (message) => {
        // The browser logs each refused request, which the error scenes cause on purpose.
        if (
          message.type() === 'error' &&
          !/Failed to load resource|WebSocket connection/.test(message.text())
        ) {
          errors.push(message.text());
        }
      });
      await page.setViewportSize({ width, height });
      await page.emulateMedia({ colorScheme: scheme });
      await runScene({
        ...(await preparePreview(page, { ...options, language })),
        page,
        t: i18n.getFixedT(language),
        capture: (name, { isLoadingExpected = false } = {}) =>
          captureScreen(page, `screenshots/${name}.${variantName}.png`, isLoadingExpected),
      });
      expect(errors).toEqual([]);
    });
  }
}
