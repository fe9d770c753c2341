import { defineRoute } from '../../http/route.js';
import { tags } from './catalog.js';
import { tagPageSchema } from './schemas.js';

export const tagRoutes = [
  defineRoute({
    operationId: 'listTags',
    summary: 'List every tag in display order',
    method: 'get',
    path: '/tags',
    access: 'member',
    response: tagPageSchema,
    handler: () => ({ items: tags, nextCursor: null }),
  }),
];
