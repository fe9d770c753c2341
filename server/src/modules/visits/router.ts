import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { placePageSchema } from '../places/schemas.js';
import { getFriendRatings, listFriendPlaces } from './friends.js';
import { getVisitTotals, listVisitedPlaces } from './member-map.js';
import {
  friendPlacesQuerySchema,
  friendRatingsSchema,
  visitedPlacesQuerySchema,
  visitTotalsSchema,
} from './schemas.js';

export const visitRoutes = [
  defineRoute({
    operationId: 'listVisitedPlaces',
    summary: "List the places on a member's map",
    method: 'get',
    path: '/users/:id/places',
    access: 'member',
    params: idParamsSchema,
    query: visitedPlacesQuerySchema,
    response: placePageSchema,
    handler: ({ viewer, params, query }, { database }) =>
      listVisitedPlaces(database, viewer.id, params.id, query),
  }),
  defineRoute({
    operationId: 'getVisitTotals',
    summary: "Count the places, regions and countries on a member's map",
    method: 'get',
    path: '/users/:id/visit-totals',
    access: 'member',
    params: idParamsSchema,
    response: visitTotalsSchema,
    handler: ({ viewer, params }, { database }) => getVisitTotals(database, viewer.id, params.id),
  }),
  defineRoute({
    operationId: 'listFriendPlaces',
    summary: 'List the nearest places where followed members ate',
    method: 'get',
    path: '/me/friend-places',
    access: 'member',
    query: friendPlacesQuerySchema,
    response: placePageSchema,
    handler: ({ viewer, query }, { database }) => listFriendPlaces(database, viewer.id, query),
  }),
  defineRoute({
    operationId: 'getFriendRatings',
    summary: 'Get the ratings of followed members at a place',
    method: 'get',
    path: '/places/:id/friend-ratings',
    access: 'member',
    params: idParamsSchema,
    response: friendRatingsSchema,
    handler: ({ viewer, params }, { database }) => getFriendRatings(database, viewer.id, params.id),
  }),
];
