import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { readSavedPlaces } from '../src/modules/bookmark-imports/readers/index.js';
import { readUrlLocation } from '../src/modules/bookmark-imports/readers/maps-url.js';

const POINT_URL = 'https://www.google.com/maps/place/x/data=!3d37.57!4d126.98';
const EXPECTED_PLACE = {
  name: '국수집',
  note: 'Go early',
  location: { lat: 37.57, lng: 126.98, accuracy: 'exact' },
};
const KML = `<?xml version="1.0"?><kml xmlns="http://www.opengis.net/kml/2.2"><Document><Folder>
  <Placemark><name>국수집</name><description><![CDATA[<b>Go</b> early]]></description>
    <Point><coordinates>126.98,37.57,0</coordinates></Point></Placemark>
  <Placemark><name>Walk</name><LineString><coordinates>1,1 2,2</coordinates></LineString></Placemark>
</Folder></Document></kml>`;

function buildGeoJson(coordinates, properties) {
  const feature = { type: 'Feature', geometry: { type: 'Point', coordinates }, properties };
  return JSON.stringify({ type: 'FeatureCollection', features: [feature] });
}

function readFile(content) {
  return readSavedPlaces(Buffer.from(content));
}

function getRefusalCode(content) {
  try {
    return readFile(content);
  } catch (problem) {
    return problem.options.code;
  }
}

describe('the same place', () => {
  it.each([
    ['a Takeout list', `Title,Note,URL\n국수집,Go early,${POINT_URL}\n`],
    ['a BOM and CRLF', `\uFEFFTitle,Note,URL\r\n국수집,Go early,${POINT_URL}\r\n`],
    ['semicolons', `sep=;\nTitle;Note;URL\n국수집;Go early;${POINT_URL}`],
    ['tabs', `Title\tNote\tURL\n국수집\tGo early\t${POINT_URL}`],
    ['a Korean header', `제목,메모,URL\n국수집,Go early,${POINT_URL}`],
    ['a Japanese header', `タイトル,メモ,URL\n국수집,Go early,${POINT_URL}`],
    ['a header in an unlisted language', `Otsikko,Muistiinpano,URL\n국수집,Go early,${POINT_URL}`],
    [
      'a title row and empty rows',
      `Seoul, the "best" of\n\nTitle,Note,URL\n,,\n국수집,Go early,${POINT_URL}\n\n`,
    ],
    ['decomposed Hangul', `Title,Note,URL\n${'국수집'.normalize('NFD')},Go early,${POINT_URL}`],
    ['a row with only an unknown column', `Title,Note,URL,Id\n,,,1\n국수집,Go early,${POINT_URL},2`],
    ['decimal commas', 'Name;Note;Latitude;Longitude\n국수집;Go early;37,57;126,98'],
    ['Mapstr GeoJSON', buildGeoJson([126.98, 37.57], { name: '국수집', userComment: 'Go early' })],
    ['KML', KML],
    ['KML with namespace prefixes', KML.replace(/<(\/?)(?=[a-z]+[ >])(?!b>)/gi, '<$1k:')],
    ['KML with empty elements', KML.replace('<Point>', '<Snippet maxLines="0"/><Point><extrude />')],
    ['KML with spaces in its coordinates', KML.replace('126.98,37.57,0', '\n 126.98, 37.57 \n')],
    ['KMZ', zipSync({ 'doc.kml': strToU8(KML) })],
    [
      'GPX',
      `<gpx xmlns="http://www.topografix.com/GPX/1/1"><wpt lat="37.57" lon="126.98"><name>국수집</name><desc>Go early</desc></wpt>
        <trk><trkseg><trkpt lat="1" lon="1"/><trkpt lat="2" lon="2"/></trkseg></trk></gpx>`,
    ],
  ])('is read from %s', (_format, content) => {
    expect(readFile(content)).toMatchObject([EXPECTED_PLACE]);
  });
});

describe('Takeout JSON', () => {
  it.each([
    ['old', { Title: 'Shop', Location: { 'Business Name': 'Shop', Address: '1 Road' } }],
    ['new', { location: { name: 'Shop', address: '1 Road' } }],
  ])('gives the name and address in the %s layout', (_layout, properties) => {
    expect(readFile(buildGeoJson([126.98, 37.57], properties))).toMatchObject([
      { name: 'Shop', address: '1 Road' },
    ]);
  });

  it('takes the position of a row at [0, 0] from its URL', () => {
    const content = buildGeoJson([0, 0], { google_maps_url: 'http://maps.google.com/?q=37.57,126.98' });

    expect(readFile(content)[0].location).toEqual(EXPECTED_PLACE.location);
  });
});

