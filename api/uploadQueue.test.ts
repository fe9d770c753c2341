import { randomUUID } from 'node:crypto';

import { setSession } from '@/stores/sessionStore';
import { updateQueuedPost } from '@/stores/uploadQueueStore';
import { createFakeDevice } from '@/test/fakes/fakeDevice';
import { createMember } from '@/test/support/accounts';
import { injectFault } from '@/test/support/faultProxy';
import { createDraft, editPost, listServerPosts } from '@/test/support/postDrafts';

import { loadAccountData, storePhoto } from './accountData';
import { setApiUrl } from './client';
import { uploadPhoto } from './media';
import { sendQueuedPosts } from './postUpload';
import { enqueuePost, findPostDraft } from './uploadQueue';

const { apiUrl, files, photos } = createFakeDevice({}).adapters;
let account;
let id;
/** The post as it was queued, before its photo had a key. */
let queuedDraft;

const sendQueue = () => sendQueuedPosts({ userId: account.user.id, files, isActive: () => true });

beforeEach(async () => {
  setApiUrl(apiUrl);
  account = await createMember();
  setSession({ token: account.token, userId: account.user.id, isOnboarded: true });
  await loadAccountData(account.user.id, files);
  id = randomUUID();
  queuedDraft = createDraft({ body: 'First', photos: [await storePhoto(files, await photos.resize())] });
  await enqueuePost(id, queuedDraft);
  await sendQueue();
});

it("keeps another device's edit to another field", async () => {
  await editPost(id, { body: 'Second' });
  await account.http.patch(`/posts/${id}`, { rating: 1 });

  await sendQueue();

  expect(await listServerPosts(account)).toMatchObject([{ body: 'Second', rating: 1 }]);
});

it('removes its own photo and keeps one that another device added', async () => {
  const addedKey = await uploadPhoto(files, await photos.resize());
  await account.http.patch(`/posts/${id}`, { photoKeys: [findPostDraft(id).photos[0].key, addedKey] });
  await editPost(id, { photos: [] });

  await sendQueue();

  expect(await listServerPosts(account)).toMatchObject([{ photoKeys: [addedKey] }]);
});

it('adds its own photo and leaves out one that another device removed', async () => {
  const addedPhoto = await storePhoto(files, await photos.resize());
  const [removedPhoto] = findPostDraft(id).photos;
  await editPost(id, { photos: [removedPhoto, addedPhoto] });
  await account.http.patch(`/posts/${id}`, { photoKeys: [] });

  await sendQueue();

  expect(await listServerPosts(account)).toMatchObject([
    { photoKeys: [expect.not.stringMatching(removedPhoto.key)] },
  ]);
});

it('sends a field that is changed back after a lost response', async () => {
  await editPost(id, { visibility: 'public' });
  await injectFault('PATCH', 'lostResponse');
  await sendQueue();
  await editPost(id, { visibility: 'private' });

  await sendQueue();

  expect(await listServerPosts(account)).toMatchObject([{ visibility: 'private' }]);
});

it('sends every field when the stored queue entry names none', async () => {
  await editPost(id, { body: 'Second' });
  await updateQueuedPost(account.user.id, id, (post) => ({ ...post, edit: undefined }));
  await editPost(id, { rating: 1 });

  await sendQueue();

  expect(await listServerPosts(account)).toMatchObject([{ body: 'Second', rating: 1 }]);
});

it('attaches a photo once when its post is uploaded while the editor is open', async () => {
  await editPost(id, { body: 'Second' }, queuedDraft);

  await sendQueue();

  expect(await listServerPosts(account)).toMatchObject([{ body: 'Second', photos: [{}] }]);
});
