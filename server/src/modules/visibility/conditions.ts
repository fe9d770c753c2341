/**
 * Who may see what, as SQL conditions for `.where()`. Every read path uses these and no rule of its own.
 * `viewerId` is null for a visitor. A row that fails its condition is answered like a missing one.
 */
import { type Expression, sql, type SqlBool } from 'kysely';

type Condition = Expression<SqlBool>;

/** An id, or a column when one query serves many viewers. */
type ViewerId = string | Expression<string> | null;

/** Whether neither the viewer nor the user in `userColumn` has blocked the other. */
export function isUnblocked(viewerId: ViewerId, userColumn: string): Condition {
  const user = sql.ref(userColumn);
  return sql`(
    NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ${viewerId} AND blocked_id = ${user})
    AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ${user} AND blocked_id = ${viewerId})
  )`;
}

/** The users who have a block, in either direction, with one of `userIds`. */
function selectBlockedUserIds(userIds: ViewerId[]) {
  return sql`
    SELECT blocked_id FROM blocks WHERE blocker_id IN (${sql.join(userIds)})
    UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id IN (${sql.join(userIds)})`;
}

/** True also when `userColumn` is null, as for the comment of a deleted account. */
export function isUnsuspended(userColumn: string): Condition {
  return sql`NOT EXISTS (
    SELECT FROM users AS suspended WHERE suspended.id = ${sql.ref(userColumn)} AND suspended.suspended_at IS NOT NULL
  )`;
}

/** Whether the user in `userColumn` exists for the viewer: not suspended, and with no block on either side. */
export function isUserAvailable(viewerId: ViewerId, userColumn: string): Condition {
  return sql`(${isUnblocked(viewerId, userColumn)} AND ${isUnsuspended(userColumn)})`;
}

/** `isUserAvailable` as one hash lookup, for a query that checks thousands of rows. `userColumn` is not null. */
export function isAmongAvailableUsers(viewerId: string | null, userColumn: string): Condition {
  return sql`${sql.ref(userColumn)} NOT IN (
    ${selectBlockedUserIds([viewerId])} UNION ALL SELECT id FROM users WHERE suspended_at IS NOT NULL
  )`;
}

/**
 * Whether a block removes the likes and comments of the user in `userColumn` from the content of `authorId`.
 * A block with the author does so for every viewer, because the author could no longer delete such a comment.
 * The array makes the query start from the few blocks, not from the content's many likes.
 */
export function isInteractionBlocked(viewerId: ViewerId, authorId: ViewerId, userColumn: string): Condition {
  return sql`(${sql.ref(userColumn)} = ANY(ARRAY(${selectBlockedUserIds([viewerId, authorId])})))`;
}

/** Whether the viewer is an accepted follower of the user in `userColumn`. */
export function isFollowing(viewerId: ViewerId, userColumn: string): Condition {
  return sql`EXISTS (
    SELECT FROM follows
    WHERE follower_id = ${viewerId} AND followee_id = ${sql.ref(userColumn)} AND state = 'accepted'
  )`;
}

interface ContentColumns {
  author: string;
  hidden: string;
  /** Omitted for content that is always public. */
  visibility?: string;
}

/** The rule for all authored content. Authors always see their own, even while it is under review. */
export function isContentVisible(viewerId: ViewerId, columns: ContentColumns): Condition {
  const visibility = columns.visibility ? sql.ref(columns.visibility) : sql.lit('public');
  return sql`(
    (${viewerId}::uuid IS NOT NULL AND ${sql.ref(columns.author)} = ${viewerId})
    OR (
      NOT ${sql.ref(columns.hidden)}
      AND (${visibility} = 'public' OR (${visibility} = 'followers' AND ${isFollowing(viewerId, columns.author)}))
      AND ${isUserAvailable(viewerId, columns.author)}
    )
  )`;
}

/** For a query on `posts`. */
export function isPostVisible(viewerId: ViewerId): Condition {
  return isContentVisible(viewerId, {
    author: 'posts.authorId',
    hidden: 'posts.hidden',
    visibility: 'posts.visibility',
  });
}

/** Whether a row of `table` is public, given that its author is not suspended. */
export function isPublic(table: 'posts' | 'visits'): Condition {
  return sql`(${sql.table(table)}.visibility = 'public' AND NOT ${sql.table(table)}.hidden)`;
}

/** For a query on `posts`: whether the post counts towards figures and lists that everyone sees. */
export function isPostPublic(): Condition {
  return sql`(${isPublic('posts')} AND ${isUnsuspended('posts.authorId')})`;
}

/** For a query on `routes`. Each stop also needs `isPostVisible`. */
export function isRouteVisible(viewerId: ViewerId): Condition {
  return isContentVisible(viewerId, {
    author: 'routes.ownerId',
    hidden: 'routes.hidden',
    visibility: 'routes.visibility',
  });
}

