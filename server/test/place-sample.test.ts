import { beforeEach, describe, expect, it } from 'vitest';
import { createPlace, MYEONGDONG, SHIBUYA } from './support/factories/places.js';
import { createMember, type Member } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();
let member: Member;
beforeEach(async () => {
  member = await createMember(server);
});

async function getSampleIds(query: object) {
  const { body } = await member.client.get('/places/sample').query(query).expect(200);
  return body.items.map(({ id }: { id: string }) => id);
}

describe('GET /places/sample', () => {
  it('prefers an outlying place to most of a crowd at the centre', async () => {
    for (let index = 0; index < 60; index++) {
      await createPlace(server, { lat: MYEONGDONG.lat + index * 1e-6 });
    }
    const outlier = await createPlace(server, { lat: MYEONGDONG.lat + 0.007 });

    const ids = await getSampleIds({ ...MYEONGDONG, radius: 1000 });

    expect(ids).toContain(outlier.id);
    expect(ids.length).toBeLessThan(10);
  });

  it('leaves out a place beyond the radius', async () => {
    await createPlace(server, { ...SHIBUYA, lat: SHIBUYA.lat + 0.0095 });

    expect(await getSampleIds({ ...SHIBUYA, radius: 1000 })).toEqual([]);
  });

  it('leaves out a tapped place that no public post uses', async () => {
    const home = { lat: 35.1, lng: 129.04 };
    await createPlace(server, { ...home, source: 'user' });

    expect(await getSampleIds({ ...home, radius: 1000 })).toEqual([]);
  });

  it('finds a place across the 180° meridian', async () => {
    const { id } = await createPlace(server, { lat: -16.8, lng: -179.99 });

    expect(await getSampleIds({ lat: -16.8, lng: 179.99, radius: 3000 })).toEqual([id]);
  });

  it('answers at a pole', async () => {
    expect(await getSampleIds({ lat: 90, lng: 0, radius: 50_000 })).toEqual([]);
  });
});
