import type { TFunction } from 'i18next';

import { loadOwnRoutes } from '@/api/routes';

import { MIN_STOP_COUNT } from './stops';

/** The sentences that say what deleting the post does to its author's routes. */
export async function describeAffectedRoutes(postId: string, t: TFunction): Promise<string[]> {
  // A failed request must not block the deletion of a queued post, which works offline.
  const ownRoutes = await loadOwnRoutes().catch(() => []);
  const routes = ownRoutes.filter(({ stops }) => stops.some((stop) => stop.postId === postId));
  if (routes.length === 0) return [];

  const titles = routes
    .filter(({ stops }) => stops.filter((stop) => stop.postId !== postId).length < MIN_STOP_COUNT)
    .map(({ title }) => t('route.quotedTitle', { title }))
    .join(', ');
  const affected = t('route.postDeletion.affected', { count: routes.length });
  return titles ? [affected, t('route.postDeletion.incomplete', { titles })] : [affected];
}
