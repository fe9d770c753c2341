import { HOUR_MS } from '../../clock.js';
import { createNotFoundProblem } from '../../http/problem.js';
import { defineRoute } from '../../http/route.js';
import { getUploadedFile, MEGABYTE } from '../../http/upload.js';
import { isPhotoInQueue } from '../moderation/queue.js';
import { canViewMedia } from './access.js';
import { mediaParamsSchema, photoSchema } from './schemas.js';
import { sendPhoto, storePhoto } from './service.js';
import type { MediaVariant } from './storage.js';

function definePhotoRoute(
  variant: MediaVariant,
  metadata: { operationId: string; summary: string; path: string },
) {
  return defineRoute({
    ...metadata,
    method: 'get',
    access: 'member',
    params: mediaParamsSchema,
    contentType: 'image/jpeg',
    async handler({ viewer, params, response }, dependencies) {
      const { database } = dependencies;
      const isAllowed =
        (await canViewMedia(database, viewer.id, params.key)) ||
        (viewer.role === 'curator' && (await isPhotoInQueue(database, params.key)));
      if (!isAllowed) throw createNotFoundProblem('photo');
      await sendPhoto(dependencies, response, params.key, variant);
    },
  });
}

export const mediaRoutes = [
  defineRoute({
    operationId: 'uploadPhoto',
    summary: 'Upload a photo, to attach within 7 days',
    method: 'post',
    path: '/media',
    access: 'member',
    isAllowedBeforeOnboarding: true,
    rateLimit: { name: 'uploads_per_user_hour', maxRequests: 600, windowMs: HOUR_MS },
    maxUploadBytes: 15 * MEGABYTE,
    status: 201,
    response: photoSchema,
    handler: ({ viewer, request }, dependencies) =>
      storePhoto(dependencies, viewer.id, getUploadedFile(request).buffer),
  }),
  definePhotoRoute('full', {
    operationId: 'getPhoto',
    summary: 'Download a photo, up to 2048 px',
    path: '/media/:key',
  }),
  definePhotoRoute('thumbnail', {
    operationId: 'getThumbnail',
    summary: 'Download a photo, up to 720 px',
    path: '/media/:key/thumbnail',
  }),
];
