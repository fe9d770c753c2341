import { describe, expect, it } from 'vitest';
import { deleteOrphanedSnapshotsJob } from '../src/modules/reports/snapshots.js';
import { createReportedPost, decideReports, findQueueItem } from './support/factories/curation.js';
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
    ['edits the text', { body: 'Edited' }, { text: 'Rich broth.', removedPhotoCount: 0 }],
    ['removes the photo', { photoKeys: [] }, { removedPhotoCount: 1 }],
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
