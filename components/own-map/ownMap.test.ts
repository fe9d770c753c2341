import { createLocalPlace } from '@/api/postDraft';

import { filterOwnPlaces, filterPosts } from './filter';
import { groupByPlace } from './ownPlaces';
import { findPickCandidates, shuffleItems } from './randomPick';
import { summarizeVisits } from './statistics';

const ORIGIN = { lat: 37.56, lng: 126.98 };
const SEOUL = { id: 'KR-11', countryCode: 'KR', names: { en: 'Seoul', ko: '서울', ja: 'ソウル' } };
const TOKYO = { id: 'JP-13', countryCode: 'JP', names: { en: 'Tokyo', ko: '도쿄', ja: '東京都' } };
const tags = [
  { id: 'noodles', kind: 'taste', labels: { en: 'Noodles', ko: '면', ja: '麺' } },
  { id: 'sushi', kind: 'taste', labels: { en: 'Sushi', ko: '초밥', ja: '寿司' } },
  { id: 'budget', kind: 'occasion', labels: { en: 'Budget', ko: '가성비', ja: 'コスパ' } },
];

function buildPlace(id, { region = SEOUL, ...fields } = {}) {
  return { ...createLocalPlace(id, id, ORIGIN), region, regionId: region.id, ...fields };
}

const buildPost = (places, fields = {}) => ({
  places,
  dishes: [],
  body: '',
  tagIds: [],
  rating: 3,
  ...fields,
});
const buildBookmark = (place, note = '') => ({ placeId: place.id, place, note, createdAt: '2027-01-01' });
const getIds = (entries) => entries.map(({ place }) => place.id);

const kyoja = buildPlace('kyoja', { nameOriginal: '명동교자', nameTranslations: { ja: '明洞餃子' } });
const market = buildPlace('market');
const sushiBar = buildPlace('dai', { region: TOKYO, categoryIds: ['sushi'] });
const posts = [
  buildPost([kyoja], { rating: 5, tagIds: ['noodles'], dishes: ['Kalguksu'] }),
  buildPost([market, kyoja], { rating: 2, tagIds: ['budget'], upload: { status: 'pending' } }),
];
const entries = groupByPlace(posts, [buildBookmark(kyoja), buildBookmark(sushiBar, 'Queue early')]);

it('groups visits, bookmark and pending state into one entry per place', () => {
  expect(entries).toMatchObject([
    { place: kyoja, visits: posts, bookmark: { placeId: 'kyoja' }, isPending: true },
    { place: market, visits: [posts[1]], bookmark: undefined },
    { place: sushiBar, visits: [], isPending: false },
  ]);
});

it.each([
  ['visited', { status: 'visited' }, ['kyoja', 'market']],
  ['want to go, without a bookmark that has a post', { status: 'wantToGo' }, ['dai']],
  ['rating', { minRating: 4 }, ['kyoja']],
  ["a post's tag", { tagId: 'budget' }, ['kyoja', 'market']],
  ["a bookmark's category", { tagId: 'sushi' }, ['dai']],
  ['region', { regionId: 'JP-13' }, ['dai']],
  ['a translated name', { text: '餃子' }, ['kyoja']],
  ['a dish and a region name', { text: 'kalg 서울' }, ['kyoja']],
  ['a tag label in another language', { text: '초밥' }, ['dai']],
  ['a note', { text: 'queue' }, ['dai']],
  ['rating and tag of the same visit', { minRating: 4, tagId: 'budget' }, []],
])('filters places by %s', (_title, filter, expectedIds) => {
  expect(getIds(filterOwnPlaces(entries, { text: '', ...filter }, tags))).toEqual(expectedIds);
});

it('finds a post by its second place', () => {
  expect(filterPosts(posts, { text: '교자', tagId: 'budget' }, tags)).toEqual([posts[1]]);
});

describe('summarizeVisits', () => {
  it('counts visited places once and ignores want-to-go places', () => {
    expect(summarizeVisits(entries)).toEqual({
      placeCount: 2,
      regionCount: 1,
      countryCount: 1,
    });
  });

  it('counts no region for a point tapped offline', () => {
    const localEntries = groupByPlace([buildPost([createLocalPlace('local', 'Stall', ORIGIN)])], []);

    expect(summarizeVisits(localEntries)).toMatchObject({
      placeCount: 1,
      regionCount: 0,
      countryCount: 0,
    });
  });
});

describe('findPickCandidates', () => {
  const near = buildPlace('near', { lat: 37.57 });
  const acrossTown = buildPlace('acrossTown', { lat: 37.62 });

  it.each([
    ['prefers walking distance', [near, acrossTown], ['near']],
    ['widens the radius when nothing is close', [acrossTown], ['acrossTown']],
    ['skips a place that has closed', [{ ...near, isClosed: true }], []],
    ['skips a visited place', [kyoja], []],
    ['skips another city', [buildPlace('busan', { lat: 35.1, lng: 129 })], []],
  ])('%s', (_title, places, expectedIds) => {
    const bookmarkedEntries = groupByPlace(
      posts,
      places.map((place) => buildBookmark(place)),
    );

    expect(getIds(findPickCandidates(bookmarkedEntries, ORIGIN).candidates)).toEqual(expectedIds);
  });
});

it('shuffles without losing or repeating an item', () => {
  expect(shuffleItems([1, 2, 3, 4, 5]).sort()).toEqual([1, 2, 3, 4, 5]);
});
