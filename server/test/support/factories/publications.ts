import { createPhoto } from './media.js';
import type { Member } from './users.js';

/** Creates a snap through the API and returns the response body. `overrides` are request fields. */
export async function createSnap(author: Member, overrides = {}) {
  const input = { photoKey: (await createPhoto(author)).key, caption: 'Still steaming.', ...overrides };
  return (await author.client.post('/snaps').send(input).expect(201)).body;
}

/** Creates a story with one photo through the API and returns the response body. */
export async function createStory(author: Member, overrides = {}) {
  const body = `A long lunch.\n\n![](${(await createPhoto(author)).url})`;
  return (
    await author.client
      .post('/stories')
      .send({ title: 'Market day', body, ...overrides })
      .expect(201)
  ).body;
}