it('keeps a feature whose geometry type is unknown', () => {
  const content = buildGeoJson([126.98, 37.57], { name: 'Shop' }).replace('Point', 'POINT');

  expect(readFile(content)).toMatchObject([{ name: 'Shop' }]);
});

describe('a KML placemark', () => {
  const POINT = '<Point><coordinates>126.98,37.57</coordinates></Point>';
  const buildKml = (...placemarks) =>
    `<kml>${placemarks.map((content) => `<Placemark>${content}</Placemark>`).join('')}</kml>`;

  it.each([
    ['entities', '<name>A &amp; &#xAD6D;</name>', { name: 'A & 국' }],
    ['an unescaped ampersand', '<name>Fish & Chips</name>', { name: 'Fish & Chips' }],
    ['escaped HTML', '<description>a&lt;br&gt;b</description>', { note: 'a\nb' }],
    ['XHTML', '<description>Go <b>early</b> today</description>', { note: 'Go early today' }],
    ['two CDATA sections', '<description><![CDATA[a]]><![CDATA[b]]></description>', { note: 'ab' }],
    ['an author', '<atom:author><atom:name>Kim</atom:name></atom:author><name>A</name>', { name: 'A' }],
    [
      'a data column',
      '<ExtendedData><Data name="Description"><value>Go</value></Data></ExtendedData>',
      { note: 'Go' },
    ],
    [
      'a data column of plain text',
      '<ExtendedData><Data name="Description"><value>Wait &lt;an hour</value></Data></ExtendedData>',
      { note: 'Wait <an hour' },
    ],
    [
      'an empty data column',
      '<name>A</name><ExtendedData><Data name="name"><value/></Data></ExtendedData>',
      { name: 'A' },
    ],
    [
      'a schema',
      '<ExtendedData><SchemaData><SimpleData name="Address">1 Road</SimpleData></SchemaData></ExtendedData>',
      { address: '1 Road' },
    ],
  ])('is read with %s', (_description, content, expectedFields) => {
    expect(readFile(buildKml(content + POINT))).toMatchObject([expectedFields]);
  });

  it('takes the point that labels an area', () => {
    const content = buildKml(`<MultiGeometry><Polygon/>${POINT}</MultiGeometry>`);

    expect(readFile(content)).toMatchObject([{ location: EXPECTED_PLACE.location }]);
  });

  it('has no location if it has several points', () => {
    const content = buildKml(`<MultiGeometry>${POINT}${POINT}</MultiGeometry>`);

    expect(readFile(content)).toMatchObject([{ location: undefined }]);
  });

  it.each(['<MultiGeometry><Polygon/><Polygon/></MultiGeometry>', '<gx:Track/>'])(
    'is left out if it is %s',
    (geometry) => {
      expect(readFile(buildKml(geometry, POINT))).toHaveLength(1);
    },
  );

  it('does not resolve an entity that the DTD declares', () => {
    const content = `<!DOCTYPE kml [<!ENTITY shop "Shop">]>${buildKml('<name>&shop;</name>')}`;

    expect(readFile(content)).toMatchObject([{ name: '&shop;' }]);
  });

  it('is read in a file of 40,000', () => {
    const content = `<kml>${`<Placemark>${POINT}</Placemark>`.repeat(40_000)}</kml>`;

    expect(readFile(content)).toHaveLength(40_000);
  });
});

it('refuses a KML file that is cut at any character', () => {
  const content = KML.replace('<Point>', '<open/><Point>');
  // The last cut, which removes only the final ">", loses no content.
  const prefixes = Array.from({ length: content.length - 2 }, (_, index) => content.slice(0, index + 1));

  expect(new Set(prefixes.map(getRefusalCode))).toEqual(new Set(['damaged_file']));
});

it('keeps a GPX waypoint whose position is invalid', () => {
  expect(readFile('<gpx><wpt lat="" lon="east"><name>Shop</name></wpt></gpx>')).toMatchObject([
    { name: 'Shop', location: undefined },
  ]);
});

