import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { getRoute, listRoutes } from './queries.js';
import {
  routeInputSchema,
  routeListQuerySchema,
  routePageSchema,
  routeSchema,
  routeUpdateSchema,
} from './schemas.js';
import { createRoute, deleteRoute, updateRoute } from './service.js';

export const routeRoutes = [
  defineRoute({
    operationId: 'createRoute',
    summary: "Create a route from the caller's posts",
    method: 'post',
    path: '/routes',
    access: 'member',
    body: routeInputSchema,
    status: 201,
    response: routeSchema,
    handler: ({ viewer, body }, dependencies) => createRoute(dependencies, viewer.id, body),
  }),
  defineRoute({
    operationId: 'listRoutes',
    summary: "List a member's routes, newest first",
    method: 'get',
    path: '/routes',
    access: 'member',
    query: routeListQuerySchema,
    response: routePageSchema,
    handler: ({ viewer, query }, { database }) =>
      listRoutes(database, viewer.id, { ...query, ownerId: query.ownerId ?? viewer.id }),
  }),
  defineRoute({
    operationId: 'getRoute',
    summary: 'Get a route',
    method: 'get',
    path: '/routes/:id',
    access: 'member',
    params: idParamsSchema,
    response: routeSchema,
    handler: ({ viewer, params }, { database }) => getRoute(database, viewer.id, params.id),
  }),
  defineRoute({
    operationId: 'updateRoute',
    summary: "Change fields of the caller's route",
    method: 'patch',
    path: '/routes/:id',
    access: 'member',
    params: idParamsSchema,
    body: routeUpdateSchema,
    response: routeSchema,
    handler: ({ viewer, params, body }, { database }) => updateRoute(database, viewer.id, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteRoute',
    summary: "Delete the caller's route and its share links",
    method: 'delete',
    path: '/routes/:id',
    access: 'member',
    params: idParamsSchema,
    handler: ({ viewer, params }, { database }) => deleteRoute(database, viewer.id, params.id),
  }),
];
