import { HOUR_MS } from '../../clock.js';
import { chronologicalPageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { createInteractionRoutes } from '../interactions/router.js';
import { getPost, listAuthorPosts, listPlacePosts, listPostChanges } from './queries.js';
import {
  diaryQuerySchema,
  postChangesQuerySchema,
  postChangesSchema,
  postInputSchema,
  postPageSchema,
  postSchema,
  postUpdateSchema,
} from './schemas.js';
import { createPost, deletePost, updatePost } from './service.js';

export const postRoutes = [
  defineRoute({
    operationId: 'createPost',
    summary: 'Create a post',
    method: 'post',
    path: '/posts',
    access: 'member',
    // High enough for an upload queue that held the posts of a long trip.
    rateLimit: { name: 'posts_per_user_hour', maxRequests: 600, windowMs: HOUR_MS },
    body: postInputSchema,
    status: 201,
    response: postSchema,
    handler: ({ viewer, body }, dependencies) => createPost(dependencies, viewer.id, body),
  }),
  defineRoute({
    operationId: 'getPost',
    summary: 'Get a post',
    method: 'get',
    path: '/posts/:id',
    access: 'member',
    params: idParamsSchema,
    response: postSchema,
    handler: ({ viewer, params }, { database }) => getPost(database, viewer.id, params.id),
  }),
  defineRoute({
    operationId: 'updatePost',
    summary: "Change fields of the caller's post",
    method: 'patch',
    path: '/posts/:id',
    access: 'member',
    params: idParamsSchema,
    body: postUpdateSchema,
    response: postSchema,
    handler: ({ viewer, params, body }, dependencies) => updatePost(dependencies, viewer.id, params.id, body),
  }),
  defineRoute({
    operationId: 'deletePost',
    summary: "Delete the caller's post, with its photos, likes and comments",
    method: 'delete',
    path: '/posts/:id',
    access: 'member',
    params: idParamsSchema,
    handler: ({ viewer, params }, dependencies) => deletePost(dependencies, viewer.id, params.id),
  }),
  defineRoute({
    operationId: 'listMyPosts',
    summary: "List the caller's posts, latest visit first",
    method: 'get',
    path: '/me/posts',
    access: 'member',
    query: diaryQuerySchema,
    response: postPageSchema,
    handler: ({ viewer, query }, { database }) => listAuthorPosts(database, viewer.id, viewer.id, query),
  }),
  defineRoute({
    operationId: 'listMyPostChanges',
    summary: "List what changed among the caller's posts since a sync token",
    method: 'get',
    path: '/me/posts/changes',
    access: 'member',
    query: postChangesQuerySchema,
    response: postChangesSchema,
    handler: ({ viewer, query }, { database }) => listPostChanges(database, viewer.id, query),
  }),
  defineRoute({
    operationId: 'listPlacePosts',
    summary: 'List the public posts at a place, newest first',
    method: 'get',
    path: '/places/:id/posts',
    access: 'member',
    params: idParamsSchema,
    query: chronologicalPageQuerySchema,
    response: postPageSchema,
    handler: ({ viewer, params, query }, { database }) =>
      listPlacePosts(database, viewer.id, params.id, query),
  }),
  ...createInteractionRoutes('post'),
];
