import { addHours } from 'date-fns';

import { createMember, listNearbyPlaces } from './accounts';

/** In Seoul, in 24 hours. The result's `host` is the signed-in account. */
export async function createMeetup(fields = {}) {
  const host = await createMember({ displayName: 'Host' });
  const [place] = await listNearbyPlaces(host);
  const { data: meetup } = await host.http.post('/meetups', {
    placeId: place.id,
    startsAt: addHours(new Date(), 24).toISOString(),
    seats: 3,
    tagIds: ['noodles'],
    language: 'en',
    ...fields,
  });
  return { ...meetup, host, path: `/meetup/${meetup.id}` };
}

export async function addRequester(meetup, displayName = 'Requester') {
  const account = await createMember({ displayName });
  await account.http.post(`/meetups/${meetup.id}/members`);
  return account;
}

export async function addAttendee(meetup) {
  const account = await addRequester(meetup, 'Attendee');
  await meetup.host.http.patch(`/meetups/${meetup.id}/members/${account.user.id}`, { state: 'accepted' });
  return account;
}
