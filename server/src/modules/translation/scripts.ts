import type { Language } from '../../language.js';

const HANGUL = /\p{Script=Hangul}/u;
const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;
const HAN = /\p{Script=Han}/u;
const NON_LATIN_LETTER = /(?![\p{Script=Latin}\p{Script=Common}])\p{L}/u;

export type NameLanguage = 'ko' | 'ja' | 'zh' | 'latin' | 'other';

/** A name with only Han characters is Japanese in Japan or when `countryCode` is undefined, else Chinese. */
export function detectNameLanguage(name: string, countryCode?: string): NameLanguage {
  if (HANGUL.test(name)) return 'ko';
  if (KANA.test(name)) return 'ja';
  if (HAN.test(name)) return (countryCode ?? 'JP').toUpperCase() === 'JP' ? 'ja' : 'zh';
  return NON_LATIN_LETTER.test(name) ? 'other' : 'latin';
}

/** Whether readers of `language` need no translation of `name`. Any Latin-script name counts as English. */
export function isNameInLanguage(name: string, language: Language, countryCode?: string): boolean {
  return detectNameLanguage(name, countryCode) === (language === 'en' ? 'latin' : language);
}
