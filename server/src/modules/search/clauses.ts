/** The ways in which a place can satisfy a structured query. */
import { mentionsOtherDish } from './concepts.js';
import { getOriginalName } from './document.js';
import { createNameMatcher, QUALITY } from './name-matcher.js';
import type { StructuredQuery } from './query-parser.js';
import { romanizeText } from './readings.js';
import type { Candidate } from './repository.js';
import type { Clause } from './scopes.js';
import { requireAll, requireAny, type TokenQuery } from './token-query.js';
import {
  formatAddressToken,
  formatConceptToken,
  formatDietToken,
  formatLocalityToken,
  formatPossibleConceptToken,
  removeLocalitySuffix,
  splitAddress,
} from './tokens.js';

const CONCEPT_QUALITY = 0.8;
/** The source's category lists the dish among others, or only the name claims the diet. */
const POSSIBLE_CONCEPT_QUALITY = 0.66;
const ADDRESS_QUALITY = 0.6;
/** Below a dish match, so that a far-away shop named Jiggly does not answer `jiggly pancakes`. */
const NAME_WITHOUT_DISH_QUALITY = 0.69;
/** Applied when one of the words is matched as a locality. */
const PARTIAL_FACTOR = 0.8;
const MAX_ADDRESS_WORD_COUNT = 12;

function combineQueries(queries: (TokenQuery | undefined)[]): TokenQuery | undefined {
  const definedQueries = queries.filter((query) => query !== undefined);
  return definedQueries.length > 0 ? requireAll(definedQueries) : undefined;
}

function buildConceptQuery({ conceptGroups }: StructuredQuery, formatTokens: ((id: string) => string)[]) {
  return combineQueries(
    conceptGroups.map((group) =>
      requireAny(group.flatMap(({ id }) => formatTokens.map((formatToken) => formatToken(id)))),
    ),
  );
}

/** Each word is part of the address as written, or a locality in any script. */
function buildAddressQuery(text: string): TokenQuery | undefined {
  return combineQueries(
    splitAddress(text)
      .slice(0, MAX_ADDRESS_WORD_COUNT)
      .map((word) => {
        const stem = removeLocalitySuffix(word);
        const reading = romanizeText(stem);
        const tokens = [formatAddressToken(word), formatAddressToken(stem)];
        if (/^[a-z ]{5,}$/.test(reading)) tokens.push(formatLocalityToken(reading));
        return requireAny(tokens);
      }),
  );
}

export function createAddressClauses(text: string, filterQuery?: TokenQuery): Clause[] {
  const addressQuery = buildAddressQuery(text);
  if (!addressQuery) return [];
  return [{ query: combineQueries([addressQuery, filterQuery]), getQuality: () => ADDRESS_QUALITY }];
}

function createNameClause(words: string[], filterQuery: TokenQuery | undefined, factor = 1): Clause {
  const matcher = createNameMatcher(words.join(' '));
  return {
    query: combineQueries([matcher.query, filterQuery]),
    getQuality: (candidate) => matcher.getQuality(candidate) * factor,
  };
}

/** `Ichiran ramen`: the data may not say what a shop serves. Only its name or a branch's can make up for the dish. */
function createNameWithoutDishClause({ words, conceptGroups, diet }: StructuredQuery): Clause {
  const { exactQuery, literalQuery, getQuality } = createNameMatcher(words.join(' '));
  const isNamed = (candidate: Candidate) =>
    getQuality(candidate) >= QUALITY.qualifiedSound &&
    !mentionsOtherDish(getOriginalName(candidate), conceptGroups.flat());
  return {
    query: combineQueries([requireAny([exactQuery, literalQuery]), diet && formatDietToken(diet)]),
    getQuality: (candidate) => (isNamed(candidate) ? NAME_WITHOUT_DISH_QUALITY : 0),
    isSecondary: true,
    isExactName: true,
  };
}

/** `starbucks mangwon`, `망원동 스타벅스`: a locality that the gazetteer lacks, beside a name. */
function createNameInLocalityClauses(words: string[], filterQuery: TokenQuery | undefined): Clause[] {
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

/** The places that have only weak evidence for one of the concepts, or for the diet. */
function createPossibleClause(
  { conceptGroups, diet }: StructuredQuery,
  conceptQuery: TokenQuery | undefined,
): Clause {
  const dietNameTokens = diet ? [formatConceptToken(diet)] : [];
  const weakTokens = [
    ...conceptGroups.flat().map(({ id }) => formatPossibleConceptToken(id)),
    ...dietNameTokens,
  ];
  const dietQuery = diet && requireAny([formatDietToken(diet), ...dietNameTokens]);
  const hasOneCriterion = conceptGroups.length + dietNameTokens.length === 1;
  return {
    query: combineQueries([requireAny(weakTokens), ...(hasOneCriterion ? [] : [conceptQuery, dietQuery])]),
    getQuality: () => POSSIBLE_CONCEPT_QUALITY,
    isSecondary: true,
  };
}

export function createStructuredClauses(query: StructuredQuery): Clause[] {
  const { words, diet } = query;
  const dietQuery = diet && formatDietToken(diet);
  const certainQuery = buildConceptQuery(query, [formatConceptToken]);
  const possibleQuery = buildConceptQuery(query, [formatConceptToken, formatPossibleConceptToken]);
  const filterQuery = combineQueries([possibleQuery, dietQuery]);

  if (words.length > 0) {
    return [
      createNameClause(words, filterQuery),
      ...(possibleQuery ? [createNameWithoutDishClause(query)] : []),
      ...createAddressClauses(words.join(' '), filterQuery),
      ...createNameInLocalityClauses(words, filterQuery),
    ];
  }
  const certainClause = {
    query: combineQueries([certainQuery, dietQuery]),
    getQuality: () => CONCEPT_QUALITY,
  };
  return filterQuery ? [certainClause, createPossibleClause(query, possibleQuery)] : [certainClause];
}

/** A name that contains a one-word query where the glossary reads it differently: 김밥 in 충무김밥집. */
export function createSubstringClause(text: string): Clause {
  const { literalQuery, getLiteralQuality } = createNameMatcher(text);
  return {
    query: literalQuery,
    getQuality: (candidate) => Math.min(getLiteralQuality(candidate), QUALITY.substring),
    isSecondary: true,
  };
}
