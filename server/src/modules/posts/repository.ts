import { type InferResult, type Insertable, sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import type { Posts } from '../../database/schema.js';
import { selectInteractionColumns } from '../interactions/counts.js';
import { selectPhotos } from '../media/attachments.js';
import { selectUserSummary } from '../users/repository.js';
import { isPostVisible } from '../visibility/conditions.js';

/** The posts that the viewer may see. Add conditions and an order, then pass the rows to `mapPostRows`. */
export function selectVisiblePosts(database: Database, viewerId: string | null) {
  return database
    .selectFrom('posts')
    .select(['posts.id', 'posts.authorId', 'posts.dishes', 'posts.rating', 'posts.body', 'posts.tagIds'])
    .select(['posts.visitDate', 'posts.visibility', 'posts.hidden', 'posts.isRemoved'])
    .select([
      'posts.createdAt',
      'posts.updatedAt',
      selectUserSummary('posts.authorId').$notNull().as('author'),
      selectPhotos('post', 'posts.id').as('photos'),
      ...selectInteractionColumns(viewerId, 'post'),
      sql<string[]>`ARRAY(SELECT place_id FROM post_places WHERE post_id = posts.id ORDER BY position)`.as(
        'placeIds',
      ),
    ])
    .where(isPostVisible(viewerId));
}

export type PostRow = InferResult<ReturnType<typeof selectVisiblePosts>>[number];

/** Returns false when the id exists. Waits for a concurrent insert of the same id. */
export async function insertPost(transaction: Database, post: Insertable<Posts>): Promise<boolean> {
  const result = await transaction
    .insertInto('posts')
    .values(post)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .executeTakeFirstOrThrow();
  return result.numInsertedOrUpdatedRows === 1n;
}

export function lockVisiblePost(transaction: Database, viewerId: string, postId: string) {
  return transaction
    .selectFrom('posts')
    .select(['id', 'authorId', 'createdAt'])
    .where('id', '=', postId)
    .where(isPostVisible(viewerId))
    .forUpdate()
    .executeTakeFirst();
}

export function findAuthorId(database: Database, table: 'posts' | 'deletedPosts', postId: string) {
  return database
    .selectFrom(table)
    .select('authorId')
    .where('id', '=', postId)
    .executeTakeFirst()
    .then((row) => row?.authorId);
}

export async function getPostPlaceIds(database: Database, postId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('postPlaces')
    .select('placeId')
    .where('postId', '=', postId)
    .execute();
  return rows.map(({ placeId }) => placeId);
}

/** The author's posts and tombstones after `revision`, in one snapshot and in commit order. */
export function findRevisions(database: Database, authorId: string, revision: number, limit: number) {
  const selectRevisions = (table: 'posts' | 'deletedPosts') =>
    database
      .selectFrom(table)
      .select(['id', 'revision', sql.lit(table === 'deletedPosts').as('isDeleted')])
      .where('authorId', '=', authorId)
      .where('revision', '>', revision)
      .orderBy('revision')
      .limit(limit);
  return database
    .selectFrom(selectRevisions('posts').as('changed'))
    .selectAll()
    .unionAll(database.selectFrom(selectRevisions('deletedPosts').as('deleted')).selectAll())
    .orderBy('revision')
    .limit(limit)
    .execute();
}
