import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subHours } from 'date-fns';

import { addAttendee, createMeetup } from '../support/meetups';
import {
  closeApp,
  pressConfirmationButton,
  pressControl,
  renderApp,
  restartApp,
  startApp,
} from '../support/renderApp';

async function openAsAttendee(meetup) {
  const account = await addAttendee(meetup);
  const device = await renderApp({ account, path: meetup.path });
  await pressControl('Remind me 2 hours before');
  await waitFor(() => expect(device.reminders).toHaveLength(1));
  return device;
}

describe('reminders', () => {
  it('schedules one 2 hours before an accepted meetup', async () => {
    const meetup = await createMeetup();

    const device = await openAsAttendee(meetup);

    expect(device.reminders).toMatchObject([
      { meetupId: meetup.id, date: subHours(new Date(meetup.startsAt), 2) },
    ]);
  });

  it('removes it when the member leaves', async () => {
    const device = await openAsAttendee(await createMeetup());

    await pressControl('Leave meetup');
    await pressConfirmationButton('Leave meetup');

    await waitFor(() => expect(device.reminders).toEqual([]));
  });

  it('removes it when the host cancels', async () => {
    const meetup = await createMeetup();
    const device = await openAsAttendee(meetup);

    await meetup.host.http.post(`/meetups/${meetup.id}/cancel`);

    await waitFor(() => expect(device.reminders).toEqual([]));
  });

  it('removes it at the next start after a cancellation while the app was closed', async () => {
    const meetup = await createMeetup();
    const device = await openAsAttendee(meetup);
    await closeApp();
    await meetup.host.http.post(`/meetups/${meetup.id}/cancel`);

    await startApp(device);

    await waitFor(() => expect(device.reminders).toEqual([]));
  });

  it('removes it on the return to the foreground after a cancellation in the background', async () => {
    const meetup = await createMeetup();
    const device = await openAsAttendee(meetup);
    await act(async () => focusManager.setFocused(false));
    await meetup.host.http.post(`/meetups/${meetup.id}/cancel`);

    await act(async () => focusManager.setFocused(true));

    await waitFor(() => expect(device.reminders).toEqual([]));
  });

  it('removes it when the member switches meetup notifications off', async () => {
    const device = await openAsAttendee(await createMeetup());
    await restartApp(device, '/settings/notifications');
    const meetupsSwitch = await screen.findByLabelText('Meetups');

    await act(async () => fireEvent(meetupsSwitch, 'valueChange', false));

    await waitFor(() => expect(device.reminders).toEqual([]));
  });

  it('opens the meetup when it is pressed', async () => {
    const meetup = await createMeetup({ note: 'Meet at the gate' });
    const device = await renderApp({ account: meetup.host, path: '/settings' });
    await waitFor(() => expect(device.pressReminder).toBeDefined());

    await act(async () => device.pressReminder(meetup.id));

    expect(await screen.findByText('Meet at the gate')).toBeOnTheScreen();
  });

  it('removes it on sign-out', async () => {
    const device = await openAsAttendee(await createMeetup());
    await restartApp(device, '/settings');

    await pressControl('Sign out');
    await pressConfirmationButton('Sign out');

    await waitFor(() => expect(device.reminders).toEqual([]));
  });
});
