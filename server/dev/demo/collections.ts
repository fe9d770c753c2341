import type { Dependencies } from '../../src/dependencies.js';
import { createCollection } from '../../src/modules/collections/service.js';
import { type DemoHandle, getDemoUserId } from './accounts.js';
import { createDemoId, rewindClock } from './support.js';

/** A post is named by its author and first place. */
const COLLECTIONS: { owner: DemoHandle; title: string; tagIds: string[]; posts: string[] }[] = [
  {
    owner: 'alex',
    title: 'Where to take visitors',
    tagIds: ['korean', 'groups'],
    posts: [
      'alex sunhuine-bindaetteok',
      'alex myeongdong-kyoja',
      'alex geumdwaeji-sikdang',
      'alex tosokchon-samgyetang',
      'minseo woo-lae-oak',
    ],
  },
  {
    owner: 'alex',
    title: 'Noodles worth a flight',
    tagIds: ['noodles'],
    posts: ['alex fuunji', 'alex bun-cha-huong-lien', 'niran thipsamai'],
  },
  {
    owner: 'alex',
    title: 'Slow mornings',
    tagIds: ['cafe', 'brunch'],
    posts: ['alex onion-anguk', 'yuki kayaba-coffee'],
  },
  {
    owner: 'minseo',
    title: '빵지순례',
    tagIds: ['bakery'],
    posts: ['minseo sungsimdang', 'minseo taegeukdang', 'minseo london-bagel-museum'],
  },
  {
    owner: 'minseo',
    title: '추운 날엔 국물',
    tagIds: ['soup', 'korean'],
    posts: [
      'minseo hadongkwan',
      'minseo mugyo-dong-bugeoguk',
      'minseo jaha-son-mandu',
      'jiho somunnan-seongsu-gamjatang',
    ],
  },
  { owner: 'yuki', title: '喫茶店めぐり', tagIds: ['cafe'], posts: ['yuki sabouru', 'yuki kayaba-coffee'] },
  {
    owner: 'yuki',
    title: '手土産にしたい和菓子',
    tagIds: ['dessert', 'takeaway'],
    posts: ['yuki kameju', 'yuki demachi-futaba', 'minseo kanda-yabu-soba'],
  },
];

export async function seedDemoCollections(dependencies: Dependencies): Promise<void> {
  for (const [index, { owner, title, tagIds, posts }] of COLLECTIONS.entries()) {
    await createCollection(
      rewindClock(dependencies, { hours: index }),
      await getDemoUserId(dependencies, owner),
      {
        title,
        tagIds,
        postIds: posts.map((name) => createDemoId(`post ${name}`)),
      },
    );
  }
}
