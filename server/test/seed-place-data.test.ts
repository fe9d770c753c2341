import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { getDataFileUrl } from '../src/data-files.js';
import { categories } from '../src/modules/categories/catalog.js';
import { resolveDistrict } from '../src/modules/regions/districts.js';
import { locateRegion } from '../src/modules/regions/locator.js';
import { resolveRegion } from '../src/modules/regions/record-region.js';

const seedPlaces = readdirSync(getDataFileUrl('seed-places'))
  .filter((fileName) => fileName.endsWith('.geojsonl'))
  .flatMap((fileName) =>
    readFileSync(getDataFileUrl(`seed-places/${fileName}`), 'utf8')
      .trim()
      .split('\n'),
  )
  .map((line) => {
    const { id, geometry, properties: tags } = JSON.parse(line);
    const [lng, lat] = geometry.coordinates;
    return { id, tags, lat, lng, region: resolveRegion(tags, lat, lng) };
  });

describe('the seed place files', () => {
  it('cover the eight discovery countries', () => {
    const countryCodes = new Set(seedPlaces.map(({ region }) => region.countryCode));

    expect([...countryCodes].sort()).toEqual(['ID', 'JP', 'KR', 'MY', 'PH', 'SG', 'TH', 'VN']);
  });

  it('use each id once', () => {
    expect(new Set(seedPlaces.map(({ id }) => id)).size).toBe(seedPlaces.length);
  });

  it('name every place in three languages', () => {
    const nameTags = ['name', 'name:en', 'name:ko', 'name:ja'];

    expect(seedPlaces.filter(({ tags }) => nameTags.some((tag) => !tags[tag]))).toEqual([]);
  });

  it('use only known categories', () => {
    const categoryIds = categories.map(({ id }) => id);

    expect(seedPlaces.filter(({ tags }) => !categoryIds.includes(tags['platepin:category']))).toEqual([]);
  });

  it('position every place in the province that it names', () => {
    expect(seedPlaces.filter(({ lat, lng, region }) => locateRegion(lat, lng) !== region)).toEqual([]);
  });

  it('name only known districts', () => {
    const placesWithDistrict = seedPlaces.filter(({ tags }) => tags['addr:district'] ?? tags['is_in:city']);

    expect(placesWithDistrict.filter(({ tags, region }) => !resolveDistrict(tags, region.id))).toEqual([]);
  });
});
