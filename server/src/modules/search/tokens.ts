/** Each kind of index token, beside the query that retrieves it. */
import {
  extractInitials,
  isInitialsOnly,
  isSyllable,
  listTruncatedSyllables,
  truncateSyllable,
} from '../../text/hangul.js';
import { hasUnspacedScript, normalizeText, removeSpaces, splitSegments } from '../../text/normalize.js';
import { buildPhoneticKey } from '../../text/phonetic-key.js';
import { requireAll, requireAny, type TokenQuery } from './token-query.js';

const PREFIX_LENGTHS = [1, 2, 3, 4, 5, 7, 9];
const INITIALS_LENGTHS = [1, 2, 3, 4, 5];
const MAX_WHOLE_TOKEN_LENGTH = 60;
const PHONETIC_GRAM_LENGTH = 4;
const MAX_QUERY_GRAM_COUNT = 4;

export const formatExactNameToken = (name: string) =>
  `=${removeSpaces(name).slice(0, MAX_WHOLE_TOKEN_LENGTH)}`;
export const formatExactKeyToken = (key: string) => `^${key.slice(0, MAX_WHOLE_TOKEN_LENGTH)}`;
export const formatConceptToken = (conceptId: string) => `+${conceptId}`;
/** For a concept that is only one of several in the source's category label. */
export const formatPossibleConceptToken = (conceptId: string) => `?${conceptId}`;
export const formatDietToken = (dietId: string) => `!${dietId}`;

/** Evenly spread, so that a long query costs no more than a short one. */
function sampleGrams(grams: string[]): string[] {
  if (grams.length <= MAX_QUERY_GRAM_COUNT) return grams;
  const step = (grams.length - 1) / (MAX_QUERY_GRAM_COUNT - 1);
  return Array.from({ length: MAX_QUERY_GRAM_COUNT }, (_, index) => grams[Math.round(index * step)] ?? '');
}

/** A bigram holds only two keystrokes of its second syllable, so that half-typed Hangul retrieves it. */
function listBigrams(characters: string[]): string[] {
  return characters.slice(1).map((character, index) => `${characters[index]}${truncateSyllable(character)}`);
}

/** A length beyond that of `text` yields all of `text`, once. */
function listPrefixes(text: string, lengths: number[]): string[] {
  const characters = [...text];
  return lengths
    .filter((_, index) => (lengths[index - 1] ?? 0) < characters.length)
    .map((length) => characters.slice(0, length).join(''));
}

/** Prefixes of words in spaced scripts; unigrams, bigrams and Hangul initials for the others. */
export function listNameTokens(name: string): string[] {
  const tokens: string[] = [];
  for (const word of splitSegments(name)) {
    if (!hasUnspacedScript(word)) tokens.push(...listPrefixes(word, PREFIX_LENGTHS));
  }
  if (!hasUnspacedScript(name)) return tokens;
  for (const segment of splitSegments(removeSpaces(name))) {
    if (hasUnspacedScript(segment)) tokens.push(...segment, ...listBigrams([...segment]));
  }
  return [...tokens, ...listPrefixes(extractInitials(name), INITIALS_LENGTHS)];
}

function getLongestPrefixToken(word: string): string {
  const characters = [...word];
  const length = PREFIX_LENGTHS.findLast((prefixLength) => prefixLength <= characters.length);
  return characters.slice(0, length).join('');
}

function buildSegmentQuery(segment: string): TokenQuery {
  if (isInitialsOnly(segment)) return segment.slice(0, INITIALS_LENGTHS.at(-1));
  if (!hasUnspacedScript(segment)) return getLongestPrefixToken(segment);

  const characters = [...segment];
  const [first = '', second = ''] = characters;
  if (characters.length === 1) return first;
  if (characters.length === 2 && isInitialsOnly(second)) {
    return requireAny(listTruncatedSyllables(second).map((syllable) => first + syllable));
  }
  // Only the last syllable can still change; a lone consonant after it is left to verification.
  const typedCharacters = isInitialsOnly(characters.at(-1) ?? '') ? characters.slice(0, -1) : characters;
  const finishedSyllables = typedCharacters.slice(1, -1).filter(isSyllable).slice(-1);
  return requireAll([...sampleGrams(listBigrams(typedCharacters)), ...finishedSyllables]);
}

/** Retrieves the names that have all of `segments`, or have them as one word: `old town` retrieves OldTown. */
export function buildLiteralQuery(segments: string[]): TokenQuery {
  const separateQuery = requireAll(segments.map(buildSegmentQuery));
  const joinedWord = segments.join('');
  if (hasUnspacedScript(joinedWord)) return separateQuery;
  const joinedToken = getLongestPrefixToken(joinedWord);
  // A token that ends within the first segment would retrieve every name with that word.
  return segments[0]?.startsWith(joinedToken) ? separateQuery : requireAny([separateQuery, joinedToken]);
}

/** The 4-grams that start with a consonant, which halves their number and loses no syllable. */
export function listPhoneticTokens(key: string): string[] {
  const tokens: string[] = [];
  for (let start = 0; start + PHONETIC_GRAM_LENGTH <= key.length; start++) {
    if (!'aeiu'.includes(key.charAt(start)))
      tokens.push(`~${key.slice(start, start + PHONETIC_GRAM_LENGTH)}`);
  }
  return tokens;
}

export function buildPhoneticQuery(key: string): TokenQuery | undefined {
  const tokens = sampleGrams(listPhoneticTokens(key));
  return tokens.length > 0 ? requireAll(tokens) : undefined;
}

const JAPANESE_ADDRESS_UNIT = /東京都|北海道|京都府|大阪府|[^\d\s]+?[県市区郡町村](?![市区町村])/g;
const ADDRESS_FILLER =
  /丁目|番地?|号|\b(?:dong|gu|si|gun|eup|myeon|ku|shi|cho|machi|city|ward|district|prefecture|province)\b/g;

/** Splits an address, or part of one, in the same way for documents and queries. */
export function splitAddress(address: string): string[] {
  return normalizeText(address)
    .replace(ADDRESS_FILLER, ' ')
    .replace(JAPANESE_ADDRESS_UNIT, ' $& ')
    .replace(/(?<=[\p{sc=Han}ぁ-ゖ])(?=\d)/gu, ' ')
    .split(' ')
    .filter((word) => word !== '');
}

export const formatAddressToken = (word: string) => `@${word.slice(0, MAX_WHOLE_TOKEN_LENGTH)}`;

/** 망원1동 → 망원, 渋谷区 → 渋谷, mangwondong → mangwon. */
export function removeLocalitySuffix(locality: string): string {
  return locality.replace(/(?<=^\D{2,})\d*(?:[동읍면리가구군시도都府県市区町村]|どん|dong)$/, '');
}

export function formatLocalityToken(romanizedStem: string): string {
  return `%${buildPhoneticKey(romanizedStem).slice(0, MAX_WHOLE_TOKEN_LENGTH)}`;
}
