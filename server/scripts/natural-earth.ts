import { readFileSync } from 'node:fs';
import type { Feature, FeatureCollection, MultiPolygon, Polygon } from 'geojson';

export interface ProvinceProperties {
  adm1_code: string;
  iso_3166_2: string;
  iso_a2: string;
  type_en?: string;
  name?: string;
  name_en?: string;
  name_ko?: string;
  name_ja?: string;
  latitude: number;
  longitude: number;
}

export type Province = Feature<Polygon | MultiPolygon, ProvinceProperties>;

const ISO_CODE = /^[A-Z]{2}-[A-Z0-9]+$/;

/** Countries and territories that people name as one city. */
const SINGLE_REGION_COUNTRIES = ['SG', 'HK', 'MO', 'MC', 'VA', 'GI'];

/** Disputed islands with no civilian population. */
const EXCLUDED_NAMES = ['Spratly Islands', 'Paracel Islands'];

/** Region ids by `adm1_code`, for features whose `iso_3166_2` belongs to a neighbour. */
const CORRECTED_IDS: Record<string, string> = {
  'COL-1399': 'CO-DC',
  'IRN-5490': 'IR-30',
  'KAZ-4829': 'KZ-75',
  'PER-587': 'PE-LMA',
  'PHL-4932': 'PH-ZAS',
  'PHL-5527': 'PH-MAG',
  'PHL-5528': 'PH-DAS',
  'RUS-2364': 'RU-MOS',
  'RUS-2365': 'RU-MOW',
};

/** Region ids by `iso_3166_2`, for cities that the source keeps apart from their province. */
const MERGED_IDS: Record<string, string> = {
  'PH-BCD': 'PH-NEC',
  'PH-LAP': 'PH-CEB',
  'PH-MDE': 'PH-CEB',
  'PH-MNL': 'PH-00',
};

/** In these countries, distinct provinces share the ISO code of a larger or former division. */
const SHARED_CODE_COUNTRIES = ['BA', 'MG'];

function getRegionId(province: ProvinceProperties): string {
  const { adm1_code: sourceId, iso_3166_2: isoCode, iso_a2: countryCode } = province;
  if (SINGLE_REGION_COUNTRIES.includes(countryCode)) return countryCode;
  if (province.type_en?.startsWith('London Borough') && isoCode !== 'GB-DRY') return 'GB-LND';
  if (SHARED_CODE_COUNTRIES.includes(countryCode)) return `${countryCode}-X${sourceId.replace(/\D/g, '')}`;
  // The source marks codes of its own as "HK-X16~" or "-99-X04~".
  const id = ISO_CODE.test(isoCode) ? isoCode : `${countryCode}-${/X\d+/.exec(isoCode)?.[0]}`;
  return CORRECTED_IDS[sourceId] ?? MERGED_IDS[id] ?? id;
}

/** Reads Natural Earth's admin-1 GeoJSON and groups its named features by region id. */
export function readProvincesByRegionId(path: string): Map<string, Province[]> {
  const { features } = JSON.parse(readFileSync(path, 'utf8')) as FeatureCollection<
    Province['geometry'],
    ProvinceProperties
  >;
  const provincesById = new Map<string, Province[]>();
  for (const province of features) {
    const { name } = province.properties;
    if (!name || EXCLUDED_NAMES.includes(name)) continue;
    const id = getRegionId(province.properties);
    provincesById.set(id, [...(provincesById.get(id) ?? []), province]);
  }
  return new Map([...provincesById].sort(([first], [second]) => first.localeCompare(second)));
}
