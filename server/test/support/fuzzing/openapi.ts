import { readFileSync } from 'node:fs';
import { Ajv2020 } from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';

const document = JSON.parse(readFileSync(new URL('../../../openapi.json', import.meta.url), 'utf8'));
const ajv = addFormats(new Ajv2020({ strict: false })).addSchema(document, 'openapi');

export function resolveSchema(schema) {
  return schema.$ref ? document.components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

function createParameterSchema(parameters, location: string) {
  const selected = parameters.filter((parameter) => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(selected.map(({ name, schema }) => [name, schema])),
    required: selected.filter(({ required }) => required).map(({ name }) => name),
  };
}

/** Every operation. `inputSchema` describes its request as `{path, query, body}`. */
export const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { parameters = [], requestBody, responses }]) => {
    const body = requestBody?.content['application/json']?.schema;
    const properties = {
      path: createParameterSchema(parameters, 'path'),
      query: createParameterSchema(parameters, 'query'),
      ...(body && { body }),
    };
    return {
      method,
      path,
      responses,
      isUpload: Boolean(requestBody?.content['multipart/form-data']),
      inputSchema: { type: 'object', properties, required: Object.keys(properties) },
    };
  }),
);

export type Operation = (typeof operations)[number];

/** Describes how the response departs from the OpenAPI document, if it does. */
export function findViolation({ method, path, responses }: Operation, { status, mediaType, body }) {
  if (status >= 500) return `Status ${status}`;
  const statusKey = status >= 400 ? 'default' : status;
  if (!responses[statusKey]) return `Undeclared status ${status}`;
  const { content } = responses[statusKey];
  if (!content) return mediaType && `Undeclared body for status ${status}`;
  if (!content[mediaType]) return `Undeclared media type ${mediaType} for status ${status}`;
  if (content[mediaType].schema.format === 'binary') return undefined;

  const pointer = ['paths', path, method, 'responses', statusKey, 'content', mediaType, 'schema']
    .map((segment) => encodeURIComponent(String(segment).replaceAll('/', '~1')))
    .join('/');
  return ajv.validate(`openapi#/${pointer}`, body) ? undefined : ajv.errorsText();
}
