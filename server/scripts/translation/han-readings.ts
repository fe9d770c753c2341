import { readFileSync } from 'node:fs';
import { toKatakana } from 'wanakana';

/** Builds the rows of han-readings.tsv: the first Sino-Japanese and Sino-Korean reading of each character. */
export function buildHanReadingRows(unihanReadingsPath: string) {
  const text = readFileSync(unihanReadingsPath, 'utf8');
  const rows = new Map<string, { character: string; ja: string; ko: string }>();
  const fields = text.matchAll(/^U\+([0-9A-F]+)\tk(JapaneseOn|JapaneseKun|Hangul)\t(\p{L}+)/gmu);
  // JapaneseOn follows JapaneseKun in the file, so the native reading stays only where there is no other.
  for (const [, codePoint = '', field, reading = ''] of fields) {
    const character = String.fromCodePoint(parseInt(codePoint, 16));
    const row = rows.get(character) ?? { character, ja: '', ko: '' };
    rows.set(character, field === 'Hangul' ? { ...row, ko: reading } : { ...row, ja: toKatakana(reading) });
  }
  return [...rows.values()];
}
