import { randomInt } from 'node:crypto';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../clock.js';
import type { Dependencies } from '../../dependencies.js';
import { createSignature } from '../../signature.js';
import { consumeRateLimit, type RateLimit } from '../rate-limits/service.js';
import { createExpiredCodeProblem, createIncorrectCodeProblem } from './problems.js';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS = 5;

// The IP limit is high because mobile carriers put many users behind one address.
const IP_LIMIT: RateLimit = { name: 'codes_per_ip_hour', maxRequests: 200, windowMs: HOUR_MS };
const HOURLY_LIMIT: RateLimit = { name: 'codes_per_email_hour', maxRequests: 5, windowMs: HOUR_MS };
const DAILY_LIMIT: RateLimit = { name: 'codes_per_email_day', maxRequests: 15, windowMs: DAY_MS };

function hashCredentials({ config }: Dependencies, email: string, code: string) {
  return {
    emailHash: createSignature(config, 'email', email),
    codeHash: createSignature(config, 'email_code', `${email}\n${code}`),
  };
}

/** Returns a new code for `email`, which replaces any earlier one. */
export async function issueEmailCode(
  dependencies: Dependencies,
  email: string,
  ipAddress: string,
): Promise<string> {
  await consumeRateLimit(dependencies, IP_LIMIT, ipAddress);
  await consumeRateLimit(dependencies, HOURLY_LIMIT, email);
  await consumeRateLimit(dependencies, DAILY_LIMIT, email);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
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
  return code;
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
