import { sql } from 'kysely';
import { HOUR_MS } from '../../clock.js';
import type { Database } from '../../database/connection.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { createForbiddenProblem, createNotFoundProblem } from '../../http/problem.js';
import { notify } from '../notifications/service.js';
import { consumeRateLimit, type RateLimit } from '../rate-limits/service.js';
import type { Report, ReportInput } from './schemas.js';
import { saveSnapshot } from './snapshots.js';
import { findVisibleTarget, lockReportTarget, type ReportTarget, setTargetHidden } from './targets.js';

const HIDING_REPORTER_COUNT = 3;
const REPORT_LIMIT: RateLimit = { name: 'reports_per_user_hour', maxRequests: 30, windowMs: HOUR_MS };

/** Reporters with an open report, except those whose earlier report a curator has already decided. */
async function countNewReporters(
  database: Database,
  { targetType, targetId }: ReportTarget,
): Promise<number> {
  const rows = await database
    .selectFrom('reports')
    .select('reporterId')
    .where((eb) => eb.and({ targetType, targetId }))
    .where('reporterId', 'is not', null)
    .groupBy('reporterId')
    .having(sql<boolean>`every(resolved_at IS NULL)`)
    .execute();
  return rows.length;
}

/** A repeated report replaces the reporter's open one. The third distinct reporter hides the content. */
export async function createReport(
  dependencies: Dependencies,
  reporterId: string,
  input: ReportInput,
): Promise<Report> {
  const { targetType, targetId, reason = 'other', body = '' } = input;
  const now = dependencies.clock.now();
  await consumeRateLimit(dependencies, REPORT_LIMIT, reporterId);

  return runTransaction(dependencies.database, async (transaction) => {
    await lockReportTarget(transaction, input);
    const target = await findVisibleTarget(transaction, reporterId, input);
    if (!target) throw createNotFoundProblem(targetType);
    if (target.authorId === reporterId)
      throw createForbiddenProblem('Members cannot report their own content.');

    const { id } = await transaction
      .insertInto('reports')
      .values({ targetType, targetId, reporterId, reason, body, createdAt: now })
      .onConflict((conflict) =>
        conflict
          .columns(['targetId', 'targetType', 'reporterId'])
          .where('resolvedAt', 'is', null)
          .doUpdateSet({ reason, body }),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    await saveSnapshot(transaction, id);
    // Reports never hide a whole account.
    if (targetType !== 'user' && (await countNewReporters(transaction, input)) >= HIDING_REPORTER_COUNT) {
      await setTargetHidden(transaction, input, true, now);
      await notify(transaction, {
        kind: 'content_hidden',
        subject: { type: targetType, id: targetId },
        recipientIds: target.authorId ? [target.authorId] : [],
        actorId: null,
        now,
      });
    }
    return { id, targetType, targetId };
  });
}
