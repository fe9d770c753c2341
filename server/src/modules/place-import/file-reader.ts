import { createReadStream } from 'node:fs';
import { type Duplex, pipeline, Readable, type TransformCallback } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { OSMTransform } from 'osm-pbf-parser-node';
import Pick from 'stream-json/filters/Pick.js';
import Parser from 'stream-json/Parser.js';
import StreamValues from 'stream-json/streamers/StreamValues.js';
import { OperatorError } from '../../config.js';
import { parseFeature, readGeoJsonLines } from './geojson-reader.js';
import { type RawElement, readOsmElements } from './osm-reader.js';
import type { SourceRow } from './source-record.js';

/** The parser throws on corrupt input, which would be an uncaught exception inside a pipe. */
class PbfParser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, callback: TransformCallback) {
    try {
      super._transform(chunk, encoding, callback);
    } catch (cause) {
      callback(new Error('corrupt PBF block', { cause }));
    }
  }

  override _flush(callback: TransformCallback) {
    try {
      super._flush(callback);
    } catch (cause) {
      callback(new Error('the file is truncated or is not PBF', { cause }));
    }
  }
}

/** A failure of `source` destroys `transform` with the same error, so its reader sees it. */
function connectStreams(source: Readable, transform: Duplex): Readable {
  return pipeline(source, transform, () => undefined);
}

function openBytes(path: string): Readable {
  const file = createReadStream(path);
  return /\.gz$/i.test(path) ? connectStreams(file, createGunzip()) : file;
}

/** Bytes that are not UTF-8 fail the file, since they would be stored as unreadable names. */
async function* decodeUtf8(bytes: AsyncIterable<Buffer>): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of bytes) yield decoder.decode(chunk, { stream: true });
  yield decoder.decode();
}

function openText(path: string): Readable {
  return Readable.from(decodeUtf8(openBytes(path)));
}

/** The values of a JSON document whose dotted path matches `pathPattern`. */
async function* readJsonValues(path: string, pathPattern: RegExp): AsyncGenerator<unknown> {
  const transforms = [
    new Parser({ streamValues: false }),
    new Pick({ filter: pathPattern }),
    new StreamValues(),
  ];
  const values: AsyncIterable<{ value: unknown }> = transforms.reduce(connectStreams, openText(path));
  for await (const { value } of values) yield value;
}

async function* readOverpassElements(path: string): AsyncGenerator<RawElement[]> {
  for await (const value of readJsonValues(path, /^(elements\.\d+|remark)$/)) {
    // Overpass reports a timeout in `remark`, after an incomplete list.
    if (typeof value === 'string' && value.includes('error')) throw new Error(`Overpass reported "${value}"`);
    if (value instanceof Object) yield [value];
  }
}

async function* readJsonDocument(path: string): AsyncGenerator<SourceRow> {
  let featureCount = 0;
  for await (const value of readJsonValues(path, /^features\.\d+$/)) {
    yield parseFeature(value, `feature ${++featureCount}`);
  }
  if (featureCount === 0) yield* readOsmElements(() => readOverpassElements(path));
}

function selectReader(path: string): AsyncGenerator<SourceRow> {
  const name = path.toLowerCase().replace(/\.gz$/, '');
  if (/\.(geojsonl|geojsonseq|geojsons|jsonl|ndjson)$/.test(name)) return readGeoJsonLines(openText(path));
  if (/\.(geojson|json)$/.test(name)) return readJsonDocument(path);
  if (name.endsWith('.pbf')) return readOsmElements(() => connectStreams(openBytes(path), new PbfParser()));
  throw new Error('expected the extension .geojsonl, .geojson, .json or .osm.pbf, with or without .gz');
}

/** Streams the rows of a file, whose extension selects its format. Throws when the file is broken. */
export async function* readSourceFile(path: string): AsyncGenerator<SourceRow> {
  try {
    yield* selectReader(path);
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new OperatorError(`Cannot read ${path}: ${reason}. Nothing was imported.`, { cause });
  }
}
