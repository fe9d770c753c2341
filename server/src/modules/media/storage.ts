import { access, constants, mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { OperatorError } from '../../config.js';

const VARIANTS = ['full', 'thumbnail'] as const;
export type MediaVariant = (typeof VARIANTS)[number];

/** Relative to `MEDIA_DIRECTORY`. The prefix directory keeps each directory small. */
export function getMediaPath(key: string, variant: MediaVariant): string {
  return join(key.slice(0, 2), `${key}-${variant}.jpg`);
}

/** Creates the directory if it is absent. Throws an `OperatorError` unless this process can write to it. */
export async function prepareMediaDirectory(mediaDirectory: string): Promise<void> {
  try {
    await mkdir(mediaDirectory, { recursive: true });
    await access(mediaDirectory, constants.W_OK);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot write to ${mediaDirectory} (MEDIA_DIRECTORY): ${code}`);
  }
}

export async function writeMediaFiles(
  mediaDirectory: string,
  key: string,
  files: Record<MediaVariant, Buffer>,
): Promise<void> {
  for (const variant of VARIANTS) {
    const path = join(mediaDirectory, getMediaPath(key, variant));
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, files[variant], { flush: true });
  }
}

export async function deleteMediaFiles(mediaDirectory: string, key: string): Promise<void> {
  for (const variant of VARIANTS) await rm(join(mediaDirectory, getMediaPath(key, variant)), { force: true });
}
