import { describe, expect, it } from 'vitest';
import { MAX_BOOKMARK_COUNT } from '../src/modules/bookmarks/limits.js';
import { createManyBookmarks } from './support/factories/bookmarks.js';
import { BERLIN, createPlace, MYEONGDONG } from './support/factories/places.js';
import { createPost } from './support/factories/posts.js';
import { createMember } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

/** About 110 m. */
const BLOCK_DEGREES = 0.001;

function buildList(...rows) {
  const lines = rows.map(
    ({ name, note = 'A note', lat, lng }) =>
      `${name},${note},${lat ? `"https://maps.google.com/?q=${lat},${lng}"` : ''}`,
  );
  return ['Title,Note,URL', ...lines].join('\n');
}

function uploadList(member, content) {
  return member.client.post('/bookmark-imports').attach('file', Buffer.from(content), 'list.csv');
}

async function runImport(member, content) {
  const { body } = await uploadList(member, content).expect(202);
  await server.runJobs();
  return (await member.client.get(`/bookmark-imports/${body.id}`).expect(200)).body;
}

async function listBookmarks(member) {
  return (await member.client.get('/bookmarks').expect(200)).body.items;
}

describe('an import', () => {
  const threeRows = buildList({ name: 'Kiosk', ...BERLIN }, { name: 'Lost one' }, { name: 'Lost two' });

  it('counts one imported and two that need a location', async () => {
    expect(await runImport(await createMember(server), threeRows)).toMatchObject({
      status: 'completed',
      rowCount: 3,
      importedCount: 1,
      unresolvedRows: [
        { name: 'Lost one', reason: 'no_location' },
        { name: 'Lost two', reason: 'no_location' },
      ],
    });
  });

  it('adds nothing the second time', async () => {
    const member = await createMember(server);
    await runImport(member, threeRows);

    expect(await runImport(member, threeRows)).toMatchObject({ importedCount: 0, duplicateCount: 1 });
  });

  it('continues past one batch', async () => {
    const rows = Array.from({ length: 201 }, (_, index) => ({ name: `Stall ${index}`, ...BERLIN }));

    expect(await runImport(await createMember(server), buildList(...rows))).toMatchObject({
      importedCount: 201,
    });
  });

  it('matches an indexed place by its romanised name and position', async () => {
    const member = await createMember(server);
    const place = await createPlace(server, { nameOriginal: '을지면옥' });

    await runImport(
      member,
      buildList({ name: 'Euljimyeonok', lat: place.lat + BLOCK_DEGREES, lng: place.lng }),
    );

    expect(await listBookmarks(member)).toMatchObject([{ placeId: place.id, note: 'A note' }]);
  });

  it('does not choose between two namesakes nearby', async () => {
    await createPlace(server, { nameOriginal: '쌍둥이식당', lat: MYEONGDONG.lat + BLOCK_DEGREES });
    await createPlace(server, { nameOriginal: '쌍둥이식당', lat: MYEONGDONG.lat - BLOCK_DEGREES / 2 });

    const result = await runImport(
      await createMember(server),
      buildList({ name: '쌍둥이식당', ...MYEONGDONG }),
    );

    expect(result.unresolvedRows).toMatchObject([{ reason: 'several_matches' }]);
  });

  it('keeps an unmatched place from other members', async () => {
    const [member, stranger] = await Promise.all([createMember(server), createMember(server)]);
    await runImport(member, buildList({ name: 'Our flat', ...BERLIN }));
    const [{ placeId }] = await listBookmarks(member);

    await stranger.client.get(`/places/${placeId}`).expect(404);
  });

  it('is not shown to another member', async () => {
    const { id } = await runImport(await createMember(server), threeRows);

    await (await createMember(server)).client.get(`/bookmark-imports/${id}`).expect(404);
  });

  it('refuses a file over 30 MB', async () => {
    await uploadList(await createMember(server), Buffer.alloc(30 * 2 ** 20 + 1, 'a')).expect(413);
  });

  it('names the fault of a large file, which a child process reads', async () => {
    const { body } = await uploadList(
      await createMember(server),
      `{"features": [${'{},'.repeat(20_000)}`,
    ).expect(422);

    expect(body.code).toBe('damaged_file');
  });

  it('does not bookmark a place that the member has visited', async () => {
    const [member, place] = await Promise.all([
      createMember(server),
      createPlace(server, { nameOriginal: '다녀온집' }),
    ]);
    await createPost(server, member, { places: [{ placeId: place.id }] });

    const result = await runImport(member, buildList({ ...place, name: '다녀온집', note: '' }));

    expect(result).toMatchObject({ importedCount: 0, duplicateCount: 1 });
    expect(await listBookmarks(member)).toEqual([]);
  });
});

