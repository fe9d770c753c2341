import { defineRoute } from '../../http/route.js';
import { curatorActionPageSchema, curatorActionQuerySchema } from './schemas.js';
import { listCuratorActions } from './service.js';

export const curatorActionRoutes = [
  defineRoute({
    operationId: 'listCuratorActions',
    summary: 'List what curators have done, newest first',
    method: 'get',
    path: '/curator/actions',
    access: 'curator',
    query: curatorActionQuerySchema,
    response: curatorActionPageSchema,
    handler: ({ query }, { database }) => listCuratorActions(database, query),
  }),
];
