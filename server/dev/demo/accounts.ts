import type { Dependencies } from '../../src/dependencies.js';
import { storePhoto } from '../../src/modules/media/service.js';
import { findOrCreateUser, grantCuratorRole } from '../../src/modules/users/repository.js';
import { updateUser } from '../../src/modules/users/service.js';
import { drawAvatar } from './pictures.js';
import { rewindClock } from './support.js';

// prettier-ignore
const ACCOUNTS = {
  alex: { displayName: 'Alex Rivera', language: 'en', homeRegionId: 'KR-11', avatar: 'fox', tasteTags: ['noodles', 'barbecue', 'street-food', 'cafe', 'spicy'], bio: 'Teaching in Seoul, eating my way across Asia one bowl at a time.' },
  minseo: { displayName: '김민서', language: 'ko', homeRegionId: 'KR-11', avatar: 'rabbit-face', tasteTags: ['soup', 'noodles', 'dumplings', 'bakery', 'korean'], bio: '을지로 직장인. 노포와 평양냉면을 좋아해요.' },
  yuki: { displayName: '佐藤ゆき', language: 'ja', homeRegionId: 'JP-13', avatar: 'cat-face', tasteTags: ['ramen', 'sushi', 'dessert', 'cafe', 'japanese'], bio: '東京の老舗と喫茶店めぐり。ときどきソウルへ。' },
  curator: { displayName: 'Hana Lee', language: 'en', homeRegionId: 'KR-11', avatar: 'owl', tasteTags: ['street-food', 'seafood', 'tea', 'local-favourite'], bio: 'Platepin curator. Markets first, always.' },
  jiho: { displayName: '박지호', language: 'ko', homeRegionId: 'KR-11', avatar: 'bear', tasteTags: ['barbecue', 'chicken', 'bar', 'spicy', 'late-night'], bio: '고기 앞에서는 늘 진심입니다.' },
  haruto: { displayName: '田中はると', language: 'ja', homeRegionId: 'JP-13', avatar: 'dog-face', tasteTags: ['ramen', 'curry', 'fried', 'bar', 'solo-dining'], bio: 'ひとり飯の記録。行列は30分まで。' },
  mei: { displayName: 'Mei Lin Tan', language: 'en', homeRegionId: 'SG', avatar: 'panda', tasteTags: ['street-food', 'rice', 'seafood', 'noodles', 'singaporean'], bio: 'Hawker centre loyalist. Will queue for good chilli.' },
  niran: { displayName: 'Niran S.', language: 'en', homeRegionId: 'TH-10', avatar: 'tiger-face', tasteTags: ['spicy', 'street-food', 'curry', 'thai', 'vietnamese'], bio: 'Bangkok cook, eating out on my days off.' },
} as const;

export type DemoHandle = keyof typeof ACCOUNTS;
export const DEMO_HANDLES = Object.keys(ACCOUNTS) as DemoHandle[];

const getEmail = (handle: DemoHandle) => `${handle}@example.com`;
export const DEMO_EMAILS = DEMO_HANDLES.map(getEmail);

export async function getDemoUserId({ database }: Dependencies, handle: DemoHandle): Promise<string> {
  const user = await database
    .selectFrom('users')
    .select('id')
    .where('email', '=', getEmail(handle))
    .executeTakeFirstOrThrow();
  return user.id;
}

export async function seedDemoAccounts(dependencies: Dependencies): Promise<void> {
  const { database } = dependencies;
  const createdAt = rewindClock(dependencies, { days: 200 }).clock.now();
  for (const [index, handle] of DEMO_HANDLES.entries()) {
    const { avatar, tasteTags, ...profile } = ACCOUNTS[handle];
    const user = await findOrCreateUser(database, {
      email: getEmail(handle),
      language: profile.language,
      createdAt,
    });
    const { key } = await storePhoto(dependencies, user.id, await drawAvatar(avatar, index));
    await updateUser(dependencies, user.id, {
      ...profile,
      tasteTags: [...tasteTags],
      avatarKey: key,
      termsAccepted: true,
    });
  }
  await grantCuratorRole(database, getEmail('curator'));
}
