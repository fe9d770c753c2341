/**
 * For each operation in openapi.json: valid requests by every role with real ids of own and others' content,
 * then each single-field mutation of a request that succeeded. Set FUZZ_SEED to vary the valid requests.
 */
import { sql } from 'kysely';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createSession } from '../src/modules/auth/sessions.js';
import { createMessages } from './support/factories/chats.js';
import { createImage, createPhoto } from './support/factories/media.js';
import { addAttendee, createMeetup, getMeetup } from './support/factories/meetups.js';
import { MYEONGDONG } from './support/factories/places.js';
import { createSnap, createStory } from './support/factories/publications.js';
import { createRoute, createShareLink, createStopPosts } from './support/factories/routes.js';
import { createFollow, createMember, type Member } from './support/factories/users.js';
import { listInvalidInputs } from './support/fuzzing/invalid-inputs.js';
import { findViolation, type Operation, operations } from './support/fuzzing/openapi.js';
import { collectIdentifiers, createValidInput } from './support/fuzzing/valid-inputs.js';
import { setUpTestServer } from './support/server.js';

const MIN_ATTEMPT_COUNT = 8;
const MAX_ATTEMPT_COUNT = 60;

const server = setUpTestServer();
const succeededOperations = new Set<Operation>();
const secrets = [String(MYEONGDONG.lat), '@example.com'];
let members: Member[];
let files: Buffer[];

async function createContent(member: Member, otherMember: Member, dayIndex: number) {
  const photo = await createPhoto(member);
  const posts = await createStopPosts(server, member, [{ photoKeys: [photo.key] }, {}]);
  const route = await createRoute(member, posts);
  const link = await createShareLink(member);
  const meetup = await createMeetup(server, { host: member, startsAt: `2027-01-2${dayIndex}T10:00:00Z` });
  await addAttendee(server, meetup, otherMember);
  const { chatId } = await getMeetup(member, meetup);
  await createMessages(server, chatId, member, ['Hello', 'See you']);
  await createFollow(server, otherMember, member);
  secrets.push(link.token);

  const [snap, story] = [await createSnap(member), await createStory(member)];
  const content = {
    photo,
    posts,
    route,
    link,
    snap,
    story,
    meetup: meetup.id,
    chat: chatId,
    user: member.id,
  };
  for (const [name, value] of Object.entries(content)) collectIdentifiers(name, value);
}

beforeAll(async () => {
  members = [
    await createMember(server),
    await createMember(server),
    await createMember(server, { role: 'curator' }),
  ];
  await createContent(members[0], members[1], 0);
  await createContent(members[1], members[0], 1);
  collectIdentifiers('tag', ['sushi', 'spicy', 'soup']);
  collectIdentifiers('region', ['KR-11', 'JP-13']);
  const image = await createImage().jpeg().toBuffer();
  const table = Buffer.from('name,lat,lng\nStall,37.5,127\n"a\0b",1e999,0\nUnlocated,,\n');
  files = [image, table, image.subarray(0, 200), Buffer.alloc(0), Buffer.from('PK\x03\x04{"<')];
});

/** A lone surrogate becomes the bytes that a lenient encoder would send. */
function encodeParameter(value: unknown): string {
  return String(value).split('\ud800').map(encodeURIComponent).join('%ED%A0%80');
}

function createRequestBody(operation: Operation, body: unknown, file: Buffer) {
  if (!operation.isUpload) return new Blob([JSON.stringify(body) ?? ''], { type: 'application/json' });
  const form = new FormData();
  form.set('file', new Blob([file]), 'saved.csv');
  return form;
}

async function sendRequest(operation: Operation, member: Member | undefined, input, file = files[0]) {
  const path = operation.path.replace(/{(\w+)}/g, (_match, name) => encodeParameter(input.path[name]));
  const query = Object.entries(input.query)
    .flatMap(([name, value]) => [value].flat().map((item) => `${name}=${encodeParameter(item)}`))
    .join('&');
  const response = await fetch(`${server.url}${path}?${query}`, {
    method: operation.method.toUpperCase(),
    headers: member ? { authorization: `Bearer ${member.token}` } : {},
    body: operation.method === 'get' ? undefined : createRequestBody(operation, input.body, file),
  });
  const mediaType = response.headers.get('content-type')?.split(';')[0];
  const body = await (mediaType?.endsWith('json') ? response.json() : response.arrayBuffer());
  const violation = findViolation(operation, { status: response.status, mediaType, body });
  return { member, input, body, violation, isSuccess: response.ok };
}

async function sendValidRequests(operation: Operation) {
  const callers = [...members, undefined];
  const results = [];
  const hasSucceeded = () => results.some(({ isSuccess }) => isSuccess);
  for (let index = 0; index < (hasSucceeded() ? MIN_ATTEMPT_COUNT : MAX_ATTEMPT_COUNT); index += 1) {
    const file = files[index % files.length];
    results.push(
      await sendRequest(operation, callers[index % callers.length], createValidInput(operation), file),
    );
  }
  const resourceName = operation.path.split('/').findLast((segment) => !segment.startsWith('{'));
  for (const { body } of results.filter(({ isSuccess }) => isSuccess)) collectIdentifiers(resourceName, body);
  if (hasSucceeded()) succeededOperations.add(operation);
  return results;
}

/** Creates come first, parents before children. Deletes come last, children before parents. */
function getOrder({ method, path, responses }: Operation): number {
  if (method === 'delete') return 4000 - path.length;
  if (responses[201] || responses[202]) return path.length;
  return (method === 'get' ? 1000 : 2000) + path.length;
}

describe('invalid requests', () => {
  // Undoes what would keep the next operation's requests from reaching its handler.
  beforeEach(async () => {
    await sql`DELETE FROM rate_limits; DELETE FROM blocks; UPDATE users SET suspended_at = NULL`.execute(
      server.database,
    );
    for (const member of members)
      member.token = await createSession(server.database, member.id, server.clock.now());
    secrets.push(...members.map(({ token }) => token));
  });

  it.each(operations.toSorted((a, b) => getOrder(a) - getOrder(b)))(
    'get a declared response and no 5xx from $method $path',
    async (operation) => {
      const results = await sendValidRequests(operation);
      const successes = results.filter(({ isSuccess }) => isSuccess);
      const pagedResult = successes.find(({ body }) => body.nextCursor ?? body.syncToken);
      const { member, input, body } = pagedResult ?? successes[0] ?? results[0];

      for (const invalidInput of listInvalidInputs(operation, input, body.nextCursor ?? body.syncToken)) {
        results.push(await sendRequest(operation, member, invalidInput));
      }

      const violations = results.filter(({ violation }) => violation);
      expect(
        violations.slice(0, 3).map(({ input, violation }) => [violation, JSON.stringify(input)]),
      ).toEqual([]);
    },
  );
});

describe('the requests as a whole', () => {
  it('reach the end of the handler in nine operations of ten', () => {
    const missed = operations.filter((operation) => !succeededOperations.has(operation));

    const names = missed.map(({ method, path }) => `${method} ${path}`);
    expect(missed.length, names.join('\n')).toBeLessThan(operations.length / 10);
  });

  it('leave no job that fails', async () => {
    await server.runJobs();

    const { rows } = await sql`SELECT last_error FROM graphile_worker.jobs WHERE attempts > 0`.execute(
      server.database,
    );
    expect(rows).toEqual([]);
  });

  it('leave no session token, share token, email address or position in the logs', () => {
    const logs = server.logLines.join('');

    expect(secrets.filter((secret) => logs.includes(secret))).toEqual([]);
  });
});
