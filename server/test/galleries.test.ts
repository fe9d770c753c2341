import { expect, it } from 'vitest';
import { getPublishedGallery } from '../src/modules/galleries/queries.js';
import { createCurator, createGallery } from './support/factories/curation.js';
import { createPhoto } from './support/factories/media.js';
import { createPost, hidePost } from './support/factories/posts.js';
import { createBlock, createMember } from './support/factories/users.js';
import { countQueries } from './support/query-count.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

const getIds = (items) => items.map(({ id }) => id);

async function createScenario(overrides = {}) {
  const [curator, author, viewer] = await Promise.all([
    createCurator(server),
    createMember(server),
    createMember(server),
  ]);
  const posts = [await createPost(server, author), await createPost(server, author)];
  const gallery = await createGallery(curator, posts, overrides);
  return {
    curator,
    author,
    viewer,
    posts,
    gallery,
    updateGallery: (fields) => curator.client.patch(`/curator/galleries/${gallery.id}`).send(fields),
    getPostIds: async () =>
      getIds((await viewer.client.get(`/galleries/${gallery.id}`).expect(200)).body.posts),
    listGalleryIds: async () => getIds((await viewer.client.get('/galleries').expect(200)).body.items),
  };
}

it("shows the posts in the curator's order", async () => {
  const { posts, updateGallery, getPostIds } = await createScenario();
  const postIds = getIds(posts).reverse();

  await updateGallery({ postIds }).expect(200);

  expect(await getPostIds()).toEqual(postIds);
});

it('takes the first photo of its posts as the cover', async () => {
  const { author, posts, updateGallery } = await createScenario();
  const photo = await createPhoto(author);
  const post = await createPost(server, author, { photoKeys: [photo.key] });

  const response = await updateGallery({ postIds: getIds([...posts, post]) }).expect(200);

  expect(response.body.coverPhoto).toEqual(photo);
});

it('answers a draft like a missing gallery', async () => {
  const { viewer, gallery, listGalleryIds } = await createScenario({ isPublished: false });

  await viewer.client.get(`/galleries/${gallery.id}`).expect(404);
  expect(await listGalleryIds()).not.toContain(gallery.id);
});

it('withdraws an unpublished gallery', async () => {
  const { viewer, gallery, updateGallery } = await createScenario();

  await updateGallery({ isPublished: false }).expect(200);

  await viewer.client.get(`/galleries/${gallery.id}`).expect(404);
});

it('refuses to publish an empty gallery', async () => {
  const { updateGallery } = await createScenario({ isPublished: false });

  const response = await updateGallery({ postIds: [], isPublished: true }).expect(422);

  expect(response.body.errors).toHaveProperty('postIds');
});

it.each(['private', 'followers'])('refuses a %s post', async (visibility) => {
  const { author, updateGallery } = await createScenario();
  const post = await createPost(server, author, { visibility });

  await updateGallery({ postIds: [post.id] }).expect(422);
});

it('loses a post that stops being public, even if it becomes public again', async () => {
  const { author, posts, getPostIds } = await createScenario();

  await author.client.patch(`/posts/${posts[0].id}`).send({ visibility: 'followers' }).expect(200);
  await author.client.patch(`/posts/${posts[0].id}`).send({ visibility: 'public' }).expect(200);

  expect(await getPostIds()).toEqual([posts[1].id]);
});

it('leaves out a hidden post', async () => {
  const { posts, getPostIds } = await createScenario();

  await hidePost(server, posts[0].id);

  expect(await getPostIds()).toEqual([posts[1].id]);
});

it('is not listed for a viewer who has blocked all of its authors', async () => {
  const { author, viewer, gallery, listGalleryIds } = await createScenario();

  await createBlock(server, viewer, author);

  expect(await listGalleryIds()).not.toContain(gallery.id);
});

it("lists galleries in the curator's order", async () => {
  const { curator, posts, listGalleryIds } = await createScenario();
  await createGallery(curator, posts);
  const galleryIds = (await listGalleryIds()).reverse();

  await curator.client.put('/curator/gallery-order').send({ galleryIds }).expect(204);

  expect(await listGalleryIds()).toEqual(galleryIds);
});

it('offers only public posts as candidates, newest first', async () => {
  const { curator, author } = await createScenario();
  server.clock.set(new Date('2027-02-01T00:00:00Z'));
  const post = await createPost(server, author);
  server.clock.set(new Date('2027-02-02T00:00:00Z'));
  await createPost(server, author, { visibility: 'private' });

  const response = await curator.client.get('/curator/gallery-candidates?limit=1').expect(200);

  expect(getIds(response.body.items)).toEqual([post.id]);
});

it('loads in the same number of queries whatever the number of posts', async () => {
  const { curator, viewer, posts, gallery } = await createScenario();
  const smallGallery = await createGallery(curator, [posts[0]]);
  const countGalleryQueries = ({ id }) =>
    countQueries(server, (database) => getPublishedGallery(database, viewer.id, id));

  expect(await countGalleryQueries(gallery)).toBe(await countGalleryQueries(smallGallery));
});
