import { readdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { beforeAll, describe, expect, it } from 'vitest';
import { deleteAccount } from '../src/modules/account-deletion/service.js';
import { createSignature } from '../src/signature.js';
import { createActiveAccount, listUserColumns } from './support/factories/accounts.js';
import { insertPosts } from './support/factories/bulk-posts.js';
import { fetchMessages, getBodies } from './support/factories/chats.js';
import { listNotificationKinds } from './support/factories/curation.js';
import { addAttendee, createMeetup, getMeetup } from './support/factories/meetups.js';
import { createPhoto } from './support/factories/media.js';
import { MYEONGDONG } from './support/factories/places.js';
import { createPost } from './support/factories/posts.js';
import { createMember } from './support/factories/users.js';
import { countQueries } from './support/query-count.js';
import { setUpTestServer } from './support/server.js';
import { connectSocket, startInstance } from './support/sockets.js';

const server = setUpTestServer();

/** The tables, the job queue's included, that hold one of `values` in any column. */
async function findTablesContaining(values: string[]) {
  const { rows: tables } = await sql<{ name: string }>`
    SELECT schemaname || '.' || tablename AS name FROM pg_tables
    WHERE schemaname IN ('public', 'graphile_worker')`.execute(server.database);
  const names = [];
  for (const { name } of tables) {
    const { rows } = await sql`
      SELECT 1 FROM ${sql.raw(name)} AS stored, unnest(${values}::text[]) AS needle
      WHERE strpos(stored::text, needle) > 0 LIMIT 1`.execute(server.database);
    if (rows.length > 0) names.push(name);
  }
  return names;
}

async function listUnusedUserColumns(userId: string) {
  const unusedColumns = [];
  for (const name of await listUserColumns(server)) {
    const [table] = name.split('.');
    const { rows } = await sql`SELECT 1 FROM ${sql.raw(table)} WHERE ${sql.raw(name)} = ${userId}`.execute(
      server.database,
    );
    if (rows.length === 0) unusedColumns.push(name);
  }
  return unusedColumns;
}

async function listMediaKeys(ownerId: string) {
  const rows = await server.database
    .selectFrom('media')
    .select('key')
    .where('ownerId', '=', ownerId)
    .execute();
  return rows.map(({ key }) => key);
}

describe('the fixture', () => {
  it('gives the member a row in every column that references users', async () => {
    const { member } = await createActiveAccount(server);

    expect(await listUnusedUserColumns(member.id)).toEqual([]);
  });
});

describe('after deleting an account with every kind of content', () => {
  let account;
  let mediaKeys;
  const fetchAsFriend = async (path) => (await account.friend.client.get(path).expect(200)).body;

  beforeAll(async () => {
    account = await createActiveAccount(server);
    mediaKeys = await listMediaKeys(account.member.id);
    await account.member.client.delete('/me').expect(204);
    await server.runJobs();
  });

  it("leaves no id, address, name or text of the member's in any table", async () => {
    const { member, marker, post, snap, story, route, link, soloCrew } = account;
    const contentIds = [post, snap, story, route, soloCrew].map(({ id }) => id);

    expect(await findTablesContaining([member.id, marker, link.token, ...contentIds, ...mediaKeys])).toEqual(
      [],
    );
  });

  it('leaves no sign-in code or rate-limit counter', async () => {
    const { id, email } = account.member;
    const hashes = [
      createSignature(server.config, 'email', email),
      ...[id, email].map((subject) => createSignature(server.config, 'rate_limit', subject)),
    ];

    expect(await findTablesContaining(hashes)).toEqual([]);
  });

  it("still finds the friend's id and counters with the same scan", async () => {
    const { id } = account.friend;

    expect(await findTablesContaining([id, createSignature(server.config, 'rate_limit', id)])).toEqual(
      expect.arrayContaining(['public.users', 'public.rate_limits']),
    );
  });

  it("removes the member's photo files and no others", async () => {
    const paths = await readdir(server.config.MEDIA_DIRECTORY, { recursive: true });
    const countFiles = (keys) => paths.filter((path) => keys.some((key) => path.includes(key))).length;

    expect(mediaKeys).toHaveLength(5);
    expect(countFiles(mediaKeys)).toBe(0);
    expect(countFiles(await listMediaKeys(account.friend.id))).toBe(4);
  });

  it("subtracts the member's likes and keeps the comment counts", async () => {
    for (const path of account.friendPaths) {
      expect(await fetchAsFriend(path)).toMatchObject({ likeCount: 1, commentCount: 2 });
    }
  });

  it("keeps the member's comment without an author", async () => {
    const { items } = await fetchAsFriend(`/posts/${account.friendPost.id}/comments`);

    expect(items).toContainEqual(expect.objectContaining({ body: 'Looks good', author: null }));
  });

  it("keeps the member's report without a reporter", async () => {
    const reports = await server.database
      .selectFrom('reports')
      .select(['reporterId', 'body', 'resolvedAt'])
      .where('targetId', '=', account.friendPost.id)
      .execute();

    expect(reports).toEqual([{ reporterId: null, body: 'Wrong shop', resolvedAt: null }]);
  });

  it("counts only the friend's post at a place that both visited", async () => {
    expect(await fetchAsFriend(`/places/${account.place.id}`)).toMatchObject({
      postCount: 1,
      saveCount7d: 1,
      averageRating: 5,
      diets: [],
    });
  });

  it('keeps a tapped place that the friend uses', async () => {
    expect(await fetchAsFriend(`/places/${account.sharedPlaceId}`)).toMatchObject({
      nameOriginal: 'Shared stall',
      postCount: 1,
    });
  });

  it("tells the guest that the member's meetup is cancelled", async () => {
    expect(await listNotificationKinds(account.friend)).toContain('meetup_cancelled');
    expect(server.mailer.messages).toContainEqual(
      expect.objectContaining({ to: account.friend.email, subject: expect.stringMatching(/cancelled/) }),
    );
  });

  it('reopens the full meetup that the member had joined', async () => {
    expect(await getMeetup(account.friend, account.joinedMeetup)).toMatchObject({ status: 'open' });
  });

  it("passes the member's crew to the remaining member", async () => {
    expect(await fetchAsFriend(`/crews/${account.ownedCrew.id}`)).toMatchObject({
      ownerId: account.friend.id,
      memberCount: 1,
    });
  });

  it("keeps the crew's outing without the member's reply", async () => {
    expect((await fetchAsFriend(`/outings/${account.outing.id}`)).rsvpCounts).toEqual({
      yes: 1,
      no: 0,
      maybe: 0,
    });
  });

  it("shows none of the member's text in the crew's chat", async () => {
    const { items } = await fetchMessages(account.friend, account.chatId);

    expect(getBodies(items).join('')).toBe('');
  });

  it("removes the member's post from a gallery", async () => {
    const { posts } = await fetchAsFriend(`/galleries/${account.gallery.id}`);

    expect(posts.map(({ id }) => id)).toEqual([account.friendPost.id]);
  });

  it('refuses the token', async () => {
    await account.member.client.get('/me').expect(401);
  });
});

describe('DELETE /me', () => {
  it('closes open sockets', async () => {
    const member = await createMember(server);
    const { closeCode } = await connectSocket(await startInstance(server), member);

    await member.client.delete('/me').expect(204);

    expect(await closeCode).toBe(4401);
  });

  it('works before onboarding', async () => {
    const member = await createMember(server, { termsAcceptedAt: null });

    await member.client.delete('/me').expect(204);
  });

  it('frees the address for a new account', async () => {
    const { id, email, client } = await createMember(server);
    await client.delete('/me').expect(204);

    await server.visitor.post('/auth/request').send({ email });
    const [code] = server.mailer.messages.at(-1).text.match(/\d{6}/);
    const { user } = (await server.visitor.post('/auth/verify').send({ email, code }).expect(200)).body;

    expect(user).toMatchObject({ id: expect.not.stringContaining(id), isOnboarded: false });
  });

  it("keeps the cancellation notice of a meetup at the host's own tapped place", async () => {
    const host = await createMember(server);
    const post = await createPost(server, host, { places: [{ name: 'Night stall', ...MYEONGDONG }] });
    const guest = await addAttendee(server, await createMeetup(server, { host, placeId: post.placeIds[0] }));

    await host.client.delete('/me').expect(204);

    expect(await listNotificationKinds(guest)).toContain('meetup_cancelled');
  });

  it('deletes a tapped place with the account of the last member who used it', async () => {
    const [creator, visitor] = [await createMember(server), await createMember(server)];
    const { placeIds } = await createPost(server, creator, { places: [{ name: 'Pop-up', ...MYEONGDONG }] });
    await createPost(server, visitor, { places: [{ placeId: placeIds[0] }] });

    await creator.client.delete('/me').expect(204);
    await visitor.client.delete('/me').expect(204);

    expect(await findTablesContaining(placeIds)).toEqual([]);
  });

  it('deletes nothing when a step fails', async () => {
    const member = await createMember(server);
    const photo = await createPhoto(member);
    const post = await createPost(server, member, { photoKeys: [photo.key] });
    await sql`CREATE TABLE user_references (user_id uuid REFERENCES users)`.execute(server.database);
    await sql`INSERT INTO user_references VALUES (${member.id})`.execute(server.database);

    await expect(deleteAccount(server.dependencies, member.id)).rejects.toThrow('user_references');

    await sql`DROP TABLE user_references`.execute(server.database);
    await server.runJobs();
    await member.client.get(`/posts/${post.id}`).expect(200);
    await member.client.get(photo.url).expect(200);
  });

  it('succeeds twice for two calls at once', async () => {
    const member = await createMember(server);
    await createPost(server, member);

    await Promise.all([1, 2].map(() => deleteAccount(server.dependencies, member.id)));

    expect(await findTablesContaining([member.id])).toEqual([]);
  });

  it('runs as many statements for 200 posts as for 2', async () => {
    const queryCounts = [];
    for (const postCount of [2, 200]) {
      const { id } = await createMember(server);
      await insertPosts(server.database, id, postCount);
      queryCounts.push(
        await countQueries(server, (database) => deleteAccount({ ...server.dependencies, database }, id)),
      );
    }

    expect(queryCounts[0]).toBeGreaterThan(0);
    expect(queryCounts[1]).toBe(queryCounts[0]);
  });
});
