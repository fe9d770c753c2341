import type { Dependencies } from '../../src/dependencies.js';
import { DEMO_POSTS } from './posts.js';
import { type DemoComments, seedReactions } from './reactions.js';

/** Keyed by the post's author and first place. */
const COMMENTS: Record<string, DemoComments> = {
  'alex myeongdong-kyoja': {
    minseo: '밥도 달라고 하면 줘요! 국물에 말아 드세요.',
    yuki: 'あのキムチ、忘れられません。',
    alex: 'There is rice too? Going back tomorrow.',
  },
  'alex sunhuine-bindaetteok': { mei: 'Saving this for my next trip.', jiho: '막걸리는 안 드셨나요?' },
  'alex geumdwaeji-sikdang': { jiho: '다음엔 저도 불러 주세요.' },
  'alex tsukiji-outer-market': { yuki: '最高のコースですね。次は豊洲もぜひ！' },
  'alex tian-tian-hainanese-chicken-rice': { mei: 'Told you.' },
  'minseo woo-lae-oak': {
    jiho: '역시 냉면은 겨울이죠.',
    alex: 'Is this a good first naengmyeon?',
    minseo: '네, 입문용으로 딱이에요!',
  },
  'minseo hadongkwan': { curator: 'Go before noon: they close when the soup runs out.' },
  'minseo kanda-yabu-soba': { yuki: '気に入ってもらえてうれしい！' },
  'yuki sushi-dai': { haruto: '何時から並びました？', yuki: '5時半です。それでも2時間待ちでした。' },
  'yuki kayaba-coffee': { minseo: '다음 도쿄 여행 때 꼭 갈래요.' },
  'yuki myeongdong-kyoja': { minseo: '또 놀러 와요!' },
  'jiho mongtan': { alex: 'How long did you wait?', jiho: '두 시간이요. 그래도 또 갈 겁니다.' },
  'haruto bondy': { yuki: 'じゃがいも、いつも二個食べて後悔します。' },
  'mei jumbo-seafood': { niran: 'That sauce. I have been trying to copy it for years.' },
  'niran jay-fai': { mei: 'Worth every minute.' },
};

export async function seedDemoInteractions(dependencies: Dependencies): Promise<void> {
  for (const [postIndex, post] of DEMO_POSTS.entries()) {
    if (post.visibility) continue;
    await seedReactions(
      dependencies,
      { type: 'post', id: post.id },
      {
        hoursAgo: post.hoursAgo,
        comments: COMMENTS[`${post.author} ${post.places[0]}`],
        // Spreads the likes unevenly, with more of them on better-rated posts.
        isLikedBy: (handle, index) =>
          handle !== post.author && (postIndex * 3 + index * index) % 7 < post.rating - 1,
      },
    );
  }
}
