/** A minimal writer of https://wiki.openstreetmap.org/wiki/PBF_Format, for fixtures. */
import { deflateSync } from 'node:zlib';

function encodeVarint(value: number): number[] {
  return value < 128 ? [value] : [(value % 128) + 128, ...encodeVarint(Math.floor(value / 128))];
}

const encodeZigzag = (value: number) => (value < 0 ? -2 * value - 1 : 2 * value);
const encodeInteger = (field: number, value: number) => [field * 8, ...encodeVarint(value)];
const encodeBytes = (field: number, bytes) => [field * 8 + 2, ...encodeVarint(bytes.length), ...bytes];
const encodePacked = (field: number, values: number[]) => encodeBytes(field, values.flatMap(encodeVarint));
const encodeDeltas = (field: number, values: number[]) =>
  encodePacked(
    field,
    values.map((value, index) => encodeZigzag(value - (values[index - 1] ?? 0))),
  );

function encodeBlob(type: string, data: number[]) {
  const blob = [...encodeInteger(2, data.length), ...encodeBytes(3, deflateSync(Buffer.from(data)))];
  const header = [...encodeBytes(1, Buffer.from(type)), ...encodeInteger(3, blob.length)];
  return [0, 0, 0, header.length, ...header, ...blob];
}

export function encodePbf(nodes, ways = []) {
  const strings = [
    '',
    ...new Set([...nodes, ...ways].flatMap(({ tags = {} }) => Object.entries(tags).flat())),
  ];
  const listIndexes = (values) => values.map((value) => strings.indexOf(value));
  const denseNodes = [
    ...encodeDeltas(
      1,
      nodes.map(({ id }) => id),
    ),
    ...encodeDeltas(
      8,
      nodes.map(({ lat }) => Math.round(lat * 1e7)),
    ),
    ...encodeDeltas(
      9,
      nodes.map(({ lon }) => Math.round(lon * 1e7)),
    ),
    ...encodePacked(
      10,
      nodes.flatMap(({ tags = {} }) => [...listIndexes(Object.entries(tags).flat()), 0]),
    ),
  ];
  const wayGroup = ways.flatMap(({ id, tags, refs }) =>
    encodeBytes(3, [
      ...encodeInteger(1, id),
      ...encodePacked(2, listIndexes(Object.keys(tags))),
      ...encodePacked(3, listIndexes(Object.values(tags))),
      ...encodeDeltas(8, refs),
    ]),
  );
  const block = [
    ...encodeBytes(
      1,
      strings.flatMap((text) => encodeBytes(1, Buffer.from(text))),
    ),
    ...encodeBytes(2, encodeBytes(2, denseNodes)),
    ...encodeBytes(2, wayGroup),
  ];
  return Buffer.from([
    ...encodeBlob('OSMHeader', encodeBytes(4, Buffer.from('OsmSchema-V0.6'))),
    ...encodeBlob('OSMData', block),
  ]);
}
