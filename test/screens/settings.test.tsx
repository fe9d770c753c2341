import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { createMember, signInAccount } from '../support/accounts';
import { pressConfirmationButton, pressControl, renderApp } from '../support/renderApp';

async function listAccountKeys({ user }) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes(user.id));
}

async function confirmDeletion() {
  await pressControl(/I understand/, 'checkbox');
  await pressControl('Delete my account');
}

describe('legal documents', () => {
  it('opens the privacy policy from sign-in, in the chosen language', async () => {
    await renderApp({ language: 'ko' });

    await pressControl('개인정보 처리방침', 'link');

    expect(await screen.findByText('저장하는 정보와 목적')).toBeOnTheScreen();
  });

  it("opens a licence from the credits in the phone's browser", async () => {
    const device = await renderApp({ account: await createMember(), path: '/settings' });

    await pressControl(/Data credits and licences/);
    await pressControl('OpenStreetMap');

    expect(device.openedUrls).toEqual(['https://www.openstreetmap.org/copyright']);
  });
});

describe('settings', () => {
  it('hands the data archive to the share sheet', async () => {
    const device = await renderApp({ account: await createMember(), path: '/settings' });

    await pressControl(/Download my data/);

    await waitFor(() => expect(device.sharedFiles).toMatchObject([{ fileName: 'platepin-data.zip' }]));
    expect(device.sharedFiles[0].bytes.includes('profile.json')).toBe(true);
  });

  it('says before a sign-out that drafts are deleted', async () => {
    await renderApp({ account: await createMember(), path: '/settings' });

    await pressControl(/^Sign out(?! of)/);

    expect(await screen.findByText(/Drafts and unsent messages on this phone are deleted/)).toBeOnTheScreen();
  });

  it('ends the session of another device too', async () => {
    const account = await createMember();
    const otherDevice = await signInAccount(account.user.email);
    await renderApp({ account, path: '/settings' });

    await pressControl(/Sign out of all devices/);
    await pressConfirmationButton('Sign out');

    await screen.findByText('Continue with email');
    await expect(otherDevice.http.get('/me')).rejects.toMatchObject({ status: 401 });
  });
});

describe('account deletion', () => {
  const path = '/settings/delete-account';

  it('is disabled until the consequences are acknowledged', async () => {
    await renderApp({ account: await createMember(), path });

    expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('deletes the account on the server and returns to sign-in', async () => {
    const account = await createMember();
    await renderApp({ account, path });

    await confirmDeletion();

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
    expect(screen.getByText('Continue with email')).toBeOnTheScreen();
    expect((await signInAccount(account.user.email)).user.id).not.toBe(account.user.id);
  });

  it("erases the phone's cache and downloads", async () => {
    const account = await createMember();
    const device = await renderApp({ account, path });
    await pressControl(/Download my data/);
    await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
    await waitFor(async () => expect(await listAccountKeys(account)).not.toEqual([]));

    await confirmDeletion();

    await screen.findByText('Your account has been deleted');
    expect([await listAccountKeys(account), device.sharedFiles]).toEqual([[], []]);
  });

  it('stays signed in and shows a retry message when offline', async () => {
    const device = await renderApp({ account: await createMember(), path, isOnline: false });

    await confirmDeletion();

    expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
    expect(device.session).not.toBeNull();
  });
});
