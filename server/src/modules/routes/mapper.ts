import { mapPhoto } from '../media/mapper.js';
import { computeDistanceM } from '../places/geometry.js';
import type { Place } from '../places/schemas.js';
import { mapUserSummary } from '../users/mapper.js';
import type { RouteRow } from './repository.js';
import type { Route, RouteStop } from './schemas.js';

/** The app previews legs with the same library and rounding, so both show the same total. */
function getLegDistanceM(from: Place, to: Place): number {
  return Math.round(computeDistanceM(from, to));
}

function mapStops(rows: RouteRow['stops'], placesById: Map<string, Place>): RouteStop[] {
  const stops: RouteStop[] = [];
  for (const row of rows) {
    const place = placesById.get(row.placeId);
    if (!place) continue;
    stops.push({
      // Not the stored position, whose gaps would reveal the number of hidden stops.
      order: stops.length,
      postId: row.postId,
      placeId: row.placeId,
      place,
      legDistanceM: getLegDistanceM(stops.at(-1)?.place ?? place, place),
      dishes: row.dishes,
      rating: row.rating,
      photo: row.photos[0] ? mapPhoto(row.photos[0]) : null,
      postVisibility: row.visibility,
      isPostHidden: row.hidden,
    });
  }
  return stops;
}

export function mapRoute(row: RouteRow, placesById: Map<string, Place>): Route {
  const stops = mapStops(row.stops, placesById);
  return {
    id: row.id,
    ownerId: row.ownerId,
    owner: mapUserSummary(row.owner),
    title: row.title,
    description: row.description,
    stops,
    tagIds: row.tagIds,
    visibility: row.visibility,
    distanceM: stops.reduce((total, { legDistanceM }) => total + legDistanceM, 0),
    hidden: row.hidden,
    isRemoved: row.isRemoved,
    createdAt: row.createdAt.toISOString(),
  };
}
