import { screen, waitFor } from '@testing-library/react-native';

import { flushPersistedQueries } from '@/api/persistedQueries';

import { createMember, createPost, listNearbyPlaces } from '../support/accounts';
import { enterText, pressControl, renderApp, restartApp } from '../support/renderApp';

let account;
let firstPlace;
let secondPlace;

beforeEach(async () => {
  account = await createMember();
  [firstPlace, secondPlace] = (await listNearbyPlaces(account)).filter(({ source }) => source === 'seed');
});

const findPlaceName = (place) => screen.findByText(place.nameOriginal, { exact: false });
const queryPlaceName = (place) => screen.queryByText(place.nameOriginal, { exact: false });
const openProfile = () => renderApp({ account, path: '/profile' });

describe('diary', () => {
  it('reads "No meals logged yet" for a new member', async () => {
    await openProfile();

    expect(await screen.findByText('No meals logged yet')).toBeOnTheScreen();
  });

  it('shows a meal on its visit date', async () => {
    await createPost(account, [firstPlace], { visitDate: '2024-02-29' });
    await createPost(account, [secondPlace], { visitDate: '2024-02-01' });
    await openProfile();

    await pressControl(/^[A-Z][a-z]+ \d{4}$/);
    await pressControl(/February 2024/, 'radio');
    await pressControl('Thursday, February 1 · 1 meal', 'radio');

    expect(await findPlaceName(secondPlace)).toBeOnTheScreen();
    expect(queryPlaceName(firstPlace)).toBeNull();
  });

  it('opens the editor on the chosen day', async () => {
    await createPost(account, [firstPlace], { visitDate: '2024-02-29' });
    await openProfile();
    await pressControl(/^[A-Z][a-z]+ \d{4}$/);
    await pressControl(/February 2024/, 'radio');
    await pressControl('Wednesday, February 14', 'radio');

    await pressControl('Log a meal on Wednesday, February 14');

    expect(await screen.findByText(/Feb 14/)).toBeOnTheScreen();
  });

  it('searches meals offline after a restart', async () => {
    await createPost(account, [firstPlace], { dishes: ['ラーメン'] });
    await createPost(account, [secondPlace]);
    const device = await openProfile();
    await screen.findByLabelText('Previous month');
    await flushPersistedQueries();
    await device.setOnline(false);
    await restartApp(device, '/profile');

    await pressControl('Search and list meals');
    await enterText('Search your meals', 'らーめん');

    await waitFor(() => expect(queryPlaceName(secondPlace)).toBeNull());
    expect(await findPlaceName(firstPlace)).toBeOnTheScreen();
  });
});

it('counts the visited places in the word order of the language', async () => {
  await createPost(account, [firstPlace, secondPlace]);

  await renderApp({ account, path: '/profile', language: 'ko' });

  expect(await screen.findByText('장소 2')).toBeOnTheScreen();
});
