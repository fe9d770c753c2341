import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies.js';
import {
  type ChronologicalPageQuery,
  createPage,
  getChronologicalKeys,
  type Page,
} from '../../http/pagination.js';
import { mapPostRows } from '../posts/queries.js';
import { selectVisiblePosts } from '../posts/repository.js';
import type { Post } from '../posts/schemas.js';
import { getOutingRecord } from './queries.js';
import { getStatus } from './status.js';

/**
 * Members' posts at the outing's place on its local date, oldest first. The link is derived, so a post written
 * offline needs no outing id. A private post is left out even for its author, who would take it to be shared.
 */
export async function listReviews(
  { database, clock }: Dependencies,
  viewerId: string,
  outingId: string,
  { cursor, limit }: ChronologicalPageQuery,
): Promise<Page<Post>> {
  const outing = await getOutingRecord(database, viewerId, outingId);
  if (['upcoming', 'cancelled'].includes(getStatus(outing, clock.now())))
    return { items: [], nextCursor: null };

  const memberPostIds = database
    .selectFrom('visits')
    .innerJoin('crewMembers', 'crewMembers.userId', 'visits.authorId')
    .select('postId')
    .where((eb) => eb.and({ crewId: outing.crewId, state: 'active', placeId: outing.placeId }));
  let query = selectVisiblePosts(database, viewerId)
    .where('posts.id', 'in', memberPostIds)
    .where('posts.visitDate', '=', outing.localDate)
    .where('posts.visibility', '<>', 'private')
    .orderBy('posts.createdAt')
    .orderBy('posts.id')
    .limit(limit + 1);
  if (cursor) query = query.where(sql<boolean>`(posts.created_at, posts.id) > (${sql.join(cursor)})`);

  const { items, nextCursor } = createPage(await query.execute(), limit, getChronologicalKeys);
  return { items: await mapPostRows(database, items), nextCursor };
}
