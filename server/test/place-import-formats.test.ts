import { gzipSync } from 'node:zlib';
import { beforeEach, describe, expect, it } from 'vitest';
import { importPlaceFiles } from '../src/modules/place-import/service.js';
import { encodePbf } from './support/osm-pbf.js';
import {
  buildFeature,
  deleteAllPlaces,
  formatLines,
  importFeatures,
  importFile,
  listPlaceRows,
  writePlaceFile,
} from './support/place-files.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();
beforeEach(() => deleteAllPlaces(server));

const tags = { amenity: 'restaurant', name: '하동관' };
const feature = buildFeature('node/1', tags, { lat: 37.5, lng: 127 });
const node = { type: 'node', id: 1, lat: 37.5, lon: 127, tags };
const corners = [
  { type: 'node', id: 11, lat: 37.4, lon: 126.9 },
  { type: 'node', id: 12, lat: 37.6, lon: 127.1 },
];
const way = { type: 'way', id: 1, tags };
const polygon = {
  type: 'Polygon',
  coordinates: [
    [
      [126.9, 37.4],
      [127.1, 37.4],
      [127.1, 37.6],
      [126.9, 37.4],
    ],
  ],
};
const lines = formatLines([feature]);
const formatCollection = (features) => JSON.stringify({ type: 'FeatureCollection', features }, null, 1);
const formatOverpass = (elements, rest = {}) => JSON.stringify({ version: 0.6, elements, ...rest });

describe('file formats', () => {
  it.each([
    ['line-delimited GeoJSON', 'geojsonl', lines, 'node/1'],
    ['gzipped lines', 'geojsonl.gz', gzipSync(lines), 'node/1'],
    ['lines with a byte order mark and CRLF', 'geojsonl', `\ufeff${lines.trim()}\r\n\r\n`, 'node/1'],
    [
      'an osmium export',
      'geojsonseq',
      `\u001e${formatLines([{ ...feature, id: 'a2', geometry: polygon }])}`,
      'way/1',
    ],
    ['a feature collection', 'geojson', formatCollection([feature]), 'node/1'],
    ['an Overpass node', 'json', formatOverpass([node]), 'node/1'],
    [
      'an Overpass way with a centre',
      'json',
      formatOverpass([{ ...way, center: { lat: 37.5, lon: 127 } }]),
      'way/1',
    ],
    [
      'an Overpass way with its nodes',
      'json',
      formatOverpass([{ ...way, nodes: [11, 12] }, ...corners]),
      'way/1',
    ],
    ['a PBF node', 'osm.pbf', encodePbf([node, ...corners]), 'node/1'],
    ['a PBF way', 'osm.pbf', encodePbf(corners, [{ ...way, refs: [11, 12] }]), 'way/1'],
  ])('reads %s', async (_format, extension, content, providerId) => {
    await importFile(server, extension, content);
    expect(await listPlaceRows(server)).toMatchObject([
      {
        providerId,
        nameOriginal: '하동관',
        lat: expect.closeTo(37.5),
        lng: expect.closeTo(127),
        source: 'openstreetmap',
      },
    ]);
  });
});

describe('a broken file', () => {
  it.each([
    ['truncated gzip', 'geojsonl.gz', gzipSync(lines).subarray(0, -10)],
    ['a truncated collection', 'geojson', formatCollection([feature, feature]).slice(0, -30)],
    ['a truncated PBF', 'osm.pbf', encodePbf([node]).subarray(0, -5)],
    ['text named as PBF', 'osm.pbf', `\0\0\0\u0004${lines}`],
    ['an Overpass timeout', 'json', formatOverpass([node], { remark: 'runtime error: Query timed out' })],
    [
      'text that is not UTF-8',
      'geojsonl',
      Buffer.from(formatLines([buildFeature('node/1', { name: 'Café' })]), 'latin1'),
    ],
    ['an empty file', 'geojsonl', ''],
    ['an unknown extension', 'csv', lines],
  ])('changes nothing, even of the files before it: %s', async (_fault, extension, content) => {
    const paths = [
      await writePlaceFile(server, 'geojsonl', lines),
      await writePlaceFile(server, extension, content),
    ];
    await expect(importPlaceFiles(server.database, paths, { now: server.clock.now() })).rejects.toThrow(
      paths[1],
    );
    expect(await listPlaceRows(server)).toEqual([]);
  });

  it('names a file that does not exist', async () => {
    const result = importPlaceFiles(server.database, ['absent.geojsonl.gz'], { now: server.clock.now() });
    await expect(result).rejects.toThrow('Cannot read absent.geojsonl.gz');
  });
});

describe('rows', () => {
  it('counts and locates invalid rows, and imports the rest', async () => {
    const swapped = buildFeature('node/2', tags, { lat: 127, lng: 37.5 });
    const report = await importFile(server, 'geojsonl', `${lines}{"type":\n${formatLines([swapped])}`);
    expect(report).toMatchObject({
      addedCount: 1,
      invalidCount: 2,
      invalidRows: [
        expect.stringContaining('line 2: not valid JSON'),
        expect.stringContaining('line 3: geometry'),
      ],
    });
  });

  it('skips rows that have no name or are not food', async () => {
    const rows = [
      feature,
      buildFeature('node/2', {}),
      buildFeature('node/3', { amenity: 'bank', name: 'Bank' }),
    ];
    expect(await importFeatures(server, rows)).toMatchObject({ addedCount: 1, skippedCount: 2 });
  });

  it('keeps the last of two rows with one id', async () => {
    await importFeatures(server, [feature, buildFeature('node/1', { name: 'Later' })]);
    expect(await listPlaceRows(server)).toMatchObject([{ nameOriginal: 'Later' }]);
  });

  it('recognises a row with no id on the next import', async () => {
    await importFeatures(server, [buildFeature(undefined, tags)]);
    const report = await importFeatures(server, [buildFeature(undefined, tags)]);
    expect(report).toMatchObject({ addedCount: 0, unchangedCount: 1 });
  });

  it.each([
    [
      { 'name:en': 'Only English', name: undefined },
      { nameOriginal: 'Only English', nameTranslations: {} },
    ],
    [
      { 'name:en': 'Hadongkwan' },
      { nameTranslations: { en: 'Hadongkwan' }, translationOrigins: { en: 'source' } },
    ],
    [{ name: "A\0B\n'C' \\ \ud800" }, { nameOriginal: "A B 'C' \\ \ufffd" }],
    [
      { branch: '본점', opening_hours: 'Mo-Sa 07:00-16:00' },
      { branch: '본점', openingHours: 'Mo-Sa 07:00-16:00' },
    ],
    [{ cuisine: 'japanese; Soba' }, { cuisines: ['japanese', 'soba'], categoryIds: ['noodles', 'japanese'] }],
    [{ 'diet:vegan': 'only', 'diet:halal': 'no' }, { diets: ['vegan'] }],
    [{ cuisine: 'vegan' }, { diets: [] }],
    [{ website: 'www.example.com' }, { website: 'https://www.example.com' }],
    [{ website: 'javascript:alert(1)' }, { website: null }],
    [{ 'addr:full': '서울특별시 중구 명동9길 12' }, { regionId: 'KR-11', district: { en: 'Jung-gu' } }],
    [
      { 'addr:housenumber': 12, 'addr:street': '명동9길', 'addr:district': '중구' },
      { address: '중구 명동9길 12' },
    ],
  ])('maps the tags %j', async (extraTags, expectedColumns) => {
    await importFeatures(server, [buildFeature('node/1', { ...tags, ...extraTags })]);
    expect(await listPlaceRows(server)).toMatchObject([expectedColumns]);
  });
});
