import type { Dependencies } from '../../src/dependencies.js';
import { saveBookmark } from '../../src/modules/bookmarks/service.js';
import { type DemoHandle, getDemoUserId } from './accounts.js';
import { getSeedPlaceId, rewindClock } from './support.js';

/** Notes by seed place, newest first. */
const BOOKMARKS: Partial<Record<DemoHandle, Record<string, string>>> = {
  alex: {
    'woo-lae-oak': 'Minseo says this is the naengmyeon to start with.',
    hadongkwan: 'Go before noon.',
    'jin-ok-hwa-dakhanmari': '',
    'coffee-hanyakbang': 'Down a very narrow alley.',
    'onion-anguk': '',
    'sushi-dai': 'Queue from 5:30.',
    'jay-fai': 'Crab omelette.',
  },
  minseo: {
    'pildong-myeonok': '제육 반 접시도 같이.',
    'geumdwaeji-sikdang': '오픈 30분 전에 가기',
    cheongsudang: '',
    'kayaba-coffee': '유키 추천. 달걀 샌드위치!',
    'lee-jaemo-pizza': '',
  },
  yuki: {
    'chatei-hatou': 'シフォンケーキを頼む。',
    'udon-shin': '',
    'tonkatsu-maisen': 'ヒレかつサンドをお土産に。',
    'london-bagel-museum': '次のソウル旅行で。',
    'gwangjang-market': '',
  },
};

export async function seedDemoBookmarks(dependencies: Dependencies): Promise<void> {
  for (const [handle, notes] of Object.entries(BOOKMARKS)) {
    const userId = await getDemoUserId(dependencies, handle as DemoHandle);
    for (const [index, [slug, note]] of Object.entries(notes).entries()) {
      const placeId = await getSeedPlaceId(dependencies, slug);
      await saveBookmark(rewindClock(dependencies, { days: index * 4 + 1 }), userId, { placeId, note });
    }
  }
}
