import { z } from 'zod';
import { assertRowCount, createFileProblem } from '../problems.js';
import { readUrlLocation, readUrlName } from './maps-url.js';
import { createLocation, type SavedPlace } from './saved-place.js';

/** Any other feature is a place, and is listed for the user when it has no usable point. */
const LINE_AND_AREA_TYPES = ['LineString', 'MultiLineString', 'Polygon', 'MultiPolygon'];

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
    // Not `comment`, in which Takeout writes "No location information is available".
    note: findText(properties, 'note', 'usercomment', 'description', 'desc', 'cmt'),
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
