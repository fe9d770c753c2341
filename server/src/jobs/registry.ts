import { deleteExpiredCodesJob } from '../modules/auth/jobs.js';
import { deleteExpiredImportsJob, importBookmarksJob } from '../modules/bookmark-imports/jobs.js';
import { deleteExpiredUploadsJob, deleteMediaFilesJob } from '../modules/media/jobs.js';
import { sendPostPromptsJob } from '../modules/meetups/notifications.js';
import {
  deleteExpiredNotificationsJob,
  emailNotificationJob,
  pushNotificationsJob,
} from '../modules/notifications/jobs.js';
import { translatePlaceNamesJob } from '../modules/places/name-translations.js';
import { deleteUnusedPlacesJob } from '../modules/places/unused.js';
import { decaySaveCountsJob } from '../modules/posts/place-statistics.js';
import { deleteExpiredRateLimitsJob } from '../modules/rate-limits/jobs.js';
import { deleteOrphanedSnapshotsJob } from '../modules/reports/snapshots.js';
import type { Job } from './job.js';
import { releaseAbandonedJobsJob } from './recovery.js';

export const jobs: Job[] = [
  // One line per job.
  releaseAbandonedJobsJob,
  deleteExpiredCodesJob,
  deleteExpiredRateLimitsJob,
  deleteExpiredUploadsJob,
  deleteMediaFilesJob,
  deleteExpiredNotificationsJob,
  pushNotificationsJob,
  emailNotificationJob,
  decaySaveCountsJob,
  sendPostPromptsJob,
  translatePlaceNamesJob,
  deleteUnusedPlacesJob,
  importBookmarksJob,
  deleteExpiredImportsJob,
  deleteOrphanedSnapshotsJob,
];
