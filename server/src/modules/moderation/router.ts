import { chronologicalPageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { runCuration } from '../curator-actions/service.js';
import { countSuggestions } from '../place-corrections/suggestions.js';
import { decideReports } from './decisions.js';
import { countOpenReportedItems, listReportedItems } from './queue.js';
import {
  curatorSummarySchema,
  reportDecisionSchema,
  reportedItemPageSchema,
  reportQueueQuerySchema,
  suspensionPageSchema,
} from './schemas.js';
import { liftSuspension, listSuspensions } from './suspensions.js';

export const moderationRoutes = [
  defineRoute({
    operationId: 'getCuratorSummary',
    summary: 'Count what awaits a decision',
    method: 'get',
    path: '/curator/summary',
    access: 'curator',
    response: curatorSummarySchema,
    handler: async (_input, { database }) => ({
      reportedItemCount: await countOpenReportedItems(database),
      suggestionCount: await countSuggestions(database),
    }),
  }),
  defineRoute({
    operationId: 'listReportedItems',
    summary: 'List reported content and profiles, with reasons and counts',
    method: 'get',
    path: '/curator/reports',
    access: 'curator',
    query: reportQueueQuerySchema,
    response: reportedItemPageSchema,
    handler: ({ query }, { database }) => listReportedItems(database, query),
  }),
  defineRoute({
    operationId: 'decideReports',
    summary: 'Hide or restore a reported item, or suspend its author',
    method: 'post',
    path: '/curator/report-decisions',
    access: 'curator',
    body: reportDecisionSchema,
    handler: ({ viewer, body }, dependencies) =>
      runCuration(dependencies, viewer.id, (curation) => decideReports(curation, body)),
  }),
  defineRoute({
    operationId: 'listSuspensions',
    summary: 'List suspended members, latest first',
    method: 'get',
    path: '/curator/suspensions',
    access: 'curator',
    query: chronologicalPageQuerySchema,
    response: suspensionPageSchema,
    handler: ({ query }, { database }) => listSuspensions(database, query),
  }),
  defineRoute({
    operationId: 'liftSuspension',
    summary: "Lift a member's suspension",
    method: 'delete',
    path: '/curator/suspensions/:id',
    access: 'curator',
    params: idParamsSchema,
    handler: ({ viewer, params }, dependencies) =>
      runCuration(dependencies, viewer.id, (curation) => liftSuspension(curation, params.id)),
  }),
];
