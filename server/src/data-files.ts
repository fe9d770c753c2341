import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import type { z } from 'zod';

/** Returns the location of a file under the server's `data` directory. */
export function getDataFileUrl(relativePath: string): URL {
  return new URL(`../data/${relativePath}`, import.meta.url);
}

/** Reads a tab-separated file with a header row from the `data` directory and validates each row. */
export function readDataTable<Row>(relativePath: string, rowSchema: z.ZodType<Row>): Row[] {
  const rows = parse(readFileSync(getDataFileUrl(relativePath)), {
    delimiter: '\t',
    columns: true,
    quote: false,
  });
  return rowSchema.array().parse(rows);
}
