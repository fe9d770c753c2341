import { HOUR_MS } from '../../clock.js';
import { chronologicalPageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { getUploadedFile, MEGABYTE } from '../../http/upload.js';
import { MAX_FILE_MEGABYTES } from './problems.js';
import { getImport, listImports } from './queries.js';
import { importPageSchema, importSchema, rowParamsSchema, rowResolutionSchema } from './schemas.js';
import { resolveRow, startImport } from './service.js';

export const bookmarkImportRoutes = [
  defineRoute({
    operationId: 'startBookmarkImport',
    summary: 'Import saved places from a CSV, JSON, GeoJSON, KML, KMZ or GPX file',
    method: 'post',
    path: '/bookmark-imports',
    access: 'member',
    rateLimit: { name: 'imports_per_user_hour', maxRequests: 60, windowMs: HOUR_MS },
    maxUploadBytes: MAX_FILE_MEGABYTES * MEGABYTE,
    status: 202,
    response: importSchema,
    handler: ({ viewer, request }, dependencies) =>
      startImport(dependencies, viewer.id, getUploadedFile(request)),
  }),
  defineRoute({
    operationId: 'listBookmarkImports',
    summary: "List the caller's imports of the last 30 days, newest first",
    method: 'get',
    path: '/bookmark-imports',
    access: 'member',
    query: chronologicalPageQuerySchema,
    response: importPageSchema,
    handler: ({ viewer, query }, { database }) => listImports(database, viewer.id, query),
  }),
  defineRoute({
    operationId: 'getBookmarkImport',
    summary: "Get an import's progress, counts and unresolved rows",
    method: 'get',
    path: '/bookmark-imports/:id',
    access: 'member',
    params: idParamsSchema,
    response: importSchema,
    handler: ({ viewer, params }, { database }) => getImport(database, viewer.id, params.id),
  }),
  defineRoute({
    operationId: 'resolveBookmarkImportRow',
    summary: 'Choose the place or the point of an unresolved row, or skip the row',
    method: 'put',
    path: '/bookmark-imports/:id/rows/:rowNumber',
    access: 'member',
    params: rowParamsSchema,
    body: rowResolutionSchema,
    handler: ({ viewer, params, body }, dependencies) => resolveRow(dependencies, viewer.id, params, body),
  }),
];
