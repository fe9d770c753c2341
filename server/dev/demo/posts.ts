import type { Dependencies } from '../../src/dependencies.js';
import { storePhoto } from '../../src/modules/media/service.js';
import { decaySaveCountsJob } from '../../src/modules/posts/place-statistics.js';
import { createPost } from '../../src/modules/posts/service.js';
import { getDemoUserId } from './accounts.js';
import type { DemoPost } from './content/demo-post.js';
import { ENGLISH_POSTS } from './content/posts-en.js';
import { JAPANESE_POSTS } from './content/posts-ja.js';
import { KOREAN_POSTS } from './content/posts-ko.js';
import { drawMeal } from './pictures.js';
import { createDemoId, getSeedPlaceId, rewindClock } from './support.js';

/** `key` is the author's handle and the first place, such as `alex fuunji`. */
export function getDemoPostId(key: string): string {
  return createDemoId(`post ${key}`);
}

export const DEMO_POSTS = [...ENGLISH_POSTS, ...KOREAN_POSTS, ...JAPANESE_POSTS].map((post, index) => ({
  ...post,
  id: getDemoPostId(`${post.author} ${post.places[0]}`),
  hoursAgo: post.daysAgo * 24 + 2 + (index % 5),
}));

async function seedPost(
  dependencies: Dependencies,
  post: DemoPost & { id: string },
  index: number,
): Promise<void> {
  const { id, dishes, rating, body, tagIds, visibility = 'public' } = post;
  const authorId = await getDemoUserId(dependencies, post.author);
  const photos = await Promise.all(
    post.photos.map(async (emojiNames, photoIndex) =>
      storePhoto(dependencies, authorId, await drawMeal(emojiNames, index + photoIndex * 7)),
    ),
  );
  const placeIds = await Promise.all(post.places.map((slug) => getSeedPlaceId(dependencies, slug)));
  await createPost(dependencies, authorId, {
    id,
    dishes,
    rating,
    body,
    tagIds,
    visibility,
    places: placeIds.map((placeId) => ({ placeId })),
    photoKeys: photos.map(({ key }) => key),
    visitDate: dependencies.clock.now().toISOString().slice(0, 10),
  });
}

export async function seedDemoPosts(dependencies: Dependencies): Promise<void> {
  // One at a time: queued image work fills libuv's thread pool, which a new database connection also needs.
  for (const [index, post] of DEMO_POSTS.entries()) {
    await seedPost(rewindClock(dependencies, { hours: post.hoursAgo }), post, index);
  }
  // Each post computed its places' saveCount7d as of its own date.
  await decaySaveCountsJob.run(null, dependencies);
}
