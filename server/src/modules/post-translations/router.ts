import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { languageSchema } from '../../language.js';
import { translatePostBody } from './service.js';

export const postTranslationRoutes = [
  defineRoute({
    operationId: 'getCapabilities',
    summary: 'List the optional features that this server is configured for',
    method: 'get',
    path: '/capabilities',
    access: 'member',
    response: z.object({ textTranslation: z.boolean() }).meta({ id: 'Capabilities' }),
    handler: (_input, { translator }) => ({ textTranslation: translator.translateText !== undefined }),
  }),
  defineRoute({
    operationId: 'getPostTranslation',
    summary: "Get a post's text in the request's language, translated by the operator's model",
    method: 'get',
    path: '/posts/:id/translation',
    access: 'member',
    params: idParamsSchema,
    response: z.object({ language: languageSchema, body: z.string() }).meta({ id: 'PostTranslation' }),
    handler: async ({ viewer, params, language }, dependencies) => ({
      language,
      body: await translatePostBody(dependencies, viewer.id, params.id, language),
    }),
  }),
];
