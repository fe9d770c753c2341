import type { LabelMap } from '../../language.js';
import { memoizeByText } from '../../text/memoize.js';
import { hasUnspacedScript, normalizeText } from '../../text/normalize.js';
import { buildPhoneticKey } from '../../text/phonetic-key.js';
import { findCuisineEntries } from '../places/cuisines.js';
import type { Position } from '../places/geometry.js';
import { getRegion } from '../regions/catalog.js';
import { translateByRules } from '../translation/index.js';
import { findConcepts, isDishId, listLineageIds } from './concepts.js';
import { listCellTokens } from './grid.js';
import { romanizeText } from './readings.js';
import { formatTsvector } from './token-query.js';
import {
  formatAddressToken,
  formatConceptToken,
  formatDietToken,
  formatExactKeyToken,
  formatExactNameToken,
  formatLocalityToken,
  formatPossibleConceptToken,
  listNameTokens,
  listPhoneticTokens,
  removeLocalitySuffix,
  splitAddress,
} from './tokens.js';

export interface IndexablePlace extends Position {
  nameOriginal: string;
  /** Only those that came with the place. A generated translation is no evidence of a dish. */
  nameTranslations: Partial<LabelMap>;
  alternateNames: string[];
  branch: string | null;
  address: string;
  regionId: string;
  district: LabelMap | null;
  localities: string[];
  categoryIds: string[];
  sourceCategory: string | null;
  cuisines: string[];
  diets: string[];
  postDishes?: string[];
  postDiets?: string[];
}

export interface SearchDocument {
  /** One a line: the original name first, then its variants. A dish of a post follows `DISH_MARKER`. */
  names: string;
  phoneticKeys: string;
  tokens: string;
}

export const DISH_MARKER = '+';

export function getOriginalName({ names }: Pick<SearchDocument, 'names'>): string {
  return names.split('\n', 1)[0] ?? '';
}

export function listNames({ names }: Pick<SearchDocument, 'names'>): string[] {
  return names.split('\n').filter((line) => !line.startsWith(DISH_MARKER));
}

const BRANCH_SUFFIX = /(?<=\S)\s*(?:[(（][^()（）]*[)）]|\s\S+[점店]|본점|本店)$/;
// An OpenStreetMap name often repeats itself in a second script: "一蘭 Ichiran", "明洞餃子 (Myeongdong Kyoja)".
const PARENTHESISED_NAME = /[(（]([^()（）]{3,})[)）]$/;

function listDistinct(values: string[]): string[] {
  return [...new Set(values)].filter((value) => value !== '');
}

function listGivenNames({ nameOriginal, nameTranslations, alternateNames }: IndexablePlace): string[] {
  return listDistinct([nameOriginal, ...Object.values(nameTranslations), ...alternateNames]);
}

// A few thousand branch names recur across all chains.
const getBranchTranslator = memoizeByText((countryCode) =>
  memoizeByText((branch) => translateByRules(branch, 'en', countryCode)),
);

function listNameVariants(place: IndexablePlace): string[] {
  const { nameOriginal, branch, regionId } = place;
  const { countryCode } = getRegion(regionId);
  const englishName = translateByRules(nameOriginal, 'en', countryCode);
  const branchNames = branch
    ? [`${nameOriginal} ${branch}`, `${englishName} ${getBranchTranslator(countryCode)(branch)}`]
    : [];
  const secondName = PARENTHESISED_NAME.exec(nameOriginal)?.[1] ?? '';
  const names = [...listGivenNames(place), englishName, ...branchNames];
  return listDistinct([
    ...names,
    ...names.map((name) => name.replace(BRANCH_SUFFIX, '')),
    hasUnspacedScript(secondName) === hasUnspacedScript(nameOriginal) ? '' : secondName,
  ]);
}

function listConceptTokens(place: IndexablePlace): string[] {
  const concepts = [
    ...[...listGivenNames(place), ...(place.postDishes ?? [])].flatMap(findConcepts),
    ...findCuisineEntries(place.cuisines),
  ];
  const labelConcepts = findConcepts(place.sourceCategory ?? '');
  const isLabelAmbiguous = place.sourceCategory?.includes('/');
  return [
    ...concepts.flatMap(listLineageIds).map(formatConceptToken),
    // The category `chicken` also holds dakgalbi, so it is weaker evidence of the dish than a name is.
    ...place.categoryIds.map((id) =>
      isDishId(id) ? formatPossibleConceptToken(id) : formatConceptToken(id),
    ),
    ...labelConcepts
      .flatMap(listLineageIds)
      .map(isLabelAmbiguous ? formatPossibleConceptToken : formatConceptToken),
  ];
}

function listDietTokens({ diets, postDiets = [] }: IndexablePlace): string[] {
  const dietIds = [...diets, ...postDiets];
  return [...dietIds, ...(dietIds.includes('vegan') ? ['vegetarian'] : [])].map(formatDietToken);
}

// Thousands of places share a locality, and reading one is slow.
const listLocalityTokens = memoizeByText((locality) =>
  splitAddress(locality).flatMap((word) => {
    const stem = removeLocalitySuffix(word);
    const reading = romanizeText(stem);
    return /^[a-z ]+$/.test(reading)
      ? [formatAddressToken(word), formatAddressToken(stem), formatLocalityToken(reading)]
      : [formatAddressToken(word), formatAddressToken(stem)];
  }),
);

export function buildSearchDocument(place: IndexablePlace): SearchDocument {
  const variants = listNameVariants(place);
  const names = listDistinct(variants.map(normalizeText));
  const dishes = listDistinct((place.postDishes ?? []).map(normalizeText));
  const keys = listDistinct(variants.map((variant) => buildPhoneticKey(romanizeText(variant))));
  const { district, localities } = place;
  const regionNames = Object.values(getRegion(place.regionId).names);
  const tokenLists = [
    ...[...names, ...dishes].map(listNameTokens),
    names.map(formatExactNameToken),
    ...keys.map(listPhoneticTokens),
    keys.map(formatExactKeyToken),
    listConceptTokens(place),
    listDietTokens(place),
    splitAddress(place.address).map(formatAddressToken),
    ...[...localities, ...Object.values(district ?? {}), ...regionNames].map(listLocalityTokens),
    listCellTokens(place),
  ];
  return {
    names: [...names, ...dishes.map((dish) => DISH_MARKER + dish)].join('\n'),
    phoneticKeys: keys.join('\n'),
    tokens: formatTsvector(tokenLists),
  };
}
