import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '@/adapters';
import type { LocationPermission, Position } from '@/adapters/location';

interface DeviceLocation {
  /** Undefined until the device has answered. */
  permission: LocationPermission | undefined;
  /** Undefined without permission or without a fix. */
  position: Position | undefined;
  /** True until the permission and, if granted, the first fix or its failure are known. */
  isPending: boolean;
  /** Prompts for permission if the system still allows it, then reads a fresh position. */
  requestPosition: () => Promise<Position | undefined>;
}

export function usePosition(): DeviceLocation {
  const { location } = useAdapters();
  const queryClient = useQueryClient();
  const locationQuery = {
    queryKey: ['deviceLocation'],
    queryFn: async () => {
      const permission = await location.getPermission();
      return { permission, position: permission === 'granted' ? await location.getPosition() : undefined };
    },
  };
  // Read again on every return to the foreground: the permission may have changed in system settings.
  const { data, isPending } = useQuery({ ...locationQuery, refetchOnWindowFocus: 'always' });

  async function requestPosition(): Promise<Position | undefined> {
    await location.requestPermission();
    await queryClient.cancelQueries({ queryKey: locationQuery.queryKey });
    return (await queryClient.fetchQuery({ ...locationQuery, staleTime: 0 })).position;
  }

  return { permission: data?.permission, position: data?.position, isPending, requestPosition };
}
