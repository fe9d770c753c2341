import { randomUUID } from 'node:crypto';

import { createMember, createPost } from './accounts';
import { createMemberWithPosts } from './routes';
import { grantCuratorRole } from './serverScripts';

export async function createCurator() {
  const curator = await createMember();
  await grantCuratorRole(curator.user.email);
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
