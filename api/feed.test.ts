import { adjustDiscoverCommentCount, invalidateChronologicalFeeds } from './feed';
import { queryClient } from './queryClient';

const createItem = (id) => ({ id, type: 'snap', snap: { id, commentCount: 2 } });

beforeEach(() => {
  for (const name of ['following', 'discover']) {
    queryClient.setQueryData(['feed', name], { pages: [{ items: [createItem('a'), createItem('b')] }] });
  }
});

afterEach(() => queryClient.clear());

it('leaves Discover in its order when the chronological feeds are refreshed', async () => {
  await invalidateChronologicalFeeds();

  expect(queryClient.getQueryState(['feed', 'following']).isInvalidated).toBe(true);
  expect(queryClient.getQueryState(['feed', 'discover']).isInvalidated).toBe(false);
});

it('counts a new comment on its own item in Discover', () => {
  adjustDiscoverCommentCount('b', 1);

  const [{ items }] = queryClient.getQueryData(['feed', 'discover']).pages;
  expect(items.map(({ snap }) => snap.commentCount)).toEqual([2, 3]);
});
