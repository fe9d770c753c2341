import { compile } from 'html-to-text';
import { assertRowCount, createFileProblem } from '../problems.js';
import { readPoint } from './geojson.js';
import type { SavedPlace } from './saved-place.js';
import { findDescendants, getChildText, visitElements, type XmlElement } from './xml-elements.js';

const ROW_START_TAG = /<(?:\w+:)?(?:Placemark|wpt)[\s/>]/g;
const ROW_END_TAG = /<\/(?:\w+:)?(?:Placemark|wpt)\s*>/g;
const LINE_AND_AREA_NAMES = ['LineString', 'LinearRing', 'Polygon', 'Track'];

const convertHtmlToText = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'img', format: 'skip' },
    { selector: 'a', options: { ignoreHref: true } },
  ],
});

/** A placemark's fields. A column of its `ExtendedData` outranks the element of that name. */
function readFields(placemark: XmlElement): Record<string, string> {
  const elements = ['name', 'address', 'description'].map((key) => ({
    key,
    text: getChildText(placemark, key),
  }));
  const columns = findDescendants(placemark, 'Data', 'SimpleData').map((data) => ({
    key: data.attributes.name,
    text: data.name === 'Data' ? getChildText(data, 'value') : data.text,
  }));
  return Object.fromEntries(
    [...elements, ...columns].filter(({ text }) => text.trim()).map(({ key, text }) => [key, text]),
  );
}

/** Undefined for a line or an area. A placemark with several points has no location. */
function readPlacemark(placemark: XmlElement): SavedPlace | undefined {
  const [point, ...otherPoints] = findDescendants(placemark, 'Point');
  if (!point && findDescendants(placemark, ...LINE_AND_AREA_NAMES).length > 0) return undefined;
  const coordinates = point && otherPoints.length === 0 ? getChildText(point, 'coordinates') : '';
  const fields = readFields(placemark);
  // KML defines only `description` as HTML. A column with another name, such as "Description", is plain text.
  if (fields.description) fields.description = convertHtmlToText(fields.description);
  return readPoint(coordinates.split(',', 2).map(parseFloat), fields);
}

function readWaypoint(waypoint: XmlElement): SavedPlace {
  const fields = ['name', 'desc', 'cmt'].map((key) => [key, getChildText(waypoint, key)]);
  return readPoint([waypoint.attributes.lon, waypoint.attributes.lat], Object.fromEntries(fields));
}

/** The placemarks of a KML document or the waypoints of a GPX document. */
export function readXml(text: string): SavedPlace[] {
  // Counted before parsing, which is the slow step.
  const startTagCount = text.match(ROW_START_TAG)?.length ?? 0;
  assertRowCount(startTagCount);
  // The parser ignores an end tag that has no start tag, which would omit that place.
  if ((text.match(ROW_END_TAG)?.length ?? 0) > startTagCount)
    throw createFileProblem('damaged_file', 'A Placemark or wpt element has no start tag.');
  const places: SavedPlace[] = [];
  let hasNetworkLink = false;
  const rootName = visitElements(text, ['Placemark', 'wpt', 'NetworkLink'], (element) => {
    if (element.name === 'NetworkLink') hasNetworkLink = true;
    else {
      const place = element.name === 'wpt' ? readWaypoint(element) : readPlacemark(element);
      if (place) places.push(place);
    }
  });
  if (!rootName) throw createFileProblem('damaged_file', 'The XML has no root element.');
  if (rootName !== 'kml' && rootName !== 'gpx')
    throw createFileProblem('unsupported_file', 'The root element is neither kml nor gpx.');
  if (places.length === 0 && hasNetworkLink)
    throw createFileProblem('linked_map', 'The KML holds a NetworkLink and no point Placemark.');
  assertRowCount(places.length);
  return places;
}
