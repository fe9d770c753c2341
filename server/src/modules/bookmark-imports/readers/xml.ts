import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { compile } from 'html-to-text';
import { assertRowCount, createFileProblem, parseOrRefuse } from '../problems.js';
import { readGeoJson } from './geojson.js';
import type { SavedPlace } from './saved-place.js';

const convertHtmlToText = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'img', format: 'skip' },
    { selector: 'a', options: { ignoreHref: true } },
  ],
});

/** A KML description is HTML, which the converter returns either as a string or as `{value}`. */
function readDescription(description: string | { value?: string } | undefined): string {
  const html = typeof description === 'object' ? description?.value : description;
  return convertHtmlToText(String(html ?? ''));
}

/** The placemarks of a KML document or the waypoints of a GPX document. Entities are never resolved. */
export function readXml(text: string): SavedPlace[] {
  // Counted before parsing, which is the slow step.
  assertRowCount(text.match(/<(?:Placemark|wpt)[\s>]/g)?.length ?? 0);
  const document = parseOrRefuse('XML', () =>
    new DOMParser({ onError: onErrorStopParsing }).parseFromString(text, 'text/xml'),
  );
  const rootName = document.documentElement?.localName;
  if (rootName === 'gpx') return readGeoJson(parseOrRefuse('GPX', () => gpx(document)));
  if (rootName !== 'kml')
    throw createFileProblem('unsupported_file', 'The root element is neither kml nor gpx.');

  const countElements = (name: string) => document.getElementsByTagName(name).length;
  if (countElements('Placemark') === 0 && countElements('NetworkLink') > 0) {
    throw createFileProblem('linked_map', 'The KML holds a NetworkLink and no Placemark.');
  }
  const features = parseOrRefuse('KML', () => kml(document)).features.map(({ geometry, properties }) => ({
    geometry,
    properties: { ...properties, description: readDescription(properties?.description) },
  }));
  return readGeoJson({ features });
}
