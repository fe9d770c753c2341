import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { limits } from '@/api/limits';
import { useTags } from '@/api/reference';
import type { Schemas } from '@/api/types';
import { getDefaultStart, scheduleFieldSchemas } from '@/components/schedule/scheduleFields';
import { languages } from '@/constants/languages';
import { useLanguage } from '@/hooks/useLanguage';
import { createTextSchema } from '@/utils/validation';

const meetupFormSchema = z.object({
  ...scheduleFieldSchemas,
  seats: z.number(),
  language: z.enum(languages),
  tagIds: z.array(z.string()),
  note: createTextSchema(limits.MeetupInput.note),
});

interface MeetupFormState {
  form: UseFormReturn<z.input<typeof meetupFormSchema>, unknown, z.output<typeof meetupFormSchema>>;
  /** Tags the meetup with what `place` serves, unless the host has picked tags. */
  suggestTags: (place: Schemas['Place']) => void;
}

export function useMeetupForm(initialPlace: Schemas['Place'] | undefined): MeetupFormState {
  const language = useLanguage();
  const { data: tags = [] } = useTags();
  // Tags are half of the match score, so a meetup without any ranks last for everyone.
  const listPlaceTagIds = ({ categoryIds }: Schemas['Place']): string[] =>
    categoryIds
      .filter((id) => tags.some((tag) => tag.id === id))
      .slice(0, limits.MeetupInput.tagIds.maxItems);

  const form = useForm({
    resolver: zodResolver(meetupFormSchema),
    defaultValues: {
      place: initialPlace ?? null,
      startsAt: getDefaultStart(),
      seats: 4,
      language,
      tagIds: initialPlace ? listPlaceTagIds(initialPlace) : [],
      note: '',
    },
  });

  function suggestTags(place: Schemas['Place']): void {
    if (!form.getFieldState('tagIds').isDirty)
      form.resetField('tagIds', { defaultValue: listPlaceTagIds(place) });
  }

  return { form, suggestTags };
}
