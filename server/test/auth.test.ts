import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/clock.js';
import { deleteExpiredCodesJob } from '../src/modules/auth/jobs.js';
import { deleteExpiredRateLimitsJob } from '../src/modules/rate-limits/jobs.js';
import { createMember } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

const createEmail = () => `${randomUUID()}@example.com`;
const requestCode = (email: string) => server.visitor.post('/auth/request').send({ email });
const verifyCode = (email: string, code: string) => server.visitor.post('/auth/verify').send({ email, code });
const getIncorrectCode = (code: string) => (code === '000000' ? '000001' : '000000');

async function receiveCode(email: string) {
  await requestCode(email).expect(204);
  return server.mailer.messages.at(-1).text.match(/\d{6}/)[0];
}

async function signIn(email: string) {
  return (await verifyCode(email, await receiveCode(email)).expect(200)).body;
}

describe('sign-in', () => {
  it('creates an account that awaits onboarding for a new address', async () => {
    const email = createEmail();

    const { token } = await signIn(email);

    const response = await server.createClient(token).get('/me');
    expect(response.body).toMatchObject({ email, isOnboarded: false, role: 'member' });
  });

  it('ignores case and surrounding spaces in the address', async () => {
    const member = await createMember(server);

    const { user } = await signIn(`  ${member.email.toUpperCase()} `);

    expect(user.id).toBe(member.id);
  });

  it('answers alike for known and unknown addresses', async () => {
    const member = await createMember(server);

    const responses = [await requestCode(member.email), await requestCode(createEmail())];

    expect(responses.map(({ status, text }) => [status, text])).toEqual([
      [204, ''],
      [204, ''],
    ]);
  });

  it.each([
    ['en', 'is your Platepin code'],
    ['ko-KR', '인증 코드'],
    ['ja', '認証コード'],
  ])('writes the mail in %s', async (language, expectedText) => {
    await requestCode(createEmail()).set('Accept-Language', language);

    expect(server.mailer.messages.at(-1).subject).toContain(expectedText);
  });

  it('accepts a code typed with full-width digits', async () => {
    const email = createEmail();
    const code = (await receiveCode(email)).replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]);

    await verifyCode(email, code).expect(200);
  });

  it('refuses an address that lists a second recipient', async () => {
    await requestCode('a@example.com,b@example.com').expect(422);
  });
});

describe('a code', () => {
  it('works once, even when sent twice at once', async () => {
    const email = createEmail();
    const code = await receiveCode(email);

    const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  it('expires after 10 minutes', async () => {
    const email = createEmail();
    const code = await receiveCode(email);
    server.clock.advance(10 * MINUTE_MS);

    expect((await verifyCode(email, code)).body.code).toBe('code_expired');
  });

  it('is accepted on the fifth try', async () => {
    const email = createEmail();
    const code = await receiveCode(email);
    for (let count = 0; count < 4; count++) await verifyCode(email, getIncorrectCode(code));

    await verifyCode(email, code).expect(200);
  });

  it('allows 5 tries when 20 arrive at once', async () => {
    const email = createEmail();
    const code = await receiveCode(email);

    const responses = await Promise.all(
      Array.from({ length: 20 }, () => verifyCode(email, getIncorrectCode(code))),
    );

    expect(responses.filter(({ body }) => body.code === 'code_incorrect')).toHaveLength(5);
    expect((await verifyCode(email, code)).body.code).toBe('code_expired');
  });

  it('does not work for another address', async () => {
    const code = await receiveCode(createEmail());

    await verifyCode(createEmail(), code).expect(422);
  });

  it('is stored with neither its digits nor its address', async () => {
    const email = createEmail();
    const code = await receiveCode(email);

    const rows = await server.database.selectFrom('emailCodes').selectAll().execute();

    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${email}`));
  });
});

describe('code rate limits', () => {
  it('refuses the sixth code in an hour and says when to retry', async () => {
    const email = createEmail();
    for (let count = 0; count < 5; count++) await receiveCode(email);
    server.clock.advance(20 * MINUTE_MS);

    const response = await requestCode(email);

    expect(response.status).toBe(429);
    expect(response.headers['retry-after']).toBe('2400');
  });

  it('refuses the sixteenth code in a day', async () => {
    const email = createEmail();
    for (let count = 0; count < 15; count++) {
      await receiveCode(email);
      server.clock.advance(HOUR_MS);
    }

    await requestCode(email).expect(429);
  });

  it('allows 200 codes an hour per IP address', async () => {
    const requestFromCarrier = () => requestCode(createEmail()).set('X-Forwarded-For', '203.0.113.7');
    for (let count = 0; count < 200; count++) await requestFromCarrier().expect(204);

    await requestFromCarrier().expect(429);
  });

  it.each([
    ['emailCodes', deleteExpiredCodesJob],
    ['rateLimits', deleteExpiredRateLimitsJob],
  ])('deletes expired rows of %s', async (table, job) => {
    await receiveCode(createEmail());
    server.clock.advance(3 * DAY_MS);

    await job.run(null, server.dependencies);

    expect(await server.database.selectFrom(table).selectAll().execute()).toEqual([]);
  });
});

describe('sessions', () => {
  it('stores no token', async () => {
    const { token } = await signIn(createEmail());

    const rows = await server.database.selectFrom('sessions').select('tokenHash').execute();

    expect(
      rows.flatMap(({ tokenHash }) => [tokenHash.toString(), tokenHash.toString('base64url')]),
    ).not.toContain(token);
  });

  it('ends only the current session on sign-out', async () => {
    const member = await createMember(server);
    const otherDevice = server.createClient((await signIn(member.email)).token);

    await member.client.post('/auth/sign-out').expect(204);

    await member.client.get('/me').expect(401);
    await otherDevice.get('/me').expect(200);
  });

  it('ends every session on sign-out of all devices', async () => {
    const member = await createMember(server);
    const otherDevice = server.createClient((await signIn(member.email)).token);

    await member.client.post('/auth/sign-out-all').expect(204);

    await member.client.get('/me').expect(401);
    await otherDevice.get('/me').expect(401);
  });
});

describe('the request log', () => {
  it('holds no token, code, address or position', async () => {
    const email = createEmail();
    const code = await receiveCode(email);
    const { token } = (await verifyCode(email, code)).body;

    await server.createClient(token).get(`/regions/lookup?lat=37.56789&lng=126.98765&token=${token}`);

    const log = server.logLines.join('').replace(/"(time|pid)":\d+/g, '');
    expect(log).toContain('"operationId":"verifyCode"');
    for (const secret of [email, code, token, '37.56789']) expect(log).not.toContain(secret);
  });
});
