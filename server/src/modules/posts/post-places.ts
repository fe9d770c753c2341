import type { Database } from '../../database/connection.js';
import { createTappedPlace } from '../places/service.js';
import { isPlaceVisible } from '../visibility/conditions.js';
import { createUnknownPlaceProblem } from './problems.js';
import type { PostPlaceInput } from './schemas.js';

export interface PostIdentity {
  id: string;
  authorId: string;
  createdAt: Date;
}

export async function findVisiblePlaceIds(
  database: Database,
  viewerId: string,
  placeIds: string[],
): Promise<Set<string>> {
  if (placeIds.length === 0) return new Set();
  const rows = await database
    .selectFrom('places')
    .select('id')
    .where('id', 'in', placeIds)
    .where(isPlaceVisible(viewerId))
    .execute();
  return new Set(rows.map(({ id }) => id));
}

/** Makes `inputs` the places of `post`, creating the tapped ones. A repeated place counts once. */
export async function setPostPlaces(
  transaction: Database,
  post: PostIdentity,
  inputs: PostPlaceInput[],
  now: Date,
): Promise<void> {
  const existingIds = inputs.flatMap((input) => ('placeId' in input ? input.placeId : []));
  const visibleIds = await findVisiblePlaceIds(transaction, post.authorId, existingIds);
  const unknownId = existingIds.find((id) => !visibleIds.has(id));
  if (unknownId) throw createUnknownPlaceProblem(unknownId);

  const placeIds = new Set<string>();
  for (const input of inputs) {
    placeIds.add(
      'placeId' in input
        ? input.placeId
        : await createTappedPlace(transaction, { ...input, createdBy: post.authorId, now }),
    );
  }
  // A place that stays keeps its row, because deleting a row deletes its route stops.
  await transaction
    .deleteFrom('postPlaces')
    .where('postId', '=', post.id)
    .where('placeId', 'not in', [...placeIds])
    .execute();
  await transaction
    .insertInto('postPlaces')
    .values(
      [...placeIds].map((placeId, position) => ({
        postId: post.id,
        placeId,
        position,
        createdAt: post.createdAt,
      })),
    )
    .onConflict((conflict) =>
      conflict
        .columns(['postId', 'placeId'])
        .doUpdateSet((eb) => ({ position: eb.ref('excluded.position') })),
    )
    .execute();
}
