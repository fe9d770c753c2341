import { addMilliseconds, HOUR_MS } from '../../clock.js';
import type { Database } from '../../database/connection.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { createForbiddenProblem, createNotFoundProblem } from '../../http/problem.js';
import { assertTagsExist } from '../../http/references.js';
import { deleteInteractions } from '../interactions/targets.js';
import { deleteAttachments, setAttachments } from '../media/attachments.js';
import { publishReviewChange } from '../outings/review-events.js';
import { refreshPlaceStatistics } from './place-statistics.js';
import { type PostIdentity, setPostPlaces } from './post-places.js';
import { createFutureVisitProblem, createIdConflictProblem, createPostDeletedProblem } from './problems.js';
import { getPost } from './queries.js';
import { findAuthorId, getPostPlaceIds, insertPost, lockVisiblePost } from './repository.js';
import type { Post, PostInput, PostUpdate } from './schemas.js';

// A date is in the future only when it has not begun in the earliest time zone.
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

async function lockOwnPost(transaction: Database, viewerId: string, postId: string): Promise<PostIdentity> {
  const post = await lockVisiblePost(transaction, viewerId, postId);
  if (!post) throw createNotFoundProblem('post');
  if (post.authorId !== viewerId) throw createForbiddenProblem('Only its author can change a post.');
  return post;
}

async function validateFields(
  database: Database,
  { visitDate, tagIds }: PostUpdate,
  now: Date,
): Promise<void> {
  const latestDate = addMilliseconds(now, MAX_UTC_OFFSET_MS).toISOString().slice(0, 10);
  if (visitDate && visitDate > latestDate) throw createFutureVisitProblem(latestDate);
  if (tagIds) await assertTagsExist(database, tagIds, 'tagIds');
}

/** Writes the photos and places that `fields` holds. */
async function saveRelations(
  transaction: Database,
  post: PostIdentity,
  fields: PostUpdate,
  now: Date,
): Promise<void> {
  if (fields.photoKeys) {
    await setAttachments(
      transaction,
      { type: 'post', id: post.id },
      { keys: fields.photoKeys, ownerId: post.authorId, now },
    );
  }
  if (fields.places) await setPostPlaces(transaction, post, fields.places, now);
}

/** Idempotent: when the author has already created `input.id`, returns that post unchanged. */
export async function createPost(
  { database, clock }: Dependencies,
  authorId: string,
  input: PostInput,
): Promise<Post> {
  const { id, dishes = [], rating, body = '', tagIds = [], visitDate, visibility = 'private' } = input;
  const now = clock.now();
  const post = {
    id,
    authorId,
    dishes,
    rating,
    body,
    tagIds,
    visitDate,
    visibility,
    createdAt: now,
    updatedAt: now,
  };

  await runTransaction(database, async (transaction) => {
    if (!(await insertPost(transaction, post))) {
      if ((await findAuthorId(transaction, 'posts', id)) !== authorId) throw createIdConflictProblem();
      return;
    }
    const deletedAuthorId = await findAuthorId(transaction, 'deletedPosts', id);
    if (deletedAuthorId)
      throw deletedAuthorId === authorId ? createPostDeletedProblem() : createIdConflictProblem();

    await validateFields(transaction, input, now);
    await saveRelations(transaction, post, input, now);
    await refreshPlaceStatistics(transaction, await getPostPlaceIds(transaction, id), now);
    await publishReviewChange(transaction, id);
  });
  return getPost(database, authorId, id);
}

export async function updatePost(
  { database, clock }: Dependencies,
  viewerId: string,
  postId: string,
  update: PostUpdate,
): Promise<Post> {
  const { dishes, rating, body, tagIds, visitDate, visibility } = update;
  const now = clock.now();

  await runTransaction(database, async (transaction) => {
    const post = await lockOwnPost(transaction, viewerId, postId);
    await validateFields(transaction, update, now);
    await transaction
      .updateTable('posts')
      .set({ dishes, rating, body, tagIds, visitDate, visibility, updatedAt: now })
      .where('id', '=', postId)
      .execute();
    const previousPlaceIds = await getPostPlaceIds(transaction, postId);
    await saveRelations(transaction, post, update, now);
    const placeIds = await getPostPlaceIds(transaction, postId);
    await refreshPlaceStatistics(transaction, [...previousPlaceIds, ...placeIds], now);
    await publishReviewChange(transaction, postId);
  });
  return getPost(database, viewerId, postId);
}

export function deletePost(
  { database, clock }: Dependencies,
  viewerId: string,
  postId: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await lockOwnPost(transaction, viewerId, postId);
    const placeIds = await getPostPlaceIds(transaction, postId);
    // Before the DELETE: a resent create holds the revision counter while it waits for a deleted row.
    await transaction.insertInto('deletedPosts').values({ id: postId, authorId: viewerId }).execute();
    await transaction.deleteFrom('posts').where('id', '=', postId).execute();
    await deleteInteractions(transaction, { type: 'post', id: postId });
    await deleteAttachments(transaction, { type: 'post', id: postId });
    await refreshPlaceStatistics(transaction, placeIds, clock.now());
  });
}

/** Hides a post from everyone but its author, or restores it. */
export async function setPostHidden(
  transaction: Database,
  postId: string,
  hidden: boolean,
  now: Date,
): Promise<void> {
  await transaction.updateTable('posts').set({ hidden }).where('id', '=', postId).execute();
  await refreshPlaceStatistics(transaction, await getPostPlaceIds(transaction, postId), now);
}
