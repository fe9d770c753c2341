import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import type { LabelMap, Language } from '../../language.js';
import { hasUnspacedScript, normalizeText } from '../../text/normalize.js';
import { buildPhoneticKey } from '../../text/phonetic-key.js';
import { isEnglishWord } from '../translation/index.js';
import { lexicon, meaningfulTerms } from './lexicon.js';
import { romanizeText } from './readings.js';
import { toTermKey } from './term-matcher.js';

const MIN_KEY_LENGTH = 6;
const CORRECTABLE_WORD = /^[a-z]{5,30}$/;
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Han characters are left out: their Japanese reading says nothing about a misspelling. */
function buildSoundKey(text: string): string | undefined {
  const reading = /\p{sc=Han}/u.test(text) ? '' : romanizeText(text);
  const key = /^[a-z ]+$/.test(reading) ? buildPhoneticKey(reading) : '';
  return key.length >= MIN_KEY_LENGTH ? key : undefined;
}

interface Term {
  spelling: string;
  names: LabelMap;
}

function indexTerms() {
  const index = new Map<string | undefined, Term[]>();
  for (const [spelling, { names }] of meaningfulTerms) {
    const key = buildSoundKey(spelling);
    if (key) index.set(key, [...(index.get(key) ?? []), { spelling, names }]);
  }
  return index;
}

let termsBySoundKey: ReturnType<typeof indexTerms> | undefined;

/** Built on first use, since reading the kana of the terms loads the Japanese dictionary. */
export function loadTermSounds() {
  termsBySoundKey ??= indexTerms();
  return termsBySoundKey;
}

function detectScriptLanguage(text: string): Language {
  if (/\p{sc=Hangul}/u.test(text)) return 'ko';
  return hasUnspacedScript(text) ? 'ja' : 'en';
}

function listTermsBySound(text: string): Term[] {
  // `london` sounds like lontong, but is no misspelling.
  return isEnglishWord(text) ? [] : (loadTermSounds().get(buildSoundKey(text)) ?? []);
}

/** A dish or area that sounds like `text`, in the script of `text`: kimbab → gimbap. */
function findTermBySound(text: string): string | undefined {
  const language = detectScriptLanguage(text);
  const term = listTermsBySound(text).find(({ spelling }) => detectScriptLanguage(spelling) === language);
  return term?.spelling ?? findHomophoneByEdit(text);
}

/** The name of a term that sounds like `text` in another script: hansik → 한식 → Korean. */
function findTermByForeignSound(text: string): string | undefined {
  return listTermsBySound(text)[0]?.names[detectScriptLanguage(text)];
}

/** Every deletion, transposition, substitution and insertion of one letter. */
function listOneEditVariants(word: string): string[] {
  if (!CORRECTABLE_WORD.test(word)) return [];
  return [...word, ''].flatMap((letter, index) => {
    const [head, tail] = [word.slice(0, index), word.slice(index + 1)];
    return [
      head + tail,
      head + tail.charAt(0) + letter + tail.slice(1),
      ...LETTERS.flatMap((other) => [head + other + tail, head + other + letter + tail]),
    ];
  });
}

const spellingsByTermKey = new Map(
  meaningfulTerms.toReversed().map(([spelling]) => [toTermKey(spelling), spelling]),
);

function findTermByEdit(text: string): string | undefined {
  const variant = listOneEditVariants(toTermKey(text)).find(
    (key) => key.length >= 5 && lexicon.meaningsByKey.has(key) && spellingsByTermKey.has(key),
  );
  return variant && spellingsByTermKey.get(variant);
}

/** A key that is too short to look up still confirms an edit: chiken → chicken. */
function findHomophoneByEdit(text: string): string | undefined {
  const term = isEnglishWord(text) ? undefined : findTermByEdit(text);
  return term && buildPhoneticKey(toTermKey(term)) === buildPhoneticKey(toTermKey(text)) ? term : undefined;
}

/** Replaces each phrase of `query` that has an unknown word and that `findTerm` corrects. Longest first. */
function correctPhrases(
  query: string,
  unknownWords: string[],
  findTerm: (text: string) => string | undefined,
) {
  const unknownKeys = unknownWords.map(toTermKey);
  const words = query
    .normalize('NFKC')
    .split(/[\s\p{P}]+/u)
    .filter(Boolean);
  let isCorrected = false;
  for (const wordCount of [3, 2, 1]) {
    for (let index = 0; index + wordCount <= words.length; index++) {
      const phrase = words.slice(index, index + wordCount);
      const term = phrase.some((word) => unknownKeys.includes(toTermKey(word))) && findTerm(phrase.join(' '));
      if (!term) continue;
      words.splice(index, wordCount, term.toLowerCase());
      isCorrected = true;
    }
  }
  return isCorrected ? words.join(' ') : undefined;
}

export function correctBySound(query: string, unknownWords: string[]): string | undefined {
  return correctPhrases(query, unknownWords, findTermBySound);
}

export function correctByForeignSound(query: string, unknownWords: string[]): string | undefined {
  return correctPhrases(query, unknownWords, findTermByForeignSound);
}

export function correctByEdit(query: string, unknownWords: string[]): string | undefined {
  return correctPhrases(query, unknownWords, findTermByEdit);
}

/** Replaces each Latin word that no place name has with its most frequent one-edit variant. */
export async function correctByVocabulary(database: Database, query: string, unknownWords: string[]) {
  const variantsByWord = new Map(unknownWords.map((word) => [word, listOneEditVariants(word)]));
  const variants = [...variantsByWord.values()].flat();
  if (variants.length === 0) return undefined;
  const rows = await database
    .selectFrom('searchVocabulary')
    .select('word')
    .where('word', '=', sql<string>`ANY(${variants})`)
    .orderBy('placeCount', 'desc')
    .orderBy('word')
    .execute();
  const vocabulary = rows.map(({ word }) => word);
  const correctWord = (word: string) =>
    vocabulary.includes(word)
      ? word
      : (vocabulary.find((known) => variantsByWord.get(word)?.includes(known)) ?? word);
  const normalizedQuery = normalizeText(query);
  const correctedQuery = normalizedQuery.replace(/[a-z]+/g, correctWord);
  return correctedQuery === normalizedQuery ? undefined : correctedQuery;
}