describe('long or repeated text', () => {
  it('keeps a KML description whose markup is long', () => {
    const description = `<img src="${'x'.repeat(6000)}">${'a'.repeat(6000)}`;

    expect(readFile(KML.replace('<b>Go</b> early', description))[0].note).toBe('a'.repeat(6000));
  });

  it.each(['name', 'address'])('repeats a cut %s in the note', (field) => {
    const text = 'a'.repeat(301);

    expect(readFile(buildGeoJson([1, 1], { [field]: text, note: 'Go' }))[0].note).toBe(`${text}\nGo`);
  });

  it('keeps each note column of a table', () => {
    const content = `Name,Description,URL,Notes\nShop,Cash only,${POINT_URL},Go early`;

    expect(readFile(content)[0].note).toBe('Cash only\nGo early');
  });

  it('keeps each distinct note field', () => {
    const properties = { desc: 'Cash only', cmt: 'Cash only', note: 'Go early' };

    expect(readFile(buildGeoJson([1, 1], properties))[0].note).toBe('Go early\nCash only');
  });
});

describe('readUrlLocation', () => {
  it.each([
    ['/maps/search/37.57,126.98', 'exact'],
    ['/maps?q=37.57%2C126.98', 'exact'],
    ['/maps/place/x/@1.1,2.2,17z/data=!3d37.57!4d126.98', 'exact'],
    ['/maps/place/x/data=!3d1.1!4d2.2!3d37.57!4d126.98', 'exact'],
    ['/maps/place/x/@37.57,126.98,17z', 'approximate'],
    ['/maps/place/x/@37.57,126.98,12z', 'hint'],
  ])('reads %s as %s', (path, accuracy) => {
    expect(readUrlLocation(`https://www.google.com${path}`)).toEqual({ lat: 37.57, lng: 126.98, accuracy });
  });

  it('reads a feature id as a hint near the place', () => {
    expect(
      readUrlLocation('https://www.google.com/maps/place/x/data=!4m2!3m1!1s0x357ca2f000000001:0x1'),
    ).toEqual({
      lat: expect.closeTo(37.56, 1),
      lng: expect.closeTo(126.98, 1),
      accuracy: 'hint',
    });
  });

  it('does not read a street address as a point', () => {
    expect(readUrlLocation('https://maps.google.com/?q=12,+34th+Street')).toBeUndefined();
  });
});

it.each([
  ['unsupported_encoding', 'a legacy encoding', Buffer.from([0xc1, 0xa6, 0xb8, 0xf1, 0x2c])],
  ['header_missing', 'a table with no known header', 'a,b\n1,2'],
  ['damaged_file', 'truncated JSON', '{"features": ['],
  ['damaged_file', 'truncated KML', KML.slice(0, 200)],
  ['damaged_file', 'a missing end tag', KML.replace('</name>', '')],
  ['damaged_file', 'a placemark with no start tag', KML.replace('<Placemark>', '')],
  [
    'damaged_file',
    'a waypoint with no start tag',
    '<gpx><wpt lat="1" lon="2"></wpt><name>B</name></wpt></gpx>',
  ],
  ['damaged_file', 'elements nested 201 deep', `<kml>${'<a>'.repeat(200)}${'</a>'.repeat(200)}</kml>`],
  ['damaged_file', 'an unclosed quote', `Title,Note,URL\nShop,"Go early,${POINT_URL}\nOther,,`],
  ['unsupported_file', 'a web page', '<html><body/></html>'],
  ['unsupported_archive', 'a workbook', zipSync({ 'xl/workbook.xml': strToU8('<a/>') })],
  ['linked_map', 'a link to an online map', '<kml><Document><NetworkLink/></Document></kml>'],
  ['note_too_long', 'a note of 10,001 characters', `Title,Note,URL\nShop,${'a'.repeat(10_001)},`],
  ['no_places', 'an empty file', ''],
  ['too_many_rows', '40,001 rows', `Title,Note,URL\n${'Shop,,\n'.repeat(40_001)}`],
  ['too_many_rows', '40,001 features', `{"features": [${'{},'.repeat(40_000)}{}]}`],
  ['too_many_rows', '40,001 placemarks, before it parses them', `<kml>${'<Placemark/>'.repeat(40_001)}`],
  ['file_too_large', 'an archive of 31 MB unpacked', zipSync({ 'doc.kml': new Uint8Array(31 * 2 ** 20) })],
])('answers %s to %s', (expectedCode, _description, content) => {
  expect(getRefusalCode(content)).toBe(expectedCode);
});
