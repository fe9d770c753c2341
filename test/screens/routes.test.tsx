import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { i18n } from '@/locales';
import { formatDistance } from '@/utils/format';
import { getDistanceM } from '@/utils/geo';
import { formatNamePair } from '@/utils/labels';

import { getMapState } from '../fakes/FakeMap';
import { createMember, createPost } from '../support/accounts';
import { injectFault } from '../support/faultProxy';
import { enterText, pressConfirmationButton, pressControl, renderApp } from '../support/renderApp';
import { createMemberWithPosts, createRoute, getNamePattern, listRoutes } from '../support/routes';

const getMarkerIds = () => getMapState().markers.map(({ id }) => id);

async function deletePost(post) {
  await act(async () => router.push(`/post/${post.id}`));
  await pressControl('More options');
  await pressControl('Delete');
}

describe('the route builder', () => {
  it('saves three posts as stops in the chosen order, with the sum of the legs', async () => {
    const { account, places } = await createMemberWithPosts();
    const stops = [places[1], places[2], places[0]];
    const expectedDistanceM =
      Math.round(getDistanceM(stops[0], stops[1])) + Math.round(getDistanceM(stops[1], stops[2]));
    await renderApp({ account, path: '/profile' });

    await pressControl('Routes', 'tab');
    await pressControl('New route');
    await pressControl('Add stops');
    for (const place of stops) await pressControl(getNamePattern(place), 'checkbox');
    await pressControl('Done (3/12)');
    await pressControl('Next');
    await enterText('Title', 'Lunch crawl');
    await pressControl('Save route');

    expect(
      await screen.findByText(`3 stops · ${formatDistance(expectedDistanceM)} in straight lines · Only me`),
    ).toBeOnTheScreen();
    expect(getMapState().polyline).toEqual(stops.map(({ lat, lng }) => ({ lat, lng })));
    expect(await listRoutes(account)).toMatchObject([
      { title: 'Lunch crawl', distanceM: expectedDistanceM, stops: stops.map(({ id }) => ({ placeId: id })) },
    ]);
  });

  it('creates one route when the save is repeated after a lost response', async () => {
    const { account, places } = await createMemberWithPosts([{}, {}]);
    await renderApp({ account, path: '/route/new' });
    await pressControl('Add stops');
    for (const place of places.slice(0, 2)) await pressControl(getNamePattern(place), 'checkbox');
    await pressControl('Done (2/12)');
    await pressControl('Next');
    await enterText('Title', 'Lunch crawl');
    await injectFault('POST', 'lostResponse');
    await pressControl('Save route');
    await screen.findByText(i18n.t('common.error.connection'));

    await pressControl('Save route');

    await screen.findByRole('button', { name: 'Share route' });
    expect(await listRoutes(account)).toHaveLength(1);
  });

  it('asks for a second stop before the details', async () => {
    const { account, places } = await createMemberWithPosts([{}]);
    await renderApp({ account, path: '/route/new' });
    await pressControl('Add stops');
    await pressControl(getNamePattern(places[0]), 'checkbox');
    await pressControl('Done (1/12)');

    await pressControl('Next');

    expect(await screen.findByText('Choose at least 2 stops.')).toBeOnTheScreen();
  });

  it("saves a stop moved by a screen reader's action", async () => {
    const { account, posts, places } = await createMemberWithPosts();
    await renderApp({ account, path: `/route/${(await createRoute(account, posts)).id}/edit` });
    const handle = await screen.findByRole('button', { name: `Reorder ${formatNamePair(places[0], 'en')}` });

    await act(async () =>
      fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'moveDown' } }),
    );
    await pressControl('Save route');

    await screen.findByRole('button', { name: 'Share route' });
    expect(getMarkerIds()).toEqual([places[1].id, places[0].id, places[2].id]);
  });

  it('applies the shortest order and undoes it', async () => {
    const account = await createMember();
    const posts = [];
    for (const lat of [52.5, 52.52, 52.51]) {
      posts.push(
        await createPost(account, [], { places: [{ name: 'Stall', lat, lng: 13.4 }], visibility: 'private' }),
      );
    }
    const [south, north, middle] = posts.map(({ placeIds }) => placeIds[0]);
    await renderApp({ account, path: `/route/${(await createRoute(account, posts)).id}/edit` });

    await pressControl('Shortest order');
    await screen.findByText(/1.1 km shorter/);
    expect(getMarkerIds()).toEqual([south, middle, north]);
    await pressControl('Undo');

    await waitFor(() => expect(getMarkerIds()).toEqual([south, north, middle]));
  });

  it('asks before closing when only the description has changed', async () => {
    const { account, posts } = await createMemberWithPosts();
    await renderApp({ account, path: `/route/${(await createRoute(account, posts)).id}/edit` });
    await pressControl('Details', 'tab');
    await enterText('Description', 'Start hungry');

    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the input when saving fails', async () => {
    const { account, posts } = await createMemberWithPosts();
    const device = await renderApp({
      account,
      path: `/route/${(await createRoute(account, posts)).id}/edit`,
    });
    await pressControl('Details', 'tab');
    await enterText('Title', 'Renamed');

    await device.setOnline(false);
    await pressControl('Save route');

    expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Renamed');
  });
});

