import { z } from 'zod';

import { limits } from '@/api/limits';
import type { Schemas } from '@/api/types';
import { languages } from '@/constants/languages';
import { getDistanceM } from '@/utils/geo';
import { createTextSchema } from '@/utils/validation';

import { createLabelMapSchema, EMPTY_LABELS } from './LabelMapFields';

export const correctionFormSchema = z.object({
  nameOriginal: createTextSchema(limits.PlaceCorrection.nameOriginal),
  nameTranslations: createLabelMapSchema(limits.PlaceCorrection.nameTranslations),
  position: z.object({ lat: z.number(), lng: z.number() }),
  isClosed: z.boolean(),
  note: createTextSchema(limits.PlaceSuggestionInput.note),
});

type CorrectionValues = z.infer<typeof correctionFormSchema>;

export function createCorrectionValues({
  nameOriginal,
  nameTranslations,
  lat,
  lng,
  isClosed,
}: Schemas['Place']): CorrectionValues {
  return {
    nameOriginal,
    nameTranslations: { ...EMPTY_LABELS, ...nameTranslations },
    position: { lat, lng },
    isClosed,
    note: '',
  };
}

/** Only the changed fields, because imports no longer update a corrected one. Undefined when none changed. */
export function buildCorrection(
  initial: CorrectionValues,
  edited: CorrectionValues,
): Schemas['PlaceCorrection'] | undefined {
  const { nameOriginal, position, isClosed } = edited;
  const translations = languages
    .filter((language) => edited.nameTranslations[language] !== initial.nameTranslations[language])
    .map((language) => [language, edited.nameTranslations[language]] as const);
  const correction = {
    ...(nameOriginal !== initial.nameOriginal && { nameOriginal }),
    ...(translations.length > 0 && { nameTranslations: Object.fromEntries(translations) }),
    ...(getDistanceM(position, initial.position) > 0 && { position }),
    ...(isClosed !== initial.isClosed && { isClosed }),
  };
  return Object.keys(correction).length > 0 ? correction : undefined;
}
