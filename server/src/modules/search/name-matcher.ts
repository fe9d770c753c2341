import { convertToKeystrokes, extractInitials, isInitialsOnly } from '../../text/hangul.js';
import { hasUnspacedScript, normalizeText, removeSpaces, splitSegments } from '../../text/normalize.js';
import { buildPhoneticKey } from '../../text/phonetic-key.js';
import { isNameInLanguage, translateByRules } from '../translation/index.js';
import { DISH_MARKER, type SearchDocument } from './document.js';
import { isGenericText } from './query-parser.js';
import { romanizeText } from './readings.js';
import {
  buildPhoneticQuery,
  buildSegmentQuery,
  formatExactKeyToken,
  formatExactNameToken,
  quoteToken,
  requireAll,
  requireAny,
} from './tokens.js';

/** How well a name matches, from 0 to 1. docs/search.md gives an example of each. */
export const QUALITY = {
  exact: 1,
  qualified: 0.9,
  sameSound: 0.85,
  qualifiedSound: 0.8,
  wholeWords: 0.7,
  postDish: 0.65,
  wholeWordsSound: 0.6,
  prefix: 0.55,
  soundPrefix: 0.45,
  wordPrefixes: 0.42,
  substring: 0.35,
  soundSubstring: 0.25,
} as const;

// Short keys collide: パン and バン share one.
const MIN_EXACT_KEY_LENGTH = 4;
const MIN_PARTIAL_KEY_LENGTH = 6;
/** Someone who writes in the name's own script knows its spelling, so a homophone is a weak match. */
const SAME_SCRIPT_FACTOR = 0.5;
const MAX_SEGMENT_COUNT = 12;
const SOUND_SPAN_WORD_COUNTS = [1, 2, 3];

type NameDocument = Pick<SearchDocument, 'names' | 'phoneticKeys'>;

export interface NameMatcher {
  /** Retrieves every match, and some that `getQuality` rejects. */
  tsquery: string;
  exactTsquery: string;
  literalTsquery: string;
  /** 0 for no match. */
  getQuality: (document: NameDocument) => number;
  /** As `getQuality`, by spelling only. */
  getLiteralQuality: (document: NameDocument) => number;
}

function isQualifier(remainder: string): boolean {
  return /(?:[점店]|branch)$/.test(remainder) || isGenericText(remainder);
}

function createLiteralScorer(query: string) {
  const compactQuery = removeSpaces(query);
  const segments = splitSegments(query);
  const keystrokes = convertToKeystrokes(compactQuery);
  const isUnspacedQuery = hasUnspacedScript(query);

  return (name: string): number => {
    const compactName = removeSpaces(name);
    if (compactName === compactQuery) return QUALITY.exact;
    if (isInitialsOnly(compactQuery)) {
      const initials = extractInitials(name);
      if (initials === compactQuery) return QUALITY.wholeWords;
      return initials.startsWith(compactQuery) ? QUALITY.prefix : 0;
    }

    // The index also retrieves by sound, so most names of a candidate are in another script than the query.
    if (isUnspacedQuery && !hasUnspacedScript(name)) return 0;

    const spacedName = ` ${splitSegments(name).join(' ')} `;
    const hasWholeWords = spacedName.includes(` ${segments.join(' ')} `);
    const isUnspacedPart = isUnspacedQuery && compactQuery.length > 1 && compactName.includes(compactQuery);
    if (hasWholeWords || isUnspacedPart) {
      const remainder = name.includes(query)
        ? name.replace(query, ' ')
        : compactName.replace(compactQuery, ' ');
      const canBeQualified = hasWholeWords || compactName.startsWith(compactQuery);
      const isFragment = !hasWholeWords && compactQuery.length < 3;
      if (canBeQualified && !isFragment && isQualifier(remainder.trim())) return QUALITY.qualified;
      if (hasWholeWords) return QUALITY.wholeWords;
    }
    const nameKeystrokes = isUnspacedQuery ? convertToKeystrokes(compactName) : compactName;
    if (nameKeystrokes.startsWith(keystrokes)) return QUALITY.prefix;
    if (segments.every((segment) => spacedName.includes(` ${segment}`))) return QUALITY.wordPrefixes;
    const hasSegment = (segment: string) =>
      hasUnspacedScript(segment)
        ? nameKeystrokes.includes(convertToKeystrokes(segment))
        : spacedName.includes(` ${segment}`);
    return segments.every(hasSegment) ? QUALITY.substring : 0;
  };
}

