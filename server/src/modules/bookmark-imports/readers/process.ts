import { fork } from 'node:child_process';
import { Problem } from '../../../http/problem.js';
import { createFileProblem } from '../problems.js';
import type { ReadResult } from './process-entry.js';
import type { SavedPlace } from './saved-place.js';

const MAX_HEAP_MEGABYTES = 1024;
const TIMEOUT_MS = 60_000;

/**
 * Runs `readSavedPlaces` in a child process, because parsing a large file takes seconds and its DOM can exhaust
 * the heap. A worker thread would not inherit the TypeScript loader of development and tests.
 */
export async function readInChildProcess(file: Buffer): Promise<SavedPlace[]> {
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
