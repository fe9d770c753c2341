import type { ReactElement } from 'react';

import { PagedList, type PagedListProps } from '@/components/ui/PagedList';
import { useIsOnline } from '@/hooks/useIsOnline';

/** A list of data that is stored on the phone. Offline, the screen's `OfflineBanner` replaces the refresh error. */
export function CachedList<Item>({
  query: { data, error, refetch },
  ...props
}: PagedListProps<Item>): ReactElement {
  const isOnline = useIsOnline();
  return <PagedList {...props} query={{ data, error: isOnline || !data ? error : null, refetch }} />;
}
