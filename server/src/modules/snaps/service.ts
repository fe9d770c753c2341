import { randomUUID } from 'node:crypto';
import type { Database } from '../../database/connection.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { assertTagsExist } from '../../http/references.js';
import { setAttachments } from '../media/attachments.js';
import { assertPlacesPublic, lockOwnPublication, PUBLICATION_LIMIT } from '../publications/service.js';
import { consumeRateLimit } from '../rate-limits/service.js';
import { getSnap } from './queries.js';
import type { Snap, SnapInput, SnapUpdate } from './schemas.js';

async function saveFields(
  transaction: Database,
  authorId: string,
  id: string,
  { photoKey, caption, placeId, tagIds }: SnapUpdate,
  now: Date,
): Promise<void> {
  const target = { type: 'snap', id } as const;
  await lockOwnPublication(transaction, authorId, target);
  if (tagIds) await assertTagsExist(transaction, tagIds, 'tagIds');
  if (placeId) await assertPlacesPublic(transaction, [placeId], 'placeId');
  if (photoKey) await setAttachments(transaction, target, { keys: [photoKey], ownerId: authorId, now });
  await transaction
    .updateTable('snaps')
    .set({ caption, placeId, tagIds, updatedAt: now })
    .where('id', '=', id)
    .execute();
}

export async function createSnap(
  dependencies: Dependencies,
  authorId: string,
  input: SnapInput,
): Promise<Snap> {
  const { database, clock } = dependencies;
  const id = input.id ?? randomUUID();
  const now = clock.now();
  await consumeRateLimit(dependencies, PUBLICATION_LIMIT, authorId);
  await runTransaction(database, async (transaction) => {
    await transaction
      .insertInto('snaps')
      .values({ id, authorId, caption: '', tagIds: [], createdAt: now, updatedAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await saveFields(transaction, authorId, id, input, now);
  });
  return getSnap(database, authorId, id);
}

export async function updateSnap(
  { database, clock }: Dependencies,
  viewerId: string,
  id: string,
  update: SnapUpdate,
): Promise<Snap> {
  await runTransaction(database, (transaction) => saveFields(transaction, viewerId, id, update, clock.now()));
  return getSnap(database, viewerId, id);
}
