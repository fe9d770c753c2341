import { chronologicalPageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { runCuration } from '../curator-actions/service.js';
import { postPageSchema } from '../posts/schemas.js';
import {
  getEditableGallery,
  getPublishedGallery,
  listEditableGalleries,
  listGalleryCandidates,
  listPublishedGalleries,
} from './queries.js';
import {
  galleryInputSchema,
  galleryOrderSchema,
  galleryPageSchema,
  gallerySchema,
  galleryUpdateSchema,
} from './schemas.js';
import { createGallery, deleteGallery, reorderGalleries, updateGallery } from './service.js';

export const galleryRoutes = [
  defineRoute({
    operationId: 'listGalleries',
    summary: "List the published galleries in the curators' order",
    method: 'get',
    path: '/galleries',
    access: 'member',
    response: galleryPageSchema,
    handler: ({ viewer }, { database }) => listPublishedGalleries(database, viewer.id),
  }),
  defineRoute({
    operationId: 'getGallery',
    summary: 'Get a published gallery with its posts',
    method: 'get',
    path: '/galleries/:id',
    access: 'member',
    params: idParamsSchema,
    response: gallerySchema,
    handler: ({ viewer, params }, { database }) => getPublishedGallery(database, viewer.id, params.id),
  }),
  defineRoute({
    operationId: 'listEditableGalleries',
    summary: 'List all galleries, drafts included',
    method: 'get',
    path: '/curator/galleries',
    access: 'curator',
    response: galleryPageSchema,
    handler: (_input, { database }) => listEditableGalleries(database),
  }),
  defineRoute({
    operationId: 'getEditableGallery',
    summary: 'Get a gallery to edit',
    method: 'get',
    path: '/curator/galleries/:id',
    access: 'curator',
    params: idParamsSchema,
    response: gallerySchema,
    handler: ({ params }, { database }) => getEditableGallery(database, params.id),
  }),
  defineRoute({
    operationId: 'listGalleryCandidates',
    summary: 'List the posts that a gallery can hold, newest first',
    method: 'get',
    path: '/curator/gallery-candidates',
    access: 'curator',
    query: chronologicalPageQuerySchema,
    response: postPageSchema,
    handler: ({ viewer, query }, { database }) => listGalleryCandidates(database, viewer.id, query),
  }),
  defineRoute({
    operationId: 'createGallery',
    summary: 'Create a gallery',
    method: 'post',
    path: '/curator/galleries',
    access: 'curator',
    body: galleryInputSchema,
    status: 201,
    response: gallerySchema,
    handler: ({ viewer, body }, dependencies) =>
      runCuration(dependencies, viewer.id, (curation) => createGallery(curation, body)),
  }),
  defineRoute({
    operationId: 'updateGallery',
    summary: 'Edit, publish or unpublish a gallery',
    method: 'patch',
    path: '/curator/galleries/:id',
    access: 'curator',
    params: idParamsSchema,
    body: galleryUpdateSchema,
    response: gallerySchema,
    handler: ({ viewer, params, body }, dependencies) =>
      runCuration(dependencies, viewer.id, (curation) => updateGallery(curation, params.id, body)),
  }),
  defineRoute({
    operationId: 'deleteGallery',
    summary: 'Delete a gallery',
    method: 'delete',
    path: '/curator/galleries/:id',
    access: 'curator',
    params: idParamsSchema,
    handler: ({ viewer, params }, dependencies) =>
      runCuration(dependencies, viewer.id, (curation) => deleteGallery(curation, params.id)),
  }),
  defineRoute({
    operationId: 'reorderGalleries',
    summary: 'Set the order of the galleries',
    method: 'put',
    path: '/curator/gallery-order',
    access: 'curator',
    body: galleryOrderSchema,
    handler: ({ viewer, body }, dependencies) =>
      runCuration(dependencies, viewer.id, (curation) => reorderGalleries(curation, body.galleryIds)),
  }),
];
