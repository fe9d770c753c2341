import type { TFunction } from 'i18next';

import { fetchPostRoutes } from '@/api/routes';
import { findQueuedPost } from '@/stores/uploadQueueStore';

import { MIN_STOP_COUNT } from './stops';

/** The sentences that say what deleting the post does to its author's routes. */
export async function describeAffectedRoutes(postId: string, t: TFunction): Promise<string[]> {
  // A queued post must be removable offline. For any other, the deletion reports a connection error itself.
  const routes = findQueuedPost(postId) ? [] : await fetchPostRoutes(postId).catch(() => []);
  if (routes.length === 0) return [];

  const titles = routes
    .filter(({ stops }) => stops.filter((stop) => stop.postId !== postId).length < MIN_STOP_COUNT)
    .map(({ title }) => title)
    .join(', ');
  const affected = t('route.postDeletion.affected', { count: routes.length });
  return titles ? [affected, t('route.postDeletion.incomplete', { titles })] : [affected];
}
