import { defineRoute } from '../../http/route.js';
import { redeemEmailCode } from './email-codes.js';
import { createSignInMail } from './mail.js';
import { codeRequestSchema, codeVerificationSchema, sessionSchema } from './schemas.js';
import { sendEmailCode, signIn } from './service.js';
import { revokeSession, revokeUserSessions } from './sessions.js';

export const authRoutes = [
  defineRoute({
    operationId: 'requestCode',
    summary: 'Email a sign-in code',
    method: 'post',
    path: '/auth/request',
    access: 'visitor',
    body: codeRequestSchema,
    handler: ({ body, request, language }, dependencies) =>
      sendEmailCode(dependencies, body.email, request.ip ?? '', (code) =>
        createSignInMail(body.email, code, language),
      ),
  }),
  defineRoute({
    operationId: 'verifyCode',
    summary: 'Exchange a sign-in code for a session',
    method: 'post',
    path: '/auth/verify',
    access: 'visitor',
    body: codeVerificationSchema,
    response: sessionSchema,
    async handler({ body, language }, dependencies) {
      await redeemEmailCode(dependencies, body.email, body.code);
      return signIn(dependencies, body.email, language);
    },
  }),
  defineRoute({
    operationId: 'signOut',
    summary: 'End this session',
    method: 'post',
    path: '/auth/sign-out',
    access: 'member',
    isAllowedBeforeOnboarding: true,
    handler: ({ viewer }, { database }) => revokeSession(database, viewer.sessionId),
  }),
  defineRoute({
    operationId: 'signOutAllDevices',
    summary: "End all of the caller's sessions",
    method: 'post',
    path: '/auth/sign-out-all',
    access: 'member',
    isAllowedBeforeOnboarding: true,
    handler: ({ viewer }, { database }) => revokeUserSessions(database, viewer.id),
  }),
];
