import { randomBytes } from 'node:crypto';
import { type InferResult, sql } from 'kysely';
import type { Config } from '../../config.js';
import type { Database } from '../../database/connection.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { createPage, type Page } from '../../http/pagination.js';
import { createNotFoundProblem } from '../../http/problem.js';
import { lockOwnRoute } from '../routes/service.js';
import { createRouteNotPublicProblem } from './problems.js';
import type { ShareLink, ShareLinkInput, ShareLinkListQuery } from './schemas.js';

const TOKEN_BYTES = 16;

const routeTitleColumn = sql<string | null>`(SELECT title FROM routes WHERE id = share_links.route_id)`.as(
  'routeTitle',
);

function selectShareLinks(database: Database) {
  return database.selectFrom('shareLinks').selectAll().select(routeTitleColumn);
}

export function getShareUrl({ PUBLIC_URL }: Config, token: string): string {
  return `${PUBLIC_URL}/s/${token}`;
}

function mapShareLink(
  config: Config,
  row: InferResult<ReturnType<typeof selectShareLinks>>[number],
): ShareLink {
  return {
    token: row.token,
    url: getShareUrl(config, row.token),
    ownerId: row.ownerId,
    targetType: row.routeId ? 'route' : 'map',
    targetId: row.routeId,
    routeTitle: row.routeTitle,
    active: row.active,
    createdAt: row.createdAt.toISOString(),
  };
}

/** Idempotent: returns the target's active link when it has one. */
export function createShareLink(
  { database, clock, config }: Dependencies,
  ownerId: string,
  input: ShareLinkInput,
): Promise<ShareLink> {
  const routeId = input.targetType === 'route' ? input.targetId : null;
  // Hexadecimal, because messengers exclude a trailing `-` or `_` from a link.
  const token = randomBytes(TOKEN_BYTES).toString('hex');

  return runTransaction(database, async (transaction) => {
    if (routeId) {
      const route = await lockOwnRoute(transaction, ownerId, routeId);
      if (route.visibility !== 'public' || route.hidden) throw createRouteNotPublicProblem();
    }
    const row = await transaction
      .insertInto('shareLinks')
      .values({ token, ownerId, routeId, createdAt: clock.now() })
      // Unlike DO NOTHING, this returns the existing row.
      .onConflict((conflict) =>
        conflict
          .columns(['ownerId', 'routeId'])
          .where(sql.ref<boolean>('active'))
          .doUpdateSet({ active: true }),
      )
      .returningAll()
      .returning(routeTitleColumn)
      .executeTakeFirstOrThrow();
    return mapShareLink(config, row);
  });
}

export async function revokeShareLink(
  { database, config }: Dependencies,
  ownerId: string,
  token: string,
): Promise<ShareLink> {
  const row = await database
    .updateTable('shareLinks')
    .set({ active: false })
    .where('token', '=', token)
    .where('ownerId', '=', ownerId)
    .returningAll()
    .returning(routeTitleColumn)
    .executeTakeFirst();
  if (!row) throw createNotFoundProblem('share link');
  return mapShareLink(config, row);
}

/** The owner's active links, newest first. */
export async function listShareLinks(
  { database, config }: Dependencies,
  ownerId: string,
  { targetType, targetId, cursor, limit }: ShareLinkListQuery,
): Promise<Page<ShareLink>> {
  let query = selectShareLinks(database)
    .where('ownerId', '=', ownerId)
    .where('active', '=', true)
    .orderBy('createdAt', 'desc')
    .orderBy('token', 'desc')
    .limit(limit + 1);
  if (targetType) query = query.where('routeId', targetType === 'map' ? 'is' : 'is not', null);
  if (targetId) query = query.where('routeId', '=', targetId);
  if (cursor) query = query.where(sql<boolean>`(created_at, token) < (${sql.join(cursor)})`);

  const { items, nextCursor } = createPage(await query.execute(), limit, (row) => [row.createdAt, row.token]);
  return { items: items.map((row) => mapShareLink(config, row)), nextCursor };
}
