import { describe, expect, it } from 'vitest';
import { deleteAccount } from '../src/modules/account-deletion/service.js';
import { addMember, createCrew, fetchBody } from './support/factories/crews.js';
import {
  createCurator,
  createReports,
  decideReports,
  listNotificationKinds,
  suspendMember,
} from './support/factories/curation.js';
import { createPhoto } from './support/factories/media.js';
import { addAttendee, createMeetup, getMeetup } from './support/factories/meetups.js';
import { createPost } from './support/factories/posts.js';
import { createSnap, createStory } from './support/factories/publications.js';
import { createRoute, createShareLink, createStopPosts } from './support/factories/routes.js';
import { createBlock, createMember } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

async function verifyEmailCode({ email }) {
  await server.visitor.post('/auth/request').send({ email }).expect(204);
  const [code] = server.mailer.messages.at(-1).text.match(/\d{6}/);
  return server.visitor.post('/auth/verify').send({ email, code });
}

function liftSuspension(curator, member) {
  return curator.client.delete(`/curator/suspensions/${member.id}`).expect(204);
}

const PATH_FACTORIES = {
  profile: (member) => `/users/${member.id}`,
  post: async (member) => `/posts/${(await createPost(server, member)).id}`,
  snap: async (member) => `/snaps/${(await createSnap(member)).id}`,
  story: async (member) => `/stories/${(await createStory(member)).id}`,
  route: async (member) => `/routes/${(await createRoute(member, await createStopPosts(server, member))).id}`,
  photo: async (member) => (await createStory(member)).photos[0].url,
  avatar: async (member) =>
    (await member.client.patch('/me').send({ avatarKey: (await createPhoto(member)).key })).body.avatarUrl,
  'share link': async (member) => `/shared/${(await createShareLink(member)).token}`,
};

describe('a suspension', () => {
  it.each(Object.entries(PATH_FACTORIES))(
    "hides the member's %s until it is lifted",
    async (_name, createPath) => {
      const [member, viewer] = await Promise.all([createMember(server), createMember(server)]);
      const path = await createPath(member);

      const curator = await suspendMember(server, member);
      await viewer.client.get(path).expect(404);

      await liftSuspension(curator, member);
      await viewer.client.get(path).expect(200);
    },
  );

  it("removes the member's posts from place statistics until it is lifted", async () => {
    const member = await createMember(server);
    const placePath = `/places/${(await createPost(server, member)).placeIds[0]}`;

    const curator = await suspendMember(server, member);
    expect((await curator.client.get(placePath)).body).toMatchObject({ postCount: 0, averageRating: null });

    await liftSuspension(curator, member);
    expect((await curator.client.get(placePath)).body).toMatchObject({ postCount: 1, averageRating: 4 });
  });

  it('ends sessions for good', async () => {
    const member = await createMember(server);

    await liftSuspension(await suspendMember(server, member), member);

    await member.client.get('/me').expect(401);
  });

  it('is explained at sign-in, with the address of the deletion page', async () => {
    const member = await createMember(server);
    await suspendMember(server, member);

    const { body } = await verifyEmailCode(member);

    expect(body).toMatchObject({ status: 403, code: 'account_suspended' });
    await server.visitor.get(new URL(body.message.split(' ').at(-1)).pathname).expect(200);
  });

  it('is announced by email', async () => {
    const member = await createMember(server);
    await suspendMember(server, member);

    await server.runJobs();

    expect(server.mailer.messages.filter(({ to }) => to === member.email)).toMatchObject([
      { subject: 'Your account is suspended for breaking the terms' },
    ]);
  });

  it('cancels hosted meetups with notice', async () => {
    const meetup = await createMeetup(server);
    const attendee = await addAttendee(server, meetup);

    await suspendMember(server, meetup.host);

    expect((await getMeetup(attendee, meetup)).status).toBe('cancelled');
    expect(await listNotificationKinds(attendee)).toContain('meetup_cancelled');
  });

  it("passes the member's crew to the longest-standing member who is not suspended", async () => {
    const crew = await createCrew(server);
    const [suspended, successor] = [await addMember(server, crew), await addMember(server, crew)];
    await addMember(server, crew);
    await suspendMember(server, suspended);

    await suspendMember(server, crew.owner);

    expect((await fetchBody(await createMember(server), crew.path)).ownerId).toBe(successor.id);
  });

  it('passes a crew of suspended members to the first whose suspension is lifted', async () => {
    const crew = await createCrew(server);
    const member = await addMember(server, crew);
    await suspendMember(server, member);
    const curator = await suspendMember(server, crew.owner);

    await liftSuspension(curator, member);

    expect((await fetchBody(curator, crew.path)).ownerId).toBe(member.id);
  });

  it('is listed for curators', async () => {
    const member = await createMember(server);

    const curator = await suspendMember(server, member);

    const { body } = await curator.client.get('/curator/suspensions?limit=100').expect(200);
    expect(body.items.map((item) => item.member.id)).toContain(member.id);
  });

  it('is refused for a curator', async () => {
    const target = { targetType: 'user', targetId: (await createCurator(server)).id };
    await createReports(server, target);

    await decideReports(await createCurator(server), target, 'suspend').expect(409);
  });
});

describe("a suspended member's like", () => {
  /** Content that its author and a since suspended member both like. */
  async function arrangeLikes(type = 'post') {
    const [author, member] = [await createMember(server), await createMember(server)];
    const path = await PATH_FACTORIES[type](author);
    for (const { client } of [author, member]) await client.put(`${path}/like`).expect(200);
    const curator = await suspendMember(server, member);
    const getLikeCount = async () => (await fetchBody(author, path)).likeCount;
    return { author, member, curator, getLikeCount };
  }

  it.each(['post', 'snap', 'story'])('does not count on a %s', async (type) => {
    const { getLikeCount } = await arrangeLikes(type);

    expect(await getLikeCount()).toBe(1);
  });

  it('counts again when the suspension is lifted', async () => {
    const { curator, member, getLikeCount } = await arrangeLikes();

    await liftSuspension(curator, member);

    expect(await getLikeCount()).toBe(2);
  });

  it('is not subtracted again for a block', async () => {
    const { author, member, getLikeCount } = await arrangeLikes();

    await createBlock(server, author, member);

    expect(await getLikeCount()).toBe(1);
  });

  it('is not subtracted again when the account is deleted', async () => {
    const { member, getLikeCount } = await arrangeLikes();

    await deleteAccount(server.dependencies, member.id);

    expect(await getLikeCount()).toBe(1);
  });
});

it('signs a member in again after the suspension is lifted', async () => {
  const member = await createMember(server);

  await liftSuspension(await suspendMember(server, member), member);

  expect((await verifyEmailCode(member)).status).toBe(200);
});
