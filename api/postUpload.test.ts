import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { setSession } from '@/stores/sessionStore';
import { findQueuedPost, useUploadQueueStore } from '@/stores/uploadQueueStore';
import { installAndroidStorage } from '@/test/fakes/androidStorage';
import { createFakeDevice } from '@/test/fakes/fakeDevice';
import { createMember } from '@/test/support/accounts';
import { startFaultProxy } from '@/test/support/faultProxy';
import { createDraft, editPost, listServerPosts } from '@/test/support/postDrafts';

import { loadAccountData, storePhoto } from './accountData';
import { setApiUrl } from './client';
import { sendQueuedPosts } from './postUpload';
import { queryClient } from './queryClient';
import { discardQueuedPost, enqueuePost, retryFailedPhotos } from './uploadQueue';

const storage = installAndroidStorage();
let proxy;
let account;
let device;

/** Loses everything in memory and loads the account from storage. */
async function restartQueue() {
  queryClient.clear();
  setSession({ token: account.token, userId: account.user.id, isOnboarded: true });
  await loadAccountData(account.user.id, device.adapters.files);
}

async function signInNewMember() {
  account = await createMember();
  device = createFakeDevice({});
  await restartQueue();
}

function sendQueue(isActive = () => true) {
  return sendQueuedPosts({ userId: account.user.id, files: device.adapters.files, isActive });
}

async function createPhoto() {
  return storePhoto(device.adapters.files, await device.adapters.photos.resize());
}

async function enqueueNewPost(fields = {}) {
  const id = randomUUID();
  await enqueuePost(id, createDraft(fields));
  return id;
}

function failNextRequest(path, fault) {
  proxy.getFault = (request) => {
    if (request.url !== path) return undefined;
    proxy.getFault = () => undefined;
    return fault;
  };
}

beforeAll(async () => {
  proxy = await startFaultProxy();
  setApiUrl(proxy.url);
});
afterAll(() => proxy.close());
beforeEach(async () => {
  proxy.getFault = () => undefined;
  await signInNewMember();
});

it.each(['lostRequest', 408, 429, 503])('keeps the post and its photo queued after %s', async (fault) => {
  const id = await enqueueNewPost({ photos: [await createPhoto()] });
  failNextRequest('/media', fault);

  await sendQueue();

  expect(findQueuedPost(id)).toMatchObject({ upload: { status: 'pending' }, draft: { photos: [{}] } });
  expect(await listServerPosts(account)).toEqual([]);
});

it("keeps a refused post with the server's message, and uploads the next", async () => {
  const refusedId = await enqueueNewPost({ visitDate: '2999-01-01', body: 'Kept' });
  const nextId = await enqueueNewPost();

  await sendQueue();

  expect(findQueuedPost(refusedId)).toMatchObject({
    draft: { body: 'Kept' },
    upload: { status: 'refused', message: "The visit date can't be in the future." },
  });
  expect(await listServerPosts(account)).toMatchObject([{ id: nextId }]);
});

it('uploads the next post after a server error', async () => {
  await enqueueNewPost();
  await enqueueNewPost();
  failNextRequest('/posts', 500);

  await sendQueue();

  expect(await listServerPosts(account)).toHaveLength(1);
});

it('saves the post without a refused photo', async () => {
  const photos = [await createPhoto(), await createPhoto()];
  const id = await enqueueNewPost({ photos });
  failNextRequest('/media', 413);

  await sendQueue();

  expect((await listServerPosts(account))[0].photos).toHaveLength(1);
  expect(findQueuedPost(id).upload).toEqual({ status: 'photosFailed', fileNames: [photos[0].fileName] });
});

it('adds a failed photo on retry, after a restart too', async () => {
  const id = await enqueueNewPost({ photos: [await createPhoto(), await createPhoto()] });
  failNextRequest('/media', 413);
  await sendQueue();
  await restartQueue();

  await retryFailedPhotos(id);
  await sendQueue();

  expect((await listServerPosts(account))[0].photos).toHaveLength(2);
  expect(findQueuedPost(id)).toBeUndefined();
});

it('attaches a photo that was refused in an attempt whose response was lost', async () => {
  const id = await enqueueNewPost({ photos: [await createPhoto()] });
  proxy.getFault = (request) => (request.url === '/media' ? 413 : 'lostResponse');
  await sendQueue();
  proxy.getFault = () => undefined;

  await sendQueue();

  expect((await listServerPosts(account))[0].photos).toHaveLength(1);
  expect(findQueuedPost(id)).toBeUndefined();
});

