import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { pageQuerySchema } from '../../web/page.js';
import { sendLegalPage } from './page.js';
import { legalDocumentIdSchema, legalDocumentSchema, supportContactSchema } from './schemas.js';
import { getLegalDocument } from './service.js';

const documentParamsSchema = z.object({ id: legalDocumentIdSchema });

export const legalRoutes = [
  defineRoute({
    operationId: 'getLegalDocument',
    summary: "Get the terms, the privacy policy or the data credits in the request's language",
    method: 'get',
    path: '/legal-documents/:id',
    access: 'visitor',
    params: documentParamsSchema,
    response: legalDocumentSchema,
    handler: ({ params, language }, { config }) => getLegalDocument(config, params.id, language),
  }),
  defineRoute({
    operationId: 'getLegalPage',
    summary: 'Show a legal document as a web page',
    method: 'get',
    path: '/legal/:id',
    access: 'visitor',
    params: documentParamsSchema,
    query: pageQuerySchema,
    contentType: 'text/html',
    handler: ({ params, query, language, response }, { config }) =>
      sendLegalPage(response, config, params.id, query.lang ?? language),
  }),
  defineRoute({
    operationId: 'getSupportContact',
    summary: "Get the operator's support address",
    method: 'get',
    path: '/support-contact',
    access: 'member',
    response: supportContactSchema,
    handler: (_request, { config }) => ({ email: config.SUPPORT_EMAIL ?? null }),
  }),
];
