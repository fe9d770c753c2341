import { defineRoute } from '../../http/route.js';
import { loadPlaceList } from '../places/repository.js';
import { nearbyQuerySchema, placePageSchema } from '../places/schemas.js';
import { findSamplePlaceIds } from './repository.js';

export const placeSampleRoutes = [
  defineRoute({
    operationId: 'samplePlaces',
    summary: 'List up to 40 places spread evenly over a circle, for drawing on a map',
    method: 'get',
    path: '/places/sample',
    access: 'member',
    query: nearbyQuerySchema.pick({ lat: true, lng: true, radius: true }),
    response: placePageSchema,
    async handler({ query: { radius, ...centre } }, { database }) {
      const ids = await findSamplePlaceIds(database, centre, radius);
      return { items: await loadPlaceList(database, ids, centre), nextCursor: null };
    },
  }),
];
