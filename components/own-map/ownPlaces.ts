import type { Bookmark } from '@/api/bookmarks';
import type { OwnPost } from '@/api/ownPosts';
import type { Schemas } from '@/api/types';

export interface OwnPlace {
  place: Schemas['Place'];
  /** Latest visit first. Empty for a want-to-go place. */
  visits: OwnPost[];
  bookmark: Bookmark | undefined;
  /** Whether a visit is waiting in the upload queue. */
  isPending: boolean;
}

/** One entry per place: visited places in the order of `posts`, then the other bookmarks, newest first. */
export function groupByPlace(posts: readonly OwnPost[], bookmarks: readonly Bookmark[]): OwnPlace[] {
  const entries = new Map<string, OwnPlace>();
  function getEntry(place: Schemas['Place']): OwnPlace {
    const entry = entries.get(place.id) ?? { place, visits: [], bookmark: undefined, isPending: false };
    entries.set(place.id, entry);
    return entry;
  }

  for (const post of posts) {
    for (const place of post.places) {
      const entry = getEntry(place);
      entry.visits.push(post);
      entry.isPending ||= post.upload?.status === 'pending';
    }
  }
  for (const bookmark of [...bookmarks].sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1))) {
    getEntry(bookmark.place).bookmark = bookmark;
  }
  return [...entries.values()];
}

/** Posting at a bookmarked place marks it visited. */
export function isWantToGo({ visits }: OwnPlace): boolean {
  return visits.length === 0;
}

/** Category, cuisine and diet ids share their spelling with tags, so a place without a post has tags too. */
export function getPlaceTagIds({ categoryIds, cuisines, diets }: Schemas['Place']): string[] {
  return [...categoryIds, ...[...cuisines, ...diets].map(({ id }) => id)];
}
