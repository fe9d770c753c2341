import { z } from 'zod';
import { assertRowCount, createFileProblem } from '../problems.js';
import { readUrlLocation, readUrlName } from './maps-url.js';
import { createLocation, type SavedPlace } from './saved-place.js';

/** Any other feature is a place, and is listed for the user when it has no usable point. */
const LINE_AND_AREA_TYPES = ['LineString', 'MultiLineString', 'Polygon', 'MultiPolygon'];

/** Not `comment`, in which Takeout writes "No location information is available". */
const NOTE_KEYS = ['note', 'notes', 'usercomment', 'description', 'desc', 'cmt'];

const exportedPlaceIdSchema = z.uuid().optional();

type Properties = Record<string, unknown>;

/** Empty unless `value` is an object. Lower-cases the keys, since Takeout's two layouts differ in case. */
function readProperties(value: unknown): Properties {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return {};
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key.toLowerCase(), item]));
}

/** The first of `keys` that holds text or a number. */
function findText(properties: Properties, ...keys: string[]): string {
  const values = keys.map((key) => properties[key]);
  return String(
    values.find((value) => typeof value === 'number' || (typeof value === 'string' && value.trim())) ?? '',
  );
}

/** Every field that holds a note, except one whose text another repeats. */
function readNote(properties: Properties): string {
  const texts = [...new Set(NOTE_KEYS.map((key) => findText(properties, key)))].filter(Boolean);
  return texts.filter((text) => !texts.some((other) => other !== text && other.includes(text))).join('\n');
}

/** The place of a GeoJSON feature, a KML placemark or a GPX waypoint. */
export function readPoint([lng, lat]: unknown[], rawProperties: unknown): SavedPlace {
  const properties = readProperties(rawProperties);
  const takeoutLocation = readProperties(properties.location);
  const takeoutPoint = readProperties(takeoutLocation['geo coordinates']);
  const url = findText(properties, 'google_maps_url', 'google maps url', 'url');
  return {
    name:
      findText(takeoutLocation, 'name', 'business name') ||
      findText(properties, 'name', 'title') ||
      readUrlName(url),
    note: readNote(properties),
    address: findText(takeoutLocation, 'address') || findText(properties, 'address'),
    location:
      createLocation(
        lat,
        lng,
        findText(properties, 'accuracy') === 'approximate' ? 'approximate' : 'exact',
      ) ??
      createLocation(takeoutPoint.latitude, takeoutPoint.longitude) ??
      readUrlLocation(url),
    exportedPlaceId: exportedPlaceIdSchema.safeParse(properties.platepinid).data,
  };
}

/** The points of a GeoJSON document from Takeout, Mapstr or Platepin. */
export function readGeoJson(document: unknown): SavedPlace[] {
  const root = readProperties(document);
  const features: unknown = root.features ?? (root.type === 'Feature' ? [document] : undefined);
  if (!Array.isArray(features))
    throw createFileProblem('unsupported_file', 'The JSON is not a GeoJSON Feature or FeatureCollection.');
  assertRowCount(features.length);
  return features.flatMap((feature) => {
    const { geometry, properties } = readProperties(feature);
    const { type, coordinates } = readProperties(geometry);
    if (LINE_AND_AREA_TYPES.some((lineOrAreaType) => lineOrAreaType === type)) return [];
    return readPoint(Array.isArray(coordinates) ? coordinates : [], properties);
  });
}
