import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createMember, createPost, listNearbyPlaces } from '../support/accounts';
import { findAppSocket } from '../support/chats';
import { pressControl, renderApp } from '../support/renderApp';

async function arrangePost() {
  const author = await createMember();
  const reader = await createMember({ displayName: 'Mina' });
  const [place] = await listNearbyPlaces(author);
  const post = await createPost(author, [place], { body: 'Rich broth.', visibility: 'public' });
  return { author, reader, post };
}

it('shows a toast and a badge for a live notification', async () => {
  const { author, reader, post } = await arrangePost();
  await renderApp({ account: author, path: '/feed' });
  await waitFor(() => expect(findAppSocket()).toBeDefined());

  await reader.http.put(`/posts/${post.id}/like`);

  expect(await screen.findByText(/Mina liked your post/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

it('marks the inbox as read and opens the subject of an entry', async () => {
  const { author, reader, post } = await arrangePost();
  await reader.http.post(`/posts/${post.id}/comments`, { body: 'Looks great' });
  await renderApp({ account: author, path: '/notifications' });

  await pressControl(/Mina commented on your post · Looks great/);

  expect(await screen.findByText('Rich broth.')).toBeOnTheScreen();
  expect((await author.http.get('/notifications/unread-count')).data.unreadCount).toBe(0);
});

it('saves a switch that is reached from Settings', async () => {
  const account = await createMember();
  await renderApp({ account, path: '/settings' });

  await pressControl('Notifications');
  const likesSwitch = await screen.findByLabelText('Likes');
  await act(async () => fireEvent(likesSwitch, 'valueChange', false));

  await waitFor(async () =>
    expect((await account.http.get('/me/notification-settings')).data).toMatchObject({
      likes: false,
      comments: true,
    }),
  );
});

it('signs out at once when the session is ended from another device', async () => {
  const account = await createMember();
  const device = await renderApp({ account, path: '/notifications' });
  await screen.findByText('No notifications yet');
  await waitFor(() => expect(findAppSocket()).toBeDefined());

  await account.http.post('/auth/sign-out-all');

  await waitFor(() => expect(device.session).toBeNull());
});
