import { distance } from 'geokdbush';
import { getRegion, regionEntries } from './catalog.js';
import { resolveDistrict } from './districts.js';
import { locateRegion } from './locator.js';
import { toNameKey } from './names.js';
import type { RecordTags, Region } from './schemas.js';

const PROVINCE_TAGS = ['addr:province', 'addr:province:en', 'addr:state', 'is_in:province', 'is_in:state'];

/** Farther than this from its centre, a named province is a namesake. Ogasawara is 1,000 km from Tokyo. */
const MAX_PROVINCE_DISTANCE_KM = 1100;

const regionsByNameKey = new Map(
  regionEntries
    .filter(({ region }) => region.supportedForDiscovery)
    .flatMap(({ region, aliases }) =>
      [...Object.values(region.names), ...aliases].map((name) => [toNameKey(name), region] as const),
    ),
);

function findRegionByName(name: string | undefined): Region | undefined {
  return name ? regionsByNameKey.get(toNameKey(name)) : undefined;
}

function findNamedRegion(tags: RecordTags): Region | undefined {
  const taggedRegion = PROVINCE_TAGS.map((tag) => findRegionByName(tags[tag])).find(Boolean);
  if (taggedRegion) return taggedRegion;

  // Only a Korean address starts with its province; elsewhere the first word can be a street's name.
  const leadingRegion = findRegionByName(tags['addr:full']?.split(' ', 1)[0]);
  return leadingRegion?.countryCode === 'KR' ? leadingRegion : undefined;
}

/** Returns a record's region. A province that its tags name outranks the simplified boundaries. */
export function resolveRegion(tags: RecordTags, lat: number, lng: number): Region {
  const region = findNamedRegion(tags);
  if (!region || distance(lng, lat, region.lng, region.lat) > MAX_PROVINCE_DISTANCE_KM) {
    return locateRegion(lat, lng);
  }
  // Addresses give Gwangju and South Jeolla one name, 전남광주통합특별시; the district tells them apart.
  return region.id === 'KR-46' && resolveDistrict(tags, 'KR-29') ? getRegion('KR-29') : region;
}
