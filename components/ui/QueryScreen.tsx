import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { isUnavailableError } from '@/api/errors';

import { ErrorState } from './ErrorState';
import { Header } from './Header';
import { Screen } from './Screen';
import { DetailSkeleton } from './Skeleton';

interface QueryScreenProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
  title?: string;
  skeleton?: ReactElement;
  /** Shown in the header when the resource is unavailable. */
  unavailableAction?: ReactElement;
  /** Renders the whole screen, header included. */
  children: (data: Data) => ReactElement;
}

/** The loading, error and unavailable states of a screen that shows one resource. */
export function QueryScreen<Data>({
  query,
  title,
  skeleton,
  unavailableAction,
  children,
}: QueryScreenProps<Data>): ReactElement {
  const isUnavailable = isUnavailableError(query.error);
  // Cached data outlives a failed refresh, unless the server says that it is no longer visible.
  if (query.data !== undefined && !isUnavailable) return children(query.data);
  return (
    <Screen>
      <Header title={title}>{isUnavailable && unavailableAction}</Header>
      {query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        (skeleton ?? <DetailSkeleton />)
      )}
    </Screen>
  );
}
