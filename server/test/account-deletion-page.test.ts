import { describe, expect, it } from 'vitest';
import { suspendMember } from './support/factories/curation.js';
import { createMember } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

function submitForm(fields, query = {}) {
  return server.visitor.post('/account-deletion').query(query).type('form').send(fields);
}

async function receiveCode(email) {
  await submitForm({ email }).expect(200);
  return server.mailer.messages.at(-1).text.match(/\d{6}/)[0];
}

describe('the account deletion page', () => {
  it('deletes the account for the emailed code', async () => {
    const { email, client } = await createMember(server);

    const page = await submitForm({ email, code: await receiveCode(email) }).expect(200);

    expect(page.text).toContain('Your account has been deleted');
    await client.get('/me').expect(401);
  });

  it('deletes a suspended account, which cannot sign in to the app', async () => {
    const member = await createMember(server);
    await suspendMember(server, member);

    const page = await submitForm({ email: member.email, code: await receiveCode(member.email) }).expect(200);

    expect(page.text).toContain('Your account has been deleted');
  });

  it("keeps the account for another address's code", async () => {
    const { email, client } = await createMember(server);

    const page = await submitForm({ email, code: await receiveCode('other@example.com') }).expect(422);

    expect(page.text).toContain('This code no longer works.');
    await client.get('/me').expect(200);
  });

  it('answers a request for a code alike for known and unknown addresses', async () => {
    const emails = [(await createMember(server)).email, 'unknown@example.com'];

    const pages = await Promise.all(
      emails.map(async (email) => (await submitForm({ email })).text.replaceAll(email, '')),
    );

    expect(pages[0]).toBe(pages[1]);
  });

  it('tells the owner of an address with no account that nothing was deleted', async () => {
    const email = 'nobody@example.com';

    const page = await submitForm({ email, code: await receiveCode(email) }).expect(200);

    expect(page.text).toContain('This address has no account');
  });

  it("names deletion in the email, in the page's language", async () => {
    await submitForm({ email: 'korean@example.com' }, { lang: 'ko' }).expect(200);

    expect(server.mailer.messages.at(-1).subject).toMatch(/계정 삭제 코드: \d{6}/);
  });

  it('shows an invalid address again as text', async () => {
    const page = await submitForm({ email: '"><script>' }).expect(422);

    expect(page.text).toContain('value="&quot;>&lt;script>"');
  });

  it.each(['', 'email=a&email=b', 'code=1', 'email=%00'])(
    'answers the form "%s" with a 422 page',
    async (form) => {
      await submitForm(form).expect(422).expect('Content-Type', /html/);
    },
  );

  it('shows the limit on codes beside the field', async () => {
    const email = 'limited@example.com';
    for (let count = 0; count < 5; count++) await receiveCode(email);

    const page = await submitForm({ email }).expect(429);

    expect(page.text).toContain('Too many tries.');
  });
});
