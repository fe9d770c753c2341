import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';

import { useEditorSnapshot } from './editing';
import { queryClient } from './queryClient';

const wrapper = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
const renderSnapshot = (query) => renderHook(useEditorSnapshot, { wrapper, initialProps: query });

it('withholds the error of an earlier fetch during the refetch', () => {
  const refetch = () => new Promise(() => {});

  const { result } = renderSnapshot({ data: 'cached', error: new Error('Network Error'), refetch });

  expect(result.current).toMatchObject({ data: undefined, error: null });
});

it('keeps the snapshot when a later fetch changes the data', async () => {
  const query = { data: 'first', error: null, refetch: async () => {} };
  const { result, rerender } = renderSnapshot(query);
  await waitFor(() => expect(result.current.data).toBe('first'));

  rerender({ ...query, data: 'second' });

  expect(result.current.data).toBe('first');
});
