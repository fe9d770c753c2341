import { useAdapters } from '@/adapters';
import type { MapProps } from '@/adapters/map';
import { useTheme } from '@/hooks/useTheme';

/** The map adapter in the current colour scheme. It draws every marker; use ClusteredMap for long lists. */
export function BaseMap(props: MapProps) {
  const { MapView } = useAdapters();
  const { scheme } = useTheme();
  return <MapView {...props} colorScheme={scheme} />;
}
