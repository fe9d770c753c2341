import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.js';
import { labelMapSchema } from '../../language.js';

const categorySchema = z.object({ id: z.string(), labels: labelMapSchema }).meta({ id: 'Category' });
export type Category = z.infer<typeof categorySchema>;

export const categoryPageSchema = createPageSchema('CategoryPage', categorySchema);
