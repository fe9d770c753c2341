/** The child process of `readInChildProcess`: it receives one file and sends one `ReadResult`. */
import { Problem } from '../../../http/problem.js';
import { readSavedPlaces } from './index.js';
import type { SavedPlace } from './saved-place.js';

export type ReadResult = { places: SavedPlace[] } | { problem: Problem['options'] };

function readFile(file: Buffer): ReadResult {
  try {
    return { places: readSavedPlaces(file) };
  } catch (error) {
    if (error instanceof Problem) return { problem: error.options };
    throw error;
  }
}

process.once('message', (file: Buffer) => process.send?.(readFile(file)));
