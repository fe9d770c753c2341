import express, { Router } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../src/dependencies.js';
import { handleError } from '../src/http/error-handler.js';
import { createNotFoundProblem } from '../src/http/problem.js';
import { getLanguage } from '../src/http/request.js';
import { parseInput } from '../src/http/validation.js';
import { codeRequestSchema, emailSchema } from '../src/modules/auth/schemas.js';
import { signIn } from '../src/modules/auth/service.js';
import { DEMO_EMAILS } from './demo/accounts.js';
import type { FakeMailer } from './mailer.js';

/** Test logins and the mail inbox. The production server does not contain these routes. */
export function createDevRouter(dependencies: Dependencies, mailer: FakeMailer): Router {
  const router = Router();

  router.get('/accounts', async (_request, response) => {
    const users = await dependencies.database
      .selectFrom('users')
      .select(['email', 'displayName', 'language', 'role'])
      .where('email', 'in', DEMO_EMAILS)
      .execute();
    response.json({ items: DEMO_EMAILS.flatMap((email) => users.filter((user) => user.email === email)) });
  });

  router.post('/sessions', express.json(), async (request, response) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    response.json(await signIn(dependencies, email, getLanguage(request)));
  });

  router.get('/mail', (request, response) => {
    const message = mailer.findLastMessage(parseInput(z.object({ to: emailSchema }), request.query).to);
    if (!message) throw createNotFoundProblem('message');
    response.json(message);
  });

  return router.use(handleError);
}
