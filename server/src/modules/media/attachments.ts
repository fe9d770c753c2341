import { expressionBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection.js';
import type { DB } from '../../database/schema.js';
import { enqueueJob } from '../../jobs/job.js';
import type { AttachmentType } from './access.js';
import { deleteMediaFilesJob } from './jobs.js';
import { createPhotoUnavailableProblem } from './problems.js';

interface AttachmentTarget {
  type: AttachmentType;
  id: string;
}

/** A subquery for `.select()`: the photos of the target in `idColumn`, in order, as `mapPhoto` takes them. */
export function selectPhotos(type: AttachmentType, idColumn: string) {
  return jsonArrayFrom(
    expressionBuilder<DB>()
      .selectFrom('mediaAttachments')
      .innerJoin('media', 'media.key', 'mediaAttachments.mediaKey')
      .select(['media.key', 'media.width', 'media.height', 'media.color'])
      .where('mediaAttachments.targetType', '=', type)
      .where('mediaAttachments.targetId', '=', sql.ref<string>(idColumn))
      .orderBy('mediaAttachments.position'),
  );
}

async function detachMedia(transaction: Database, target: AttachmentTarget): Promise<string[]> {
  const rows = await transaction
    .deleteFrom('mediaAttachments')
    .where('targetType', '=', target.type)
    .where('targetId', '=', target.id)
    .returning('mediaKey')
    .execute();
  return rows.map(({ mediaKey }) => mediaKey);
}

async function deleteUnattachedMedia(transaction: Database, keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  // Waits for a concurrent attachment, so that the next statement sees it.
  await transaction
    .selectFrom('media')
    .select('key')
    .where('key', 'in', keys)
    .orderBy('key')
    .forUpdate()
    .execute();
  const rows = await transaction
    .deleteFrom('media')
    .where('key', 'in', keys)
    .where(sql<boolean>`NOT EXISTS (SELECT FROM media_attachments WHERE media_key = media.key)`)
    .returning('key')
    .execute();
  if (rows.length > 0)
    await enqueueJob(transaction, deleteMediaFilesJob, { keys: rows.map(({ key }) => key) });
}

/**
 * Makes `keys` the photos of `target`, in order, and deletes the photos that this leaves unused.
 * Throws a 422 that names each key that has expired or that `ownerId` did not upload.
 */
export async function setAttachments(
  transaction: Database,
  target: AttachmentTarget,
  { keys, ownerId, now }: { keys: string[]; ownerId: string; now: Date },
): Promise<void> {
  const previousKeys = await detachMedia(transaction, target);
  if (keys.length > 0) {
    const availableRows = await transaction
      .updateTable('media')
      .set({ expiresAt: null })
      .where('key', 'in', keys)
      .where('ownerId', '=', ownerId)
      .where((eb) => eb('expiresAt', 'is', null).or('expiresAt', '>', now))
      .returning('key')
      .execute();
    const unavailableKeys = keys.filter((key) => !availableRows.some((row) => row.key === key));
    if (unavailableKeys.length > 0) throw createPhotoUnavailableProblem(unavailableKeys);

    await transaction
      .insertInto('mediaAttachments')
      .values(
        keys.map((mediaKey, position) => ({
          targetType: target.type,
          targetId: target.id,
          mediaKey,
          position,
        })),
      )
      .execute();
  }
  await deleteUnattachedMedia(transaction, previousKeys);
}

/** Call this in the transaction that deletes `target`. */
export async function deleteAttachments(transaction: Database, target: AttachmentTarget): Promise<void> {
  await deleteUnattachedMedia(transaction, await detachMedia(transaction, target));
}
