import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createMember, createPost, listNearbyPlaces } from '../support/accounts';
import { createStory } from '../support/publications';
import { enterText, pressConfirmationButton, pressControl, renderApp } from '../support/renderApp';

function createUniqueName() {
  return `Member ${crypto.randomUUID().slice(0, 8)}`;
}

async function createAuthorWithPost(postFields = {}) {
  const author = await createMember({ displayName: createUniqueName() });
  const [place] = await listNearbyPlaces(author);
  const post = await createPost(author, [place], { body: 'Worth the detour.', ...postFields });
  return { author, place, post };
}

async function createFollower(author) {
  const follower = await createMember();
  await follower.http.put(`/follows/${author.user.id}`);
  return follower;
}

describe('feed', () => {
  it('fills after following a member found by name', async () => {
    const { author } = await createAuthorWithPost();
    await renderApp({ account: await createMember(), path: '/feed' });
    await screen.findByText('Your feed starts with people');

    await act(async () => router.push('/people'));
    await enterText('Search by name', author.user.displayName);
    await pressControl(`Follow: ${author.user.displayName}`);
    await screen.findByRole('button', { name: `Following: ${author.user.displayName}` });
    await pressControl('Back');

    expect(await screen.findByText('Worth the detour.')).toBeOnTheScreen();
  });

  it('leads a member who follows nobody to Discover', async () => {
    await renderApp({ account: await createMember(), path: '/feed' });

    await pressControl('See what’s popular');

    expect(screen.getByRole('tab', { name: 'Discover' })).toBeSelected();
  });

  it("fills when a member's approval arrives", async () => {
    const { author } = await createAuthorWithPost();
    await author.http.patch('/me', { requiresFollowerApproval: true });
    const account = await createFollower(author);
    await renderApp({ account, path: '/feed' });
    await screen.findByText('Your feed starts with people');

    await author.http.put(`/me/followers/${account.user.id}`);

    expect(await screen.findByText('Worth the detour.')).toBeOnTheScreen();
  });

  it('opens a story from its card', async () => {
    const author = await createMember();
    await createStory(author, { title: 'Market day' });
    await renderApp({ account: await createFollower(author), path: '/feed' });

    await pressControl(/Market day/);

    expect(await screen.findByRole('heading', { name: 'Market day' })).toBeOnTheScreen();
  });

  it("shows a like that was pressed on the author's profile", async () => {
    const { author } = await createAuthorWithPost();
    await renderApp({ account: await createFollower(author), path: '/feed' });
    await pressControl(new RegExp(author.user.displayName));
    await screen.findByRole('tab', { name: 'Posts' });

    await pressControl('Like, 0 likes', 'checkbox');
    await pressControl('Back');

    expect(await screen.findByRole('checkbox', { name: 'Like, 1 like' })).toBeChecked();
  });

  it("loses a member's posts after a block from the post's menu", async () => {
    const { author } = await createAuthorWithPost();
    await renderApp({ account: await createFollower(author), path: '/feed' });

    await pressControl('More options');
    await pressControl(`Block ${author.user.displayName}`);
    await pressConfirmationButton('Block');

    expect(await screen.findByText('Your feed starts with people')).toBeOnTheScreen();
  });
});

describe('profile', () => {
  it('shows followers-only posts once the viewer follows', async () => {
    const { author } = await createAuthorWithPost({ visibility: 'followers' });
    await renderApp({ account: await createMember(), path: `/user/${author.user.id}` });
    await screen.findByText('No posts to show');

    await pressControl(/^Follow:/);

    expect(await screen.findByText('Worth the detour.')).toBeOnTheScreen();
  });

  it('saves a new bio and avatar', async () => {
    const account = await createMember();
    await renderApp({ account, path: '/settings/profile' });

    await enterText('Bio', 'Noodles first.');
    await pressControl('Change photo');
    await pressControl('Choose from library');
    await screen.findByText('Remove photo');
    await pressControl('Save');

    await screen.findByText('Profile saved');
    expect((await account.http.get('/me')).data).toMatchObject({
      bio: 'Noodles first.',
      avatarUrl: expect.any(String),
    });
  });
});

it('approves a follow request', async () => {
  const account = await createMember({ requiresFollowerApproval: true });
  const follower = await createFollower(account);
  await renderApp({ account, path: '/follow-requests' });

  await pressControl(/^Approve:/);

  await screen.findByText('No requests waiting');
  expect((await follower.http.get(`/users/${account.user.id}`)).data.followState).toBe('accepted');
});

it('unblocks a member from the list in Settings', async () => {
  const [account, { user }] = await Promise.all([createMember(), createMember()]);
  await account.http.put(`/blocks/${user.id}`);
  await renderApp({ account, path: '/settings/blocked' });

  await pressControl(/^Unblock/);

  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});

it("shows a friend's place and rating on the map", async () => {
  const { author } = await createAuthorWithPost();
  await renderApp({ account: await createFollower(author) });

  await pressControl('Friends', 'checkbox');
  fireEvent.press(await screen.findByTestId('map-marker-friend'));

  expect(await screen.findByText('1 person you follow ate here')).toBeOnTheScreen();
});
