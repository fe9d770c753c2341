import { screen } from '@testing-library/react-native';

import { createMember, listNearbyPlaces } from '../support/accounts';
import { createSnap } from '../support/publications';
import {
  enterText,
  pressConfirmationButton,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';

async function listOwn(account, resource) {
  return (await account.http.get(`/${resource}`, { params: { authorId: account.user.id } })).data.items;
}

async function composeSnap() {
  const account = await createMember();
  const device = await renderApp({ account, path: '/snap/new' });
  await pressControl('Add a photo');
  await pressControl('Choose from library');
  await screen.findByLabelText('Change photo');
  await enterText('Caption', 'Still steaming');
  return { account, device };
}

async function writeStory() {
  const account = await createMember();
  const device = await renderApp({ account, path: '/story/new' });
  await enterText('Title', 'Market day');
  await enterText('Story text', 'A long lunch');
  return { account, device };
}

describe('snaps', () => {
  it('are published with a photo, a caption, a place and a tag', async () => {
    const { account } = await composeSnap();
    const [place] = await listNearbyPlaces(account);
    await pressControl(/Add a place/);
    await pressControl(new RegExp(`^${place.nameOriginal}`));
    await pressControl(/^Tags/);
    await pressControl('Sushi', 'checkbox');
    await pressControl('Done');

    await pressControl('Publish');

    await screen.findByText('Snap published');
    expect(await listOwn(account, 'snaps')).toMatchObject([
      { caption: 'Still steaming', placeId: place.id, tagIds: ['sushi'] },
    ]);
  });

  it('open in the zoom viewer', async () => {
    const account = await createMember();
    await renderApp({ account, path: `/snap/${(await createSnap(account)).id}` });

    await pressControl('Zoom in on the photo');

    expect(screen.getByTestId('photo-viewer')).toBeOnTheScreen();
  });

  it("move on to the next one in the feed's strip", async () => {
    const account = await createMember();
    await createSnap(account, { caption: 'Breakfast' });
    await createSnap(account, { caption: 'Lunch' });
    await renderApp({ account, path: '/feed' });
    await pressControl(/^Snap by .*Lunch/);

    await pressControl('Next snap');

    await screen.findByRole('button', { name: 'Previous snap' });
    expect(screen.getByText('Breakfast')).toBeOnTheScreen();
  });

  it('need a photo', async () => {
    await renderApp({ account: await createMember(), path: '/snap/new' });

    await pressControl('Publish');

    expect(await screen.findByText('Add a photo to publish a snap.')).toBeOnTheScreen();
  });

  it('keep the caption when publishing fails', async () => {
    const { device } = await composeSnap();
    await device.setOnline(false);

    await pressControl('Publish');

    await screen.findByText('Check your connection and try again.');
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Still steaming');
  });

  it('keep their photo when the caption is edited', async () => {
    const account = await createMember();
    const { id, photoKey } = await createSnap(account);
    await renderApp({ account, path: `/snap/${id}` });
    await pressControl('More options');

    await pressControl('Edit');
    await enterText('Caption', 'All gone');
    await pressControl('Save changes');

    await screen.findByText('All gone');
    expect(await listOwn(account, 'snaps')).toMatchObject([{ caption: 'All gone', photoKey }]);
  });
});

describe('stories', () => {
  it('are published with formatting and an inline photo', async () => {
    const { account } = await writeStory();
    await pressControl('Heading');
    await pressControl('Add photos');
    await pressControl('Choose from library');
    await enterText('Story text after photo 1', 'Then coffee.');

    await pressControl('Publish');

    await screen.findByRole('heading', { name: 'A long lunch' });
    const [story] = await listOwn(account, 'stories');
    expect(story.body).toBe(`## A long lunch\n\n![](${story.photos[0].url})\n\nThen coffee.`);
  });

  it('can be previewed without losing the text', async () => {
    await writeStory();

    await pressControl('Preview');
    await screen.findByRole('heading', { name: 'Market day' });
    await pressControl('Write');

    expect(screen.getByLabelText('Story text')).toHaveDisplayValue('A long lunch');
  });

  it('need a title, and leave the preview to say so', async () => {
    await writeStory();
    await enterText('Title', '');
    await pressControl('Preview');

    await pressControl('Publish');

    expect(await screen.findByText('This can’t be empty.')).toBeOnTheScreen();
  });

  it('keep their draft across a restart', async () => {
    const { device } = await writeStory();

    await restartApp(device, '/story/new');

    expect(await screen.findByLabelText('Story text')).toHaveDisplayValue('A long lunch');
  });

  it('leave no draft once published', async () => {
    const { device } = await writeStory();
    await pressControl('Publish');
    await screen.findByText('Story published');

    await restartApp(device, '/story/new');

    expect(await screen.findByLabelText('Story text')).toHaveDisplayValue('');
  });

  it('are deleted after a confirmation', async () => {
    const { account } = await writeStory();
    await pressControl('Publish');

    await pressControl('More options');
    await pressControl('Delete');
    await pressConfirmationButton('Delete');

    await screen.findByText('Story deleted');
    expect(await listOwn(account, 'stories')).toEqual([]);
  });
});
