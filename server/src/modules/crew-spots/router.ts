import { chronologicalPageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { listSpots } from './queries.js';
import { spotInputSchema, spotPageSchema, spotParamsSchema, voteInputSchema } from './schemas.js';
import { removeSpot, setVote, shareSpot } from './service.js';

export const crewSpotRoutes = [
  defineRoute({
    operationId: 'listCrewSpots',
    summary: "List a crew's shared spots with ratings and votes, newest first",
    method: 'get',
    path: '/crews/:id/spots',
    access: 'member',
    params: idParamsSchema,
    query: chronologicalPageQuerySchema,
    response: spotPageSchema,
    handler: ({ viewer, params, query }, { database }) => listSpots(database, viewer.id, params.id, query),
  }),
  defineRoute({
    operationId: 'shareCrewSpot',
    summary: "Share a place with a crew, or replace the caller's note on it",
    method: 'put',
    path: '/crews/:id/spots/:placeId',
    access: 'member',
    params: spotParamsSchema,
    body: spotInputSchema,
    handler: ({ viewer, params, body }, dependencies) =>
      shareSpot(dependencies, viewer.id, { crewId: params.id, placeId: params.placeId }, body.note),
  }),
  defineRoute({
    operationId: 'removeCrewSpot',
    summary: 'Remove a spot, as the member who shared it or the owner',
    method: 'delete',
    path: '/crews/:id/spots/:placeId',
    access: 'member',
    params: spotParamsSchema,
    handler: ({ viewer, params }, { database }) =>
      removeSpot(database, viewer.id, { crewId: params.id, placeId: params.placeId }),
  }),
  defineRoute({
    operationId: 'setCrewVote',
    summary: 'Vote for the spot of the next outing',
    method: 'put',
    path: '/crews/:id/vote',
    access: 'member',
    params: idParamsSchema,
    body: voteInputSchema,
    handler: ({ viewer, params, body }, { database }) =>
      setVote(database, viewer.id, params.id, body.placeId),
  }),
];
