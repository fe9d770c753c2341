import { z } from 'zod';
import { describeRule } from './validation.js';

/**
 * Trimmed text whose length limits count Unicode code points, as zod does.
 * PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
 */
export function createTextSchema({ min = 0, max }: { min?: number; max: number }) {
  return z
    .string()
    .trim()
    .min(min)
    .max(max)
    .refine(
      (text) => text.isWellFormed() && !text.includes('\0'),
      describeRule('Text contains NUL or a lone surrogate', {
        en: "Remove the characters that can't be saved.",
        ko: '저장할 수 없는 문자를 지워 주세요.',
        ja: '保存できない文字を削除してください。',
      }),
    );
}

/** An array of distinct strings. */
export function createSetSchema<Item extends z.ZodType<string>>(
  item: Item,
  { min = 0, max }: { min?: number; max: number },
) {
  return z
    .array(item)
    .min(min)
    .max(max)
    .refine(
      (items) => new Set(items).size === items.length,
      describeRule('Array contains duplicates', {
        en: 'Remove the duplicates.',
        ko: '중복된 항목을 지워 주세요.',
        ja: '重複している項目を削除してください。',
      }),
    );
}

/** A number in a query string. `z.coerce.number()` is unsuitable because it turns `?lat=` into 0. */
export function createQueryNumberSchema<Schema extends z.ZodType<number>>(schema: Schema) {
  return z.preprocess((value) => (typeof value === 'string' && value.trim() ? Number(value) : value), schema);
}

/** Lower-cased, so that it compares equal to the ids that PostgreSQL returns. */
export const uuidSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: uuidSchema });

/** The id of a tag, category or region. */
export const referenceIdSchema = z.string().regex(/^[\w~+-]{1,40}$/);

/** PostgreSQL's arithmetic raises an underflow error for a value such as 1e-320. The threshold is 0.1 mm. */
const flushToZero = (degrees: number) => (Math.abs(degrees) < 1e-9 ? 0 : degrees);

export const latitudeSchema = z.number().min(-90).max(90).overwrite(flushToZero);
export const longitudeSchema = z.number().min(-180).max(180).overwrite(flushToZero);
export const coordinateSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export const coordinateQuerySchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lng: createQueryNumberSchema(longitudeSchema),
});

/** An instant in a response, as written by `Date.prototype.toISOString`. */
export const timestampSchema = z.iso.datetime();

/** A calendar date, which has no time zone. */
export const calendarDateSchema = z.iso
  .date()
  .refine((date) => date >= '1900-01-01', 'Date is before 1900-01-01');

/** A curator's text in each language. `min` applies to English, the fallback for an empty translation. */
export function createLabelMapInputSchema({ min = 0, max }: { min?: number; max: number }) {
  const translationSchema = createTextSchema({ max });
  return z.object({ en: createTextSchema({ min, max }), ko: translationSchema, ja: translationSchema });
}
