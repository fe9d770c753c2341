import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { systemClock } from '../clock.js';
import { OperatorError } from '../config.js';
import { importPlaceFiles } from '../modules/place-import/service.js';
import { seedReferenceData } from '../seed.js';
import { runDatabaseCommand } from './command.js';

const USAGE = 'Usage: npm run places:import -- [--close-missing <country code or region id>] <file>...';

function parseCommandLine() {
  try {
    return parseArgs({ options: { 'close-missing': { type: 'string' } }, allowPositionals: true });
  } catch (cause) {
    throw new OperatorError(USAGE, { cause });
  }
}

await runDatabaseCommand(async (database) => {
  const { values, positionals } = parseCommandLine();
  if (positionals.length === 0) throw new OperatorError(USAGE);
  // npm runs a script in the package's directory, and keeps the caller's in INIT_CWD.
  const paths = positionals.map((path) => resolve(process.env.INIT_CWD ?? '.', path));
  const getElapsedSeconds = () => Math.round(process.uptime());

  await seedReferenceData(database);
  const report = await importPlaceFiles(database, paths, {
    now: systemClock.now(),
    closeMissingIn: values['close-missing']?.toUpperCase(),
    reportProgress: (message) => console.error(`[${getElapsedSeconds()} s] ${message}`),
  });

  for (const line of report.invalidRows) console.log(`Invalid: ${line}`);
  console.log(
    `${report.rowCount} rows: ${report.addedCount} added, ${report.mergedCount} merged with seed places, ` +
      `${report.updatedCount} updated, ${report.unchangedCount} unchanged, ${report.duplicateCount} duplicate, ` +
      `${report.skippedCount} skipped (unnamed or not food), ${report.invalidCount} invalid; ` +
      `${report.closedCount} places closed`,
  );
  const peakMemoryMb = Math.round(process.resourceUsage().maxRSS / 1024);
  console.error(`Finished in ${getElapsedSeconds()} s with a peak memory of ${peakMemoryMb} MB`);
});
