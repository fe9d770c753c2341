import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { createPage, type Page } from '../../http/pagination.js';
import type { LabelMap } from '../../language.js';
import { mapUserSummary } from '../users/mapper.js';
import { selectUserSummary } from '../users/repository.js';
import { isPlaceVisible } from '../visibility/conditions.js';
import type { CuratorAction, CuratorActionQuery } from './schemas.js';

type ActionInput = Pick<CuratorAction, 'type' | 'targetType' | 'targetId'> & { memberId?: string | null };

export interface Curation {
  transaction: Database;
  now: Date;
  /** Appends to the action log and returns the entry's id. */
  recordAction: (action: ActionInput) => Promise<string>;
}

/** Runs a curator's write in one transaction with its log entries. */
export function runCuration<Result>(
  { database, clock }: Dependencies,
  curatorId: string,
  write: (curation: Curation) => Promise<Result>,
): Promise<Result> {
  const now = clock.now();
  return runTransaction(database, (transaction) => {
    async function recordAction(action: ActionInput) {
      const { id } = await transaction
        .insertInto('curatorActions')
        .values({ ...action, curatorId, createdAt: now })
        .returning('id')
        .executeTakeFirstOrThrow();
      return id;
    }
    return write({ transaction, now, recordAction });
  });
}

const targetNames = sql<LabelMap | null>`CASE target_type
  WHEN 'gallery' THEN (SELECT titles FROM galleries WHERE id = target_id)
  WHEN 'festival' THEN (SELECT names FROM festivals WHERE id = target_id)
  WHEN 'place' THEN (
    SELECT jsonb_build_object('en', name_original, 'ko', name_original, 'ja', name_original)
    FROM places WHERE id = curator_actions.target_id AND ${isPlaceVisible(null)}
  )
END`;

export async function listCuratorActions(
  database: Database,
  { cursor, limit }: CuratorActionQuery,
): Promise<Page<CuratorAction>> {
  let query = database
    .selectFrom('curatorActions')
    .select(['id', 'sequence', 'type', 'targetType', 'targetId', 'createdAt'])
    .select([
      targetNames.as('targetNames'),
      selectUserSummary('curatorActions.curatorId').as('curator'),
      selectUserSummary('curatorActions.memberId').as('member'),
    ])
    .$narrowType<Pick<CuratorAction, 'type' | 'targetType'>>()
    .orderBy('sequence', 'desc')
    .limit(limit + 1);
  if (cursor) query = query.where('sequence', '<', cursor[0]);

  const { items, nextCursor } = createPage(await query.execute(), limit, (row) => [row.sequence]);
  return {
    nextCursor,
    items: items.map((row) => ({
      id: row.id,
      type: row.type,
      targetType: row.targetType,
      targetId: row.targetId,
      targetNames: row.targetNames,
      curator: row.curator && mapUserSummary(row.curator),
      member: row.member && mapUserSummary(row.member),
      createdAt: row.createdAt.toISOString(),
    })),
  };
}
