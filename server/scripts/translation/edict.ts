import { readFileSync } from 'node:fs';
import anyAscii from 'any-ascii';
import { distance } from 'fastest-levenshtein';
import { romanizeKana } from '../../src/modules/translation/readings/kana.js';

const MIN_SIMILARITY = { english: 0.7, foreign: 0.5 };
// prettier-ignore
const CONSONANT_CLASSES: [RegExp, string][] = [
  [/[^a-z]/g, ''], [/(?<=[aeiou])gh|^k(?=n)|(?<=m)b$|(?<=[aeiou])h(?![aeiouy])/g, ''], [/ph|f|^wh(?=[ia])/g, 'h'], [/(?<=^s)ch(?=[oe])|ch(?=r)/g, 'k'], [/[st]?ch|sh|th|t?ts|ti(?=[oa])|t(?=ure)|c(?=[eiy])|z/g, 's'],
  [/x/g, 'ks'], [/[cq]/g, 'k'], [/d?[gj]/g, 'g'], [/v/g, 'b'], [/m/g, 'n'], [/r(?![aeiouy])|re$/g, ''], [/l/g, 'r'],
  [/[aeiouyw]/g, ''], [/(.)\1+/g, '$1'],
];

export interface EdictLoanword {
  katakana: string;
  word: string;
  /** The share of consonants that `word` and `katakana` have in common, from 0 to 1. */
  similarity: number;
  /** EDICT marks the katakana spelling as common. */
  isCommon: boolean;
  /** EDICT names a source language other than English. */
  isForeign: boolean;
}

function getConsonantSkeleton(latin: string): string {
  return CONSONANT_CLASSES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    latin,
  );
}

/** Separates the source word of a loanword (キャンディー, candy) from its other glosses (sweets). */
function getSimilarity(word: string, katakana: string): number {
  const left = getConsonantSkeleton(anyAscii(word).toLowerCase());
  const right = getConsonantSkeleton(romanizeKana(katakana));
  return 1 - distance(left, right) / Math.max(left.length, right.length, 1);
}

/** Reads the katakana entries of EDICT or ENAMDICT (EUC-JP), with each gloss that sounds like the entry. */
export function readEdictLoanwords(filePath: string): EdictLoanword[] {
  const text = new TextDecoder('euc-jp').decode(readFileSync(filePath));
  return [...text.matchAll(/^(?:\S+ \[)?([ァ-ヶー]{2,})\]? \/(.*)$/gm)].flatMap(
    ([, katakana = '', entry = '']) => {
      const isForeign = /\((fre|ita|spa|ger|por):/.test(entry);
      const sourceWords = [...entry.matchAll(/\((?:fre|ita|spa|ger|por): ([^,)]+)/g)].map(
        ([, word = '']) => word,
      );
      const glosses = entry
        .replace(/\([^()]*\)/g, '')
        .replace(/\([^()]*\)/g, '')
        .split('/');
      return [...glosses.slice(0, 6), ...sourceWords]
        .map((gloss) => gloss.trim())
        .filter((word) => /^\p{L}\p{Ll}+$/u.test(word))
        .map((word) => ({ word: word.toLowerCase(), similarity: getSimilarity(word, katakana) }))
        .filter(
          ({ word, similarity }) =>
            similarity >= MIN_SIMILARITY[sourceWords.includes(word) ? 'foreign' : 'english'],
        )
        .map((match) => ({ ...match, katakana, isCommon: entry.includes('(P)'), isForeign }));
    },
  );
}
