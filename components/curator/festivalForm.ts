import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { limits } from '@/api/limits';
import type { Schemas } from '@/api/types';
import { createLabelMapSchema, EMPTY_LABELS } from '@/components/place-correction/LabelMapFields';
import { i18n } from '@/locales';
import type { Coordinate } from '@/utils/geo';
import { createTextSchema } from '@/utils/validation';

const dateSchema = z.iso.date({ error: () => i18n.t('curator.festivals.dateRequired') });

export const festivalFormSchema = z
  .object({
    names: createLabelMapSchema(limits.FestivalInput.names),
    description: createLabelMapSchema(limits.FestivalInput.description),
    categoryId: z.string(),
    address: createTextSchema(limits.FestivalInput.address),
    position: z
      .custom<Coordinate | null>()
      .pipe(
        z.object({ lat: z.number(), lng: z.number() }, { error: () => i18n.t('correction.map.required') }),
      ),
    startDate: dateSchema,
    endDate: dateSchema,
  })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ['endDate'],
    error: () => i18n.t('curator.festivals.dateOrder'),
  });

type FestivalValues = z.input<typeof festivalFormSchema>;
export type FestivalControl = Control<FestivalValues, unknown, z.output<typeof festivalFormSchema>>;

export function createFestivalValues(festival: Schemas['Festival'] | undefined): FestivalValues {
  if (!festival) {
    return {
      names: EMPTY_LABELS,
      description: EMPTY_LABELS,
      categoryId: 'street-food',
      address: '',
      position: null,
      startDate: '',
      endDate: '',
    };
  }
  const { names, description, categoryId, address, lat, lng, startDate, endDate } = festival;
  return { names, description, categoryId, address, position: { lat, lng }, startDate, endDate };
}
