import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { notify } from '../src/modules/notifications/service.js';
import { listInbox } from './support/factories/notifications.js';
import { createPlace } from './support/factories/places.js';
import { createBlock, createMember, type Member } from './support/factories/users.js';
import { countQueries } from './support/query-count.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

describe('a cancellation notice', () => {
  async function cancelMeetup(
    recipients: Member[],
    actorId: string | null = null,
    database = server.database,
  ) {
    const place = await createPlace(server, {
      nameOriginal: '명동교자',
      nameTranslations: { en: 'Myeongdong Kyoja' },
    });
    await notify(database, {
      kind: 'meetup_cancelled',
      recipientIds: recipients.map(({ id }) => id),
      actorId,
      subject: { type: 'meetup', id: randomUUID(), placeId: place.id, visitDate: '2027-01-12' },
      now: server.clock.now(),
    });
  }

  it("is emailed in the recipient's language", async () => {
    const member = await createMember(server, { language: 'ko' });

    await cancelMeetup([member]);

    await server.runJobs();
    expect(server.mailer.messages.filter(({ to }) => to === member.email)).toMatchObject([
      { subject: '모임이 취소됐어요', text: expect.stringContaining('1월 12일 · 명동교자\n') },
    ]);
  });

  it("outlasts the meetup and the host's account", async () => {
    const [host, member] = [await createMember(server), await createMember(server)];
    await cancelMeetup([member], host.id);

    await server.database.deleteFrom('users').where('id', '=', host.id).execute();

    expect(await listInbox(member)).toMatchObject([{ body: 'Jan 12 · 명동교자 · Myeongdong Kyoja' }]);
  });

  it('arrives with the meetups switch off', async () => {
    const member = await createMember(server);
    await member.client.patch('/me/notification-settings').send({ meetups: false });

    await cancelMeetup([member]);

    expect(await listInbox(member)).toHaveLength(1);
  });

  it('is not written across a block', async () => {
    const [host, member] = [await createMember(server), await createMember(server)];
    await createBlock(server, member, host);

    await cancelMeetup([member], host.id);

    expect(await listInbox(member)).toEqual([]);
  });

  it('takes three queries for any number of recipients', async () => {
    const members = await Promise.all(Array.from({ length: 20 }, () => createMember(server)));

    expect(await countQueries(server, (database) => cancelMeetup(members, null, database))).toBe(3);
  });
});
