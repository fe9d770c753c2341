import { z } from 'zod';
import { normalizeText, removeSpaces } from '../../text/normalize.js';

/** A table cell of names separated by semicolons. */
export const aliasesSchema = z.string().transform((cell) => cell.split(';').filter(Boolean));

/**
 * Reduces an area's name to a key for comparison. Variant spellings of Japanese names (茅ヶ崎, 飛驒) are
 * unified, and Hangul is decomposed so that a half-typed syllable is a prefix of the whole one.
 */
export function toNameKey(name: string): string {
  const unifiedName = name.replaceAll('ヶ', 'ケ').replaceAll('驒', '騨');
  return removeSpaces(normalizeText(unifiedName)).normalize('NFD');
}
