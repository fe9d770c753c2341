import type { Dependencies } from '../../src/dependencies.js';
import { storePhoto } from '../../src/modules/media/service.js';
import { createSnap } from '../../src/modules/snaps/service.js';
import { type DemoHandle, getDemoUserId } from './accounts.js';
import { drawMeal } from './pictures.js';
import { type DemoComments, seedReactions } from './reactions.js';
import { createDemoId, getSeedPlaceId, rewindClock } from './support.js';

interface DemoSnap {
  author: DemoHandle;
  photo: string;
  caption: string;
  place?: string;
  tagIds: string[];
  comments?: DemoComments;
}

/** Newest first. */
const SNAPS: DemoSnap[] = [
  {
    author: 'minseo',
    photo: 'shaved-ice strawberry',
    caption: '영하 10도에도 빙수는 못 참지',
    tagIds: ['dessert', 'sweet'],
    comments: { jiho: '보기만 해도 이가 시려요.', alex: 'Respect.' },
  },
  {
    author: 'jiho',
    photo: 'poultry-leg beer-mug',
    caption: '퇴근하고 바로 치맥. 오늘 하루 이걸로 다 풀렸다.',
    place: 'manseon-hof',
    tagIds: ['chicken', 'late-night'],
    comments: { minseo: '다음엔 같이 가요!', alex: 'Is that the garlic one?' },
  },
  {
    author: 'yuki',
    photo: 'sandwich hot-beverage',
    caption: '朝いちばんのたまごサンド。まだあったかい。',
    place: 'kayaba-coffee',
    tagIds: ['cafe', 'breakfast'],
  },
  {
    author: 'alex',
    photo: 'dumpling garlic',
    caption: 'Came for the noodles, ordered a second plate of these.',
    place: 'myeongdong-kyoja',
    tagIds: ['dumplings', 'lunch'],
    comments: { minseo: '그게 정석이에요.' },
  },
  {
    author: 'haruto',
    photo: 'curry-rice potato',
    caption: '今週三回目のカレーです。',
    place: 'bondy',
    tagIds: ['curry'],
  },
  {
    author: 'mei',
    photo: 'bread egg hot-beverage',
    caption: 'Kaya toast before the office. Non-negotiable.',
    place: 'ya-kun-kaya-toast',
    tagIds: ['breakfast'],
  },
  {
    author: 'niran',
    photo: 'mango cooked-rice',
    caption: 'First sweet mangoes of the year.',
    place: 'mae-varee',
    tagIds: ['dessert', 'fruit'],
  },
  {
    author: 'alex',
    photo: 'roasted-sweet-potato',
    caption: 'Hand warmer and dinner in one.',
    tagIds: ['street-food'],
  },
  {
    author: 'minseo',
    photo: 'bagel hot-beverage',
    caption: '오픈런 성공',
    place: 'london-bagel-museum',
    tagIds: ['bakery', 'worth-the-queue'],
  },
  {
    author: 'yuki',
    photo: 'dango teacup-without-handle',
    caption: '散歩の途中でひと休み',
    place: 'yanaka-ginza',
    tagIds: ['sweet'],
  },
];

export async function seedDemoSnaps(dependencies: Dependencies): Promise<void> {
  for (const [index, { author, photo, caption, place, tagIds, comments }] of SNAPS.entries()) {
    const id = createDemoId(`snap ${caption}`);
    const hoursAgo = 3 + index * 9;
    const authorId = await getDemoUserId(dependencies, author);
    const { key } = await storePhoto(dependencies, authorId, await drawMeal(photo, index));
    const placeId = place ? await getSeedPlaceId(dependencies, place) : null;
    await createSnap(rewindClock(dependencies, { hours: hoursAgo }), authorId, {
      id,
      photoKey: key,
      caption,
      placeId,
      tagIds,
    });
    await seedReactions(
      dependencies,
      { type: 'snap', id },
      {
        hoursAgo,
        comments,
        isLikedBy: (handle, position) => handle !== author && (index + position) % 3 > 0,
      },
    );
  }
}
