import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { signIn } from '../src/modules/auth/service.js';
import { computeDistanceM } from '../src/modules/places/geometry.js';
import { snapPosition } from '../src/modules/users/position.js';
import { grantCuratorRole } from '../src/modules/users/repository.js';
import { createPhoto } from './support/factories/media.js';
import { buildPostInput } from './support/factories/posts.js';
import { createBlock, createMember } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

const PROFILE = {
  displayName: '민서',
  tasteTags: ['soup', 'cafe', 'spicy'],
  homeRegionId: 'JP-13',
  language: 'ko',
};

async function createNewUserClient() {
  const { token } = await signIn(server.dependencies, `${crypto.randomUUID()}@example.com`, 'en');
  return server.createClient(token);
}

describe('onboarding', () => {
  it('completes with a name, tastes, a region and the terms', async () => {
    const client = await createNewUserClient();

    const response = await client.patch('/me').send({ ...PROFILE, termsAccepted: true });

    expect(response.body).toMatchObject({ ...PROFILE, isOnboarded: true });
  });

  it('stays incomplete until the terms are accepted', async () => {
    const client = await createNewUserClient();

    expect((await client.patch('/me').send(PROFILE)).body.isOnboarded).toBe(false);
  });

  it('must precede a first post', async () => {
    const client = await createNewUserClient();

    const response = await client.post('/posts').send(await buildPostInput(server));

    expect(response.body).toMatchObject({ status: 403, code: 'onboarding_required' });
  });
});

describe('the confirmation of being 18 or over', () => {
  it('is absent from a new account', async () => {
    const member = await createMember(server);

    expect((await member.client.get('/me')).body.adultConfirmed).toBe(false);
  });

  it('stays on the account through later updates', async () => {
    const member = await createMember(server);
    await member.client.patch('/me').send({ adultConfirmed: true });

    const response = await member.client.patch('/me').send({ bio: 'Hello' });

    expect(response.body.adultConfirmed).toBe(true);
  });
});

describe('PATCH /me', () => {
  it.each([
    ['displayName', 'a'],
    ['displayName', '가'.repeat(31)],
    ['displayName', 'two\nlines'],
    ['displayName', '\u3164\u200b'],
    ['bio', 'a\0b'],
    ['adultConfirmed', false],
    ['bio', 'a\ud83d'],
    ['tasteTags', ['soup', 'cafe']],
    ['tasteTags', ['soup', 'soup', 'soup']],
    ['tasteTags', ['soup', 'cafe', 'unknown']],
    ['homeRegionId', 'XX-99'],
    ['language', 'fr'],
    ['termsAccepted', false],
    ['lastLat', 37.5],
  ])('refuses %s = %j', async (field, value) => {
    const member = await createMember(server);

    const response = await member.client.patch('/me').send({ [field]: value });

    expect(response.status).toBe(422);
    expect(Object.keys(response.body.errors)).toEqual([field]);
  });

  it('counts a name in code points', async () => {
    const member = await createMember(server);

    await member.client
      .patch('/me')
      .send({ displayName: '🍜'.repeat(30) })
      .expect(200);
  });

  it('keeps the fields that the request omits', async () => {
    const member = await createMember(server, { bio: 'Noodles.' });

    const response = await member.client.patch('/me').send({ language: 'ja' });

    expect(response.body).toMatchObject({ language: 'ja', bio: 'Noodles.', isOnboarded: true });
  });

  it('ignores a role in the request', async () => {
    const member = await createMember(server);

    expect((await member.client.patch('/me').send({ role: 'curator' })).body.role).toBe('member');
  });
});

describe('a position', () => {
  it('is stored only as the centre of its grid cell', async () => {
    const member = await createMember(server);
    const centre = snapPosition({ lat: 37.5636, lng: 126.985 });

    const response = await member.client
      .patch('/me')
      .send({ lastLat: centre.lat + 0.002, lastLng: centre.lng - 0.002 });

    expect(response.body).toMatchObject({ lastLat: centre.lat, lastLng: centre.lng });
  });

  it('moves by at most half the diagonal of a 500 m cell', () => {
    const positions = fc.record({
      lat: fc.double({ min: -89, max: 89, noNaN: true }),
      lng: fc.double({ min: -180, max: 180, noNaN: true }),
    });

    fc.assert(
      fc.property(positions, (position) => computeDistanceM(position, snapPosition(position)) < 356),
      { seed: 1 },
    );
  });
});

describe('an avatar', () => {
  async function createAvatar() {
    const owner = await createMember(server);
    const response = await owner.client.patch('/me').send({ avatarKey: (await createPhoto(owner)).key });
    return { owner, url: response.body.avatarUrl };
  }

  it('loads for another member', async () => {
    const { url } = await createAvatar();

    await (await createMember(server)).client.get(url).expect(200);
  });

  it('does not load for a blocked member', async () => {
    const { owner, url } = await createAvatar();
    const blockedMember = await createMember(server);
    await createBlock(server, owner, blockedMember);

    await blockedMember.client.get(url).expect(404);
  });

  it('is deleted when it is cleared', async () => {
    const { owner, url } = await createAvatar();

    await owner.client.patch('/me').send({ avatarKey: null });

    await owner.client.get(url).expect(404);
  });
});

describe('granting the curator role', () => {
  it('applies to existing sessions', async () => {
    const member = await createMember(server);

    await grantCuratorRole(server.database, member.email);

    expect((await member.client.get('/me')).body.role).toBe('curator');
  });
});
