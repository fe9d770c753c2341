import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { getMapState } from '../fakes/FakeMap';
import { createMember, createPost, listNearbyPlaces, positions } from '../support/accounts';
import { listServerPosts } from '../support/postDrafts';
import { addLibraryPhoto, addTappedPlace, openPath, rateAndSavePost, tapPoint } from '../support/postEditor';
import {
  enterText,
  pressConfirmationButton,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';

async function openEditorAtPlace() {
  const account = await createMember();
  const [place] = await listNearbyPlaces(account);
  const device = await renderApp({ account, path: `/post/new?placeId=${place.id}` });
  return { account, place, device };
}

async function waitForServerPost(account, fields) {
  await waitFor(async () => expect(await listServerPosts(account)).toMatchObject([fields]));
}

it('shows a post with two places as two pins, a diary entry and a detail whose rows move the map', async () => {
  const { account, place } = await openEditorAtPlace();
  const point = { lat: place.lat + 0.0011, lng: place.lng + 0.0013 };
  await addLibraryPhoto();
  await tapPoint(point);
  await enterText(/name (this|a new) place/i, 'Corner stall');
  await pressControl('Add this place');
  await rateAndSavePost();

  await waitFor(() => expect(screen.getAllByTestId('map-marker-own')).toHaveLength(2));
  await waitForServerPost(account, { rating: 4, photos: [{}], visibility: 'private' });
  await openPath('/profile');
  await pressControl(new RegExp(place.nameOriginal));
  await screen.findByTestId('mini-map');
  expect(screen.getByText(new RegExp(`^${place.nameOriginal}`))).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Corner stall'));

  expect(getMapState().camera.center).toMatchObject({
    lat: expect.closeTo(point.lat, 6),
    lng: expect.closeTo(point.lng, 6),
  });
});

it('adds a place found by search', async () => {
  const account = await createMember();
  await renderApp({ account, path: '/post/new' });

  await pressControl('Add by search');
  await enterText('Search a dish or a place', '명동교자');
  fireEvent.press((await screen.findAllByText(/^명동교자/))[0]);

  expect(await screen.findByRole('button', { name: /^Remove 명동교자/ })).toBeOnTheScreen();
});

it('names a tapped place after a search that lacked it', async () => {
  await renderApp({ account: await createMember(), path: '/post/new' });
  await pressControl('Add by search');
  await enterText('Search a dish or a place', 'Corner stall');

  await pressControl(/^Not listed/);
  await pressControl('Use my location');
  await pressControl('Add this place');

  expect(await screen.findByRole('button', { name: 'Remove Corner stall' })).toBeOnTheScreen();
});

it('offers an existing place within 50 m of a tapped point', async () => {
  const account = await createMember();
  const [place] = await listNearbyPlaces(account);
  await renderApp({ account, path: '/post/new' });

  await tapPoint({ lat: place.lat + 0.0003, lng: place.lng });
  await pressControl(new RegExp(place.nameOriginal));

  expect(await screen.findByRole('button', { name: `Remove ${place.nameOriginal}` })).toBeOnTheScreen();
});

it('centres the map on a tapped point', async () => {
  await renderApp({ account: await createMember(), path: '/post/new' });
  const point = { lat: 37.566, lng: 126.983 };

  await tapPoint(point);

  await waitFor(() => expect(getMapState().camera.center).toEqual(point));
});

it('asks for a place and a rating', async () => {
  await renderApp({ account: await createMember(), path: '/post/new' });

  await pressControl('Pin to my map');

  expect(await screen.findByText('Add at least one place.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a rating.')).toBeOnTheScreen();
});

it('saves a dish that was typed but not added', async () => {
  const { account } = await openEditorAtPlace();

  await pressControl('Add a dish');
  await enterText('Dish name', '칼국수');
  await rateAndSavePost();

  await waitForServerPost(account, { dishes: ['칼국수'] });
});

it('lets a Korean syllable be composed at the length limit', async () => {
  const { account } = await openEditorAtPlace();
  const text = '가'.repeat(1999);

  for (const composedText of ['ㅎ', '하', '한']) await enterText('Notes', text + composedText);
  expect(screen.getByLabelText('Notes').props.maxLength).toBeUndefined();
  await rateAndSavePost();

  await waitForServerPost(account, { body: `${text}한` });
});

it('starts the next post with the last chosen visibility', async () => {
  const { account, device } = await openEditorAtPlace();
  await pressControl(/Who can see this/);
  await pressControl(/Followers/, 'radio');
  await rateAndSavePost();
  await waitForServerPost(account, { visibility: 'followers' });

  await restartApp(device, '/post/new');

  expect(await screen.findByText('Visible to your followers')).toBeOnTheScreen();
});

it('offers the draft again after a restart, with its photo', async () => {
  const { account, device } = await openEditorAtPlace();
  await addLibraryPhoto();
  await enterText('Notes', 'Half a thought');

  await restartApp(device, '/post/new');
  await pressControl('Continue draft');
  await rateAndSavePost();

  await waitForServerPost(account, { body: 'Half a thought', photos: [{}] });
});

it('has stored the draft while the editor is still open, in case the app is killed', async () => {
  const { account, place } = await openEditorAtPlace();

  await pressControl('4 out of 5 stars', 'radio');
  await enterText('Notes', 'Half a thought');

  const { drafts } = JSON.parse(await AsyncStorage.getItem(`account/${account.user.id}/editor/v1`));
  expect(drafts).toMatchObject([
    { values: { places: [{ id: place.id }], rating: 4, body: 'Half a thought' } },
  ]);
});

it('deletes an offered draft after a confirmation', async () => {
  const { device } = await openEditorAtPlace();
  await enterText('Notes', 'Half a thought');
  await restartApp(device, '/post/new');

  await pressControl('Delete draft');
  await pressConfirmationButton('Delete');

  await waitFor(() => expect(screen.queryByText('You have an unfinished draft')).toBeNull());
});

it('links to settings when the position is requested without permission', async () => {
  const device = await renderApp({ account: await createMember(), path: '/post/new', permission: 'denied' });

  await pressControl('Pick on the map');
  await pressControl('Use my location');
  await pressConfirmationButton('Open settings');

  expect(device.settingsOpenCount).toBe(1);
});

it('returns to the diary after logging a meal from it', async () => {
  await renderApp({ account: await createMember(), path: '/profile' });

  await pressControl('Log a meal');
  await addTappedPlace('Corner stall', positions.berlin);
  await rateAndSavePost();

  expect(await screen.findByRole('radio', { name: /1 meal/, checked: true })).toBeOnTheScreen();
});

it('offers no draft that was discarded on closing', async () => {
  const { device } = await openEditorAtPlace();
  await enterText('Notes', 'Half a thought');

  await pressControl('Close');
  await pressControl(/^Discard/);
  await restartApp(device, '/post/new');

  await screen.findByText('New post');
  expect(screen.queryByText('You have an unfinished draft')).toBeNull();
});

it('keeps the draft of an edit while it is offered and left unanswered', async () => {
  const account = await createMember();
  const post = await createPost(account, (await listNearbyPlaces(account)).slice(0, 1));
  const device = await renderApp({ account, path: `/post/${post.id}/edit` });
  await enterText('Notes', 'Better');
  await restartApp(device, `/post/${post.id}/edit`);
  await screen.findByText('You have an unfinished draft');

  await restartApp(device, `/post/${post.id}/edit`);
  await pressControl('Continue draft');
  await pressControl('Save changes');

  await waitForServerPost(account, { id: post.id, body: 'Better' });
});

it("keeps a refused post with the server's message, and saves it once corrected", async () => {
  const account = await createMember();
  await renderApp({ account, path: '/post/new' });
  await addTappedPlace('Corner stall', positions.berlin);
  await pressControl(/Visited/);
  await enterText('Picker value', '2999-01-01T12:00');
  await rateAndSavePost();

  await pressControl(/Not saved/);
  const notice = within(await screen.findByTestId('upload-notice'));
  expect(
    notice.getByText("Your post wasn’t saved. The visit date can't be in the future."),
  ).toBeOnTheScreen();
  await pressControl('Edit');
  await pressControl(/^Visited/);
  await enterText('Picker value', '2024-03-09T23:30');
  await pressControl('Save changes');

  await waitForServerPost(account, { visitDate: '2024-03-09' });
});
