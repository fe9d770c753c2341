import { readdirSync } from 'node:fs';
import type { z } from 'zod';
import { getDataFileUrl, readDataTable } from '../../data-files.js';
import { gazetteerRowSchema, glossaryRowSchema } from './schemas.js';

export type { GazetteerEntry, GlossaryEntry } from './schemas.js';

function readDataDirectory<Entry>(directory: string, rowSchema: z.ZodType<Entry>): Entry[] {
  return readdirSync(getDataFileUrl(directory))
    .filter((fileName) => fileName.endsWith('.tsv'))
    .sort()
    .flatMap((fileName) => readDataTable(`${directory}/${fileName}`, rowSchema));
}

/** Dishes, cuisines, ingredients, venue words and diets. `data/glossary/README.md` gives the format. */
export const glossaryEntries = readDataDirectory('glossary', glossaryRowSchema);

/** Cities and food neighbourhoods. `data/gazetteer/README.md` gives the format. */
export const gazetteerEntries = readDataDirectory('gazetteer', gazetteerRowSchema);
