import { QueryObserver } from '@tanstack/react-query';

import { invalidateQueries, queryClient } from './queryClient';

afterEach(() => queryClient.clear());

it('fetches again after a first load that began before the invalidation', async () => {
  const queryFn = jest.fn().mockResolvedValueOnce('before the write').mockResolvedValue('after the write');
  const observer = new QueryObserver(queryClient, { queryKey: ['users'], queryFn });
  const unsubscribe = observer.subscribe(() => {});

  await invalidateQueries('users');

  expect(observer.getCurrentResult().data).toBe('after the write');
  unsubscribe();
});
