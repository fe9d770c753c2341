import { defineScheduledJob } from '../../jobs/job.js';

export const deleteExpiredRateLimitsJob = defineScheduledJob(
  'delete_expired_rate_limits',
  '10 * * * *',
  async ({ database, clock }) => {
    await database.deleteFrom('rateLimits').where('resetsAt', '<=', clock.now()).execute();
  },
);
