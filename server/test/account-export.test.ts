import { strFromU8, unzipSync } from 'fflate';
import { beforeAll, describe, expect, it } from 'vitest';
import { writeArchive } from '../src/modules/account-export/archive.js';
import { listDatasets, PHOTO_DATASET } from '../src/modules/account-export/datasets.js';
import { deleteMediaFiles } from '../src/modules/media/storage.js';
import { createActiveAccount, listUserColumns } from './support/factories/accounts.js';
import { insertPosts } from './support/factories/bulk-posts.js';
import { createPhoto } from './support/factories/media.js';
import { MYEONGDONG } from './support/factories/places.js';
import { createPost } from './support/factories/posts.js';
import { createMember } from './support/factories/users.js';
import { countQueries } from './support/query-count.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

const OMITTED_COLUMNS = {
  'sessions.user_id': 'credentials',
  'blocks.blocked_id': 'a block is not revealed to the blocked member',
  'notifications.recipient_id': "other members' actions",
  'notifications.actor_id': "other members' inboxes",
  'push_messages.user_id': 'notifications in transit',
  'chat_members.user_id': 'derived from meetup and crew memberships',
  'deleted_posts.author_id': 'synchronisation state',
  'deleted_bookmarks.user_id': 'synchronisation state',
  'post_revision_counters.author_id': 'synchronisation state',
  'curator_actions.curator_id': "the operator's records",
  'curator_actions.member_id': "the operator's records",
};

async function downloadArchive(member) {
  const response = await member.client.get('/me/data.zip').responseType('blob').expect(200);
  const files = unzipSync(response.body);
  return { files, readJson: (name) => JSON.parse(strFromU8(files[`${name}.json`])) };
}

describe('the list of datasets', () => {
  it('exports or deliberately omits every column that references users', async () => {
    const exportedColumns = [...listDatasets(''), PHOTO_DATASET]
      .filter(({ table }) => table !== 'users')
      .map(({ table, userColumn }) => `${table}.${userColumn}`);

    expect([...exportedColumns, ...Object.keys(OMITTED_COLUMNS)].sort()).toEqual(
      (await listUserColumns(server)).sort(),
    );
  });
});

describe('the archive of an account with every kind of content', () => {
  let account;
  let archive;
  const joinJsonFiles = () =>
    Object.keys(archive.files)
      .filter((name) => name.endsWith('.json'))
      .map((name) => strFromU8(archive.files[name]))
      .join('');

  beforeAll(async () => {
    account = await createActiveAccount(server);
    archive = await downloadArchive(account.member);
  });

  it('has rows in every dataset', () => {
    expect(listDatasets('').filter(({ name }) => archive.readJson(name).length === 0)).toEqual([]);
  });

  it.each([
    'bio',
    'post',
    'home',
    'snap',
    'story',
    'route',
    'collection',
    'bookmark',
    'import',
    'suggestion',
    'meetup',
    'crew',
    'spot',
    'message',
  ])("holds the member's %s text", (kind) => {
    expect(joinJsonFiles()).toContain(`${account.marker} ${kind}`);
  });

  it("lists a post's places in order", () => {
    const post = archive.readJson('posts').find(({ id }) => id === account.post.id);

    expect(post.places.map(({ id }) => id)).toEqual(account.post.placeIds);
  });

  it("holds a post's photo at the path that the post names", async () => {
    const { photos } = archive.readJson('posts').find(({ id }) => id === account.post.id);

    const { body } = await account.member.client.get(account.post.photos[0].url).expect(200);
    expect(Buffer.from(archive.files[photos[0]])).toEqual(body);
  });

  it("holds neither a token, the friend's address, nor a report about the member", () => {
    for (const text of [account.member.token, account.link.token, account.friend.email, 'is rude']) {
      expect(joinJsonFiles()).not.toContain(text);
    }
  });
});

describe('GET /me/data.zip', () => {
  it.each([1000, 1001])('holds each of %i posts once', async (postCount) => {
    const member = await createMember(server);
    await insertPosts(server.database, member.id, postCount);

    const ids = (await downloadArchive(member)).readJson('posts').map(({ id }) => id);

    expect([ids.length, new Set(ids).size]).toEqual([postCount, postCount]);
  });

  it('omits a bookmarked place that its creator has made private', async () => {
    const [creator, member] = [await createMember(server), await createMember(server)];
    const post = await createPost(server, creator, { places: [{ name: 'Home', ...MYEONGDONG }] });
    await member.client.put(`/bookmarks/${post.placeIds[0]}`).send({ note: 'Ask first' });
    await creator.client.patch(`/posts/${post.id}`).send({ visibility: 'private' }).expect(200);

    expect((await downloadArchive(member)).readJson('bookmarks')).toMatchObject([
      { note: 'Ask first', place: null },
    ]);
  });

  it('skips a photo whose file is gone', async () => {
    const member = await createMember(server);
    const [deletedPhoto, photo] = [await createPhoto(member), await createPhoto(member)];
    await deleteMediaFiles(server.config.MEDIA_DIRECTORY, deletedPhoto.key);

    const names = Object.keys((await downloadArchive(member)).files);

    expect(names.filter((name) => name.startsWith('photos/'))).toEqual([`photos/${photo.key}.jpg`]);
  });

  it('stops reading when the output fails', async () => {
    const { id } = await createMember(server);
    const output = new WritableStream({ write: () => Promise.reject(new Error('Connection closed')) });

    const queryCount = await countQueries(server, (database) =>
      expect(writeArchive({ ...server.dependencies, database }, id, output)).rejects.toThrow(
        'Connection closed',
      ),
    );

    expect(queryCount).toBeLessThan(3);
  });

  it('refuses a sixth download within an hour', async () => {
    const member = await createMember(server);
    for (let count = 0; count < 5; count++) await downloadArchive(member);

    await member.client.get('/me/data.zip').expect(429);
  });
});
