/** Rewrites photo URLs to hold the link's token, so that they need no session. */
import type { Photo } from '../media/schemas.js';
import type { Route } from '../routes/schemas.js';
import { mapUserSummary } from '../users/mapper.js';
import type { UserSummary } from '../users/schemas.js';
import type { OpenLink } from './access.js';

function getSharedPath({ token }: OpenLink, mediaPath: string): string {
  return `/shared/${token}${mediaPath}`;
}

export function mapSharedPhoto(link: OpenLink, photo: Photo): Photo {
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

export function mapSharedRoute(link: OpenLink, route: Route): Route {
  return {
    ...route,
    owner: mapSharedOwner(link),
    stops: route.stops.map((stop) => ({ ...stop, photo: stop.photo && mapSharedPhoto(link, stop.photo) })),
  };
}
