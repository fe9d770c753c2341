/** The phonetic keys under which the index may hold the name that a query means. */
import { normalizeText } from '../../text/normalize.js';
import { buildPhoneticKey } from '../../text/phonetic-key.js';
import { translateByRules } from '../translation/index.js';
import { romanizeText } from './readings.js';

/** Short keys collide: パン and バン share one. */
export const MIN_EXACT_KEY_LENGTH = 4;
const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten'.split(' ');
const NUMBER_WORD = new RegExp(`\\b(?:${NUMBER_WORDS.join('|')})\\b`, 'g');

/** Katakana and Hangul add a vowel to a foreign final consonant: トソクチョン is Tosokchon. */
function removeInsertedVowels(rawQuery: string, reading: string): string {
  if (/\p{sc=Katakana}/u.test(rawQuery)) return reading.replace(/(?<=.[kmprs])u(?![aeiou])/g, '');
  return /\p{sc=Hangul}/u.test(rawQuery) ? reading.replace(/(?<=[bdjkpst])eu/g, '') : reading;
}

/** Hangul writes the Japanese fu as 후: 아후리 is Afuri. */
function restoreJapaneseF(rawQuery: string, reading: string): string {
  return rawQuery.includes('후') ? reading.replace(/(?<!c)hu/g, 'fu') : reading;
}

/** Older signs spell Korean vowels the English way: Woo Lae Oak is Uraeok, and Choi is Choe. */
function respellEnglishVowels(query: string): string {
  return query.replace(/oa(?=[kt]\b)/g, 'o').replace(/oi\b/g, 'oe');
}

/** A sign may have a digit for a spoken number: 세븐스프링스 is 7 Springs. */
function replaceNumberWords(english: string): string {
  return english.replace(NUMBER_WORD, (word) => String(NUMBER_WORDS.indexOf(word)));
}

/** The keys of the query's readings and of its English translation: 스타벅스 also finds Starbucks. */
export function listQueryKeys(rawQuery: string): string[] {
  const query = normalizeText(rawQuery);
  // A half-typed syllable has no reading, and the rest would match as if it were the whole name.
  if (/[\u1100-\u11ff]/.test(query)) return [];
  const reading = romanizeText(rawQuery);
  const english = normalizeText(translateByRules(rawQuery, 'en'));
  const readings = new Set([
    reading,
    removeInsertedVowels(rawQuery, reading),
    restoreJapaneseF(rawQuery, reading),
    respellEnglishVowels(query),
    english,
    replaceNumberWords(english),
  ]);
  const keys = [...readings].filter((text) => /^[a-z\d ]+$/.test(text)).map(buildPhoneticKey);
  return [...new Set(keys)].filter((key) => key.length >= MIN_EXACT_KEY_LENGTH);
}
