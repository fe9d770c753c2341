import type { LabelMap, Language } from '../../language.js';

interface PlaceNames {
  nameOriginal: string;
  nameTranslations: Partial<LabelMap>;
}

/** "original · translation", or the original alone when there is no different translation. */
export function formatNamePair({ nameOriginal, nameTranslations }: PlaceNames, language: Language): string {
  return [...new Set([nameOriginal, nameTranslations[language] ?? nameOriginal])].join(' · ');
}
