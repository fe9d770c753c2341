import { expect, it } from 'vitest';
import {
  addMember,
  approveMember,
  createCrew,
  createOuting,
  createSpot,
  endMembership,
} from './support/factories/crews.js';
import { createMember } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

/** Least privileged first, so that a permitted write cannot affect a refusal. */
const ROLES = ['stranger', 'requester', 'removed', 'member', 'author', 'owner'] as const;

/** `author` is a member who shared the spot and created the outing. */
async function arrangeCrew() {
  const crew = await createCrew(server, { joinMode: 'approval' });
  const [requester, removed, member, author] = await Promise.all(
    [1, 2, 3, 4].map(() => addMember(server, crew)),
  );
  for (const user of [removed, member, author]) await approveMember(crew.owner, crew, user).expect(200);
  await endMembership(crew.owner, crew, removed).expect(204);
  const users = {
    stranger: await createMember(server),
    requester,
    removed,
    member,
    author,
    owner: crew.owner,
  };
  return {
    crew,
    users,
    place: await createSpot(server, crew, author),
    outing: await createOuting(server, crew, author),
  };
}

// prettier-ignore
it.each([
  ['read the card', [200, 200, 200, 200, 200, 200], (client, { crew }) => client.get(crew.path)],
  ['read the feed', [404, 404, 404, 200, 200, 200], (client, { crew }) => client.get(`${crew.path}/feed`)],
  ['list spots', [404, 404, 404, 200, 200, 200], (client, { crew }) => client.get(`${crew.path}/spots`)],
  ['list outings', [404, 404, 404, 200, 200, 200], (client, { crew }) => client.get(`${crew.path}/outings`)],
  ['list members', [404, 404, 404, 200, 200, 200], (client, { crew }) => client.get(`${crew.path}/members`)],
  ['read the chat', [404, 404, 404, 200, 200, 200], (client, { crew }) => client.get(`/chats/${crew.chatId}/messages`)],
  ['read an outing', [404, 404, 404, 200, 200, 200], (client, { outing }) => client.get(outing.path)],
  ['read its reviews', [404, 404, 404, 200, 200, 200], (client, { outing }) => client.get(`${outing.path}/reviews`)],
  ['list requests', [404, 404, 404, 403, 403, 200], (client, { crew }) => client.get(`${crew.path}/members?state=pending`)],
  ['edit the crew', [403, 403, 403, 403, 403, 200], (client, { crew }) => client.patch(crew.path).send({ name: 'New' })],
  ['approve a request', [403, 403, 403, 403, 403, 200], (client, { crew, users }) => client.patch(`${crew.path}/members/${users.requester.id}`).send({ state: 'active' })],
  ["end the member's membership", [403, 403, 403, 204, 403, 204], (client, { crew, users }) => client.delete(`${crew.path}/members/${users.member.id}`)],
  ['transfer ownership', [403, 403, 403, 403, 403, 204], (client, { crew, users }) => client.put(`${crew.path}/owner`).send({ userId: users.member.id })],
  ['share a spot', [404, 404, 404, 204, 409, 409], (client, { crew, outing }) => client.put(`${crew.path}/spots/${outing.placeId}`).send({})],
  ['remove a spot', [404, 404, 404, 403, 204, 204], (client, { crew, place }) => client.delete(`${crew.path}/spots/${place.id}`)],
  ['vote', [404, 404, 404, 204, 204, 204], (client, { crew, place }) => client.put(`${crew.path}/vote`).send({ placeId: place.id })],
  ['plan an outing', [404, 404, 404, 201, 201, 201], (client, { crew, outing: { title, placeId, startsAt } }) => client.post(`${crew.path}/outings`).send({ title, placeId, startsAt })],
  ['reply to an outing', [404, 404, 404, 200, 200, 200], (client, { outing }) => client.put(`${outing.path}/rsvp`).send({ response: 'yes' })],
  ['edit an outing', [404, 404, 404, 403, 200, 200], (client, { outing }) => client.patch(outing.path).send({ title: 'New' })],
  ['cancel an outing', [404, 404, 404, 403, 200, 409], (client, { outing }) => client.post(`${outing.path}/cancel`)],
  ['pin an outing', [404, 404, 404, 403, 403, 200], (client, { outing }) => client.put(`${outing.path}/pin`).send({ isPinned: true })],
])('answers each role that tries to %s with %j', async (_action, expectedStatuses, sendRequest) => {
  const context = await arrangeCrew();
  const statuses: number[] = [];

  for (const role of ROLES) statuses.push((await sendRequest(context.users[role].client, context)).status);

  expect(statuses).toEqual(expectedStatuses);
});
