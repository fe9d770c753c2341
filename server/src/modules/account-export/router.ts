import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { TransformStream } from 'node:stream/web';
import { HOUR_MS } from '../../clock.js';
import { defineRoute } from '../../http/route.js';
import { consumeRateLimit, type RateLimit } from '../rate-limits/service.js';
import { writeArchive } from './archive.js';

const EXPORT_LIMIT: RateLimit = { name: 'exports_per_user_hour', maxRequests: 5, windowMs: HOUR_MS };

export const accountExportRoutes = [
  defineRoute({
    operationId: 'exportAccountData',
    summary: 'Download everything that the caller wrote, and their photos, as a ZIP file',
    method: 'get',
    path: '/me/data.zip',
    access: 'member',
    contentType: 'application/zip',
    async handler({ viewer, response }, dependencies) {
      await consumeRateLimit(dependencies, EXPORT_LIMIT, viewer.id);
      // With the headers sent, a later failure closes the connection, so a partial file never looks complete.
      response.attachment('platepin-data.zip').flushHeaders();
      const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
      try {
        await Promise.all([
          pipeline(Readable.fromWeb(readable), response),
          writeArchive(dependencies, viewer.id, writable),
        ]);
      } catch (error) {
        // A download that the client cancelled is not a failure.
        if (!response.destroyed) throw error;
      }
    },
  }),
];
