import { defineRoute } from '../../http/route.js';
import { tags } from './catalog.js';
import { tagPageSchema } from './schemas.js';

export const tagRoutes = [
  defineRoute({
    operationId: 'listTags',
    summary: 'List every tag in display order',
    method: 'get',
    path: '/tags',
    access: 'visitor',
    response: tagPageSchema,
    handler: () => ({ items: tags, nextCursor: null }),
  }),
];
