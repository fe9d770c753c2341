import { describe, expect, it } from 'vitest';
import { removeUserFromCrews } from '../src/modules/crews/membership.js';
import { createMessages } from './support/factories/chats.js';
import {
  addMember,
  approveMember,
  createCrew,
  createOuting,
  createSpot,
  endMembership,
  fetchBody,
  fetchItems,
  joinCrew,
  listNotificationKinds,
  sendRsvp,
} from './support/factories/crews.js';
import { createBlock, createMember } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';
import { connectSocket, startInstance } from './support/sockets.js';

const server = setUpTestServer();

const getViewerState = async (member, crew) => (await fetchBody(member, crew.path)).viewerState;
const createMembers = (length) => Promise.all(Array.from({ length }, () => createMember(server)));
const listMemberIds = async (viewer, crew, state = 'active') =>
  (await fetchItems(viewer, `${crew.path}/members?state=${state}`)).map(({ userId }) => userId);

async function fillCrew(crew, memberCount) {
  const members = await createMembers(memberCount - 1);
  await server.database
    .insertInto('crewMembers')
    .values(
      members.map(({ id }) => ({
        crewId: crew.id,
        userId: id,
        state: 'active',
        updatedAt: server.clock.now(),
      })),
    )
    .execute();
}

describe('joining', () => {
  it('counts a repeated join once', async () => {
    const crew = await createCrew(server);
    const member = await addMember(server, crew);

    await joinCrew(member, crew).expect(201);

    expect(await fetchBody(member, crew.path)).toMatchObject({ viewerState: 'active', memberCount: 2 });
  });

  it('sends a request to the owner of an approval crew', async () => {
    const crew = await createCrew(server, { joinMode: 'approval' });

    const requester = await addMember(server, crew);

    expect(await listMemberIds(crew.owner, crew, 'pending')).toEqual([requester.id]);
    expect(await listNotificationKinds(crew.owner)).toEqual(['crew_request']);
  });

  it.each([
    ['approves', approveMember, 'active', 'crew_approved'],
    ['declines', endMembership, 'none', 'crew_declined'],
  ])('tells a requester when the owner %s', async (_name, decide, expectedState, expectedKind) => {
    const crew = await createCrew(server, { joinMode: 'approval' });
    const requester = await addMember(server, crew);

    await decide(crew.owner, crew, requester);

    expect(await getViewerState(requester, crew)).toBe(expectedState);
    expect(await listNotificationKinds(requester)).toEqual([expectedKind]);
  });

  it('does not approve a withdrawn request', async () => {
    const crew = await createCrew(server, { joinMode: 'approval' });
    const requester = await addMember(server, crew);
    await endMembership(requester, crew, requester).expect(204);

    expect((await approveMember(crew.owner, crew, requester)).status).toBe(409);
  });

  it('admits 2 of 20 concurrent joins to a crew of 198', async () => {
    const crew = await createCrew(server);
    await fillCrew(crew, 198);
    const candidates = await createMembers(20);

    const responses = await Promise.all(candidates.map((candidate) => joinCrew(candidate, crew)));

    expect(responses.filter(({ body }) => body.code === 'crew_full')).toHaveLength(18);
    expect((await fetchBody(crew.owner, crew.path)).memberCount).toBe(200);
  });

  it('admits 1 of 5 concurrent approvals to a crew of 199', async () => {
    const crew = await createCrew(server, { joinMode: 'approval' });
    await fillCrew(crew, 199);
    const requesters = await Promise.all([1, 2, 3, 4, 5].map(() => addMember(server, crew)));

    const responses = await Promise.all(
      requesters.map((requester) => approveMember(crew.owner, crew, requester)),
    );

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 409, 409, 409, 409]);
  });
});

