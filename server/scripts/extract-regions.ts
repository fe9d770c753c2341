// Usage: tsx scripts/extract-regions.ts <Natural Earth file> <Korean file> <Japanese file>
// Writes regions.tsv, countries.tsv and boundaries.topojson to data/regions. See docs/data-credits.md.
import { writeFileSync } from 'node:fs';
import { z } from 'zod';
import { getDataFileUrl, readDataTable } from '../src/data-files.js';
import { isDiscoveryCountry } from '../src/modules/regions/discovery.js';
import { readJapaneseBoundaries, readKoreanBoundaries } from './national-boundaries.js';
import { readProvincesByRegionId, type Province, type ProvinceProperties } from './natural-earth.js';
import { buildBoundaries, getArea, listPolygons } from './region-boundaries.js';
import { writeDataTable } from './write-data-table.js';

/** An empty cell keeps the source's value. */
const correctionSchema = z.record(z.enum(['id', 'en', 'ko', 'ja', 'lat', 'lng', 'aliases']), z.string());

/** The long CLDR names of these territories carry a political qualifier. */
const SHORT_NAME_COUNTRIES = ['HK', 'MO', 'PS'];

function getSourceNames({ name = '', name_en, name_ko, name_ja }: ProvinceProperties) {
  const en = name_en ?? name;
  return { en, ko: name_ko ?? en, ja: name_ja ?? en };
}

/** Drops the administrative suffix, as people do in speech: 大阪府 → 大阪. */
function shortenNames(countryCode: string, { en, ko, ja }: ReturnType<typeof getSourceNames>) {
  const shortJa = ja.replace(/[都府県省州]$/, '');
  if (countryCode === 'VN') return { en, ko: ko.replace(/성$/, ''), ja: shortJa };
  if (countryCode !== 'JP') return { en, ko, ja: shortJa };
  return {
    en: en.replace(' Prefecture', '').normalize('NFD').replace(/\p{M}/gu, ''),
    ko: shortJa === ja ? ko : ko.slice(0, -1),
    ja: shortJa,
  };
}

function findLargestProvince(provinces: Province[]): Province {
  const getProvinceArea = ({ geometry }: Province) => getArea(listPolygons(geometry));
  return provinces.reduce((largest, next) =>
    getProvinceArea(next) > getProvinceArea(largest) ? next : largest,
  );
}

function buildRegionRow(id: string, provinces: Province[], correction?: z.infer<typeof correctionSchema>) {
  const { properties } = findLargestProvince(provinces);
  const countryCode = id.slice(0, 2);
  const sourceNames = getSourceNames(properties);
  const defaultNames = isDiscoveryCountry(countryCode) ? shortenNames(countryCode, sourceNames) : sourceNames;
  const names = {
    en: correction?.en || defaultNames.en,
    ko: correction?.ko || defaultNames.ko,
    ja: correction?.ja || defaultNames.ja,
  };
  // Korean and Japanese addresses name the province in its full form.
  const fullNames = ['KR', 'JP'].includes(countryCode) ? Object.values(sourceNames) : [];
  const aliases = [...fullNames, ...(correction?.aliases.split(';') ?? [])].filter(
    (alias) => alias && !Object.values(names).includes(alias),
  );
  return {
    id,
    ...names,
    lat: correction?.lat || properties.latitude.toFixed(3),
    lng: correction?.lng || properties.longitude.toFixed(3),
    aliases: aliases.join(';'),
  };
}

function buildCountryRow(code: string) {
  const style = SHORT_NAME_COUNTRIES.includes(code) ? 'short' : 'long';
  const getName = (language: string) =>
    new Intl.DisplayNames(language, { type: 'region', style }).of(code) ?? code;
  return { code, en: getName('en'), ko: getName('ko'), ja: getName('ja') };
}

const [worldPath, koreaPath, japanPath] = process.argv.slice(2);
if (!worldPath || !koreaPath || !japanPath) {
  throw new Error('Expected three paths: the Natural Earth, Korean and Japanese boundary files');
}

const provincesById = readProvincesByRegionId(worldPath);
const corrections = new Map(
  readDataTable('regions/corrections.tsv', correctionSchema).map((row) => [row.id, row]),
);
const unknownIds = [...corrections.keys()].filter((id) => !provincesById.has(id));
if (unknownIds.length > 0)
  throw new Error(`corrections.tsv has unknown region ids: ${unknownIds.join(', ')}`);

const regionRows = [...provincesById].map(([id, provinces]) =>
  buildRegionRow(id, provinces, corrections.get(id)),
);
const countryCodes = new Set(regionRows.map(({ id }) => id.slice(0, 2)));

const koreanBoundaries = readKoreanBoundaries(koreaPath);
const japaneseBoundaries = readJapaneseBoundaries(japanPath);
const polygonsById = new Map(
  [...provincesById].map(([id, provinces]) => [
    id,
    koreanBoundaries.get(id) ??
      japaneseBoundaries.get(provinces[0]?.properties.name_ja ?? '') ??
      provinces.flatMap(({ geometry }) => listPolygons(geometry)),
  ]),
);

writeDataTable('regions/regions.tsv', regionRows);
writeDataTable('regions/countries.tsv', [...countryCodes].map(buildCountryRow));
writeFileSync(getDataFileUrl('regions/boundaries.topojson'), JSON.stringify(buildBoundaries(polygonsById)));
