import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushPersistedQueries } from '@/api/persistedQueries';

import { createMember, createPost, listNearbyPlaces } from '../support/accounts';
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

const findPlaceName = (place) => screen.findByText(place.nameOriginal, { exact: false });
const queryPlaceName = (place) => screen.queryByText(place.nameOriginal, { exact: false });
const listBookmarks = async () => (await account.http.get('/bookmarks')).data.items;
const openProfile = () => renderApp({ account, path: '/profile' });

// On Android the tab bar below has a second tab with this name.
async function openMapTab() {
  await screen.findByRole('tab', { name: 'Diary' });
  await act(async () => void fireEvent.press(screen.getAllByRole('tab', { name: 'Map' })[0]));
}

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

    expect(await findPlaceName(firstPlace)).toBeOnTheScreen();
    expect(queryPlaceName(secondPlace)).toBeNull();
  });
});

describe('want to go', () => {
  it('saves a place with one press and takes a note', async () => {
    await renderApp({ account, path: `/place/${firstPlace.id}` });

    await pressControl(`Add ${firstPlace.nameOriginal} to Want to go`);
    await pressControl('Add a note');
    await enterText('Note', 'Go early');
    await pressControl('Save');

    expect(await screen.findByLabelText('Edit note: Go early')).toBeOnTheScreen();
    expect(await listBookmarks()).toMatchObject([{ placeId: firstPlace.id, note: 'Go early' }]);
  });

  it('reverts the button when the save fails', async () => {
    const device = await renderApp({ account, path: `/place/${firstPlace.id}` });
    const label = `Add ${firstPlace.nameOriginal} to Want to go`;
    await screen.findByLabelText(label);
    await device.setOnline(false);

    await pressControl(label);

    await screen.findAllByText('Check your connection and try again.');
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  });

  it('asks before removing a bookmark that has a note', async () => {
    await account.http.put(`/bookmarks/${firstPlace.id}`, { note: 'Go early' });
    await openProfile();
    await openMapTab();

    await pressControl(`Remove ${firstPlace.nameOriginal} from Want to go`);
    await pressConfirmationButton('Remove');

    expect(await screen.findByText('Your map starts here')).toBeOnTheScreen();
  });

  it('picks the bookmark that has not been visited', async () => {
    await account.http.put(`/bookmarks/${firstPlace.id}`);
    await account.http.put(`/bookmarks/${secondPlace.id}`);
    await createPost(account, [firstPlace]);
    await openProfile();
    await openMapTab();
    await screen.findByText('2 places');
    await pressControl('Want to go', 'checkbox');

    await pressControl('Pick for me');

    expect(await screen.findByText('The only place on your list within 3 km.')).toBeOnTheScreen();
    expect(queryPlaceName(firstPlace)).toBeNull();
  });
});

describe('collections', () => {
  it('creates a collection from chosen posts', async () => {
    const post = await createPost(account, [firstPlace]);
    await createPost(account, [secondPlace]);
    await renderApp({ account, path: '/collection/new' });

    await enterText('Title', 'Seoul lunches');
    await pressControl(/Choose posts/);
    await pressControl(firstPlace.nameOriginal, 'checkbox');
    await pressControl('Done (1)');
    await pressControl('Create collection');

    expect(await screen.findByText('1 post · Only me')).toBeOnTheScreen();
    expect((await account.http.get('/collections')).data.items).toMatchObject([
      { title: 'Seoul lunches', postIds: [post.id] },
    ]);
  });

  it("adds another member's post from its menu", async () => {
    const post = await createPost(await createMember(), [firstPlace]);
    const { data: collection } = await account.http.post('/collections', { title: 'Ideas' });
    await renderApp({ account, path: `/post/${post.id}` });

    await pressControl('More options');
    await pressControl('Add to a collection');
    await pressControl(/Ideas/, 'radio');

    await screen.findByText('Added to “Ideas”');
    expect((await account.http.get(`/collections/${collection.id}`)).data.postIds).toEqual([post.id]);
  });

  it('keeps a post that was added elsewhere during a rename', async () => {
    const post = await createPost(account, [firstPlace]);
    const { data: collection } = await account.http.post('/collections', { title: 'Ideas' });
    await renderApp({ account, path: `/collection/${collection.id}` });
    await pressControl('More options');
    await pressControl('Edit collection');
    await enterText('Title', 'Plans');
    await account.http.put(`/collections/${collection.id}/posts/${post.id}`);

    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
    expect(await findPlaceName(firstPlace)).toBeOnTheScreen();
  });

  it('opens a collection offline for the first time', async () => {
    const post = await createPost(account, [firstPlace]);
    await account.http.post('/collections', { title: 'Ideas', postIds: [post.id] });
    const device = await openProfile();
    await screen.findByLabelText('Previous month');
    await pressControl('Collections', 'tab');
    await screen.findByText('Ideas');
    await flushPersistedQueries();
    await device.setOnline(false);
    await restartApp(device, '/profile');

    await pressControl('Collections', 'tab');
    await pressControl(/Ideas/);

    expect(await findPlaceName(firstPlace)).toBeOnTheScreen();
  });

  it('deletes a collection after a confirmation', async () => {
    await account.http.post('/collections', { title: 'Ideas' });
    await openProfile();
    await pressControl('Collections', 'tab');
    await pressControl(/Ideas/);

    await pressControl('More options');
    await pressControl('Delete collection');
    await pressConfirmationButton('Delete');

    expect(await screen.findByText('No collections yet')).toBeOnTheScreen();
  });
});
