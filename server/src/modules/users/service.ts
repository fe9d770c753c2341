import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { assertRegionExists, assertTagsExist } from '../../http/references.js';
import { createSearchName } from '../../text/name-search.js';
import { setAttachments } from '../media/attachments.js';
import { mapUser } from './mapper.js';
import { snapPosition } from './position.js';
import type { User, UserUpdate } from './schemas.js';

/** Changes the fields that `update` holds. Onboarding is one such update. */
export function updateUser(
  { database, clock }: Dependencies,
  userId: string,
  update: UserUpdate,
): Promise<User> {
  const { termsAccepted, adultConfirmed, lastLat, lastLng, bio, ...columns } = update;
  const position =
    typeof lastLat === 'number' && typeof lastLng === 'number'
      ? snapPosition({ lat: lastLat, lng: lastLng })
      : { lat: lastLat, lng: lastLng };

  return runTransaction(database, async (transaction) => {
    if (update.tasteTags) await assertTagsExist(transaction, update.tasteTags, 'tasteTags');
    if (update.homeRegionId) await assertRegionExists(transaction, update.homeRegionId, 'homeRegionId');

    const user = await transaction
      .updateTable('users')
      .set((eb) => ({
        ...columns,
        searchName: update.displayName && createSearchName(update.displayName),
        bio: bio === '' ? null : bio,
        lastLat: position.lat,
        lastLng: position.lng,
        termsAcceptedAt: eb.fn.coalesce('termsAcceptedAt', eb.val(termsAccepted ? clock.now() : null)),
        adultConfirmedAt: eb.fn.coalesce('adultConfirmedAt', eb.val(adultConfirmed ? clock.now() : null)),
      }))
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow();

    if (update.avatarKey !== undefined) {
      const keys = update.avatarKey ? [update.avatarKey] : [];
      await setAttachments(
        transaction,
        { type: 'avatar', id: userId },
        { keys, ownerId: userId, now: clock.now() },
      );
    }
    return mapUser(user);
  });
}
