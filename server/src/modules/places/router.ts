import { defineRoute } from '../../http/route.js';
import { coordinateQuerySchema, idParamsSchema } from '../../http/schemas.js';
import { getOptionalPosition } from './geometry.js';
import {
  nearbyQuerySchema,
  optionalPositionQuerySchema,
  placePageSchema,
  placeSchema,
  reverseGeocodeSchema,
} from './schemas.js';
import { getPlace, listNearbyPlaces, reverseGeocode } from './service.js';

export const placeRoutes = [
  defineRoute({
    operationId: 'listNearbyPlaces',
    summary: 'List places around a point',
    method: 'get',
    path: '/places/nearby',
    access: 'member',
    query: nearbyQuerySchema,
    response: placePageSchema,
    handler: ({ query }, dependencies) => listNearbyPlaces(dependencies, query),
  }),
  defineRoute({
    operationId: 'reverseGeocode',
    summary: 'Get the region and district of a point',
    method: 'get',
    path: '/places/reverse-geocode',
    access: 'member',
    query: coordinateQuerySchema,
    response: reverseGeocodeSchema,
    handler: ({ query }, { database }) => reverseGeocode(database, query),
  }),
  defineRoute({
    operationId: 'getPlace',
    summary: 'Get a place',
    method: 'get',
    path: '/places/:id',
    access: 'member',
    params: idParamsSchema,
    query: optionalPositionQuerySchema,
    response: placeSchema,
    handler: ({ viewer, params, query }, { database }) =>
      getPlace(database, viewer.id, params.id, getOptionalPosition(query)),
  }),
];
