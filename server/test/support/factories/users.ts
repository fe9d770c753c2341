import { randomUUID } from 'node:crypto';
import { createSession } from '../../../src/modules/auth/sessions.js';
import type { TestServer } from '../server.js';

/** An onboarded, signed-in member. `client` sends their bearer token; `overrides` are `users` columns. */
export async function createMember(server: TestServer, overrides = {}) {
  const now = server.clock.now();
  const user = await server.database
    .insertInto('users')
    .values({
      email: `${randomUUID()}@example.com`,
      displayName: 'Test Member',
      language: 'en',
      tasteTags: ['noodles', 'sushi', 'spicy'],
      homeRegionId: 'KR-11',
      termsAcceptedAt: now,
      createdAt: now,
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const token = await createSession(server.database, user.id, now);
  return { ...user, token, client: server.createClient(token) };
}

export type Member = Awaited<ReturnType<typeof createMember>>;

export async function createFollow(
  server: TestServer,
  follower: Member,
  followee: Member,
  state: 'pending' | 'accepted' = 'accepted',
) {
  await server.database
    .insertInto('follows')
    .values({ followerId: follower.id, followeeId: followee.id, state, createdAt: server.clock.now() })
    .execute();
}

export async function createBlock(server: TestServer, blocker: Member, blocked: Member) {
  await server.database
    .insertInto('blocks')
    .values({ blockerId: blocker.id, blockedId: blocked.id, createdAt: server.clock.now() })
    .execute();
}
