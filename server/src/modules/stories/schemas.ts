import { z } from 'zod';
import { clientIdSchema } from '../../http/client-id.js';
import { createPageSchema } from '../../http/pagination.js';
import { createSetSchema, createTextSchema, uuidSchema } from '../../http/schemas.js';
import { describeRule } from '../../http/validation.js';
import { photoSchema } from '../media/schemas.js';
import { placeSchema } from '../places/schemas.js';
import { publicationSchema } from '../publications/schemas.js';
import { findPhotoKeys } from './markdown.js';

const MAX_PHOTO_COUNT = 20;

export const storySchema = publicationSchema
  .extend({
    title: z.string(),
    body: z.string().meta({ description: 'Markdown.' }),
    excerpt: z.string().meta({ description: 'The start of `body` as plain text.' }),
    photos: z.array(photoSchema).meta({
      description: 'The photos of `body`, in order. A client shows no other image.',
    }),
    placeIds: z.array(z.uuid()),
    places: z.array(placeSchema).meta({ description: 'Leaves out a place that is no longer public.' }),
  })
  .meta({ id: 'Story' });
export type Story = z.infer<typeof storySchema>;

export const storyPageSchema = createPageSchema('StoryPage', storySchema);

const storyFields = {
  title: createTextSchema({ min: 1, max: 100 }),
  body: createTextSchema({ min: 1, max: 10_000 })
    .refine(
      (body) => findPhotoKeys(body).length <= MAX_PHOTO_COUNT,
      describeRule(`body has more than ${MAX_PHOTO_COUNT} photos`, {
        en: `A story can have up to ${MAX_PHOTO_COUNT} photos.`,
        ko: `스토리에는 사진을 ${MAX_PHOTO_COUNT}장까지 넣을 수 있어요.`,
        ja: `ストーリーに追加できる写真は${MAX_PHOTO_COUNT}枚までです。`,
      }),
    )
    .meta({
      description: `Markdown. \`![](/media/<key>)\` attaches one of up to ${MAX_PHOTO_COUNT} uploads.`,
    }),
  placeIds: createSetSchema(uuidSchema, { max: 10 }),
};

export const storyInputSchema = z
  .object({ id: clientIdSchema, ...storyFields })
  .partial({ placeIds: true })
  .meta({ id: 'StoryInput' });
export type StoryInput = z.infer<typeof storyInputSchema>;

export const storyUpdateSchema = z.object(storyFields).partial().meta({ id: 'StoryUpdate' });
export type StoryUpdate = z.infer<typeof storyUpdateSchema>;
