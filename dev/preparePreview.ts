import type { Page } from '@playwright/test';

import type { Schemas } from '@/api/types';
import type { Language } from '@/constants/languages';

export interface PreviewOptions {
  /** Signed out when omitted. An unknown address gets an account that is not onboarded. */
  email?: string;
  /** Completes onboarding for `email` with these fields. */
  profile?: Schemas['UserUpdate'];
  language?: Language;
  /** Values that the stand-ins read from localStorage, such as `position` and `locationPermission`. */
  storage?: Record<string, string>;
}

export interface PreviewApi {
  /** Calls the server as the signed-in account, to look up ids or arrange data. */
  request: <Body>(method: string, path: string, body?: object) => Promise<Body>;
}

/** Configures a Playwright page for the preview and the server at `TEST_API_URL`. Call it before `page.goto`. */
export async function preparePreview(page: Page, options: PreviewOptions = {}): Promise<PreviewApi> {
  const { email, profile, language = 'en', storage } = options;
  const apiUrl = process.env.TEST_API_URL ?? '';
  const headers: Record<string, string> = { 'Accept-Language': language };
  async function request<Body>(method: string, path: string, data?: object): Promise<Body> {
    const response = await page.request.fetch(apiUrl + path, {
      method,
      headers,
      data,
      failOnStatusCode: true,
    });
    return (response.status() === 204 ? undefined : await response.json()) as Body;
  }

  const entries: Record<string, string> = {
    apiUrl,
    isDevPanelHidden: 'true',
    settings: JSON.stringify({ version: 1, state: { language } }),
    ...storage,
  };
  if (email) {
    const { token, user } = await request<{ token: string; user: Schemas['User'] }>('POST', '/dev/sessions', {
      email,
    });
    headers.Authorization = `Bearer ${token}`;
    const { isOnboarded } = profile ? await request<Schemas['User']>('PATCH', '/me', profile) : user;
    entries.session = JSON.stringify({ token, userId: user.id, isOnboarded });
  }
  // Only on the first load, so that a reload keeps what the app stored.
  await page.addInitScript((values) => {
    if (!localStorage.getItem('apiUrl')) Object.assign(localStorage, values);
  }, entries);

  // A source edit during a run must not reload the page.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});

  // The insets of a phone with a notch and a home indicator.
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  return { request };
}
