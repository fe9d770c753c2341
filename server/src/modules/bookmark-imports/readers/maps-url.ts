import { unescape } from 'node:querystring';
import { s2 } from 's2js';
import { createLocation, type Location } from './saved-place.js';

const DEGREES = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
const POINT_PATTERNS = [
  // The last pair is the place's. Without the anchor, a URL with no pair takes quadratic time.
  new RegExp(`^.*!3d${DEGREES}!4d${DEGREES}`),
  new RegExp(`(?:/search/|/place/|[?&](?:q|query)=)${DEGREES},[+ ]*${DEGREES}(?:$|[/?&])`),
];
const MAP_CENTRE_PATTERN = new RegExp(String.raw`/@${DEGREES},${DEGREES}(?:,(\d+)(?:\.\d+)?z)?`);
const FEATURE_ID_PATTERN = /(?:!1s|ftid=)(0x[\da-f]{16}):0x/i;
const NAME_PATTERN = /(?:\/place\/|[?&]q=)([^/?&@]+)/;

/** At this zoom a phone shows about 500 m. */
const MIN_CLOSE_UP_ZOOM = 16;
const MAX_URL_LENGTH = 2000;

/** The first half of Google's feature id is an S2 cell near the place. */
function decodeFeatureId(url: string): Location | undefined {
  const cellId = BigInt(FEATURE_ID_PATTERN.exec(url)?.[1] ?? 0);
  if (!s2.cellid.valid(cellId)) return undefined;
  const { lat, lng } = s2.cellid.latLng(cellId);
  return createLocation((lat * 180) / Math.PI, (lng * 180) / Math.PI, 'hint');
}

/** The best location that a Google Maps URL holds. The URL is never requested. */
export function readUrlLocation(rawUrl: string): Location | undefined {
  const url = unescape(rawUrl.slice(0, MAX_URL_LENGTH).trim());
  const [, lat, lng] = POINT_PATTERNS.map((pattern) => pattern.exec(url)).find(Boolean) ?? [];
  const [, centreLat, centreLng, zoom] = MAP_CENTRE_PATTERN.exec(url) ?? [];
  return (
    createLocation(lat, lng) ??
    createLocation(centreLat, centreLng, Number(zoom) >= MIN_CLOSE_UP_ZOOM ? 'approximate' : 'hint') ??
    decodeFeatureId(url)
  );
}

export function readUrlName(url: string): string {
  const name = unescape((NAME_PATTERN.exec(url)?.[1] ?? '').replaceAll('+', ' '));
  return name.startsWith('data=') ? '' : name;
}
