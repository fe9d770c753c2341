import type { Dependencies } from '../../src/dependencies.js';
import { storePhoto } from '../../src/modules/media/service.js';
import { createStory } from '../../src/modules/stories/service.js';
import { type DemoHandle, getDemoUserId } from './accounts.js';
import { drawMeal } from './pictures.js';
import { type DemoComments, seedReactions } from './reactions.js';
import { createDemoId, getSeedPlaceId, rewindClock } from './support.js';

interface DemoStory {
  author: DemoHandle;
  title: string;
  /** Markdown blocks and generated photos. */
  blocks: (string | { photo: string })[];
  places: string[];
  comments: DemoComments;
}

/** Newest first. */
const STORIES: DemoStory[] = [
  {
    author: 'alex',
    title: 'How to eat your way through Gwangjang Market',
    blocks: [
      'On my first visit I sat down at the first stall that waved at me and was full in ten minutes. Six visits later, I have **a system**.',
      { photo: 'flatbread onion beer-mug' },
      '## Start with the pancakes',
      'Follow the sound of the millstones. The mung bean batter is ground a metre from the pan, and one *bindaetteok* is plenty for two.',
      '> Share everything. The market is a relay, not a sprint.',
      '## Then the raw beef alley',
      { photo: 'cut-of-meat egg pear' },
      'Yukhoe comes with pear and an egg yolk. Stir it well, and keep these in mind:',
      '- Go before noon or after three\n- Bring small notes\n- Ask the price before you sit down',
    ],
    places: ['gwangjang-market', 'sunhuine-bindaetteok', 'buchon-yukhoe'],
    comments: { mei: 'Following this to the letter in March.', minseo: '꽈배기도 꼭 드세요!' },
  },
  {
    author: 'minseo',
    title: '할아버지와 먹던 겨울 냉면',
    blocks: [
      '할아버지는 첫눈이 오면 꼭 냉면을 드시러 가셨어요. 어릴 땐 **아무 맛도 안 나는 국물**을 왜 좋아하시는지 몰랐죠.',
      { photo: 'steaming-bowl pear egg' },
      '## 세 번은 먹어 봐야 안다',
      '서른이 넘어 혼자 다시 찾아간 날, 처음으로 고기 향이 느껴졌어요. 그릇을 들고 국물부터 마시는 것까지 할아버지를 닮아 있더라고요.',
      '> 식초는 국물 말고 면에만 살짝.',
      '다음 날 아침은 늘 곰탕이었어요. 올겨울에도 같은 순서로 다녀왔습니다.',
    ],
    places: ['woo-lae-oak', 'hadongkwan'],
    comments: { jiho: '읽다가 냉면 먹으러 나갑니다.' },
  },
  {
    author: 'yuki',
    title: '神保町、本とカレーと喫茶店の一日',
    blocks: [
      '雨の土曜日は神保町へ。古本を一冊買ってから、**片手で食べられるカレー**の列に並びます。',
      { photo: 'curry-rice potato cheese-wedge' },
      '## 食後は喫茶店で',
      '薄暗い席でクリームソーダを頼んで、買ったばかりの本を開きます。気づけばいつも夕方です。',
      { photo: 'ice-cream cherries bread' },
      '- カレーは開店の15分前に並ぶ\n- じゃがいもは一個でやめておく\n- 本は買いすぎない',
    ],
    places: ['bondy', 'sabouru'],
    comments: { haruto: '完璧な休日ですね。' },
  },
  {
    author: 'mei',
    title: 'Hawker centre manners, for first-timers',
    blocks: [
      'A packet of tissues on a table is not litter. It means the seat is taken, and it is called *chope*.',
      '1. Find a seat and note its number\n2. Join the longest queue\n3. Return your tray',
      'That is all there is to it. The rest is deciding between chicken rice and porridge.',
    ],
    places: ['maxwell-food-centre'],
    comments: { alex: 'I moved someone’s tissues once. Never again.' },
  },
];

export async function seedDemoStories(dependencies: Dependencies): Promise<void> {
  for (const [index, { author, title, blocks, places, comments }] of STORIES.entries()) {
    const id = createDemoId(`story ${title}`);
    const hoursAgo = 8 + index * 26;
    const authorId = await getDemoUserId(dependencies, author);
    const markdownBlocks = await Promise.all(
      blocks.map(async (block, blockIndex) => {
        if (typeof block === 'string') return block;
        const { url } = await storePhoto(
          dependencies,
          authorId,
          await drawMeal(block.photo, index + blockIndex),
        );
        return `![](${url})`;
      }),
    );
    await createStory(rewindClock(dependencies, { hours: hoursAgo }), authorId, {
      id,
      title,
      body: markdownBlocks.join('\n\n'),
      placeIds: await Promise.all(places.map((slug) => getSeedPlaceId(dependencies, slug))),
    });
    await seedReactions(
      dependencies,
      { type: 'story', id },
      { hoursAgo, comments, isLikedBy: (handle, position) => handle !== author && position >= index },
    );
  }
}
