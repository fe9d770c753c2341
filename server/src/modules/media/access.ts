import { type Expression, sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/connection.js';
import { executePrepared } from '../../database/prepared.js';
import { isPostVisible, isSnapVisible, isStoryVisible, isUserAvailable } from '../visibility/conditions.js';

/**
 * What a photo can be attached to, and for each type whether a viewer may see the target in
 * `media_attachments.target_id`. A new kind of content with photos adds one entry.
 */
const TARGET_CONDITIONS = {
  avatar: (viewerId) => isUserAvailable(viewerId, 'mediaAttachments.targetId'),
  post: (viewerId) =>
    sql`EXISTS (SELECT FROM posts WHERE posts.id = media_attachments.target_id AND ${isPostVisible(viewerId)})`,
  snap: (viewerId) =>
    sql`EXISTS (SELECT FROM snaps WHERE snaps.id = media_attachments.target_id AND ${isSnapVisible(viewerId)})`,
  story: (viewerId) =>
    sql`EXISTS (SELECT FROM stories WHERE stories.id = media_attachments.target_id AND ${isStoryVisible(viewerId)})`,
  // Evidence of an open report on the target, which only curators load (moderation/queue.ts).
  report: () => sql`false`,
} satisfies Record<string, (viewerId: string) => Expression<SqlBool>>;

export type AttachmentType = keyof typeof TARGET_CONDITIONS;

/** Whether the member uploaded the photo or may see something that it is attached to. */
export async function canViewMedia(database: Database, viewerId: string, key: string): Promise<boolean> {
  const query = database
    .selectFrom('media')
    .leftJoin('mediaAttachments', 'mediaAttachments.mediaKey', 'media.key')
    .select('media.key')
    .where('media.key', '=', key)
    .where((eb) =>
      eb.or([
        eb('media.ownerId', '=', viewerId),
        ...Object.entries(TARGET_CONDITIONS).map(([type, isTargetVisible]) =>
          eb.and([eb('mediaAttachments.targetType', '=', type), isTargetVisible(viewerId)]),
        ),
      ]),
    );
  const rows = await executePrepared(database, query);
  return rows.length > 0;
}
