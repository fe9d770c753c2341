import { defineRoute } from '../../http/route.js';
import { coordinateQuerySchema } from '../../http/schemas.js';
import { timeZoneRulesSchema } from './schemas.js';
import { getTimeZoneRules } from './service.js';

export const timeZoneRoutes = [
  defineRoute({
    operationId: 'getTimeZoneRules',
    summary: 'Get the time zone at a position, with its coming offset changes',
    method: 'get',
    path: '/time-zone',
    access: 'member',
    query: coordinateQuerySchema,
    response: timeZoneRulesSchema,
    handler: ({ query }, { clock }) => getTimeZoneRules(query, clock.now()),
  }),
];
