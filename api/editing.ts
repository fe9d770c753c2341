import { useQuery } from '@tanstack/react-query';
import { useId, useRef, useState } from 'react';

import { getChangedNames, pickFields } from '@/utils/fields';

export interface ResourceQuery<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Refetches `query` on mount, and withholds its cached data and error until that has succeeded or failed. */
export function useRefetchedQuery<Data>({ data, error, refetch }: ResourceQuery<Data>): ResourceQuery<Data> {
  const { isPending } = useQuery({
    queryKey: ['initialRefetches', useId()],
    queryFn: () => refetch().then(() => null),
    staleTime: 'static',
    gcTime: 0,
  });
  return isPending ? { data: undefined, error: null, refetch } : { data, error, refetch };
}

/** The server's version, or the cached one if the refetch fails. It does not change while the editor is open. */
export function useEditorSnapshot<Data>(query: ResourceQuery<Data>): ResourceQuery<Data> {
  const { data, error, refetch } = useRefetchedQuery(query);
  const [snapshot, setSnapshot] = useState<Data>();
  if (snapshot === undefined && data !== undefined) setSnapshot(data);
  return { data: snapshot, error, refetch };
}

/**
 * Returns a function that reduces a save to the fields that differ from `initial`, so that it keeps another
 * device's edits to the rest. A field of an earlier attempt is sent again, since that attempt may have arrived.
 */
export function useChangedFields<Fields extends object>(): (
  initial: Fields,
  edited: Fields,
) => Partial<Fields> {
  const sentNames = useRef(new Set<keyof Fields>());
  return function getChangedFields(initial, edited) {
    for (const name of getChangedNames(initial, edited)) sentNames.current.add(name);
    return pickFields(edited, [...sentNames.current]);
  };
}
