import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../src/clock.js';
import {
  addMember,
  createCrew,
  createOuting,
  fetchBody,
  fetchItems,
  listNotificationKinds,
  sendRsvp,
} from './support/factories/crews.js';
import { getTimeInHours } from './support/factories/meetups.js';
import { createPost } from './support/factories/posts.js';
import { createBlock, createMember } from './support/factories/users.js';
import { collectPagedIds } from './support/pagination.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

async function arrangeOuting(overrides = {}) {
  const crew = await createCrew(server);
  const [creator, member] = [await addMember(server, crew), await addMember(server, crew)];
  return { crew, creator, member, outing: await createOuting(server, crew, creator, overrides) };
}

describe('replies', () => {
  it('shows the creator and the member who replied yes a count of 1', async () => {
    const { creator, member, outing } = await arrangeOuting();

    await sendRsvp(member, outing, 'yes').expect(200);

    for (const viewer of [creator, member]) {
      expect((await fetchBody(viewer, outing.path)).rsvpCounts).toEqual({ yes: 1, no: 0, maybe: 0 });
    }
  });

  it('replaces an earlier reply', async () => {
    const { member, outing } = await arrangeOuting();
    await sendRsvp(member, outing, 'yes');

    const { body } = await sendRsvp(member, outing, 'maybe');

    expect(body).toMatchObject({
      rsvpCounts: { yes: 0, no: 0, maybe: 1 },
      viewerResponse: 'maybe',
      attendeePreview: [],
    });
  });

  it('refuses a reply 3 hours after the start', async () => {
    const { member, outing } = await arrangeOuting();
    server.clock.advance(27 * HOUR_MS);

    expect((await sendRsvp(member, outing, 'yes')).body.code).toBe('outing_done');
  });

  it('counts a blocked member without naming them', async () => {
    const { creator, member, outing } = await arrangeOuting();
    await sendRsvp(member, outing, 'yes');

    await createBlock(server, creator, member);

    expect(await fetchBody(creator, outing.path)).toMatchObject({
      rsvpCounts: { yes: 1 },
      attendeePreview: [],
      rsvps: [],
    });
  });
});

describe('planning', () => {
  it.each([-1, 366 * 24])('refuses a start %i hours ahead', async (hours) => {
    const { creator, outing } = await arrangeOuting();

    const response = await creator.client
      .patch(outing.path)
      .send({ startsAt: getTimeInHours(server, hours) });

    expect(response.body.errors).toHaveProperty('startsAt');
  });

  it("dates the outing in the place's time zone", async () => {
    const { outing } = await arrangeOuting({ startsAt: '2027-01-11T16:00:00Z' });

    expect(outing).toMatchObject({ localDate: '2027-01-12', timeZone: { id: 'Asia/Seoul' } });
  });

  it('tells those who may go, and no one else, about a change', async () => {
    const { crew, creator, member, outing } = await arrangeOuting();
    await sendRsvp(member, outing, 'maybe');

    await creator.client.patch(outing.path).send({ startsAt: getTimeInHours(server, 30) });

    expect(await listNotificationKinds(member)).toEqual(['outing_changed', 'outing_created']);
    expect(await listNotificationKinds(crew.owner)).toEqual(['outing_created']);
  });

  it('sends no notice for an edit that changes nothing', async () => {
    const { crew, creator, outing } = await arrangeOuting();

    await crew.owner.client
      .patch(outing.path)
      .send({ title: outing.title, startsAt: outing.startsAt })
      .expect(200);

    expect(await listNotificationKinds(creator)).toEqual([]);
  });

  it('tells the creator when the owner cancels', async () => {
    const { crew, creator, outing } = await arrangeOuting();

    await crew.owner.client.post(`${outing.path}/cancel`).expect(200);

    expect(await listNotificationKinds(creator)).toEqual(['outing_cancelled']);
  });

  it('hides an outing from a member who has a block with its creator', async () => {
    const { crew, creator, member } = await arrangeOuting();

    await createBlock(server, creator, member);

    expect(await fetchItems(member, `${crew.path}/outings`)).toEqual([]);
  });

  it('lists pinned outings, then the soonest, then the latest past ones', async () => {
    const crew = await createCrew(server);
    const [older, past, soon, later, pinned] = await Promise.all(
      [1, 2, 20, 30, 40].map((hours) =>
        createOuting(server, crew, crew.owner, { startsAt: getTimeInHours(server, hours) }),
      ),
    );
    await crew.owner.client.put(`${pinned.path}/pin`).send({ isPinned: true });
    server.clock.advance(10 * HOUR_MS);

    const ids = await collectPagedIds(crew.owner, `${crew.path}/outings`);

    expect(ids).toEqual([pinned, soon, later, past, older].map(({ id }) => id));
  });
});

describe('reviews', () => {
  async function arrangePastOuting() {
    const context = await arrangeOuting();
    server.clock.advance(72 * HOUR_MS);
    const { placeId, localDate, path } = context.outing;
    return {
      ...context,
      createReview: (author, overrides = {}) =>
        createPost(server, author, { places: [{ placeId }], visitDate: localDate, ...overrides }),
      listReviews: (viewer) => fetchItems(viewer, `${path}/reviews`),
    };
  }

  it("are members' posts at the place on that date", async () => {
    const { creator, member, createReview, listReviews } = await arrangePastOuting();
    const review = await createReview(member);
    await createReview(member, { visitDate: '2027-01-01' });
    await createReview(await createMember(server));

    expect(await listReviews(creator)).toMatchObject([{ id: review.id }]);
  });

  it('leave out a followers-only post for a member who does not follow', async () => {
    const { creator, member, createReview, listReviews } = await arrangePastOuting();

    await createReview(member, { visibility: 'followers' });

    expect(await listReviews(creator)).toEqual([]);
  });

  it('leave out a private post even for its author', async () => {
    const { member, createReview, listReviews } = await arrangePastOuting();

    await createReview(member, { visibility: 'private' });

    expect(await listReviews(member)).toEqual([]);
  });
});
