type Tags = Readonly<Record<string, unknown>>;

/** The `amenity` and `shop` values that are imported, with the category that each implies. */
const CATEGORY_IDS_BY_TAG = new Map([
  ['amenity=restaurant', 'restaurant'],
  ['amenity=fast_food', 'restaurant'],
  ['amenity=cafe', 'cafe'],
  ['amenity=bar', 'bar'],
  ['amenity=pub', 'bar'],
  ['amenity=biergarten', 'bar'],
  ['amenity=ice_cream', 'dessert'],
  ['amenity=food_court', 'market'],
  ['amenity=marketplace', 'market'],
  ['shop=bakery', 'bakery'],
  ['shop=pastry', 'bakery'],
  ['shop=confectionery', 'dessert'],
  ['shop=ice_cream', 'dessert'],
  ['shop=deli', 'restaurant'],
]);

/** Splits a multi-valued tag and tidies its values: `Soba; steak house` → `soba`, `steak_house`. */
export function splitTagValues(value: unknown): string[] {
  if (typeof value !== 'string') return [];
  const values = value.split(/[;,、]/).map((part) => part.trim().toLowerCase().replace(/\s+/g, '_'));
  return [...new Set(values)].filter((part) => part !== '');
}

/** Undefined when the tags describe no place to eat or drink. */
export function findVenueCategoryId(tags: Tags): string | undefined {
  return ['amenity', 'shop']
    .flatMap((key) => splitTagValues(tags[key]).map((value) => CATEGORY_IDS_BY_TAG.get(`${key}=${value}`)))
    .find(Boolean);
}
