import type { Database } from '../../database/connection.js';
import { createFieldProblem, createNotFoundProblem } from '../../http/problem.js';
import type { Curation } from '../curator-actions/service.js';
import { locateRegion } from '../regions/locator.js';
import { mapFestival } from './queries.js';
import type { Festival, FestivalInput } from './schemas.js';

async function buildColumns(database: Database, input: FestivalInput) {
  await database
    .selectFrom('categories')
    .select('id')
    .where('id', '=', input.categoryId)
    .executeTakeFirstOrThrow(() =>
      createFieldProblem('categoryId', `Unknown category id: ${input.categoryId}`, {
        en: 'Choose a category from the list.',
        ko: '목록에 있는 카테고리를 선택해 주세요.',
        ja: 'リストからカテゴリーを選んでください。',
      }),
    );
  return { ...input, regionId: locateRegion(input.lat, input.lng).id };
}

export async function createFestival(
  { transaction, now, recordAction }: Curation,
  input: FestivalInput,
): Promise<Festival> {
  const row = await transaction
    .insertInto('festivals')
    .values(await buildColumns(transaction, input))
    .returningAll()
    .executeTakeFirstOrThrow();
  await recordAction({ type: 'create_festival', targetType: 'festival', targetId: row.id });
  return mapFestival(row, now);
}

export async function updateFestival(
  { transaction, now, recordAction }: Curation,
  id: string,
  input: FestivalInput,
): Promise<Festival> {
  const row = await transaction
    .updateTable('festivals')
    .set(await buildColumns(transaction, input))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(() => createNotFoundProblem('festival'));
  await recordAction({ type: 'update_festival', targetType: 'festival', targetId: id });
  return mapFestival(row, now);
}

export async function deleteFestival({ transaction, recordAction }: Curation, id: string): Promise<void> {
  await transaction
    .deleteFrom('festivals')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundProblem('festival'));
  await recordAction({ type: 'delete_festival', targetType: 'festival', targetId: id });
}
