import { z } from 'zod';
import { readDataTable } from '../../data-files.js';
import { labelMapSchema } from '../../language.js';
import { isDiscoveryCountry } from './discovery.js';
import { aliasesSchema } from './names.js';
import type { Region } from './schemas.js';

const countryRows = readDataTable('regions/countries.tsv', labelMapSchema.extend({ code: z.string() }));
const regionRows = readDataTable(
  'regions/regions.tsv',
  labelMapSchema.extend({
    id: z.string(),
    lat: z.coerce.number(),
    lng: z.coerce.number(),
    aliases: aliasesSchema,
  }),
);

const countryNamesByCode = new Map(countryRows.map(({ code, ...names }) => [code, names]));

/** Every region, with the other names that it goes by: official forms and main cities. */
export const regionEntries = regionRows.map(({ id, lat, lng, aliases, ...names }) => {
  const countryCode = id.slice(0, 2);
  const countryNames = countryNamesByCode.get(countryCode);
  if (!countryNames) throw new Error(`countries.tsv has no row for region ${id}`);
  const supportedForDiscovery = isDiscoveryCountry(countryCode);
  const region: Region = { id, countryCode, names, countryNames, lat, lng, supportedForDiscovery };
  return { region, aliases };
});

const regionsById = new Map(regionEntries.map(({ region }) => [region.id, region]));

/** For an id that is known to exist, such as a foreign key. */
export function getRegion(id: string): Region {
  const region = regionsById.get(id);
  if (!region) throw new Error(`Unknown region id: ${id}`);
  return region;
}
