import type { Dependencies } from '../../src/dependencies.js';
import type { Language } from '../../src/language.js';
import { requestToJoin, updateMember } from '../../src/modules/meetups/membership.js';
import { createMeetup } from '../../src/modules/meetups/service.js';
import { type DemoHandle, getDemoUserId } from './accounts.js';
import { getSeedPlaceId, getSeoulTimestamp, rewindClock } from './support.js';

interface DemoMeetup {
  host: DemoHandle;
  place: string;
  /** Days from today, and the time in Seoul and Tokyo. */
  start: [number, string];
  seats: number;
  language: Language;
  tagIds: string[];
  note: string;
  accepted?: DemoHandle[];
  requested?: DemoHandle[];
}

// prettier-ignore
const MEETUPS: DemoMeetup[] = [
  { host: 'minseo', place: 'woo-lae-oak', start: [-3, '12:00'], seats: 4, language: 'en', tagIds: ['noodles', 'korean'], note: 'A first bowl of Pyongyang naengmyeon, with a guide.', accepted: ['alex', 'yuki'] },
  { host: 'jiho', place: 'geumdwaeji-sikdang', start: [1, '19:00'], seats: 4, language: 'en', tagIds: ['barbecue', 'spicy', 'street-food'], note: 'I will put our name on the list at five. Pork neck first, kimchi stew to finish.', accepted: ['curator', 'niran'] },
  { host: 'mei', place: 'gwangjang-market', start: [1, '12:30'], seats: 6, language: 'en', tagIds: ['street-food', 'noodles'], note: 'In Seoul for the week. More people means more stalls! Meet at the north gate.', accepted: ['niran'] },
  { host: 'alex', place: 'myeongdong-kyoja', start: [2, '18:30'], seats: 4, language: 'en', tagIds: ['noodles', 'dumplings'], note: 'Kalguksu and a plate of mandu to share. The garlic kimchi is not for the shy.', accepted: ['minseo'], requested: ['jiho', 'mei'] },
  { host: 'minseo', place: 'jin-ok-hwa-dakhanmari', start: [4, '19:00'], seats: 5, language: 'ko', tagIds: ['soup', 'chicken', 'noodles'], note: '닭한마리에 칼국수 사리까지 먹어요. 가게 앞에서 만나요!', accepted: ['alex', 'jiho'], requested: ['curator'] },
  { host: 'curator', place: 'onion-anguk', start: [6, '10:00'], seats: 4, language: 'en', tagIds: ['cafe', 'bakery', 'brunch'], note: 'Pastries in a hanok courtyard, before the queue builds.', requested: ['alex', 'minseo', 'yuki'] },
  { host: 'jiho', place: 'manseon-hof', start: [12, '20:00'], seats: 8, language: 'ko', tagIds: ['bar', 'late-night'], note: '퇴근하고 노가리에 맥주 한잔해요.', accepted: ['curator'] },
  { host: 'yuki', place: 'tosokchon-samgyetang', start: [20, '12:00'], seats: 4, language: 'ja', tagIds: ['soup', 'chicken'], note: 'ソウル旅行中に参鶏湯をご一緒しませんか。', requested: ['minseo'] },
  { host: 'haruto', place: 'udon-shin', start: [1, '18:00'], seats: 3, language: 'ja', tagIds: ['noodles', 'japanese'], note: '並ぶ時間も話しながらならあっという間です。' },
  { host: 'yuki', place: 'kayaba-coffee', start: [3, '10:00'], seats: 4, language: 'ja', tagIds: ['cafe', 'dessert'], note: 'たまごサンドのあと、谷中を散歩しましょう。', requested: ['haruto'] },
  { host: 'haruto', place: 'tonkatsu-maisen', start: [8, '12:00'], seats: 4, language: 'ja', tagIds: ['fried', 'japanese', 'lunch'], note: 'ヒレ派もロース派も歓迎です。', accepted: ['yuki'] },
];

async function seedMeetup(dependencies: Dependencies, demo: DemoMeetup): Promise<void> {
  const {
    host,
    place,
    start: [dayOffset, time],
    accepted = [],
    requested = [],
    ...fields
  } = demo;
  const earlier = rewindClock(dependencies, { days: Math.max(0, -dayOffset) + 2 });
  const hostId = await getDemoUserId(dependencies, host);
  const { id: meetupId } = await createMeetup(earlier, hostId, {
    ...fields,
    placeId: await getSeedPlaceId(dependencies, place),
    startsAt: getSeoulTimestamp(dependencies, dayOffset, time),
  });
  for (const handle of [...accepted, ...requested]) {
    const userId = await getDemoUserId(dependencies, handle);
    await requestToJoin(earlier, userId, meetupId);
    if (accepted.includes(handle))
      await updateMember(earlier, hostId, { meetupId, userId, state: 'accepted' });
  }
}

export async function seedDemoMeetups(dependencies: Dependencies): Promise<void> {
  for (const demo of MEETUPS) await seedMeetup(dependencies, demo);
}
