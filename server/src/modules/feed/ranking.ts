import { HOUR_MS } from '../../clock.js';

export interface Candidate {
  id: string;
  authorId: string;
  createdAt: Date;
  likeCount: number;
  commenterCount: number;
}

const RANKED_ENTRY_COUNT = 1000;

/** An author appears at most once in any run of this many entries, while other authors remain. */
const AUTHOR_SPACING = 4;

/** Engagement that decays with age: after a day, an entry needs about five times as much to rank equally. */
function computePopularity({ createdAt, likeCount, commenterCount }: Candidate, now: Date): number {
  const ageHours = Math.max(0, now.getTime() - createdAt.getTime()) / HOUR_MS;
  return (1 + likeCount + 2 * commenterCount) / (ageHours + 12) ** 1.5;
}

/** The ids in Discover order: by recent popularity, varied by author. */
export function rankCandidates(candidates: Candidate[], now: Date): string[] {
  const remaining = candidates
    .map((candidate) => ({ ...candidate, popularity: computePopularity(candidate, now) }))
    .sort((first, second) => second.popularity - first.popularity);
  const ranked: Candidate[] = [];
  while (remaining.length > 0 && ranked.length < RANKED_ENTRY_COUNT) {
    const recentAuthorIds = ranked.slice(1 - AUTHOR_SPACING).map(({ authorId }) => authorId);
    const nextIndex = remaining.findIndex(({ authorId }) => !recentAuthorIds.includes(authorId));
    ranked.push(...remaining.splice(Math.max(nextIndex, 0), 1));
  }
  return ranked.map(({ id }) => id);
}
