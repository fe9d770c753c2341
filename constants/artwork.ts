interface Artwork {
  source: number;
  /** The colour of the tile behind the illustration. */
  tint: { light: string; dark: string };
}

const tints = {
  peach: { light: '#FFE3C7', dark: '#4A3724' },
  coral: { light: '#FFD9C2', dark: '#4D3226' },
  rose: { light: '#FBD7D2', dark: '#4B2E2E' },
  pink: { light: '#FBE0E8', dark: '#472E39' },
  wheat: { light: '#F5E9C9', dark: '#433B27' },
  lemon: { light: '#FFF0C0', dark: '#484022' },
  sage: { light: '#DFEBD5', dark: '#2E3E2C' },
  sky: { light: '#DCECF8', dark: '#283A49' },
  lilac: { light: '#E9E1F6', dark: '#39324B' },
  latte: { light: '#E9DDD0', dark: '#413730' },
};

// `npm run artwork` renders these files from the list in scripts/artwork/emojiNames.mjs.

/** Keyed by category id. */
const categoryArtworks = {
  noodles: { source: require('@/assets/art/noodles.webp'), tint: tints.peach },
  barbecue: { source: require('@/assets/art/barbecue.webp'), tint: tints.rose },
  sushi: { source: require('@/assets/art/sushi.webp'), tint: tints.rose },
  soup: { source: require('@/assets/art/soup.webp'), tint: tints.coral },
  hotpot: { source: require('@/assets/art/hotpot.webp'), tint: tints.coral },
  dumplings: { source: require('@/assets/art/dumplings.webp'), tint: tints.wheat },
  rice: { source: require('@/assets/art/rice.webp'), tint: tints.sage },
  curry: { source: require('@/assets/art/curry.webp'), tint: tints.lemon },
  chicken: { source: require('@/assets/art/chicken.webp'), tint: tints.peach },
  fried: { source: require('@/assets/art/fried.webp'), tint: tints.lemon },
  seafood: { source: require('@/assets/art/seafood.webp'), tint: tints.sky },
  'street-food': { source: require('@/assets/art/street-food.webp'), tint: tints.peach },
  market: { source: require('@/assets/art/market.webp'), tint: tints.sage },
  cafe: { source: require('@/assets/art/cafe.webp'), tint: tints.latte },
  bakery: { source: require('@/assets/art/bakery.webp'), tint: tints.wheat },
  dessert: { source: require('@/assets/art/dessert.webp'), tint: tints.pink },
  bar: { source: require('@/assets/art/bar.webp'), tint: tints.lemon },
  pizza: { source: require('@/assets/art/pizza.webp'), tint: tints.coral },
  burger: { source: require('@/assets/art/burger.webp'), tint: tints.wheat },
  sandwich: { source: require('@/assets/art/sandwich.webp'), tint: tints.sage },
  vegetarian: { source: require('@/assets/art/vegetarian.webp'), tint: tints.sage },
  korean: { source: require('@/assets/art/korean.webp'), tint: tints.coral },
  japanese: { source: require('@/assets/art/japanese.webp'), tint: tints.sage },
  chinese: { source: require('@/assets/art/chinese.webp'), tint: tints.rose },
  thai: { source: require('@/assets/art/thai.webp'), tint: tints.lemon },
  vietnamese: { source: require('@/assets/art/vietnamese.webp'), tint: tints.sage },
  'southeast-asian': { source: require('@/assets/art/southeast-asian.webp'), tint: tints.sage },
  indian: { source: require('@/assets/art/indian.webp'), tint: tints.coral },
  western: { source: require('@/assets/art/western.webp'), tint: tints.sky },
  mexican: { source: require('@/assets/art/mexican.webp'), tint: tints.lemon },
  restaurant: { source: require('@/assets/art/restaurant.webp'), tint: tints.peach },
} satisfies Record<string, Artwork>;

