import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';
import type { Response } from 'express';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../clock.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundProblem } from '../../http/problem.js';
import { consumeRateLimit, type RateLimit } from '../rate-limits/service.js';
import { processImage } from './image.js';
import { mapPhoto } from './mapper.js';
import type { Photo } from './schemas.js';
import { getMediaPath, type MediaVariant, writeMediaFiles } from './storage.js';

const UNATTACHED_LIFETIME_MS = 7 * DAY_MS;
const UPLOAD_LIMIT: RateLimit = { name: 'uploads_per_user_hour', maxRequests: 600, windowMs: HOUR_MS };

export async function storePhoto(
  dependencies: Dependencies,
  ownerId: string,
  content: Buffer,
): Promise<Photo> {
  const { database, clock, config } = dependencies;
  await consumeRateLimit(dependencies, UPLOAD_LIMIT, ownerId);
  const { files, ...image } = await processImage(content);
  const key = randomBytes(16).toString('hex');

  // The row comes first: if writing fails, its expiry removes the partial files.
  await database
    .insertInto('media')
    .values({ ...image, key, ownerId, expiresAt: addMilliseconds(clock.now(), UNATTACHED_LIFETIME_MS) })
    .execute();
  await writeMediaFiles(config.MEDIA_DIRECTORY, key, files);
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
