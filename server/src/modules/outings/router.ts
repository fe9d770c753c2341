import { chronologicalPageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { postPageSchema } from '../posts/schemas.js';
import { getOuting, listOutings } from './queries.js';
import { listReviews } from './reviews.js';
import {
  outingDetailSchema,
  outingInputSchema,
  outingPageSchema,
  outingQuerySchema,
  outingUpdateSchema,
  pinInputSchema,
  rsvpInputSchema,
} from './schemas.js';
import { cancelOuting, createOuting, setOutingPinned, setRsvp, updateOuting } from './service.js';

export const outingRoutes = [
  defineRoute({
    operationId: 'createOuting',
    summary: 'Plan an outing and notify the crew',
    method: 'post',
    path: '/crews/:id/outings',
    access: 'member',
    params: idParamsSchema,
    body: outingInputSchema,
    status: 201,
    response: outingDetailSchema,
    handler: ({ viewer, params, body }, dependencies) =>
      createOuting(dependencies, viewer.id, params.id, body),
  }),
  defineRoute({
    operationId: 'listOutings',
    summary: "List a crew's outings: pinned, upcoming, then past",
    method: 'get',
    path: '/crews/:id/outings',
    access: 'member',
    params: idParamsSchema,
    query: outingQuerySchema,
    response: outingPageSchema,
    handler: ({ viewer, params, query }, dependencies) =>
      listOutings(dependencies, viewer.id, params.id, query),
  }),
  defineRoute({
    operationId: 'getOuting',
    summary: 'Get an outing with its replies',
    method: 'get',
    path: '/outings/:id',
    access: 'member',
    params: idParamsSchema,
    response: outingDetailSchema,
    handler: ({ viewer, params }, dependencies) => getOuting(dependencies, viewer.id, params.id),
  }),
  defineRoute({
    operationId: 'updateOuting',
    summary: "Edit an outing, as its creator or the crew's owner",
    method: 'patch',
    path: '/outings/:id',
    access: 'member',
    params: idParamsSchema,
    body: outingUpdateSchema,
    response: outingDetailSchema,
    handler: ({ viewer, params, body }, dependencies) =>
      updateOuting(dependencies, viewer.id, params.id, body),
  }),
  defineRoute({
    operationId: 'cancelOuting',
    summary: "Cancel an outing, as its creator or the crew's owner",
    method: 'post',
    path: '/outings/:id/cancel',
    access: 'member',
    params: idParamsSchema,
    response: outingDetailSchema,
    handler: ({ viewer, params }, dependencies) => cancelOuting(dependencies, viewer.id, params.id),
  }),
  defineRoute({
    operationId: 'setOutingPinned',
    summary: "Pin or unpin an outing, as the crew's owner",
    method: 'put',
    path: '/outings/:id/pin',
    access: 'member',
    params: idParamsSchema,
    body: pinInputSchema,
    response: outingDetailSchema,
    handler: ({ viewer, params, body }, dependencies) =>
      setOutingPinned(dependencies, viewer.id, params.id, body.isPinned),
  }),
  defineRoute({
    operationId: 'setRsvp',
    summary: 'Reply to an outing',
    method: 'put',
    path: '/outings/:id/rsvp',
    access: 'member',
    params: idParamsSchema,
    body: rsvpInputSchema,
    response: outingDetailSchema,
    handler: ({ viewer, params, body }, dependencies) =>
      setRsvp(dependencies, viewer.id, params.id, body.response),
  }),
  defineRoute({
    operationId: 'listOutingReviews',
    summary: "List members' posts at the outing's place on its date",
    method: 'get',
    path: '/outings/:id/reviews',
    access: 'member',
    params: idParamsSchema,
    query: chronologicalPageQuerySchema,
    response: postPageSchema,
    handler: ({ viewer, params, query }, dependencies) =>
      listReviews(dependencies, viewer.id, params.id, query),
  }),
];
