import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { pressMapPoint } from '../fakes/FakeMap';
import { createMember, createPost, listNearbyPlaces, positions } from '../support/accounts';
import { buildLabels, createCurator, createGallery, createOwnPlace } from '../support/curation';
import { enterText, pressConfirmationButton, pressControl, renderApp } from '../support/renderApp';
import { getNamePattern } from '../support/routes';

let curator;

beforeAll(async () => {
  curator = await createCurator();
});

/** Empties the queue, so that its buttons belong to the one new report. */
async function dismissOpenReports() {
  for (const { targetType, targetId } of (await curator.http.get('/curator/reports?limit=100')).data.items) {
    await curator.http.post('/curator/report-decisions', { targetType, targetId, decision: 'restore' });
  }
}

async function createOnlyReport() {
  await dismissOpenReports();
  const author = await createMember({ displayName: 'Coupon seller' });
  const post = await createPost(author, (await listNearbyPlaces(author)).slice(0, 1), {
    body: 'Buy coupons',
  });
  await (
    await createMember()
  ).http.post('/reports', { targetType: 'post', targetId: post.id, reason: 'spam' });
  return { author, post };
}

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

  it('hides a reported post', async () => {
    const { post } = await createOnlyReport();
    await renderApp({ account: curator, path: '/curator/reports' });
    await screen.findByText('Buy coupons');

    await pressControl('Hide');

    await screen.findByText('All caught up');
    await expect(curator.http.get(`/posts/${post.id}`)).rejects.toMatchObject({ status: 404 });
  });

  it('shows the reported text of a post that its author has edited', async () => {
    const { author, post } = await createOnlyReport();
    await author.http.patch(`/posts/${post.id}`, { body: 'Nice soup' });

    await renderApp({ account: curator, path: '/curator/reports' });

    expect(await screen.findByText('Buy coupons')).toBeOnTheScreen();
    expect(screen.getByText('Nice soup')).toBeOnTheScreen();
  });

  it('tells the author that a hidden post was removed', async () => {
    const { author, post } = await createOnlyReport();
    await curator.http.post('/curator/report-decisions', {
      targetType: 'post',
      targetId: post.id,
      decision: 'hide',
    });

    await renderApp({ account: author, path: `/post/${post.id}` });

    expect(await screen.findByText(/^A curator removed this/)).toBeOnTheScreen();
  });

  it('asks before hiding a meetup, which cancels it', async () => {
    await dismissOpenReports();
    const host = await createMember();
    const [place] = await listNearbyPlaces(host);
    const startsAt = addDays(new Date(), 2).toISOString();
    const input = { placeId: place.id, startsAt, seats: 4, language: 'en' };
    const { id } = (await host.http.post('/meetups', input)).data;
    await curator.http.post('/reports', { targetType: 'meetup', targetId: id, reason: 'spam' });
    await renderApp({ account: curator, path: '/curator/reports' });

    await pressControl('Hide');
    await pressConfirmationButton('Hide');

    await screen.findByText('All caught up');
    expect((await host.http.get(`/meetups/${id}`)).data.status).toBe('cancelled');
  });

  it('suspends an author after a confirmation', async () => {
    const { author } = await createOnlyReport();
    await renderApp({ account: curator, path: '/curator/reports' });

    await pressControl('Suspend the author');
    await pressConfirmationButton('Suspend');

    await screen.findByText('All caught up');
    await expect(author.http.get('/me')).rejects.toMatchObject({ status: 401 });
  });
});
