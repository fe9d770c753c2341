import { z } from 'zod';
import { createNotFoundProblem } from '../../http/problem.js';
import { defineRoute } from '../../http/route.js';
import { mediaParamsSchema } from '../media/schemas.js';
import { sendPhoto } from '../media/service.js';
import type { MediaVariant } from '../media/storage.js';
import { isPhotoShared, openShareLink } from './access.js';
import { getSharedContent } from './content.js';
import {
  sharedContentQuerySchema,
  sharedContentSchema,
  shareLinkInputSchema,
  shareLinkListQuerySchema,
  shareLinkPageSchema,
  shareLinkSchema,
  shareLinkUpdateSchema,
  tokenParamsSchema,
  tokenSchema,
} from './schemas.js';
import { createShareLink, listShareLinks, revokeShareLink } from './service.js';

function defineSharedPhotoRoute(
  variant: MediaVariant,
  metadata: { operationId: string; summary: string; path: string },
) {
  return defineRoute({
    ...metadata,
    method: 'get',
    access: 'visitor',
    params: tokenParamsSchema.extend(mediaParamsSchema.shape),
    contentType: 'image/jpeg',
    async handler({ viewer, params, response }, dependencies) {
      const link = await openShareLink(dependencies.database, viewer?.id ?? null, params.token);
      if (!(await isPhotoShared(dependencies.database, link, params.key)))
        throw createNotFoundProblem('photo');
      await sendPhoto(dependencies, response, params.key, variant);
    },
  });
}

export const shareLinkRoutes = [
  defineRoute({
    operationId: 'createShareLink',
    summary: "Create a link to the caller's map or public route, or return the active one",
    method: 'post',
    path: '/share-links',
    access: 'member',
    body: shareLinkInputSchema,
    status: 201,
    response: shareLinkSchema,
    handler: ({ viewer, body }, dependencies) => createShareLink(dependencies, viewer.id, body),
  }),
  defineRoute({
    operationId: 'listShareLinks',
    summary: "List the caller's active links, newest first",
    method: 'get',
    path: '/share-links',
    access: 'member',
    query: shareLinkListQuerySchema,
    response: shareLinkPageSchema,
    handler: ({ viewer, query }, dependencies) => listShareLinks(dependencies, viewer.id, query),
  }),
  defineRoute({
    operationId: 'revokeShareLink',
    summary: "Revoke the caller's link permanently",
    method: 'patch',
    path: '/share-links/:token',
    access: 'member',
    params: z.object({ token: tokenSchema }),
    body: shareLinkUpdateSchema,
    response: shareLinkSchema,
    handler: ({ viewer, params }, dependencies) => revokeShareLink(dependencies, viewer.id, params.token),
  }),
  defineRoute({
    operationId: 'getSharedContent',
    summary: 'Get the public pins and routes that a link shows',
    method: 'get',
    path: '/shared/:token',
    access: 'visitor',
    params: tokenParamsSchema,
    query: sharedContentQuerySchema,
    response: sharedContentSchema,
    handler: async ({ viewer, params, query }, { database }) =>
      getSharedContent(database, await openShareLink(database, viewer?.id ?? null, params.token), query),
  }),
  defineSharedPhotoRoute('full', {
    operationId: 'getSharedPhoto',
    summary: 'Download a photo that a link shows, up to 2048 px',
    path: '/shared/:token/media/:key',
  }),
  defineSharedPhotoRoute('thumbnail', {
    operationId: 'getSharedThumbnail',
    summary: 'Download a photo that a link shows, up to 720 px',
    path: '/shared/:token/media/:key/thumbnail',
  }),
];
