import { screen } from '@testing-library/react-native';

import { pressMapPoint } from '../fakes/FakeMap';
import { createMember, positions } from '../support/accounts';
import { buildLabels, createCurator, createGallery, createOwnPlace } from '../support/curation';
import { enterText, pressControl, renderApp } from '../support/renderApp';
import { getNamePattern } from '../support/routes';

let curator;

beforeAll(async () => {
  curator = await createCurator();
});

describe('the curator console', () => {
  it('turns a member away', async () => {
    await renderApp({ account: await createMember(), path: '/curator/reports' });

    expect(await screen.findByText('This area is for curators')).toBeOnTheScreen();
  });

  it("saves a gallery's new post order", async () => {
    const { id, posts, postIds } = await createGallery(curator, buildLabels('Counters'));
    await renderApp({ account: curator, path: '/settings' });
    for (const name of ['Curator console', 'Galleries', /^Counters/]) await pressControl(name);

    await pressControl(`Reorder ${posts[0].places[0].nameOriginal}`);
    await pressControl('Move down');
    await pressControl('Save');

    await screen.findByRole('button', { name: 'New gallery' });
    expect((await curator.http.get(`/galleries/${id}`)).data.postIds).toEqual([...postIds].reverse());
  });

  it('creates a gallery from a picked post', async () => {
    const place = await createOwnPlace(await createMember());
    await renderApp({ account: curator, path: '/curator/galleries' });
    await pressControl('New gallery');

    await enterText('Title in English', 'Stalls');
    await pressControl('Posts', 'tab');
    await pressControl('Add posts');
    await pressControl(getNamePattern(place), 'checkbox');
    await pressControl(/^Done/);
    await pressControl('Save');

    expect(await screen.findByRole('button', { name: 'Stalls' })).toHaveTextContent(/Draft.*1 post/);
  });

  it('creates a festival at a position picked on the map', async () => {
    await renderApp({ account: curator, path: '/curator/festivals' });
    await pressControl('New festival');

    await enterText('Name in English', 'Ramen days');
    await enterText('Description in English', 'Twelve shops.');
    for (const name of [/^First day/, /^Last day/]) {
      await pressControl(name);
      await enterText('Picker value', '2040-03-01T12:00');
    }
    await pressControl('Pick on the map');
    await screen.findByTestId('position-map');
    pressMapPoint(positions.tokyo);
    await pressControl('Use this position');
    await pressControl('Save');

    expect(await screen.findByRole('button', { name: 'Ramen days' })).toHaveTextContent(/Mar 1, 2040.*Tokyo/);
  });

  it.each([
    ['galleries', 'New gallery', 'Title in English'],
    ['festivals', 'New festival', 'Name in English'],
  ])('asks before closing the editor of %s with only a name typed', async (resource, buttonName, label) => {
    await renderApp({ account: curator, path: `/curator/${resource}` });
    await pressControl(buttonName);
    await enterText(label, 'Unsaved');

    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
