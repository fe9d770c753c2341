import { z } from 'zod';
import { readDataTable } from '../../../data-files.js';

const rowSchema = z.object({ character: z.string(), ja: z.string(), ko: z.string() });

let readings: Map<string, z.infer<typeof rowSchema>> | undefined;

/** Replaces each Han character with its Sino-Japanese (katakana) or Sino-Korean reading, where it has one. */
export function readHanCharacters(text: string, language: 'ja' | 'ko'): string {
  return text.replace(/(\p{Script=Han})々/gu, '$1$1').replace(/\p{Script=Han}/gu, (character) => {
    readings ??= new Map(
      readDataTable('translation/han-readings.tsv', rowSchema).map((row) => [row.character, row]),
    );
    return readings.get(character)?.[language] || character;
  });
}
