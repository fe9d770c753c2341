import { randomUUID } from 'node:crypto';
import type { Database } from './connection.js';

/** Revisions are comparable only within one epoch. */
export async function getSyncEpoch(database: Database): Promise<string> {
  const { id } = await database.selectFrom('syncEpoch').select('id').executeTakeFirstOrThrow();
  return id;
}

/** Invalidates every sync token, so that each client's next sync starts over. */
export async function replaceSyncEpoch(database: Database): Promise<void> {
  await database.updateTable('syncEpoch').set({ id: randomUUID() }).execute();
}
