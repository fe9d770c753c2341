import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { categories } from '../src/modules/categories/catalog.js';
import { fitProjection } from '../src/modules/share-page/projection.js';
import { createPlace, SHIBUYA } from './support/factories/places.js';
import { createPost } from './support/factories/posts.js';
import {
  createRoute,
  createShareLink,
  createStopPosts,
  revokeShareLink,
} from './support/factories/routes.js';
import { createMember } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

/** A shared map with one public post per entry of `places`, which are `places` columns. */
async function shareMap(places: object[] = [{}], ownerOverrides = {}) {
  const owner = await createMember(server, ownerOverrides);
  for (const columns of places) {
    await createPost(server, owner, { places: [{ placeId: (await createPlace(server, columns)).id }] });
  }
  const link = await createShareLink(owner);
  return { owner, link, path: `/s/${link.token}` };
}

describe('the share page', () => {
  it('is not indexed, cached, framed or sent as a referrer', async () => {
    const { path } = await shareMap();

    const { headers } = await server.visitor.get(path).expect(200);

    expect(headers).toMatchObject({
      'x-robots-tag': 'noindex, nofollow',
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'content-security-policy': expect.stringMatching(/^default-src 'none';.*frame-ancestors 'none'$/),
    });
  });

  it.each([
    ['Accept-Language', '', 'ko-KR', 'Mina 님의 맛집 지도'],
    ['?lang', '?lang=en', 'ko-KR', 'Mina’s food map'],
    ["the owner's setting, for a request with no language", '', '', 'Minaさんのグルメマップ'],
  ])('takes its language from %s', async (_name, query, acceptLanguage, expectedTitle) => {
    const { path } = await shareMap([], { displayName: 'Mina', language: 'ja' });

    const { text } = await server.visitor.get(path + query).set('Accept-Language', acceptLanguage);

    expect(text).toContain(`<h1>${expectedTitle}</h1>`);
  });

  it("escapes a member's text in elements and attributes", async () => {
    const markup = '"><script>x</script>';
    const owner = await createMember(server, { displayName: markup });
    const places = [37.5, 37.6].map((lat) => ({ name: markup, lat, lng: 127 }));
    const post = await createPost(server, owner, { places, dishes: [markup] });
    const { token } = await createShareLink(
      owner,
      await createRoute(owner, [post], { title: markup, description: markup }),
    );

    const { text } = await server.visitor.get(`/s/${token}`).expect(200);

    expect(text).not.toContain('<script');
    expect(text).toContain('<meta property="og:title" content="&quot;>&lt;script>x&lt;/script>"');
  });

  it.each([[[]], [[{}, { ...SHIBUYA, regionId: 'JP-13' }]]])(
    'links to an Open Graph image of 1200×630 (%#)',
    async (places) => {
      const { path } = await shareMap(places);
      const { text } = await server.visitor.get(path);
      const [, imagePath] = text.match(/property="og:image" content="https:\/\/platepin\.example([^"]+)"/);

      const { body } = await server.visitor.get(imagePath).expect(200);

      expect(await sharp(body).metadata()).toMatchObject({ format: 'png', width: 1200, height: 630 });
    },
  );

  it('has an illustration for a place with no photo, in every category', async () => {
    for (const { id } of categories) {
      await server.visitor.get(`/categories/${id}/artwork`).expect(200).expect('Content-Type', 'image/webp');
    }
  });

  it('narrows the places to a region', async () => {
    const { path } = await shareMap([{}, { ...SHIBUYA, regionId: 'JP-13', nameOriginal: '風雲児' }]);

    const { text } = await server.visitor.get(`${path}?region=JP-13`);

    expect(text).toContain('風雲児');
    expect(text).not.toContain('명동교자');
  });

  it('counts every pin of a city in its marker', async () => {
    const { path } = await shareMap([{}, { lat: 37.6 }, { lng: 127.1 }, { ...SHIBUYA, regionId: 'JP-13' }]);

    const { text } = await server.visitor.get(path).set('Accept-Language', 'en');

    expect(text).toMatch(/<g class="marker"><circle[^>]*><\/circle><text[^>]*>3<\/text>/);
    expect(text).toMatch(/<text class="area"[^>]*>Seoul<\/text>/);
  });

  it('does not name one marker after a region that holds others too', async () => {
    const { path } = await shareMap([{ district: null }, { lat: 37.6, district: null }]);

    const { text } = await server.visitor.get(path);

    expect(text).not.toContain('<text class="area"');
  });

  it('ignores damaged query parameters', async () => {
    const { path } = await shareMap();

    const { text } = await server.visitor.get(`${path}?cursor=x&region=%00&route=x&lang=de`).expect(200);

    expect(text).toContain('명동교자');
  });

  it('searches for an approximate place by name', async () => {
    const { path } = await shareMap([{ isApproximate: true, nameOriginal: 'Kyoja' }]);

    const { text } = await server.visitor.get(path);

    expect(text).toContain('href="https://map.naver.com/p/search/Kyoja"');
  });

  it('credits OpenStreetMap for its places', async () => {
    const { path } = await shareMap();

    expect((await server.visitor.get(path)).text).toContain('© OpenStreetMap contributors');
  });

  it("refuses to show another member's route under a map's link", async () => {
    const { path } = await shareMap();
    const other = await createMember(server);
    const route = await createRoute(other, await createStopPosts(server, other));

    await server.visitor.get(`${path}?route=${route.id}`).expect(404);
  });

  it('says that a revoked link is unavailable, and withdraws its image', async () => {
    const { owner, link, path } = await shareMap();
    await revokeShareLink(owner, link);

    const { text } = await server.visitor.get(path).expect(410).expect('Content-Type', /html/);

    expect(text).toContain('<h1>This link is no longer available</h1>');
    await server.visitor.get(`/shared/${link.token}/preview.png`).expect(410);
  });
});

describe("the overview's projection", () => {
  it('draws places on both sides of the 180° meridian as neighbours', () => {
    const positions = [179.99, -179.99].map((lng) => ({ lat: -16.8, lng }));

    const { metresPerPixel, project, unwrapLongitude } = fitProjection(positions, {
      width: 420,
      height: 360,
    });

    const [west, east] = positions.map(({ lat, lng }) => project({ lat, lng: unwrapLongitude(lng) }));
    expect((east.x - west.x) * metresPerPixel).toBeCloseTo(2129, -1);
  });
});
