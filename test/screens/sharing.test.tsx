import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { getMapState } from '../fakes/FakeMap';
import {
  createEmailAddress,
  createHttpClient,
  createMember,
  createPost,
  readSignInCode,
} from '../support/accounts';
import {
  enterText,
  pressConfirmationButton,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';
import { createMemberWithPosts, createRoute, getNamePattern } from '../support/routes';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const MIXED_POSTS = [{ visibility: 'public' }, { visibility: 'private' }, { visibility: 'followers' }];

async function shareMap(postFields = MIXED_POSTS) {
  const owner = await createMemberWithPosts(postFields, { displayName: 'Mina' });
  const { data: link } = await owner.account.http.post('/share-links', { targetType: 'map' });
  return { ...owner, link, path: `/s/${link.token}` };
}

async function signIn(email) {
  await enterText('Email', email);
  await pressControl('Continue with email');
  await screen.findByText('Check your email');
  await enterText('6-digit code', await readSignInCode(email));
}

describe('sharing a map', () => {
  it('shows a signed-out visitor only the public pins', async () => {
    const { account, places } = await createMemberWithPosts(MIXED_POSTS);
    const device = await renderApp({ account, path: '/profile' });
    await pressControl('Share my map');
    await screen.findByText('2 places stay hidden, because they have no public post.');
    await pressControl('Share');
    await waitFor(() => expect(device.sharedTexts).toHaveLength(1));

    device.session = null;
    await restartApp(device, new URL(device.sharedTexts[0]).pathname);

    expect(await screen.findByText('1 place')).toBeOnTheScreen();
    await waitFor(() => expect(getMapState().markers).toMatchObject([{ id: places[0].id }]));
    expect(screen.queryByText(getNamePattern(places[1]))).toBeNull();
  });

  it('loads the pins beyond the first page onto the map', async () => {
    const { account, path } = await shareMap([]);
    for (let postIndex = 0; postIndex < 11; postIndex++) {
      const places = Array.from({ length: 10 }, (_, index) => ({
        name: `Shop ${postIndex}-${index}`,
        lat: 52.5 + postIndex / 1000,
        lng: 13.4 + index / 1000,
      }));
      await createPost(account, [], { places, visibility: 'public' });
    }

    await renderApp({ path });

    const countPins = () => getMapState().markers.reduce((sum, { count = 1 }) => sum + count, 0);
    await waitFor(() => expect(countPins()).toBe(110));
  });

  it('shows the unavailable message after the toggle revokes the link', async () => {
    const { account, link, path } = await shareMap();
    const device = await renderApp({ account, path: '/profile' });
    await pressControl('Share my map');
    await screen.findByText(link.url);
    await act(async () => void fireEvent(screen.getByLabelText('Share with a link'), 'valueChange', false));
    await pressConfirmationButton('Turn off');
    await screen.findByText('No link is active.');

    device.session = null;
    await restartApp(device, path);

    expect(await screen.findByText('This link is no longer available')).toBeOnTheScreen();
  });

  it('revokes a link from Settings', async () => {
    const { account } = await shareMap([]);
    await renderApp({ account, path: '/settings' });

    await pressControl('Share links');
    await pressControl(/My map/);
    await pressControl('Turn off');
    await pressConfirmationButton('Turn off');

    expect(await screen.findByText('No active links')).toBeOnTheScreen();
  });
});

describe('sharing a route', () => {
  it('publishes a private route and its hidden stops before copying the link', async () => {
    const { account, posts } = await createMemberWithPosts([{}, {}, { visibility: 'private' }]);
    const route = await createRoute(account, posts, { visibility: 'private' });
    await renderApp({ account, path: `/route/${route.id}` });
    await pressControl('Share route');
    await screen.findByText(/1 stop stays hidden/);

    await pressControl('Publish');
    await pressConfirmationButton('Publish');
    await waitFor(() => expect(screen.queryByText(/stays? hidden/)).not.toBeOnTheScreen());
    await pressControl('Make route public');
    await pressControl('Copy link');

    await waitFor(() => expect(setStringAsync).toHaveBeenCalled());
    const token = jest.mocked(setStringAsync).mock.lastCall[0].split('/').at(-1);
    expect((await createHttpClient().get(`/shared/${token}`)).data.routes[0].stops).toHaveLength(3);
  });
});

describe('the shared viewer', () => {
  it('returns a member to the map after sign-in, where they can bookmark a place', async () => {
    const { path, places } = await shareMap();
    const visitor = await createMember();
    const bookmarkName = new RegExp(`${getNamePattern(places[0]).source}.*Want to go`, 'i');
    await renderApp({ path });

    await pressControl(bookmarkName);
    await pressConfirmationButton('Sign in');
    await signIn(visitor.user.email);
    await screen.findByText('Mina’s food map');
    await pressControl(bookmarkName);

    await waitFor(async () =>
      expect((await visitor.http.get('/bookmarks')).data.items).toMatchObject([
        { place: { id: places[0].id } },
      ]),
    );
  });

  it('returns a new user to the route after sign-in and onboarding', async () => {
    const { account, posts, path } = await shareMap([{}, {}]);
    await createRoute(account, posts);
    await renderApp({ path });
    await pressControl('Routes', 'tab');
    await pressControl(/Noodle walk/);

    await pressControl('Sign in to save places');
    await signIn(createEmailAddress());
    await enterText('Display name', 'Newcomer');
    await pressControl(/./, 'checkbox');
    await pressControl('Continue');
    for (const taste of ['Noodles', 'Sushi', 'Spicy']) await pressControl(taste, 'checkbox');
    await pressControl('Continue with 3 tastes');
    await pressControl(/^Seoul/, 'radio');
    await pressControl('Continue');
    await pressControl('Not now');

    expect(await screen.findByRole('heading', { name: 'Noodle walk' })).toBeOnTheScreen();
    expect(screen.queryByText('Sign in to save places')).toBeNull();
  });

  it('leads a visitor from an unknown link to sign-in', async () => {
    await renderApp({ path: '/s/unknown' });

    await pressControl('Go back');

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });
});
