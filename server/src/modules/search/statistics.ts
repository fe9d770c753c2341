/** How common each token is, as of the last import. It selects the plan of a search. */
import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import type { TokenQuery } from './token-query.js';

export interface TokenStatistics {
  /** Null until the first import. */
  version: string | null;
  documentCount: number;
  /** The fraction of documents with each of the 10,000 most common tokens. */
  frequencies: Map<string, number>;
}

let cachedStatistics: TokenStatistics = { version: null, documentCount: 0, frequencies: new Map() };

export async function refreshTokenStatistics(transaction: Database): Promise<void> {
  await sql`ANALYZE place_search_documents`.execute(transaction);
  await sql`SELECT copy_search_statistics()`.execute(transaction);
}

/** Transfers the tokens only when their version differs from the cached one. */
export async function getTokenStatistics(database: Database): Promise<TokenStatistics> {
  const { rows } = await sql<{
    version: string;
    documentCount: number;
    tokens: string[];
    frequencies: number[];
  }>`
    SELECT * FROM search_statistics WHERE version IS DISTINCT FROM ${cachedStatistics.version}`.execute(
    database,
  );
  for (const { version, documentCount, tokens, frequencies } of rows) {
    const entries = tokens.map((token, index) => [token, frequencies[index] ?? 0] as const);
    cachedStatistics = { version, documentCount, frequencies: new Map(entries) };
  }
  return cachedStatistics;
}

/** The fraction of documents that match `query`. A token that ANALYZE does not list counts as 0. */
export function estimateFrequency(statistics: TokenStatistics, query: TokenQuery): number {
  if (typeof query === 'string') return statistics.frequencies.get(query) ?? 0;
  const frequencies = query.operands.map((operand) => estimateFrequency(statistics, operand));
  if (query.operator === '|') {
    return frequencies.reduce((union, frequency) => union + frequency - union * frequency, 0);
  }
  // The tokens of one name are correlated, so each after the rarest counts half as much as the last.
  return frequencies
    .sort((first, second) => first - second)
    .reduce((product, frequency, index) => product * frequency ** (0.5 ** index), 1);
}

export function estimateDocumentCount(statistics: TokenStatistics, query: TokenQuery): number {
  return statistics.documentCount * estimateFrequency(statistics, query);
}
