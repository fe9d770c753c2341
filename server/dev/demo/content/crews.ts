import type { CrewInput } from '../../../src/modules/crews/schemas.js';
import type { RsvpResponse } from '../../../src/modules/outings/schemas.js';
import type { DemoHandle } from '../accounts.js';
import type { DemoMessage } from '../chat.js';

export interface DemoOuting {
  creator: DemoHandle;
  title: string;
  place: string;
  /** Days from today, and the time in Seoul and Tokyo. */
  start: [number, string];
  isPinned?: true;
  rsvps: Partial<Record<RsvpResponse, DemoHandle[]>>;
  reviews?: [author: DemoHandle, rating: number, body: string][];
}

export interface DemoCrew {
  fields: CrewInput;
  owner: DemoHandle;
  members: DemoHandle[];
  requesters?: DemoHandle[];
  spots?: [place: string, author: DemoHandle, note: string, voters?: DemoHandle[]][];
  outings?: DemoOuting[];
  messages?: DemoMessage[];
}

// prettier-ignore
export const DEMO_CREWS: DemoCrew[] = [
  {
    fields: { name: '을지로 노포 탐험대', description: '30년 넘은 가게만 찾아다녀요. 한 달에 두 번, 평일 저녁에 모여요.', tagIds: ['soup', 'korean', 'dumplings', 'local-favourite'], regionId: 'KR-11', joinMode: 'open' },
    owner: 'minseo',
    members: ['jiho', 'curator', 'alex'],
    spots: [
      ['hadongkwan', 'minseo', '재료가 떨어지면 닫으니 점심 전에 가세요.', ['jiho']],
      ['mugyo-dong-bugeoguk', 'jiho', '해장은 여기. 새우젓으로 간을 맞춰요.', ['minseo', 'curator']],
      ['taegeukdang', 'curator', '모나카 아이스크림은 꼭 드세요.'],
    ],
    outings: [{ creator: 'jiho', title: '퇴근하고 노가리 골목', place: 'manseon-hof', start: [5, '19:30'], rsvps: { yes: ['jiho', 'minseo'], maybe: ['curator'] } }],
    messages: [['jiho', 200, '이번 주는 노가리 골목 어때요?'], ['minseo', 190, '좋아요! 나들이에 참석 눌러 뒀어요.']],
  },
  {
    fields: { name: '東京ラーメン部', description: '月に一度、話題の一杯を食べに行きます。初心者も歓迎です。', tagIds: ['ramen', 'dumplings', 'spicy', 'late-night'], regionId: 'JP-13', joinMode: 'open' },
    owner: 'haruto',
    members: ['yuki', 'mei', 'niran'],
    spots: [
      ['fuunji', 'haruto', '特製つけ麺一択。列の進みは早いです。'],
      ['afuri-ebisu', 'yuki', '柚子塩がさっぱりしていておすすめ。', ['yuki', 'mei']],
      ['kikanbo', 'haruto', '辛さは「普通」から始めましょう。', ['niran']],
    ],
    outings: [
      { creator: 'haruto', title: 'つけ麺会', place: 'fuunji', start: [6, '12:00'], isPinned: true, rsvps: { yes: ['haruto', 'yuki'], maybe: ['mei'] } },
      { creator: 'yuki', title: '餃子の夜', place: 'harajuku-gyozaro', start: [-12, '18:00'], rsvps: { yes: ['yuki', 'haruto'] }, reviews: [['yuki', 4, '焼きと水、両方頼んで正解でした。']] },
    ],
    messages: [['haruto', 90, 'つけ麺会は開店30分前に集合でお願いします。'], ['yuki', 75, '了解です！楽しみにしています。']],
  },
  {
    fields: { name: 'Seoul Noodle Club', description: 'One new bowl every other week. English, 한국어 and 日本語 all welcome.', tagIds: ['noodles', 'dumplings', 'spicy'], regionId: 'KR-11', joinMode: 'approval' },
    owner: 'alex',
    members: ['minseo', 'yuki', 'jiho', 'curator'],
    requesters: ['mei', 'haruto'],
    spots: [
      ['gwangjang-market', 'curator', 'The hand-cut noodle stalls in the middle aisle.'],
      ['jin-ok-hwa-dakhanmari', 'jiho', '마지막에 칼국수 사리는 필수예요.', ['yuki']],
      ['woo-lae-oak', 'minseo', 'Taste the broth before you add anything.', ['alex', 'minseo', 'curator']],
      ['myeongdong-kyoja', 'alex', 'Kalguksu, with free noodle refills.'],
    ],
    outings: [
      { creator: 'alex', title: 'Kalguksu night', place: 'myeongdong-kyoja', start: [9, '19:00'], isPinned: true, rsvps: { yes: ['alex', 'minseo', 'jiho'], maybe: ['yuki'], no: ['curator'] } },
      { creator: 'curator', title: 'Market noodle crawl', place: 'gwangjang-market', start: [17, '12:00'], rsvps: { yes: ['curator'] } },
      { creator: 'minseo', title: 'Dumplings in Buam-dong', place: 'jaha-son-mandu', start: [-8, '12:30'], rsvps: { yes: ['minseo', 'jiho', 'yuki'] }, reviews: [['jiho', 5, '만둣국 국물이 정말 깔끔해요. 다 같이 먹으니 더 맛있네요.'], ['yuki', 4, '皮がもちもちで、いくつでも食べられそうでした。']] },
    ],
    messages: [['alex', 180, 'Kalguksu night is pinned. Reply so I know how many seats to ask for.'], ['minseo', 160, 'I’m in! And vote for cold noodles next, everyone.'], ['yuki', 40, 'I might be in Seoul that week.']],
  },
  { fields: { name: '고기 앞으로', description: '삼겹살부터 우대갈비까지. 잘 굽는 분 환영해요.', tagIds: ['barbecue', 'bar', 'spicy'], regionId: 'KR-11', joinMode: 'open' }, owner: 'jiho', members: ['niran', 'curator'] },
  { fields: { name: 'Market Mornings', description: 'Early starts at Seoul’s markets, and coffee afterwards.', tagIds: ['street-food', 'cafe', 'seafood', 'breakfast'], regionId: 'KR-11', joinMode: 'approval' }, owner: 'curator', members: ['mei', 'niran', 'minseo'] },
  { fields: { name: '純喫茶めぐりの会', description: 'プリンとクリームソーダを求めて、昭和の喫茶店へ。', tagIds: ['cafe', 'dessert', 'japanese'], regionId: 'JP-13', joinMode: 'approval' }, owner: 'yuki', members: ['haruto'], requesters: ['curator'] },
  { fields: { name: 'Hawker Hoppers', description: 'A different Singapore hawker centre each month.', tagIds: ['rice', 'street-food', 'noodles', 'singaporean'], regionId: 'SG', joinMode: 'open' }, owner: 'mei', members: ['niran'] },
];
