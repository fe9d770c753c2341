import { createHash, randomBytes } from 'node:crypto';
import type { Database } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { Viewer } from '../../http/route.js';

// A token has 256 random bits, so an unkeyed hash suffices.
function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(database: Database, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database
    .insertInto('sessions')
    .values({ userId, tokenHash: hashToken(token), createdAt: now })
    .execute();
  return token;
}

export async function findViewer({ database }: Dependencies, token: string): Promise<Viewer | null> {
  const viewer = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.role', 'users.isOnboarded', 'sessions.id as sessionId'])
    .where('sessions.tokenHash', '=', hashToken(token))
    .where('users.suspendedAt', 'is', null)
    .executeTakeFirst();
  return viewer ?? null;
}

export async function revokeSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function revokeUserSessions(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('sessions').where('userId', '=', userId).execute();
}
