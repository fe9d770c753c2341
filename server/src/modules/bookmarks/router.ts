import { chronologicalPageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { listBookmarks } from './queries.js';
import {
  bookmarkChangesQuerySchema,
  bookmarkChangesSchema,
  bookmarkInputSchema,
  bookmarkPageSchema,
  bookmarkParamsSchema,
  bookmarkSchema,
} from './schemas.js';
import { deleteBookmark, saveBookmark } from './service.js';
import { listBookmarkChanges } from './sync.js';

export const bookmarkRoutes = [
  defineRoute({
    operationId: 'listBookmarks',
    summary: "List the caller's want-to-go places, newest first",
    method: 'get',
    path: '/bookmarks',
    access: 'member',
    query: chronologicalPageQuerySchema,
    response: bookmarkPageSchema,
    handler: ({ viewer, query }, { database }) => listBookmarks(database, viewer.id, query),
  }),
  defineRoute({
    operationId: 'listBookmarkChanges',
    summary: "List what changed among the caller's bookmarks since a sync token",
    method: 'get',
    path: '/bookmarks/changes',
    access: 'member',
    query: bookmarkChangesQuerySchema,
    response: bookmarkChangesSchema,
    handler: ({ viewer, query }, { database }) => listBookmarkChanges(database, viewer.id, query),
  }),
  defineRoute({
    operationId: 'saveBookmark',
    summary: 'Bookmark a place, or change the note of its bookmark',
    method: 'put',
    path: '/bookmarks/:placeId',
    access: 'member',
    params: bookmarkParamsSchema,
    body: bookmarkInputSchema.optional(),
    response: bookmarkSchema,
    handler: ({ viewer, params, body }, dependencies) =>
      saveBookmark(dependencies, viewer.id, { placeId: params.placeId, note: body?.note }),
  }),
  defineRoute({
    operationId: 'deleteBookmark',
    summary: 'Remove a bookmark, if it exists',
    method: 'delete',
    path: '/bookmarks/:placeId',
    access: 'member',
    params: bookmarkParamsSchema,
    handler: ({ viewer, params }, { database }) => deleteBookmark(database, viewer.id, params.placeId),
  }),
];
