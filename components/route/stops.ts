import { limits } from '@/api/limits';
import { isUploaded, type OwnPost } from '@/api/ownPosts';
import type { Schemas } from '@/api/types';
import type { OwnPlace } from '@/components/own-map/ownPlaces';
import { visibilities, type Visibility } from '@/constants/visibility';

export const { minItems: MIN_STOP_COUNT, maxItems: MAX_STOP_COUNT } = limits.RouteInput.stops;

export type Audience = Exclude<Visibility, 'private'>;

export type Stop = Pick<Schemas['RouteStop'], 'postId' | 'place'>;

/** Higher for a post that more people may see. */
function getAudienceRank({ hidden, visibility }: OwnPost): number {
  return hidden ? -1 : visibilities.indexOf(visibility);
}

export function isVisibleTo(post: OwnPost, audience: Visibility): boolean {
  return getAudienceRank(post) >= visibilities.indexOf(audience);
}

/** Those of `posts` that hold one of `stops` and that `audience` cannot see. */
export function listHiddenPosts(posts: OwnPost[], stops: readonly Stop[], audience: Audience): OwnPost[] {
  return posts.filter(
    (post) => !isVisibleTo(post, audience) && stops.some(({ postId }) => postId === post.id),
  );
}

/** A post under review stays hidden whatever its visibility, and a queued one would overwrite the change. */
export function isPublishable(post: OwnPost): boolean {
  return !post.hidden && isUploaded(post);
}

/** Uses the place's most visible uploaded post, and among those the latest. Undefined when it has none. */
export function createStop({ place, visits }: OwnPlace): Stop | undefined {
  const [post] = visits.filter(isUploaded).sort((a, b) => getAudienceRank(b) - getAudienceRank(a));
  return post && { postId: post.id, place };
}
