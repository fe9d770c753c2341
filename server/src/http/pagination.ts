import { z } from 'zod';
import { createQueryNumberSchema, uuidSchema } from './schemas.js';

export function encodeCursor(keys: readonly unknown[]): string {
  return Buffer.from(JSON.stringify(keys)).toString('base64url');
}

function decodeCursor(cursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

/** An opaque cursor that decodes to the sort keys described by `keysSchema`. */
export function createCursorSchema<Keys extends z.ZodType>(keysSchema: Keys) {
  return z.string().max(500).transform(decodeCursor).pipe(keysSchema);
}

export const limitSchema = createQueryNumberSchema(z.int().min(1).max(100).default(20));

/** `?cursor&limit` for a list whose sort keys are described by `keysSchema`. */
export function createPageQuerySchema<Keys extends z.ZodType>(keysSchema: Keys) {
  return z.object({ cursor: createCursorSchema(keysSchema).optional(), limit: limitSchema });
}

/** A `Date` among a cursor's keys. Its column must be `timestamptz(3)`, the precision of a `Date`. */
export const cursorTimestampSchema = z.iso
  .datetime()
  // A date derived from year 0 or 9999 is outside the range that PostgreSQL parses.
  .refine((text) => text >= '1900' && text < '9000', 'Year is outside 1900-8999')
  .transform((text) => new Date(text));

/** `?cursor&limit` for a list sorted by `(createdAt, id)`; pair it with `getChronologicalKeys`. */
export const chronologicalPageQuerySchema = createPageQuerySchema(
  z.tuple([cursorTimestampSchema, uuidSchema]),
);
export type ChronologicalPageQuery = z.output<typeof chronologicalPageQuerySchema>;

export function getChronologicalKeys(row: { createdAt: Date; id: string }) {
  return [row.createdAt, row.id];
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** `{items, nextCursor}`, named `id` in the OpenAPI document. */
export function createPageSchema<Item extends z.ZodType>(id: string, itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() }).meta({ id });
}

/** Builds a page from a query limited to `limit + 1` rows; the extra row shows that another page exists. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getKeys: (row: Row) => readonly unknown[],
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastRow = items.at(-1);
  return { items, nextCursor: lastRow && rows.length > limit ? encodeCursor(getKeys(lastRow)) : null };
}
