import { sql } from 'kysely';
import { addMilliseconds, MINUTE_MS } from '../../clock.js';
import type { Config } from '../../config.js';
import type { Database } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import { Problem } from '../../http/problem.js';
import { createSignature } from '../../signature.js';

export interface RateLimit {
  name: string;
  maxRequests: number;
  windowMs: number;
}

function getKeyPrefix(config: Config, subject: string): string {
  return `${createSignature(config, 'rate_limit', subject)}:`;
}

function createRateLimitProblem(limit: RateLimit, remainingMs: number): Problem {
  const minutes = Math.ceil(remainingMs / MINUTE_MS);
  const hours = Math.ceil(minutes / 60);
  const delay =
    minutes > 60
      ? { en: `${hours} hours`, ko: `${hours}시간`, ja: `${hours}時間` }
      : { en: `${minutes} min`, ko: `${minutes}분`, ja: `${minutes}分` };
  return new Problem({
    status: 429,
    code: 'rate_limited',
    detail: `Exceeded the limit ${limit.name} of ${limit.maxRequests} requests.`,
    message: {
      en: `Too many tries. Try again in ${delay.en}.`,
      ko: `시도 횟수가 너무 많아요. ${delay.ko} 후에 다시 시도해 주세요.`,
      ja: `試行回数が多すぎます。${delay.ja}後にもう一度お試しください。`,
    },
    retryAfterSeconds: Math.ceil(remainingMs / 1000),
  });
}

/**
 * Counts one request by `subject` (a user id, email address or IP address), and throws a 429 past the limit.
 * The window opens with the first request and follows the injected clock.
 */
export async function consumeRateLimit(
  { database, clock, config }: Dependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = clock.now();
  const isExpired = sql`rate_limits.resets_at <= ${now}`;
  const counter = await database
    .insertInto('rateLimits')
    .values({
      key: getKeyPrefix(config, subject) + limit.name,
      requestCount: 1,
      resetsAt: addMilliseconds(now, limit.windowMs),
    })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        requestCount: sql`CASE WHEN ${isExpired} THEN 1 ELSE rate_limits.request_count + 1 END`,
        resetsAt: sql`CASE WHEN ${isExpired} THEN excluded.resets_at ELSE rate_limits.resets_at END`,
      }),
    )
    .returning(['requestCount', 'resetsAt'])
    .executeTakeFirstOrThrow();
  if (counter.requestCount > limit.maxRequests) {
    throw createRateLimitProblem(limit, counter.resetsAt.getTime() - now.getTime());
  }
}

/** Undoes one `consumeRateLimit`, for a request that failed through no fault of `subject`. */
export async function refundRateLimit(
  { database, config }: Dependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await database
    .updateTable('rateLimits')
    .set({ requestCount: sql`greatest(request_count - 1, 0)` })
    .where('key', '=', getKeyPrefix(config, subject) + limit.name)
    .execute();
}

export async function deleteRateLimits(database: Database, config: Config, subject: string): Promise<void> {
  await database.deleteFrom('rateLimits').where('key', '^@', getKeyPrefix(config, subject)).execute();
}
