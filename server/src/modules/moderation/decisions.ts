import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { createNotFoundProblem } from '../../http/problem.js';
import type { Curation } from '../curator-actions/service.js';
import { cancelRemovedMeetup } from '../meetups/service.js';
import { notify } from '../notifications/service.js';
import { selectReportTarget, type TargetRow } from '../reports/previews.js';
import { deleteSnapshotPhotos } from '../reports/snapshots.js';
import { lockReportTarget, type ReportTarget, setTargetRemoved } from '../reports/targets.js';
import { createProfileHidingProblem } from './problems.js';
import type { ReportDecision } from './schemas.js';
import { suspendMember } from './suspensions.js';

async function getReportedTarget(
  database: Database,
  { targetType, targetId }: ReportTarget,
): Promise<TargetRow> {
  const { rows } = await sql<TargetRow>`
    SELECT target.* FROM reports, ${selectReportTarget()} AS target
    WHERE reports.target_id = ${targetId} AND reports.target_type = ${targetType} LIMIT 1`.execute(database);
  if (!rows[0]) throw createNotFoundProblem(`reported ${targetType}`);
  return rows[0];
}

/** Tells each reporter the outcome, and returns the number of reports that were open. */
async function resolveReports(
  { transaction, now }: Curation,
  { targetType, targetId }: ReportTarget,
  isUpheld: boolean,
): Promise<number> {
  const reports = await transaction
    .updateTable('reports')
    .set({ resolvedAt: now, snapshot: null })
    .where((eb) => eb.and({ targetType, targetId }))
    .where('resolvedAt', 'is', null)
    .returning(['id', 'reporterId'])
    .execute();
  if (!reports[0]) return 0;
  await deleteSnapshotPhotos(transaction, targetId);
  await notify(transaction, {
    kind: isUpheld ? 'report_upheld' : 'report_dismissed',
    // Not the target, whose text the entry would quote.
    subject: { type: 'report', id: reports[0].id },
    recipientIds: reports.flatMap(({ reporterId }) => reporterId ?? []),
    actorId: null,
    now,
  });
  return reports.length;
}

/** Repeating a decision changes nothing and notifies nobody. */
export async function decideReports(
  curation: Curation,
  { decision, ...target }: ReportDecision,
): Promise<void> {
  const { transaction, now, recordAction } = curation;
  const isProfile = target.targetType === 'user';
  if (isProfile && decision === 'hide') throw createProfileHidingProblem();
  await lockReportTarget(transaction, target);
  const { authorId, hidden: wasHidden } = await getReportedTarget(transaction, target);

  const isUpheld = decision !== 'restore';
  const resolvedCount = await resolveReports(curation, target, isUpheld);
  const isContentDecided = isUpheld ? !isProfile && (!wasHidden || resolvedCount > 0) : wasHidden;
  if (isContentDecided) {
    await setTargetRemoved(transaction, target, isUpheld, now);
    if (isUpheld && target.targetType === 'meetup')
      await cancelRemovedMeetup(transaction, target.targetId, now);
    await recordAction({
      ...target,
      type: isUpheld ? 'hide_content' : 'restore_content',
      memberId: authorId,
    });
    await notify(transaction, {
      kind: isUpheld ? 'content_removed' : 'content_restored',
      subject: { type: target.targetType, id: target.targetId },
      recipientIds: authorId ? [authorId] : [],
      actorId: null,
      now,
    });
  } else if (!isUpheld && resolvedCount > 0) {
    await recordAction({ ...target, type: 'dismiss_reports', memberId: authorId });
  }
  if (decision === 'suspend' && authorId) await suspendMember(curation, authorId);
}
