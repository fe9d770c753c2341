import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';
import type { Response } from 'express';
import { addMilliseconds, DAY_MS } from '../../clock.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundProblem } from '../../http/problem.js';
import { createStorageProblem } from '../../http/upload.js';
import { processImage } from './image.js';
import { mapPhoto } from './mapper.js';
import type { Photo } from './schemas.js';
import { deleteMediaFiles, getMediaPath, type MediaVariant, writeMediaFiles } from './storage.js';

const UNATTACHED_LIFETIME_MS = 7 * DAY_MS;

export async function storePhoto(
  { database, clock, config }: Dependencies,
  ownerId: string,
  content: Buffer,
): Promise<Photo> {
  const { files, ...image } = await processImage(content);
  const key = randomBytes(16).toString('hex');

  // The row comes first: if the process is killed while it writes, the row's expiry removes the partial files.
  await database
    .insertInto('media')
    .values({ ...image, key, ownerId, expiresAt: addMilliseconds(clock.now(), UNATTACHED_LIFETIME_MS) })
    .execute();
  try {
    await writeMediaFiles(config.MEDIA_DIRECTORY, key, files);
  } catch (error) {
    // Frees the space at once. If that fails too, the row's expiry does.
    await deleteMediaFiles(config.MEDIA_DIRECTORY, key).catch(() => undefined);
    throw createStorageProblem(error);
  }
  // An account deletion during the write may have run its file removal before the files existed.
  if (!(await database.selectFrom('media').select('key').where('key', '=', key).executeTakeFirst())) {
    await deleteMediaFiles(config.MEDIA_DIRECTORY, key);
    throw createNotFoundProblem('account');
  }
  return mapPhoto({ ...image, key });
}

/** Streams a photo that the caller has authorised. */
export async function sendPhoto(
  { config }: Dependencies,
  response: Response,
  key: string,
  variant: MediaVariant,
): Promise<void> {
  const options = {
    root: config.MEDIA_DIRECTORY,
    acceptRanges: false,
    // `no-cache` makes a browser revalidate, so that access is checked on every use.
    headers: { 'Cache-Control': 'private, no-cache', ETag: `"${key}-${variant}"` },
  };
  try {
    await promisify<void>((callback) => response.sendFile(getMediaPath(key, variant), options, callback))();
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ENOENT') throw createNotFoundProblem('photo');
    // ECONNABORTED means that the client closed the connection.
    if (code !== 'ECONNABORTED') throw error;
  }
}
