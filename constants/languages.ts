export const languages = ['en', 'ko', 'ja'] as const;

export type Language = (typeof languages)[number];

/** Endonyms: a language is listed under its own name in every interface language. */
export const languageNames: Record<Language, string> = { en: 'English', ko: '한국어', ja: '日本語' };
