import type { Language } from '../../language.js';

/** `rules` is the built-in translator; `model` is the operator's OpenAI-compatible endpoint. */
type TranslationOrigin = 'rules' | 'model';

interface Translation {
  text: string;
  origin: TranslationOrigin;
}

export const DIETS = ['vegetarian', 'vegan', 'halal'] as const;

/** A search query split into its parts. The values are search terms, never results. */
interface ParsedQuery {
  dishWords: string[];
  area: string | null;
  diet: (typeof DIETS)[number] | null;
  nameWords: string[];
}

export interface Translator {
  /** The origin of a successful `translate` call. A cached translation with another origin can be replaced. */
  readonly preferredOrigin: TranslationOrigin;
  /**
   * Translates a place name. When the model fails, the result has the origin `rules`.
   * `countryCode` (ISO 3166-1 alpha-2) selects the language of a name that has only Han characters.
   */
  translate(name: string, language: Language, countryCode?: string): Promise<Translation>;
  /** Defined only with a model. Resolves to null when the model fails. */
  parseQuery?: (query: string) => Promise<ParsedQuery | null>;
  /** Defined only with a model. Resolves to null when the model fails. */
  translateText?: (text: string, language: Language) => Promise<string | null>;
}
