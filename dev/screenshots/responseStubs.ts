import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import type { Language } from '@/constants/languages';

const NAME_SUFFIXES: Record<Language, string> = {
  en: ' of the Old Riverside Night Market',
  ko: ' 원조할매손칼국수 명동성당앞 본점',
  ja: ' 元祖博多とんこつ研究所 新宿三丁目本店',
};
const NAME_FIELDS = new Set(['displayName', 'nameOriginal', 'name', 'title']);

/** Appends a long suffix to the name of each member, place and crew, and to each title, in JSON responses. */
export async function lengthenNames(page: Page, language: Language): Promise<void> {
  const appendSuffix = (field: string, value: unknown) =>
    NAME_FIELDS.has(field) && typeof value === 'string' ? value + NAME_SUFFIXES[language] : value;
  await page.route(`${process.env.TEST_API_URL}/**`, async (route) => {
    const request = route.request();
    if (request.method() !== 'GET' || request.url().includes('/media/')) return route.fallback();
    const response = await route.fetch();
    await route.fulfill({ response, json: JSON.parse(await response.text(), appendSuffix) });
  });
}

/** Answers each photo request with a JPEG file from `directory`, the same one for the same key. */
export async function replacePhotos(page: Page, directory: string): Promise<void> {
  const fileNames = readdirSync(directory).filter((fileName) => /\.jpe?g$/i.test(fileName));
  const keys: string[] = [];
  await page.route(/\/media\/./, (route) => {
    const key =
      route
        .request()
        .url()
        .match(/\/media\/([^/?]+)/)?.[1] ?? '';
    if (!keys.includes(key)) keys.push(key);
    return route.fulfill({ path: join(directory, fileNames[keys.indexOf(key) % fileNames.length] ?? '') });
  });
}
