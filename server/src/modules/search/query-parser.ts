import { hasUnspacedScript } from '../../text/normalize.js';
import type { GazetteerEntry, GlossaryEntry } from '../glossary/index.js';
import { computeDistanceM, type Position } from '../places/geometry.js';
import { DIET_IDS, type DietId } from '../places/schemas.js';
import { isArea, isConcept, lexicon, type Meaning } from './lexicon.js';
import {
  isDelimited,
  listTermsAt,
  restoreText,
  type ScannedText,
  scanText,
  type TermMatch,
} from './term-matcher.js';

export interface StructuredQuery {
  /** A place must have every group, and any one concept of a group. */
  conceptGroups: GlossaryEntry[][];
  area: GazetteerEntry | undefined;
  diet: DietId | undefined;
  /** Words outside the lexicon: a name or an address. */
  words: string[];
  /** The number of terms and words, filler included. */
  partCount: number;
}

/** A part with no meanings is a word outside the lexicon. */
type Part = TermMatch<Meaning>;

const MAX_WORD_COUNT = 12;
const MIN_REMAINDER_LENGTH = 2;

function isParticle({ meanings }: Part): boolean {
  return meanings[0]?.kind === 'particle';
}

/** The split of `start`..`end` into the fewest terms, if there is one: 渋谷|の|ラーメン. */
function coverWithTerms(scanned: ScannedText, start: number, end: number): Part[] | undefined {
  const coverByOffset = new Map<number, Part[]>([[start, []]]);
  for (let offset = start; offset < end; offset++) {
    const cover = coverByOffset.get(offset);
    if (!cover) continue;
    for (const match of listTermsAt(lexicon, scanned.text, offset)) {
      const term = scanned.text.slice(match.start, match.end);
      const isValid = isParticle(match)
        ? offset > start && hasUnspacedScript(term)
        : isDelimited(scanned, match.start, match.end) ||
          (hasUnspacedScript(term) && (term.length > 1 || isFollowedByParticle(scanned, match, start, end)));
      const knownLength = coverByOffset.get(match.end)?.length ?? Infinity;
      if (isValid && cover.length + 1 < knownLength) coverByOffset.set(match.end, [...cover, match]);
    }
  }
  return coverByOffset.get(end);
}

/** 회집 or 죽집: a one-syllable dish and a particle make up the whole word. */
function isFollowedByParticle(scanned: ScannedText, match: Part, start: number, end: number): boolean {
  return match.start === start && scanned.text.slice(match.end, end) === '집';
}

/** Splits an area off the start, and terms off the end, of an unspaced word: 渋谷|一蘭, 교촌|치킨. */
function splitWord(scanned: ScannedText, start: number, end: number): Part[] {
  const cover = coverWithTerms(scanned, start, end);
  if (cover) return cover;
  const word = scanned.text.slice(start, end);
  // A word with a number is an address: 명동10길.
  if (!hasUnspacedScript(word) || /\d/.test(word)) return [{ meanings: [], start, end }];

  const area = listTermsAt(lexicon, scanned.text, start).find(
    (match) =>
      match.meanings.some(isArea) && match.end - start > 1 && end - match.end >= MIN_REMAINDER_LENGTH,
  );
  const nameStart = area ? area.end + Number(scanned.text.charAt(area.end) === 'の') : start;
  const leadingParts = area ? [area] : [];
  for (let nameEnd = nameStart + MIN_REMAINDER_LENGTH; nameEnd < end - 1; nameEnd++) {
    const trailingParts = coverWithTerms(
      scanned,
      nameEnd + Number('ので'.includes(scanned.text.charAt(nameEnd))),
      end,
    );
    if (trailingParts?.[0] && isDelimited(scanned, trailingParts[0].start, trailingParts[0].end)) {
      return [...leadingParts, { meanings: [], start: nameStart, end: nameEnd }, ...trailingParts];
    }
  }
  return [...leadingParts, { meanings: [], start: nameStart, end }];
}

function splitParts(scanned: ScannedText): Part[] {
  const wordEnds = [...scanned.spaces].slice(1, MAX_WORD_COUNT + 1);
  const parts: Part[] = [];
  let start = 0;
  for (const wordEnd of wordEnds) {
    if (wordEnd <= start) continue;
    const phrase = listTermsAt(lexicon, scanned.text, start).find(({ end }) => scanned.spaces.has(end));
    if (!phrase) parts.push(...splitWord(scanned, start, wordEnd));
    else parts.push(isParticle(phrase) && !parts.at(-1)?.meanings[0] ? { ...phrase, meanings: [] } : phrase);
    start = phrase?.end ?? wordEnd;
  }
  return parts;
}

/** Whether `text` has only words of the lexicon, such as `Ramen Shibuya`. */
export function isGenericText(text: string): boolean {
  return splitParts(scanText(text)).every(({ meanings }) => meanings.length > 0);
}

/** The smallest area named. Among namesakes, the one nearest to the other area named, or to the user. */
function selectArea(areaGroups: GazetteerEntry[][], position: Position | undefined) {
  const [smallest, ...others] = areaGroups.toSorted(
    (first, second) => (first[0]?.radiusM ?? 0) - (second[0]?.radiusM ?? 0),
  );
  const reference = others[0]?.[0] ?? position;
  if (!reference) return smallest?.[0];
  return smallest?.toSorted(
    (first, second) => computeDistanceM(reference, first) - computeDistanceM(reference, second),
  )[0];
}

export function parseQuery(query: string, position: Position | undefined): StructuredQuery {
  // Seongsan-dong is a locality of its own, not the area Seongsan.
  const scanned = scanText(query.replace(/-(?=dong\b)/gi, ''));
  const parts = splitParts(scanned);
  const conceptGroups: GlossaryEntry[][] = [];
  const areaGroups: GazetteerEntry[][] = [];
  const words: string[] = [];
  let diet: DietId | undefined;
  for (const { meanings, start, end } of parts) {
    const [meaning] = meanings;
    if (!meaning) words.push(restoreText(scanned, start, end));
    else if (isArea(meaning)) areaGroups.push(meanings.filter(isArea));
    else if (!isConcept(meaning)) continue;
    else if (meaning.kind === 'diet') diet = DIET_IDS.find((id) => id === meaning.id);
    else conceptGroups.push(meanings.filter(isConcept));
  }
  return { conceptGroups, area: selectArea(areaGroups, position), diet, words, partCount: parts.length };
}
