import type { Term } from './lexicon.js';

const MAX_PIECE_LENGTH = 20;

/** A part of a name with its text in the target language. */
export interface Segment {
  /** `literal` is punctuation, a space, a number or text that is kept as written. */
  kind: Term['kind'] | 'literal';
  text: string;
  /** The segment follows the previous one with no space. */
  isSuffix?: boolean;
}

/** The range `start` to `end` (exclusive) of a text, with its best interpretation. */
type Piece<Match> = Match & { start: number; end: number };

/** Splits a text of `length` characters into the pieces with the lowest total cost (the Viterbi algorithm). */
export function findCheapestSplit<Match extends { cost: number }>(
  length: number,
  findMatch: (start: number, end: number) => Match | undefined,
): Piece<Match>[] {
  const paths: { totalCost: number; piece?: Piece<Match> }[] = [{ totalCost: 0 }];
  for (let end = 1; end <= length; end++) {
    let best: (typeof paths)[number] = { totalCost: Infinity };
    for (let start = Math.max(0, end - MAX_PIECE_LENGTH); start < end; start++) {
      const prefixCost = paths[start]?.totalCost ?? Infinity;
      const match = prefixCost < best.totalCost ? findMatch(start, end) : undefined;
      if (match && prefixCost + match.cost < best.totalCost) {
        best = { totalCost: prefixCost + match.cost, piece: { ...match, start, end } };
      }
    }
    paths.push(best);
  }
  const pieces: Piece<Match>[] = [];
  for (let piece = paths[length]?.piece; piece; piece = paths[piece.start]?.piece) pieces.unshift(piece);
  return pieces;
}

export function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}
