import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { createInteractionRoutes } from '../interactions/router.js';
import { publicationQuerySchema } from '../publications/schemas.js';
import { deleteOwnPublication } from '../publications/service.js';
import { getSnap, listSnaps } from './queries.js';
import { snapInputSchema, snapPageSchema, snapSchema, snapUpdateSchema } from './schemas.js';
import { createSnap, updateSnap } from './service.js';

export const snapRoutes = [
  defineRoute({
    operationId: 'createSnap',
    summary: 'Publish a snap',
    method: 'post',
    path: '/snaps',
    access: 'member',
    body: snapInputSchema,
    status: 201,
    response: snapSchema,
    handler: ({ viewer, body }, dependencies) => createSnap(dependencies, viewer.id, body),
  }),
  defineRoute({
    operationId: 'listSnaps',
    summary: 'List snaps, newest first',
    method: 'get',
    path: '/snaps',
    access: 'member',
    query: publicationQuerySchema,
    response: snapPageSchema,
    handler: ({ viewer, query }, { database }) => listSnaps(database, viewer.id, query),
  }),
  defineRoute({
    operationId: 'getSnap',
    summary: 'Get a snap',
    method: 'get',
    path: '/snaps/:id',
    access: 'member',
    params: idParamsSchema,
    response: snapSchema,
    handler: ({ viewer, params }, { database }) => getSnap(database, viewer.id, params.id),
  }),
  defineRoute({
    operationId: 'updateSnap',
    summary: "Change fields of the caller's snap",
    method: 'patch',
    path: '/snaps/:id',
    access: 'member',
    params: idParamsSchema,
    body: snapUpdateSchema,
    response: snapSchema,
    handler: ({ viewer, params, body }, dependencies) => updateSnap(dependencies, viewer.id, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteSnap',
    summary: "Delete the caller's snap, with its photo, likes and comments",
    method: 'delete',
    path: '/snaps/:id',
    access: 'member',
    params: idParamsSchema,
    handler: ({ viewer, params }, { database }) =>
      deleteOwnPublication(database, viewer.id, { type: 'snap', id: params.id }),
  }),
  ...createInteractionRoutes('snap'),
];
