import type { GalleryInput } from '../../../src/modules/galleries/schemas.js';

interface DemoGallery extends Pick<GalleryInput, 'titles' | 'descriptions'> {
  /** Arguments of `getDemoPostId`. */
  posts: string[];
  isPublished?: false;
}

export const DEMO_GALLERIES: DemoGallery[] = [
  {
    titles: { en: 'Steam on the windows', ko: '창문에 김이 서리는 집', ja: '湯気の立つ冬のソウル' },
    descriptions: {
      en: 'Six Seoul broths that make a winter morning worth getting up for.',
      ko: '겨울 아침에도 이불 밖으로 나오게 하는 서울의 국물 여섯 그릇.',
      ja: '寒い朝でも出かけたくなる、ソウルのスープ6杯。',
    },
    posts: [
      'minseo hadongkwan',
      'alex myeongdong-kyoja',
      'jiho jin-ok-hwa-dakhanmari',
      'jiho somunnan-seongsu-gamjatang',
      'minseo jaha-son-mandu',
      'minseo woo-lae-oak',
    ],
  },
  {
    titles: { en: 'Tokyo, one counter at a time', ko: '도쿄, 카운터석 순례', ja: '東京、カウンターめぐり' },
    descriptions: {
      en: 'A few seats, one dish, decades of practice.',
      ko: '몇 안 되는 자리, 한 가지 메뉴, 수십 년의 내공.',
      ja: 'わずかな席と、磨き続けた一品。',
    },
    posts: ['yuki sushi-dai', 'haruto tonki', 'haruto onigiri-bongo', 'alex fuunji', 'haruto kikanbo'],
  },
  {
    titles: { en: 'Something sweet at three', ko: '오후 세 시의 달콤함', ja: '午後3時の甘いもの' },
    descriptions: {
      en: 'Bakeries, old coffee houses and a queue for mochi.',
      ko: '빵집과 오래된 다방, 그리고 줄 서는 떡집.',
      ja: 'ベーカリーに純喫茶、行列の豆餅も。',
    },
    posts: ['minseo taegeukdang', 'alex onion-anguk', 'yuki sabouru', 'yuki demachi-futaba'],
  },
  {
    titles: { en: 'Hawker legends', ko: '호커와 노점의 전설', ja: '屋台の名店たち' },
    descriptions: {
      en: 'Singapore to Saigon on plastic stools.',
      ko: '플라스틱 의자에 앉아 싱가포르에서 사이공까지.',
      ja: 'プラスチックの椅子で、シンガポールからサイゴンへ。',
    },
    posts: [
      'niran jay-fai',
      'alex tian-tian-hainanese-chicken-rice',
      'niran thipsamai',
      'mei maxwell-food-centre',
      'niran banh-mi-huynh-hoa',
    ],
  },
  {
    titles: { en: 'Eat your way through the market', ko: '시장 한 바퀴 먹방', ja: '市場で食べ歩き' },
    descriptions: {
      en: 'Come hungry and bring coins.',
      ko: '배는 비우고 잔돈은 챙겨 오세요.',
      ja: 'おなかをすかせて、小銭を持って。',
    },
    posts: [
      'curator tongin-market',
      'mei gwangjang-market',
      'curator nishiki-market',
      'jiho jagalchi-market',
    ],
  },
  {
    titles: { en: 'Over the coals', ko: '숯불 위에서', ja: '炭火を囲んで' },
    descriptions: {
      en: 'Barbecue that is worth smelling of afterwards.',
      ko: '옷에 냄새가 배어도 좋은 고깃집.',
      ja: '煙をまとっても通いたい店。',
    },
    posts: ['jiho mongtan', 'alex geumdwaeji-sikdang', 'haruto omoide-yokocho'],
  },
  {
    titles: { en: 'Curry for a rainy day', ko: '', ja: '' },
    descriptions: { en: '', ko: '', ja: '' },
    posts: ['haruto bondy', 'yuki rengatei'],
    isPublished: false,
  },
];
