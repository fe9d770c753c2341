import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import type { ColorScheme } from '@/constants/theme';

/** Scenes run at this size, between captures. */
export const SCENE_VIEWPORT = { width: 390, height: 844 };

const VIEWPORTS = [
  { width: 320, height: 693 },
  { width: 430, height: 932 },
];
const COLOR_SCHEMES: ColorScheme[] = ['light', 'dark'];
const LARGE_TEXT_SCALE = 1.5;

// Sheets, map cameras and image fades are animated in JavaScript, which Playwright cannot fast-forward.
const ANIMATION_DURATION_MS = 700;
const REPAINT_DURATION_MS = 300;

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    // About a browser's keyboard focus, which a phone's scroll view does not need.
    .disableRules('scrollable-region-focusable')
    .analyze();
  const axeFindings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  // axe checks the label of a control that has a role. React Native Web makes every pressable focusable.
  const roleFindings = await page
    .locator('div[tabindex="0"]:not([role]):visible')
    .evaluateAll((elements) =>
      elements
        .filter((element) => getComputedStyle(element).cursor === 'pointer')
        .map((element) => `missing role: ${element.outerHTML.slice(0, 200)}`),
    );
  return [...axeFindings, ...roleFindings];
}

/** Imitates the phone's text size setting, which a browser lacks. Returns a function that undoes it. */
async function scaleText(page: Page, scale: number): Promise<() => Promise<void>> {
  const rules = await page.locator('[dir="auto"], [dir="auto"] span').evaluateAll(
    (elements, factor) =>
      elements.flatMap((element, index) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        if (fontFamily.includes('ionicons')) return [];
        element.setAttribute('data-text-index', String(index));
        return `[data-text-index="${index}"] {
          font-size: calc(${fontSize} * ${factor}) !important;
          line-height: calc(${lineHeight} * ${factor}) !important;
        }`;
      }),
    scale,
  );
  const styleTag = await page.addStyleTag({ content: rules.join('\n') });
  return () => styleTag.evaluate((element: Element) => element.remove());
}

/** Saves `<pathPrefix>-<variant>.png` for each colour scheme and width, and for large text. */
export async function captureScreen(page: Page, pathPrefix: string): Promise<void> {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(REPAINT_DURATION_MS);
      // Map markers have an image per colour scheme.
      await page.waitForFunction(() =>
        [...document.images].every((image) => image.complete || image.loading === 'lazy'),
      );
      await page.screenshot({ path: `${pathPrefix}-${colorScheme}-${viewport.width}.png` });
    }
  }
  expect.soft(await findAccessibilityViolations(page), `Accessibility of ${pathPrefix}, dark`).toEqual([]);

  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(SCENE_VIEWPORT);
  const restoreText = await scaleText(page, LARGE_TEXT_SCALE);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `${pathPrefix}-large-text.png` });
  await restoreText();
  expect.soft(await findAccessibilityViolations(page), `Accessibility of ${pathPrefix}, light`).toEqual([]);
}