describe('route detail', () => {
  it('keeps 2 stops after one of three posts is deleted', async () => {
    const { account, posts, places } = await createMemberWithPosts();
    await renderApp({ account, path: `/route/${(await createRoute(account, posts)).id}` });
    await screen.findByText(/^3 stops/);

    await deletePost(posts[1]);
    await screen.findByText(/One of your routes loses a stop/);
    await pressConfirmationButton('Delete');

    expect(await screen.findByText(/^2 stops.*Public$/)).toBeOnTheScreen();
    expect(getMarkerIds()).toEqual([places[0].id, places[2].id]);
  });

  it('warns before and after a deletion that makes the route private', async () => {
    const { account, posts } = await createMemberWithPosts([{}, {}]);
    await renderApp({ account, path: `/route/${(await createRoute(account, posts)).id}` });
    await screen.findByText(/^2 stops/);

    await deletePost(posts[0]);
    await screen.findByText(/“Noodle walk” will become private/);
    await pressConfirmationButton('Delete');

    expect(await screen.findByText(/It is private now/)).toBeOnTheScreen();
  });

  it('deletes the route after a confirmation, and returns to the list', async () => {
    const { account, posts } = await createMemberWithPosts();
    await createRoute(account, posts);
    await renderApp({ account, path: '/profile' });
    await pressControl('Routes', 'tab');
    await pressControl(/Noodle walk/);

    await pressControl('Delete route');
    await pressConfirmationButton('Delete');

    expect(await screen.findByText('No routes yet')).toBeOnTheScreen();
    expect(await listRoutes(account)).toEqual([]);
  });

  it('publishes a private route and its private posts with one confirmation', async () => {
    const { account, posts } = await createMemberWithPosts([
      { visibility: 'private' },
      { visibility: 'private' },
    ]);
    const route = await createRoute(account, posts, { visibility: 'private' });
    await renderApp({ account, path: `/route/${route.id}` });

    await pressControl('Share route');
    await pressControl('Publish route and posts');
    await pressConfirmationButton('Publish');

    await screen.findByRole('button', { name: 'Copy link' });
    expect(await listRoutes(account)).toMatchObject([
      { visibility: 'public', stops: [{ postVisibility: 'public' }, { postVisibility: 'public' }] },
    ]);
  });

  it('centres the map on a pressed stop', async () => {
    const { account, posts, places } = await createMemberWithPosts();
    await renderApp({ account, path: `/route/${(await createRoute(account, posts)).id}` });
    const rows = await screen.findAllByRole('button', { name: /Seoul$/ });

    await act(async () => fireEvent.press(rows[2]));

    await waitFor(() =>
      expect(getMapState().camera.center).toEqual({ lat: places[2].lat, lng: places[2].lng }),
    );
  });

  it('opens a stop in Korea in Naver Map', async () => {
    const { account, posts, places } = await createMemberWithPosts();
    const device = await renderApp({ account, path: `/route/${(await createRoute(account, posts)).id}` });

    await pressControl(`Directions to ${places[1].nameOriginal}`);
    await pressControl('Naver Map');

    expect(device.openedUrls).toEqual([expect.stringContaining(encodeURIComponent(places[1].nameOriginal))]);
  });
});

describe('Add to route', () => {
  it('opens a route that already has the place', async () => {
    const { account, posts, places } = await createMemberWithPosts();
    await createRoute(account, posts);
    await renderApp({ account, path: `/place/${places[0].id}` });
    await screen.findByText('Your visits');
    await pressControl('Add to route');

    await pressControl(/Already on this route/);

    expect(await screen.findByRole('button', { name: 'Share route' })).toBeOnTheScreen();
  });

  it.each([
    ['Place Detail', '/place/'],
    ['the map', '/?focusPlaceId='],
  ])('on %s asks for a post first, and then adds the place to a route', async (_screenName, pathPrefix) => {
    const { account, posts, places } = await createMemberWithPosts([{}, {}]);
    await createRoute(account, posts);
    await renderApp({ account, path: pathPrefix + places[2].id });

    await pressControl('Add to route');
    await pressConfirmationButton('Write a post');
    await pressControl('4 out of 5 stars', 'radio');
    await pressControl('Pin to my map');
    await pressControl(/Noodle walk/);

    await waitFor(async () => expect((await listRoutes(account))[0].stops[2]?.placeId).toBe(places[2].id));
  });

  it('starts a new route at the place', async () => {
    const { account, places } = await createMemberWithPosts([{}]);
    await renderApp({ account, path: `/place/${places[0].id}` });
    await screen.findByText('Your visits');

    await pressControl('Add to route');
    await pressControl('New route');

    await screen.findByText('1 stop');
    expect(getMarkerIds()).toEqual([places[0].id]);
  });
});
