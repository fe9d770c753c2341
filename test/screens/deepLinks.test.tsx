import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createMember } from '../support/accounts';
import { findAppSocket } from '../support/chats';
import { createMeetup } from '../support/meetups';
import { pressControl, renderApp } from '../support/renderApp';

it('asks for sign-in when a link to a member screen starts the app signed out', async () => {
  await renderApp({ path: '/settings' });

  expect(await screen.findByText('Continue with email')).toBeOnTheScreen();
});

it('leads back to the map from the screen that a link started the app on', async () => {
  await renderApp({ account: await createMember(), path: '/settings' });

  await pressControl('Back');

  expect(await screen.findByTestId('home-map')).toBeOnTheScreen();
});

it('opens the meetup whose reminder started the app', async () => {
  const meetup = await createMeetup({ note: 'Meet at exit 3' });

  await renderApp({ account: meetup.host, launchMeetupId: meetup.id });

  expect(await screen.findByText('Meet at exit 3')).toBeOnTheScreen();
});

it('keeps one socket when a member screen opens above a share link', async () => {
  await renderApp({ account: await createMember() });
  await waitFor(() => expect(findAppSocket()).toBeDefined());
  await act(async () => router.push('/s/unknown'));

  await act(async () => router.push('/settings'));

  await screen.findByRole('heading', { name: 'Settings' });
  expect(WebSocket.instances).toHaveLength(1);
});