/** Keyed by tag id. A tag with the id of a category shares that category's artwork. */
const tagArtworks = {
  ...categoryArtworks,
  spicy: { source: require('@/assets/art/spicy.webp'), tint: tints.rose },
  ramen: { source: require('@/assets/art/ramen.webp'), tint: tints.peach },
  sweet: { source: require('@/assets/art/sweet.webp'), tint: tints.lemon },
  mild: { source: require('@/assets/art/mild.webp'), tint: tints.sky },
  fermented: { source: require('@/assets/art/fermented.webp'), tint: tints.latte },
  tea: { source: require('@/assets/art/tea.webp'), tint: tints.sage },
  wine: { source: require('@/assets/art/wine.webp'), tint: tints.lilac },
  fruit: { source: require('@/assets/art/fruit.webp'), tint: tints.pink },
  malaysian: { source: require('@/assets/art/malaysian.webp'), tint: tints.sage },
  singaporean: { source: require('@/assets/art/singaporean.webp'), tint: tints.sky },
  indonesian: { source: require('@/assets/art/indonesian.webp'), tint: tints.wheat },
  filipino: { source: require('@/assets/art/filipino.webp'), tint: tints.lemon },
  italian: { source: require('@/assets/art/italian.webp'), tint: tints.coral },
  french: { source: require('@/assets/art/french.webp'), tint: tints.sky },
  american: { source: require('@/assets/art/american.webp'), tint: tints.wheat },
  'middle-eastern': { source: require('@/assets/art/middle-eastern.webp'), tint: tints.latte },
  vegan: { source: require('@/assets/art/vegan.webp'), tint: tints.sage },
  halal: { source: require('@/assets/art/halal.webp'), tint: tints.lilac },
  'gluten-free': { source: require('@/assets/art/gluten-free.webp'), tint: tints.lemon },
  pescatarian: { source: require('@/assets/art/pescatarian.webp'), tint: tints.sky },
} satisfies Record<string, Artwork>;

const stateArtworks = {
  map: { source: require('@/assets/art/map.webp'), tint: tints.sky },
  search: { source: require('@/assets/art/search.webp'), tint: tints.sky },
  diary: { source: require('@/assets/art/diary.webp'), tint: tints.peach },
  bookmark: { source: require('@/assets/art/bookmark.webp'), tint: tints.rose },
  offline: { source: require('@/assets/art/offline.webp'), tint: tints.sky },
  warning: { source: require('@/assets/art/warning.webp'), tint: tints.lemon },
  lock: { source: require('@/assets/art/lock.webp'), tint: tints.lemon },
  location: { source: require('@/assets/art/location.webp'), tint: tints.rose },
  camera: { source: require('@/assets/art/camera.webp'), tint: tints.lilac },
  route: { source: require('@/assets/art/route.webp'), tint: tints.wheat },
  link: { source: require('@/assets/art/link.webp'), tint: tints.sky },
  people: { source: require('@/assets/art/people.webp'), tint: tints.sky },
  chat: { source: require('@/assets/art/chat.webp'), tint: tints.lilac },
  bell: { source: require('@/assets/art/bell.webp'), tint: tints.lemon },
  bento: { source: require('@/assets/art/japanese.webp'), tint: tints.peach },
  festival: { source: require('@/assets/art/festival.webp'), tint: tints.rose },
  story: { source: require('@/assets/art/story.webp'), tint: tints.sky },
  mail: { source: require('@/assets/art/mail.webp'), tint: tints.peach },
  folder: { source: require('@/assets/art/folder.webp'), tint: tints.lemon },
} satisfies Record<string, Artwork>;

type CategoryArtworkName = keyof typeof categoryArtworks;
type TagArtworkName = keyof typeof tagArtworks;
export type ArtworkName = TagArtworkName | keyof typeof stateArtworks;
/** The artworks that have pre-rendered map markers. */
export type MarkerArtworkName = CategoryArtworkName | 'festival';

export const artworks: Record<ArtworkName, Artwork> = { ...tagArtworks, ...stateArtworks };

function hasCategoryArtwork(categoryId: string): categoryId is CategoryArtworkName {
  return Object.hasOwn(categoryArtworks, categoryId);
}

function hasTagArtwork(tagId: string): tagId is TagArtworkName {
  return Object.hasOwn(tagArtworks, tagId);
}

/** `categoryIds` is ordered from the most specific category; the first one with an artwork is used. */
export function getCategoryArtwork(categoryIds: readonly string[]): CategoryArtworkName {
  return categoryIds.find(hasCategoryArtwork) ?? 'restaurant';
}

export function getTagArtwork(tagId: string): ArtworkName {
  return hasTagArtwork(tagId) ? tagId : 'restaurant';
}
