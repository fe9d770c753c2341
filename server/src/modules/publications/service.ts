/** The rules that snaps and stories share. A publication is always public; it has no visibility setting. */
import { sql } from 'kysely';
import { HOUR_MS } from '../../clock.js';
import type { Database } from '../../database/connection.js';
import { runTransaction } from '../../database/transaction.js';
import { createPage, getChronologicalKeys, type Page } from '../../http/pagination.js';
import { createFieldProblem, createForbiddenProblem } from '../../http/problem.js';
import { deleteInteractions, getVisibleTarget, lockTarget, TARGET_TYPES } from '../interactions/targets.js';
import { deleteAttachments } from '../media/attachments.js';
import type { RateLimit } from '../rate-limits/service.js';
import { isPlaceVisible } from '../visibility/conditions.js';
import type { PublicationQuery } from './schemas.js';

type PublicationType = 'snap' | 'story';

interface PublicationTarget {
  type: PublicationType;
  id: string;
}

export const PUBLICATION_LIMIT: RateLimit = {
  name: 'publications_per_user_hour',
  maxRequests: 60,
  windowMs: HOUR_MS,
};

/** The ids that the viewer may see, newest first. */
export async function listPublicationIds(
  database: Database,
  viewerId: string,
  type: PublicationType,
  { authorId, cursor, limit }: PublicationQuery,
): Promise<Page<string>> {
  const { table, isVisible } = TARGET_TYPES[type];
  let query = database
    .selectFrom(table)
    .select(['id', 'createdAt'])
    .where(isVisible(viewerId))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  // Content under review is listed only on its author's own profile.
  query = authorId ? query.where('authorId', '=', authorId) : query.where('hidden', '=', false);
  if (cursor) query = query.where(sql<boolean>`(created_at, id) < (${sql.join(cursor)})`);

  const { items, nextCursor } = createPage(await query.execute(), limit, getChronologicalKeys);
  return { items: items.map(({ id }) => id), nextCursor };
}

/** Throws a 404 unless the viewer may see `target`, and a 403 unless they wrote it. */
export async function lockOwnPublication(
  transaction: Database,
  viewerId: string,
  target: PublicationTarget,
): Promise<void> {
  await lockTarget(transaction, target);
  const { authorId } = await getVisibleTarget(transaction, viewerId, target);
  if (authorId !== viewerId) throw createForbiddenProblem(`Only its author can change a ${target.type}.`);
}

/** Throws a 422 on `field` unless everyone may see each place. A privately tapped place may be a home. */
export async function assertPlacesPublic(
  database: Database,
  placeIds: string[],
  field: string,
): Promise<void> {
  if (placeIds.length === 0) return;
  const places = await database
    .selectFrom('places')
    .select('id')
    .where('id', 'in', placeIds)
    .where(isPlaceVisible(null))
    .execute();
  const refusedIds = placeIds.filter((id) => !places.some((place) => place.id === id));
  if (refusedIds.length === 0) return;
  throw createFieldProblem(field, `These places do not exist or are not public: ${refusedIds.join(', ')}`, {
    en: 'Only places that everyone can find can be linked. Remove the private one and try again.',
    ko: '누구나 찾을 수 있는 장소만 연결할 수 있어요. 비공개 장소를 빼고 다시 시도해 주세요.',
    ja: 'リンクできるのは公開されているお店だけです。非公開のお店を外してもう一度お試しください。',
  });
}

/** Deletes `target` with its photos, likes and comments. */
export function deleteOwnPublication(
  database: Database,
  viewerId: string,
  target: PublicationTarget,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await lockOwnPublication(transaction, viewerId, target);
    await transaction.deleteFrom(TARGET_TYPES[target.type].table).where('id', '=', target.id).execute();
    await deleteInteractions(transaction, target);
    await deleteAttachments(transaction, target);
  });
}
