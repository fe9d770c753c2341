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
 * The shop's own name starts at its first word that is no dish or place: in 焼肉トラジ本店, at トラジ. When that
 * word is needed as the location (東京ラーメン西新店), or there is none, the name starts at its first place.
 */
function findOwnNameIndex(segments: Segment[], isLocationRequired: boolean): number {
  const wordIndex = segments.findIndex(({ kind }) => kind === 'chain' || kind === 'word');
  const placeIndex = segments.findIndex(({ kind }) => kind === 'place');
  const isWordUsable = wordIndex >= 0 && wordIndex < segments.length - 1;
  return isLocationRequired && !isWordUsable && placeIndex >= 0 ? placeIndex : wordIndex;
}

/** Returns the index of the first segment of a branch's location, or -1 when the name has none. */
function findLocationIndex(segments: Segment[], isLocationRequired: boolean): number {
  const nameIndex = findOwnNameIndex(segments, isLocationRequired);
  if (nameIndex < 0) return -1;
  const boundaryIndex = segments.findLastIndex((segment) => isHead(segment) || isSeparator(segment));
  if (boundaryIndex >= nameIndex) {
    return segments.findIndex(({ isSuffix }, index) => index > boundaryIndex && !isSuffix);
  }
  const placeIndex = segments.findIndex(({ kind }, index) => index > nameIndex && kind === 'place');
  if (placeIndex >= 0 || !isLocationRequired) return placeIndex;
  return segments.findLastIndex(({ isSuffix }, index) => index > Math.max(boundaryIndex, 0) && !isSuffix);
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
  const locationIndex = findLocationIndex(words, PLAIN_MARKER.test(marker.text));
  const locationStart = locationIndex < 0 ? words.length : locationIndex;
  const name = joinSegments(words.slice(0, locationStart), language).replace(/\s*\($/, '');
  return formatBranch(name, joinSegments(words.slice(locationStart), language), marker.text, language);
}
