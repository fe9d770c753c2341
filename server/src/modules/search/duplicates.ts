/** Two imported sources can each have a record of one shop. Both stay in the index, since each has its own tags. */
import { normalizeText, removeSpaces } from '../../text/normalize.js';
import { computeDistanceM, type Position } from '../places/geometry.js';
import type { Place } from '../places/schemas.js';

const MAX_DISTANCE_M = 50;
const MIN_NAME_LENGTH = 2;
/** The source with the most detail first, so that every list shows the same record of a shop. */
const IMPORTED_SOURCES: Place['source'][] = ['openstreetmap', 'semas', 'imported'];

type ShopRecord = Position & Pick<Place, 'source' | 'postCount'>;

/** One source may add the branch or a second script: 바나프레소, 바나프레소신논현역점. */
function isSameName(first: string, second: string): boolean {
  return (
    Math.min(first.length, second.length) >= MIN_NAME_LENGTH &&
    (first.startsWith(second) || second.startsWith(first))
  );
}

function isPreferred(record: ShopRecord, other: ShopRecord): boolean {
  if (record.source === other.source) return false;
  return (
    record.postCount > 0 || IMPORTED_SOURCES.indexOf(record.source) < IMPORTED_SOURCES.indexOf(other.source)
  );
}

/** Keeps one record of each shop, and every record that has posts. */
export function removeDuplicateShops<Shop extends ShopRecord>(
  shops: Shop[],
  listNames: (shop: Shop) => string[],
): Shop[] {
  const imported = shops.filter(({ source }) => IMPORTED_SOURCES.includes(source));
  // In a dense street, a shop is compared with dozens of others.
  const namesByShop = new Map<Shop, string[]>();
  function getNames(shop: Shop): string[] {
    const names = namesByShop.get(shop) ?? listNames(shop).map((name) => removeSpaces(normalizeText(name)));
    namesByShop.set(shop, names);
    return names;
  }
  const duplicates = imported.filter(
    (shop) =>
      shop.postCount === 0 &&
      imported.some(
        (other) =>
          isPreferred(other, shop) &&
          computeDistanceM(other, shop) <= MAX_DISTANCE_M &&
          getNames(other).some((otherName) => getNames(shop).some((name) => isSameName(name, otherName))),
      ),
  );
  return shops.filter((shop) => !duplicates.includes(shop));
}
