import { z } from 'zod';

export const LANGUAGES = ['en', 'ko', 'ja'] as const;
export const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });
export type Language = z.infer<typeof languageSchema>;

/** One text in every supported language. */
export const labelMapSchema = z
  .object({ en: z.string(), ko: z.string(), ja: z.string() })
  .meta({ id: 'LabelMap' });
export type LabelMap = z.infer<typeof labelMapSchema>;
