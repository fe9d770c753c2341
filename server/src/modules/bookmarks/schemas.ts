import { z } from 'zod';
import { createCursorSchema, createPageSchema } from '../../http/pagination.js';
import { createTextSchema, timestampSchema, uuidSchema } from '../../http/schemas.js';
import { placeSchema } from '../places/schemas.js';
import { MAX_NOTE_LENGTH } from './limits.js';

export const bookmarkSchema = z
  .object({ placeId: z.uuid(), place: placeSchema, note: z.string(), createdAt: timestampSchema })
  .meta({ id: 'Bookmark' });
export type Bookmark = z.infer<typeof bookmarkSchema>;

const listedBookmarkSchema = z.object({
  ...bookmarkSchema.shape,
  isVisited: z.boolean().meta({ description: 'Whether the caller has a post at the place.' }),
});
export type ListedBookmark = z.infer<typeof listedBookmarkSchema>;

export const bookmarkPageSchema = createPageSchema('BookmarkPage', listedBookmarkSchema);

export const bookmarkParamsSchema = z.object({ placeId: uuidSchema });

export const bookmarkInputSchema = z
  .object({ note: createTextSchema({ max: MAX_NOTE_LENGTH }).optional() })
  .meta({ id: 'BookmarkInput', description: 'Without `note`, an existing note is kept.' });

export const bookmarkChangesQuerySchema = z.object({
  since: createCursorSchema(z.tuple([z.int().min(0), z.string()]))
    .optional()
    .meta({ description: 'The last `syncToken`. Omit it to receive every bookmark.' }),
});
export type BookmarkChangesQuery = z.output<typeof bookmarkChangesQuerySchema>;

export const bookmarkChangesSchema = z
  .object({
    isReset: z.boolean().meta({ description: 'Discard the stored bookmarks before applying this page.' }),
    items: z.array(bookmarkSchema).meta({ description: 'Bookmarks created or changed since the token.' }),
    deletedPlaceIds: z.array(z.uuid()),
    syncToken: z
      .string()
      .meta({ description: 'Store it with the bookmarks, and send it as `since` next time.' }),
    hasMore: z.boolean(),
  })
  .meta({ id: 'BookmarkChanges' });
export type BookmarkChanges = z.infer<typeof bookmarkChangesSchema>;
