import { chronologicalPageQuerySchema } from '../../http/pagination.js';
import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { createComment, deleteComment, listComments } from './comments.js';
import { setLike } from './likes.js';
import { commentInputSchema, commentPageSchema, commentSchema, likeStateSchema } from './schemas.js';
import { TARGET_TYPES, type TargetType } from './targets.js';

/** The like and comment operations of one content type. */
export function createInteractionRoutes(type: TargetType): Route[] {
  const { path, schemaName } = TARGET_TYPES[type];
  return [
    defineRoute({
      operationId: `like${schemaName}`,
      summary: `Like a ${type}`,
      method: 'put',
      path: `${path}/:id/like`,
      access: 'member',
      params: idParamsSchema,
      response: likeStateSchema,
      handler: ({ viewer, params }, dependencies) =>
        setLike(dependencies, viewer.id, { type, id: params.id }, true),
    }),
    defineRoute({
      operationId: `unlike${schemaName}`,
      summary: `Remove the caller's like from a ${type}`,
      method: 'delete',
      path: `${path}/:id/like`,
      access: 'member',
      params: idParamsSchema,
      response: likeStateSchema,
      handler: ({ viewer, params }, dependencies) =>
        setLike(dependencies, viewer.id, { type, id: params.id }, false),
    }),
    defineRoute({
      operationId: `list${schemaName}Comments`,
      summary: `List the comments on a ${type}, oldest first`,
      method: 'get',
      path: `${path}/:id/comments`,
      access: 'member',
      params: idParamsSchema,
      query: chronologicalPageQuerySchema,
      response: commentPageSchema,
      handler: ({ viewer, params, query }, { database }) =>
        listComments(database, viewer.id, { type, id: params.id }, query),
    }),
    defineRoute({
      operationId: `create${schemaName}Comment`,
      summary: `Comment on a ${type}`,
      method: 'post',
      path: `${path}/:id/comments`,
      access: 'member',
      params: idParamsSchema,
      body: commentInputSchema,
      status: 201,
      response: commentSchema,
      handler: ({ viewer, params, body }, dependencies) =>
        createComment(dependencies, viewer.id, { type, id: params.id }, body.body),
    }),
  ];
}

export const commentRoutes = [
  defineRoute({
    operationId: 'deleteComment',
    summary: "Delete the caller's comment, or a comment on the caller's content",
    method: 'delete',
    path: '/comments/:id',
    access: 'member',
    params: idParamsSchema,
    handler: ({ viewer, params }, { database }) => deleteComment(database, viewer.id, params.id),
  }),
];