/** Keys have no word breaks, so this looks for the words that sound like `queryKey` in the Latin names. */
function getWordSoundQuality(queryKey: string, names: string): number {
  const remainders = (names.match(/^[a-z\d ]+$/gm) ?? []).flatMap((name) => {
    const words = name.split(' ');
    return words.flatMap((_, start) =>
      SOUND_SPAN_WORD_COUNTS.filter(
        (count) => buildPhoneticKey(words.slice(start, start + count).join('')) === queryKey,
      ).map((count) => words.toSpliced(start, count).join(' ')),
    );
  });
  if (remainders.length === 0) return 0;
  return remainders.some(isQualifier) ? QUALITY.qualifiedSound : QUALITY.wholeWordsSound;
}

function getSoundQuality(
  queryKey: string,
  { names, phoneticKeys }: NameDocument,
  isShortQuery: boolean,
): number {
  const keys = phoneticKeys.split('\n');
  if (keys.includes(queryKey)) return isShortQuery ? QUALITY.prefix : QUALITY.sameSound;
  if (queryKey.length < MIN_PARTIAL_KEY_LENGTH || !phoneticKeys.includes(queryKey)) return 0;
  const partialQuality = keys.some((key) => key.startsWith(queryKey))
    ? QUALITY.soundPrefix
    : QUALITY.soundSubstring;
  return Math.max(partialQuality, getWordSoundQuality(queryKey, names));
}

/** Katakana and Hangul add a vowel to a foreign final consonant: トソクチョン is Tosokchon. */
function removeInsertedVowels(rawQuery: string, reading: string): string {
  if (/\p{sc=Katakana}/u.test(rawQuery)) return reading.replace(/(?<=.[kmprs])u(?![aeiou])/g, '');
  return /\p{sc=Hangul}/u.test(rawQuery) ? reading.replace(/(?<=[bdjkpst])eu/g, '') : reading;
}

/** Older signs spell Korean vowels the English way: Woo Lae Oak is Uraeok, and Choi is Choe. */
function respellEnglishVowels(query: string): string {
  return query.replace(/oa(?=[kt]\b)/g, 'o').replace(/oi\b/g, 'oe');
}

/** The keys of the query's reading and of its English translation: 스타벅스 also finds Starbucks. */
function listQueryKeys(rawQuery: string): string[] {
  const reading = romanizeText(rawQuery);
  const readings = [
    reading,
    removeInsertedVowels(rawQuery, reading),
    respellEnglishVowels(normalizeText(rawQuery)),
    normalizeText(translateByRules(rawQuery, 'en')),
  ];
  // A half-typed syllable has no reading, and the rest would match as if it were the whole name.
  if (/[\u1100-\u11ff]/.test(normalizeText(rawQuery))) return [];
  const keys = readings.filter((text) => /^[a-z\d ]+$/.test(text)).map(buildPhoneticKey);
  return [...new Set(keys)].filter((key) => key.length >= MIN_EXACT_KEY_LENGTH);
}

/** Matches `rawQuery`, which has at least one letter or digit, against names by spelling and by sound. */
export function createNameMatcher(rawQuery: string): NameMatcher {
  const query = normalizeText(rawQuery);
  const keys = listQueryKeys(rawQuery);
  const isShortQuery = keys.every((key) => key.length === MIN_EXACT_KEY_LENGTH);
  const scoreLiterally = createLiteralScorer(query);
  const queryLanguage = (['ko', 'ja'] as const).find((language) => isNameInLanguage(query, language));

  const segments = splitSegments(isInitialsOnly(removeSpaces(query)) ? removeSpaces(query) : query);
  const exactQueries = [formatExactNameToken(query), ...keys.map(formatExactKeyToken)].map(quoteToken);
  const literalTsquery = requireAll(segments.slice(0, MAX_SEGMENT_COUNT).map(buildSegmentQuery));
  const phoneticQueries = keys
    .filter((key) => key.length >= MIN_PARTIAL_KEY_LENGTH)
    .flatMap((key) => buildPhoneticQuery(key) ?? []);

  function getLiteralQuality({ names }: NameDocument): number {
    const scoreLine = (line: string) =>
      line.startsWith(DISH_MARKER)
        ? Math.min(scoreLiterally(line.slice(1)), QUALITY.postDish)
        : scoreLiterally(line);
    return Math.max(...names.split('\n').map(scoreLine));
  }

  function getQuality(document: NameDocument): number {
    const literalQuality = getLiteralQuality(document);
    if (literalQuality >= QUALITY.sameSound) return literalQuality;
    const [originalName = ''] = document.names.split('\n', 1);
    const soundFactor =
      queryLanguage && isNameInLanguage(originalName, queryLanguage) ? SAME_SCRIPT_FACTOR : 1;
    return Math.max(
      literalQuality,
      ...keys.map((key) => getSoundQuality(key, document, isShortQuery) * soundFactor),
    );
  }

  return {
    tsquery: requireAny([...exactQueries, literalTsquery, ...new Set(phoneticQueries)]),
    exactTsquery: requireAny(exactQueries),
    literalTsquery,
    getQuality,
    getLiteralQuality,
  };
}
