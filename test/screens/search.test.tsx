import { screen, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { getDistanceM } from '@/utils/geo';

import { getMapState } from '../fakes/FakeMap';
import { createMember, createPost, listNearbyPlaces, positions } from '../support/accounts';
import { enterText, pressControl, renderApp, restartApp } from '../support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const enterQuery = (text) => enterText('Search a dish or a place', text);

async function findPlace(account, q) {
  return (await account.http.get('/places/search', { params: { q, ...positions.seoul } })).data.items[0];
}

describe('search', () => {
  it('finds the places of a Korean dish, with English names and the dish card', async () => {
    await renderApp({ account: await createMember(), path: '/search' });

    await enterQuery('냉면');

    expect(await screen.findByRole('heading', { name: 'Naengmyeon' })).toBeOnTheScreen();
    expect(screen.getAllByText(/냉면 · .*(Naengmyeon|Cold Noodles)/)).not.toEqual([]);
  });

  it('names the spelling that it searched instead', async () => {
    await renderApp({ account: await createMember(), path: '/search' });

    await enterQuery('bibimbab');

    expect(await screen.findByText('Showing results for “bibimbap”')).toBeOnTheScreen();
  });

  it('moves the map to the area of the query', async () => {
    await renderApp({ account: await createMember(), path: '/search' });
    await enterQuery('ramen in Shibuya');

    await pressControl(/^Show Shibuya.* on the map/);

    expect(getDistanceM(getMapState().camera.center, positions.tokyo)).toBeLessThan(3000);
  });

  it('marks a result that the member has visited', async () => {
    const account = await createMember();
    await createPost(account, [await findPlace(account, '명동교자')], { visibility: 'private' });
    await renderApp({ account, path: '/search' });

    await enterQuery('Myeongdong Kyoja');

    await screen.findByRole('button', { name: 'Map' });
    expect(await screen.findByRole('button', { name: /1 visit/ })).toHaveTextContent(/명동교자/);
  });

  it('remembers a search after a restart', async () => {
    const device = await renderApp({ account: await createMember(), path: '/search' });
    await pressControl('cold noodles');

    await restartApp(device, '/search');

    expect(await screen.findByRole('button', { name: 'Remove cold noodles' })).toBeOnTheScreen();
  });

  it('finds a bookmarked place offline', async () => {
    const account = await createMember();
    await account.http.put(`/bookmarks/${(await findPlace(account, '하동관')).id}`);
    const device = await renderApp({ account });
    await screen.findByTestId('map-marker-bookmark');
    await device.setOnline(false);
    await restartApp(device, '/search');

    await enterQuery('Hadongkwan');

    await screen.findByText('On this phone');
    expect(screen.getByRole('button', { name: /Want to go/ })).toHaveTextContent(/하동관/);
  });

  it('offers a retry offline and searches again on reconnect', async () => {
    const device = await renderApp({ account: await createMember(), path: '/search' });
    await screen.findByText('What are you craving?');
    await device.setOnline(false);
    await enterQuery('냉면');
    await screen.findByRole('button', { name: 'Retry' });

    await device.setOnline(true);

    expect(await screen.findByRole('heading', { name: 'Naengmyeon' })).toBeOnTheScreen();
  });
});

describe('place detail', () => {
  it('shows a Japanese name with its English translation', async () => {
    const account = await createMember();
    const places = await listNearbyPlaces(account, positions.tokyo);
    const place = places.find(({ nameOriginal }) => /\p{Script=Han}/u.test(nameOriginal));

    await renderApp({ account, path: `/place/${place.id}` });

    expect(place.nameTranslations.en).toMatch(/^[A-Z]/);
    expect(await screen.findByText(`${place.nameOriginal} · ${place.nameTranslations.en}`)).toBeOnTheScreen();
  });

  it('says that a seed place is model-compiled and approximate, and finds it by name in Naver Map', async () => {
    const account = await createMember();
    const place = await findPlace(account, '명동교자');
    const device = await renderApp({ account, path: `/place/${place.id}` });
    await screen.findByText(/compiled by an AI model.*The pin is approximate/);

    await pressControl('Directions');
    await pressControl('Naver Map');

    expect(device.openedUrls).toEqual([
      expect.stringContaining(`nmap://search?query=${encodeURIComponent(place.nameOriginal)}`),
    ]);
  });

  it('shows the driver the name and area in the local language, and copies them', async () => {
    const account = await createMember();
    const place = await findPlace(account, '명동교자');
    await renderApp({ account, path: `/place/${place.id}` });

    await pressControl('Show the driver');
    await pressControl('Copy name and address');

    expect(within(screen.getByTestId('taxi-card')).getByText('이곳으로 가 주세요.')).toBeOnTheScreen();
    expect(setStringAsync).toHaveBeenCalledWith(expect.stringMatching(/^명동교자.*\n서울/));
  });

  it('asks before discarding a corrected name', async () => {
    const account = await createMember();
    await renderApp({ account, path: `/place/${(await findPlace(account, '명동교자')).id}` });
    await pressControl('Suggest a correction');
    await enterText('Name in English', 'Kyoja');

    await pressControl('Close');

    expect(await screen.findByTestId('confirmation')).toBeOnTheScreen();
  });

  it('opens a search result after the connection is lost', async () => {
    const device = await renderApp({ account: await createMember(), path: '/search' });
    await enterQuery('Myeongdong Kyoja');
    await screen.findByRole('button', { name: 'Map' });
    await device.setOnline(false);

    await pressControl(/^명동교자 · Myeongdong Kyoja$/);

    expect(await screen.findByRole('button', { name: 'Show the driver' })).toBeOnTheScreen();
  });

  it('opens a visited place after a cold start offline', async () => {
    const account = await createMember();
    const place = await findPlace(account, '명동교자');
    await createPost(account, [place], { visibility: 'private' });
    const device = await renderApp({ account });
    await screen.findByTestId('map-marker-own');
    await device.setOnline(false);

    await restartApp(device, `/place/${place.id}`);

    expect(await screen.findByText('Your visits')).toBeOnTheScreen();
  });
});
