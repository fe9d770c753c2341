import { z } from 'zod';
import {
  createSetSchema,
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
  referenceIdSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { describeRule } from '../../http/validation.js';
import { languageSchema } from '../../language.js';
import { mediaKeySchema } from '../media/schemas.js';
import { regionSchema } from '../regions/schemas.js';

export const userSummarySchema = z
  .object({ id: z.uuid(), displayName: z.string(), avatarUrl: z.string().nullable() })
  .meta({ id: 'UserSummary', description: 'A user as other members see them.' });
export type UserSummary = z.infer<typeof userSummarySchema>;

export const userSchema = z
  .object({
    ...userSummarySchema.shape,
    email: z.string(),
    bio: z.string().nullable(),
    language: languageSchema,
    tasteTags: z.array(z.string()),
    homeRegionId: z.string().nullable(),
    homeRegion: regionSchema.nullable(),
    lastLat: z.number().nullable(),
    lastLng: z.number().nullable(),
    requiresFollowerApproval: z.boolean(),
    adultConfirmed: z.boolean(),
    role: z.enum(['member', 'curator']),
    isOnboarded: z.boolean().meta({
      description: 'True once displayName, tasteTags and homeRegionId are set and the terms accepted.',
    }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User', description: "The caller's own account. Never sent to another user." });
export type User = z.infer<typeof userSchema>;

export const userUpdateSchema = z
  .object({
    displayName: createTextSchema({ min: 2, max: 30 }).refine(
      (name) => !/\p{Cc}/u.test(name) && /[^\p{Default_Ignorable_Code_Point}\s]/u.test(name),
      describeRule('Expected one line with a visible character', {
        en: 'Enter a name that others can read, on one line.',
        ko: '다른 사람이 읽을 수 있는 이름을 한 줄로 입력해 주세요.',
        ja: 'ほかの人が読める名前を1行で入力してください。',
      }),
    ),
    bio: createTextSchema({ max: 300 }).nullable(),
    avatarKey: mediaKeySchema.nullable(),
    language: languageSchema,
    tasteTags: createSetSchema(referenceIdSchema, { min: 3, max: 10 }),
    homeRegionId: referenceIdSchema,
    requiresFollowerApproval: z.boolean(),
    termsAccepted: z.literal(true),
    adultConfirmed: z
      .literal(true)
      .meta({ description: 'Records that the member declared to be 18 or over. No operation requires it.' }),
    lastLat: latitudeSchema.nullable(),
    lastLng: longitudeSchema.nullable(),
  })
  .partial()
  .refine(({ lastLat, lastLng }) => typeof lastLat === typeof lastLng, {
    path: ['lastLat'],
    error: 'lastLat and lastLng must be set or cleared together',
  })
  .meta({ id: 'UserUpdate' });
export type UserUpdate = z.infer<typeof userUpdateSchema>;