/** For a query on `snaps`. */
export function isSnapVisible(viewerId: ViewerId): Condition {
  return isContentVisible(viewerId, { author: 'snaps.authorId', hidden: 'snaps.hidden' });
}

/** For a query on `stories`. */
export function isStoryVisible(viewerId: ViewerId): Condition {
  return isContentVisible(viewerId, { author: 'stories.authorId', hidden: 'stories.hidden' });
}

/** For a query on `comments`, whose target the caller has checked. */
export function isCommentVisible(viewerId: ViewerId): Condition {
  return isContentVisible(viewerId, { author: 'comments.authorId', hidden: 'comments.hidden' });
}

/** For a query on `places`. A tapped place may be a home, so others see it only through a post. */
export function isPlaceVisible(viewerId: ViewerId): Condition {
  return sql`(
    places.source <> 'user' OR places.post_count > 0 OR places.created_by = ${viewerId}
    OR EXISTS (
      SELECT FROM post_places JOIN posts ON posts.id = post_places.post_id
      WHERE post_places.place_id = places.id AND ${isPostVisible(viewerId)}
    )
  )`;
}

/** For a query on `chat_messages`. Only the chat's current members see any. */
export function isChatMessageVisible(viewerId: ViewerId): Condition {
  return sql`(
    EXISTS (
      SELECT FROM chat_members AS viewers WHERE viewers.chat_id = chat_messages.chat_id AND viewers.user_id = ${viewerId}
    )
    AND ${isContentVisible(viewerId, { author: 'chatMessages.authorId', hidden: 'chatMessages.hidden' })}
  )`;
}

/** For a query on `users`. An account has no profile until it is onboarded. */
export function isUserVisible(viewerId: string): Condition {
  return sql`(users.is_onboarded AND ${isUserAvailable(viewerId, 'users.id')})`;
}

/** For a query on `meetups`: whether a stranger may see it. Its place may have closed or become private. */
export function isMeetupListed(viewerId: ViewerId): Condition {
  return sql`(
    NOT meetups.hidden
    AND ${isUserAvailable(viewerId, 'meetups.hostId')}
    AND NOT EXISTS (SELECT FROM places WHERE places.id = meetups.place_id AND NOT places.is_discoverable)
  )`;
}

/** For a query on `meetups`. Attendees always see it, because they hold a seat and must be able to leave. */
export function isMeetupVisible(viewerId: ViewerId): Condition {
  return sql`(
    EXISTS (
      SELECT FROM meetup_members AS viewers
      WHERE viewers.meetup_id = meetups.id AND viewers.user_id = ${viewerId} AND viewers.state = 'accepted'
    )
    OR ${isMeetupListed(viewerId)}
  )`;
}

/** Whether the user is an active member of the crew in `crewColumn`. Only members see inside a crew. */
export function isCrewMember(userId: ViewerId, crewColumn: string): Condition {
  return sql`EXISTS (
    SELECT FROM crew_members AS viewers
    WHERE viewers.crew_id = ${sql.ref(crewColumn)} AND viewers.user_id = ${userId} AND viewers.state = 'active'
  )`;
}

/** For a query on `crews`: whether the viewer may see its card. Members always do, so that they can leave. */
export function isCrewVisible(viewerId: ViewerId): Condition {
  return sql`(
    ${isCrewMember(viewerId, 'crews.id')} OR (NOT crews.hidden AND ${isUserAvailable(viewerId, 'crews.ownerId')})
  )`;
}

/** `isPlaceVisible` for the place in `placeColumn`. A tapped place can become private after it is shared. */
export function isLinkedPlaceVisible(viewerId: ViewerId, placeColumn: string): Condition {
  return sql`EXISTS (SELECT FROM places WHERE places.id = ${sql.ref(placeColumn)} AND ${isPlaceVisible(viewerId)})`;
}

/**
 * For a query on `outings`. A block with the creator hides it, except from the owner, who manages it, and from
 * a member who has already replied.
 */
export function isOutingVisible(viewerId: ViewerId): Condition {
  return sql`(
    ${isCrewMember(viewerId, 'outings.crewId')}
    AND ${isLinkedPlaceVisible(viewerId, 'outings.placeId')}
    AND (
      ${isUserAvailable(viewerId, 'outings.creatorId')}
      OR EXISTS (SELECT FROM crews AS owned WHERE owned.id = outings.crew_id AND owned.owner_id = ${viewerId})
      OR EXISTS (SELECT FROM outing_rsvps WHERE outing_id = outings.id AND user_id = ${viewerId})
    )
  )`;
}
