import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { executePrepared } from '../../database/prepared.js';
import type { Page } from '../../http/pagination.js';
import { createNotFoundProblem } from '../../http/problem.js';
import { selectInteractionColumns } from '../interactions/counts.js';
import { selectPhotos } from '../media/attachments.js';
import { mapPhoto } from '../media/mapper.js';
import { loadPlaces } from '../places/repository.js';
import { mapPublication } from '../publications/mapper.js';
import type { PublicationQuery } from '../publications/schemas.js';
import { listPublicationIds } from '../publications/service.js';
import { selectUserSummary } from '../users/repository.js';
import { isPlaceVisible, isStoryVisible } from '../visibility/conditions.js';
import { createExcerpt } from './markdown.js';
import type { Story } from './schemas.js';

/** Those of `ids` that the viewer may see, in the order of `ids`, in a fixed number of queries. */
export async function loadStories(
  database: Database,
  viewerId: string | null,
  ids: string[],
): Promise<Story[]> {
  if (ids.length === 0) return [];
  const query = database
    .selectFrom('stories')
    .select(['id', 'authorId', 'title', 'body', 'hidden', 'isRemoved', 'createdAt', 'updatedAt'])
    .select([
      selectUserSummary('stories.authorId').$notNull().as('author'),
      selectPhotos('story', 'stories.id').as('photos'),
      ...selectInteractionColumns(viewerId, 'story'),
      sql<string[]>`ARRAY(
        SELECT places.id FROM story_places JOIN places ON places.id = story_places.place_id
        WHERE story_id = stories.id AND ${isPlaceVisible(null)} ORDER BY story_places.position
      )`.as('placeIds'),
    ])
    .where('stories.id', '=', sql<string>`ANY(${ids}::uuid[])`)
    .where(isStoryVisible(viewerId))
    .orderBy(sql`array_position(${ids}::uuid[], stories.id)`);
  const rows = await executePrepared(database, query);
  const placesById = await loadPlaces(
    database,
    rows.flatMap(({ placeIds }) => placeIds),
  );

  return rows.map((row) => ({
    ...mapPublication(row),
    title: row.title,
    body: row.body,
    excerpt: createExcerpt(row.body),
    photos: row.photos.map(mapPhoto),
    placeIds: row.placeIds,
    places: row.placeIds.flatMap((id) => placesById.get(id) ?? []),
  }));
}

export async function getStory(database: Database, viewerId: string, storyId: string): Promise<Story> {
  const [story] = await loadStories(database, viewerId, [storyId]);
  if (!story) throw createNotFoundProblem('story');
  return story;
}

export async function listStories(
  database: Database,
  viewerId: string,
  query: PublicationQuery,
): Promise<Page<Story>> {
  const { items, nextCursor } = await listPublicationIds(database, viewerId, 'story', query);
  return { items: await loadStories(database, viewerId, items), nextCursor };
}
