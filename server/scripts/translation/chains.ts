import { z } from 'zod';
import { detectNameLanguage } from '../../src/modules/translation/scripts.js';
import { readJsonFile } from './read-json-file.js';

const FOOD_CATEGORY =
  /^brands\/(amenity\/(restaurant|cafe|fast_food|bar|pub|ice_cream)|shop\/(bakery|confectionery|pastry|coffee|tea|deli|convenience))$/;

const indexSchema = z.object({
  nsi: z.record(
    z.string(),
    z.object({ items: z.array(z.object({ tags: z.record(z.string(), z.string()) })) }),
  ),
});

/** Builds the rows of chains.tsv from name-suggestion-index: food brands with a Korean, Japanese or Thai name. */
export function buildChainRows(indexPath: string) {
  const items = Object.entries(readJsonFile(indexPath, indexSchema).nsi)
    .filter(([category]) => FOOD_CATEGORY.test(category))
    .flatMap(([, { items }]) => items);
  const chains = new Map<string, { spellings: Set<string>; ko: string; ja: string }>();
  for (const { tags } of items) {
    const getName = (language: string) => tags[`name:${language}`] ?? tags[`brand:${language}`] ?? '';
    const en = getName('en').replace(/[āīūēō]/gi, (vowel) => vowel.normalize('NFD').charAt(0));
    const spellings = ['ko', 'ja', 'th']
      .map(getName)
      .filter((spelling) => detectNameLanguage(spelling) !== 'latin' && !spelling.endsWith('점'));
    if (!en || detectNameLanguage(en) !== 'latin' || spellings.length === 0) continue;
    const chain = chains.get(en) ?? { spellings: new Set(), ko: '', ja: '' };
    spellings.forEach((spelling) => chain.spellings.add(spelling));
    chains.set(en, {
      spellings: chain.spellings,
      ko: chain.ko || getName('ko'),
      ja: chain.ja || getName('ja'),
    });
  }
  // The lexicon keeps the last row with a given spelling, and the index lists the main brand first.
  return [...chains].toReversed().map(([en, { spellings, ko, ja }]) => ({
    kind: 'chain',
    spellings: [...spellings].join('|'),
    en,
    ko,
    ja,
  }));
}
