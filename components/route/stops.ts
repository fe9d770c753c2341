import { limits } from '@/api/limits';
import type { OwnPost } from '@/api/ownPosts';
import type { Schemas } from '@/api/types';
import type { OwnPlace } from '@/components/own-map/ownPlaces';
import { visibilities, type Visibility } from '@/constants/visibility';

export const { minItems: MIN_STOP_COUNT, maxItems: MAX_STOP_COUNT } = limits.RouteInput.stops;

export type Stop = Pick<Schemas['RouteStop'], 'postId' | 'place'>;

/** Whether the server has the post's places, which a stop refers to. */
export function isUploaded({ upload }: OwnPost): boolean {
  return !upload || upload.status === 'photosFailed';
}

/** Higher for a post that more people may see. */
function getAudienceRank({ hidden, visibility }: OwnPost): number {
  return hidden ? -1 : visibilities.indexOf(visibility);
}

export function isVisibleTo(post: OwnPost, audience: Visibility): boolean {
  return getAudienceRank(post) >= visibilities.indexOf(audience);
}

/** Uses the place's most visible uploaded post, and among those the latest. Undefined when it has none. */
export function createStop({ place, visits }: OwnPlace): Stop | undefined {
  const [post] = visits.filter(isUploaded).sort((a, b) => getAudienceRank(b) - getAudienceRank(a));
  return post && { postId: post.id, place };
}
