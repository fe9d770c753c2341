import { describe, expect, it } from 'vitest';
import { createPost } from './support/factories/posts.js';
import { createBlock, createFollow, createMember } from './support/factories/users.js';
import { collectPagedIds } from './support/pagination.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

function createPair(secondOverrides = {}) {
  return Promise.all([createMember(server), createMember(server, secondOverrides)]);
}

async function getProfile(viewer, user) {
  return (await viewer.client.get(`/users/${user.id}`).expect(200)).body;
}

async function listNotificationKinds(member) {
  return (await member.client.get('/notifications').expect(200)).body.items.map(({ kind }) => kind);
}

describe('profiles', () => {
  it('gives the taste match as the Jaccard index', async () => {
    const [viewer, user] = await createPair({ tasteTags: ['noodles', 'sushi', 'cafe'] });

    expect((await getProfile(viewer, user)).tasteMatch).toBe(0.5);
  });

  it('holds no email address or position', async () => {
    const [viewer, user] = await createPair({ lastLat: 37.5625, lastLng: 126.9875 });

    expect(JSON.stringify(await getProfile(viewer, user))).not.toMatch(/example\.com|37\.56|126\.98/);
  });

  it('does not exist before onboarding', async () => {
    const [viewer, user] = await createPair({ termsAcceptedAt: null });

    await viewer.client.get(`/users/${user.id}`).expect(404);
  });
});

describe('search', () => {
  it.each([
    ['김민서', '민서'],
    ['ユキコ', 'ゆき'],
    ['Nguyễn Thảo', 'NGUYEN th'],
    ['100% Ramen', '100%'],
  ])('finds %s by %s', async (displayName, q) => {
    const [viewer, user] = await createPair();
    await user.client.patch('/me').send({ displayName }).expect(200);

    const { body } = await viewer.client.get('/users').query({ q }).expect(200);

    expect(body.items.map(({ id }) => id)).toEqual([user.id]);
  });

  it('finds an exact name among hundreds that contain it', async () => {
    for (let index = 0; index < 250; index++) {
      await Promise.all(
        [`a${index}zora`, `zora${index}`].map((searchName) => createMember(server, { searchName })),
      );
    }
    const [viewer, user] = await createPair({ searchName: 'zora' });

    const { body } = await viewer.client.get('/users').query({ q: 'Zora' }).expect(200);

    expect(body.items[0].id).toBe(user.id);
  });

  it('finds a followee among hundreds with the same family name', async () => {
    for (let index = 0; index < 250; index++) await createMember(server, { searchName: `남궁가${index}` });
    const [viewer, user] = await createPair({ searchName: '남궁하' });
    await viewer.client.put(`/follows/${user.id}`);

    const { body } = await viewer.client.get('/users').query({ q: '남궁' }).expect(200);

    expect(body.items[0].id).toBe(user.id);
  });

  it('leaves out a member who blocked the viewer', async () => {
    const [viewer, user] = await createPair();
    await user.client.patch('/me').send({ displayName: 'Unfindable' });
    await createBlock(server, user, viewer);

    expect((await viewer.client.get('/users?q=unfindable')).body.items).toEqual([]);
  });
});

describe('suggestions', () => {
  it('puts the public author with the closest taste first', async () => {
    const tasteTags = ['tea', 'wine', 'fruit'];
    const viewer = await createMember(server, { tasteTags });
    const [distant, close] = await createPair({ tasteTags });
    await Promise.all([createPost(server, distant), createPost(server, close)]);

    expect((await collectPagedIds(viewer, '/me/follow-suggestions'))[0]).toBe(close.id);
  });

  it('leaves out members who are already followed', async () => {
    const [viewer, author] = await createPair();
    await createPost(server, author);
    await createFollow(server, viewer, author);

    expect(await collectPagedIds(viewer, '/me/follow-suggestions')).not.toContain(author.id);
  });
});

describe('follows', () => {
  it('counts a repeated follow once', async () => {
    const [follower, user] = await createPair();

    await Promise.all([1, 2].map(() => follower.client.put(`/follows/${user.id}`).expect(200)));

    expect(await getProfile(follower, user)).toMatchObject({ followState: 'accepted', followerCount: 1 });
  });

  it('notifies the followed member', async () => {
    const [follower, user] = await createPair();

    await follower.client.put(`/follows/${user.id}`);

    expect(await listNotificationKinds(user)).toEqual(['follow']);
  });

  it('stays pending when the member requires approval', async () => {
    const [follower, user] = await createPair({ requiresFollowerApproval: true });

    await follower.client.put(`/follows/${user.id}`).expect(200, { followState: 'pending' });

    expect(await collectPagedIds(user, '/me/follow-requests')).toEqual([follower.id]);
  });

  it('is accepted by the approval', async () => {
    const [follower, user] = await createPair();
    await createFollow(server, follower, user, 'pending');

    await user.client.put(`/me/followers/${follower.id}`).expect(204);

    expect((await getProfile(follower, user)).followState).toBe('accepted');
  });

  it('cannot be created by approving someone who never asked', async () => {
    const [stranger, user] = await createPair();

    await user.client.put(`/me/followers/${stranger.id}`).expect(404);
  });

  it("ends a removed follower's access to followers-only posts", async () => {
    const [follower, author] = await createPair();
    await createFollow(server, follower, author);
    const post = await createPost(server, author, { visibility: 'followers' });

    await author.client.delete(`/me/followers/${follower.id}`).expect(204);

    await follower.client.get(`/posts/${post.id}`).expect(404);
  });

  it('pages through followers without repeats', async () => {
    const user = await createMember(server);
    const followers = await Promise.all([1, 2, 3, 4, 5].map(() => createMember(server)));
    await Promise.all(followers.map((follower) => createFollow(server, follower, user)));

    const ids = await collectPagedIds(user, `/users/${user.id}/followers`);

    expect(ids.sort()).toEqual(followers.map(({ id }) => id).sort());
  });

  it.each(['follows', 'blocks'])('refuses /%s with the own id', async (resource) => {
    const member = await createMember(server);

    await member.client.put(`/${resource}/${member.id}`).expect(422);
  });
});

describe('blocks', () => {
  it('ends follows in both directions for good', async () => {
    const [blocker, user] = await createPair();
    await Promise.all([createFollow(server, blocker, user), createFollow(server, user, blocker)]);

    await blocker.client.put(`/blocks/${user.id}`).expect(204);
    await blocker.client.delete(`/blocks/${user.id}`).expect(204);

    expect(await getProfile(blocker, user)).toMatchObject({ followState: 'none', isFollower: false });
  });

  it('refuses a follow from the blocked member', async () => {
    const [blocker, user] = await createPair();
    await createBlock(server, blocker, user);

    await user.client.put(`/follows/${blocker.id}`).expect(404);
  });

  it('cannot be lifted by the blocked member', async () => {
    const [blocker, user] = await createPair();
    await createBlock(server, blocker, user);

    await user.client.delete(`/blocks/${blocker.id}`).expect(204);

    expect(await collectPagedIds(blocker, '/blocks')).toEqual([user.id]);
  });
});
