import { screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';

import { getMapState } from '../fakes/FakeMap';
import { createMember, createPost, listNearbyPlaces } from '../support/accounts';
import {
  enterText,
  pressConfirmationButton,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';

/** A public two-place post, opened by its author or by another member. */
async function openPost({ isOwn = false, comments = [] } = {}) {
  const author = await createMember({ displayName: 'Author' });
  const reader = await createMember({ displayName: 'Reader' });
  const places = (await listNearbyPlaces(author)).slice(0, 2);
  const post = await createPost(author, places, { body: 'Rich broth.', tagIds: ['noodles'] });
  for (const body of comments) await reader.http.post(`/posts/${post.id}/comments`, { body });
  const device = await renderApp({ account: isOwn ? author : reader, path: `/post/${post.id}` });
  await screen.findByText('Rich broth.');
  const readPost = async () => (await author.http.get(`/posts/${post.id}`)).data;
  return { author, post, places, device, readPost };
}

describe('Post Detail', () => {
  it('centres the mini map on the place whose row is pressed', async () => {
    const { places } = await openPost();

    await pressControl(new RegExp(`^Show ${places[1].nameOriginal}`));

    expect(getMapState().camera.center.lat).toBeCloseTo(places[1].lat, 5);
    expect(getMapState().camera.center.lng).toBeCloseTo(places[1].lng, 5);
  });

  it('deletes an own post after a confirmation', async () => {
    const { readPost } = await openPost({ isOwn: true });

    await pressControl('More options');
    await pressControl('Delete');
    await pressConfirmationButton('Delete');

    await screen.findByText('Post deleted');
    await expect(readPost()).rejects.toMatchObject({ status: 404 });
  });

  it("translates another member's text on request", async () => {
    await openPost();

    await pressControl(/Translate$/);

    expect(await screen.findByText('[en] Rich broth.')).toBeOnTheScreen();
  });

  it('stops showing a post that has become private', async () => {
    const { author, post, device } = await openPost();
    await author.http.patch(`/posts/${post.id}`, { visibility: 'private' });

    await restartApp(device, `/post/${post.id}`);

    expect(await screen.findByText('This isn’t available')).toBeOnTheScreen();
  });
});

describe('likes', () => {
  it('end in the state of the last of three quick presses', async () => {
    const { readPost } = await openPost();

    for (const name of ['Like, 0 likes', 'Like, 1 like', 'Like, 0 likes'])
      await pressControl(name, 'checkbox');

    await waitFor(() => expect(queryClient.isMutating()).toBe(0));
    expect(screen.getByRole('checkbox', { name: 'Like, 1 like' })).toBeChecked();
    expect((await readPost()).likeCount).toBe(1);
  });

  it('roll back when the request fails', async () => {
    const { device } = await openPost();
    await device.setOnline(false);

    await pressControl('Like, 0 likes', 'checkbox');

    await screen.findAllByText('Check your connection and try again.');
    expect(await screen.findByRole('checkbox', { name: 'Like, 0 likes' })).not.toBeChecked();
  });
});

describe('comments', () => {
  it('show a new comment once, before and after the remaining page is loaded', async () => {
    await openPost({ comments: Array.from({ length: 21 }, (_, index) => `Comment ${index + 1}`) });
    await screen.findByText('Comment 20');

    await enterText('Add a comment', 'Comment 22');
    await pressControl('Send comment');
    await screen.findByText('Comment 22');
    await pressControl('Show more comments');

    await screen.findByText('Comment 21');
    expect(screen.getAllByText(/^Comment 2\d/).map(({ props }) => props.children)).toEqual([
      'Comment 20',
      'Comment 21',
      'Comment 22',
    ]);
  });

  it('keep the text when sending fails', async () => {
    const { device } = await openPost();
    await screen.findByText(/No comments yet/);
    await device.setOnline(false);

    await enterText('Add a comment', '맛있겠다');
    await pressControl('Send comment');

    await screen.findByText('Check your connection and try again.');
    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('맛있겠다');
  });

  it("can be deleted by the post's author", async () => {
    const { readPost } = await openPost({ isOwn: true, comments: ['Overrated.'] });

    await pressControl('Options for the comment by Reader');
    await pressControl('Delete');
    await pressConfirmationButton('Delete');

    await screen.findByText(/No comments yet/);
    expect((await readPost()).commentCount).toBe(0);
  });
});
