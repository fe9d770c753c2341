import { toHiragana } from 'wanakana';
import { z } from 'zod';

/** A table cell of names separated by semicolons. */
export const aliasesSchema = z.string().transform((cell) => cell.split(';').filter(Boolean));

/** Reduces an area's name to a key that ignores case, Latin accents, spacing, punctuation and kana type. */
export function toNameKey(name: string): string {
  const letters = name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s\p{P}]/gu, '')
    .replaceAll('đ', 'd')
    .replaceAll('ヶ', 'ケ');
  return letters.replace(/[ァ-ヴ]/g, (kana) => toHiragana(kana));
}
