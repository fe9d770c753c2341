import { defineRoute } from '../../http/route.js';
import { reportInputSchema, reportSchema } from './schemas.js';
import { createReport } from './service.js';

export const reportRoutes = [
  defineRoute({
    operationId: 'createReport',
    summary: 'Report content or a member to the curators',
    method: 'post',
    path: '/reports',
    access: 'member',
    body: reportInputSchema,
    status: 201,
    response: reportSchema,
    handler: ({ viewer, body }, dependencies) => createReport(dependencies, viewer.id, body),
  }),
];
