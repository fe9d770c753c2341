import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { selectUserSummary } from '../users/repository.js';
import { isNotificationVisible } from './conditions.js';
import type { NotificationKind } from './kinds.js';
import type { SubjectType } from './subjects.js';

/** The current text of the comment, or a name for the subject. */
const excerpt = sql<string | null>`CASE
  WHEN notifications.comment_id IS NOT NULL THEN (SELECT body FROM comments WHERE id = notifications.comment_id)
  WHEN subject_type = 'post' THEN (
    SELECT coalesce(nullif(array_to_string(dishes, ', '), ''), nullif(body, ''), (
      SELECT name_original FROM post_places JOIN places ON places.id = post_places.place_id
      WHERE post_id = posts.id ORDER BY position LIMIT 1
    )) FROM posts WHERE id = subject_id
  )
  WHEN subject_type = 'snap' THEN (SELECT caption FROM snaps WHERE id = subject_id)
  WHEN subject_type = 'story' THEN (SELECT title FROM stories WHERE id = subject_id)
  WHEN subject_type = 'route' THEN (SELECT title FROM routes WHERE id = subject_id)
  WHEN subject_type = 'place' THEN (SELECT name_original FROM places WHERE id = subject_id)
  ELSE subject_name
END`;

/** The first photo of a post, snap or story. */
const photoKey = sql<string | null>`(
  SELECT media_key FROM media_attachments
  WHERE target_id = subject_id AND target_type = subject_type ORDER BY position LIMIT 1
)`;

/** The entries that their recipients may see now, with everything that their text needs. */
export function selectNotifications(database: Database) {
  return database
    .selectFrom('notifications')
    .leftJoin('places', 'places.id', 'notifications.placeId')
    .select(['notifications.id', 'notifications.createdAt', 'sequence', 'recipientId', 'kind', 'isRead'])
    .select(['subjectType', 'subjectId', 'placeId', 'visitDate'])
    .select([
      selectUserSummary('notifications.actorId').as('actor'),
      excerpt.as('excerpt'),
      photoKey.as('photoKey'),
      'places.nameOriginal as placeName',
      'places.nameTranslations as placeNameTranslations',
    ])
    .$narrowType<{ kind: NotificationKind; subjectType: SubjectType }>()
    .where(isNotificationVisible());
}

export type NotificationRow = Awaited<ReturnType<ReturnType<typeof selectNotifications>['execute']>>[number];
