import { zodResolver } from '@hookform/resolvers/zod';
import { startOfTomorrow } from 'date-fns';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { limits } from '@/api/limits';
import type { Schemas } from '@/api/types';
import { languages } from '@/constants/languages';
import { useLanguage } from '@/hooks/useLanguage';
import { i18n } from '@/locales';
import { formatCalendarDate } from '@/utils/format';
import { createTextSchema } from '@/utils/validation';

/** The server checks how far ahead `startsAt` is, because the phone's clock may be wrong. */
const meetupFormSchema = z.object({
  place: z
    .custom<Schemas['Place'] | null>()
    .refine((place) => place !== null, { error: () => i18n.t('meetup.form.placeRequired') }),
  startsAt: z.object({ date: z.string(), time: z.string() }),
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
      startsAt: { date: formatCalendarDate(startOfTomorrow()), time: '19:00' },
      seats: 4,
      language,
      tagIds: [],
      note: '',
    },
  });
}
