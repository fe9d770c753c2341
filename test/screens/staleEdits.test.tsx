import { screen, waitFor } from '@testing-library/react-native';

import { i18n } from '@/locales';
import { saveDraft, usePostEditorStore } from '@/stores/postEditorStore';

import { createMember, createPost, positions } from '../support/accounts';
import { createCrew, createOuting } from '../support/crews';
import { buildLabels, createCurator, createGallery } from '../support/curation';
import { injectFault } from '../support/faultProxy';
import { openPath } from '../support/postEditor';
import { createSnap, createStory } from '../support/publications';
import { enterText, pressControl, renderApp, restartApp } from '../support/renderApp';
import { createMemberWithPosts, createRoute, getNamePattern } from '../support/routes';

/** Each factory returns the account, the editor's path, the resource's URL and an edit by another phone. */
async function createRouteCase() {
  const { account, posts } = await createMemberWithPosts();
  const { id } = await createRoute(account, posts);
  return { account, path: `/route/${id}/edit`, url: `/routes/${id}`, otherEdit: { visibility: 'private' } };
}

async function createPostCase() {
  const { account, posts } = await createMemberWithPosts([{ body: 'Original' }]);
  const [{ id }] = posts;
  return { account, path: `/post/${id}/edit`, url: `/posts/${id}`, otherEdit: { visibility: 'private' } };
}

async function createCollectionCase() {
  const account = await createMember();
  const { id } = (await account.http.post('/collections', { title: 'Noodles' })).data;
  const otherEdit = { tagIds: ['spicy'] };
  return { account, path: `/collection/${id}/edit`, url: `/collections/${id}`, otherEdit };
}

async function createStoryCase() {
  const account = await createMember();
  const { id } = await createStory(account);
  return { account, path: `/story/${id}/edit`, url: `/stories/${id}`, otherEdit: { body: 'Other' } };
}

async function createSnapCase() {
  const account = await createMember();
  const { id } = await createSnap(account);
  return { account, path: `/snap/${id}/edit`, url: `/snaps/${id}`, otherEdit: { tagIds: ['spicy'] } };
}

async function createCrewCase() {
  const { id, owner } = await createCrew();
  const otherEdit = { joinMode: 'approval' };
  return { account: owner, path: `/crew/${id}/edit`, url: `/crews/${id}`, otherEdit };
}

async function createOutingCase() {
  const crew = await createCrew();
  const { id, startsAt } = await createOuting(crew);
  const otherEdit = { startsAt: new Date(Date.parse(startsAt) + 3_600_000).toISOString() };
  return { account: crew.owner, path: `/outing/${id}/edit`, url: `/outings/${id}`, otherEdit };
}

async function createProfileCase() {
  const otherEdit = { displayName: 'Other name' };
  return { account: await createMember(), path: '/settings/profile', url: '/me', otherEdit };
}

async function createGalleryCase() {
  const account = await createCurator();
  const { id } = await createGallery(account, buildLabels('Stalls'));
  const path = `/curator/galleries/${id}`;
  return { account, path, url: path, otherEdit: { descriptions: buildLabels('Other') } };
}

async function waitForResource({ account, url }, expected) {
  await waitFor(async () => expect((await account.http.get(url)).data).toMatchObject(expected));
}

it.each([
  ['route', createRouteCase, 'Title', { title: 'Edited' }],
  ['post', createPostCase, 'Notes', { body: 'Edited' }],
  ['collection', createCollectionCase, 'Title', { title: 'Edited' }],
  ['story', createStoryCase, 'Title', { title: 'Edited' }],
  ['snap', createSnapCase, 'Caption', { caption: 'Edited' }],
  ['crew', createCrewCase, 'Name', { name: 'Edited' }],
  ['outing', createOutingCase, 'Title', { title: 'Edited' }],
  ['profile', createProfileCase, 'Bio', { bio: 'Edited' }],
  ['gallery', createGalleryCase, 'Title in English', { titles: { en: 'Edited' } }],
])(
  "keeps another phone's edit to another field in the %s editor",
  async (name, createCase, label, expected) => {
    const resource = await createCase();
    await renderApp(resource);
    if (['route', 'gallery'].includes(name)) await pressControl('Details', 'tab');
    await enterText(label, 'Edited');
    await resource.account.http.patch(resource.url, resource.otherEdit);

    await pressControl(/^Save/);

    await waitForResource(resource, expected);
    expect((await resource.account.http.get(resource.url)).data).toMatchObject(resource.otherEdit);
  },
);

