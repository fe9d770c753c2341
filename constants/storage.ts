/** The size of AsyncStorage's database on Android, which app.config.ts raises from the default of 6 MB. */
export const STORAGE_LIMIT_MB = 128;

/**
 * The share of the query cache. A cached value exists twice while it is replaced, so the upload queue and
 * the drafts always have `STORAGE_LIMIT_MB - 2 * CACHE_LIMIT_MB`.
 */
export const CACHE_LIMIT_MB = 48;
