import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { limits } from '@/api/limits';
import type { StoryDraft } from '@/api/stories';
import type { Schemas } from '@/api/types';
import { createTextSchema } from '@/utils/validation';

const storyFormSchema = z.object({
  id: z.string(),
  title: createTextSchema(limits.StoryInput.title),
  body: createTextSchema(limits.StoryInput.body),
  places: z.array(z.custom<Schemas['Place']>()),
});

export type StoryForm = UseFormReturn<StoryDraft>;

export function useStoryForm({ id, title, body, places }: StoryDraft): StoryForm {
  return useForm({ resolver: zodResolver(storyFormSchema), defaultValues: { id, title, body, places } });
}

export function isDraftEmpty({ title, body, places }: StoryDraft): boolean {
  return title.trim() === '' && body.trim() === '' && places.length === 0;
}
