import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { getDataFileUrl } from '../../data-files.js';
import { createNotFoundProblem } from '../../http/problem.js';
import { defineRoute } from '../../http/route.js';
import { categories } from './catalog.js';
import { categoryPageSchema } from './schemas.js';

export const categoryRoutes = [
  defineRoute({
    operationId: 'listCategories',
    summary: 'List every place category in display order',
    method: 'get',
    path: '/categories',
    access: 'visitor',
    response: categoryPageSchema,
    handler: () => ({ items: categories, nextCursor: null }),
  }),
  defineRoute({
    operationId: 'getCategoryArtwork',
    summary: "Download a category's illustration, for web pages",
    method: 'get',
    path: '/categories/:id/artwork',
    access: 'visitor',
    params: z.object({ id: z.string() }),
    contentType: 'image/webp',
    async handler({ params, response }) {
      const category = categories.find(({ id }) => id === params.id);
      if (!category) throw createNotFoundProblem('category');
      const image = await readFile(getDataFileUrl(`category-artwork/${category.id}.webp`));
      response.set('Cache-Control', 'public, max-age=604800').type('webp').send(image);
    },
  }),
];
