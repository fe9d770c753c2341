import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.js';
import { labelMapSchema } from '../../language.js';

export const tagKindSchema = z.enum(['taste', 'cuisine', 'diet', 'occasion']).meta({ id: 'TagKind' });

export const tagSchema = z
  .object({ id: z.string(), kind: tagKindSchema, labels: labelMapSchema })
  .meta({ id: 'Tag' });
export type Tag = z.infer<typeof tagSchema>;

export const tagPageSchema = createPageSchema('TagPage', tagSchema);
