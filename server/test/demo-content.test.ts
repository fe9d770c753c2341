import { beforeAll, describe, expect, it } from 'vitest';
import { DEMO_EMAILS } from '../dev/demo/accounts.js';
import { seedDemoContent } from '../dev/demo/index.js';
import { signIn } from '../src/modules/auth/service.js';
import { seedDatabase } from '../src/seed.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

beforeAll(async () => {
  await seedDatabase(server.database, server.clock.now());
  await seedDemoContent(server.dependencies);
});

describe('demo content', () => {
  it.each(DEMO_EMAILS)('gives %s a diary with photos', async (email) => {
    const { token } = await signIn(server.dependencies, email, 'en');
    const client = server.createClient(token);

    const { body } = await client.get('/me/posts');

    await client.get(body.items[0].photos[0].url).expect(200);
  });

  it('adds nothing on a second start', async () => {
    const listPhotos = () => server.database.selectFrom('media').select('key').orderBy('key').execute();
    const expectedPhotos = await listPhotos();

    await seedDemoContent(server.dependencies);

    expect(await listPhotos()).toEqual(expectedPhotos);
  });
});
