import { addHours } from 'date-fns';

import { createMember, listNearbyPlaces } from './accounts';

/** An open crew in Seoul. The result's `owner` is the signed-in account, and `place` is a place to share. */
export async function createCrew(fields = {}) {
  const owner = await createMember({ displayName: 'Founder' });
  const [place] = await listNearbyPlaces(owner);
  const { data: crew } = await owner.http.post('/crews', {
    name: 'Test crew',
    regionId: 'KR-11',
    joinMode: 'open',
    ...fields,
  });
  return { ...crew, owner, place, path: `/crew/${crew.id}` };
}

/** A member of an open crew, or a requester of any other. */
export async function addCrewMember(crew, displayName = 'Mate') {
  const account = await createMember({ displayName });
  await account.http.post(`/crews/${crew.id}/members`);
  return account;
}

export async function createOuting(crew) {
  const input = {
    title: 'Mandu night',
    placeId: crew.place.id,
    startsAt: addHours(new Date(), 24).toISOString(),
  };
  return (await crew.owner.http.post(`/crews/${crew.id}/outings`, input)).data;
}

export function shareSpot(crew) {
  return crew.owner.http.put(`/crews/${crew.id}/spots/${crew.place.id}`, { note: 'Go early' });
}
