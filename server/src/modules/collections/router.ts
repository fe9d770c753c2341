import { chronologicalPageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { getCollection, listCollections } from './queries.js';
import {
  collectionDetailSchema,
  collectionInputSchema,
  collectionPageSchema,
  collectionPostParamsSchema,
  collectionUpdateSchema,
} from './schemas.js';
import {
  addCollectionPost,
  createCollection,
  deleteCollection,
  removeCollectionPost,
  updateCollection,
} from './service.js';

export const collectionRoutes = [
  defineRoute({
    operationId: 'listCollections',
    summary: "List the caller's collections, newest first",
    method: 'get',
    path: '/collections',
    access: 'member',
    query: chronologicalPageQuerySchema,
    response: collectionPageSchema,
    handler: ({ viewer, query }, { database }) => listCollections(database, viewer.id, query),
  }),
  defineRoute({
    operationId: 'createCollection',
    summary: 'Create a collection, which only its owner can see',
    method: 'post',
    path: '/collections',
    access: 'member',
    body: collectionInputSchema,
    status: 201,
    response: collectionDetailSchema,
    handler: ({ viewer, body }, dependencies) => createCollection(dependencies, viewer.id, body),
  }),
  defineRoute({
    operationId: 'getCollection',
    summary: "Get the caller's collection with its posts",
    method: 'get',
    path: '/collections/:id',
    access: 'member',
    params: idParamsSchema,
    response: collectionDetailSchema,
    handler: ({ viewer, params }, { database }) => getCollection(database, viewer.id, params.id),
  }),
  defineRoute({
    operationId: 'updateCollection',
    summary: "Change the title, tags or posts of the caller's collection",
    method: 'patch',
    path: '/collections/:id',
    access: 'member',
    params: idParamsSchema,
    body: collectionUpdateSchema,
    response: collectionDetailSchema,
    handler: ({ viewer, params, body }, { database }) =>
      updateCollection(database, viewer.id, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteCollection',
    summary: "Delete the caller's collection and keep its posts",
    method: 'delete',
    path: '/collections/:id',
    access: 'member',
    params: idParamsSchema,
    handler: ({ viewer, params }, { database }) => deleteCollection(database, viewer.id, params.id),
  }),
  defineRoute({
    operationId: 'addCollectionPost',
    summary: "Add a visible post to the caller's collection",
    method: 'put',
    path: '/collections/:id/posts/:postId',
    access: 'member',
    params: collectionPostParamsSchema,
    handler: ({ viewer, params }, { database }) =>
      addCollectionPost(database, viewer.id, params.id, params.postId),
  }),
  defineRoute({
    operationId: 'removeCollectionPost',
    summary: "Remove a post from the caller's collection",
    method: 'delete',
    path: '/collections/:id/posts/:postId',
    access: 'member',
    params: collectionPostParamsSchema,
    handler: ({ viewer, params }, { database }) =>
      removeCollectionPost(database, viewer.id, params.id, params.postId),
  }),
];