describe('removal', () => {
  it('ends live chat delivery', async () => {
    const crew = await createCrew(server);
    const member = await addMember(server, crew);
    const instance = await startInstance(server);
    const [ownerSocket, memberSocket] = await Promise.all(
      [crew.owner, member].map((user) => connectSocket(instance, user)),
    );
    await memberSocket.joinChat(crew.chatId);
    await endMembership(crew.owner, crew, member).expect(204);

    await createMessages(server, crew.chatId, crew.owner, ['after the removal']);

    // The instance sends a message to all of its recipients at once, so any copy precedes the pong.
    await ownerSocket.waitForFrames('message');
    memberSocket.sendFrame({ type: 'ping' });
    await memberSocket.waitForFrames('pong');
    expect(memberSocket.listFrames('message')).toEqual([]);
  });

  it("deletes the member's replies and vote", async () => {
    const crew = await createCrew(server);
    const member = await addMember(server, crew);
    const [outing, place] = [await createOuting(server, crew), await createSpot(server, crew)];
    await sendRsvp(member, outing, 'yes').expect(200);
    await member.client.put(`${crew.path}/vote`).send({ placeId: place.id }).expect(204);

    await endMembership(crew.owner, crew, member);

    expect((await fetchBody(crew.owner, outing.path)).rsvpCounts.yes).toBe(0);
    expect(await fetchItems(crew.owner, `${crew.path}/spots`)).toMatchObject([{ voteCount: 0 }]);
  });

  it("takes the crew's outings out of the member's inbox", async () => {
    const crew = await createCrew(server);
    const member = await addMember(server, crew);
    await createOuting(server, crew);

    await endMembership(crew.owner, crew, member);

    expect(await listNotificationKinds(member)).toEqual(['crew_removed']);
  });

  it('requires approval to rejoin an open crew, even after a withdrawn request', async () => {
    const crew = await createCrew(server);
    const member = await addMember(server, crew);
    await endMembership(crew.owner, crew, member);
    await joinCrew(member, crew);
    await endMembership(member, crew, member);

    expect((await joinCrew(member, crew)).body.state).toBe('pending');
  });

  it('lets a member who left rejoin an open crew', async () => {
    const crew = await createCrew(server);
    const member = await addMember(server, crew);
    await endMembership(member, crew, member).expect(204);

    expect((await joinCrew(member, crew)).body.state).toBe('active');
  });
});

describe('ownership', () => {
  it('passes to the oldest member, with notice, when the owner leaves', async () => {
    const crew = await createCrew(server);
    const oldestMember = await addMember(server, crew);
    await addMember(server, crew);

    await endMembership(crew.owner, crew, crew.owner).expect(204);

    expect(await fetchBody(oldestMember, crew.path)).toMatchObject({ isOwner: true, memberCount: 2 });
    expect(await listNotificationKinds(oldestMember)).toEqual(['crew_new_owner']);
  });

  it('passes to a chosen member', async () => {
    const crew = await createCrew(server);
    const member = await addMember(server, crew);

    await crew.owner.client.put(`${crew.path}/owner`).send({ userId: member.id }).expect(204);

    expect(await fetchBody(crew.owner, crew.path)).toMatchObject({
      ownerId: member.id,
      viewerState: 'active',
    });
  });

  it('does not pass to a requester', async () => {
    const crew = await createCrew(server, { joinMode: 'approval' });
    const requester = await addMember(server, crew);

    const response = await crew.owner.client.put(`${crew.path}/owner`).send({ userId: requester.id });

    expect(response.status).toBe(404);
  });

  it('deletes the crew when its last members leave at once', async () => {
    const crew = await createCrew(server);
    const members = [crew.owner, await addMember(server, crew), await addMember(server, crew)];
    await createOuting(server, crew);

    await Promise.all(members.map((member) => endMembership(member, crew, member).expect(204)));

    expect((await crew.owner.client.get(crew.path)).status).toBe(404);
  });

  it("lets the owner's account be deleted once it is taken out of its crews", async () => {
    const crew = await createCrew(server);
    const member = await addMember(server, crew);
    await createOuting(server, crew);

    await server.database.transaction().execute(async (transaction) => {
      await removeUserFromCrews(transaction, crew.owner.id, server.clock.now());
      await transaction.deleteFrom('users').where('id', '=', crew.owner.id).execute();
    });

    expect(await fetchItems(member, `${crew.path}/outings`)).toMatchObject([{ creator: null, canPin: true }]);
  });
});

describe('a block', () => {
  it("leaves a member out of another's list and faces", async () => {
    const crew = await createCrew(server);
    const [blocker, blocked] = [await addMember(server, crew), await addMember(server, crew)];

    await createBlock(server, blocker, blocked);

    expect(await listMemberIds(blocked, crew)).toEqual([crew.owner.id, blocked.id]);
    expect((await fetchBody(blocked, crew.path)).memberPreview).toMatchObject([
      { id: crew.owner.id },
      { id: blocked.id },
    ]);
  });

  it('does not hide a member from the owner', async () => {
    const crew = await createCrew(server);
    const member = await addMember(server, crew);

    await createBlock(server, member, crew.owner);

    expect(await listMemberIds(crew.owner, crew)).toContain(member.id);
  });

  it('hides a pending request', async () => {
    const crew = await createCrew(server, { joinMode: 'approval' });

    await createBlock(server, crew.owner, await addMember(server, crew));

    expect(await listMemberIds(crew.owner, crew, 'pending')).toEqual([]);
  });
});
