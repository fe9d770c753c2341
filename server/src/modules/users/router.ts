import { defineRoute } from '../../http/route.js';
import { mapUser } from './mapper.js';
import { getUser } from './repository.js';
import { userSchema, userUpdateSchema } from './schemas.js';
import { updateUser } from './service.js';

export const userRoutes = [
  defineRoute({
    operationId: 'getMe',
    summary: "Get the caller's account",
    method: 'get',
    path: '/me',
    access: 'member',
    response: userSchema,
    handler: async ({ viewer }, { database }) => mapUser(await getUser(database, viewer.id)),
  }),
  defineRoute({
    operationId: 'updateMe',
    summary: "Complete onboarding, or change the caller's account",
    method: 'patch',
    path: '/me',
    access: 'member',
    isAllowedBeforeOnboarding: true,
    body: userUpdateSchema,
    response: userSchema,
    handler: ({ viewer, body }, dependencies) => updateUser(dependencies, viewer.id, body),
  }),
];
