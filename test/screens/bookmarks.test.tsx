import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { flushPersistedQueries } from '@/api/persistedQueries';
import { setSession } from '@/stores/sessionStore';

import { createMember, createPost, listNearbyPlaces, positions } from '../support/accounts';
import { injectFault } from '../support/faultProxy';
import {
  enterText,
  pressConfirmationButton,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';

let account;
let firstPlace;
let secondPlace;

beforeEach(async () => {
  account = await createMember();
  [firstPlace, secondPlace] = (await listNearbyPlaces(account)).filter(({ source }) => source === 'seed');
});

const getAddLabel = (place) => `Add ${place.nameOriginal} to Want to go`;
const getRemoveLabel = (place) => `Remove ${place.nameOriginal} from Want to go`;

function waitForServerBookmarks(expectedBookmarks) {
  return waitFor(async () =>
    expect((await account.http.get('/bookmarks')).data.items).toMatchObject(expectedBookmarks),
  );
}

async function writeNote(text) {
  await pressControl('Add a note');
  await enterText('Note', text);
  await pressControl('Save');
}

async function openPlaceOffline(place, label = getAddLabel(place)) {
  const device = await renderApp({ account, path: `/place/${place.id}` });
  await screen.findByLabelText(label);
  await device.setOnline(false);
  return device;
}

async function openOwnMapTab() {
  await renderApp({ account, path: '/profile' });
  await screen.findByRole('tab', { name: 'Diary' });
  // On Android the tab bar below has a second tab with this name.
  await act(async () => void fireEvent.press(screen.getAllByRole('tab', { name: 'Map' })[0]));
}

describe('want to go', () => {
  it('saves a place with one press and takes a note', async () => {
    await renderApp({ account, path: `/place/${firstPlace.id}` });

    await pressControl(getAddLabel(firstPlace));
    await writeNote('Go early');

    await waitForServerBookmarks([{ placeId: firstPlace.id, note: 'Go early' }]);
  });

  it('reverts the button and says why when the server refuses', async () => {
    const author = await createMember();
    const post = await createPost(author, [], { places: [{ name: 'Kiosk', ...positions.berlin }] });
    const [place] = post.places;
    const device = await openPlaceOffline(place);
    await pressControl(getAddLabel(place));
    await author.http.delete(`/posts/${post.id}`);

    await device.setOnline(true);

    expect(await screen.findAllByText(/It may have been removed/)).not.toEqual([]);
    await waitFor(() => expect(screen.queryByLabelText(getRemoveLabel(place))).toBeNull());
  });

  it('asks before removing a bookmark that has a note', async () => {
    await account.http.put(`/bookmarks/${firstPlace.id}`, { note: 'Go early' });
    await openOwnMapTab();

    await pressControl(getRemoveLabel(firstPlace));
    await pressConfirmationButton('Remove');

    expect(await screen.findByText('Your map starts here')).toBeOnTheScreen();
  });

  it('picks the bookmark that has not been visited', async () => {
    await account.http.put(`/bookmarks/${firstPlace.id}`);
    await account.http.put(`/bookmarks/${secondPlace.id}`);
    await createPost(account, [firstPlace]);
    await openOwnMapTab();
    await screen.findByText('2 places');
    await pressControl('Want to go', 'checkbox');

    await pressControl('Pick for me');

    expect(await screen.findByText('The only place on your list within 3 km.')).toBeOnTheScreen();
    expect(screen.queryByText(firstPlace.nameOriginal, { exact: false })).toBeNull();
  });
});

describe('a bookmark made offline', () => {
  it('is on the map after a restart', async () => {
    const device = await openPlaceOffline(firstPlace);
    await pressControl(getAddLabel(firstPlace));
    await flushPersistedQueries();

    await restartApp(device);

    expect(await screen.findByTestId('map-marker-bookmark')).toBeOnTheScreen();
  });

  it('reaches the server with its note on reconnect', async () => {
    const device = await openPlaceOffline(firstPlace);
    await pressControl(getAddLabel(firstPlace));
    await writeNote('Go early');
    await restartApp(device);

    await device.setOnline(true);

    await waitForServerBookmarks([{ placeId: firstPlace.id, note: 'Go early' }]);
  });

  it('loses the note of the bookmark that was removed before it', async () => {
    await account.http.put(`/bookmarks/${firstPlace.id}`, { note: 'Go early' });
    const device = await openPlaceOffline(firstPlace, getRemoveLabel(firstPlace));
    await pressControl(getRemoveLabel(firstPlace));
    await pressConfirmationButton('Remove');
    await pressControl(getAddLabel(firstPlace));

    await device.setOnline(true);

    await waitForServerBookmarks([{ note: '' }]);
  });

  it('is not shown to the next account on the phone', async () => {
    const { token, user } = await createMember();
    const device = await openPlaceOffline(firstPlace);
    await pressControl(getAddLabel(firstPlace));

    await act(async () => setSession({ token, userId: user.id, isOnboarded: true }));
    await device.setOnline(true);

    expect(await screen.findByLabelText(getAddLabel(firstPlace))).toBeOnTheScreen();
  });
});

it.each(['lostRequest', 408, 503])('sends a bookmark again after %s', async (fault) => {
  await renderApp({ account, path: `/place/${firstPlace.id}` });
  await injectFault('PUT', fault);

  await pressControl(getAddLabel(firstPlace));

  await waitForServerBookmarks([{ placeId: firstPlace.id }]);
});

it('sends a removal made offline on reconnect', async () => {
  await account.http.put(`/bookmarks/${firstPlace.id}`);
  const device = await openPlaceOffline(firstPlace, getRemoveLabel(firstPlace));
  await pressControl(getRemoveLabel(firstPlace));

  await device.setOnline(true);

  await waitForServerBookmarks([]);
});
