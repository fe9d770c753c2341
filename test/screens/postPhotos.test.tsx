import { screen } from '@testing-library/react-native';

import { createMember } from '../support/accounts';
import { pressConfirmationButton, pressControl, renderApp } from '../support/renderApp';

const createPhoto = (byteCount = 1000) => ({ uri: 'file:///library/photo.heic', byteCount });

async function pickPhotos(pickedPhotos, source = /Choose from library/) {
  const device = await renderApp({ account: await createMember(), path: '/post/new' });
  device.pickedPhotos = pickedPhotos;
  await pressControl('Add photos');
  await pressControl(source);
  return device;
}

it('rejects a photo over 15 MB and keeps the others', async () => {
  await pickPhotos([createPhoto(15 * 2 ** 20 + 1), createPhoto(15 * 2 ** 20)]);

  expect(await screen.findByText('Photos over 15 MB can’t be added.')).toBeOnTheScreen();
  expect(await screen.findByText('1 / 10')).toBeOnTheScreen();
});

it('takes at most 10 photos', async () => {
  await pickPhotos(Array.from({ length: 11 }, () => createPhoto()));

  expect(await screen.findByText('10 / 10')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add photos' })).toBeDisabled();
});

it('links to settings when the camera permission is denied', async () => {
  const device = await pickPhotos('denied', /Take a photo/);

  await pressConfirmationButton('Open settings');

  expect(device.settingsOpenCount).toBe(1);
});
