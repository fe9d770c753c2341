import { createHash, randomBytes } from 'node:crypto';
import { CompiledQuery } from 'kysely';
import type { Database } from '../../database/connection.js';
import { executePrepared } from '../../database/prepared.js';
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

// Plain SQL, because almost every request runs it.
const FIND_VIEWER_SQL = `
  SELECT users.id, role, is_onboarded, sessions.id AS session_id
  FROM sessions JOIN users ON users.id = sessions.user_id
  WHERE token_hash = $1 AND suspended_at IS NULL`;

export async function findViewer({ database }: Dependencies, token: string): Promise<Viewer | null> {
  const [viewer] = await executePrepared<Viewer>(
    database,
    CompiledQuery.raw(FIND_VIEWER_SQL, [hashToken(token)]),
  );
  return viewer ?? null;
}

export async function revokeSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function revokeUserSessions(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('sessions').where('userId', '=', userId).execute();
}
