import { describe, expect, it } from 'vitest';
import { normalizeText, removeSpaces } from '../../text/normalize.js';
import { categories } from '../categories/catalog.js';
import { locateRegion } from '../regions/locator.js';
import { gazetteerEntries, glossaryEntries } from './index.js';
import { gazetteerRowSchema } from './schemas.js';

const COUNTRY_CODES = ['ID', 'JP', 'KR', 'MY', 'PH', 'SG', 'TH', 'VN'];
const HANGUL = /\p{sc=Hangul}/u;
const JAPANESE = /[\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Han}]/u;
const ACRONYM = /^[A-Z]+$/;

const SCRIPT_RULES = {
  en: (text) => /^[\p{sc=Latin}\d ,'-]+$/u.test(text),
  ko: (text) => ACRONYM.test(text) || (HANGUL.test(text) && !JAPANESE.test(text)),
  ja: (text) => ACRONYM.test(text) || (JAPANESE.test(text) && !HANGUL.test(text)),
};

function listWrongScripts(labelMaps) {
  return labelMaps.flatMap((labels) =>
    Object.entries(labels).filter(([language, text]) => !SCRIPT_RULES[language](text)),
  );
}

function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function listSpellingKeys({ names, localNames, aliases }) {
  return [...Object.values(names), ...localNames, ...aliases].map((spelling) =>
    removeSpaces(normalizeText(spelling)),
  );
}

describe.each([
  ['glossary', glossaryEntries],
  ['gazetteer', gazetteerEntries],
])('%s', (_name, entries) => {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));

  /** Stops at a repeated id, so that a cycle fails its test instead of overflowing the stack. */
  function listAncestorIds(id, ancestorIds = []) {
    const parentId = entriesById.get(id)?.parentId;
    if (parentId === undefined || ancestorIds.includes(parentId)) return ancestorIds;
    return listAncestorIds(parentId, [...ancestorIds, parentId]);
  }

  function areRelated(firstId, secondId) {
    return listAncestorIds(firstId).includes(secondId) || listAncestorIds(secondId).includes(firstId);
  }

  it('covers all eight countries', () => {
    const countryCodes = new Set(entries.flatMap(({ countryCode }) => countryCode ?? []));

    expect([...countryCodes].sort()).toEqual(COUNTRY_CODES);
  });

  it('gives each entry a unique id', () => {
    expect(listDuplicates(entries.map(({ id }) => id))).toEqual([]);
  });

  it('refers only to parents that exist', () => {
    expect(entries.filter(({ parentId }) => parentId && !entriesById.has(parentId))).toEqual([]);
  });

  it('has no entry that is its own ancestor', () => {
    expect(entries.filter(({ id }) => listAncestorIds(id).includes(id))).toEqual([]);
  });

  it('writes each name in the script of its language', () => {
    expect(listWrongScripts(entries.map(({ names }) => names))).toEqual([]);
  });

  it('shares a spelling only between an entry and its ancestors', () => {
    const idsByKey = new Map();
    const conflicts = [];
    for (const entry of entries) {
      for (const key of new Set(listSpellingKeys(entry))) {
        const earlierIds = idsByKey.get(key) ?? [];
        const unrelatedIds = earlierIds.filter((id) => !areRelated(id, entry.id));
        conflicts.push(...unrelatedIds.map((id) => `${key}: ${id}, ${entry.id}`));
        idsByKey.set(key, [...earlierIds, entry.id]);
      }
    }

    expect(conflicts).toEqual([]);
  });
});

describe('glossary entries', () => {
  it('refer only to categories that exist', () => {
    const categoryIds = new Set(categories.map(({ id }) => id));

    expect(glossaryEntries.filter(({ categoryId }) => !categoryIds.has(categoryId))).toEqual([]);
  });

  it('have each description in the script of its language', () => {
    expect(listWrongScripts(glossaryEntries.map(({ descriptions }) => descriptions))).toEqual([]);
  });

  it('do not share a cuisine tag', () => {
    expect(listDuplicates(glossaryEntries.flatMap(({ cuisineTags }) => cuisineTags))).toEqual([]);
  });

  it('include the three diets that places are tagged with', () => {
    const dietIds = glossaryEntries.filter(({ kind }) => kind === 'diet').map(({ id }) => id);

    expect(dietIds).toEqual(['vegetarian', 'vegan', 'halal']);
  });
});

describe('gazetteer entries', () => {
  const neighbourhoods = gazetteerEntries.filter(({ kind }) => kind === 'neighbourhood');
  const citiesById = new Map(
    gazetteerEntries.filter(({ kind }) => kind === 'city').map((city) => [city.id, city]),
  );

  it('lie in their own country', () => {
    const misplacedEntries = gazetteerEntries.filter(
      ({ lat, lng, countryCode }) => locateRegion(lat, lng).countryCode !== countryCode,
    );

    expect(misplacedEntries).toEqual([]);
  });

  it('put each neighbourhood in a city of the same country', () => {
    const orphanedEntries = neighbourhoods.filter(
      ({ parentId, countryCode }) => citiesById.get(parentId)?.countryCode !== countryCode,
    );

    expect(orphanedEntries).toEqual([]);
  });

  it('are rejected when a coordinate is empty, not read as zero', () => {
    const row = {
      id: 'hongdae',
      kind: 'neighbourhood',
      countryCode: 'KR',
      parentId: 'seoul',
      en: 'Hongdae',
      ko: '홍대',
      ja: '弘大',
      localNames: '홍대',
      aliases: '',
      lat: '',
      lng: '126.9225',
      radiusM: '1000',
    };

    const { error } = gazetteerRowSchema.safeParse(row);

    expect(error?.issues.map(({ path }) => path)).toEqual([['lat']]);
  });
});
