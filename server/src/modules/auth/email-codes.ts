import { randomInt } from 'node:crypto';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../clock.js';
import type { Config } from '../../config.js';
import type { Database } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import { createSignature } from '../../signature.js';
import { consumeRateLimit, type RateLimit, refundRateLimit } from '../rate-limits/service.js';
import { createExpiredCodeProblem, createIncorrectCodeProblem } from './problems.js';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS = 5;

// The IP limit is high because mobile carriers put many users behind one address.
const IP_LIMIT: RateLimit = { name: 'codes_per_ip_hour', maxRequests: 200, windowMs: HOUR_MS };
const HOURLY_LIMIT: RateLimit = { name: 'codes_per_email_hour', maxRequests: 5, windowMs: HOUR_MS };
const DAILY_LIMIT: RateLimit = { name: 'codes_per_email_day', maxRequests: 15, windowMs: DAY_MS };

function hashEmail(config: Config, email: string): string {
  return createSignature(config, 'email', email);
}

function hashCredentials({ config }: Dependencies, email: string, code: string) {
  return {
    emailHash: hashEmail(config, email),
    codeHash: createSignature(config, 'email_code', `${email}\n${code}`),
  };
}

/**
 * Passes a new code to `deliverCode`, and then lets it replace any earlier one. A failed delivery keeps the
 * earlier code and counts against `ipAddress` only.
 */
export async function issueEmailCode(
  dependencies: Dependencies,
  email: string,
  ipAddress: string,
  deliverCode: (code: string) => Promise<void>,
): Promise<void> {
  await consumeRateLimit(dependencies, IP_LIMIT, ipAddress);
  await consumeRateLimit(dependencies, HOURLY_LIMIT, email);
  await consumeRateLimit(dependencies, DAILY_LIMIT, email);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    await deliverCode(code);
  } catch (error) {
    for (const limit of [HOURLY_LIMIT, DAILY_LIMIT]) await refundRateLimit(dependencies, limit, email);
    throw error;
  }

  const row = {
    ...hashCredentials(dependencies, email, code),
    attemptCount: 0,
    expiresAt: addMilliseconds(dependencies.clock.now(), CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await dependencies.database
    .insertInto('emailCodes')
    .values(row)
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(row))
    .execute();
}

/** Spends one attempt, and throws a 422 unless `code` is the live code of `email`. A code works once. */
export async function redeemEmailCode(
  dependencies: Dependencies,
  email: string,
  code: string,
): Promise<void> {
  const { database, clock } = dependencies;
  const { emailHash, codeHash } = hashCredentials(dependencies, email, code);

  // One statement checks and counts, so concurrent attempts cannot exceed the limit.
  const liveCode = await database
    .updateTable('emailCodes')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('emailHash', '=', emailHash)
    .where('attemptCount', '<', MAX_ATTEMPTS)
    .where('expiresAt', '>', clock.now())
    .returning('codeHash')
    .executeTakeFirst();
  if (!liveCode) throw createExpiredCodeProblem();
  if (liveCode.codeHash !== codeHash) throw createIncorrectCodeProblem();

  const { numDeletedRows } = await database
    .deleteFrom('emailCodes')
    .where('emailHash', '=', emailHash)
    .where('codeHash', '=', codeHash)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw createExpiredCodeProblem();
}

export async function deleteEmailCode(database: Database, config: Config, email: string): Promise<void> {
  await database.deleteFrom('emailCodes').where('emailHash', '=', hashEmail(config, email)).execute();
}
