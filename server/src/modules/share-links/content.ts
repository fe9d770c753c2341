/** What a link shows. Every query reads as a visitor, so the owner and followers see what strangers see. */
import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { selectPhotos } from '../media/attachments.js';
import { mapPhoto } from '../media/mapper.js';
import type { Photo } from '../media/schemas.js';
import { loadPlaces } from '../places/repository.js';
import { findRoute, listRoutes } from '../routes/queries.js';
import type { Route } from '../routes/schemas.js';
import { mapUserSummary } from '../users/mapper.js';
import type { UserSummary } from '../users/schemas.js';
import { isPostPublic } from '../visibility/conditions.js';
import type { OpenLink } from './access.js';
import { createLinkUnavailableProblem } from './problems.js';
import type { SharedContent, SharedPin } from './schemas.js';

const MAX_ROUTE_COUNT = 100;

function getSharedPath({ token }: OpenLink, mediaPath: string): string {
  return `/shared/${token}${mediaPath}`;
}

function mapSharedPhoto(link: OpenLink, photo: Photo): Photo {
  return {
    ...photo,
    url: getSharedPath(link, photo.url),
    thumbnailUrl: getSharedPath(link, photo.thumbnailUrl),
  };
}

export function mapSharedOwner(link: OpenLink): UserSummary {
  const owner = mapUserSummary(link.owner);
  return { ...owner, avatarUrl: owner.avatarUrl && getSharedPath(link, owner.avatarUrl) };
}

function mapSharedRoute(link: OpenLink, route: Route): Route {
  return {
    ...route,
    owner: mapSharedOwner(link),
    stops: route.stops.map((stop) => ({ ...stop, photo: stop.photo && mapSharedPhoto(link, stop.photo) })),
  };
}

/** One row per place with a public post by the owner, latest visit first. */
export function findPinRows(database: Database, { ownerId }: OpenLink) {
  const latestPosts = database
    .selectFrom('posts')
    .innerJoin('postPlaces', 'postPlaces.postId', 'posts.id')
    .distinctOn('placeId')
    .select(['placeId', 'postId', 'position', 'dishes', 'rating', 'visitDate', 'posts.createdAt'])
    .select(sql<number>`count(*) OVER (PARTITION BY place_id)`.as('visitCount'))
    .where('authorId', '=', ownerId)
    .where(isPostPublic())
    .orderBy('placeId')
    .orderBy('visitDate', 'desc')
    .orderBy('posts.createdAt', 'desc');
  return database
    .selectFrom(latestPosts.as('pins'))
    .innerJoin('places', 'places.id', 'pins.placeId')
    .select(['placeId', 'postId', 'dishes', 'rating', 'visitCount', 'lat', 'lng', 'regionId', 'district'])
    .orderBy('visitDate', 'desc')
    .orderBy('pins.createdAt', 'desc')
    .orderBy('postId')
    .orderBy('pins.position')
    .execute();
}

export type PinRow = Awaited<ReturnType<typeof findPinRows>>[number];

/** Adds the places and photos of `rows`, in a fixed number of queries. */
export async function loadPins(database: Database, link: OpenLink, rows: PinRow[]): Promise<SharedPin[]> {
  const placesById = await loadPlaces(
    database,
    rows.map(({ placeId }) => placeId),
  );
  const posts = await database
    .selectFrom('posts')
    .select(['id', selectPhotos('post', 'posts.id').as('photos')])
    .where('id', '=', sql<string>`ANY(${rows.map(({ postId }) => postId)}::uuid[])`)
    .execute();
  const photosByPostId = new Map(posts.map(({ id, photos }) => [id, photos[0]]));

  return rows.flatMap(({ placeId, postId, dishes, rating, visitCount }) => {
    const place = placesById.get(placeId);
    const photoRow = photosByPostId.get(postId);
    const photo = photoRow ? mapSharedPhoto(link, mapPhoto(photoRow)) : null;
    return place ? { place, postId, dishes, rating, photo, visitCount } : [];
  });
}

/** Throws a 404 unless the route is public and the link covers it. */
export async function getSharedRoute(database: Database, link: OpenLink, routeId: string): Promise<Route> {
  const route = await findRoute(database, null, routeId);
  const isCovered = link.routeId ? link.routeId === routeId : route?.ownerId === link.ownerId;
  if (!route || !isCovered) throw createLinkUnavailableProblem(404);
  return mapSharedRoute(link, route);
}

export async function listSharedRoutes(database: Database, link: OpenLink): Promise<Route[]> {
  const { items } = await listRoutes(database, null, { ownerId: link.ownerId, limit: MAX_ROUTE_COUNT });
  return items.map((route) => mapSharedRoute(link, route));
}

export async function getSharedContent(database: Database, link: OpenLink): Promise<SharedContent> {
  const owner = mapSharedOwner(link);
  if (link.routeId) {
    return {
      targetType: 'route',
      owner,
      pins: [],
      routes: [await getSharedRoute(database, link, link.routeId)],
    };
  }
  return {
    targetType: 'map',
    owner,
    pins: await loadPins(database, link, await findPinRows(database, link)),
    routes: await listSharedRoutes(database, link),
  };
}
