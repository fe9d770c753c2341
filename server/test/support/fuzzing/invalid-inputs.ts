import { encodeCursor } from '../../../src/http/pagination.js';
import { type Operation, resolveSchema } from './openapi.js';

const UNKNOWN_ID = '3f0e8f5c-52c6-4f7b-9a55-0d1f6f1f2a10';
const TEXTS = ['a\0b', 'a\ud800b', '', `%_\\'"<&:*(`, '😀'.repeat(600)];
const NUMBERS = [-1, 0, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, 5e-324];
const STRINGS_BY_FORMAT = {
  uuid: [UNKNOWN_ID, 'a\0b'],
  date: ['0000-01-01', '9999-12-31', '2027-02-30'],
  'date-time': ['0000-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z', '2027-02-30T00:00:00.000Z'],
};

function listCursorKeyValues(key: unknown): unknown[] {
  return typeof key === 'number' ? NUMBERS : ['a\0b', ...STRINGS_BY_FORMAT['date-time'], '0000-01-01'];
}

/** Cursors of the most common shape, and `cursor` with each of its keys replaced in turn. */
function listCursors(cursor?: string): string[] {
  const keys = cursor ? JSON.parse(Buffer.from(cursor, 'base64url').toString()) : [];
  return [
    [STRINGS_BY_FORMAT['date-time'][0], UNKNOWN_ID],
    [Number.MAX_SAFE_INTEGER, UNKNOWN_ID],
    [Number.MAX_SAFE_INTEGER],
    ...keys.flatMap((key, index) => listCursorKeyValues(key).map((value) => keys.with(index, value))),
  ].map(encodeCursor);
}

function listScalarValues(schema): unknown[] {
  if (schema.enum || 'const' in schema || schema.type === 'boolean') return [];
  if (schema.type === 'number' || schema.type === 'integer') {
    return [...NUMBERS, ...[schema.minimum, schema.maximum].filter(Number.isFinite)];
  }
  return STRINGS_BY_FORMAT[schema.format] ?? (schema.pattern ? ['unknown', 'a\0b'] : TEXTS);
}

/** Copies of `value` in which one part has the wrong type or an extreme value. */
function listMutations(unresolvedSchema, value, cursors: string[]): unknown[] {
  const schema = resolveSchema(unresolvedSchema);
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) return variants.flatMap((variant) => listMutations(variant, value, cursors));
  if (schema.type === 'null') return [null];
  if (schema.type === 'array') {
    const [first, ...others] = value ?? [];
    const items = listMutations(schema.items, first, cursors);
    return ['a', [], Array(100).fill(first), ...items.map((item) => [item, ...others])];
  }
  if (schema.type !== 'object') return [['a', 'b'], ...listScalarValues(schema)];

  return Object.entries(schema.properties ?? {}).flatMap(([field, fieldSchema]) => {
    const isCursor = field === 'cursor' || field === 'since';
    const mutations = isCursor ? ['a\0b', ...cursors] : listMutations(fieldSchema, value?.[field], cursors);
    return mutations.map((mutation) => ({ ...value, [field]: mutation }));
  });
}

/** `cursor` is one that the operation returned. */
export function listInvalidInputs({ inputSchema }: Operation, validInput, cursor?: string) {
  const bodies = 'body' in validInput ? [undefined, null, [], {}] : [];
  return [
    ...listMutations(inputSchema, validInput, listCursors(cursor)),
    ...bodies.map((body) => ({ ...validInput, body })),
    // An empty path parameter would address another operation.
  ].filter(({ path }) => !Object.values(path).includes(''));
}
