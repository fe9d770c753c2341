import type { Member } from './factories/users.js';

/** Follows `nextCursor` two items at a time, and returns the ids in the order received. */
export async function collectPagedIds(member: Member, path: string) {
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const { body } = await member.client.get(path).query({ limit: 2, cursor }).expect(200);
    ids.push(...body.items.map(({ id }) => id));
    cursor = body.nextCursor;
  } while (cursor);
  return ids;
}