it("keeps another curator's edit to another field of a festival", async () => {
  const account = await createCurator();
  const input = {
    names: buildLabels('Udon days'),
    description: buildLabels('Twelve shops.'),
    categoryId: 'street-food',
    address: '',
    ...positions.berlin,
    startDate: '2001-03-01',
    endDate: '2001-03-02',
  };
  const { id } = (await account.http.post('/curator/festivals', input)).data;
  await renderApp({ account, path: `/curator/festivals/${id}` });
  await enterText('Name in English', 'Edited');
  await account.http.put(`/curator/festivals/${id}`, { ...input, address: 'Market hall' });

  await pressControl('Save');

  await waitForResource({ account, url: `/festivals/${id}` }, { names: { en: 'Edited' } });
  expect((await account.http.get(`/festivals/${id}`)).data.address).toBe('Market hall');
});

it("keeps another phone's changes to a collection when posts are picked", async () => {
  const { account, posts, places } = await createMemberWithPosts();
  const { id } = (await account.http.post('/collections', { title: 'Noodles', postIds: [posts[0].id] })).data;
  const url = `/collections/${id}`;
  await renderApp({ account, path: `/collection/${id}` });
  await pressControl(i18n.t('collection.addPosts'));
  await pressControl(getNamePattern(places[1]), 'checkbox');
  await account.http.patch(url, { title: 'Other title', postIds: [posts[2].id] });

  await pressControl(/^Done/);

  await waitForResource({ account, url }, { postIds: expect.arrayContaining([posts[1].id]) });
  const { title, postIds } = (await account.http.get(url)).data;
  expect([title, new Set(postIds)]).toEqual(['Other title', new Set([posts[1].id, posts[2].id])]);
});

it("opens a route's editor on the server's version, not the cached one", async () => {
  const { account, path, url } = await createRouteCase();
  await renderApp({ account, path: path.replace('/edit', '') });
  await screen.findByText('Noodle walk');
  await account.http.patch(url, { title: 'Other title' });

  await openPath(path);
  await pressControl('Details', 'tab');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Other title');
});

it("opens a post's editor on the server's version, not the cached one", async () => {
  const { account, path, url } = await createPostCase();
  const device = await renderApp({ account, path });
  await screen.findByLabelText('Notes');
  await account.http.patch(url, { body: 'Other text' });

  await restartApp(device, path);

  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Other text');
});

it("keeps another phone's edit to a route whose editor was opened offline", async () => {
  const resource = await createRouteCase();
  const device = await renderApp({ ...resource, path: resource.path.replace('/edit', '') });
  await screen.findByText('Noodle walk');
  await device.setOnline(false);
  await resource.account.http.patch(resource.url, resource.otherEdit);
  await openPath(resource.path);
  await pressControl('Details', 'tab');
  await enterText('Title', 'Edited');
  await device.setOnline(true);

  await pressControl('Save route');

  await waitForResource(resource, { title: 'Edited', ...resource.otherEdit });
});

it("opens a post's editor once a later sync brings the post", async () => {
  const { account, places } = await createMemberWithPosts([]);
  const device = await renderApp({ account });
  await screen.findByText('Save your first place');
  await device.setOnline(false);
  const { id } = await createPost(account, [places[0]], { body: 'Other text' });
  await openPath(`/post/${id}/edit`);
  await screen.findByText(i18n.t('postEditor.notOwn'));

  await device.setOnline(true);

  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Other text');
});

it("applies a post's restored draft to the server's version", async () => {
  const resource = await createPostCase();
  const device = await renderApp(resource);
  await enterText('Notes', 'Edited');
  await resource.account.http.patch(resource.url, resource.otherEdit);
  await restartApp(device, resource.path);

  await pressControl('Continue draft');
  await pressControl('Save changes');

  await waitForResource(resource, { body: 'Edited' });
  expect((await resource.account.http.get(resource.url)).data).toMatchObject(resource.otherEdit);
});

it('saves a field that is changed back after a save whose response was lost', async () => {
  const resource = await createCrewCase();
  await renderApp(resource);
  await enterText('Name', 'Edited');
  await injectFault('PATCH', 'lostResponse');
  await pressControl('Save');
  await screen.findByText(i18n.t('common.error.connection'));

  await enterText('Name', 'Test crew');
  await pressControl('Save');

  await waitForResource(resource, { name: 'Test crew' });
});

it("saves a restored draft's field that is changed back to its first value", async () => {
  const resource = await createPostCase();
  const device = await renderApp(resource);
  await enterText('Notes', 'Edited');
  await resource.account.http.patch(resource.url, { body: 'Other text' });
  await restartApp(device, resource.path);
  await pressControl('Continue draft');

  await enterText('Notes', 'Original');
  await pressControl('Save changes');

  await waitForResource(resource, { body: 'Original' });
});

it('restores a stored draft that has no initial values', async () => {
  const resource = await createPostCase();
  const device = await renderApp(resource);
  await enterText('Notes', 'Edited');
  saveDraft({ ...usePostEditorStore.getState().drafts[0], initialValues: undefined });
  await restartApp(device, resource.path);

  await pressControl('Continue draft');
  await pressControl('Save changes');

  await waitForResource(resource, { body: 'Edited' });
});
