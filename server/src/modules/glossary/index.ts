import { fileURLToPath } from 'node:url';

import { gazetteerRowSchema, glossaryRowSchema } from './schemas.js';
import { readTsvDirectory } from './tsv.js';

export type { GazetteerEntry, GlossaryEntry } from './schemas.js';

// src/ and dist/ have the same depth, so one relative URL serves both.
function getDataDirectory(name: string): string {
  return fileURLToPath(new URL(`../../../data/${name}`, import.meta.url));
}

export const glossaryEntries = readTsvDirectory(getDataDirectory('glossary'), glossaryRowSchema);
export const gazetteerEntries = readTsvDirectory(getDataDirectory('gazetteer'), gazetteerRowSchema);
