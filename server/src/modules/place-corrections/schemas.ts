import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.js';
import {
  coordinateSchema,
  createLabelMapInputSchema,
  createTextSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { describeRule } from '../../http/validation.js';
import { placeSchema } from '../places/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

const MAX_NAME_LENGTH = 100;

export const placeCorrectionSchema = z
  .object({
    nameOriginal: createTextSchema({ min: 1, max: MAX_NAME_LENGTH }),
    nameTranslations: createLabelMapInputSchema({ max: MAX_NAME_LENGTH })
      .partial()
      .meta({ description: 'An empty text returns that language to a generated translation.' }),
    position: coordinateSchema,
    isClosed: z.boolean(),
  })
  .partial()
  .refine(
    ({ nameTranslations, ...fields }) => Object.keys({ ...fields, ...nameTranslations }).length > 0,
    describeRule('Expected at least one corrected field', {
      en: 'Change at least one detail.',
      ko: '한 가지 이상 수정해 주세요.',
      ja: '1つ以上の項目を変更してください。',
    }),
  )
  .meta({ id: 'PlaceCorrection', description: 'Only the fields that change.' });
export type PlaceCorrection = z.infer<typeof placeCorrectionSchema>;

export const placeSuggestionInputSchema = z
  .object({ correction: placeCorrectionSchema, note: createTextSchema({ max: 300 }).optional() })
  .meta({ id: 'PlaceSuggestionInput' });
export type PlaceSuggestionInput = z.infer<typeof placeSuggestionInputSchema>;

const placeSuggestionSchema = z
  .object({
    id: z.uuid(),
    place: placeSchema,
    author: userSummarySchema,
    correction: placeCorrectionSchema,
    note: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'PlaceSuggestion' });
export type PlaceSuggestion = z.infer<typeof placeSuggestionSchema>;

export const placeSuggestionPageSchema = createPageSchema('PlaceSuggestionPage', placeSuggestionSchema);

export const suggestionDecisionSchema = z
  .object({ isAccepted: z.boolean() })
  .meta({ id: 'SuggestionDecision' });
