import type { FestivalInput } from '../../../src/modules/festivals/schemas.js';

type DemoFestival = Omit<FestivalInput, 'startDate' | 'endDate'> & { startsInDays: number; dayCount: number };

/** Invented events, dated relative to the day of seeding. */
export const DEMO_FESTIVALS: DemoFestival[] = [
  {
    names: { en: 'Cheonggyecheon Winter Bites', ko: '청계천 겨울 먹거리 축제', ja: '清渓川 冬の味まつり' },
    description: {
      en: 'Forty stalls line the stream with hotteok, fish cake broth and roasted chestnuts. Open from late afternoon; most stalls take cards.',
      ko: '청계천을 따라 호떡, 어묵, 군밤 노점 40곳이 늘어서요. 늦은 오후에 문을 열고, 대부분 카드 결제가 돼요.',
      ja: '川沿いにホットク、おでん、焼き栗の屋台が40軒並びます。夕方から営業し、多くの店でカードが使えます。',
    },
    categoryId: 'street-food',
    address: '청계광장',
    lat: 37.5692,
    lng: 126.9787,
    startsInDays: -12,
    dayCount: 36,
  },
  {
    names: { en: 'Ueno Ramen Days', ko: '우에노 라멘 데이즈', ja: '上野ラーメンデイズ' },
    description: {
      en: 'Twelve regional shops serve half bowls, so that you can try three.',
      ko: '각지의 라멘집 12곳이 반 그릇씩 내놓아서 세 가지는 맛볼 수 있어요.',
      ja: '各地の12店がハーフサイズで提供。3杯の食べ比べができます。',
    },
    categoryId: 'noodles',
    address: '上野恩賜公園 噴水広場',
    lat: 35.7163,
    lng: 139.7745,
    startsInDays: 6,
    dayCount: 4,
  },
  {
    names: { en: 'Busan Oyster Weekend', ko: '부산 굴 주간', ja: '釜山カキ・ウィークエンド' },
    description: {
      en: 'Raw, steamed and in pancakes, straight from the morning auction.',
      ko: '새벽 경매에서 바로 온 굴을 생으로, 찜으로, 전으로 즐겨요.',
      ja: '朝の競りから直送のカキを、生、蒸し、チヂミで。',
    },
    categoryId: 'seafood',
    address: '자갈치시장 친수공간',
    lat: 35.0966,
    lng: 129.0306,
    startsInDays: 19,
    dayCount: 5,
  },
  {
    names: { en: 'Chinatown Dumpling Fair', ko: '차이나타운 만두 축제', ja: 'チャイナタウン点心フェア' },
    description: {
      en: 'Folding lessons by day, steamer baskets by night.',
      ko: '낮에는 만두 빚기 교실, 밤에는 찜통 가득한 야시장이 열려요.',
      ja: '昼は包み方教室、夜はせいろの並ぶ夜市です。',
    },
    categoryId: 'dumplings',
    address: 'Kreta Ayer Square',
    lat: 1.2812,
    lng: 103.8429,
    startsInDays: 27,
    dayCount: 14,
  },
  {
    names: { en: 'Kyoto Sweets and Tea Fair', ko: '교토 화과자와 차 축제', ja: '京の和菓子とお茶の市' },
    description: {
      en: 'Confectioners shape the season’s sweets in front of you, with a bowl of matcha.',
      ko: '장인이 눈앞에서 빚는 제철 화과자를 말차와 함께 맛봐요.',
      ja: '職人が目の前で仕上げる季節の菓子を、抹茶とともに。',
    },
    categoryId: 'dessert',
    address: '岡崎公園',
    lat: 35.0142,
    lng: 135.7822,
    startsInDays: 62,
    dayCount: 3,
  },
  {
    names: { en: 'Bangkok Curry Night Market', ko: '방콕 커리 야시장', ja: 'バンコク・カレー夜市' },
    description: {
      en: 'Curries from all four regions of Thailand, labelled by heat.',
      ko: '태국 네 지방의 커리를 맵기 표시와 함께 만나요.',
      ja: 'タイ4地方のカレーが、辛さ表示つきで並びます。',
    },
    categoryId: 'curry',
    address: 'ลานคนเมือง',
    lat: 13.7529,
    lng: 100.5016,
    startsInDays: 94,
    dayCount: 7,
  },
];
