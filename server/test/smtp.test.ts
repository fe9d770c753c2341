import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createSmtpMailer } from '../src/mail/mailer.js';
import { addAttendee, createMeetup } from './support/factories/meetups.js';
import { createMember } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';
import { startInstance } from './support/sockets.js';

const REFUSED_ADDRESS = 'refused@example.com';
/** The mail server answers for this recipient only when the test calls one of `stalledCallbacks`. */
const STALLED_ADDRESS = 'stalled@example.com';
const stalledCallbacks = [];
const deliveries = [];
const smtpServer = new SMTPServer({
  disabledCommands: ['STARTTLS', 'AUTH'],
  disableReverseLookup: true,
  onRcptTo({ address }, _session, callback) {
    if (address === STALLED_ADDRESS) stalledCallbacks.push(callback);
    else callback(address === REFUSED_ADDRESS ? new Error(`No mailbox ${address}`) : undefined);
  },
  async onData(stream, { envelope }, callback) {
    deliveries.push({ to: envelope.rcptTo.map(({ address }) => address), content: await text(stream) });
    callback();
  },
});
const listener = smtpServer.listen(0, '127.0.0.1');
await once(listener, 'listening');
afterAll(() => smtpServer.close());

const server = setUpTestServer({
  mailer: createSmtpMailer(
    `smtp://127.0.0.1:${listener.address().port}`,
    'Platepin <hello@platepin.example>',
  ),
});

describe('sign-in over SMTP', () => {
  it('delivers a code that opens a session', async () => {
    const email = 'diner@example.com';

    await server.visitor.post('/auth/request').send({ email }).expect(204);

    const [{ to, content }] = deliveries;
    expect(to).toEqual([email]);
    await server.visitor
      .post('/auth/verify')
      .send({ email, code: content.match(/Subject: (\d{6})/)[1] })
      .expect(200);
  });

  it('delivers a code while the mail queue is stalled on a notice', async () => {
    const meetup = await createMeetup(server);
    await addAttendee(server, meetup, await createMember(server, { email: STALLED_ADDRESS }));
    await startInstance(server);
    await vi.waitUntil(() => stalledCallbacks.length > 0, { timeout: 15_000 });
    onTestFinished(() => stalledCallbacks[0]());

    await server.visitor.post('/auth/request').send({ email: 'urgent@example.com' }).expect(204);

    expect(deliveries.at(-1).to).toEqual(['urgent@example.com']);
  });

  it('answers 503 when the mail server refuses', async () => {
    const response = await server.visitor.post('/auth/request').send({ email: REFUSED_ADDRESS });

    expect(response.body).toMatchObject({ status: 503, code: 'mail_unavailable' });
  });

  it('logs a refusal without the address', async () => {
    await server.visitor.post('/auth/request').send({ email: REFUSED_ADDRESS });

    expect(server.logLines.join('')).toContain('EENVELOPE');
    expect(server.logLines.join('')).not.toContain(REFUSED_ADDRESS);
  });
});
