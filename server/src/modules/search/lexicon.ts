/** The words that a query parser recognises: concepts, areas and filler. */
import { categories } from '../categories/catalog.js';
import { gazetteerEntries, type GazetteerEntry, type GlossaryEntry } from '../glossary/index.js';
import { conceptTerms, findCategoryConcept, listSpellings } from './concepts.js';
import { buildTermIndex } from './term-matcher.js';

/** `filler` carries no meaning anywhere; `particle` only after an area or a concept, as in 渋谷の or 강남역. */
export type Meaning = GlossaryEntry | GazetteerEntry | { kind: 'filler' | 'particle' };

export function isArea(meaning: Meaning): meaning is GazetteerEntry {
  return meaning.kind === 'city' || meaning.kind === 'neighbourhood';
}

export function isConcept(meaning: Meaning): meaning is GlossaryEntry {
  return 'categoryId' in meaning;
}

const FILLER: Meaning = { kind: 'filler' };
const PARTICLE: Meaning = { kind: 'particle' };

const FILLER_WORDS = `
  near me, nearby, near, around me, around, close to me, close to, here, in, at, the, a, an, some, for, with, and,
  best, good, great, top, famous, popular, tasty, delicious, authentic, cheap, where to eat, where can i eat,
  where can i get, where is, i want, to eat, find, food, foods, place, places, spot, spots, shop, shops, restaurant,
  restaurants, cuisine, options, spicy, cozy, cosy, romantic, quiet, nice, fresh, local, lunch, dinner, tonight, open now,
  cute, trendy, aesthetic, instagrammable, yummy, affordable, main branch, main store,
  late night, open late, 24 hours, private room, must try, michelin,
  crispy, crunchy, fluffy, juicy, creamy, handmade, homemade, traditional,
  맛집, 근처, 내 근처, 주변, 내 주변, 근방, 가까운, 맛있는, 유명한, 추천, 잘하는 집, 잘하는 곳, 먹고 싶어, 식당, 음식점,
  레스토랑, 가게, 전문점, 음식, 요리, 분위기, 좋은, 예쁜, 조용한, 매운, 저렴한, 가성비, 점심, 저녁, 혼밥,
  감성, 본점, 노포, 야식, 심야, 24시, 24시간, 데이트, 회식, 현지인, 미쉐린, 미슐랭,
  近く, 近所, 周辺, 付近, 現在地, 美味しい, おいしい, うまい, 有名, 有名な, 人気, おすすめ, オススメ, 名店, お店, 専門店,
  食べたい, レストラン, 飲食店, グルメ, 料理, おしゃれ, おしゃれな, 静かな, 辛い, 安い, ランチ, ディナー,
  かわいい, 映える, 本店, 老舗, 個室, 深夜, 24時間, デート, 地元, ミシュラン`;

const PARTICLES = `
  station, area, city, ku, gu, dong,
  집, 역, 구, 시, 에, 에서, 의, 앞, 쪽,
  の, で, が, を, 屋, 屋さん, 店, 駅, 駅前, 区, 市, 都, 府, 県`;

function splitList(list: string): string[] {
  return list.split(',').map((word) => word.trim());
}

export const meaningfulTerms = [
  ...conceptTerms,
  ...gazetteerEntries.flatMap((entry) => listSpellings(entry).map((spelling) => [spelling, entry] as const)),
];

/** A label such as 餃子・点心 means its category, not a place with both dishes. */
const categoryTerms = categories.flatMap(({ id, labels }) => {
  const concept = findCategoryConcept(id);
  const doubleLabels = Object.values(labels).filter((label) => /[&·・]/.test(label));
  return concept ? doubleLabels.map((label) => [label, concept] as const) : [];
});

/** Filler comes first, so that `restaurant` in a query is no criterion. */
export const lexicon = buildTermIndex<Meaning>([
  ...splitList(FILLER_WORDS).map((word) => [word, FILLER] as const),
  ...meaningfulTerms,
  ...categoryTerms,
  ...splitList(PARTICLES).map((word) => [word, PARTICLE] as const),
]);
