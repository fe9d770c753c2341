import { beforeEach, describe, expect, it } from 'vitest';
import { HOUR_MS } from '../src/clock.js';
import { translatePlaceNamesJob } from '../src/modules/places/name-translations.js';
import { builtInTranslator, type Translator } from '../src/modules/translation/index.js';
import { FakeTranslator } from './fakes/fake-translator.js';
import { createPlace } from './support/factories/places.js';
import { createMember, type Member } from './support/factories/users.js';
import { deleteAllPlaces, listPlaceRows } from './support/place-files.js';
import { setUpTestServer } from './support/server.js';

const unresponsiveModel: Translator = { preferredOrigin: 'model', translate: () => new Promise(() => {}) };
const failingModel: Translator = { ...builtInTranslator, preferredOrigin: 'model' };
const server = setUpTestServer({ translator: unresponsiveModel });
let member: Member;

beforeEach(async () => {
  await deleteAllPlaces(server);
  member = await createMember(server);
});

async function getTranslations(placeId: string) {
  return (await member.client.get(`/places/${placeId}`).expect(200)).body.nameTranslations;
}

async function createViewedPlace(overrides = {}) {
  const { id } = await createPlace(server, { nameOriginal: '하동관', ...overrides });
  await getTranslations(id);
  return id;
}

function runTranslationJob(translator: Translator) {
  return translatePlaceNamesJob.run(undefined, { ...server.dependencies, translator });
}

describe('name translations', () => {
  it('answers by rules at once while the model does not respond', async () => {
    const { id } = await createPlace(server, { nameOriginal: '하동관' });
    expect((await getTranslations(id)).en).toBe('Hadonggwan');
  });

  it('leaves out the language that the name is already in', async () => {
    const { id } = await createPlace(server, { nameOriginal: '하동관' });
    expect(Object.keys(await getTranslations(id)).sort()).toEqual(['en', 'ja']);
  });

  it('caches a translation on the place with its origin', async () => {
    await createViewedPlace();
    expect(await listPlaceRows(server)).toMatchObject([
      { nameTranslations: { en: 'Hadonggwan' }, translationOrigins: { en: 'rules', ja: 'rules' } },
    ]);
  });

  it("replaces a translation by rules with the model's", async () => {
    const id = await createViewedPlace();
    await runTranslationJob(new FakeTranslator());
    expect(await getTranslations(id)).toEqual({ en: '[en] 하동관', ja: '[ja] 하동관' });
  });

  it('never replaces a name from the source', async () => {
    const id = await createViewedPlace({
      nameTranslations: { en: 'Hadongkwan' },
      translationOrigins: { en: 'source' },
    });
    await runTranslationJob(new FakeTranslator());
    expect((await getTranslations(id)).en).toBe('Hadongkwan');
  });

  it('asks the model once per language under concurrent requests and workers', async () => {
    const { id } = await createPlace(server, { nameOriginal: '하동관' });
    const translator = new FakeTranslator();
    const viewAndTranslate = () => getTranslations(id).then(() => runTranslationJob(translator));
    await Promise.all(Array.from({ length: 8 }, viewAndTranslate));
    expect(translator.calls.map(({ language }) => language).sort()).toEqual(['en', 'ja']);
  });

  it('does not ask again straight after a failure', async () => {
    await createViewedPlace();
    await runTranslationJob(failingModel);
    const translator = new FakeTranslator();
    await runTranslationJob(translator);
    expect(translator.calls).toEqual([]);
  });

  it('retries a failed translation an hour later', async () => {
    const id = await createViewedPlace();
    await runTranslationJob(failingModel);
    server.clock.advance(HOUR_MS);
    await runTranslationJob(new FakeTranslator());
    expect((await getTranslations(id)).en).toBe('[en] 하동관');
  });

  it('answers while another transaction has the place locked', async () => {
    const { id } = await createPlace(server, { nameOriginal: '하동관' });
    const translations = await server.database.transaction().execute(async (transaction) => {
      await transaction.updateTable('places').set({ branch: '본점' }).execute();
      return getTranslations(id);
    });
    expect(translations.en).toBe('Hadonggwan');
  });
});
