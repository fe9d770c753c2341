import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import { queryClient } from '@/api/queryClient';
import { Root } from '@/components/root/Root';
import { useSettingsStore } from '@/stores/settingsStore';

import { createFakeDevice } from '../fakes/fakeDevice';

export async function startApp(device, path = '/') {
  // On Android, expo-router restores the last navigation state when it is mounted with the same context.
  const routes = getMockContext('./app');
  render(<Root adapters={device.adapters} routes={routes} initialPath={path} />);
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
}

/**
 * Renders the real routes against the real server and resolves to the fake device.
 * Options: `account` (signed out without one), `path`, `language`, and those of `createFakeDevice`.
 */
export async function renderApp({ account = undefined, path = '/', language = 'en', ...deviceOptions } = {}) {
  const session = account && {
    token: account.token,
    userId: account.user.id,
    isOnboarded: account.user.isOnboarded,
  };
  const device = createFakeDevice({ session, ...deviceOptions });
  useSettingsStore.setState({ language });
  await startApp(device, path);
  return device;
}

export async function closeApp() {
  await act(async () => screen.unmount());
  queryClient.clear();
}

/** A cold start on the same device: memory is lost, storage is kept. */
export async function restartApp(device, path = '/') {
  await closeApp();
  await startApp(device, path);
}

/** Waits for an enabled control with this accessible name and presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

export async function pressConfirmationButton(name: string) {
  const button = within(await screen.findByTestId('confirmation')).getByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

export async function enterText(label: string | RegExp, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(input, text));
}
