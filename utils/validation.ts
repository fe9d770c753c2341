import { z } from 'zod';

import { i18n } from '@/locales';

import { formatNumber } from './format';

interface TextLimits {
  minLength?: number;
  maxLength: number;
}

/** Trimmed text within limits from `api/limits.ts`. Like the server's, zod's lengths count code points. */
export function createTextSchema({ minLength = 0, maxLength }: TextLimits): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength, {
      error: () =>
        minLength === 1
          ? i18n.t('common.validation.required')
          : i18n.t('common.validation.tooShort', { minLength }),
    })
    .max(maxLength, {
      error: () => i18n.t('common.validation.tooLong', { maxLength: formatNumber(maxLength) }),
    });
}
