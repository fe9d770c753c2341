import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { createInteractionRoutes } from '../interactions/router.js';
import { publicationQuerySchema } from '../publications/schemas.js';
import { deleteOwnPublication } from '../publications/service.js';
import { getStory, listStories } from './queries.js';
import { storyInputSchema, storyPageSchema, storySchema, storyUpdateSchema } from './schemas.js';
import { createStory, updateStory } from './service.js';

export const storyRoutes = [
  defineRoute({
    operationId: 'createStory',
    summary: 'Publish a story',
    method: 'post',
    path: '/stories',
    access: 'member',
    body: storyInputSchema,
    status: 201,
    response: storySchema,
    handler: ({ viewer, body }, dependencies) => createStory(dependencies, viewer.id, body),
  }),
  defineRoute({
    operationId: 'listStories',
    summary: 'List stories, newest first',
    method: 'get',
    path: '/stories',
    access: 'member',
    query: publicationQuerySchema,
    response: storyPageSchema,
    handler: ({ viewer, query }, { database }) => listStories(database, viewer.id, query),
  }),
  defineRoute({
    operationId: 'getStory',
    summary: 'Get a story',
    method: 'get',
    path: '/stories/:id',
    access: 'member',
    params: idParamsSchema,
    response: storySchema,
    handler: ({ viewer, params }, { database }) => getStory(database, viewer.id, params.id),
  }),
  defineRoute({
    operationId: 'updateStory',
    summary: "Change fields of the caller's story",
    method: 'patch',
    path: '/stories/:id',
    access: 'member',
    params: idParamsSchema,
    body: storyUpdateSchema,
    response: storySchema,
    handler: ({ viewer, params, body }, dependencies) =>
      updateStory(dependencies, viewer.id, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteStory',
    summary: "Delete the caller's story, with its photos, likes and comments",
    method: 'delete',
    path: '/stories/:id',
    access: 'member',
    params: idParamsSchema,
    handler: ({ viewer, params }, { database }) =>
      deleteOwnPublication(database, viewer.id, { type: 'story', id: params.id }),
  }),
  ...createInteractionRoutes('story'),
];
