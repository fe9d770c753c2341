/** Writes `api/schema.ts` (types) and `api/limits.ts` (length and range limits) from the server's OpenAPI file. */
import { readFile, writeFile } from 'node:fs/promises';

import openapiTS, { astToString, type OpenAPI3 } from 'openapi-typescript';

const HEADER = '// Generated from server/openapi.json by `npm run api:generate`. Do not edit.\n\n';
const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'minItems', 'maxItems', 'minimum', 'maximum'];

interface JsonSchema {
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
  anyOf?: JsonSchema[];
}

function removeEmptyValues(entries: [string, object][]): object {
  return Object.fromEntries(entries.filter(([, value]) => Object.keys(value).length > 0));
}

function extractLimits(schema: JsonSchema): object {
  const ownLimits = Object.entries(schema).filter(
    ([keyword, value]) =>
      LIMIT_KEYWORDS.includes(keyword) && Math.abs(Number(value)) < Number.MAX_SAFE_INTEGER,
  );
  const children = Object.entries({ ...schema.properties, ...(schema.items && { items: schema.items }) });
  return Object.assign(
    Object.fromEntries(ownLimits),
    removeEmptyValues(children.map(([name, child]) => [name, extractLimits(child)])),
    ...(schema.anyOf ?? []).map(extractLimits),
  ) as object;
}

async function generateApiTypes(): Promise<void> {
  const document = JSON.parse(await readFile('server/openapi.json', 'utf8')) as OpenAPI3;
  const types = await openapiTS(document, { defaultNonNullable: false });
  await writeFile('api/schema.ts', HEADER + astToString(types));
  const limits = extractLimits({ properties: document.components?.schemas as Record<string, JsonSchema> });
  await writeFile(
    'api/limits.ts',
    `${HEADER}export const limits = ${JSON.stringify(limits, null, 2)} as const;\n`,
  );
}

void generateApiTypes();
