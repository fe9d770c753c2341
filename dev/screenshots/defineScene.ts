import { expect, type Page, test } from '@playwright/test';
import type { TFunction } from 'i18next';

import { languages } from '@/constants/languages';
import { i18n } from '@/locales';

import { preparePreview, type PreviewApi, type PreviewOptions } from '../preparePreview';
import { captureScreen, SCENE_VIEWPORT } from './captureScreen';
import { lengthenNames, replacePhotos } from './responseStubs';

const SCENE_TIMEOUT_MS = 600_000;
const PHOTO_DIRECTORY = process.env.SCREENSHOT_PHOTO_DIRECTORY;

export interface SceneContext extends PreviewApi {
  page: Page;
  /** Translates into the scene's language, to find controls by name. */
  t: TFunction;
  /** Saves `screenshots/<name>.<language>-<variant>.png` once nothing is loading, and checks accessibility. */
  capture: (name: string, options?: { isLoadingExpected?: boolean }) => Promise<void>;
  /** Makes the names in later responses long. */
  lengthenNames: () => Promise<void>;
}

function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    // The browser logs each refused request, which the error scenes cause on purpose.
    if (message.type() === 'error' && !/Failed to load resource|WebSocket connection/.test(message.text())) {
      errors.push(message.text());
    }
  });
  return errors;
}

/** Runs one walk through the app in each language. A console error fails it. */
export function defineScene(
  title: string,
  options: Omit<PreviewOptions, 'language'>,
  runScene: (context: SceneContext) => Promise<void>,
): void {
  for (const language of languages) {
    test(`${title} ${language}`, async ({ page }) => {
      test.setTimeout(SCENE_TIMEOUT_MS);
      const errors = collectErrors(page);
      await page.setViewportSize(SCENE_VIEWPORT);
      if (PHOTO_DIRECTORY) await replacePhotos(page, PHOTO_DIRECTORY);
      await runScene({
        ...(await preparePreview(page, { ...options, language })),
        page,
        t: i18n.getFixedT(language),
        async capture(name, { isLoadingExpected = false } = {}) {
          if (!isLoadingExpected) await expect(page.getByRole('progressbar')).toHaveCount(0);
          await captureScreen(page, `screenshots/${name}.${language}`);
        },
        lengthenNames: () => lengthenNames(page, language),
      });
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      expect(errors).toEqual([]);
    });
  }
}
