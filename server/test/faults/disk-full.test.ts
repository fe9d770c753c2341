import { readdir, writeFile } from 'node:fs/promises';
import { describe, expect, it, vi } from 'vitest';
import { createImage, createPhoto, uploadFile } from '../support/factories/media.js';
import { createMember, type Member } from '../support/factories/users.js';
import { setUpTestServer } from '../support/server.js';

// Mounting a small file system needs root, so the write fails in its place.
vi.mock('node:fs/promises', async (importOriginal) => {
  const original = await importOriginal();
  return { ...original, writeFile: vi.fn(original.writeFile) };
});

const server = setUpTestServer();

/** The disk fills ten bytes into the thumbnail, after the full-size file is complete. */
async function uploadToFullDisk(member: Member) {
  const writeRealFile = vi.mocked(writeFile).getMockImplementation();
  vi.mocked(writeFile)
    .mockImplementationOnce(writeRealFile)
    .mockImplementationOnce(async (path, content: Buffer) => {
      await writeRealFile(path, content.subarray(0, 10));
      throw Object.assign(new Error('ENOSPC: no space left on device, write'), { code: 'ENOSPC' });
    });
  return uploadFile(member, await createImage().jpeg().toBuffer());
}

async function listPhotoFiles() {
  return (await readdir(server.config.MEDIA_DIRECTORY, { recursive: true })).filter((name) =>
    name.endsWith('.jpg'),
  );
}

describe('a full media disk', () => {
  it('answers 503, which the upload queue retries', async () => {
    const { body } = await uploadToFullDisk(await createMember(server));

    expect(body).toMatchObject({ status: 503, code: 'storage_unavailable' });
  });

  it('keeps the earlier files and leaves no partial one', async () => {
    const member = await createMember(server);
    await createPhoto(member);
    const expectedNames = await listPhotoFiles();

    await uploadToFullDisk(member);

    expect(await listPhotoFiles()).toEqual(expectedNames);
  });

  it('shows its cause in the log', async () => {
    await uploadToFullDisk(await createMember(server));

    expect(server.logLines.join()).toContain('ENOSPC');
  });
});
