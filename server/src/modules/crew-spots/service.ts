import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundProblem } from '../../http/problem.js';
import { publishSubjectChange } from '../chat/subject.js';
import { assertOwner, lockJoinedCrew } from '../crews/repository.js';
import { getDiscoverablePosition } from '../places/discoverable.js';
import { isLinkedPlaceVisible } from '../visibility/conditions.js';
import { createDuplicateSpotProblem, createSpotLimitProblem } from './problems.js';

interface SpotKey {
  crewId: string;
  placeId: string;
}

/** The app loads all of a crew's spots for its map and its vote. */
const MAX_SPOT_COUNT = 300;

function findVisibleSpot(database: Database, viewerId: string, key: SpotKey) {
  return database
    .selectFrom('crewSpots')
    .select('addedBy')
    .where((eb) => eb.and(key))
    .where(isLinkedPlaceVisible(viewerId, 'crewSpots.placeId'))
    .executeTakeFirst();
}

async function assertBelowSpotLimit(database: Database, crewId: string): Promise<void> {
  const { spotCount } = await database
    .selectFrom('crewSpots')
    .select(sql<number>`count(*)`.as('spotCount'))
    .where('crewId', '=', crewId)
    .executeTakeFirstOrThrow();
  if (spotCount >= MAX_SPOT_COUNT) throw createSpotLimitProblem(MAX_SPOT_COUNT);
}

/** Sharing one's own spot again replaces its note. */
export function shareSpot(
  { database, clock }: Dependencies,
  viewerId: string,
  key: SpotKey,
  note: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const crew = await lockJoinedCrew(transaction, viewerId, key.crewId);
    const spot = await findVisibleSpot(transaction, viewerId, key);
    if (spot && spot.addedBy !== viewerId) throw createDuplicateSpotProblem();
    if (!spot) {
      await getDiscoverablePosition(transaction, key.placeId);
      await assertBelowSpotLimit(transaction, key.crewId);
    }
    await transaction
      .insertInto('crewSpots')
      .values({ ...key, addedBy: viewerId, note, createdAt: clock.now() })
      .onConflict((conflict) => conflict.columns(['crewId', 'placeId']).doUpdateSet({ note }))
      .execute();
    await publishSubjectChange(transaction, 'crew', crew);
  });
}

/** For the member who shared it, or the owner. Idempotent. */
export function removeSpot(database: Database, viewerId: string, key: SpotKey): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const crew = await lockJoinedCrew(transaction, viewerId, key.crewId);
    const spot = await findVisibleSpot(transaction, viewerId, key);
    if (!spot) return;
    if (spot.addedBy !== viewerId) assertOwner(crew, viewerId);
    await transaction
      .deleteFrom('crewSpots')
      .where((eb) => eb.and(key))
      .execute();
    await publishSubjectChange(transaction, 'crew', crew);
  });
}

/** A member has one vote per crew. A null `placeId` retracts it. */
export function setVote(
  database: Database,
  userId: string,
  crewId: string,
  placeId: string | null,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const crew = await lockJoinedCrew(transaction, userId, crewId);
    await transaction
      .deleteFrom('crewVotes')
      .where((eb) => eb.and({ crewId, userId }))
      .execute();
    await publishSubjectChange(transaction, 'crew', crew);
    if (!placeId) return;
    if (!(await findVisibleSpot(transaction, userId, { crewId, placeId })))
      throw createNotFoundProblem('spot');
    await transaction.insertInto('crewVotes').values({ crewId, userId, placeId }).execute();
  });
}

/** Returns a spot's votes to their members once an outing is planned there. */
export async function clearSpotVotes(transaction: Database, key: SpotKey): Promise<void> {
  await transaction
    .deleteFrom('crewVotes')
    .where((eb) => eb.and(key))
    .execute();
}
