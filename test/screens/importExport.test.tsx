import { screen, waitFor } from '@testing-library/react-native';

import { pressMapPoint } from '../fakes/FakeMap';
import { createMember, createPost, listNearbyPlaces, positions } from '../support/accounts';
import { enterText, pressControl, renderApp } from '../support/renderApp';

const TAKEOUT_LIST = [
  'Title,Note,URL',
  'Kiosk,,"https://maps.google.com/?q=52.52,13.405"',
  '명동교자,,https://maps.google.com/?cid=1',
  'Lost,,',
].join('\n');

async function importFile(text) {
  const device = await renderApp({ account: await createMember(), path: '/import' });
  device.pickedDocument = { name: 'list.csv', text };
  await pressControl('Choose a file');
}

it('counts the imported rows and those that need a location', async () => {
  await importFile(TAKEOUT_LIST);

  expect(await screen.findByText('1 imported, 2 need a location')).toBeOnTheScreen();
});

it('resolves a row by search', async () => {
  await importFile(TAKEOUT_LIST);

  await pressControl('Find: 명동교자');
  await pressControl(/^명동교자 · Myeongdong Kyoja$/);

  expect(await screen.findByText('2 imported, 1 needs a location')).toBeOnTheScreen();
});

it('pins a row that the search cannot find', async () => {
  await importFile(TAKEOUT_LIST);
  await pressControl('Find: Lost');
  await pressControl('Not listed? Pick on the map');
  await screen.findByTestId('point-map');

  pressMapPoint(positions.berlin);
  await pressControl('Add this place');

  expect(await screen.findByText('2 imported, 1 needs a location')).toBeOnTheScreen();
});

it('names a pin that the file leaves unnamed', async () => {
  await importFile('Title,Note,URL\n,,"https://www.google.com/maps/search/52.52,13.405"');
  await pressControl('Find: Row 1');

  await enterText('Name this place', 'Kiosk');
  await pressControl('Add this place');

  expect(await screen.findByText('1 imported')).toBeOnTheScreen();
});

it('shows the imported place on the map', async () => {
  await importFile(TAKEOUT_LIST);

  await pressControl('Open my map');

  expect(await screen.findByTestId('map-marker-bookmark')).toBeOnTheScreen();
});

it('names the cause when a file cannot be read', async () => {
  await importFile('{"features": [');

  expect(await screen.findByText(/damaged or cut short/)).toBeOnTheScreen();
});

it('hands the exported map to the share sheet', async () => {
  const account = await createMember();
  const [place] = await listNearbyPlaces(account);
  await createPost(account, [place]);
  const device = await renderApp({ account, path: '/import' });

  await pressControl(/Export as KML/);

  await waitFor(() => expect(device.sharedFiles[0]?.bytes.toString()).toContain(place.nameOriginal));
});
