import type { Language } from '@/constants/languages';

type LabelMap = Partial<Record<Language, string>>;

/** English is the fallback for a missing label. */
export function getLabel(labels: LabelMap, language: Language): string {
  return labels[language] || labels.en || '';
}

export interface NamedPlace {
  nameOriginal: string;
  nameTranslations: LabelMap;
}

/** Undefined when the original name is already in `language`. */
export function getNameTranslation(place: NamedPlace, language: Language): string | undefined {
  const translation = place.nameTranslations[language];
  return translation === place.nameOriginal ? undefined : translation;
}

/** "original · translation" as plain text, for accessibility labels, titles and messages. */
export function formatNamePair(place: NamedPlace, language: Language): string {
  const translation = getNameTranslation(place, language);
  return translation ? `${place.nameOriginal} · ${translation}` : place.nameOriginal;
}

interface LocatedPlace {
  region: { names: LabelMap } | null;
  district?: LabelMap | null;
}

/** "Jung-gu, Seoul". Korean and Japanese put the larger area first. */
export function formatArea({ region, district }: LocatedPlace, language: Language): string {
  const areas = [region?.names, district].flatMap((names) => (names ? [getLabel(names, language)] : []));
  const distinctAreas = [...new Set(areas)];
  return language === 'en' ? distinctAreas.reverse().join(', ') : distinctAreas.join(' ');
}
