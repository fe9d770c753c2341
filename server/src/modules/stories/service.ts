import { randomUUID } from 'node:crypto';
import type { Database } from '../../database/connection.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { setAttachments } from '../media/attachments.js';
import { assertPlacesPublic, lockOwnPublication, PUBLICATION_LIMIT } from '../publications/service.js';
import { consumeRateLimit } from '../rate-limits/service.js';
import { findPhotoKeys } from './markdown.js';
import { getStory } from './queries.js';
import type { Story, StoryInput, StoryUpdate } from './schemas.js';

async function setStoryPlaces(transaction: Database, storyId: string, placeIds: string[]): Promise<void> {
  await assertPlacesPublic(transaction, placeIds, 'placeIds');
  await transaction.deleteFrom('storyPlaces').where('storyId', '=', storyId).execute();
  if (placeIds.length === 0) return;
  await transaction
    .insertInto('storyPlaces')
    .values(placeIds.map((placeId, position) => ({ storyId, placeId, position })))
    .execute();
}

async function saveFields(
  transaction: Database,
  authorId: string,
  id: string,
  { title, body, placeIds }: StoryUpdate,
  now: Date,
): Promise<void> {
  const target = { type: 'story', id } as const;
  await lockOwnPublication(transaction, authorId, target);
  if (placeIds) await setStoryPlaces(transaction, id, placeIds);
  if (body) await setAttachments(transaction, target, { keys: findPhotoKeys(body), ownerId: authorId, now });
  await transaction
    .updateTable('stories')
    .set({ title, body, updatedAt: now })
    .where('id', '=', id)
    .execute();
}

export async function createStory(
  dependencies: Dependencies,
  authorId: string,
  input: StoryInput,
): Promise<Story> {
  const { database, clock } = dependencies;
  const { id = randomUUID(), title, body } = input;
  const now = clock.now();
  await consumeRateLimit(dependencies, PUBLICATION_LIMIT, authorId);
  await runTransaction(database, async (transaction) => {
    await transaction
      .insertInto('stories')
      .values({ id, authorId, title, body, createdAt: now, updatedAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await saveFields(transaction, authorId, id, input, now);
  });
  return getStory(database, authorId, id);
}

export async function updateStory(
  { database, clock }: Dependencies,
  viewerId: string,
  id: string,
  update: StoryUpdate,
): Promise<Story> {
  await runTransaction(database, (transaction) => saveFields(transaction, viewerId, id, update, clock.now()));
  return getStory(database, viewerId, id);
}
