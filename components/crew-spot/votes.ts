import type { CrewSpot } from '@/api/crewSpots';

export function countVotes(spots: readonly CrewSpot[]): number {
  return spots.reduce((sum, { voteCount }) => sum + voteCount, 0);
}

/** Undefined without votes, and in a tie. */
export function findLeadingSpot(spots: readonly CrewSpot[]): CrewSpot | undefined {
  const maxVoteCount = Math.max(1, ...spots.map(({ voteCount }) => voteCount));
  const leaders = spots.filter(({ voteCount }) => voteCount === maxVoteCount);
  return leaders.length === 1 ? leaders[0] : undefined;
}

/** The spots as they will be once the viewer's vote is at `placeId`, or retracted for null. */
export function applyVote(spots: readonly CrewSpot[], placeId: string | null): CrewSpot[] {
  return spots.map((spot) => {
    const isViewerVote = spot.placeId === placeId;
    return {
      ...spot,
      isViewerVote,
      voteCount: spot.voteCount - Number(spot.isViewerVote) + Number(isViewerVote),
    };
  });
}
