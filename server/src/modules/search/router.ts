import { defineRoute } from '../../http/route.js';
import { searchQuerySchema, searchResultSchema } from './schemas.js';
import { searchPlaces } from './service.js';

export const searchRoutes = [
  defineRoute({
    operationId: 'searchPlaces',
    summary: 'Search places by name, dish, cuisine, diet, area or address, in any supported language',
    method: 'get',
    path: '/places/search',
    access: 'member',
    query: searchQuerySchema,
    response: searchResultSchema,
    handler: ({ query }, dependencies) => searchPlaces(dependencies, query),
  }),
];
