import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { PreviewOptions } from '../preparePreview';

export const DEMO_MEMBER: PreviewOptions = { email: 'alex@example.com' };

export function createNewMember(): PreviewOptions {
  return {
    email: `${randomUUID()}@example.com`,
    profile: {
      displayName: 'Sam',
      tasteTags: ['noodles', 'sushi', 'cafe'],
      homeRegionId: 'KR-11',
      termsAccepted: true,
    },
  };
}

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

/** Presses the last button of that name, which is the one in the open sheet or dialog. */
export function clickOverlayButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

/** Matches the server's requests by their path, and none of the preview's own. */
export function matchApiPath(pattern: RegExp): (url: URL) => boolean {
  return ({ origin, pathname }) => origin === process.env.TEST_API_URL && pattern.test(pathname);
}

export const EMPTY_PAGE = { json: { items: [], nextCursor: null } };
