import { once } from 'node:events';
import { createServer } from 'node:net';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createSmtpMailer } from '../../src/mail/mailer.js';
import { addAttendee, cancelMeetup, createMeetup } from '../support/factories/meetups.js';
import { setUpTestServer } from '../support/server.js';

const server = setUpTestServer();

/** Until the returned function is called, mail goes to an SMTP server that closes every connection. */
async function startMailOutage() {
  const smtpStub = createServer((socket) => socket.end('421 Service not available\r\n')).listen(
    0,
    '127.0.0.1',
  );
  await once(smtpStub, 'listening');
  const mailer = createSmtpMailer(`smtp://127.0.0.1:${smtpStub.address().port}`, 'hello@platepin.example');
  const sendSpy = vi.spyOn(server.mailer, 'send').mockImplementation(mailer.send);
  onTestFinished(() => {
    smtpStub.close();
    sendSpy.mockRestore();
  });
  return () => sendSpy.mockRestore();
}

const requestCode = (email: string) => server.visitor.post('/auth/request').send({ email });

describe('an SMTP outage', () => {
  it("spends none of an address's codes", async () => {
    const endOutage = await startMailOutage();
    for (let index = 0; index < 16; index += 1) await requestCode('retry@example.com').expect(503);

    endOutage();

    await requestCode('retry@example.com').expect(204);
  });

  it('keeps the code that was delivered earlier', async () => {
    const email = 'earlier@example.com';
    await requestCode(email);
    const [code] = server.mailer.messages.at(-1).subject.match(/\d{6}/);
    const endOutage = await startMailOutage();

    await requestCode(email).expect(503);
    endOutage();

    await server.visitor.post('/auth/verify').send({ email, code }).expect(200);
  });

  it('delays the email about a cancelled meetup until it ends', async () => {
    const meetup = await createMeetup(server);
    const attendee = await addAttendee(server, meetup);
    await server.runJobs();
    const endOutage = await startMailOutage();
    await cancelMeetup(meetup).expect(200);
    await server.runJobs();
    server.mailer.messages.length = 0;

    endOutage();
    await sql`
      SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
      FROM graphile_worker.jobs WHERE attempts > 0`.execute(server.database);
    await server.runJobs();

    expect(server.mailer.messages).toMatchObject([{ to: attendee.email }]);
  });
});
