import anyAscii from 'any-ascii';
import { toKatakana } from 'wanakana';
import { convertPhonemesToHangul } from './phonemes-to-hangul.js';

/** Spellings that Malay, Vietnamese, romanised Thai, pinyin and Hepburn have in common, or that do not conflict. */
const RESPELLINGS: [RegExp, string][] = [
  [/[^a-z]/g, ''],
  [/([^aeiou])\1/g, '$1'],
  [/([kgtp])h/g, '$1'],
  [/t(?=ch)|c(?=k)|(?<=[aeiou])h(?![aeiou])/g, ''],
  [/nh(?=[aeiou])/g, 'ny'],
  [/nh/g, 'n'],
  [/zh/g, 'j'],
  [/^x(?=i)/, 'sh'],
  [/^x|c(?=[eiy])/g, 's'],
  [/x/g, 'ks'],
  [/qu(?=[aeio])/g, 'kw'],
  [/q(?=i)/g, 'ch'],
  [/q|c(?!h)/g, 'k'],
  [/ee|y(?![aeiou])/g, 'i'],
  [/oo|w(?![aeiou])/g, 'u'],
  [/([aiu])\1/g, '$1'],
];
const VOWEL_JAMO: Record<string, string> = { a: 'ㅏ', i: 'ㅣ', u: 'ㅜ', e: 'ㅔ', o: 'ㅗ' };
/** Rewrites a respelled word as the input that wanakana expects. */
const KANA_RESPELLINGS: [RegExp, string][] = [
  [/ng(?![aeiou])|m(?=[bp])/g, 'n'],
  [/l/g, 'r'],
  [/(?<=^[^aeiou]*[aeiou])([ktp])$/, '$1$1'],
  [/(ch|j)(?![aeiou])/g, '$1i'],
  [/sh(?![aeiou])/g, 'shu'],
  [/([td])(?![aeiou]|\1|(?<=t)su)/g, '$1o'],
  [/([bfgkmprvz]|s(?!h)|(?<![cs])h)(?![aeiouy]|\1)/g, '$1u'],
  [/([td])i/g, '$1exi'],
  [/([td])u/g, '$1oxu'],
  [/wo/g, 'uxo'],
];

function applyRespellings(word: string, respellings: [RegExp, string][]): string {
  return respellings.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), word);
}

function respellWord(word: string): string {
  return applyRespellings(anyAscii(word).toLowerCase(), RESPELLINGS);
}

/** Hangul for a word that is read letter by letter with continental vowels: nasi → 나시. */
export function convertLatinToHangul(word: string): string {
  const letters = respellWord(word)
    .replaceAll('tsu', 'ts')
    .replace(/(?<=[aeiou])([ktp])(?![aeiourlwys])/g, '$1.')
    .match(/[ktp]\.|ch|sh|ts|(?<=[aeiou])ng(?![aeiou])|^ng|./g);
  return convertPhonemesToHangul((letters ?? []).map((letter) => VOWEL_JAMO[letter] ?? letter));
}

/** Katakana for a word that is read letter by letter with continental vowels: nasi → ナシ. */
export function convertLatinToKana(word: string): string {
  return toKatakana(applyRespellings(respellWord(word), KANA_RESPELLINGS));
}
