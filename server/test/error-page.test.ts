import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createApp } from '../src/app.js';
import { createDatabase, createPool } from '../src/database/connection.js';
import { createMember } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const BROWSER_HEADERS = { Accept: 'text/html,application/xhtml+xml,application/xml;q=0.9,*/*;q=0.8' };

const server = setUpTestServer();

function openPage(path) {
  return server.visitor.get(path).set(BROWSER_HEADERS);
}

describe('a browser', () => {
  it.each([
    [`/invite/${randomUUID().slice(0, 20)}`, 422],
    [`/invite/${randomUUID()}).`, 422],
    ['/invite/%E0%A4%A', 422],
    ['/invite/', 404],
    ['/s/', 404],
    ['/s/%E0', 422],
    ['/s/token/extra', 404],
    ['/shared/token/preview.png', 404],
    ['/legal/priv', 422],
    ['/account-del', 404],
    ['/', 404],
  ])('gets a page for the broken link %s', async (path, expectedStatus) => {
    const page = await openPage(path).expect(expectedStatus).expect('Content-Type', /html/);

    expect(page.text).toContain('This link doesn’t work');
  });

  it('gets a page for a share token with a NUL character', async () => {
    await openPage('/s/%00').expect(404).expect('Content-Type', /html/);
  });

  it('gets the page in the language of Accept-Language', async () => {
    const page = await openPage('/invite/1').set('Accept-Language', 'ko-KR');

    expect(page.text).toContain('열 수 없는 링크예요');
  });

  it('gets the page in the language of ?lang=, which outranks Accept-Language', async () => {
    const page = await openPage('/invite/1?lang=ja').set('Accept-Language', 'ko-KR');

    expect(page.text).toContain('このリンクは開けません');
  });

  it('gets a page that names the cause for an oversized form', async () => {
    const page = await server.visitor
      .post('/account-deletion')
      .set(BROWSER_HEADERS)
      .type('form')
      .send({ email: 'a'.repeat(5000) })
      .expect(413)
      .expect('Content-Type', /html/);

    expect(page.text).toContain('too much to send');
  });

  it('gets a page that does not blame the link when the server fails', async () => {
    const pool = createPool(server.databaseUrl, server.logger);
    await pool.end();
    const logger = server.logger.child({}, { level: 'silent' });
    const app = createApp({ ...server.dependencies, logger, database: createDatabase(pool) });

    const page = await supertest(app)
      .get(`/s/${'a'.repeat(22)}`)
      .set(BROWSER_HEADERS);

    expect(page.type).toBe('text/html');
    expect(page.text).toContain('Something went wrong on our side.');
  });
});

describe('an API client', () => {
  it.each(['*/*', 'application/json, text/plain, */*'])(
    'gets problem JSON for Accept: %s',
    async (accept) => {
      await server.visitor
        .get('/invite/1')
        .accept(accept)
        .expect('Content-Type', /problem\+json/);
    },
  );

  it('gets problem JSON with a session, even if it prefers HTML', async () => {
    const { client } = await createMember(server);

    await client
      .get('/posts/1')
      .set(BROWSER_HEADERS)
      .expect('Content-Type', /problem\+json/);
  });

  it('gets problem JSON for a JSON body, even if it prefers HTML', async () => {
    await server.visitor
      .post('/auth/request')
      .set(BROWSER_HEADERS)
      .send({})
      .expect('Content-Type', /problem\+json/);
  });
});
