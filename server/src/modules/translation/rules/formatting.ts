import type { Language } from '../../../language.js';
import type { Segment } from './segmentation.js';

/** A marker that needs a location before it, unlike 본점 and 本店 (main branch). */
const PLAIN_MARKER = /^(Branch|Station Branch|호?점|[号駅]?店)$/;
const WORD_END = /[\p{L}\d&),;:!?]$|\p{L}\p{L}[.']$/u;
const WORD_START = /^[\p{L}\d&(]/u;

function isHead({ kind }: Segment): boolean {
  return kind === 'chain' || kind === 'food';
}

function isSeparator({ kind, text }: Segment): boolean {
  return kind === 'literal' && /^[\s(]+$/.test(text);
}

function getSeparator(left: Segment | undefined, right: Segment, language: Language): string {
  if (!left || right.isSuffix) return '';
  if (language === 'ja') {
    if (/[ァ-ヶー]$/.test(left.text) && /^[ァ-ヶ]/.test(right.text)) return '・';
    return /\w$/.test(left.text) && /^\w/.test(right.text) ? ' ' : '';
  }
  return WORD_END.test(left.text) && WORD_START.test(right.text) ? ' ' : '';
}

function joinSegments(segments: Segment[], language: Language): string {
  return segments
    .map((segment, index) => {
      const text = segment.kind === 'branch' && segment.text === 'Branch' ? 'Shop' : segment.text;
      return getSeparator(segments[index - 1], segment, language) + text;
    })
    .join('')
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * The location of a branch starts after the last dish, chain or space that follows the shop's own name.
 * A dish at the start (焼肉トラジ本店) precedes the name, so it does not count.
 */
function findLocationStart(segments: Segment[], isLocationRequired: boolean): number {
  const ownWordIndex = segments.findIndex(({ kind }) => kind === 'chain' || kind === 'word');
  const firstPlaceIndex = segments.findIndex(({ kind }) => kind === 'place');
  const hasOwnWord = ownWordIndex >= 0 && ownWordIndex < segments.length - 1;
  const nameIndex = hasOwnWord || firstPlaceIndex < 0 ? ownWordIndex : firstPlaceIndex;
  const boundaryIndex = segments.findLastIndex((segment) => isHead(segment) || isSeparator(segment));
  if (nameIndex < 0) return segments.length;
  const isWordAfter = (start: number) => (segment: Segment, index: number) =>
    index > start && !segment.isSuffix;
  const placeIndex = segments.findIndex((segment, index) => index > nameIndex && segment.kind === 'place');
  let start = -1;
  if (boundaryIndex >= nameIndex) start = segments.findIndex(isWordAfter(boundaryIndex));
  else if (placeIndex >= 0) start = placeIndex;
  else if (isLocationRequired) start = segments.findLastIndex(isWordAfter(Math.max(boundaryIndex, 0)));
  return start < 0 ? segments.length : start;
}

function formatBranch(name: string, location: string, marker: string, language: Language): string {
  const isPlain = PLAIN_MARKER.test(marker);
  if (language === 'ja') return `${name} ${location}${marker}`;
  if (language === 'ko') return [name, location].join(' ').trim() + (isPlain ? marker : ` ${marker}`);
  if (!location && isPlain) return `${name} Shop`;
  return `${name} (${`${location} ${marker}`.replace(/\b(\d{1,2}) Branch$/, 'Branch $1').trim()})`;
}

/** Joins the segments of a name. A final branch marker and its location become "(Shibuya Branch)" or "시부야점". */
export function formatName(segments: Segment[], language: Language): string {
  const markerIndex = segments.findLastIndex(({ text }) => !/^[\s)]+$/.test(text));
  const marker = segments[markerIndex];
  if (marker?.kind !== 'branch' || markerIndex === 0) return joinSegments(segments, language);
  const words = segments.slice(0, markerIndex);
  const locationStart = findLocationStart(words, PLAIN_MARKER.test(marker.text));
  const name = joinSegments(words.slice(0, locationStart), language).replace(/\s*\($/, '');
  return formatBranch(name, joinSegments(words.slice(locationStart), language), marker.text, language);
}
