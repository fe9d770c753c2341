import { type RawBuilder, sql } from 'kysely';
import { isPlaceVisible } from '../visibility/conditions.js';

/** One JSON file of the archive: the rows of `table` whose `userColumn` is the user. */
export interface Dataset {
  name: string;
  table: string;
  userColumn: string;
  /** Unique among the user's rows, which are read in pages by it. Defaults to `id`. */
  keyColumns?: string[];
  /** Listed one by one, so that a new column cannot leak. The table's alias is `item`. */
  columns: RawBuilder<unknown>;
}

const selectPhotos = (type: string) => sql`ARRAY(
  SELECT 'photos/' || media_key || '.jpg' FROM media_attachments
  WHERE target_id = item.id AND target_type = ${type} ORDER BY position
) AS photos`;

const selectMember = (column: string) => sql`(
  SELECT json_build_object('id', id, 'displayName', display_name) FROM users WHERE id = ${sql.ref(`item.${column}`)}
) AS member`;

export function listDatasets(userId: string): Dataset[] {
  // Null for a place that another member tapped and has since made private.
  const selectPlace = (column: string) => sql`(
    SELECT json_build_object('id', id, 'name', name_original, 'address', address, 'lat', lat, 'lng', lng, 'source', source)
    FROM places WHERE places.id = ${sql.ref(column)} AND ${isPlaceVisible(userId)}
  )`;
  const place = sql`${selectPlace('item.place_id')} AS place`;
  const selectPlaces = (table: string, parentColumn: string) => sql`ARRAY(
    SELECT ${selectPlace('link.place_id')} FROM ${sql.table(table)} AS link
    WHERE ${sql.ref(parentColumn)} = item.id ORDER BY position
  ) AS places`;

  return [
    {
      name: 'profile',
      table: 'users',
      userColumn: 'id',
      columns: sql`id, email, display_name, bio, role, language, taste_tags, home_region_id, last_lat, last_lng,
        requires_follower_approval, suspended_at, terms_accepted_at, adult_confirmed_at, created_at,
        ${selectPhotos('avatar')}`,
    },
    {
      name: 'posts',
      table: 'posts',
      userColumn: 'author_id',
      columns: sql`id, visit_date, dishes, rating, body, tag_ids, visibility, created_at, updated_at,
        ${selectPlaces('post_places', 'post_id')}, ${selectPhotos('post')}`,
    },
    {
      name: 'snaps',
      table: 'snaps',
      userColumn: 'author_id',
      columns: sql`id, caption, tag_ids, created_at, ${place}, ${selectPhotos('snap')}`,
    },
    {
      name: 'stories',
      table: 'stories',
      userColumn: 'author_id',
      columns: sql`id, title, body, created_at, ${selectPlaces('story_places', 'story_id')}, ${selectPhotos('story')}`,
    },
    {
      name: 'routes',
      table: 'routes',
      userColumn: 'owner_id',
      columns: sql`id, title, description, tag_ids, visibility, created_at, ${selectPlaces('route_stops', 'route_id')}`,
    },
    {
      name: 'collections',
      table: 'collections',
      userColumn: 'owner_id',
      columns: sql`id, title, tag_ids, created_at,
        ARRAY(SELECT post_id FROM collection_posts WHERE collection_id = item.id ORDER BY position) AS post_ids`,
    },
    {
      name: 'bookmarks',
      table: 'bookmarks',
      userColumn: 'user_id',
      keyColumns: ['place_id'],
      columns: sql`note, created_at, ${place}`,
    },
    {
      name: 'imports',
      table: 'bookmark_imports',
      userColumn: 'user_id',
      columns: sql`file_name, status, created_at`,
    },
    {
      name: 'added-places',
      table: 'places',
      userColumn: 'created_by',
      columns: sql`id, name_original AS name, address, lat, lng`,
    },
    {
      name: 'share-links',
      table: 'share_links',
      userColumn: 'owner_id',
      keyColumns: ['token'],
      columns: sql`route_id, active, created_at`,
    },
    {
      name: 'comments',
      table: 'comments',
      userColumn: 'author_id',
      columns: sql`target_type, target_id, body, created_at`,
    },
    {
      name: 'likes',
      table: 'likes',
      userColumn: 'user_id',
      keyColumns: ['target_id', 'target_type'],
      columns: sql`target_type, target_id, created_at`,
    },
    {
      name: 'messages',
      table: 'chat_messages',
      userColumn: 'author_id',
      keyColumns: ['chat_id', 'sequence'],
      columns: sql`chat_id, body, created_at`,
    },
    {
      name: 'following',
      table: 'follows',
      userColumn: 'follower_id',
      keyColumns: ['followee_id'],
      columns: sql`state, created_at, ${selectMember('followee_id')}`,
    },
    {
      name: 'followers',
      table: 'follows',
      userColumn: 'followee_id',
      keyColumns: ['follower_id'],
      columns: sql`state, created_at, ${selectMember('follower_id')}`,
    },
    {
      name: 'blocks',
      table: 'blocks',
      userColumn: 'blocker_id',
      keyColumns: ['blocked_id'],
      columns: sql`created_at, ${selectMember('blocked_id')}`,
    },
    {
      name: 'hosted-meetups',
      table: 'meetups',
      userColumn: 'host_id',
      columns: sql`id, starts_at, seats, tag_ids, note, language, is_cancelled, chat_id, ${place}`,
    },
    {
      name: 'meetup-memberships',
      table: 'meetup_members',
      userColumn: 'user_id',
      keyColumns: ['meetup_id'],
      columns: sql`meetup_id, state, updated_at`,
    },
    {
      name: 'owned-crews',
      table: 'crews',
      userColumn: 'owner_id',
      columns: sql`id, name, description, tag_ids, region_id, join_mode, chat_id, created_at`,
    },
    {
      name: 'crew-memberships',
      table: 'crew_members',
      userColumn: 'user_id',
      keyColumns: ['crew_id'],
      columns: sql`crew_id, state, updated_at`,
    },
    {
      name: 'crew-spots',
      table: 'crew_spots',
      userColumn: 'added_by',
      keyColumns: ['crew_id', 'place_id'],
      columns: sql`crew_id, note, created_at, ${place}`,
    },
    {
      name: 'crew-votes',
      table: 'crew_votes',
      userColumn: 'user_id',
      keyColumns: ['crew_id'],
      columns: sql`crew_id, ${place}`,
    },
    {
      name: 'outings',
      table: 'outings',
      userColumn: 'creator_id',
      columns: sql`id, crew_id, title, starts_at, is_cancelled, ${place}`,
    },
    {
      name: 'rsvps',
      table: 'outing_rsvps',
      userColumn: 'user_id',
      keyColumns: ['outing_id'],
      columns: sql`outing_id, response, updated_at`,
    },
    {
      name: 'reports',
      table: 'reports',
      userColumn: 'reporter_id',
      columns: sql`target_type, target_id, reason, body, created_at`,
    },
    {
      name: 'place-suggestions',
      table: 'place_suggestions',
      userColumn: 'author_id',
      columns: sql`correction, note, created_at, ${place}`,
    },
    {
      name: 'muted-notifications',
      table: 'muted_notification_categories',
      userColumn: 'user_id',
      keyColumns: ['category'],
      columns: sql`category`,
    },
  ];
}

export const PHOTO_DATASET: Dataset = {
  name: 'photos',
  table: 'media',
  userColumn: 'owner_id',
  keyColumns: ['key'],
  columns: sql`key`,
};