it('sends a photo again when its key has expired', async () => {
  await enqueueNewPost({ photos: [{ ...(await createPhoto()), key: 'expired' }] });

  await sendQueue();

  expect((await listServerPosts(account))[0].photos).toHaveLength(1);
});

it('uploads a photo after the cache directory is cleared and the app restarts', async () => {
  await enqueueNewPost({ photos: [await createPhoto()] });
  for (const uri of device.fileContents.keys()) if (uri.includes('/cache/')) device.fileContents.delete(uri);
  await restartQueue();

  await sendQueue();

  expect((await listServerPosts(account))[0].photos).toHaveLength(1);
});

it('deletes the files of uploaded photos at the next start', async () => {
  await enqueueNewPost({ photos: [await createPhoto()] });
  await sendQueue();

  await restartQueue();

  expect(await device.adapters.files.listNames()).toEqual([]);
});

it('uploads an edit made while the post is being sent', async () => {
  const id = await enqueueNewPost({ body: 'First' });
  proxy.getFault = async () => {
    proxy.getFault = () => undefined;
    await editPost(id, { body: 'Second' });
  };

  await sendQueue();
  await sendQueue();

  expect(await listServerPosts(account)).toMatchObject([{ id, body: 'Second' }]);
});

it('creates one place for two queued visits to a tapped point', async () => {
  const { places } = createDraft();
  await enqueueNewPost({ places });
  await enqueueNewPost({ places });

  await sendQueue();

  const [first, second] = await listServerPosts(account);
  expect(first.placeIds).toEqual(second.placeIds);
});

it('sends nothing with the session of the next account', async () => {
  await enqueueNewPost({ photos: [await createPhoto()] });
  const nextAccount = await createMember();
  let isActive = true;
  proxy.getFault = () => {
    isActive = false;
    setSession({ token: nextAccount.token, userId: nextAccount.user.id, isOnboarded: true });
  };

  await sendQueue(() => isActive);

  expect(await listServerPosts(nextAccount)).toEqual([]);
});

const attemptArbitrary = fc.record({
  /** Counts requests and storage writes. The process is dead from this step on. */
  killStep: fc.integer({ min: 0, max: 14 }),
  faults: fc.array(
    fc.constantFrom(undefined, undefined, undefined, 'lostRequest', 'lostResponse', 401, 429, 503),
    {
      maxLength: 6,
    },
  ),
  userAction: fc.constantFrom('none', 'edit', 'edit', 'discard'),
  postIndex: fc.nat(1),
});

async function runFailingAttempt({ killStep, faults }) {
  let stepCount = 0;
  const remainingFaults = [...faults];
  proxy.getFault = () => (stepCount++ >= killStep ? 'lostRequest' : remainingFaults.shift());
  storage.beforeWrite = () => {
    if (stepCount++ >= killStep) throw new Error('The process was killed.');
  };
  await sendQueue();
  proxy.getFault = () => undefined;
  storage.beforeWrite = () => {};
  await restartQueue();
}

it('delivers the last version of each post exactly once, whatever fails', async () => {
  const photoCountsArbitrary = fc.array(fc.nat(2), { minLength: 2, maxLength: 2 });
  const property = fc.asyncProperty(
    photoCountsArbitrary,
    fc.array(attemptArbitrary, { minLength: 1, maxLength: 4 }),
    async (photoCounts, attempts) => {
      await signInNewMember();
      const expectedPosts = [];
      for (const photoCount of photoCounts) {
        const photos = await Promise.all(Array.from({ length: photoCount }, createPhoto));
        expectedPosts.push({ id: await enqueueNewPost({ photos }), body: '', photoCount });
      }

      for (const attempt of attempts) {
        await runFailingAttempt(attempt);
        const post = expectedPosts[attempt.postIndex];
        if (findQueuedPost(post?.id)?.upload.status !== 'pending') continue;
        if (attempt.userAction === 'edit') {
          post.body += 'x';
          await editPost(post.id, { body: post.body });
        } else if (attempt.userAction === 'discard') {
          await discardQueuedPost(post.id);
          expectedPosts.splice(attempt.postIndex, 1);
        }
      }
      await sendQueue();

      const serverPosts = await listServerPosts(account);
      expect(
        new Set(serverPosts.map(({ id, body, photos }) => ({ id, body, photoCount: photos.length }))),
      ).toEqual(new Set(expectedPosts));
      expect(useUploadQueueStore.getState().posts).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 20270110, numRuns: 50 });
});
