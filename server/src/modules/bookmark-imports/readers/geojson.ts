import { z } from 'zod';
import { assertRowCount, createFileProblem } from '../problems.js';
import { readUrlLocation, readUrlName } from './maps-url.js';
import { createLocation, type SavedPlace } from './saved-place.js';

/** Any other feature is a place, and is listed for the user when it has no usable point. */
const LINE_AND_AREA_TYPES = ['LineString', 'MultiLineString', 'Polygon', 'MultiPolygon'];

/** Not `comment`, in which Takeout writes "No location information is available". */
const NOTE_KEYS = ['note', 'notes', 'usercomment', 'description', 'desc', 'cmt'];

const recordSchema = z.record(z.string(), z.unknown()).catch({});
const featureSchema = z
  .object({
    geometry: z
      .object({ type: z.string(), coordinates: z.array(z.unknown()).catch([]) })
      .nullish()
      .catch(null),
    properties: recordSchema,
  })
  .catch({ properties: {} });
const documentSchema = z.union([
  z.object({ features: z.array(z.unknown()) }).transform(({ features }) => features),
  z.looseObject({ type: z.literal('Feature') }).transform((feature) => [feature]),
]);

type Properties = Record<string, unknown>;

/** Lower-cases the keys, since Takeout's two layouts differ in case. */
function readProperties(value: unknown): Properties {
  return Object.fromEntries(
    Object.entries(recordSchema.parse(value)).map(([key, item]) => [key.toLowerCase(), item]),
  );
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

function readFeature({ geometry, properties: rawProperties }: z.output<typeof featureSchema>): SavedPlace {
  const properties = readProperties(rawProperties);
  const takeoutLocation = readProperties(properties.location);
  const takeoutPoint = readProperties(takeoutLocation['geo coordinates']);
  const url = findText(properties, 'google_maps_url', 'google maps url', 'url');
  const [lng, lat] = geometry?.coordinates ?? [];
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
    exportedPlaceId: z.uuid().safeParse(properties.platepinid).data,
  };
}

/** The points of a GeoJSON document from Takeout, Mapstr or Platepin, or converted from KML or GPX. */
export function readGeoJson(document: unknown): SavedPlace[] {
  const { data: features } = documentSchema.safeParse(document);
  if (!features)
    throw createFileProblem('unsupported_file', 'The JSON is not a GeoJSON Feature or FeatureCollection.');
  assertRowCount(features.length);
  return features
    .map((feature) => featureSchema.parse(feature))
    .filter(({ geometry }) => !LINE_AND_AREA_TYPES.includes(geometry?.type ?? ''))
    .map(readFeature);
}
