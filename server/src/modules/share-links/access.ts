import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { executePrepared } from '../../database/prepared.js';
import { selectUserSummary } from '../users/repository.js';
import { isPostPublic, isRouteVisible, isUserAvailable } from '../visibility/conditions.js';
import { createLinkUnavailableProblem } from './problems.js';
import { tokenSchema } from './schemas.js';

/** Throws a 404 or 410 unless the link opens. A session can only close a link, through a block. */
export async function openShareLink(database: Database, viewerId: string | null, token: string) {
  if (!tokenSchema.safeParse(token).success) throw createLinkUnavailableProblem(404);
  const query = database
    .selectFrom('shareLinks')
    .innerJoin('users', 'users.id', 'shareLinks.ownerId')
    .select(['token', 'ownerId', 'routeId', 'active', 'users.language as ownerLanguage'])
    .select([
      selectUserSummary('shareLinks.ownerId').$notNull().as('owner'),
      sql<boolean>`route_id IS NULL OR EXISTS (SELECT FROM routes WHERE id = route_id AND ${isRouteVisible(null)})`.as(
        'isTargetPublic',
      ),
    ])
    .where('token', '=', token)
    .where(isUserAvailable(viewerId, 'shareLinks.ownerId'));
  const [link] = await executePrepared(database, query);
  if (!link) throw createLinkUnavailableProblem(404);
  if (!link.active || !link.isTargetPublic) throw createLinkUnavailableProblem(410);
  return link;
}

export type OpenLink = Awaited<ReturnType<typeof openShareLink>>;

/** Whether the photo is the owner's avatar, or belongs to a public post on the link's map or route. */
export async function isPhotoShared(database: Database, link: OpenLink, key: string): Promise<boolean> {
  if (key === link.owner.avatarKey) return true;
  let query = database
    .selectFrom('mediaAttachments')
    .innerJoin('posts', 'posts.id', 'mediaAttachments.targetId')
    .select('posts.id')
    .where('mediaKey', '=', key)
    .where('targetType', '=', 'post')
    .where('posts.authorId', '=', link.ownerId)
    .where(isPostPublic());
  if (link.routeId) {
    query = query.where(
      'posts.id',
      'in',
      database.selectFrom('routeStops').select('postId').where('routeId', '=', link.routeId),
    );
  }
  return (await query.executeTakeFirst()) !== undefined;
}
