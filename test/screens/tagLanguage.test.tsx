import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createSnap } from '../support/publications';
import { pressControl, renderApp } from '../support/renderApp';
import { createMemberWithPosts, createRoute } from '../support/routes';

const tagged = { tagIds: ['sushi'] };

it.each([
  ['post', ({ posts }) => posts[0]],
  ['snap', ({ account }) => createSnap(account, tagged)],
  ['route', ({ account, posts }) => createRoute(account, posts, tagged)],
])("shows a tag's Korean label on a %s after Settings switches to Korean", async (type, getContent) => {
  const member = await createMemberWithPosts([tagged, {}]);
  const { id } = await getContent(member);
  await renderApp({ account: member.account, path: `/${type}/${id}` });
  await screen.findByText('Sushi');

  await act(async () => router.push('/settings'));
  await pressControl(/^Language/);
  await pressControl('한국어', 'radio');
  await act(async () => router.back());

  expect(await screen.findByText('초밥')).toBeOnTheScreen();
});
