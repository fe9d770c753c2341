import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../../http/schemas.js';
import { cleanTags, computeCentre, type SourceRow } from './source-record.js';

const positionSchema = z.tuple([longitudeSchema, latitudeSchema], z.unknown());
const lineSchema = positionSchema.array();
const verticesSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema.transform((position) => [position]) }),
  z.object({ type: z.literal(['MultiPoint', 'LineString']), coordinates: lineSchema }),
  z.object({
    type: z.literal(['Polygon', 'MultiLineString']),
    coordinates: lineSchema.array().transform((lines) => lines.flat()),
  }),
  z.object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(lineSchema.array()).transform((polygons) => polygons.flat(2)),
  }),
]);

const featureSchema = z.object({
  id: z.union([z.string().trim().max(200), z.number()]).nullish(),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.unknown().optional(),
});

const ELEMENT_TYPES: Record<string, string> = { n: 'node', w: 'way', r: 'relation' };

/** Gives the ids of overpass turbo and of `osmium export` one form, so that formats can be mixed. */
function getProviderId(featureId: unknown, tags: Record<string, string>): string | undefined {
  if (tags['@type'] && tags['@id']) return `${tags['@type']}/${tags['@id']}`;
  const id = cleanTags({ id: featureId }).id ?? tags['@id'];
  // osmium numbers an area 2 × its way's id, or 2 × its relation's id + 1.
  return id
    ?.replace(/^([nwr])(?=\d+$)/, (letter) => `${ELEMENT_TYPES[letter]}/`)
    .replace(/^a(\d+)$/, (_, areaId: string) =>
      Number(areaId) % 2 === 0 ? `way/${Number(areaId) / 2}` : `relation/${(Number(areaId) - 1) / 2}`,
    );
}

export function parseFeature(value: unknown, location: string): SourceRow {
  const { data: feature } = featureSchema.safeParse(value);
  if (!feature) return { location, invalid: { reason: 'not a GeoJSON Feature' } };
  const tags = cleanTags(feature.properties ?? {});
  const providerId = getProviderId(feature.id, tags);
  const vertices = verticesSchema.safeParse(feature.geometry).data?.coordinates ?? [];
  const centre = computeCentre(vertices.map(([lng, lat]) => ({ lat, lng })));
  if (centre) return { location, record: { providerId, tags, ...centre } };
  const reason = 'geometry is missing, or its coordinates are not [longitude, latitude] in degrees';
  return { location, invalid: { providerId, reason } };
}

function parseLine(line: string, location: string): SourceRow {
  try {
    return parseFeature(JSON.parse(line), location);
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    return { location, invalid: { reason: 'not valid JSON' } };
  }
}

export async function* readGeoJsonLines(text: Readable): AsyncGenerator<SourceRow> {
  let lineNumber = 0;
  for await (const rawLine of createInterface({ input: text, crlfDelay: Infinity })) {
    lineNumber++;
    // RFC 8142 starts each line with a record separator.
    const line = rawLine.replace('\u001e', '').trim();
    if (line) yield parseLine(line, `line ${lineNumber}`);
  }
}
