import { fork } from 'node:child_process';
import { Problem } from '../../../http/problem.js';
import { createFileProblem } from '../problems.js';
import { isArchive, readSavedPlaces } from './index.js';
import type { ReadResult } from './process-entry.js';
import type { SavedPlace } from './saved-place.js';

/** About 30 rows. The worst case, 2,000 rows of one character, blocks the event loop for about 0.2 s. */
const MAX_INLINE_BYTE_COUNT = 4 * 1024;
const MAX_HEAP_MEGABYTES = 1024;
const TIMEOUT_MS = 30_000;

/**
 * Runs `readSavedPlaces` in a child process, because parsing a large file takes seconds and can exhaust the
 * heap. A worker thread would not inherit the TypeScript loader of development and tests.
 */
async function readInChildProcess(file: Buffer): Promise<SavedPlace[]> {
  const child = fork(new URL('./process-entry.js', import.meta.url), {
    execArgv: [...process.execArgv, `--max-old-space-size=${MAX_HEAP_MEGABYTES}`],
    serialization: 'advanced',
    timeout: TIMEOUT_MS,
  });
  try {
    const result = await new Promise<ReadResult>((resolve, reject) => {
      child.once('message', resolve).on('error', reject);
      // Both limits end the process with a signal.
      child.once('close', (exitCode, signal) =>
        reject(
          signal
            ? createFileProblem('file_too_complex', `The reader process ended with ${signal}.`)
            : new Error(`The reader process exited with code ${exitCode}.`),
        ),
      );
      child.send(file);
    });
    if ('problem' in result) throw new Problem(result.problem);
    return result.places;
  } finally {
    child.kill();
  }
}

/** `readSavedPlaces` without blocking the event loop. A small archive can unpack to a large file. */
export async function readUploadedFile(file: Buffer): Promise<SavedPlace[]> {
  const isSmall = file.length <= MAX_INLINE_BYTE_COUNT && !isArchive(file);
  return isSmall ? readSavedPlaces(file) : readInChildProcess(file);
}
