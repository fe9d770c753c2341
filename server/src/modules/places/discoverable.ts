import type { Database } from '../../database/connection.js';
import { createFieldProblem } from '../../http/problem.js';
import type { Position } from './geometry.js';

/** Throws a 422 on `placeId` unless everyone can find the place, so that a private one is never passed on. */
export async function getDiscoverablePosition(transaction: Database, placeId: string): Promise<Position> {
  const position = await transaction
    .selectFrom('places')
    .select(['lat', 'lng'])
    .where((eb) => eb.and({ id: placeId, isDiscoverable: true }))
    .forKeyShare()
    .executeTakeFirst();
  if (position) return position;
  throw createFieldProblem('placeId', `The place ${placeId} is missing, closed or not publicly indexed.`, {
    en: 'Choose a place that is open and that everyone can find in search.',
    ko: '누구나 검색할 수 있는 영업 중인 장소를 선택해 주세요.',
    ja: '誰でも検索できる営業中のお店を選んでください。',
  });
}
