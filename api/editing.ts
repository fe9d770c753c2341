import { type RefetchOptions, useQuery } from '@tanstack/react-query';
import { useId, useRef, useState } from 'react';

import { getChangedNames, pickFields } from '@/utils/fields';

export interface ResourceQuery<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: (options?: RefetchOptions) => Promise<unknown>;
}

/** Refetches `query` and withholds its cached data until then. The result does not change while the editor is open. */
export function useEditorSnapshot<Data>(query: ResourceQuery<Data>): ResourceQuery<Data> {
  const [snapshot, setSnapshot] = useState<Data>();
  const { isSuccess, error, refetch } = useQuery({
    queryKey: ['editorSnapshots', useId()],
    queryFn: () => query.refetch({ throwOnError: true }).then(() => null),
    enabled: snapshot === undefined,
    gcTime: 0,
    retry: false,
  });
  if (isSuccess && snapshot === undefined && query.data !== undefined) setSnapshot(query.data);
  return { data: snapshot, error: error ?? query.error, refetch };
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
