import type { TestServer } from '../server.js';
import { createPhoto } from './media.js';
import { createPost } from './posts.js';
import { createMember, type Member } from './users.js';

export function createCurator(server: TestServer) {
  return createMember(server, { role: 'curator', displayName: 'Test Curator' });
}

export function buildLabels(en: string) {
  return { en, ko: '', ja: '' };
}

/** A published gallery. `overrides` are request fields. */
export async function createGallery(curator: Member, posts: { id: string }[], overrides = {}) {
  const input = {
    titles: buildLabels('Winter soups'),
    descriptions: buildLabels(''),
    postIds: posts.map(({ id }) => id),
    isPublished: true,
    ...overrides,
  };
  return (await curator.client.post('/curator/galleries').send(input).expect(201)).body;
}

/** Reports the target once for each of `reasons`, each time as a new member. Returns the reporters. */
export async function createReports(server: TestServer, target: object, reasons = ['spam']) {
  const reporters = [];
  for (const reason of reasons) {
    const reporter = await createMember(server);
    await reporter.client
      .post('/reports')
      .send({ ...target, reason })
      .expect(201);
    reporters.push(reporter);
  }
  return reporters;
}

export function decideReports(curator: Member, target: object, decision: string) {
  return curator.client.post('/curator/report-decisions').send({ ...target, decision });
}

/** Returns the curator who suspended the member. */
export async function suspendMember(server: TestServer, member: Member) {
  const curator = await createCurator(server);
  const target = { targetType: 'user', targetId: member.id };
  await createReports(server, target);
  await decideReports(curator, target, 'suspend').expect(204);
  return curator;
}

export async function listNotificationKinds(member: Member) {
  return (await member.client.get('/notifications').expect(200)).body.items.map(
    ({ kind }: { kind: string }) => kind,
  );
}

export async function findQueueItem(curator: Member, { targetId }: { targetId: string }, status = 'open') {
  const { body } = await curator.client.get('/curator/reports').query({ status, limit: 100 }).expect(200);
  return body.items.find((item: { targetId: string }) => item.targetId === targetId);
}

export async function createReportedPost(server: TestServer, reasons = ['spam', 'privacy', 'spam']) {
  const [curator, author] = await Promise.all([createCurator(server), createMember(server)]);
  const photo = await createPhoto(author);
  const post = await createPost(server, author, { photoKeys: [photo.key] });
  const target = { targetType: 'post', targetId: post.id };
  return { curator, author, photo, post, target, reporters: await createReports(server, target, reasons) };
}
