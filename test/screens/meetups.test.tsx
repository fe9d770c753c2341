import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDays, addMinutes } from 'date-fns';
import { RefreshControl } from 'react-native';

import { createMember, listNearbyPlaces, positions } from '../support/accounts';
import { addAttendee, addRequester, createMeetup } from '../support/meetups';
import { moveToPastDate } from '../support/serverScripts';
import { enterText, pressControl, renderApp, restartApp } from '../support/renderApp';

const getSeoulClock = (instant) => addMinutes(instant, 540).toISOString().slice(0, 16);

async function openForm() {
  const account = await createMember();
  const [place] = await listNearbyPlaces(account);
  await renderApp({ account, path: `/place/${place.id}` });
  await pressControl('Host a meetup here');
  return account;
}

async function pickStart(wallClock) {
  for (const name of [/^Date:/, /^Time:/]) {
    await pressControl(name);
    await enterText('Picker value', wallClock);
  }
}

async function confirmSafety() {
  await pressControl('I’m 18 or over', 'checkbox');
  await pressControl('Continue');
}

describe('creating a meetup', () => {
  it('states the 1-hour minimum for a start in 30 minutes', async () => {
    const account = await openForm();
    await pickStart(getSeoulClock(addMinutes(new Date(), 30)));

    await pressControl('Create meetup');
    await confirmSafety();

    expect(await screen.findByText('Choose a time at least 1 hour from now.')).toBeOnTheScreen();
    expect((await account.http.get('/me/meetups')).data.items).toEqual([]);
  });

  it("saves the entered time in the place's zone", async () => {
    const account = await openForm();
    const date = getSeoulClock(addDays(new Date(), 5)).slice(0, 10);
    await pickStart(`${date}T19:00`);

    await pressControl('Create meetup');
    await confirmSafety();

    expect(await screen.findByRole('button', { name: 'Cancel meetup' })).toBeOnTheScreen();
    expect((await account.http.get('/me/meetups')).data.items).toMatchObject([
      { startsAt: `${date}T10:00:00.000Z` },
    ]);
  });

  it('starts with the tags of what the place serves', async () => {
    const account = await createMember({ adultConfirmed: true });
    const place = (await listNearbyPlaces(account)).find(({ categoryIds }) =>
      categoryIds.includes('noodles'),
    );
    await renderApp({ account, path: '/meetup/new' });
    await pressControl('Choose a place');
    await pressControl(new RegExp(place.nameOriginal));

    await pressControl('Create meetup');

    await screen.findByRole('button', { name: 'Cancel meetup' });
    expect((await account.http.get('/me/meetups')).data.items[0].tagIds).toContain('noodles');
  });
});

describe('a meetup', () => {
  it('becomes full when the host accepts the last seat, and blocks further requests', async () => {
    const meetup = await createMeetup({ seats: 3 });
    await addAttendee(meetup);
    await addRequester(meetup, 'Second');
    const device = await renderApp({ account: meetup.host, path: meetup.path });

    await pressControl('Accept Second');

    expect(await screen.findByText('Full')).toBeOnTheScreen();
    const { token, user } = await createMember();
    device.session = { token, userId: user.id, isOnboarded: true };
    await restartApp(device, meetup.path);
    expect(await screen.findByText('This meetup is full.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Request to join' })).toBeNull();
  });

  it('stores the age confirmation on the account before the first request', async () => {
    const account = await createMember();
    await renderApp({ account, path: (await createMeetup()).path });
    await pressControl('Request to join');

    await confirmSafety();

    await screen.findByRole('button', { name: 'Withdraw request' });
    expect((await account.http.get('/me')).data.adultConfirmed).toBe(true);
  });

  it('asks for no age confirmation on the new phone of a member who has confirmed', async () => {
    const account = await createMember({ adultConfirmed: true });
    await renderApp({ account, path: (await createMeetup()).path });

    await pressControl('Request to join');

    expect(await screen.findByRole('button', { name: 'Withdraw request' })).toBeOnTheScreen();
  });

  it("drops a withdrawn request from the host's open screen", async () => {
    const meetup = await createMeetup();
    const requester = await addRequester(meetup);
    await renderApp({ account: meetup.host, path: meetup.path });
    await screen.findByRole('button', { name: 'Accept Requester' });

    await requester.http.patch(`/meetups/${meetup.id}/members/${requester.user.id}`, { state: 'left' });

    expect(await screen.findByText(/^No requests waiting/)).toBeOnTheScreen();
  });

  it('opens the calendar with its start and time zone', async () => {
    const meetup = await createMeetup();
    const device = await renderApp({ account: meetup.host, path: meetup.path });

    await pressControl('Add to calendar');

    expect(device.calendarEvents).toMatchObject([
      { startDate: new Date(meetup.startsAt), timeZone: 'Asia/Seoul' },
    ]);
  });

  it('opens the post editor with its place and date once it is done', async () => {
    const meetup = await createMeetup();
    await moveToPastDate('meetups', meetup.id, '2026-03-14');
    await renderApp({ account: meetup.host, path: meetup.path });

    await pressControl('Post this meal');

    expect(await screen.findByRole('button', { name: 'Visited' })).toHaveTextContent(/Mar 14, 2026/);
    expect(screen.getByText(new RegExp(meetup.place.nameOriginal))).toBeOnTheScreen();
  });
});

it('shows a newly taken seat after a pull to refresh', async () => {
  const meetup = await createMeetup();
  await renderApp({ account: await createMember(), path: meetup.path });
  await screen.findByText('At the table · 1/3');
  await addAttendee(meetup);

  await act(async () => fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh'));

  expect(await screen.findByText('At the table · 2/3')).toBeOnTheScreen();
});

describe('the Meetups tab', () => {
  it('lists the home region without location permission', async () => {
    await createMeetup();

    await renderApp({
      account: await createMember(),
      path: '/meetups',
      position: positions.berlin,
      permission: 'denied',
    });

    expect(await screen.findByText('Location is off, so these are near Seoul.')).toBeOnTheScreen();
    expect(await screen.findAllByText(/\d+% match/)).not.toEqual([]);
  });

  it('offers a retry while offline', async () => {
    await renderApp({ account: await createMember(), path: '/meetups', isOnline: false });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
