import { z } from 'zod';

const LIST_SEPARATOR = '|';

const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const textSchema = z.string().trim().min(1);
const countryCodeSchema = z.enum(['KR', 'JP', 'TH', 'VN', 'SG', 'MY', 'ID', 'PH']);
const decimalSchema = textSchema.transform(Number);
const optionalCellSchema = z.string().transform((cell) => (cell === '' ? undefined : cell));
const listSchema = optionalCellSchema
  .transform((cell) => cell?.split(LIST_SEPARATOR) ?? [])
  .pipe(z.array(textSchema));

const namedRowSchema = z.object({
  id: idSchema,
  parentId: optionalCellSchema.pipe(idSchema.optional()).optional(),
  en: textSchema,
  ko: textSchema,
  ja: textSchema,
  localNames: listSchema,
  aliases: listSchema,
});

export const glossaryRowSchema = namedRowSchema
  .extend({
    kind: z.enum(['dish', 'cuisine', 'ingredient', 'venue', 'diet']),
    countryCode: optionalCellSchema.transform((cell) => cell ?? null).pipe(countryCodeSchema.nullable()),
    categoryId: idSchema,
    cuisineTags: listSchema,
    descriptionEn: textSchema,
    descriptionKo: textSchema,
    descriptionJa: textSchema,
  })
  .transform(({ en, ko, ja, descriptionEn, descriptionKo, descriptionJa, ...columns }) => ({
    ...columns,
    names: { en, ko, ja },
    descriptions: { en: descriptionEn, ko: descriptionKo, ja: descriptionJa },
  }));

export const gazetteerRowSchema = namedRowSchema
  .extend({
    kind: z.enum(['city', 'neighbourhood']),
    countryCode: countryCodeSchema,
    lat: decimalSchema.pipe(z.number().min(-90).max(90)),
    lng: decimalSchema.pipe(z.number().min(-180).max(180)),
    radiusM: decimalSchema.pipe(z.int().positive()),
  })
  .transform(({ en, ko, ja, ...columns }) => ({ ...columns, names: { en, ko, ja } }));

export type GlossaryEntry = z.output<typeof glossaryRowSchema>;
export type GazetteerEntry = z.output<typeof gazetteerRowSchema>;
