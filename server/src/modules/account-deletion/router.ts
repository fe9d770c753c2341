import { promisify } from 'node:util';
import express from 'express';
import { z } from 'zod';
import { Problem } from '../../http/problem.js';
import { defineRoute } from '../../http/route.js';
import { parseInput } from '../../http/validation.js';
import { pageQuerySchema } from '../../web/page.js';
import { codeRequestSchema, codeVerificationSchema } from '../auth/schemas.js';
import { sendEmailCode } from '../auth/service.js';
import { createDeletionMail } from './messages.js';
import { sendCodePage, sendEmailPage, sendResultPage } from './pages.js';
import { deleteAccount, deleteAccountByCode } from './service.js';

const receiveForm = promisify(express.urlencoded({ limit: '4kb' }));

/** The fields as typed, so that an invalid one can be shown again. Only the second step has `code`. */
const formSchema = z.object({ email: z.string(), code: z.string().optional() }).catch({ email: '' });

export const accountDeletionRoutes = [
  defineRoute({
    operationId: 'deleteMe',
    summary: "Delete the caller's account",
    method: 'delete',
    path: '/me',
    access: 'member',
    isAllowedBeforeOnboarding: true,
    handler: ({ viewer }, dependencies) => deleteAccount(dependencies, viewer.id),
  }),
  defineRoute({
    operationId: 'getAccountDeletionPage',
    summary: 'Show the web page that deletes an account',
    method: 'get',
    path: '/account-deletion',
    access: 'visitor',
    query: pageQuerySchema,
    contentType: 'text/html',
    handler: ({ query, language, response }) =>
      sendEmailPage(response, query.lang ?? language, { email: '' }),
  }),
  defineRoute({
    operationId: 'submitAccountDeletionForm',
    summary: "Submit that page's form: `email` requests a code, and `email` with `code` deletes the account",
    method: 'post',
    path: '/account-deletion',
    access: 'visitor',
    query: pageQuerySchema,
    contentType: 'text/html',
    async handler({ query, request, response, ...context }, dependencies) {
      const language = query.lang ?? context.language;
      await receiveForm(request, response);
      const form = formSchema.parse(request.body);
      try {
        if (form.code === undefined) {
          const { email } = parseInput(codeRequestSchema, form);
          await sendEmailCode(dependencies, email, request.ip ?? '', (code) =>
            createDeletionMail(email, code, language),
          );
          sendCodePage(response, language, { email });
        } else {
          const { email, code } = parseInput(codeVerificationSchema, form);
          sendResultPage(response, language, await deleteAccountByCode(dependencies, email, code));
        }
      } catch (error) {
        if (!(error instanceof Problem)) throw error;
        const { status, message, errors } = error.toResponseBody(language);
        const sendForm = form.code === undefined ? sendEmailPage : sendCodePage;
        sendForm(response.status(status), language, {
          email: form.email,
          errorMessage: errors?.email ?? errors?.code ?? message,
        });
      }
    },
  }),
];
