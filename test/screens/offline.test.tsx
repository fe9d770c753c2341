import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { setSession } from '@/stores/sessionStore';
import { useUploadQueueStore } from '@/stores/uploadQueueStore';

import { createMember, createPost, listNearbyPlaces, positions, signInAccount } from '../support/accounts';
import { listServerPosts } from '../support/postDrafts';
import { addLibraryPhoto, addTappedPlace, openPath, rateAndSavePost } from '../support/postEditor';
import {
  enterText,
  pressConfirmationButton,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';
import { createMemberWithPosts, createRoute } from '../support/routes';
import { setTimeZone } from '../support/timeZone';

async function writePostOffline(path = '/post/new') {
  const account = await createMember();
  const device = await renderApp({ account, path, position: positions.berlin, isOnline: false });
  await addLibraryPhoto();
  await addTappedPlace('Night stall', positions.berlin);
  await rateAndSavePost();
  await screen.findByTestId('map-marker-pending');
  return { account, device, postId: useUploadQueueStore.getState().posts[0].id };
}

async function waitForStoredText(text) {
  await waitFor(async () =>
    expect((await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join()).toContain(text),
  );
}

async function startSession({ token, user }) {
  await act(async () => setSession({ token, userId: user.id, isOnboarded: true }));
}

it('marks a post written offline as Pending, and uploads it on reconnect', async () => {
  const { account, device } = await writePostOffline();
  await openPath('/profile');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(screen.getByText('You’re offline. 1 post will upload later.')).toBeOnTheScreen();

  await device.setOnline(true);

  await waitFor(() => expect(screen.queryAllByText('Pending').length).toBe(0));
  expect(await listServerPosts(account)).toMatchObject([
    { places: [{ nameOriginal: 'Night stall' }], photos: [{}] },
  ]);
});

it('opens signed in on a cold start offline, with the post, its tags, region and thumbnail', async () => {
  const account = await createMember();
  const device = await renderApp({ account });
  const { photos, files } = device.adapters;
  const formData = await files.createFormData({
    uri: await photos.resize(),
    name: 'a.jpg',
    mimeType: 'image/jpeg',
  });
  const { data: media } = await account.http.post('/media', formData);
  const places = (await listNearbyPlaces(account)).slice(0, 1);
  const post = await createPost(account, places, {
    body: 'Rich broth',
    tagIds: ['spicy'],
    photoKeys: [media.key],
  });
  await restartApp(device);
  await waitFor(() => expect(device.cachedImagePaths).toContain(post.photos[0].thumbnailUrl));

  await device.setOnline(false);
  await restartApp(device, `/post/${post.id}`);

  expect(await screen.findByText('Rich broth')).toBeOnTheScreen();
  expect(screen.getByText(/Spicy/)).toBeOnTheScreen();
  expect(screen.getByText(/Visited.*Seoul/)).toBeOnTheScreen();
});

it('opens a route that was never viewed on a cold start offline, with directions to a stop', async () => {
  const { account, posts, places } = await createMemberWithPosts();
  await createRoute(account, posts);
  const device = await renderApp({ account });
  await waitForStoredText('Noodle walk');
  await device.setOnline(false);
  await restartApp(device, '/profile');

  await pressControl('Routes', 'tab');
  await pressControl(/Noodle walk/);
  await pressControl(`Directions to ${places[1].nameOriginal}`);
  await pressControl('Naver Map');

  expect(device.openedUrls).toEqual([expect.stringContaining(encodeURIComponent(places[1].nameOriginal))]);
});

it('shows the last saved title of a route on a cold start offline', async () => {
  const { account, posts } = await createMemberWithPosts();
  const route = await createRoute(account, posts);
  const device = await renderApp({ account, path: `/route/${route.id}/edit` });
  await pressControl('Details', 'tab');
  await enterText('Title', 'Dumpling walk');
  await pressControl('Save route');
  await screen.findByRole('button', { name: 'Share route' });

  await device.setOnline(false);
  await restartApp(device, `/route/${route.id}`);

  expect(await screen.findByText('Dumpling walk')).toBeOnTheScreen();
});

it('keeps the visit date of a post that is queued in Tokyo and edited in Los Angeles', async () => {
  setTimeZone('Asia/Tokyo');
  const { account, device, postId } = await writePostOffline('/post/new?visitDate=2024-03-09');
  setTimeZone('America/Los_Angeles');
  expect(new Date('2024-03-09').getDate()).toBe(8);
  await restartApp(device, `/post/${postId}/edit`);
  await enterText('Notes', 'Edited on the plane');
  expect(screen.getByText(/^(9 Mar|Mar\w* 9)/)).toBeOnTheScreen();
  await pressControl('Save changes');

  await device.setOnline(true);

  await waitFor(async () =>
    expect(await listServerPosts(account)).toMatchObject([
      { body: 'Edited on the plane', visitDate: '2024-03-09' },
    ]),
  );
});

it('offers Retry for a photo that the server refused, and then adds it to the saved post', async () => {
  const { account, device, postId } = await writePostOffline();
  const [fileName] = await device.adapters.files.listNames();
  const uri = device.adapters.files.getUri(fileName);
  const validBytes = device.fileContents.get(uri);
  device.fileContents.set(uri, Buffer.from('not an image'));
  await device.setOnline(true);
  await openPath(`/post/${postId}`);
  await screen.findByText('The post is saved, but 1 photo didn’t upload.');
  device.fileContents.set(uri, validBytes);

  await pressControl('Retry');

  await waitFor(async () => expect(await listServerPosts(account)).toMatchObject([{ photos: [{}] }]));
});

it('finds a cached place offline by a name typed without accents', async () => {
  const account = await createMember();
  await createPost(account, [], { places: [{ name: 'Bún đậu', ...positions.berlin }] });
  const device = await renderApp({ account, position: positions.berlin });
  await screen.findByTestId('map-marker-own');
  await device.setOnline(false);
  await restartApp(device, '/post/new');

  await pressControl('Add by search');
  await enterText('Search a dish or a place', 'bun dau');

  expect(await screen.findByText(/^Bún đậu/)).toBeOnTheScreen();
});

it('uploads a pending post after an expired session, when its author signs in again', async () => {
  const { account, device } = await writePostOffline();
  await account.http.post('/auth/sign-out');
  await device.setOnline(true);
  await waitFor(() => expect(device.session).toBeNull());

  const renewedAccount = await signInAccount(account.user.email);
  await startSession(renewedAccount);

  await waitFor(async () => expect(await listServerPosts(renewedAccount)).toHaveLength(1));
});

it('shows the next account nothing of a session that expired with a pending post', async () => {
  const { account, device } = await writePostOffline();
  await account.http.post('/auth/sign-out');
  await device.setOnline(true);
  await waitFor(() => expect(device.session).toBeNull());
  const nextAccount = await createMember();

  await startSession(nextAccount);
  await openPath('/profile');

  expect(await screen.findByText('No meals logged yet')).toBeOnTheScreen();
  expect(await listServerPosts(nextAccount)).toEqual([]);
});

it("warns of a pending post on sign-out, then erases the account's data", async () => {
  const { device } = await writePostOffline();
  device.cachedImagePaths.add('/media/key/thumbnail');
  await openPath('/settings');

  await pressControl(/^Sign out(?! of)/);
  expect(await screen.findByText(/1 post hasn’t finished uploading/)).toBeOnTheScreen();
  await pressConfirmationButton('Sign out');

  await waitFor(() => expect(device.session).toBeNull());
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual(['settings']));
  expect(await device.adapters.files.listNames()).toEqual([]);
  expect(device.cachedImagePaths.size).toBe(0);
});
