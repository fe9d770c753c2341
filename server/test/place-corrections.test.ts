import { beforeEach, describe, expect, it } from 'vitest';
import { runImportTransaction } from '../src/modules/place-import/service.js';
import { createCurator, listNotificationKinds } from './support/factories/curation.js';
import { MYEONGDONG, SHIBUYA } from './support/factories/places.js';
import { createPost } from './support/factories/posts.js';
import { createMember } from './support/factories/users.js';
import { buildFeature, deleteAllPlaces, importFeatures, listPlaceRows } from './support/place-files.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

beforeEach(() => deleteAllPlaces(server));

const FEATURE = buildFeature('node/1', { name: '명동교자', 'name:en': 'Myeongdong Kyoja' });

async function createScenario() {
  await importFeatures(server, [FEATURE]);
  const [{ id }] = await listPlaceRows(server);
  const [curator, member] = await Promise.all([createCurator(server), createMember(server)]);
  return {
    id,
    curator,
    member,
    correctPlace: (correction) => curator.client.patch(`/curator/places/${id}`).send(correction),
    suggestCorrection: (correction) => member.client.put(`/places/${id}/suggestion`).send({ correction }),
    getPlace: async () => (await member.client.get(`/places/${id}`).expect(200)).body,
    listSuggestions: async () =>
      (await curator.client.get('/curator/place-suggestions').expect(200)).body.items,
    decideSuggestion: (suggestion, isAccepted) =>
      curator.client.post(`/curator/place-suggestions/${suggestion.id}/decision`).send({ isAccepted }),
  };
}

describe('a correction', () => {
  it.each([
    ['name', { nameOriginal: '하동관' }, { nameOriginal: '하동관' }],
    ['translation', { nameTranslations: { en: 'Noodle Hall' } }, { nameTranslations: { en: 'Noodle Hall' } }],
    ['position', { position: SHIBUYA }, { ...SHIBUYA, regionId: 'JP-13' }],
    ['closure', { isClosed: true }, { isClosed: true }],
  ])('of the %s survives a re-import', async (_name, correction, expected) => {
    const { correctPlace, getPlace } = await createScenario();
    await correctPlace(correction).expect(200);

    const report = await importFeatures(server, [FEATURE]);

    expect(await getPlace()).toMatchObject(expected);
    expect(report.updatedCount).toBe(0);
  });

  it('leaves the other fields to the import', async () => {
    const { correctPlace, getPlace } = await createScenario();
    await correctPlace({ nameOriginal: '하동관' }).expect(200);

    await importFeatures(server, [buildFeature('node/1', { name: '명동교자' }, SHIBUYA)]);

    expect(await getPlace()).toMatchObject({ nameOriginal: '하동관', ...SHIBUYA });
  });

  it('keeps a reopened place open when an import lacks it', async () => {
    const { correctPlace, getPlace } = await createScenario();
    await correctPlace({ isClosed: false }).expect(200);

    await importFeatures(server, [buildFeature('node/2', { name: '하동관' })], { closeMissingIn: 'KR' });

    expect((await getPlace()).isClosed).toBe(false);
  });

  it.each([
    ['하동관', { nameOriginal: '하동관' }],
    ['zephyr', { nameTranslations: { en: 'Zephyr' } }],
  ])('is found by searching %s, before and after a re-import', async (q, correction) => {
    const { id, member, correctPlace } = await createScenario();
    const searchPlaces = async () =>
      (await member.client.get('/places/search').query({ q, ...MYEONGDONG })).body.items;

    await correctPlace(correction).expect(200);
    expect(await searchPlaces()).toMatchObject([{ id }]);

    await importFeatures(server, [FEATURE]);
    expect(await searchPlaces()).toMatchObject([{ id }]);
  });

  it('replaces a generated translation, and restores it when emptied', async () => {
    const { correctPlace, getPlace } = await createScenario();
    const generatedName = (await getPlace()).nameTranslations.ja;

    await correctPlace({ nameTranslations: { ja: '明洞餃子本店' } }).expect(200);
    expect((await getPlace()).nameTranslations.ja).toBe('明洞餃子本店');

    await correctPlace({ nameTranslations: { ja: '' } }).expect(200);
    expect((await getPlace()).nameTranslations.ja).toBe(generatedName);
  });

  it('generates translations again for a new name', async () => {
    const { correctPlace, getPlace } = await createScenario();
    const previousName = (await getPlace()).nameTranslations.ja;

    const response = await correctPlace({ nameOriginal: '하동관' }).expect(200);

    expect(response.body.nameTranslations.ja).not.toBe(previousName);
  });

  it('is refused during an import', async () => {
    const { correctPlace } = await createScenario();

    await runImportTransaction(server.database, () => correctPlace({ isClosed: true }).expect(409));
  });

  it.each([{}, { nameTranslations: {} }])('is refused when it is %j', async (correction) => {
    await (await createScenario()).correctPlace(correction).expect(422);
  });

  it("cannot reach a member's private place", async () => {
    const { curator, member } = await createScenario();
    const post = await createPost(server, member, {
      places: [{ name: 'Home', ...SHIBUYA }],
      visibility: 'private',
    });

    await curator.client.patch(`/curator/places/${post.placeIds[0]}`).send({ isClosed: true }).expect(404);
  });
});

describe('a suggestion', () => {
  it.each([
    [true, 'suggestion_accepted'],
    [false, 'suggestion_declined'],
  ])('with isAccepted %s ends as %s', async (isAccepted, kind) => {
    const { member, suggestCorrection, listSuggestions, decideSuggestion, getPlace } = await createScenario();
    await suggestCorrection({ isClosed: true }).expect(204);

    await decideSuggestion((await listSuggestions())[0], isAccepted).expect(204);

    expect((await getPlace()).isClosed).toBe(isAccepted);
    expect(await listSuggestions()).toEqual([]);
    expect(await listNotificationKinds(member)).toEqual([kind]);
  });

  it('cannot be accepted once its author has replaced it', async () => {
    const { suggestCorrection, listSuggestions, decideSuggestion } = await createScenario();
    await suggestCorrection({ nameOriginal: '하동관' }).expect(204);
    const [suggestion] = await listSuggestions();

    await suggestCorrection({ nameOriginal: 'Buy now' }).expect(204);

    await decideSuggestion(suggestion, true).expect(404);
    expect(await listSuggestions()).toMatchObject([{ correction: { nameOriginal: 'Buy now' } }]);
  });
});
