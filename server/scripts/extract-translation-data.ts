// Usage: tsx scripts/extract-translation-data.ts <source directory>
// Writes the extracted tables to data/translation. docs/translation.md lists the contents of the source directory.
import { join, resolve } from 'node:path';
import { z } from 'zod';
import { buildChainRows } from './translation/chains.js';
import { buildHanReadingRows } from './translation/han-readings.js';
import { buildKoreanWordRows } from './translation/korean-words.js';
import { buildLoanwordRows } from './translation/loanwords.js';
import { writeDataTable } from './write-data-table.js';

const sourceDirectory = resolve(
  z.string('Expected the source directory as an argument').parse(process.argv[2]),
);
const packageDirectory = join(sourceDirectory, 'node_modules');

writeDataTable(
  'translation/chains.tsv',
  buildChainRows(join(packageDirectory, 'name-suggestion-index/dist/json/nsi.min.json')),
);
writeDataTable('translation/korean-words.tsv', buildKoreanWordRows(join(sourceDirectory, 'mecab-ko-dic')));
writeDataTable(
  'translation/han-readings.tsv',
  buildHanReadingRows(join(sourceDirectory, 'Unihan_Readings.txt')),
);
writeDataTable(
  'translation/loanwords.tsv',
  await buildLoanwordRows(packageDirectory, join(sourceDirectory, 'edict')),
);
