import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { runCuration } from '../curator-actions/service.js';
import { regionPageSchema } from '../regions/schemas.js';
import { getFestival, listEditableFestivals, listFestivalRegions, listFestivals } from './queries.js';
import {
  festivalInputSchema,
  festivalPageQuerySchema,
  festivalPageSchema,
  festivalQuerySchema,
  festivalSchema,
} from './schemas.js';
import { createFestival, deleteFestival, updateFestival } from './service.js';

export const festivalRoutes = [
  defineRoute({
    operationId: 'listFestivals',
    summary: 'List festivals by region and month, earliest first',
    method: 'get',
    path: '/festivals',
    access: 'member',
    query: festivalQuerySchema,
    response: festivalPageSchema,
    handler: ({ query }, dependencies) => listFestivals(dependencies, query),
  }),
  defineRoute({
    operationId: 'listFestivalRegions',
    summary: 'List the regions with a current or upcoming festival',
    method: 'get',
    path: '/festival-regions',
    access: 'member',
    response: regionPageSchema,
    handler: (_input, dependencies) => listFestivalRegions(dependencies),
  }),
  defineRoute({
    operationId: 'getFestival',
    summary: 'Get a festival',
    method: 'get',
    path: '/festivals/:id',
    access: 'member',
    params: idParamsSchema,
    response: festivalSchema,
    handler: ({ params }, dependencies) => getFestival(dependencies, params.id),
  }),
  defineRoute({
    operationId: 'listEditableFestivals',
    summary: 'List all festivals, latest first',
    method: 'get',
    path: '/curator/festivals',
    access: 'curator',
    query: festivalPageQuerySchema,
    response: festivalPageSchema,
    handler: ({ query }, dependencies) => listEditableFestivals(dependencies, query),
  }),
  defineRoute({
    operationId: 'createFestival',
    summary: 'Publish a festival',
    method: 'post',
    path: '/curator/festivals',
    access: 'curator',
    body: festivalInputSchema,
    status: 201,
    response: festivalSchema,
    handler: ({ viewer, body }, dependencies) =>
      runCuration(dependencies, viewer.id, (curation) => createFestival(curation, body)),
  }),
  defineRoute({
    operationId: 'updateFestival',
    summary: 'Replace the details of a festival',
    method: 'put',
    path: '/curator/festivals/:id',
    access: 'curator',
    params: idParamsSchema,
    body: festivalInputSchema,
    response: festivalSchema,
    handler: ({ viewer, params, body }, dependencies) =>
      runCuration(dependencies, viewer.id, (curation) => updateFestival(curation, params.id, body)),
  }),
  defineRoute({
    operationId: 'deleteFestival',
    summary: 'Delete a festival',
    method: 'delete',
    path: '/curator/festivals/:id',
    access: 'curator',
    params: idParamsSchema,
    handler: ({ viewer, params }, dependencies) =>
      runCuration(dependencies, viewer.id, (curation) => deleteFestival(curation, params.id)),
  }),
];
