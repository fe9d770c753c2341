import { defineScheduledJob } from '../../jobs/job.js';

export const deleteExpiredCodesJob = defineScheduledJob(
  'delete_expired_codes',
  '15 * * * *',
  async ({ database, clock }) => {
    await database.deleteFrom('emailCodes').where('expiresAt', '<=', clock.now()).execute();
  },
);
