import { createHash } from 'node:crypto';
import { z } from 'zod';
import { type LabelMap, LANGUAGES } from '../../language.js';
import { findCuisineEntries } from '../places/cuisines.js';
import { DIET_IDS, type Place } from '../places/schemas.js';
import { resolveDistrict } from '../regions/districts.js';
import { resolveRegion } from '../regions/record-region.js';
import { findConcepts } from '../search/concepts.js';
import type { IndexablePlace } from '../search/document.js';
import type { SourceRecord } from './source-record.js';
import { findVenueCategoryId, splitTagValues } from './venue-tags.js';

type Tags = SourceRecord['tags'];

/** A place as the importer writes it. */
export interface PlaceRecord extends IndexablePlace {
  providerId: string;
  source: Exclude<Place['source'], 'user'>;
  isApproximate: boolean;
  website: string | null;
  openingHours: string | null;
}

const NAME_TAGS = ['name', 'name:ko', 'name:ja', 'name:th', 'name:vi', 'name:en', 'brand'];
const ALTERNATE_NAME_TAG =
  /^((alt_name|official_name|short_name|brand)(:(en|ko|ja))?|int_name|name:(th|vi|zh|ja[-_].+))$/;
const LOCALITY_TAGS = [
  'addr:quarter',
  'addr:neighbourhood',
  'addr:suburb',
  'addr:subdistrict',
  'addr:district',
  'addr:city',
  'is_in:city',
];
const ADDRESS_TAGS: Record<string, string[]> = {
  KR: ['province', 'city', 'district', 'street', 'housenumber'],
  JP: [
    'province',
    'county',
    'city',
    'suburb',
    'quarter',
    'neighbourhood',
    'street',
    'block_number',
    'housenumber',
  ],
};
const DEFAULT_ADDRESS_TAGS = ['street', 'subdistrict', 'suburb', 'district', 'city', 'postcode'];
const MAX_CATEGORY_COUNT = 3;

function pickValues(tags: Tags, keys: string[]): string[] {
  return [...new Set(keys.flatMap((key) => tags[key] ?? []))];
}

function formatAddress(tags: Tags, countryCode: string): string {
  if (tags['addr:full']) return tags['addr:full'];
  const listParts = (keys: string[]) => keys.flatMap((key) => tags[`addr:${key}`] ?? []);
  const largestFirstKeys = ADDRESS_TAGS[countryCode];
  if (largestFirstKeys)
    return listParts(largestFirstKeys)
      .join(' ')
      .replace(/(?<=\d) (?=\d+$)/, '-');
  const address = [...new Set(listParts(DEFAULT_ADDRESS_TAGS))].join(', ');
  return tags['addr:street'] ? [...listParts(['housenumber']), address].join(' ') : address;
}

const websiteSchema = z.url({ protocol: /^https?$/, hostname: z.regexes.domain });

/** Any other scheme is dropped, since the app opens the address. */
function parseWebsite(tags: Tags): string | null {
  const [address] = (tags.website ?? tags['contact:website'])?.split(/;\s*(?=http|www)/) ?? [];
  if (!address) return null;
  return websiteSchema.safeParse(/^[a-z]+:/i.test(address) ? address : `https://${address}`).data ?? null;
}

/** The kind of venue, then dishes, then national cuisines; `restaurant` only when nothing else is known. */
function listCategoryIds(venueCategoryId: string, name: string, cuisines: string[], label: string | null) {
  const concepts = [...findConcepts(name), ...findCuisineEntries(cuisines)];
  const categoryIds = [
    venueCategoryId,
    ...[
      ...concepts.filter(({ kind }) => kind === 'dish'),
      ...findCuisineEntries(cuisines).filter(({ kind }) => kind !== 'cuisine'),
      ...findConcepts(label ?? '')
        .filter(({ kind }) => kind === 'dish')
        .slice(0, 1),
      ...findCuisineEntries(cuisines).toReversed(),
    ].map(({ categoryId }) => categoryId),
  ].filter((id) => id !== 'restaurant');
  return categoryIds.length > 0 ? [...new Set(categoryIds)].slice(0, MAX_CATEGORY_COUNT) : ['restaurant'];
}

function getSource(providerId: string): PlaceRecord['source'] {
  if (/^(node|way|relation)\//.test(providerId)) return 'openstreetmap';
  return providerId.startsWith('semas/') ? 'semas' : 'imported';
}

/** An id that a later import of the same row repeats. `user/` and `seed/` are reserved. */
function getProviderId({ providerId, lat, lng }: SourceRecord, name: string): string {
  if (providerId) return providerId.replace(/^(?=user\/|seed\/)/, 'imported/');
  const hash = createHash('sha256').update(`${name} ${lat.toFixed(5)} ${lng.toFixed(5)}`);
  return `imported/${hash.digest('hex').slice(0, 24)}`;
}

function listTranslations(tags: Tags, name: string): Partial<LabelMap> {
  return Object.fromEntries(
    LANGUAGES.map((language) => [language, tags[`name:${language}`]] as const).filter(
      ([, translation]) => translation !== undefined && translation !== name,
    ),
  );
}

/** Undefined for a record with no name, or of something other than a place to eat or drink. */
export function mapSourceRecord(record: SourceRecord): PlaceRecord | undefined {
  const { tags, lat, lng } = record;
  const [name] = pickValues(tags, NAME_TAGS);
  const venueCategoryId =
    (tags.amenity ?? tags.shop) ? findVenueCategoryId(tags) : tags.cuisine && 'restaurant';
  if (!name || !venueCategoryId) return undefined;

  const providerId = getProviderId(record, name);
  const region = resolveRegion(tags, lat, lng);
  const cuisines = splitTagValues(tags.cuisine);
  const sourceCategory = tags['category:ko'] ?? null;
  const alternateNameKeys = Object.keys(tags).filter((key) => ALTERNATE_NAME_TAG.test(key));
  return {
    providerId,
    source: getSource(providerId),
    nameOriginal: name,
    nameTranslations: listTranslations(tags, name),
    alternateNames: pickValues(tags, alternateNameKeys)
      .flatMap((value) => value.split(';'))
      .filter((value) => value !== name),
    branch: tags.branch ?? null,
    lat,
    lng,
    isApproximate: false,
    address: formatAddress(tags, region.countryCode),
    regionId: region.id,
    district: resolveDistrict(tags, region.id),
    localities: pickValues(tags, LOCALITY_TAGS),
    categoryIds: listCategoryIds(venueCategoryId, name, cuisines, sourceCategory),
    sourceCategory,
    cuisines,
    diets: DIET_IDS.filter((id) => ['yes', 'only'].includes(tags[`diet:${id}`]?.toLowerCase() ?? '')),
    website: parseWebsite(tags),
    openingHours: tags.opening_hours ?? null,
  };
}
