/** Finds a name as the signs at the user's position spell it. The index restores only the commoner English words. */
import type { Database } from '../../database/connection.js';
import type { Language } from '../../language.js';
import { normalizeText } from '../../text/normalize.js';
import { buildPhoneticKey } from '../../text/phonetic-key.js';
import type { Position } from '../places/geometry.js';
import { locateRegion } from '../regions/locator.js';
import { isNameInLanguage, translateByRules } from '../translation/index.js';
import { mentionsOtherDish } from './concepts.js';
import { getOriginalName } from './document.js';
import { listTranscriptionKeys } from './english-sounds.js';
import { type Outcome, searchStructured } from './interpreter.js';
import { createNameMatcher, QUALITY } from './name-matcher.js';
import { isGenericText, type StructuredQuery } from './query-parser.js';
import { isLocal, rankMatches } from './ranking.js';
import { romanizeText } from './readings.js';
import type { Candidate } from './repository.js';
import { retrieveMatches } from './retrieval.js';
import type { Clause } from './scopes.js';
import { requireAll, requireAny } from './token-query.js';
import { formatDietToken, listPhoneticTokens } from './tokens.js';

const LANGUAGE_BY_COUNTRY: Partial<Record<string, Language>> = { KR: 'ko', JP: 'ja' };
/** A shorter word is more likely half typed than a name. */
const MIN_LATIN_NAME_LENGTH = 5;
const MIN_NAME_LENGTH = 3;
/** A word has many possible transcriptions, so a short one matches some name by chance. */
const MIN_WHOLE_KEY_LENGTH = 6;
const MIN_PREFIX_KEY_LENGTH = 8;

function createTranslationClause(name: string, language: Language): Clause[] {
  const localName = translateByRules(translateByRules(name, 'en'), language);
  if (normalizeText(localName) === '') return [];
  const { literalQuery, getLiteralQuality } = createNameMatcher(localName);
  return [{ query: literalQuery, getQuality: getLiteralQuality }];
}

/** Whether the start of `name` has one of `keys`, and the rest is an area or a generic word: 노티드안국. */
function isQualifiedName(name: string, keys: string[]): boolean {
  return [...name].some(
    (_, length) =>
      keys.includes(buildPhoneticKey(romanizeText(name.slice(0, length)))) &&
      isGenericText(name.slice(length)),
  );
}

function getTranscriptionQuality(keys: string[], candidate: Candidate): number {
  const nameKeys = candidate.phoneticKeys.split('\n');
  if (keys.some((key) => nameKeys.includes(key))) return QUALITY.sameSound;
  const prefixes = keys.filter((key) => nameKeys.some((nameKey) => nameKey.startsWith(key)));
  if (prefixes.length === 0) return 0;
  const isLong = prefixes.some((key) => key.length >= MIN_PREFIX_KEY_LENGTH);
  return isLong || isQualifiedName(getOriginalName(candidate), prefixes) ? QUALITY.qualifiedSound : 0;
}

function createTranscriptionClause(name: string, language: Language): Clause[] {
  const text = normalizeText(name);
  if (language === 'en' || !/^[a-z ]+$/.test(text)) return [];
  const keys = listTranscriptionKeys(text, language).filter((key) => key.length >= MIN_WHOLE_KEY_LENGTH);
  const tokenLists = keys.map(listPhoneticTokens).filter((tokens) => tokens.length > 0);
  if (tokenLists.length === 0) return [];
  const requireTokenAt = (index: number) =>
    requireAny(tokenLists.flatMap((tokens) => tokens.at(index) ?? []));
  return [
    {
      query: requireAll([requireTokenAt(0), requireTokenAt(-1)]),
      getQuality: (candidate) => getTranscriptionQuality(keys, candidate),
    },
  ];
}

function createLocalClauses(name: string, language: Language): Clause[] {
  const minLength = isNameInLanguage(name, 'en') ? MIN_LATIN_NAME_LENGTH : MIN_NAME_LENGTH;
  if (name.length < minLength || isNameInLanguage(name, language)) return [];
  return [...createTranslationClause(name, language), ...createTranscriptionClause(name, language)];
}

/** Searches for `text`, and for the unknown words of `query` alone, since the data may not say what a shop serves. */
export async function searchInLocalScript(
  database: Database,
  text: string,
  query: StructuredQuery,
  position: Position,
): Promise<Outcome | undefined> {
  const { area, conceptGroups, diet, words } = query;
  const origin = area ?? position;
  const language = LANGUAGE_BY_COUNTRY[locateRegion(origin.lat, origin.lng).countryCode] ?? 'en';
  const clauses = [...new Set([text, words.join(' ')])]
    .flatMap((name) => createLocalClauses(name, language))
    .map((clause) => ({
      ...clause,
      query: diet && clause.query ? requireAll([clause.query, formatDietToken(diet)]) : clause.query,
      isLocal: true,
    }));
  const matches = (await retrieveMatches(database, clauses, origin)).filter(
    (match) =>
      isLocal(match) &&
      match.quality >= QUALITY.prefix &&
      !mentionsOtherDish(getOriginalName(match), conceptGroups.flat()),
  );
  if (!matches.some(({ quality }) => quality >= QUALITY.qualifiedSound)) return undefined;

  // The words may only describe the dish, as in `layered cake`, so its places follow.
  const dishMatches =
    conceptGroups.length > 0 ? await searchStructured(database, { ...query, words: [] }, position) : [];
  return {
    matches: rankMatches([
      ...matches,
      ...dishMatches.map((match) => ({ ...match, quality: QUALITY.substring })),
    ]),
    structuredQuery: (area ?? diet) ? query : undefined,
  };
}
