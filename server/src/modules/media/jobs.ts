import { z } from 'zod';
import { defineJob, defineScheduledJob, enqueueJob } from '../../jobs/job.js';
import { mediaKeySchema } from './schemas.js';
import { deleteMediaFiles } from './storage.js';

/** Enqueue this in the transaction that deletes the `media` rows. */
export const deleteMediaFilesJob = defineJob({
  name: 'delete_media_files',
  payload: z.object({ keys: z.array(mediaKeySchema) }),
  async run({ keys }, { config }) {
    for (const key of keys) await deleteMediaFiles(config.MEDIA_DIRECTORY, key);
  },
});

export const deleteExpiredUploadsJob = defineScheduledJob(
  'delete_expired_uploads',
  '20 * * * *',
  ({ database, clock }) =>
    database.transaction().execute(async (transaction) => {
      const rows = await transaction
        .deleteFrom('media')
        .where('expiresAt', '<=', clock.now())
        .returning('key')
        .execute();
      if (rows.length > 0)
        await enqueueJob(transaction, deleteMediaFilesJob, { keys: rows.map(({ key }) => key) });
    }),
);
