import { toKatakana } from 'wanakana';
import { hasUnspacedScript, normalizeText, removeSpaces, splitSegments } from '../../text/normalize.js';

export interface TermMatch<Meaning> {
  meanings: Meaning[];
  /** Offsets in `ScannedText.text`. */
  start: number;
  end: number;
}

/** Normalised text without spaces, with what normalisation would otherwise lose. */
export interface ScannedText {
  text: string;
  /** The offsets at which a space was removed, and both ends. */
  spaces: Set<number>;
  /** `spaces`, and the offsets at which the script changes. */
  boundaries: Set<number>;
  katakanaOffsets: Set<number>;
}

const SCRIPT_RUN = /[ァ-ヺ][ァ-ヺー]*?(?=ハウス|ショップ|[^ァ-ヺー]|$)|[ぁ-ゖ][ぁ-ゖー]*|[^ァ-ヺぁ-ゖ]+/g;
const SHOP_SUFFIXES = '屋処店家';

export function scanText(rawText: string): ScannedText {
  const scanned: ScannedText = {
    text: '',
    spaces: new Set([0]),
    boundaries: new Set([0]),
    katakanaOffsets: new Set(),
  };
  for (const word of rawText.normalize('NFKC').split(/[^\p{L}\p{N}\p{M}'’]+/u)) {
    for (const run of word.match(SCRIPT_RUN) ?? []) {
      const runStart = scanned.text.length;
      for (const segment of splitSegments(normalizeText(run))) {
        scanned.text += segment;
        scanned.boundaries.add(scanned.text.length);
      }
      if (!/^[ァ-ヺ]/.test(run)) continue;
      for (let offset = runStart; offset < scanned.text.length; offset++) scanned.katakanaOffsets.add(offset);
    }
    scanned.spaces.add(scanned.text.length);
  }
  return scanned;
}

/** A part of the text with its katakana, which translation needs to recognise a loanword. */
export function restoreText({ text, katakanaOffsets }: ScannedText, start: number, end: number): string {
  return text
    .slice(start, end)
    .replace(/[ぁ-ゖ]/g, (kana, offset: number) =>
      katakanaOffsets.has(start + offset) ? toKatakana(kana) : kana,
    );
}

/** A short term occurs by chance inside other words (パン in ジャパン, 회 in 교회), so it needs boundaries. */
export function isDelimited(scanned: ScannedText, start: number, end: number): boolean {
  const term = scanned.text.slice(start, end);
  const isAtStart = scanned.boundaries.has(start);
  const isAtEnd = scanned.boundaries.has(end);
  if (isAtStart && isAtEnd) return true;
  if (!hasUnspacedScript(term)) return false;
  for (let offset = start + 1; offset < end; offset++) if (scanned.spaces.has(offset)) return false;

  if (/^\p{sc=Han}$/u.test(term)) return isAtEnd || SHOP_SUFFIXES.includes(scanned.text.charAt(end));
  if (scanned.katakanaOffsets.has(start) && scanned.katakanaOffsets.has(end - 1)) {
    return term.length > 3 || (term.length === 3 && isAtEnd);
  }
  if (/^[ぁ-ゖー]{2}$/.test(term)) return isAtStart || isAtEnd;
  return term.length > (/\p{sc=Thai}/u.test(term) ? 3 : 1);
}

export function toTermKey(term: string): string {
  return removeSpaces(normalizeText(term));
}

interface TermIndex<Meaning> {
  meaningsByKey: Map<string, Meaning[]>;
  keyPrefixes: Set<string>;
}

export function buildTermIndex<Meaning>(terms: Iterable<readonly [string, Meaning]>): TermIndex<Meaning> {
  const index: TermIndex<Meaning> = { meaningsByKey: new Map(), keyPrefixes: new Set() };
  for (const [term, meaning] of terms) {
    const key = toTermKey(term);
    const meanings = index.meaningsByKey.get(key) ?? [];
    if (!meanings.includes(meaning)) index.meaningsByKey.set(key, [...meanings, meaning]);
    for (let length = 1; length <= key.length; length++) index.keyPrefixes.add(key.slice(0, length));
  }
  return index;
}

/** The terms that begin at `start`, longest first, with no regard to boundaries. */
export function listTermsAt<Meaning>(index: TermIndex<Meaning>, text: string, start: number) {
  const matches: TermMatch<Meaning>[] = [];
  for (let end = start + 1; end <= text.length && index.keyPrefixes.has(text.slice(start, end)); end++) {
    const meanings = index.meaningsByKey.get(text.slice(start, end));
    if (meanings) matches.unshift({ meanings, start, end });
  }
  return matches;
}

/** The longest delimited terms, left to right: 焼きそば is not also そば. */
export function findTerms<Meaning>(index: TermIndex<Meaning>, scanned: ScannedText): TermMatch<Meaning>[] {
  const matches: TermMatch<Meaning>[] = [];
  for (let start = 0; start < scanned.text.length;) {
    const match = listTermsAt(index, scanned.text, start).find(({ end }) => isDelimited(scanned, start, end));
    if (match) matches.push(match);
    start = match?.end ?? start + 1;
  }
  return matches;
}
