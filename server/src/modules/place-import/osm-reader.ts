import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../../http/schemas.js';
import type { Position } from '../places/geometry.js';
import { cleanTags, computeCentre, type SourceRow } from './source-record.js';
import { findVenueCategoryId } from './venue-tags.js';

const pointSchema = z
  .object({ lat: latitudeSchema, lon: longitudeSchema })
  .transform(({ lat, lon }) => ({ lat, lng: lon }));

const boundsSchema = z
  .object({
    minlat: latitudeSchema,
    minlon: longitudeSchema,
    maxlat: latitudeSchema,
    maxlon: longitudeSchema,
  })
  .transform(({ minlat, minlon, maxlat, maxlon }) => ({
    lat: (minlat + maxlat) / 2,
    lng: (minlon + maxlon) / 2,
  }));

/** Overpass lists a way's nodes in `nodes`, and the PBF parser in `refs`. */
const elementSchema = z.object({
  type: z.enum(['node', 'way', 'relation']),
  id: z.int(),
  tags: z.record(z.string(), z.unknown()),
  nodes: z.int().array().optional(),
  refs: z.int().array().optional(),
});

/** An OpenStreetMap element before validation. */
export type RawElement = Partial<Record<'type' | 'id' | 'tags' | 'center' | 'bounds', unknown>>;

function findOwnPosition(element: RawElement): Position | undefined {
  return (
    pointSchema.safeParse(element).data ??
    pointSchema.safeParse(element.center).data ??
    boundsSchema.safeParse(element.bounds).data
  );
}

function isVenue({ tags }: RawElement): boolean {
  return tags instanceof Object && findVenueCategoryId({ ...tags }) !== undefined;
}

interface Outline {
  providerId: string;
  tags: Record<string, string>;
  nodeIds: number[];
}

async function* locateOutlines(outlines: Outline[], batches: AsyncIterable<RawElement[]>) {
  const nodeIds = new Set<unknown>(outlines.flatMap((outline) => outline.nodeIds));
  const positionsByNodeId = new Map<unknown, Position | undefined>();
  for await (const batch of batches) {
    for (const element of batch) {
      if (element.type !== 'node' || !nodeIds.has(element.id)) continue;
      positionsByNodeId.set(element.id, findOwnPosition(element));
    }
  }
  for (const { providerId, tags, nodeIds: outlineNodeIds } of outlines) {
    const centre = computeCentre(outlineNodeIds.flatMap((id) => positionsByNodeId.get(id) ?? []));
    yield centre
      ? { location: providerId, record: { providerId, tags, ...centre } }
      : { location: providerId, invalid: { providerId, reason: 'none of its nodes is in the file' } };
  }
}

/**
 * Yields the places to eat or drink among OpenStreetMap elements. Ways with no centre of their own take
 * a second pass, which keeps only their nodes in memory.
 */
export async function* readOsmElements(
  readBatches: () => AsyncIterable<RawElement[]>,
): AsyncGenerator<SourceRow> {
  const outlines: Outline[] = [];
  for await (const batch of readBatches()) {
    for (const rawElement of batch.filter(isVenue)) {
      const { data: element } = elementSchema.safeParse(rawElement);
      if (!element) {
        const location = `${String(rawElement.type)}/${String(rawElement.id)}`;
        yield { location, invalid: { reason: 'not an OpenStreetMap element' } };
        continue;
      }
      const providerId = `${element.type}/${element.id}`;
      const tags = cleanTags(element.tags);
      const position = findOwnPosition(rawElement);
      const nodeIds = element.nodes ?? element.refs;
      if (position) yield { location: providerId, record: { providerId, tags, ...position } };
      else if (nodeIds) outlines.push({ providerId, tags, nodeIds });
      else
        yield {
          location: providerId,
          invalid: { providerId, reason: 'has no valid position; a relation needs a centre from Overpass' },
        };
    }
  }
  if (outlines.length > 0) yield* locateOutlines(outlines, readBatches());
}
