import { z } from 'zod';
import { readDataTable } from '../../data-files.js';
import { labelMapSchema, type LabelMap } from '../../language.js';
import { aliasesSchema, toNameKey } from './names.js';
import type { RecordTags } from './schemas.js';

const districtRowSchema = labelMapSchema.extend({ regionId: z.string(), aliases: aliasesSchema });

export const districtEntries = ['korea', 'japan', 'southeast-asia']
  .flatMap((tableName) => readDataTable(`regions/districts-${tableName}.tsv`, districtRowSchema))
  .map(({ regionId, aliases, ...labels }) => ({
    regionId,
    labels,
    names: [...Object.values(labels), ...aliases],
  }));

// Keyed by region as well, because names repeat: 고성군 is 高城郡 in Gangwon and 固城郡 in South Gyeongsang.
const labelsByKey = new Map(
  districtEntries.flatMap(({ regionId, labels, names }) =>
    names.map((name) => [`${regionId} ${toNameKey(name)}`, labels] as const),
  ),
);

const DISTRICT_TAGS = [
  'addr:district',
  'addr:district:en',
  'addr:county',
  'addr:suburb',
  'addr:city',
  'is_in:city',
  'addr:town',
];

/** The county before a Japanese town or village: 中頭郡 in 中頭郡北谷町. */
const JAPANESE_COUNTY = /^.+郡(?=.+[町村]$)/;

function listCandidateNames(tags: RecordTags): string[] {
  // A Korean address starts with the province and then the si, gun or gu.
  const addressWords = tags['addr:full']?.split(' ', 2).reverse() ?? [];
  const names = [...DISTRICT_TAGS.map((tag) => tags[tag] ?? ''), ...addressWords].filter(Boolean);
  return names.flatMap((name) =>
    JAPANESE_COUNTY.test(name) ? [name, name.replace(JAPANESE_COUNTY, '')] : [name],
  );
}

/**
 * Returns the district of `regionId` that a record's tags name: a Korean si, gun or gu, a Japanese
 * municipality, or a listed district in Southeast Asia. Returns null when they name none.
 */
export function resolveDistrict(tags: RecordTags, regionId: string): LabelMap | null {
  for (const name of listCandidateNames(tags)) {
    const labels = labelsByKey.get(`${regionId} ${toNameKey(name)}`);
    if (labels) return labels;
  }
  return null;
}
