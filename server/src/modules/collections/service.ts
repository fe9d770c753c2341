import { randomUUID } from 'node:crypto';
import type { Database } from '../../database/connection.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundProblem } from '../../http/problem.js';
import { assertTagsExist } from '../../http/references.js';
import { isPostVisible } from '../visibility/conditions.js';
import {
  createCollectionFullProblem,
  createCollectionLimitProblem,
  createUnknownPostProblem,
} from './problems.js';
import { getCollection, selectOwnCollections } from './queries.js';
import {
  type CollectionDetail,
  type CollectionInput,
  type CollectionUpdate,
  MAX_POSTS_PER_COLLECTION,
} from './schemas.js';

// One page of `GET /collections` holds them all, which the app keeps for offline reading.
const MAX_COLLECTION_COUNT = 100;

/** Locks the collection until commit, and returns the ids of its posts that the owner may see. */
async function lockCollection(transaction: Database, ownerId: string, id: string): Promise<string[]> {
  const query = selectOwnCollections(transaction, ownerId).where('id', '=', id);
  if (!(await query.clearSelect().select('id').forUpdate().executeTakeFirst())) {
    throw createNotFoundProblem('collection');
  }
  // A second statement, whose snapshot includes the writes of the previous lock holder.
  return (await query.executeTakeFirstOrThrow()).postIds;
}

/** Adds `postIds` so that they are listed first, in the given order. Returns false if one is not visible. */
async function insertPosts(
  transaction: Database,
  ownerId: string,
  collectionId: string,
  postIds: string[],
): Promise<boolean> {
  if (postIds.length === 0) return true;
  const visiblePosts = await transaction
    .selectFrom('posts')
    .select('id')
    .where('id', 'in', postIds)
    .where(isPostVisible(ownerId))
    .forKeyShare()
    .execute();
  if (visiblePosts.length < postIds.length) return false;

  await transaction
    .insertInto('collectionPosts')
    .values(postIds.toReversed().map((postId) => ({ collectionId, postId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return true;
}

async function deletePosts(transaction: Database, collectionId: string, postIds: string[]): Promise<void> {
  if (postIds.length === 0) return;
  await transaction
    .deleteFrom('collectionPosts')
    .where('collectionId', '=', collectionId)
    .where('postId', 'in', postIds)
    .execute();
}

async function saveFields(
  transaction: Database,
  ownerId: string,
  id: string,
  { title, tagIds, postIds }: CollectionUpdate,
): Promise<void> {
  const currentIds = await lockCollection(transaction, ownerId, id);
  if (tagIds) await assertTagsExist(transaction, tagIds, 'tagIds');
  if (title ?? tagIds) {
    await transaction.updateTable('collections').set({ title, tagIds }).where('id', '=', id).execute();
  }
  if (!postIds) return;
  await deletePosts(
    transaction,
    id,
    currentIds.filter((postId) => !postIds.includes(postId)),
  );
  if (!(await insertPosts(transaction, ownerId, id, postIds))) throw createUnknownPostProblem();
}

export async function createCollection(
  { database, clock }: Dependencies,
  ownerId: string,
  { id = randomUUID(), title, tagIds = [], postIds = [] }: CollectionInput,
): Promise<CollectionDetail> {
  await runTransaction(database, async (transaction) => {
    await transaction.selectFrom('users').select('id').where('id', '=', ownerId).forNoKeyUpdate().execute();
    const otherRows = await transaction
      .selectFrom('collections')
      .select('id')
      .where('ownerId', '=', ownerId)
      .where('id', '<>', id)
      .execute();
    if (otherRows.length >= MAX_COLLECTION_COUNT) throw createCollectionLimitProblem(MAX_COLLECTION_COUNT);

    await transaction
      .insertInto('collections')
      .values({ id, ownerId, title, tagIds: [], createdAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await saveFields(transaction, ownerId, id, { title, tagIds, postIds });
  });
  return getCollection(database, ownerId, id);
}

export async function updateCollection(
  database: Database,
  ownerId: string,
  id: string,
  update: CollectionUpdate,
): Promise<CollectionDetail> {
  await runTransaction(database, (transaction) => saveFields(transaction, ownerId, id, update));
  return getCollection(database, ownerId, id);
}

export async function deleteCollection(database: Database, ownerId: string, id: string): Promise<void> {
  const { numDeletedRows } = await database
    .deleteFrom('collections')
    .where('id', '=', id)
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw createNotFoundProblem('collection');
}

export function addCollectionPost(
  database: Database,
  ownerId: string,
  id: string,
  postId: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const currentIds = await lockCollection(transaction, ownerId, id);
    if (currentIds.includes(postId)) return;
    if (currentIds.length >= MAX_POSTS_PER_COLLECTION)
      throw createCollectionFullProblem(MAX_POSTS_PER_COLLECTION);
    if (!(await insertPosts(transaction, ownerId, id, [postId]))) throw createNotFoundProblem('post');
  });
}

export function removeCollectionPost(
  database: Database,
  ownerId: string,
  id: string,
  postId: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await lockCollection(transaction, ownerId, id);
    await deletePosts(transaction, id, [postId]);
  });
}
