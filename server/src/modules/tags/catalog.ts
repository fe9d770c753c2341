import { z } from 'zod';
import { readDataTable } from '../../data-files.js';
import { labelMapSchema } from '../../language.js';
import { tagKindSchema, type Tag } from './schemas.js';

const tagRowSchema = labelMapSchema.extend({ id: z.string(), kind: tagKindSchema });

/** Every tag, in display order. */
export const tags: Tag[] = readDataTable('tags.tsv', tagRowSchema).map(({ id, kind, ...labels }) => ({
  id,
  kind,
  labels,
}));
