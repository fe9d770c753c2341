import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { type Operation, resolveSchema } from './openapi.js';

const randomNumbers = fc.sample(fc.noBias(fc.nat()), {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: 10_007,
});
let drawCount = 0;

function pickItem<Item>(items: Item[]): Item {
  drawCount += 1;
  return items[randomNumbers[drawCount % randomNumbers.length] % items.length];
}

const RESOURCE_ALIASES = { author: 'user', owner: 'user', avatar: 'photo', media: 'photo', key: 'photo' };

/** `photoKeys`, `homeRegionId` and `bookmark-imports` give `photo`, `region` and `import`. */
function getResourceName(name: string): string {
  const lastWord = name
    .replace(/(Id|Key)s?$/, '')
    .split(/-|(?=[A-Z])/)
    .at(-1);
  const singular = lastWord.toLowerCase().replace(/ies$/, 'y').replace(/s$/, '');
  return RESOURCE_ALIASES[singular] ?? singular;
}

const identifiersByResource = new Map<string, Set<string>>();

/** Records the ids, keys and tokens in a response about `name`, for later requests to use. */
export function collectIdentifiers(name: string, value: unknown): void {
  if (typeof value === 'string') {
    const resource = getResourceName(name);
    identifiersByResource.set(resource, (identifiersByResource.get(resource) ?? new Set()).add(value));
  } else if (Array.isArray(value)) {
    for (const item of value) collectIdentifiers(name, item);
  } else if (value instanceof Object) {
    for (const [field, child] of Object.entries(value)) {
      if (field === 'id' || field === 'items') collectIdentifiers(name, child);
      else if (/^key$|^token$|Ids?$/.test(field)) collectIdentifiers(field, child);
    }
  }
}

/** Early identifiers are those of the test's own content, so they are picked as often as all others. */
function pickIdentifier(name: string): string | undefined {
  const identifiers = [...(identifiersByResource.get(getResourceName(name)) ?? [])];
  return identifiers.length > 0 ? pickItem(pickItem([identifiers.slice(0, 4), identifiers])) : undefined;
}

const SAMPLE_NUMBERS = { lat: 37.5636, lng: 126.985, lastLat: 37.5636, lastLng: 126.985, radius: 1000 };
const SAMPLE_STRINGS = {
  email: 'diner@example.com',
  date: '2027-01-09',
  'date-time': '2027-01-12T10:00:00.000Z',
};

function createString(name: string, { format, pattern }): string {
  if (format === 'uuid' && name === 'id') return randomUUID();
  if (format === 'uuid') return pickIdentifier(name) ?? pickIdentifier(pickItem(['post', 'user', 'place']));
  const identifier = pattern || name === 'token' ? pickIdentifier(name) : undefined;
  return SAMPLE_STRINGS[format] ?? identifier ?? pickItem(['noodles', '명동교자', 'ラーメン', '2027-01']);
}

function createValue(name: string, unresolvedSchema, getFieldName: (field: string) => string) {
  const schema = resolveSchema(unresolvedSchema);
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) return createValue(name, pickItem(variants), getFieldName);
  if ('const' in schema) return schema.const;
  if (schema.enum) return pickItem(schema.enum);
  switch (pickItem([schema.type].flat())) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).filter(
        ([field]) => schema.required?.includes(field) || pickItem([true, false]),
      );
      return Object.fromEntries(
        fields.map(([field, fieldSchema]) => [
          field,
          createValue(name === 'path' ? getFieldName(field) : field, fieldSchema, getFieldName),
        ]),
      );
    }
    case 'array':
      return Array.from({ length: schema.minItems || 1 }, () =>
        createValue(name, schema.items, getFieldName),
      );
    case 'number':
    case 'integer':
      return SAMPLE_NUMBERS[name] ?? Math.max(schema.minimum ?? 1, 1);
    case 'boolean':
      return pickItem([true, false]);
    case 'null':
      return null;
    default:
      return createString(name, schema);
  }
}

/** An input that matches the operation's schemas, with identifiers from earlier responses. */
export function createValidInput({ path, inputSchema }: Operation) {
  const parentSegment = path.match(/([\w-]+)\/{id}/)?.[1];
  const input = createValue('input', inputSchema, (field) => (field === 'id' ? parentSegment : field));
  for (const name of ['cursor', 'since']) delete input.query[name];
  if ('lat' in input.query || 'lng' in input.query) {
    Object.assign(input.query, { lat: SAMPLE_NUMBERS.lat, lng: SAMPLE_NUMBERS.lng });
  }
  return input;
}
