import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

function readTsvFile<Entry>(filePath: string, rowSchema: z.ZodType<Entry>): Entry[] {
  const rows = parse<{ record: unknown; info: { lines: number } }>(readFileSync(filePath), {
    delimiter: '\t',
    quote: false,
    columns: true,
    info: true,
    bom: true,
    skip_empty_lines: true,
    cast: (cell) => (cell === '' ? undefined : cell),
  });
  return rows.map(({ record, info }) => {
    const result = rowSchema.safeParse(record);
    if (!result.success) {
      throw new Error(`Invalid row at ${filePath}:${info.lines}\n${z.prettifyError(result.error)}`);
    }
    return result.data;
  });
}

/** Reads every `.tsv` file of `directory` in name order. An empty cell is `undefined`. */
export function readTsvDirectory<Entry>(directory: string, rowSchema: z.ZodType<Entry>): Entry[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.tsv'))
    .sort()
    .flatMap((fileName) => readTsvFile(join(directory, fileName), rowSchema));
}
