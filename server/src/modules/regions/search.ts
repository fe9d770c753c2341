import type { Language } from '../../language.js';
import { getRegion, regionEntries } from './catalog.js';
import { districtEntries } from './districts.js';
import { toNameKey } from './names.js';
import type { Region } from './schemas.js';

const KOREAN_REGION_IDS = ['KR-11', 'KR-41', 'KR-26', 'KR-28', 'KR-27', 'KR-49'];
const JAPANESE_REGION_IDS = ['JP-13', 'JP-27', 'JP-14', 'JP-23', 'JP-26', 'JP-40'];
const SOUTHEAST_ASIAN_REGION_IDS = ['SG', 'TH-10', 'MY-14', 'VN-SG', 'VN-HN', 'PH-00', 'ID-JK', 'ID-BA'];

const SUGGESTED_REGION_IDS: Record<Language, string[]> = {
  en: [
    ...new Set([
      'KR-11',
      'JP-13',
      ...SOUTHEAST_ASIAN_REGION_IDS,
      ...JAPANESE_REGION_IDS,
      ...KOREAN_REGION_IDS,
    ]),
  ],
  ko: [...KOREAN_REGION_IDS, ...JAPANESE_REGION_IDS, ...SOUTHEAST_ASIAN_REGION_IDS],
  ja: [...JAPANESE_REGION_IDS, ...KOREAN_REGION_IDS, ...SOUTHEAST_ASIAN_REGION_IDS],
};

/** Everyday country names that CLDR does not give. */
const COUNTRY_ALIASES: Record<string, string[]> = {
  KR: ['Korea', '한국', '大韓民国'],
  US: ['USA', 'America', '米国'],
  GB: ['UK', 'Britain', '英国'],
  AU: ['호주'],
};

const searchEntries = regionEntries.map(({ region, aliases }) => ({
  region,
  nameKeys: Object.values(region.names).map(toNameKey),
  aliasKeys: aliases.map(toNameKey),
  countryKeys: [...Object.values(region.countryNames), ...(COUNTRY_ALIASES[region.countryCode] ?? [])].map(
    toNameKey,
  ),
  districtKeys: districtEntries
    .filter(({ regionId }) => regionId === region.id)
    .flatMap(({ names }) => names.map(toNameKey)),
}));

/** Whether `queryKey` is a prefix of `first + second`, without building that text for every region. */
function isPrefixOfPair(queryKey: string, first: string, second: string): boolean {
  return (
    first.startsWith(queryKey) ||
    (queryKey.startsWith(first) && second.startsWith(queryKey.slice(first.length)))
  );
}

/** Returns 0 for the best kind of match, higher numbers for weaker ones, and -1 for no match. */
function getMatchRank(entry: (typeof searchEntries)[number], queryKey: string): number {
  const { nameKeys, aliasKeys, countryKeys, districtKeys } = entry;
  const hasPrefix = (key: string) => key.startsWith(queryKey);
  if (nameKeys.includes(queryKey)) return 0;
  if (aliasKeys.includes(queryKey) || countryKeys.includes(queryKey)) return 1;
  if (nameKeys.some(hasPrefix)) return 2;
  if (aliasKeys.some(hasPrefix) || districtKeys.some(hasPrefix)) return 3;
  for (const name of nameKeys) {
    for (const country of countryKeys) {
      if (isPrefixOfPair(queryKey, name, country) || isPrefixOfPair(queryKey, country, name)) return 4;
    }
  }
  return nameKeys.some((key) => key.includes(queryKey)) ? 5 : -1;
}

/** Lower is more prominent: suggested regions, then other discovery regions, then the rest. */
function getProminence(region: Region, language: Language): number {
  const suggestedIds = SUGGESTED_REGION_IDS[language];
  const index = suggestedIds.indexOf(region.id);
  if (index >= 0) return index;
  return suggestedIds.length + (region.supportedForDiscovery ? 0 : 1);
}

/**
 * Finds regions by their own, their country's or a city's name in any language, best match first.
 * An empty `query` returns suggested home regions for speakers of `language`.
 */
export function searchRegions(query: string, language: Language): Region[] {
  if (!query) return SUGGESTED_REGION_IDS[language].map(getRegion);
  const queryKey = toNameKey(query);
  if (!queryKey) return [];

  const collator = new Intl.Collator(language);
  return searchEntries
    .map((entry) => ({ region: entry.region, rank: getMatchRank(entry, queryKey) }))
    .filter(({ rank }) => rank >= 0)
    .map(({ region, rank }) => ({ region, rank, prominence: getProminence(region, language) }))
    .sort(
      (first, second) =>
        first.rank - second.rank ||
        first.prominence - second.prominence ||
        collator.compare(first.region.names[language], second.region.names[language]),
    )
    .map(({ region }) => region);
}
