import type { TFunction } from 'i18next';

import { formatDistance } from '@/utils/format';
import { getPathDistanceM } from '@/utils/routePath';
import { joinMetadata } from '@/utils/text';

import type { Stop } from './stops';

/** "4 stops · 2.4 km in straight lines". */
export function formatRouteSummary(stops: readonly Stop[], t: TFunction): string {
  const distance = formatDistance(getPathDistanceM(stops.map(({ place }) => place)));
  return joinMetadata(
    t('route.stopCount', { count: stops.length }),
    stops.length > 1 && t('route.totalDistance', { distance }),
  );
}
