import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { screen, waitFor } from '@testing-library/react-native';
import { addMonths, format } from 'date-fns';

import { getMapState, pressMapPoint } from '../fakes/FakeMap';
import { createMember, createPost, listNearbyPlaces, positions } from '../support/accounts';
import { enterText, pressConfirmationButton, pressControl, renderApp } from '../support/renderApp';
import { createMemberWithPosts, getNamePattern } from '../support/routes';

let curator;

beforeAll(async () => {
  curator = await createMember();
  await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/cli/grant-curator.ts', curator.user.email],
    {
      cwd: 'server',
      env: { ...process.env, DATABASE_URL: process.env.TEST_DATABASE_URL },
    },
  );
});

const buildLabels = (en, ko = '') => ({ en, ko, ja: '' });

async function createGallery(titles) {
  const { posts } = await createMemberWithPosts([{ body: 'First bowl' }, { body: 'Second bowl' }]);
  const input = {
    titles,
    descriptions: buildLabels('In English only'),
    postIds: posts.map(({ id }) => id),
    isPublished: true,
  };
  return (await curator.http.post('/curator/galleries', input)).data;
}

async function createFestival(name, monthOffset) {
  const date = format(addMonths(new Date(), monthOffset), 'yyyy-MM-15');
  const texts = { names: buildLabels(name), description: buildLabels('Forty stalls.'), address: '' };
  await curator.http.post('/curator/festivals', {
    ...texts,
    ...positions.seoul,
    categoryId: 'market',
    startDate: date,
    endDate: date,
  });
}

/** A public place that no other test uses. */
async function createOwnPlace(account) {
  const places = [{ name: `Stall ${randomUUID().slice(0, 8)}`, lat: 48.85, lng: 2.35 }];
  return (await createPost(account, [], { places })).places[0];
}

/** Empties the queue, so that its buttons belong to the one new report. */
async function createOnlyReport() {
  for (const { targetType, targetId } of (await curator.http.get('/curator/reports?limit=100')).data.items) {
    await curator.http.post('/curator/report-decisions', { targetType, targetId, decision: 'restore' });
  }
  const author = await createMember({ displayName: 'Coupon seller' });
  const post = await createPost(author, (await listNearbyPlaces(author)).slice(0, 1), {
    body: 'Buy coupons',
  });
  await (
    await createMember()
  ).http.post('/reports', { targetType: 'post', targetId: post.id, reason: 'spam' });
  return { author, post };
}

describe('Explore', () => {
  it("leads from the map's compass to a gallery's posts and their map", async () => {
    const gallery = await createGallery(buildLabels('Winter soups'));
    await renderApp({ account: await createMember() });

    await pressControl('Explore');
    await pressControl(/Winter soups/);
    await screen.findByText('Second bowl');
    await pressControl('Show on a map');

    await screen.findByTestId('places-map');
    const countPins = () => getMapState().markers.reduce((total, { count = 1 }) => total + count, 0);
    await waitFor(() => expect(countPins()).toBe(gallery.posts.length));
  });

  it("shows a gallery in the member's language, with English as the fallback", async () => {
    const { id } = await createGallery(buildLabels('Markets', '시장 한 바퀴'));

    await renderApp({ account: await createMember(), path: `/gallery/${id}`, language: 'ko' });

    expect(await screen.findByText('시장 한 바퀴')).toBeOnTheScreen();
    expect(screen.getByText('In English only')).toBeOnTheScreen();
  });

  it('filters festivals by month', async () => {
    await createFestival('Earlier fair', 1);
    await createFestival('Later fair', 2);
    await renderApp({ account: await createMember(), path: '/festival' });
    await screen.findByText('Earlier fair');

    await pressControl(format(addMonths(new Date(), 2), 'MMM'), 'checkbox');

    await screen.findByText('Later fair');
    expect(screen.queryByText('Earlier fair')).toBeNull();
  });
});

describe('the curator console', () => {
  it('turns a member away', async () => {
    await renderApp({ account: await createMember(), path: '/curator/reports' });

    expect(await screen.findByText('This area is for curators')).toBeOnTheScreen();
  });

  it("saves a gallery's new post order", async () => {
    const { id, posts, postIds } = await createGallery(buildLabels('Counters'));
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

  it('suspends an author after a confirmation', async () => {
    const { author } = await createOnlyReport();
    await renderApp({ account: curator, path: '/curator/reports' });

    await pressControl('Suspend the author');
    await pressConfirmationButton('Suspend');

    await screen.findByText('All caught up');
    await expect(author.http.get('/me')).rejects.toMatchObject({ status: 401 });
  });
});

describe('correcting a place', () => {
  it("sends only a member's changed field as a suggestion", async () => {
    const account = await createMember();
    const place = await createOwnPlace(account);
    await renderApp({ account, path: `/place/${place.id}` });

    await pressControl('Suggest a correction');
    await enterText('Name in Korean', '노점');
    await pressControl('Send suggestion');

    await screen.findByRole('button', { name: 'Suggest a correction' });
    const { items } = (await curator.http.get('/curator/place-suggestions')).data;
    expect(items.find((item) => item.place.id === place.id).correction).toEqual({
      nameTranslations: { ko: '노점' },
    });
  });

  it("shows a curator's correction at once", async () => {
    const place = await createOwnPlace(await createMember());
    await renderApp({ account: curator, path: `/place/${place.id}` });

    await pressControl('Correct this place');
    await enterText('Name on the sign', 'Chez Nous');
    await pressControl('Save');

    expect(await screen.findByText(/Chez Nous/)).toBeOnTheScreen();
  });
});
