import type { Dependencies } from '../../src/dependencies.js';
import type { RouteInput } from '../../src/modules/routes/schemas.js';
import { createRoute } from '../../src/modules/routes/service.js';
import { createShareLink } from '../../src/modules/share-links/service.js';
import { type DemoHandle, getDemoUserId } from './accounts.js';
import { DEMO_POSTS } from './posts.js';
import { getSeedPlaceId } from './support.js';

interface DemoRoute extends Omit<RouteInput, 'stops'> {
  owner: DemoHandle;
  /** Places of the owner's demo posts. */
  places: string[];
}

const DEMO_ROUTES: DemoRoute[] = [
  {
    owner: 'alex',
    title: 'Tokyo on one stomach',
    places: ['tsukiji-outer-market', 'cafe-de-lambre', 'fuunji'],
    tagIds: ['japanese', 'solo-dining'],
    visibility: 'private',
  },
  {
    owner: 'alex',
    title: 'Where I take every visitor',
    description: 'Ginseng chicken for the jet lag, noodles for the culture shock, pork belly to finish.',
    places: ['tosokchon-samgyetang', 'myeongdong-kyoja', 'geumdwaeji-sikdang'],
    tagIds: ['korean', 'groups'],
    visibility: 'public',
  },
  {
    owner: 'alex',
    title: 'A Saturday in old Seoul',
    description: 'Start early with coffee, graze through the market, and end with the city’s best bowl.',
    places: ['onion-anguk', 'sunhuine-bindaetteok', 'myeongdong-kyoja', 'geumdwaeji-sikdang'],
    tagIds: ['street-food', 'noodles', 'cafe'],
    visibility: 'public',
  },
  {
    owner: 'minseo',
    title: '을지로 노포 한 바퀴',
    description: '곰탕으로 시작해서 냉면, 마무리는 모나카. 천천히 걸어도 반나절이면 충분해요.',
    places: ['hadongkwan', 'coffee-hanyakbang', 'woo-lae-oak', 'taegeukdang'],
    tagIds: ['korean', 'noodles', 'local-favourite'],
    visibility: 'public',
  },
  {
    owner: 'yuki',
    title: '老舗と喫茶店の一日',
    description: '銀座の洋食から神保町、谷中へ。夕やけだんだんで締めくくります。',
    places: ['rengatei', 'sabouru', 'kayaba-coffee', 'yanaka-ginza'],
    tagIds: ['cafe', 'japanese'],
    visibility: 'public',
  },
];

async function getStop(dependencies: Dependencies, owner: DemoHandle, slug: string) {
  const post = DEMO_POSTS.find(({ author, places }) => author === owner && places.includes(slug));
  if (!post) throw new Error(`${owner} has no demo post at ${slug}`);
  return { postId: post.id, placeId: await getSeedPlaceId(dependencies, slug) };
}

/** Each owner also shares their map and their public routes. */
export async function seedDemoRoutes(dependencies: Dependencies): Promise<void> {
  for (const { owner, places, ...fields } of DEMO_ROUTES) {
    const ownerId = await getDemoUserId(dependencies, owner);
    const stops = await Promise.all(places.map((slug) => getStop(dependencies, owner, slug)));
    const route = await createRoute(dependencies, ownerId, { ...fields, stops });
    await createShareLink(dependencies, ownerId, { targetType: 'map' });
    if (route.visibility === 'public') {
      await createShareLink(dependencies, ownerId, { targetType: 'route', targetId: route.id });
    }
  }
}
