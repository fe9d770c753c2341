import { screen, waitFor } from '@testing-library/react-native';

import { createMember } from '../support/accounts';
import { openPath } from '../support/postEditor';
import { enterText, pressControl, renderApp, restartApp } from '../support/renderApp';
import { createMemberWithPosts } from '../support/routes';

/** Android ends the app while the camera is open, and starts it again with `pendingPhotos`. */
async function interruptCamera(device, buttonName, pendingPhotos = device.pickedPhotos) {
  const pick = jest.spyOn(device.adapters.photos, 'pick').mockReturnValue(new Promise(() => {}));
  await pressControl(buttonName);
  await pressControl(/Take a photo/);
  await waitFor(() => expect(pick).toHaveBeenCalled());
  device.pendingPhotos = pendingPhotos;
  await restartApp(device);
}

it('reopens a new post with its draft and the photo', async () => {
  const device = await renderApp({ account: await createMember(), path: '/post/new' });
  await enterText('Notes', 'Typed first');

  await interruptCamera(device, 'Add photos');

  expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Typed first');
});

it('keeps the photo out of an older draft that was only offered', async () => {
  const device = await renderApp({ account: await createMember(), path: '/post/new' });
  await enterText('Notes', 'Older draft');
  await restartApp(device, '/post/new');

  await interruptCamera(device, 'Add photos');

  expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
});

it('adds the photo to the post that was being edited', async () => {
  const { account, posts } = await createMemberWithPosts([{}]);
  const device = await renderApp({ account, path: `/post/${posts[0].id}/edit` });

  await interruptCamera(device, 'Add photos');
  await screen.findByRole('button', { name: 'Photo 1' });
  await pressControl('Save changes');

  await waitFor(async () =>
    expect((await account.http.get(`/posts/${posts[0].id}`)).data.photos).toHaveLength(1),
  );
});

it.each([
  ['/snap/new', 'Add a photo', 'Change photo'],
  ['/story/new', 'Add photos', 'Remove photo 1'],
  ['/settings/profile', 'Change photo', 'Remove photo'],
])('reopens %s with the photo', async (path, buttonName, expectedName) => {
  const device = await renderApp({ account: await createMember(), path });

  await interruptCamera(device, buttonName);

  expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
});

it('adds the photo once', async () => {
  const device = await renderApp({ account: await createMember(), path: '/snap/new' });
  await interruptCamera(device, 'Add a photo');
  await screen.findByRole('button', { name: 'Change photo' });
  await pressControl('Close');
  await pressControl(/^Discard/);

  await openPath('/snap/new');

  expect(await screen.findByRole('button', { name: 'Add a photo' })).toBeOnTheScreen();
});

it('opens on the map when the camera was cancelled', async () => {
  const device = await renderApp({ account: await createMember(), path: '/snap/new' });

  await interruptCamera(device, 'Add a photo', []);

  expect(await screen.findByText('Save your first place')).toBeOnTheScreen();
});
