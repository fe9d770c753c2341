import { describe, expect, it } from 'vitest';
import { translatePlaceNamesJob } from '../src/modules/places/name-translations.js';
import { deleteUnusedPlacesJob } from '../src/modules/places/unused.js';
import { FakeTranslator } from './fakes/fake-translator.js';
import { createPlace, MYEONGDONG } from './support/factories/places.js';
import { createPost } from './support/factories/posts.js';
import { createMember } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

async function createTappedPost(visibility: string) {
  const author = await createMember(server);
  const post = await createPost(server, author, {
    places: [{ name: '할머니 댁', ...MYEONGDONG }],
    visibility,
  });
  return { client: author.client, postPath: `/posts/${post.id}`, placeId: post.placeIds[0] };
}

/** Returns the languages in which the model was asked for a name. */
async function runTranslationJob() {
  const translator = new FakeTranslator();
  await translatePlaceNamesJob.run(undefined, { ...server.dependencies, translator });
  return translator.calls.map(({ language }) => language).sort();
}

describe('the name of a tapped place', () => {
  it.each(['private', 'followers'])('is not sent to the model for a %s post', async (visibility) => {
    await createTappedPost(visibility);
    expect(await runTranslationJob()).toEqual([]);
  });

  it('is sent to the model when its post becomes public', async () => {
    const { client, postPath } = await createTappedPost('private');
    await client.patch(postPath).send({ visibility: 'public' }).expect(200);
    expect(await runTranslationJob()).toEqual(['en', 'ja']);
  });

  it('is not sent to the model after its post becomes private', async () => {
    const { client, postPath } = await createTappedPost('public');
    await client.patch(postPath).send({ visibility: 'private' }).expect(200);
    expect(await runTranslationJob()).toEqual([]);
  });

  it('is not sent to the model again after an edit of its post', async () => {
    const { client, postPath } = await createTappedPost('public');
    await runTranslationJob();
    await client.patch(postPath).send({ rating: 5 }).expect(200);
    expect(await runTranslationJob()).toEqual([]);
  });
});

describe('the deletion of unused places', () => {
  const runDeletionJob = () => deleteUnusedPlacesJob.run(undefined, server.dependencies);

  it('deletes a tapped place whose only post is deleted', async () => {
    const { client, postPath, placeId } = await createTappedPost('private');
    await client.delete(postPath).expect(204);
    await runDeletionJob();
    await client.get(`/places/${placeId}`).expect(404);
  });

  it('keeps a tapped place that has a private post', async () => {
    const { client, placeId } = await createTappedPost('private');
    await runDeletionJob();
    await client.get(`/places/${placeId}`).expect(200);
  });

  it('keeps a tapped place that has only a bookmark', async () => {
    const { client, postPath, placeId } = await createTappedPost('private');
    await client.put(`/bookmarks/${placeId}`).send({});
    await client.delete(postPath).expect(204);
    await runDeletionJob();
    await client.get(`/places/${placeId}`).expect(200);
  });

  it('keeps a closed place of the index', async () => {
    const { client } = await createMember(server);
    const { id } = await createPlace(server, { isClosed: true });
    await runDeletionJob();
    await client.get(`/places/${id}`).expect(200);
  });
});
