import { convertToKeystrokes, extractInitials, isInitialsOnly } from '../../text/hangul.js';
import { memoizeByText } from '../../text/memoize.js';
import { hasUnspacedScript, normalizeText, removeSpaces, splitSegments } from '../../text/normalize.js';
import { buildPhoneticKey } from '../../text/phonetic-key.js';
import { isNameInLanguage } from '../translation/index.js';
import { DISH_MARKER, getOriginalName, type SearchDocument } from './document.js';
import { listQueryKeys, MIN_EXACT_KEY_LENGTH } from './query-keys.js';
import { isGenericText } from './query-parser.js';
import { requireAny, type TokenQuery } from './token-query.js';
import {
  buildLiteralQuery,
  buildPhoneticQuery,
  formatExactKeyToken,
  formatExactNameToken,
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

const MIN_PARTIAL_KEY_LENGTH = 6;
/** Someone who writes in the name's own script knows its spelling, so a homophone is a weak match. */
const SAME_SCRIPT_FACTOR = 0.5;
const MAX_SEGMENT_COUNT = 12;
const MAX_SOUND_WORD_COUNT = 3;

type NameDocument = Pick<SearchDocument, 'names' | 'phoneticKeys'>;

export interface NameMatcher {
  /** Retrieves every match, and some that `getQuality` rejects. */
  query: TokenQuery;
  exactQuery: TokenQuery;
  literalQuery: TokenQuery;
  /** 0 for no match. */
  getQuality: (document: NameDocument) => number;
  /** As `getQuality`, by spelling only. */
  getLiteralQuality: (document: NameDocument) => number;
}

// The candidates of one search repeat the same words.
const isGeneric = memoizeByText(isGenericText);
const getWordKey = memoizeByText(buildPhoneticKey);

/** Whether the text around a match only says what kind of shop it is, or which branch. */
function isQualifier(before: string, after: string): boolean {
  return isGeneric(before) && (/(?:[점店]|branch)$/.test(after) || isGeneric(after));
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
    const hasWholeWords =
      spacedName.includes(` ${segments.join(' ')} `) ||
      (!isUnspacedQuery && spacedName.includes(` ${compactQuery} `));
    const isUnspacedPart = isUnspacedQuery && compactQuery.length > 1 && compactName.includes(compactQuery);
    if (hasWholeWords || isUnspacedPart) {
      const [text, match] = name.includes(query) ? [name, query] : [compactName, compactQuery];
      const start = text.indexOf(match);
      const isFragment = !hasWholeWords && compactQuery.length < 3 && !/^\p{sc=Han}+$/u.test(compactQuery);
      if (!isFragment && isQualifier(text.slice(0, start), text.slice(start + match.length)))
        return QUALITY.qualified;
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
  let quality = 0;
  for (const name of names.match(/^[a-z\d ]+$/gm) ?? []) {
    const words = name.split(' ');
    for (let start = 0; start < words.length; start++) {
      for (let end = start + 1; end <= Math.min(words.length, start + MAX_SOUND_WORD_COUNT); end++) {
        if (getWordKey(words.slice(start, end).join('')) !== queryKey) continue;
        if (isQualifier(words.slice(0, start).join(' '), words.slice(end).join(' ')))
          return QUALITY.qualifiedSound;
        quality = QUALITY.wholeWordsSound;
      }
    }
  }
  return quality;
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

/** Matches `rawQuery`, which has at least one letter or digit, against names by spelling and by sound. */
export function createNameMatcher(rawQuery: string): NameMatcher {
  const query = normalizeText(rawQuery);
  const keys = listQueryKeys(rawQuery);
  const isShortQuery = keys.every((key) => key.length === MIN_EXACT_KEY_LENGTH);
  const scoreLiterally = createLiteralScorer(query);
  const queryLanguage = (['ko', 'ja'] as const).find((language) => isNameInLanguage(query, language));

  const segments = splitSegments(isInitialsOnly(removeSpaces(query)) ? removeSpaces(query) : query);
  const exactQueries = [formatExactNameToken(query), ...keys.map(formatExactKeyToken)];
  const literalQuery = buildLiteralQuery(segments.slice(0, MAX_SEGMENT_COUNT));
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
    const soundFactor =
      queryLanguage && isNameInLanguage(getOriginalName(document), queryLanguage) ? SAME_SCRIPT_FACTOR : 1;
    return Math.max(
      literalQuality,
      ...keys.map((key) => getSoundQuality(key, document, isShortQuery) * soundFactor),
    );
  }

  return {
    query: requireAny([...exactQueries, literalQuery, ...phoneticQueries]),
    exactQuery: requireAny(exactQueries),
    literalQuery,
    getQuality,
    getLiteralQuality,
  };
}
