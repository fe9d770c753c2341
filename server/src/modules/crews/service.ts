import { DAY_MS } from '../../clock.js';
import type { Database } from '../../database/connection.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { assertRegionExists, assertTagsExist } from '../../http/references.js';
import { createSearchName } from '../../text/name-search.js';
import { createChat } from '../chat/membership.js';
import { publishSubjectChange } from '../chat/subject.js';
import { consumeRateLimit, type RateLimit } from '../rate-limits/service.js';
import { getCrew } from './queries.js';
import { assertOwner, lockCrew, setMemberState } from './repository.js';
import type { Crew, CrewInput, CrewUpdate } from './schemas.js';

const CREATE_LIMIT: RateLimit = { name: 'crews_per_user_day', maxRequests: 50, windowMs: DAY_MS };

async function assertReferencesExist(database: Database, { tagIds, regionId }: CrewUpdate): Promise<void> {
  if (tagIds) await assertTagsExist(database, tagIds, 'tagIds');
  if (regionId) await assertRegionExists(database, regionId, 'regionId');
}

export async function createCrew(
  dependencies: Dependencies,
  ownerId: string,
  input: CrewInput,
): Promise<Crew> {
  const { database, clock } = dependencies;
  await assertReferencesExist(database, input);
  await consumeRateLimit(dependencies, CREATE_LIMIT, ownerId);
  const now = clock.now();
  return runTransaction(database, async (transaction) => {
    const crew = await transaction
      .insertInto('crews')
      .values({
        ...input,
        ownerId,
        searchName: createSearchName(input.name),
        chatId: await createChat(transaction, ownerId),
        createdAt: now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await setMemberState(transaction, crew, { userId: ownerId, state: 'active', updatedAt: now });
    return getCrew(transaction, ownerId, crew.id);
  });
}

/** Opening a crew does not approve its pending requests. */
export function updateCrew(
  database: Database,
  viewerId: string,
  crewId: string,
  update: CrewUpdate,
): Promise<Crew> {
  return runTransaction(database, async (transaction) => {
    const crew = await lockCrew(transaction, viewerId, crewId);
    assertOwner(crew, viewerId);
    await assertReferencesExist(transaction, update);
    await transaction
      .updateTable('crews')
      .set({ ...update, searchName: createSearchName(update.name ?? crew.name) })
      .where('id', '=', crewId)
      .execute();
    await publishSubjectChange(transaction, 'crew', crew);
    return getCrew(transaction, viewerId, crewId);
  });
}
