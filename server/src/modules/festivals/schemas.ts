import { z } from 'zod';
import { createPageQuerySchema, createPageSchema } from '../../http/pagination.js';
import {
  calendarDateSchema,
  coordinateSchema,
  createLabelMapInputSchema,
  createTextSchema,
  referenceIdSchema,
  uuidSchema,
} from '../../http/schemas.js';
import { describeRule } from '../../http/validation.js';
import { labelMapSchema } from '../../language.js';
import { regionSchema } from '../regions/schemas.js';

export const festivalSchema = z
  .object({
    id: z.uuid(),
    names: labelMapSchema.meta({ description: 'An empty translation falls back to English.' }),
    description: labelMapSchema,
    categoryId: z.string(),
    address: z.string(),
    regionId: z.string(),
    region: regionSchema,
    lat: z.number(),
    lng: z.number(),
    startDate: z.iso.date(),
    endDate: z.iso.date().meta({ description: 'Inclusive.' }),
    status: z
      .enum(['upcoming', 'ongoing', 'ended'])
      .meta({ description: "By the festival's own time zone." }),
  })
  .meta({ id: 'Festival' });
export type Festival = z.infer<typeof festivalSchema>;

export const festivalPageSchema = createPageSchema('FestivalPage', festivalSchema);

export const festivalInputSchema = z
  .object({
    names: createLabelMapInputSchema({ min: 1, max: 80 }),
    description: createLabelMapInputSchema({ min: 1, max: 2000 }),
    categoryId: referenceIdSchema,
    address: createTextSchema({ max: 200 }),
    ...coordinateSchema.shape,
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
  })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ['endDate'],
    ...describeRule('endDate is before startDate', {
      en: "The last day can't be before the first.",
      ko: '종료일은 시작일보다 빠를 수 없어요.',
      ja: '最終日は初日以降にしてください。',
    }),
  })
  .meta({ id: 'FestivalInput', description: 'The region is derived from the position.' });
export type FestivalInput = z.infer<typeof festivalInputSchema>;

export const festivalPageQuerySchema = createPageQuerySchema(z.tuple([calendarDateSchema, uuidSchema]));
export type FestivalPageQuery = z.output<typeof festivalPageQuerySchema>;

export const festivalQuerySchema = festivalPageQuerySchema.extend({
  regionId: referenceIdSchema.optional(),
  month: z
    .string()
    .regex(/^[1-9]\d{3}-(0[1-9]|1[0-2])$/)
    .optional()
    .meta({ description: 'YYYY-MM. Without it, the festivals that have not ended.' }),
});
export type FestivalQuery = z.output<typeof festivalQuerySchema>;
