import type { Position } from '../places/geometry.js';

/** A row of an input file, in any format. */
export interface SourceRecord extends Position {
  /** Absent when the row has no id of its own. */
  providerId: string | undefined;
  tags: Record<string, string>;
}

export interface InvalidRow {
  providerId?: string | undefined;
  reason: string;
}

/** `location` names the row for the operator: `line 12`, `feature 3` or `way/45`. */
export type SourceRow = { location: string } & ({ record: SourceRecord } | { invalid: InvalidRow });

const MAX_TAG_LENGTH = 500;

/** Keeps the values that are text or numbers, in a form that PostgreSQL can store. */
export function cleanTags(properties: Record<string, unknown>): Record<string, string> {
  const tags: Record<string, string> = {};
  for (const [key, value] of Object.entries(properties)) {
    if (typeof value !== 'string' && typeof value !== 'number') continue;
    const text = String(value).slice(0, MAX_TAG_LENGTH).toWellFormed().normalize('NFC');
    const line = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
    if (line) tags[key] = line;
  }
  return tags;
}

/** The centre of the bounding box, as Overpass computes it. */
export function computeCentre(positions: readonly Position[]): Position | undefined {
  const [first] = positions;
  if (!first) return undefined;
  const findMidpoint = (values: number[]) =>
    (values.reduce((a, b) => Math.min(a, b)) + values.reduce((a, b) => Math.max(a, b))) / 2;
  // Relative to the first vertex, so that an outline across the 180° meridian stays narrow.
  const wrap = (lng: number) => (Math.abs(lng) > 180 ? lng - Math.sign(lng) * 360 : lng);
  return {
    lat: findMidpoint(positions.map(({ lat }) => lat)),
    lng: wrap(first.lng + findMidpoint(positions.map(({ lng }) => wrap(lng - first.lng)))),
  };
}
