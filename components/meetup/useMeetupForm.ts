import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { limits } from '@/api/limits';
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

export function useMeetupForm(
  place: Schemas['Place'] | undefined,
): UseFormReturn<z.input<typeof meetupFormSchema>, unknown, z.output<typeof meetupFormSchema>> {
  const language = useLanguage();
  return useForm({
    resolver: zodResolver(meetupFormSchema),
    defaultValues: {
      place: place ?? null,
      startsAt: getDefaultStart(),
      seats: 4,
      language,
      tagIds: [],
      note: '',
    },
  });
}
