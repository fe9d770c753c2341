import { screen, waitFor } from '@testing-library/react-native';

import { createEmailAddress, createMember, readSignInCode, signInAccount } from '../support/accounts';
import { createCrew } from '../support/crews';
import {
  enterText,
  pressConfirmationButton,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';

async function requestCode(email) {
  await enterText('Email', email);
  await pressControl('Continue with email');
  await screen.findByText('Check your email');
  return readSignInCode(email);
}

async function completeOnboarding() {
  await enterText('Display name', 'Mina');
  await pressControl(/I agree/, 'checkbox');
  await pressControl('Continue');
  for (const taste of ['Noodles', 'Sushi', 'Spicy']) await pressControl(taste, 'checkbox');
  await pressControl('Continue with 3 tastes');
  await pressControl(/Seoul/, 'radio');
  await pressControl('Continue');
  await pressControl('Use my location');
}

describe('sign-in', () => {
  it('takes a first-time user to onboarding', async () => {
    await renderApp();

    await enterText('6-digit code', await requestCode(createEmailAddress()));

    expect(await screen.findByLabelText('Display name')).toBeOnTheScreen();
  });

  it('takes a returning user to the map', async () => {
    const { user } = await createMember();
    await renderApp();

    await enterText('6-digit code', await requestCode(user.email));

    expect(await screen.findByLabelText('Profile')).toBeOnTheScreen();
  });

  it('shows the error beside a malformed email address', async () => {
    await renderApp();

    await enterText('Email', 'not an address');
    await pressControl('Continue with email');

    expect(await screen.findByText('Enter a valid email address.')).toBeOnTheScreen();
  });

  it('stays signed out after a wrong code', async () => {
    const device = await renderApp();
    const code = await requestCode(createEmailAddress());

    await enterText('6-digit code', code === '000000' ? '111111' : '000000');

    expect(await screen.findByText(/code.*(isn.t|expired|wrong)/i)).toBeOnTheScreen();
    expect(device.session).toBeNull();
  });

  it('clears a wrong code for the next attempt', async () => {
    await renderApp();
    const code = await requestCode(createEmailAddress());

    await enterText('6-digit code', code === '000000' ? '111111' : '000000');

    await waitFor(() => expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(''));
  });

  it('keeps the address and shows a retry message when offline', async () => {
    await renderApp({ isOnline: false });

    await enterText('Email', 'offline@example.com');
    await pressControl('Continue with email');

    expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('offline@example.com');
  });

  it('switches the language from the picker', async () => {
    await renderApp();

    await pressControl('Language: English');
    await pressControl('한국어', 'radio');

    expect(await screen.findByText('이메일로 계속하기')).toBeOnTheScreen();
  });
});

describe('session', () => {
  it('returns to sign-in when the server answers 401', async () => {
    const account = await createMember();
    await account.http.post('/auth/sign-out');

    await renderApp({ account });

    expect(await screen.findByText('Continue with email')).toBeOnTheScreen();
  });

  it('revokes the token on sign-out', async () => {
    const account = await createMember();
    await renderApp({ account, path: '/settings' });

    await pressControl(/^Sign out(?! of)/);
    await pressConfirmationButton('Sign out');

    await screen.findByText('Continue with email');
    await expect(account.http.get('/me')).rejects.toMatchObject({ status: 401 });
  });
});

describe('onboarding', () => {
  it('does not continue before the terms are accepted', async () => {
    await renderApp({ account: await signInAccount() });

    await enterText('Display name', 'Mina');
    await pressControl('Continue');

    expect(await screen.findByText('Agree to the terms to continue.')).toBeOnTheScreen();
  });

  it('keeps a saved name after a restart', async () => {
    const device = await renderApp({ account: await signInAccount() });
    await enterText('Display name', 'Mina');
    await pressControl(/I agree/, 'checkbox');
    await pressControl('Continue');
    await screen.findByRole('checkbox', { name: 'Noodles' });

    await restartApp(device);

    expect(await screen.findByDisplayValue('Mina')).toBeOnTheScreen();
  });

  it('ends on a map with no personal pins and the first-place hint', async () => {
    await renderApp({ account: await signInAccount(), permission: 'undetermined' });

    await completeOnboarding();

    expect(await screen.findByText('Save your first place')).toBeOnTheScreen();
    expect(screen.queryAllByTestId(/^map-marker-own/)).toEqual([]);
  });

  it('ends on the crew whose invitation started the app', async () => {
    const crew = await createCrew();
    await renderApp({ path: `/invite/${crew.id}` });
    await pressControl('Sign in to see it');
    await enterText('6-digit code', await requestCode(createEmailAddress()));

    await completeOnboarding();

    expect(await screen.findByRole('button', { name: 'Join crew' })).toBeOnTheScreen();
  });
});
