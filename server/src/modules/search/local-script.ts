import type { Database } from '../../database/connection.js';
import type { Language } from '../../language.js';
import { normalizeText } from '../../text/normalize.js';
import type { Position } from '../places/geometry.js';
import { locateRegion } from '../regions/locator.js';
import { isNameInLanguage, translateByRules } from '../translation/index.js';
import { type Outcome, searchStructured, searchWholeText } from './interpreter.js';
import { QUALITY } from './name-matcher.js';
import type { StructuredQuery } from './query-parser.js';
import { isLocal, rankMatches } from './ranking.js';
import type { Match } from './retrieval.js';

const LANGUAGE_BY_COUNTRY: Partial<Record<string, Language>> = { KR: 'ko', JP: 'ja' };
/** A shorter word is more likely half typed than a name. */
const MIN_NAME_LENGTH = 5;

function spellLocally(name: string, language: Language): string | undefined {
  if (name.length < MIN_NAME_LENGTH || isNameInLanguage(name, language)) return undefined;
  const localName = translateByRules(translateByRules(name, 'en'), language);
  return normalizeText(localName) === '' ? undefined : localName;
}

function hasLocalShop(matches: Match[]): boolean {
  return matches.some((match) => isLocal(match) && match.quality >= QUALITY.qualified);
}

/**
 * Searches for `text`, then for the unknown words of `query`, as a sign at `position` would spell them.
 * The index restores only the commoner English words, so `layered` does not match 레이어드 by sound.
 */
export async function searchInLocalScript(
  database: Database,
  text: string,
  query: StructuredQuery,
  position: Position,
): Promise<Outcome | undefined> {
  const language = LANGUAGE_BY_COUNTRY[locateRegion(position.lat, position.lng).countryCode];
  if (!language) return undefined;

  const localText = spellLocally(text, language);
  const nameMatches = localText ? await searchWholeText(database, localText, position) : [];
  if (hasLocalShop(nameMatches)) return { matches: rankMatches(nameMatches), structuredQuery: undefined };

  const localWords = spellLocally(query.words.join(' '), language);
  if (!localWords || localWords === localText) return undefined;
  const matches = await searchStructured(database, { ...query, words: [localWords] }, position);
  return hasLocalShop(matches) ? { matches: rankMatches(matches), structuredQuery: query } : undefined;
}
