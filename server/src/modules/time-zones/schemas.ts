import { z } from 'zod';
import { timestampSchema } from '../../http/schemas.js';
import { labelMapSchema } from '../../language.js';

export const timeZoneSchema = z
  .object({
    id: z.string().meta({ description: 'An IANA name, such as `Asia/Seoul`.' }),
    labels: labelMapSchema,
    utcOffsetMinutes: z.int(),
  })
  .meta({ id: 'TimeZone', description: "A place's time zone, with its offset at one instant." });
export type TimeZone = z.infer<typeof timeZoneSchema>;

export const timeZoneRulesSchema = z
  .object({
    ...timeZoneSchema.shape,
    transitions: z.array(z.object({ at: timestampSchema, utcOffsetMinutes: z.int() })),
  })
  .meta({ id: 'TimeZoneRules', description: 'The current offset, and each change within a year, in order.' });
export type TimeZoneRules = z.infer<typeof timeZoneRulesSchema>;
