import { z } from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';
import { problemSchema } from './problem.js';
import { getSuccessStatus, type Route } from './route.js';

const binarySchema = z.string().meta({ format: 'binary' });

const SECURITY: Record<Route['access'], ZodOpenApiOperationObject['security']> = {
  visitor: [{}, { session: [] }],
  member: [{ session: [] }],
  curator: [{ session: ['curator'] }],
};

function getRequestContent({ body, maxUploadBytes }: Route) {
  if (maxUploadBytes) return { 'multipart/form-data': { schema: z.object({ file: binarySchema }) } };
  return body && { 'application/json': { schema: body } };
}

function getResponseContent({ response, contentType }: Route) {
  if (contentType) return { [contentType]: { schema: binarySchema } };
  return response && { 'application/json': { schema: response } };
}

/** A web page also reports its errors as a page. */
function getErrorContent({ contentType }: Route) {
  return {
    'application/problem+json': { schema: problemSchema },
    ...(contentType === 'text/html' && { [contentType]: { schema: binarySchema } }),
  };
}

function createOperation(route: Route): ZodOpenApiOperationObject {
  const requestContent = getRequestContent(route);
  return {
    operationId: route.operationId,
    summary: route.summary,
    security: SECURITY[route.access],
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
    },
    requestBody: requestContent && { required: true, content: requestContent },
    responses: {
      [getSuccessStatus(route)]: { description: 'Success', content: getResponseContent(route) },
      default: { description: 'Problem', content: getErrorContent(route) },
    },
  };
}

/** `extraSchemas` are named schemas that no route uses, such as the WebSocket frames. */
export function createOpenApiDocument(routes: Route[], extraSchemas: Record<string, z.ZodType> = {}) {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: createOperation(route) };
  }
  return createDocument(
    {
      openapi: '3.1.0',
      info: { title: 'Platepin API', version: '1.0.0' },
      components: { schemas: extraSchemas, securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      paths,
    },
    {
      // A schema that both requests and responses use then keeps one component name.
      override: ({ jsonSchema }) => {
        if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
      },
    },
  );
}
