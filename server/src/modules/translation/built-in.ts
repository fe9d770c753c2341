import anyAscii from 'any-ascii';
import { convertHangulToKana } from './readings/hangul-to-kana.js';
import { romanizeHangul } from './readings/hangul.js';
import { readJapanese, romanizeJapanese } from './readings/japanese.js';
import { convertKanaToHangul } from './readings/kana.js';
import { detectNameLanguage, isNameInLanguage } from './scripts.js';
import type { Language, Translator } from './types.js';

function capitalizeWords(text: string): string {
  return text.replace(/(?<![\p{L}'])\p{Ll}/gu, (letter) => letter.toUpperCase());
}

/** Translates by rules, with no I/O. Returns `name` when it is already in `language` or has no better form. */
export function translateByRules(name: string, language: Language, countryCode?: string): string {
  if (isNameInLanguage(name, language, countryCode)) return name;
  const text = name.normalize('NFKC');
  switch (detectNameLanguage(text, countryCode)) {
    case 'ko':
      return language === 'en' ? capitalizeWords(romanizeHangul(text)) : convertHangulToKana(text);
    case 'ja':
      return language === 'en'
        ? capitalizeWords(romanizeJapanese(text))
        : convertKanaToHangul(readJapanese(text));
    case 'latin':
      return name;
    default:
      return capitalizeWords(anyAscii(text));
  }
}

export const builtInTranslator: Translator = {
  preferredOrigin: 'rules',
  translate: (name, language, countryCode) =>
    Promise.resolve({ text: translateByRules(name, language, countryCode), origin: 'rules' }),
};
