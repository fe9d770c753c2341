import { screen } from '@testing-library/react-native';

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
const openProfile = () => renderApp({ account, path: '/profile' });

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
