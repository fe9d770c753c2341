// Jest does not run React Compiler, so these counts are upper bounds for the phone build.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import * as countButtonModule from '@/components/content/CountButton';
import * as postCardModule from '@/components/post/PostCard';
import * as postFormModule from '@/components/post-editor/PostForm';
import * as textFieldModule from '@/components/ui/TextField';

import { createMember, createPost, listNearbyPlaces } from '../support/accounts';
import { enterText, renderApp } from '../support/renderApp';

const renderSpies = {
  CountButton: jest.spyOn(countButtonModule, 'CountButton'),
  PostCard: jest.spyOn(postCardModule, 'PostCard'),
  PostForm: jest.spyOn(postFormModule, 'PostForm'),
  TextField: jest.spyOn(textFieldModule, 'TextField'),
};

async function waitUntilIdle() {
  await waitFor(() => expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0));
}

/** The renders of each spied component that `action` causes, until its requests have been answered. */
async function countRenders(action: () => Promise<void>) {
  await waitUntilIdle();
  for (const spy of Object.values(renderSpies)) spy.mockClear();
  await action();
  await waitUntilIdle();
  return Object.fromEntries(Object.entries(renderSpies).map(([name, spy]) => [name, spy.mock.calls.length]));
}

it('renders no card of the feed again for one like', async () => {
  const [author, account] = [await createMember(), await createMember()];
  for (const place of (await listNearbyPlaces(author)).slice(0, 5)) await createPost(author, [place]);
  await account.http.put(`/follows/${author.user.id}`);
  await renderApp({ account, path: '/feed' });
  const [likeButton] = await screen.findAllByRole('checkbox', { name: 'Like, 0 likes' });

  const counts = await countRenders(() => act(async () => void fireEvent.press(likeButton)));
  expect(counts.PostCard).toBe(0);
  expect(counts.CountButton).toBeGreaterThan(0);
  // Only the liked button renders, as its request starts and settles. A render of all five would exceed this.
  expect(counts.CountButton).toBeLessThanOrEqual(4);
});

it('renders only the edited field of the Post Editor for one keystroke', async () => {
  await renderApp({ account: await createMember(), path: '/post/new' });
  // The first keystroke also marks the form as changed.
  await enterText('Notes', 'a');

  const counts = await countRenders(() => enterText('Notes', 'ab'));
  expect(counts).toMatchObject({ PostForm: 0, TextField: 1 });
});
