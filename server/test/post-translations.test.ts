import { beforeEach, describe, expect, it } from 'vitest';
import type { Translator } from '../src/modules/translation/index.js';
import { FakeTranslator } from './fakes/fake-translator.js';
import { createPost } from './support/factories/posts.js';
import { createBlock, createMember, type Member } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const translator: Translator = new FakeTranslator();
const server = setUpTestServer({ translator });
let modelRequestCount: number;

beforeEach(() => {
  modelRequestCount = 0;
  translator.translateText = async (text, language) => {
    modelRequestCount++;
    return `[${language}] ${text}`;
  };
});

async function setUpPost(overrides = {}) {
  const author = await createMember(server);
  const post = await createPost(server, author, { body: 'Rich broth.', ...overrides });
  return { author, post, reader: await createMember(server) };
}

function getTranslation(member: Member, postId: string, language = 'ko') {
  return member.client.get(`/posts/${postId}/translation`).set('Accept-Language', language);
}

describe('GET /capabilities', () => {
  it('offers text translation when a model is configured', async () => {
    const member = await createMember(server);
    await member.client.get('/capabilities').expect(200, { textTranslation: true });
  });

  it('offers no text translation without a model', async () => {
    delete translator.translateText;
    const member = await createMember(server);
    await member.client.get('/capabilities').expect(200, { textTranslation: false });
  });
});

describe('GET /posts/:id/translation', () => {
  it("translates the text into the request's language", async () => {
    const { reader, post } = await setUpPost();
    await getTranslation(reader, post.id, 'ko');
    await getTranslation(reader, post.id, 'ja').expect(200, { language: 'ja', body: '[ja] Rich broth.' });
  });

  it('serves a second reader from the cache', async () => {
    const { author, reader, post } = await setUpPost();
    await getTranslation(author, post.id);
    await getTranslation(reader, post.id).expect(200, { language: 'ko', body: '[ko] Rich broth.' });
    expect(modelRequestCount).toBe(1);
  });

  it('translates again after an edit', async () => {
    const { author, reader, post } = await setUpPost();
    await getTranslation(reader, post.id);
    await author.client.patch(`/posts/${post.id}`).send({ body: 'Too salty.' }).expect(200);
    await getTranslation(reader, post.id).expect(200, { language: 'ko', body: '[ko] Too salty.' });
  });

  it('sends no empty text to the model', async () => {
    const { reader, post } = await setUpPost({ body: '' });
    await getTranslation(reader, post.id).expect(200, { language: 'ko', body: '' });
    expect(modelRequestCount).toBe(0);
  });

  it('hides the cached translation of a post that became private', async () => {
    const { author, reader, post } = await setUpPost();
    await getTranslation(reader, post.id);
    await author.client.patch(`/posts/${post.id}`).send({ visibility: 'private' }).expect(200);
    await getTranslation(reader, post.id).expect(404);
  });

  it('hides the translation from a blocked user', async () => {
    const { author, reader, post } = await setUpPost();
    await createBlock(server, author, reader);
    await getTranslation(reader, post.id).expect(404);
  });

  it('stores nothing for a post that is deleted while the model works', async () => {
    const { author, reader, post } = await setUpPost();
    translator.translateText = async (text) => {
      await author.client.delete(`/posts/${post.id}`).expect(204);
      return text;
    };
    await getTranslation(reader, post.id).expect(200);
    const rows = server.database.selectFrom('postTranslations').selectAll().where('postId', '=', post.id);
    expect(await rows.execute()).toEqual([]);
  });

  it('answers 503 when the model fails', async () => {
    const { reader, post } = await setUpPost();
    translator.translateText = async () => null;
    const response = await getTranslation(reader, post.id).expect(503);
    expect(response.body.code).toBe('translation_failed');
  });

  it('answers 409 without a model', async () => {
    const { reader, post } = await setUpPost();
    delete translator.translateText;
    const response = await getTranslation(reader, post.id).expect(409);
    expect(response.body.code).toBe('translation_disabled');
  });

  it('refuses the 61st model request of a member in an hour', async () => {
    const { reader, post } = await setUpPost();
    translator.translateText = async () => null;
    await Promise.all(Array.from({ length: 60 }, () => getTranslation(reader, post.id).expect(503)));
    await getTranslation(reader, post.id).expect(429);
  });
});
