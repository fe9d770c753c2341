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

async function writePostOffline(path = '/post/new') {
  const account = await createMember();
  const device = await renderApp({ account, path, position: positions.berlin, isOnline: false });
  await addLibraryPhoto();
  await addTappedPlace('Night stall', positions.berlin);
  await rateAndSavePost();
  await screen.findByTestId('map-marker-pending');
  return { account, device, postId: useUploadQueueStore.getState().posts[0].id };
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

it('keeps the visit date of a pending post through a restart and an edit', async () => {
  const { account, device, postId } = await writePostOffline('/post/new?visitDate=2024-03-09');
  await restartApp(device, `/post/${postId}/edit`);
  await enterText('Notes', 'Edited on the plane');
  await pressControl('Save changes');

  await device.setOnline(true);

  await waitFor(async () =>
    expect(await listServerPosts(account)).toMatchObject([
      { body: 'Edited on the plane', visitDate: '2024-03-09' },
    ]),
  );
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

  await pressControl(/Sign out/);
  expect(await screen.findByText(/1 post hasn’t finished uploading/)).toBeOnTheScreen();
  await pressConfirmationButton('Sign out');

  await waitFor(() => expect(device.session).toBeNull());
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual(['settings']));
  expect(await device.adapters.files.listNames()).toEqual([]);
  expect(device.cachedImagePaths.size).toBe(0);
});
