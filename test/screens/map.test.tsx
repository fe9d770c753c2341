import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { dragMapCamera, getMapState, pressMapPoint } from '../fakes/FakeMap';
import { createMember, createPost, listNearbyPlaces, positions } from '../support/accounts';
import { enterText, pressControl, renderApp } from '../support/renderApp';

const findChip = (name, state = {}) => screen.findByRole('checkbox', { name, ...state });
const getResults = () => within(screen.getByTestId('map-results'));
const findPlaceSheet = async () => within(await screen.findByTestId('place-sheet'));
const listOwnMarkers = () => getMapState().markers.filter(({ kind }) => kind === 'own');

/** Posts at a tapped point and resolves to its place. */
async function postAtPoint(account, name, point, visibility = 'private') {
  const post = await createPost(account, [], { places: [{ name, ...point }], visibility });
  return post.places[0];
}

describe('discovery', () => {
  it('lists under New only the places first seen within 30 days', async () => {
    const account = await createMember();
    const name = `Stall ${randomUUID().slice(0, 8)}`;
    await postAtPoint(await createMember(), name, { lat: 37.5639, lng: 126.9855 }, 'public');
    const baselinePlace = (await listNearbyPlaces(account)).find(({ source }) => source === 'seed');
    await renderApp({ account });
    await screen.findByTestId('map-results');
    await getResults().findByText(baselinePlace.nameOriginal, { exact: false });

    await pressControl('New', 'checkbox');

    expect(await getResults().findByText(name, { exact: false })).toBeOnTheScreen();
    expect(getResults().queryByText(baselinePlace.nameOriginal, { exact: false })).toBeNull();
  });

  it('disables the chips with a note in Berlin', async () => {
    await renderApp({ account: await createMember(), position: positions.berlin });

    expect(await screen.findByText(/cover Korea, Japan and Southeast Asia/)).toBeOnTheScreen();
    for (const name of ['New', 'Popular', 'Nearby']) expect(await findChip(name)).toBeDisabled();
  });

  it('enables the chips when the map moves from Berlin to Tokyo', async () => {
    await renderApp({ account: await createMember(), position: positions.berlin });
    await findChip('Nearby', { disabled: true });

    dragMapCamera({ center: positions.tokyo });

    await findChip('Nearby', { disabled: false });
    expect(await getResults().findAllByText(/Tokyo/)).not.toEqual([]);
  });

  it('explains an empty Popular list and offers Nearby', async () => {
    await renderApp({ account: await createMember(), position: { lat: 38.2, lng: 128.3 } });
    await pressControl('Popular', 'checkbox');
    await screen.findByText(/Nobody posted publicly in this area/);

    await pressControl('Show nearby places');

    expect(await findChip('Nearby')).toBeChecked();
  });

  it('replaces the results when the user searches a moved map', async () => {
    const account = await createMember();
    const gangnam = { lat: 37.52, lng: 127.035 };
    const [gangnamPlace] = await listNearbyPlaces(account, gangnam);
    await renderApp({ account });
    await screen.findAllByTestId('map-marker-nearby');

    dragMapCamera({ center: gangnam });
    await pressControl('Search this area');

    expect(await getResults().findByText(gangnamPlace.nameOriginal, { exact: false })).toBeOnTheScreen();
  });
});

describe('without location permission', () => {
  it('centres on the home region and links to the settings', async () => {
    const account = await createMember({ homeRegionId: 'JP-13' });
    const device = await renderApp({ account, permission: 'denied' });

    await pressControl('Open settings');

    const { lat, lng } = account.user.homeRegion;
    expect(getMapState().camera.center).toEqual({ lat, lng });
    expect(device.settingsOpenCount).toBe(1);
  });
});

describe('own pins', () => {
  it('lists two shops at one point with their visit counts after one press', async () => {
    const account = await createMember();
    const noodleShop = await postAtPoint(account, 'Upstairs noodles', positions.berlin);
    await createPost(account, [noodleShop], { visibility: 'private' });
    await createPost(account, [noodleShop], { visibility: 'private' });
    await postAtPoint(account, 'Basement bar', positions.berlin);
    await renderApp({ account, position: positions.berlin });

    fireEvent.press(await screen.findByTestId('map-marker-own'));

    const sheet = await findPlaceSheet();
    expect(sheet.getByRole('button', { name: /Upstairs noodles/ })).toHaveTextContent(/3 visits/);
    expect(sheet.getByRole('button', { name: /Basement bar/ })).toHaveTextContent(/1 visit$/);
  });

  it('shows a long name in full on the place sheet', async () => {
    const account = await createMember();
    const name = 'The old noodle shop behind the night market by the river, second floor';
    const place = await postAtPoint(account, name, positions.berlin);

    await renderApp({ account, path: `/?focusPlaceId=${place.id}` });

    expect((await findPlaceSheet()).getByText(name)).toHaveProp('numberOfLines', 0);
  });

  it('closes the place sheet with the back button', async () => {
    const account = await createMember();
    const [place] = await listNearbyPlaces(account);
    const device = await renderApp({ account, path: `/?focusPlaceId=${place.id}` });
    await findPlaceSheet();

    await device.pressBackButton();

    expect(screen.queryByTestId('place-sheet')).toBeNull();
  });

  it('opens the place of focusPlaceId with its visits, and closes it on a press beside it', async () => {
    const account = await createMember();
    const [place] = await listNearbyPlaces(account, positions.tokyo);
    await createPost(account, [place], { visibility: 'private' });
    await createPost(account, [place], { visibility: 'private' });

    await renderApp({ account, path: `/?focusPlaceId=${place.id}` });

    expect(await (await findPlaceSheet()).findAllByTestId('visit')).toHaveLength(2);
    expect(getMapState().camera.center).toEqual({ lat: place.lat, lng: place.lng });
    pressMapPoint(positions.tokyo);
    expect(screen.queryByTestId('place-sheet')).toBeNull();
  });

  it('draws only the pins that match the search of the own map', async () => {
    const account = await createMember();
    await postAtPoint(account, 'Currywurst stand', positions.berlin);
    await postAtPoint(account, 'Bakery', { ...positions.berlin, lng: 13.409 });
    await renderApp({ account, position: positions.berlin });
    await waitFor(() => expect(listOwnMarkers()).toHaveLength(2));

    await enterText(/^Search/, 'curry');

    await waitFor(() => expect(listOwnMarkers()).toMatchObject([{ accessibilityLabel: 'Currywurst stand' }]));
  });

  it('draws the pins on both sides of the 180° meridian in one narrow view', async () => {
    const account = await createMember();
    await postAtPoint(account, 'West', { lat: -16.8, lng: 179.99 });
    await postAtPoint(account, 'East', { lat: -16.8, lng: -179.99 });
    await renderApp({ account, position: { lat: -16.8, lng: 179.99 } });
    await screen.findByTestId('map-marker-own');

    dragMapCamera({ center: { lat: -16.8, lng: 180 }, zoom: 14 });

    expect(listOwnMarkers()).toHaveLength(2);
    expect(getResults().getByRole('button', { name: /East/ })).toHaveTextContent(/2\.1 km/);
  });

  it('lists the own map while offline', async () => {
    const account = await createMember();
    await postAtPoint(account, 'Home kitchen', positions.seoul);
    const device = await renderApp({ account });
    await screen.findByTestId('map-marker-own');

    await device.setOnline(false);

    expect(await findChip('My map')).toBeChecked();
    expect(getResults().getByText('Home kitchen')).toBeOnTheScreen();
  });
});
