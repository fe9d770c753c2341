import { readFile, writeFile } from 'node:fs/promises';
import { OperatorError } from '../src/config.js';

/** Writes `content` to `path`, relative to `server/`. With `--check`, fails instead when the file differs. */
export async function writeGeneratedFile(path: string, content: string, scriptName: string): Promise<void> {
  const fileUrl = new URL(`../${path}`, import.meta.url);
  if (!process.argv.includes('--check')) return writeFile(fileUrl, content);
  if ((await readFile(fileUrl, 'utf8')) !== content) {
    throw new OperatorError(`server/${path} is stale: run "npm run ${scriptName}" in server/`);
  }
}
