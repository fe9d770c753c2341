import { readdir } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { deleteOrphanedSnapshotsJob } from '../src/modules/reports/snapshots.js';
import { deleteAccount } from '../src/modules/account-deletion/service.js';
import {
  createCurator,
  createReportedPost,
  createReports,
  decideReports,
  findQueueItem,
} from './support/factories/curation.js';
import { createPhoto } from './support/factories/media.js';
import { createMember } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

describe("a report's snapshot", () => {
  const listSnapshots = ({ targetId }) =>
    server.database
      .selectFrom('reports')
      .select('snapshot')
      .where('targetId', '=', targetId)
      .where('snapshot', 'is not', null)
      .execute();

  it.each([
    ['edits the text', { body: 'Edited' }, { text: 'Rich broth.' }],
    ['makes the post private', { visibility: 'private' }, { text: 'Rich broth.' }],
  ])('is shown once after the author %s', async (_name, update, expectedVersion) => {
    const { curator, author, post, target } = await createReportedPost(server);

    await author.client.patch(`/posts/${post.id}`).send(update).expect(200);

    expect((await findQueueItem(curator, target)).reportedVersions).toMatchObject([expectedVersion]);
  });

  it('is erased by a decision', async () => {
    const { curator, target } = await createReportedPost(server);

    await decideReports(curator, target, 'restore').expect(204);

    expect(await listSnapshots(target)).toEqual([]);
  });

  it('is erased by the hourly job only if its target is deleted', async () => {
    const [deleted, kept] = [
      await createReportedPost(server, ['spam']),
      await createReportedPost(server, ['spam']),
    ];
    await deleted.author.client.delete(`/posts/${deleted.post.id}`).expect(204);

    await deleteOrphanedSnapshotsJob.run(null, server.dependencies);

    expect(await listSnapshots(deleted.target)).toEqual([]);
    expect(await listSnapshots(kept.target)).toHaveLength(1);
  });
});

describe('a reported post that its author makes private', () => {
  async function makeReportedPostPrivate() {
    const reported = await createReportedPost(server, ['inappropriate']);
    const laterPhoto = await createPhoto(reported.author);
    await reported.author.client
      .patch(`/posts/${reported.post.id}`)
      .send({ visibility: 'private', body: 'Diary', photoKeys: [reported.photo.key, laterPhoto.key] })
      .expect(200);
    return { ...reported, laterPhoto };
  }

  it('is listed with only its reported text and photos', async () => {
    const { curator, photo, target } = await makeReportedPostPrivate();

    expect(await findQueueItem(curator, target)).toMatchObject({
      content: null,
      reportedVersions: [{ text: 'Rich broth.', photos: [photo] }],
    });
  });

  it.each(['url', 'thumbnailUrl'])("serves a curator the reported photo's %s", async (field) => {
    const { curator, photo } = await makeReportedPostPrivate();

    await curator.client.get(photo[field]).expect(200);
  });

  it('refuses a curator a photo that was added later', async () => {
    const { curator, laterPhoto } = await makeReportedPostPrivate();

    await curator.client.get(laterPhoto.url).expect(404);
  });

  it('refuses its reporter the reported photo', async () => {
    const { photo, reporters } = await makeReportedPostPrivate();

    await reporters[0].client.get(photo.url).expect(404);
  });

  it.each(['hide', 'restore'])(
    'refuses a curator the reported photo after the decision to %s',
    async (decision) => {
      const { curator, photo, target } = await makeReportedPostPrivate();

      await decideReports(curator, target, decision).expect(204);

      await curator.client.get(photo.url).expect(404);
    },
  );
});

describe('a repeated report', () => {
  it('keeps both reported versions of a post that is then made private', async () => {
    const { curator, author, photo, post, target, reporters } = await createReportedPost(server, ['spam']);
    const laterPhoto = await createPhoto(author);
    const updatePost = (update) => author.client.patch(`/posts/${post.id}`).send(update).expect(200);
    await updatePost({ body: 'Edited', photoKeys: [laterPhoto.key] });

    await reporters[0].client.post('/reports').send(target).expect(201);

    await updatePost({ visibility: 'private', photoKeys: [] });
    expect((await findQueueItem(curator, target)).reportedVersions).toMatchObject([
      { text: 'Rich broth.', photos: [photo] },
      { text: 'Edited', photos: [laterPhoto] },
    ]);
    await curator.client.get(laterPhoto.url).expect(200);
  });

  it('adds no version if the post is unchanged', async () => {
    const { curator, author, post, target, reporters } = await createReportedPost(server, ['spam']);

    await reporters[0].client.post('/reports').send(target).expect(201);

    await author.client.patch(`/posts/${post.id}`).send({ visibility: 'private' }).expect(200);
    expect((await findQueueItem(curator, target)).reportedVersions).toHaveLength(1);
  });
});

describe('a reported photo that its author removes', () => {
  async function removeReportedPhoto() {
    const reported = await createReportedPost(server, ['inappropriate']);
    await reported.author.client.patch(`/posts/${reported.post.id}`).send({ photoKeys: [] }).expect(200);
    await server.runJobs();
    return reported;
  }

  async function listPhotoFiles({ key }) {
    await server.runJobs();
    const fileNames = await readdir(server.config.MEDIA_DIRECTORY, { recursive: true });
    return fileNames.filter((name) => name.includes(key));
  }

  it('is shown to a curator with the reported version', async () => {
    const { curator, photo, target } = await removeReportedPhoto();

    expect(await findQueueItem(curator, target)).toMatchObject({
      content: { photos: [] },
      reportedVersions: [{ photos: [photo] }],
    });
    await curator.client.get(photo.url).expect(200);
  });

  it('is shown to a curator when it was an avatar', async () => {
    const [curator, member] = [await createCurator(server), await createMember(server)];
    const photo = await createPhoto(member);
    await member.client.patch('/me').send({ avatarKey: photo.key }).expect(200);
    await createReports(server, { targetType: 'user', targetId: member.id });

    await member.client.patch('/me').send({ avatarKey: null }).expect(200);

    await server.runJobs();
    await curator.client.get(photo.url).expect(200);
  });

  it('is refused to other members', async () => {
    const { photo, reporters } = await removeReportedPhoto();

    await reporters[0].client.get(photo.url).expect(404);
  });

  it('is refused to a curator once the post is deleted', async () => {
    const { curator, author, photo, post } = await removeReportedPhoto();

    await author.client.delete(`/posts/${post.id}`).expect(204);

    await curator.client.get(photo.url).expect(404);
  });

  it.each(['hide', 'restore'])('is deleted by the decision to %s', async (decision) => {
    const { curator, photo, target } = await removeReportedPhoto();

    await decideReports(curator, target, decision).expect(204);

    expect(await listPhotoFiles(photo)).toEqual([]);
  });

  it('is deleted by the hourly job once the post is deleted', async () => {
    const { author, photo, post } = await removeReportedPhoto();
    await author.client.delete(`/posts/${post.id}`).expect(204);

    await deleteOrphanedSnapshotsJob.run(null, server.dependencies);

    expect(await listPhotoFiles(photo)).toEqual([]);
  });

  it("is deleted with its author's account", async () => {
    const { author, photo } = await removeReportedPhoto();

    await deleteAccount(server.dependencies, author.id);

    expect(await listPhotoFiles(photo)).toEqual([]);
  });
});

it('keeps a reported photo that the post still uses after the decision', async () => {
  const { curator, photo, target, reporters } = await createReportedPost(server);

  await decideReports(curator, target, 'restore').expect(204);

  await server.runJobs();
  await reporters[0].client.get(photo.url).expect(200);
});
