import { createPage } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { coordinateQuerySchema } from '../../http/schemas.js';
import { locateRegion } from './locator.js';
import { regionPageSchema, regionSchema, regionSearchQuerySchema } from './schemas.js';
import { searchRegions } from './search.js';

export const regionRoutes = [
  defineRoute({
    operationId: 'listRegions',
    summary: 'Search regions by name, or list suggested home regions',
    method: 'get',
    path: '/regions',
    access: 'member',
    query: regionSearchQuerySchema,
    response: regionPageSchema,
    handler({ query: { q = '', cursor, limit }, language }) {
      const regions = searchRegions(q, language);
      const startIndex = regions.findIndex(({ id }) => id === cursor?.[0]) + 1;
      return createPage(regions.slice(startIndex), limit, ({ id }) => [id]);
    },
  }),
  defineRoute({
    operationId: 'lookUpRegion',
    summary: 'Get the region at, or nearest to, a point',
    method: 'get',
    path: '/regions/lookup',
    access: 'member',
    query: coordinateQuerySchema,
    response: regionSchema,
    handler: ({ query }) => locateRegion(query.lat, query.lng),
  }),
];
