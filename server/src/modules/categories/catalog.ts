import { z } from 'zod';
import { readDataTable } from '../../data-files.js';
import { labelMapSchema } from '../../language.js';
import type { Category } from './schemas.js';

const categoryRowSchema = labelMapSchema.extend({ id: z.string() });

/** Every category, in display order. */
export const categories: Category[] = readDataTable('categories.tsv', categoryRowSchema).map(
  ({ id, ...labels }) => ({
    id,
    labels,
  }),
);
