import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

const VARIANTS = ['full', 'thumbnail'] as const;
export type MediaVariant = (typeof VARIANTS)[number];

/** Relative to `MEDIA_DIRECTORY`. The prefix directory keeps each directory small. */
export function getMediaPath(key: string, variant: MediaVariant): string {
  return join(key.slice(0, 2), `${key}-${variant}.jpg`);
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
