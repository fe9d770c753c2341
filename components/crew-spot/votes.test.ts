import { applyVote, findLeadingSpot } from './votes';

const spots = [
  { placeId: 'udon', voteCount: 2, isViewerVote: true },
  { placeId: 'soba', voteCount: 1, isViewerVote: false },
];

it.each([
  ['soba', [1, 2]],
  ['udon', [2, 1]],
  [null, [1, 1]],
])("counts the viewer's one vote at %s", (placeId, expectedCounts) => {
  expect(applyVote(spots, placeId).map(({ voteCount }) => voteCount)).toEqual(expectedCounts);
});

it('finds no leader in a tie', () => {
  expect(findLeadingSpot(applyVote(spots, null))).toBeUndefined();
});
