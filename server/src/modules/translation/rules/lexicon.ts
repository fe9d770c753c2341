import { z } from 'zod';
import { readDataTable } from '../../../data-files.js';
import type { LabelMap, Language } from '../../../language.js';
import { gazetteerEntries, glossaryEntries, type GazetteerEntry } from '../../glossary/index.js';
import { getHangulKey, getKatakanaKey } from './loanword-keys.js';

const listSchema = z.string().transform((cell) => (cell ? cell.split('|') : []));
/** An empty or absent name means that the term is rendered by its reading. */
const nameSchema = z.string().default('');
const termRowSchema = z.object({
  kind: z.enum(['chain', 'food', 'place', 'word', 'branch']),
  spellings: listSchema,
  en: nameSchema,
  ko: nameSchema,
  ja: nameSchema,
});
const loanwordRowSchema = z.object({
  en: z.string(),
  ko: nameSchema,
  ja: nameSchema,
  koSpellings: listSchema,
  jaSpellings: listSchema,
  isCommon: z.stringbool(),
});
const koreanWordRowSchema = z.object({ word: z.string(), kind: z.enum(['city', 'noun']) });

type TermRow = z.output<typeof termRowSchema>;
export type Term = LabelMap & Pick<TermRow, 'kind'>;
export type Loanword = LabelMap & { isCommon: boolean };

/** The key of a term: lower case, with no spaces, hyphens, apostrophes, full stops or middle dots. */
export function getTermKey(spelling: string): string {
  return spelling
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\-'’.・]/g, '');
}

/** A later row replaces an earlier one with the same key. */
function indexRows<Row>(rows: Row[], listKeys: (row: Row) => string[]): Map<string, Row> {
  return new Map(rows.flatMap((row) => listKeys(row).map((key) => [key, row] as const)));
}

function readTermRows(fileName: string): TermRow[] {
  return readDataTable(`translation/${fileName}.tsv`, termRowSchema);
}

type ReferenceEntry = Pick<GazetteerEntry, 'names' | 'localNames'> & { countryCode: string | null };

/** Only the first local name is a spelling of the entry; the others are search synonyms (中華そば for ramen). */
function buildReferenceRow(kind: Term['kind'], { names, localNames, countryCode }: ReferenceEntry) {
  const localName = countryCode === 'KR' || countryCode === 'JP' ? [] : localNames.slice(0, 1);
  return { kind, ...names, spellings: [...Object.values(names), ...localName] };
}

/** A short foreign name is usually a homograph of a local word: 大田 is Daejeon in Korea but Ota in Japan. */
function listReferenceRows(
  kind: Term['kind'],
  entries: ReferenceEntry[],
  localCountryCodes: (string | null)[],
) {
  return entries.map((entry) => {
    const row = buildReferenceRow(kind, entry);
    const isLocal = localCountryCodes.includes(entry.countryCode);
    return { ...row, spellings: row.spellings.filter((spelling) => spelling.length > (isLocal ? 1 : 2)) };
  });
}

function buildLexicon() {
  const dishes = glossaryEntries.filter(({ kind }) => kind !== 'cuisine');
  const sharedRows = [
    ...listReferenceRows('food', dishes, ['KR', 'JP', null]),
    ...readTermRows('chains').map((row) => ({ ...row, spellings: [...row.spellings, row.en] })),
  ];
  const indexTerms = (fileName: string, countryCodes: string[]): Map<string, Term> =>
    indexRows(
      [
        ...listReferenceRows('place', gazetteerEntries, countryCodes),
        ...sharedRows,
        ...readTermRows(fileName),
      ],
      (row) => row.spellings.map(getTermKey),
    );
  const loanwords = readDataTable('translation/loanwords.tsv', loanwordRowSchema);
  const koreanWords = readDataTable('translation/korean-words.tsv', koreanWordRowSchema);
  return {
    koreanTerms: indexTerms('korean-terms', ['KR']),
    japaneseTerms: indexTerms('japanese-terms', ['JP']),
    otherTerms: indexTerms('other-terms', []),
    koreanWords: indexRows(koreanWords, (row) => [row.word]),
    loanwordsByEnglish: indexRows(loanwords, (row) => [row.en]),
    loanwordsByHangul: indexRows(loanwords, (row) => row.koSpellings.map(getHangulKey)),
    loanwordsByKatakana: indexRows(loanwords, (row) => row.jaSpellings.map(getKatakanaKey)),
  };
}

/** A chain with no official name in `language` is left out, so that its words are translated one by one. */
export function findTerm(terms: Map<string, Term>, key: string, language: Language): Term | undefined {
  const term = terms.get(key);
  return term?.kind === 'chain' && !term[language] ? undefined : term;
}

export function pluralizeLoanword({ en, ko, ja }: Loanword): Loanword {
  return { en: en + (en.endsWith('y') ? "'s" : 's'), ko: `${ko}스`, ja: `${ja}ズ`, isCommon: false };
}

export function isEnglishWord(word: string): boolean {
  return getLexicon().loanwordsByEnglish.has(word.toLowerCase());
}

let lexicon: ReturnType<typeof buildLexicon> | undefined;

/** Reads the tables on first use, so that a process that translates nothing does not load them. */
export function getLexicon() {
  lexicon ??= buildLexicon();
  return lexicon;
}
