import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { limits } from '@/api/limits';
import type { DraftPhoto, PostDraft } from '@/api/postDraft';
import type { Schemas } from '@/api/types';
import { visibilities } from '@/constants/visibility';
import { i18n } from '@/locales';
import { createTextSchema } from '@/utils/validation';

export const postLimits = limits.PostInput;

/** The controls enforce the maximum counts; the schema checks what typing or omission can break. */
export const postFormSchema = z.object({
  photos: z.array(z.custom<DraftPhoto>()),
  places: z
    .array(z.custom<Schemas['Place']>())
    .min(postLimits.places.minItems, { error: () => i18n.t('postEditor.places.required') }),
  rating: z.number().min(postLimits.rating.minimum, { error: () => i18n.t('postEditor.rating.required') }),
  dishes: z.array(z.string()),
  dishText: createTextSchema({ maxLength: postLimits.dishes.items.maxLength }),
  body: createTextSchema(postLimits.body),
  tagIds: z.array(z.string()),
  visitDate: z.string(),
  visibility: z.enum(visibilities),
});

export type PostFormValues = z.infer<typeof postFormSchema>;

export interface PostFieldProps {
  control: Control<PostFormValues>;
}

/** Ignores an empty or repeated name. */
export function addDish(dishes: string[], text: string): string[] {
  const dish = text.trim();
  return dish === '' || dishes.includes(dish) ? dishes : [...dishes, dish];
}

/** A dish that is typed but not yet added is saved too. */
export function createDraftFromForm({ dishText, ...values }: PostFormValues): PostDraft {
  return { ...values, dishes: addDish(values.dishes, dishText) };
}
