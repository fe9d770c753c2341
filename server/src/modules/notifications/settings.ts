import type { Database } from '../../database/connection.js';
import { runTransaction } from '../../database/transaction.js';
import { CATEGORIES } from './kinds.js';
import type { NotificationSettings } from './schemas.js';

export async function getNotificationSettings(
  database: Database,
  userId: string,
): Promise<NotificationSettings> {
  const mutedRows = await database
    .selectFrom('mutedNotificationCategories')
    .select('category')
    .where('userId', '=', userId)
    .execute();
  return Object.fromEntries(
    CATEGORIES.map((category) => [category, !mutedRows.some((row) => row.category === category)]),
  ) as NotificationSettings;
}

export function updateNotificationSettings(
  database: Database,
  userId: string,
  update: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  return runTransaction(database, async (transaction) => {
    for (const category of CATEGORIES) {
      if (update[category] === true) {
        await transaction
          .deleteFrom('mutedNotificationCategories')
          .where((eb) => eb.and({ userId, category }))
          .execute();
      } else if (update[category] === false) {
        await transaction
          .insertInto('mutedNotificationCategories')
          .values({ userId, category })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      }
    }
    return getNotificationSettings(transaction, userId);
  });
}
