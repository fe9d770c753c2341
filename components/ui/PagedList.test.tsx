import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { PagedList } from './PagedList';

/** A refetch that changes nothing keeps the same array. */
const ITEMS = ['first'];

function createList(query) {
  return (
    <PagedList
      query={{ data: ITEMS, error: null, hasNextPage: true, refetch: jest.fn(), ...query }}
      getKey={(item) => item}
      renderItem={(item) => <Text>{item}</Text>}
      emptyState={<Text>Empty</Text>}
    />
  );
}

it('loads the next page after a refetch during which the end was reached', async () => {
  const fetchNextPage = jest.fn();
  await render(createList({ isFetching: true, fetchNextPage }));
  await fireEvent(await screen.findByText('first'), 'endReached');

  await screen.rerender(createList({ isFetching: false, fetchNextPage }));

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});
