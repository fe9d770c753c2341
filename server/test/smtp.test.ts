import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, describe, expect, it } from 'vitest';
import { createSmtpMailer } from '../src/mail/mailer.js';
import { setUpTestServer } from './support/server.js';

const REFUSED_ADDRESS = 'refused@example.com';
const deliveries = [];
const smtpServer = new SMTPServer({
  disabledCommands: ['STARTTLS', 'AUTH'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, callback) =>
    callback(address === REFUSED_ADDRESS ? new Error(`No mailbox ${address}`) : undefined),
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
