import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { createMember, createPost } from './accounts';
import { createMemberWithPosts } from './routes';

export async function createCurator() {
  const curator = await createMember();
  await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/cli/grant-curator.ts', curator.user.email],
    {
      cwd: 'server',
      env: { ...process.env, DATABASE_URL: process.env.TEST_DATABASE_URL },
    },
  );
  return curator;
}

export const buildLabels = (en, ko = '') => ({ en, ko, ja: '' });

export async function createGallery(curator, titles) {
  const { posts } = await createMemberWithPosts([{ body: 'First bowl' }, { body: 'Second bowl' }]);
  const input = {
    titles,
    descriptions: buildLabels('In English only'),
    postIds: posts.map(({ id }) => id),
    isPublished: true,
  };
  return (await curator.http.post('/curator/galleries', input)).data;
}

/** A public place that no other test uses. */
export async function createOwnPlace(account) {
  const places = [{ name: `Stall ${randomUUID().slice(0, 8)}`, lat: 48.85, lng: 2.35 }];
  return (await createPost(account, [], { places })).places[0];
}
