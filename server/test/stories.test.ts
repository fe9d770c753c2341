import { beforeEach, describe, expect, it } from 'vitest';
import { createPhoto } from './support/factories/media.js';
import { createStory } from './support/factories/publications.js';
import { createMember, type Member } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

let author: Member;
beforeEach(async () => {
  author = await createMember(server);
});

describe('a story', () => {
  it("has the photos of its body in order, once each, and no other server's", async () => {
    const [first, second] = [await createPhoto(author), await createPhoto(author)];
    const body = `![](${second.url}) ![x](https://example.com/media/abc) ![Soup](${first.url}) ![](${second.url})`;

    expect((await createStory(author, { body })).photos).toEqual([second, first]);
  });

  it('has a plain-text excerpt', async () => {
    const body =
      '## Lunch\n\n![](https://example.com/a.jpg)\n\n- **Cold** noodles at [the market](https://example.com)\n> 5 stars';

    expect((await createStory(author, { body })).excerpt).toBe('Lunch Cold noodles at the market 5 stars');
  });

  it('takes a body of 10,000 four-byte code points', async () => {
    const body = '🍜'.repeat(10_000);

    expect((await createStory(author, { body })).body).toBe(body);
  });

  it.each([
    ['a blank title', 'title', '  '],
    ['10,001 characters', 'body', 'a'.repeat(10_001)],
    ['21 photos', 'body', Array.from({ length: 21 }, (_, index) => `![](/media/key${index})`).join('\n')],
  ])('is refused with %s', async (_name, field, value) => {
    const { body } = await author.client
      .post('/stories')
      .send({ title: 'Title', body: 'Body', [field]: value })
      .expect(422);

    expect(Object.keys(body.errors)).toEqual([field]);
  });
});
