import { writeFileSync } from 'node:fs';
import { getDataFileUrl } from '../src/data-files.js';

/** Writes the format that `readDataTable` reads. No value may contain a tab or a line break. */
export function writeDataTable(relativePath: string, rows: Record<string, string>[]): void {
  const lines = [Object.keys(rows[0] ?? {}), ...rows.map((row) => Object.values(row))];
  writeFileSync(getDataFileUrl(relativePath), lines.map((cells) => `${cells.join('\t')}\n`).join(''));
}
