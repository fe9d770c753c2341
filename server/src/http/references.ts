import type { Database } from '../database/connection.js';
import { createFieldProblem } from './problem.js';

/** Throws a 422 on `field` unless every id is a tag. */
export async function assertTagsExist(database: Database, tagIds: string[], field: string): Promise<void> {
  if (tagIds.length === 0) return;
  const tags = await database.selectFrom('tags').select('id').where('id', 'in', tagIds).execute();
  const unknownIds = tagIds.filter((id) => !tags.some((tag) => tag.id === id));
  if (unknownIds.length === 0) return;
  throw createFieldProblem(field, `Unknown tag ids: ${unknownIds.join(', ')}`, {
    en: 'Choose tags from the list.',
    ko: '목록에 있는 태그를 선택해 주세요.',
    ja: 'リストからタグを選んでください。',
  });
}

/** Throws a 422 on `field` unless `regionId` is a region. */
export async function assertRegionExists(database: Database, regionId: string, field: string): Promise<void> {
  if (await database.selectFrom('regions').select('id').where('id', '=', regionId).executeTakeFirst()) return;
  throw createFieldProblem(field, `Unknown region id: ${regionId}`, {
    en: 'Choose a region from the list.',
    ko: '목록에 있는 지역을 선택해 주세요.',
    ja: 'リストから地域を選んでください。',
  });
}
