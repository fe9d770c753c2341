import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import type { TestServer } from '../server.js';
import { createMessages } from './chats.js';
import { createOuting, CREW_INPUT, joinCrew, sendRsvp } from './crews.js';
import { createCurator, createGallery, createReports, decideReports } from './curation.js';
import { createPhoto } from './media.js';
import { addAttendee, createMeetup, getTimeInHours } from './meetups.js';
import { createPlace, MYEONGDONG } from './places.js';
import { createPost } from './posts.js';
import { createSnap, createStory } from './publications.js';
import { createRoute, createShareLink } from './routes.js';
import { createBlock, createMember, type Member } from './users.js';

/** Every column with a foreign key to `users`, as `table.column`. */
export async function listUserColumns(server: TestServer) {
  const { rows } = await sql<{ name: string }>`
    SELECT conrelid::regclass || '.' || attname AS name
    FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
    WHERE confrelid = 'users'::regclass`.execute(server.database);
  return rows.map(({ name }) => name);
}

async function createContent(server: TestServer, member: Member, marker: string) {
  const place = await createPlace(server);
  const photoKeys = [(await createPhoto(member)).key];
  const fields = { body: `${marker} post`, dishes: [marker] };
  const tapPlace = (name: string) => ({ name, ...MYEONGDONG });
  const post = await createPost(server, member, {
    ...fields,
    photoKeys,
    rating: 1,
    tagIds: ['halal'],
    places: [{ placeId: place.id }, tapPlace(`${marker} stall`), tapPlace('Shared stall')],
  });
  await createPost(server, member, {
    ...fields,
    visibility: 'private',
    places: [tapPlace(`${marker} home`)],
  });
  await member.client.delete(`/posts/${(await createPost(server, member, fields)).id}`).expect(204);
  const snap = await createSnap(member, { caption: `${marker} snap` });
  const story = await createStory(member, { title: `${marker} story`, placeIds: [place.id] });
  const route = await createRoute(member, [post], { title: `${marker} route` });
  const link = await createShareLink(member, route);
  await createShareLink(member);
  await createPhoto(member);
  await member.client
    .patch('/me')
    .send({ avatarKey: (await createPhoto(member)).key })
    .expect(200);
  await member.client
    .post('/collections')
    .send({ title: `${marker} collection`, postIds: [post.id] })
    .expect(201);
  await member.client
    .put(`/bookmarks/${place.id}`)
    .send({ note: `${marker} bookmark` })
    .expect(200);
  const list = `Title,Note,URL\n${marker} import,,"https://maps.google.com/?q=48.1,11.5"`;
  await member.client
    .post('/bookmark-imports')
    .attach('file', Buffer.from(list), `${marker}.csv`)
    .expect(202);
  await member.client.put(`/bookmarks/${post.placeIds[1]}`).send({}).expect(200);
  await member.client.delete(`/bookmarks/${post.placeIds[1]}`).expect(204);
  await member.client
    .put(`/places/${place.id}/suggestion`)
    .send({ correction: { isClosed: true }, note: `${marker} suggestion` })
    .expect(204);
  return { place, post, snap, story, route, link, sharedPlaceId: post.placeIds[2] };
}

async function createOwnCrew(owner: Member, name: string) {
  const { body } = await owner.client
    .post('/crews')
    .send({ ...CREW_INPUT, name })
    .expect(201);
  return { ...body, path: `/crews/${body.id}` };
}

async function createMemberships(server: TestServer, member: Member, friend: Member, marker: string) {
  const { id: placeId } = await createPlace(server);
  const hostedMeetup = await createMeetup(server, { host: member, note: `${marker} meetup` });
  await addAttendee(server, hostedMeetup, friend);
  const joinedMeetup = await createMeetup(server, {
    host: friend,
    seats: 2,
    startsAt: getTimeInHours(server, 72),
  });
  await addAttendee(server, joinedMeetup, member);

  const soloCrew = await createOwnCrew(member, `${marker} crew`);
  const ownedCrew = await createOwnCrew(member, 'Noodle club');
  await joinCrew(friend, ownedCrew).expect(201);
  await member.client
    .put(`${ownedCrew.path}/spots/${placeId}`)
    .send({ note: `${marker} spot` })
    .expect(204);
  await member.client.put(`${ownedCrew.path}/vote`).send({ placeId }).expect(204);
  const outing = await createOuting(server, ownedCrew, member);
  for (const attendee of [member, friend]) await sendRsvp(attendee, outing, 'yes').expect(200);
  const { chatId } = (await member.client.get(`/crews/${ownedCrew.id}`).expect(200)).body;
  await createMessages(server, chatId, member, [`${marker} message`]);
  return { hostedMeetup, joinedMeetup, soloCrew, ownedCrew, outing, chatId };
}

/**
 * A curator with every kind of content and membership, and a friend who shares them.
 * `marker` is in the name, the address and each text that must not outlive the account.
 */
export async function createActiveAccount(server: TestServer) {
  const marker = `marker${randomBytes(4).toString('hex')}`;
  const member = await createMember(server, {
    email: `${marker}@example.com`,
    displayName: marker,
    bio: `${marker} bio`,
    role: 'curator',
  });
  const friend = await createMember(server);
  const content = await createContent(server, member, marker);
  const memberships = await createMemberships(server, member, friend, marker);

  const friendPost = await createPost(server, friend, {
    rating: 5,
    places: [{ placeId: content.place.id }, { placeId: content.sharedPlaceId }],
  });
  const friendPaths = [
    `/posts/${friendPost.id}`,
    `/snaps/${(await createSnap(friend)).id}`,
    `/stories/${(await createStory(friend)).id}`,
  ];
  const ownPaths = [`/posts/${content.post.id}`, `/snaps/${content.snap.id}`, `/stories/${content.story.id}`];
  for (const path of [...friendPaths, ...ownPaths]) {
    for (const { client } of [member, friend]) {
      await client.put(`${path}/like`).expect(200);
      await client.post(`${path}/comments`).send({ body: 'Looks good' }).expect(201);
    }
  }
  await member.client.put(`/follows/${friend.id}`);
  await friend.client.put(`/follows/${member.id}`);
  await createBlock(server, member, await createMember(server));
  await createBlock(server, await createMember(server), member);
  await friend.client
    .post('/collections')
    .send({ title: 'Lunches', postIds: [content.post.id] })
    .expect(201);

  await member.client
    .post('/reports')
    .send({ targetType: 'post', targetId: friendPost.id, body: 'Wrong shop' })
    .expect(201);
  await friend.client
    .post('/reports')
    .send({ targetType: 'user', targetId: member.id, body: `${marker} is rude` })
    .expect(201);
  const reportedSnap = { targetType: 'snap', targetId: content.snap.id };
  await createReports(server, reportedSnap);
  await decideReports(await createCurator(server), reportedSnap, 'hide').expect(204);
  const gallery = await createGallery(member, [content.post, friendPost]);

  await member.client.patch('/me/notification-settings').send({ likes: false }).expect(200);
  await server.visitor.post('/auth/request').send({ email: member.email }).expect(204);
  await server.database
    .insertInto('pushMessages')
    .values({ userId: member.id, title: marker, body: '', createdAt: server.clock.now() })
    .execute();
  await server.runJobs();
  return { marker, member, friend, friendPost, friendPaths, gallery, ...content, ...memberships };
}
