import type { GlossaryEntry } from '../glossary/index.js';
import type { StructuredQuery } from './query-parser.js';
import type { SearchResult } from './schemas.js';

type Interpretation = SearchResult['interpretation'];

function mapDishCard(entry: GlossaryEntry): Interpretation['dish'] {
  const { id, names, localNames, descriptions, categoryId, countryCode } = entry;
  const localName = countryCode ? (localNames[0] ?? null) : null;
  return { id, names, localName, descriptions, categoryId, countryCode };
}

export function mapInterpretation(
  query: StructuredQuery | undefined,
  correctedQuery: string | undefined,
): Interpretation {
  const concepts = query?.conceptGroups.flatMap((group) => group.slice(0, 1)) ?? [];
  const dish = concepts.findLast(({ kind }) => kind === 'dish') ?? concepts.at(-1);
  const area = query?.area;
  return {
    dish: dish ? mapDishCard(dish) : null,
    area: area
      ? { id: area.id, names: area.names, lat: area.lat, lng: area.lng, radiusM: area.radiusM }
      : null,
    diet: query?.diet ?? null,
    correctedQuery: correctedQuery ?? null,
  };
}
