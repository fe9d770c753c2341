import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { deleteEmailCode, redeemEmailCode } from '../auth/email-codes.js';
import { removeUserFromCrews } from '../crews/membership.js';
import { removeUserFromMeetups } from '../meetups/service.js';
import { deleteRateLimits } from '../rate-limits/service.js';
import { anonymiseReports, deleteContent, deleteLikes, deleteMedia, lockContent } from './content.js';
import { listAffectedPlaces, updateAffectedPlaces } from './places.js';

/** Idempotent. docs/privacy.md lists what remains. */
export function deleteAccount({ database, config, clock }: Dependencies, userId: string): Promise<void> {
  const now = clock.now();
  return runTransaction(database, async (transaction) => {
    // A like locks its target and then references the target's author, so this order avoids a deadlock.
    await lockContent(transaction, userId);
    const user = await transaction
      .selectFrom('users')
      .select(['email', 'suspendedAt'])
      .where('id', '=', userId)
      .forUpdate()
      .executeTakeFirst();
    if (!user) return;

    const places = await listAffectedPlaces(transaction, userId);
    await removeUserFromMeetups(transaction, userId, now);
    await removeUserFromCrews(transaction, userId, now);
    await anonymiseReports(transaction, userId, now);
    await deleteLikes(transaction, userId, user.suspendedAt !== null);
    await deleteContent(transaction, userId);
    await deleteMedia(transaction, userId);
    await deleteEmailCode(transaction, config, user.email);
    await deleteRateLimits(transaction, config, user.email);
    await deleteRateLimits(transaction, config, userId);
    // Foreign keys delete or anonymise the rest. A trigger on `sessions` closes the user's sockets.
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
    await updateAffectedPlaces(transaction, places, now);
  });
}

/** Throws a 422 unless `code` is the live code of `email`. Returns false when the address has no account. */
export async function deleteAccountByCode(
  dependencies: Dependencies,
  email: string,
  code: string,
): Promise<boolean> {
  await redeemEmailCode(dependencies, email, code);
  const user = await dependencies.database
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  if (user) await deleteAccount(dependencies, user.id);
  return user !== undefined;
}
