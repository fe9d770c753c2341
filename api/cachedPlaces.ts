import { useBookmarks } from './bookmarks';
import { useOwnPosts } from './ownPosts';
import { listRecentPlaces } from './places';
import type { Schemas } from './types';

/** The places known without a connection: those of the member's posts and bookmarks, and recent results. */
export function useCachedPlaces(): Schemas['Place'][] {
  const { data: posts = [] } = useOwnPosts();
  const { data: bookmarks = [] } = useBookmarks();
  return [
    ...posts.flatMap(({ places }) => places),
    ...bookmarks.map(({ place }) => place),
    ...listRecentPlaces(),
  ];
}