describe('an imported note', () => {
  const kiosk = { name: 'Kiosk', ...BERLIN };

  it('is kept whole, and can be saved again', async () => {
    const member = await createMember(server);
    const note = '맛'.repeat(10_000);
    await runImport(member, buildList({ ...kiosk, note }));
    const [bookmark] = await listBookmarks(member);

    const { body } = await member.client.put(`/bookmarks/${bookmark.placeId}`).send({ note: bookmark.note });

    expect(body.note).toBe(note);
  });

  it('is joined to the notes of other rows and lists for the same place', async () => {
    const member = await createMember(server);
    await runImport(member, buildList({ ...kiosk, note: 'First' }, { ...kiosk, note: 'Second' }));

    await runImport(member, buildList({ ...kiosk, note: 'Third' }));

    expect(await listBookmarks(member)).toMatchObject([{ note: 'First\n\nSecond\n\nThird' }]);
  });

  it('is not repeated by a second import', async () => {
    const member = await createMember(server);
    await runImport(member, buildList(kiosk));

    await runImport(member, buildList(kiosk));

    expect(await listBookmarks(member)).toMatchObject([{ note: 'A note' }]);
  });
});

describe('an unresolved row', () => {
  it('becomes a bookmark with its note at the chosen place', async () => {
    const [member, place] = await Promise.all([createMember(server), createPlace(server)]);
    const { id } = await runImport(member, buildList({ name: 'Lost' }));

    await member.client.put(`/bookmark-imports/${id}/rows/1`).send({ placeId: place.id }).expect(204);

    expect(await listBookmarks(member)).toMatchObject([{ placeId: place.id, note: 'A note' }]);
  });

  it('becomes a private place at the chosen point', async () => {
    const member = await createMember(server);
    const { id } = await runImport(member, buildList({ name: 'Lost' }));

    await member.client
      .put(`/bookmark-imports/${id}/rows/1`)
      .send({ name: 'Found', ...BERLIN })
      .expect(204);

    expect(await listBookmarks(member)).toMatchObject([
      { note: 'A note', place: { nameOriginal: 'Found', source: 'user', ...BERLIN } },
    ]);
  });

  it('cannot be resolved by another member', async () => {
    const { id } = await runImport(await createMember(server), buildList({ name: 'Lost' }));

    await (
      await createMember(server)
    ).client
      .put(`/bookmark-imports/${id}/rows/1`)
      .send({ placeId: null })
      .expect(404);
  });
});

describe.each(['geojson', 'kml'])('a .%s export', (extension) => {
  const note = '<b>Tom & Jerry\'s</b> "special" ]]>\n=1+1';

  async function exportMap(member) {
    return (await member.client.get(`/me/map.${extension}`).buffer().expect(200)).text;
  }

  it('restores visited and bookmarked places with their notes', async () => {
    const [member, place, newAccount] = await Promise.all([
      createMember(server),
      createPlace(server),
      createMember(server),
    ]);
    await member.client.put(`/bookmarks/${place.id}`).send({ note }).expect(200);
    await createPost(server, member, { visibility: 'private', places: [{ name: 'A <&> kiosk', ...BERLIN }] });

    await runImport(newAccount, await exportMap(member));

    expect(await listBookmarks(newAccount)).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ placeId: place.id, note }),
        expect.objectContaining({
          place: expect.objectContaining({ nameOriginal: 'A <&> kiosk', ...BERLIN }),
        }),
      ]),
    );
  });

  it('of a full want-to-go list is accepted as an import', async () => {
    const member = await createMember(server);
    await createManyBookmarks(server, member, MAX_BOOKMARK_COUNT);

    const { body } = await uploadList(member, await exportMap(member)).expect(202);

    // Its 200 batches would delay the jobs of the next test.
    await server.database.deleteFrom('bookmarkImports').where('id', '=', body.id).execute();
    expect(body.rowCount).toBe(MAX_BOOKMARK_COUNT);
  });

  it("does not give another account the exporter's private place", async () => {
    const [member, otherAccount] = await Promise.all([createMember(server), createMember(server)]);
    const post = await createPost(server, member, {
      visibility: 'private',
      places: [{ name: 'Home', ...BERLIN }],
    });

    await runImport(otherAccount, await exportMap(member));

    await otherAccount.client.get(`/places/${post.placeIds[0]}`).expect(404);
  });
});
