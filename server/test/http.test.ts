import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { assertAccess } from '../src/http/access.js';
import { encodeCursor } from '../src/http/pagination.js';
import { routes } from '../src/routes.js';
import { createMember } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

describe('access', () => {
  it('opens only these operations to visitors', () => {
    const operations = routes
      .filter(({ access }) => access === 'visitor')
      .map(({ method, path }) => `${method} ${path}`);

    expect(operations.sort()).toEqual([
      'get /.well-known/apple-app-site-association',
      'get /.well-known/assetlinks.json',
      'get /account-deletion',
      'get /categories',
      'get /categories/:id/artwork',
      'get /health',
      'get /invite/:id',
      'get /legal-documents/:id',
      'get /legal/:id',
      'get /s/:token',
      'get /shared/:token',
      'get /shared/:token/media/:key',
      'get /shared/:token/media/:key/thumbnail',
      'get /shared/:token/preview.png',
      'get /tags',
      'post /account-deletion',
      'post /auth/request',
      'post /auth/verify',
    ]);
  });

  it('answers 401 to an unknown token on every other operation', async () => {
    for (const { method, path } of routes.filter(({ access }) => access !== 'visitor')) {
      await server.createClient('unknown')[method](path).expect(401);
    }
  });

  it('refuses a member on a curator route', () => {
    const route = { operationId: 'hidePost', method: 'post', access: 'curator' };

    expect(() => assertAccess(route, { role: 'member', isOnboarded: true })).toThrow(
      'requires the curator role',
    );
  });
});

describe('problem responses', () => {
  it.each([
    ['en', 'Use at least 2 characters.'],
    ['ko', '2자 이상 입력해 주세요.'],
    ['ja-JP,en;q=0.5', '2文字以上で入力してください。'],
    ['de', 'Use at least 2 characters.'],
  ])('describe an invalid field for Accept-Language %s', async (language, expectedMessage) => {
    const member = await createMember(server);

    const response = await member.client
      .patch('/me')
      .set('Accept-Language', language)
      .send({ displayName: 'a' });

    expect(response.type).toBe('application/problem+json');
    expect(response.body).toMatchObject({ status: 422, errors: { displayName: expectedMessage } });
  });

  it.each([
    ['malformed JSON', (client) => client.patch('/me').type('json').send('{"bio":'), 422],
    ['a missing body', (client) => client.patch('/me'), 422],
    ['an oversized body', (client) => client.patch('/me').send({ bio: 'a'.repeat(300_000) }), 413],
    ['a malformed URL', (client) => client.get('/posts/%E0%A4%A'), 422],
    ['an id that is no UUID', (client) => client.get('/posts/1'), 422],
    ['an empty number', (client) => client.get('/me/posts?limit='), 422],
    ['a limit over 100', (client) => client.get('/me/posts?limit=101'), 422],
    ['a garbled cursor', (client) => client.get('/me/posts?cursor=abc'), 422],
    ['a cursor of another list', (client) => client.get(`/me/posts?cursor=${encodeCursor([1])}`), 422],
    [
      'a cursor in the year 0',
      (client) => {
        const cursor = encodeCursor(['0000-01-01T00:00:00.000Z', 0.5, randomUUID()]);
        return client.get('/meetups').query({ lat: 37.5, lng: 127, day: 'week', cursor });
      },
      422,
    ],
    ['an unknown path', (client) => client.get('/unknown'), 404],
    ['a dev route', (client) => client.get('/dev/accounts'), 404],
  ])('answer %s with a client error', async (_name, sendRequest, status) => {
    const member = await createMember(server);

    expect((await sendRequest(member.client)).body).toMatchObject({ status, message: expect.any(String) });
  });
});
