/** The ways in which a place can satisfy a structured query. */
import type { DietId } from '../places/schemas.js';
import { createNameMatcher, QUALITY } from './name-matcher.js';
import type { StructuredQuery } from './query-parser.js';
import { romanizeText } from './readings.js';
import type { Clause } from './retrieval.js';
import {
  formatAddressToken,
  formatConceptToken,
  formatDietToken,
  formatLocalityToken,
  formatPossibleConceptToken,
  quoteToken,
  removeLocalitySuffix,
  requireAll,
  requireAny,
  splitAddress,
} from './tokens.js';

const CONCEPT_QUALITY = 0.8;
/** The source's category lists the dish among others, or only the name claims the diet. */
const POSSIBLE_CONCEPT_QUALITY = 0.66;
const ADDRESS_QUALITY = 0.6;
/** Below a dish match, so that a far-away shop named Fluffy does not answer `fluffy pancakes`. */
const NAME_WITHOUT_DISH_QUALITY = 0.69;
/** Applied when one of the words is matched as a locality. */
const PARTIAL_FACTOR = 0.8;
const MAX_ADDRESS_WORD_COUNT = 12;

function combineQueries(queries: (string | undefined)[]): string | undefined {
  const definedQueries = queries.filter((query) => query !== undefined);
  return definedQueries.length > 0 ? requireAll(definedQueries) : undefined;
}

function buildConceptQuery({ conceptGroups }: StructuredQuery, formatTokens: ((id: string) => string)[]) {
  return combineQueries(
    conceptGroups.map((group) =>
      requireAny(group.flatMap(({ id }) => formatTokens.map((formatToken) => quoteToken(formatToken(id))))),
    ),
  );
}

function buildDietQuery(diet: DietId | undefined, formatToken = formatDietToken): string | undefined {
  return diet && quoteToken(formatToken(diet));
}

/** Each word is part of the address as written, or a locality in any script. */
export function buildAddressQuery(text: string): string | undefined {
  return combineQueries(
    splitAddress(text)
      .slice(0, MAX_ADDRESS_WORD_COUNT)
      .map((word) => {
        const stem = removeLocalitySuffix(word);
        const reading = romanizeText(stem);
        const tokens = [formatAddressToken(word), formatAddressToken(stem)];
        if (/^[a-z ]{5,}$/.test(reading)) tokens.push(formatLocalityToken(reading));
        return requireAny([...new Set(tokens)].map(quoteToken));
      }),
  );
}

export function createAddressClauses(text: string, filterQuery?: string): Clause[] {
  const addressQuery = buildAddressQuery(text);
  if (!addressQuery) return [];
  return [{ tsquery: combineQueries([addressQuery, filterQuery]), getQuality: () => ADDRESS_QUALITY }];
}

function createNameClause(words: string[], filterQuery: string | undefined, factor = 1): Clause {
  const matcher = createNameMatcher(words.join(' '));
  return {
    tsquery: combineQueries([matcher.tsquery, filterQuery]),
    getQuality: (candidate) => matcher.getQuality(candidate) * factor,
  };
}

/** `Ichiran ramen`: the data may not say what a shop serves. Only its whole name can make up for the dish. */
function createNameWithoutDishClause(words: string[], dietQuery: string | undefined): Clause {
  const matcher = createNameMatcher(words.join(' '));
  return {
    tsquery: combineQueries([matcher.exactTsquery, dietQuery]),
    getQuality: (candidate) => Math.min(matcher.getQuality(candidate), NAME_WITHOUT_DISH_QUALITY),
    isSecondary: true,
  };
}

/** `starbucks mangwon`, `망원동 스타벅스`: a locality that the gazetteer lacks, beside a name. */
function createNameInLocalityClauses(words: string[], filterQuery: string | undefined): Clause[] {
  if (words.length < 2) return [];
  return [0, words.length - 1].flatMap((index) => {
    const addressQuery = buildAddressQuery(words[index] ?? '');
    if (!addressQuery) return [];
    return createNameClause(
      words.toSpliced(index, 1),
      combineQueries([addressQuery, filterQuery]),
      PARTIAL_FACTOR,
    );
  });
}

export function createStructuredClauses(query: StructuredQuery): Clause[] {
  const { words, diet } = query;
  const dietQuery = buildDietQuery(diet);
  const certainQuery = buildConceptQuery(query, [formatConceptToken]);
  const possibleQuery = buildConceptQuery(query, [formatConceptToken, formatPossibleConceptToken]);
  const filterQuery = combineQueries([possibleQuery, dietQuery]);

  if (words.length > 0) {
    return [
      createNameClause(words, filterQuery),
      ...(possibleQuery ? [createNameWithoutDishClause(words, dietQuery)] : []),
      ...createAddressClauses(words.join(' '), filterQuery),
      ...createNameInLocalityClauses(words, filterQuery),
    ];
  }
  const certainClause = {
    tsquery: combineQueries([certainQuery, dietQuery]),
    getQuality: () => CONCEPT_QUALITY,
    isConcept: true,
  };
  if (!filterQuery) return [certainClause];
  const possibleDietQuery =
    dietQuery && requireAny([dietQuery, buildDietQuery(diet, formatConceptToken) ?? '']);
  return [
    certainClause,
    {
      tsquery: combineQueries([possibleQuery, possibleDietQuery]),
      getQuality: () => POSSIBLE_CONCEPT_QUALITY,
      isSecondary: true,
    },
  ];
}

/** A name that contains a one-word query where the glossary reads it differently: 김밥 in 충무김밥집. */
export function createSubstringClause(text: string): Clause {
  const matcher = createNameMatcher(text);
  return {
    tsquery: matcher.literalTsquery,
    getQuality: (candidate) => Math.min(matcher.getLiteralQuality(candidate), QUALITY.substring),
    isSecondary: true,
  };
}
