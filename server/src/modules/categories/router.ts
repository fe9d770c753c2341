import { defineRoute } from '../../http/route.js';
import { categories } from './catalog.js';
import { categoryPageSchema } from './schemas.js';

export const categoryRoutes = [
  defineRoute({
    operationId: 'listCategories',
    summary: 'List every place category in display order',
    method: 'get',
    path: '/categories',
    access: 'visitor',
    response: categoryPageSchema,
    handler: () => ({ items: categories, nextCursor: null }),
  }),
];
