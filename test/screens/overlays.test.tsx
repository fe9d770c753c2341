import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { setSession } from '@/stores/sessionStore';

import { createMember } from '../support/accounts';
import { pressControl, renderApp } from '../support/renderApp';

async function openLanguageMenu() {
  const device = await renderApp({ account: await createMember(), path: '/settings' });
  await pressControl(/^Language/);
  await screen.findByRole('radio', { name: '한국어' });
  return device;
}

it("closes a menu, and not its screen, on Android's back button", async () => {
  const device = await openLanguageMenu();

  await device.pressBackButton();

  expect(screen.queryByRole('radio', { name: '한국어' })).toBeNull();
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('closes a menu when the session ends', async () => {
  await openLanguageMenu();

  await act(async () => setSession(null));

  expect(screen.queryByRole('radio', { name: '한국어' })).toBeNull();
});

it('closes a sheet when another screen opens', async () => {
  await renderApp({ account: await createMember(), path: '/post/new' });
  await pressControl(/^Tags/);
  await screen.findByRole('heading', { name: 'Tags' });

  await act(async () => router.push('/notifications'));

  expect(screen.queryByRole('heading', { name: 'Tags', includeHiddenElements: true })).toBeNull();
});

it("applies the chosen theme to the system's dialogs", async () => {
  const device = await renderApp({ account: await createMember(), path: '/settings' });

  await pressControl(/^Appearance/);
  await pressControl('Dark', 'radio');

  expect(device.themeMode).toBe('dark');
});
